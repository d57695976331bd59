"""Paints everything that lies below the trees."""

import math

import numpy as np
from shapely import Point, box
from shapely.affinity import rotate

from dev.imagery import layout
from dev.imagery.layout import IMAGE_SIZE, Color, CropField, Region
from dev.imagery.rasters import Raster, generate_noise, rasterize_region

UNDERGROWTH = (62, 92, 58)
GRASS = (128, 148, 92)
DRY_GRASS = (176, 166, 128)
GRAVEL = (208, 200, 178)
MUD = (122, 120, 92)
SHALLOW_WATER = (84, 102, 84)
DEEP_WATER = (54, 78, 76)
SKY_REFLECTION = (92, 108, 128)
BUILDING_SHADOW = (40, 56, 54)
SHADED_ROOF = (138, 140, 146)
SUNLIT_ROOF = (204, 204, 206)


class GroundPainter:
    def __init__(self, rng: np.random.Generator) -> None:
        self.colors: Raster = np.full((IMAGE_SIZE, IMAGE_SIZE, 3), UNDERGROWTH, np.float32)
        self._patch_opacity = np.clip(0.3 + 0.3 * generate_noise(rng, 160, 64, 24, 8, 3), 0, 1)

    def fill_region(
        self, region: Region, color: Color, blur_radius: float, *, is_patchy: bool = False
    ) -> None:
        window, opacity = rasterize_region(region, blur_radius)
        if is_patchy:
            opacity *= self._patch_opacity[window]
        colors = self.colors[window]
        covered = opacity.nonzero()
        colors[covered] += (color - colors[covered]) * opacity[covered][:, None]

    def paint_crop_field(self, field: CropField) -> None:
        self.fill_region(field.outline.buffer(14), GRASS, 5)
        self.fill_region(field.outline, field.color, 3)
        patch_color = GRASS if field.color in (layout.HAY, layout.STUBBLE) else DRY_GRASS
        self.fill_region(field.outline, patch_color, 3, is_patchy=True)

        window, opacity = rasterize_region(field.outline.buffer(-8), 3)
        y, x = np.ogrid[window]
        angle = math.radians(field.row_angle_degrees)
        distance = x * math.cos(angle) + y * math.sin(angle) + 3 * self._patch_opacity[window]
        row_contrast = 0.03 * np.sin(distance * 0.8) + 0.015 * np.sin(distance * 0.23)
        self.colors[window] *= (1 + row_contrast * opacity)[..., None]

    def paint_water(self) -> None:
        self.fill_region(layout.CREEK.buffer(14), GRASS, 4)
        self.fill_region(layout.POND.buffer(26), GRASS, 4)
        self.fill_region(layout.POND.buffer(26), DRY_GRASS, 4, is_patchy=True)
        self.fill_region(layout.CREEK.buffer(6), MUD, 1.5)
        self.fill_region(layout.POND.buffer(4), MUD, 2)
        self.fill_region(layout.CREEK.buffer(3.5), DEEP_WATER, 1)
        self.fill_region(layout.POND, SHALLOW_WATER, 1)
        self.fill_region(layout.POND.buffer(-12), DEEP_WATER, 9)
        self.fill_region(layout.POND.buffer(-44), SKY_REFLECTION, 22, is_patchy=True)

    def paint_clearings(self) -> None:
        corridors = [track.buffer(13) for track in layout.TRACKS]
        yards = [center.buffer(40) for center in layout.BUILDINGS]
        for clearing in [layout.POWER_LINE.buffer(26), *corridors, *yards]:
            self.fill_region(clearing, GRASS, 4)
            self.fill_region(clearing, DRY_GRASS, 4, is_patchy=True)

    def paint_tracks(self) -> None:
        for track in layout.TRACKS:
            self.fill_region(track.buffer(4), GRAVEL, 1.2)
            self.fill_region(track.buffer(1), GRASS, 0.7, is_patchy=True)

    def paint_building(self, center: Point) -> None:
        x, y = center.x, center.y
        for color, rectangle in [
            (BUILDING_SHADOW, box(x - 17, y - 13, x + 10, y + 5)),
            (SHADED_ROOF, box(x - 13, y - 8, x + 13, y)),
            (SUNLIT_ROOF, box(x - 13, y, x + 13, y + 8)),
        ]:
            self.fill_region(rotate(rectangle, 9, center), color, 0.6)


def paint_ground(rng: np.random.Generator) -> Raster:
    """Return the RGB colours of the bare landscape."""
    painter = GroundPainter(rng)
    painter.paint_clearings()
    for field in layout.CROP_FIELDS:
        painter.paint_crop_field(field)
    painter.paint_water()
    painter.paint_tracks()
    for center in layout.BUILDINGS:
        painter.paint_building(center)
    return painter.colors
