"""Places tree crowns, as colours and as a height map from which light and shadow follow."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from dev.imagery import layout
from dev.imagery.layout import IMAGE_SIZE, Color
from dev.imagery.rasters import Raster, generate_noise

TREE_SPACING = 12
CROWN_VARIANT_COUNT = 64
LOBES_PER_CROWN = 9
# Half the side of a crown's raster.
CROWN_EXTENT = 20
DEAD_TREE_PROBABILITY = 0.003
DEAD_TREE_COLOR = (128, 130, 112)


@dataclass(frozen=True)
class TreeSpecies:
    radius_range: tuple[float, float]
    dark_color: Color
    light_color: Color


HARDWOOD = TreeSpecies((6.5, 15), (56, 100, 66), (104, 144, 82))
PINE = TreeSpecies((8.5, 10.5), (50, 90, 68), (80, 118, 84))


def generate_crown(rng: np.random.Generator, species: TreeSpecies) -> Raster:
    """Return the heights of one crown: a dome with smaller lobes around it, and 0 outside."""
    radius = rng.uniform(*species.radius_range)
    y, x = np.ogrid[-CROWN_EXTENT:CROWN_EXTENT, -CROWN_EXTENT:CROWN_EXTENT]
    squared_heights = (0.8 * radius) ** 2 - x**2 - y**2
    for _ in range(LOBES_PER_CROWN):
        lobe_x, lobe_y = rng.uniform(-0.65, 0.65, 2) * radius
        lobe_radius = rng.uniform(0.3, 0.5) * radius
        lobe = 3 * (lobe_radius**2 - (x - lobe_x) ** 2 - (y - lobe_y) ** 2)
        squared_heights = np.maximum(squared_heights, lobe)
    trunk_height = 14 + 0.6 * radius
    heights = np.where(squared_heights > 0, trunk_height + np.sqrt(np.abs(squared_heights)), 0)
    return heights.astype(np.float32)


def generate_tree_positions(rng: np.random.Generator) -> NDArray[np.int64]:
    """Return (x, y) rows on a jittered grid, outside fields, water, tracks and yards."""
    open_ground = shapely.union_all(
        [
            layout.POND.buffer(20),
            layout.CREEK.buffer(12),
            layout.POWER_LINE.buffer(22),
            *(field.outline.buffer(8) for field in layout.CROP_FIELDS),
            *(track.buffer(14) for track in layout.TRACKS),
            *(center.buffer(38) for center in layout.BUILDINGS),
        ]
    )
    grid = np.mgrid[0:IMAGE_SIZE:TREE_SPACING, 0:IMAGE_SIZE:TREE_SPACING].reshape(2, -1).T
    positions = np.clip(grid + rng.integers(-6, 7, grid.shape), 0, IMAGE_SIZE - 1)
    # Testing a displaced position makes the edges of the woods irregular.
    x, y = positions.T
    displacement = generate_noise(rng, 64, 24)
    is_open = shapely.contains_xy(
        open_ground, x + 6 * displacement[y, x], y + 6 * displacement[x, y]
    )
    return np.compress(~is_open, positions, axis=0)


def generate_tree_colors(
    rng: np.random.Generator, species: list[TreeSpecies], vigor: Raster
) -> Raster:
    dark = np.array([item.dark_color for item in species])
    light = np.array([item.light_color for item in species])
    lightness = rng.normal(0.45 + 0.17 * vigor, 0.17)[:, None]
    colors = np.asarray(rng.normal(dark + (light - dark) * lightness, 2), np.float32)
    colors[rng.random(len(colors)) < DEAD_TREE_PROBABILITY] = DEAD_TREE_COLOR
    return colors


def paint_canopy(rng: np.random.Generator, colors: Raster) -> Raster:
    """Paint the crowns onto `colors`, and return the height of every pixel."""
    x, y = generate_tree_positions(rng).T
    is_pine = shapely.contains_xy(
        shapely.union_all(layout.PINE_WOODS), rng.normal(x, 30), rng.normal(y, 30)
    )
    species = [PINE if flag else HARDWOOD for flag in is_pine]
    crowns = {
        item: [generate_crown(rng, item) for _ in range(CROWN_VARIANT_COUNT)]
        for item in (HARDWOOD, PINE)
    }
    vigor = generate_noise(rng, 512, 200, 64)[y, x]
    height_scales = rng.normal(1, 0.11, len(species)).astype(np.float32)
    variant_indexes = rng.integers(CROWN_VARIANT_COUNT, size=len(species))

    # The padding lets a crown overhang the edge of the image.
    crown_size = 2 * CROWN_EXTENT
    heights = np.zeros((IMAGE_SIZE + crown_size, IMAGE_SIZE + crown_size), np.float32)
    tree_indexes = np.zeros(heights.shape, np.int32)
    for index, (left, top) in enumerate(zip(x.tolist(), y.tolist(), strict=True)):
        window = np.s_[top : top + crown_size, left : left + crown_size]
        crown = crowns[species[index]][variant_indexes[index]] * height_scales[index]
        is_highest = crown > heights[window]
        np.copyto(heights[window], crown, where=is_highest)
        np.copyto(tree_indexes[window], index, where=is_highest)

    unpadded = np.s_[CROWN_EXTENT:-CROWN_EXTENT, CROWN_EXTENT:-CROWN_EXTENT]
    crown_colors = generate_tree_colors(rng, species, vigor).take(tree_indexes[unpadded], axis=0)
    np.copyto(colors, crown_colors, where=heights[unpadded][..., None] > 0)
    return heights[unpadded]
