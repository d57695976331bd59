"""Layered painting. Coordinates are pixels from the top left corner."""

import math
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor, ImageFilter
from PIL.ImageDraw import ImageDraw

WIDTH, HEIGHT = SIZE = (1600, 1200)
# Pillow draws without antialiasing, so masks are drawn larger and then reduced.
SUPERSAMPLING = 2
Y, X = np.ogrid[:HEIGHT, :WIDTH]

Opacity = NDArray[np.floating]
# x, y and radius.
StrokePoint = tuple[float, float, float]


class Mask:
    def __init__(self) -> None:
        self.image = Image.new("L", (WIDTH * SUPERSAMPLING, HEIGHT * SUPERSAMPLING))
        self._draw = ImageDraw(self.image)

    def draw_stroke(self, points: Sequence[StrokePoint]) -> None:
        """Draw a line whose width varies from point to point. One point gives a disc."""
        scaled = [[value * SUPERSAMPLING for value in point] for point in points]
        for x, y, radius in scaled:
            self._draw.circle((x, y), radius, 255)
        for (x0, y0, radius0), (x1, y1, radius1) in pairwise(scaled):
            angle = math.atan2(y1 - y0, x1 - x0)
            sin, cos = math.sin(angle), math.cos(angle)
            corners = [(x0, y0, radius0), (x1, y1, radius1), (x1, y1, -radius1), (x0, y0, -radius0)]
            self._draw.polygon([(x - sin * side, y + cos * side) for x, y, side in corners], 255)


class Canvas:
    def __init__(self, random_seed: int, color_by_y: dict[int, str]) -> None:
        """Start with a vertical gradient through the stops in `color_by_y`."""
        self.rng = np.random.default_rng(random_seed)
        channels = np.transpose([ImageColor.getrgb(color) for color in color_by_y.values()])
        column = np.dstack([np.interp(Y, list(color_by_y), channel) for channel in channels])
        self.image = Image.fromarray(column.astype(np.uint8)).resize(SIZE)

    def generate_noise(self, column_count: int, row_count: int) -> Opacity:
        """Return fractal noise around 0 whose coarsest octave has the given cell counts."""
        noise = Image.new("F", (1, 1))
        for octave in range(5):
            size = (column_count << octave, row_count << octave)
            detail = self.rng.standard_normal(size[::-1], np.float32) * 0.55**octave
            noise = Image.fromarray(np.asarray(noise.resize(size)) + detail)
        return np.asarray(noise.resize(SIZE))

    def paint_color(self, color: str, opacity: Opacity) -> None:
        alpha = (np.clip(opacity, 0, 1) * 255).astype(np.uint8)
        self.image.paste(color, mask=Image.fromarray(np.broadcast_to(alpha, (HEIGHT, WIDTH))))

    @contextmanager
    def paint_layer(self, color: str, blur_radius: float = 0.5) -> Iterator[Mask]:
        """Yield an empty mask, then fill what was drawn on it with `color`."""
        mask = Mask()
        yield mask
        alpha = mask.image.reduce(SUPERSAMPLING).filter(ImageFilter.BoxBlur(blur_radius))
        self.image.paste(color, mask=alpha)

    def paint_glow(self, color: str, x: int, y: int, radius: int, strength: float) -> None:
        self.paint_color(color, strength * np.exp(-np.hypot(X - x, Y - y) / radius))

    def paint_mist(self, color: str, y: int, thickness: int, strength: float) -> None:
        density = 0.6 + 0.35 * self.generate_noise(3, 16)
        self.paint_color(color, strength * density * np.exp(-(((Y - y) / thickness) ** 2)))

    def paint_terrain(self, color: str, y: int, relief: int) -> None:
        self.paint_color(color, (Y - y + relief * self.generate_noise(4, 1)[0]) / 2)

    def apply_camera_effects(self, grain: float = 2.5) -> Image.Image:
        """Return the picture with a vignette and sensor noise."""
        self.paint_color("black", 0.7 * ((X / WIDTH - 0.5) ** 2 + (Y / HEIGHT - 0.5) ** 2))
        noise = grain * self.rng.standard_normal((HEIGHT, WIDTH, 1), np.float32)
        return Image.fromarray((np.asarray(self.image) + noise).clip(0, 255).astype(np.uint8))
