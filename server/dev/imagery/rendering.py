"""Lights the landscape with a sun in the south-east."""

import numpy as np
from PIL import Image, ImageFilter

from dev.imagery.canopy import paint_canopy
from dev.imagery.ground import paint_ground
from dev.imagery.layout import POND
from dev.imagery.rasters import Raster, blur_raster, generate_noise, rasterize_region

RANDOM_SEED = 14
# The height that a sun ray loses over one diagonal pixel.
SUN_SLOPE = 2.6
MAX_SHADOW_LENGTH = 11
HAZE_COLOR = (122, 154, 166)
HAZE_OPACITY = 0.17


def compute_sun_visibility(heights: Raster) -> Raster:
    """Return 1 for a pixel in full sun, down to 0 for a pixel in a cast shadow."""
    shadow_heights = heights.copy()
    for _ in range(MAX_SHADOW_LENGTH):
        shaded = shadow_heights[:-1, :-1]
        np.maximum(shaded, shadow_heights[1:, 1:] - SUN_SLOPE, out=shaded)
    shadow_depths: Raster = shadow_heights - heights
    return (1 - shadow_depths / 5).clip(0, 1)


def compute_illumination(heights: Raster) -> Raster:
    slope_y, slope_x = np.gradient(heights)
    sun_incidence = (1 - 0.5 * (slope_x + slope_y)) / np.sqrt(1 + slope_x**2 + slope_y**2)
    direct = compute_sun_visibility(heights) * (0.45 + 0.55 * np.clip(sun_incidence, 0, None))
    # A pixel below its surroundings receives less light from the sky.
    ambient = np.clip(1 + (heights - blur_raster(heights, 7)) / 36, 0.6, 1.15)
    return np.asarray(0.52 * ambient + 0.52 * direct, np.float32)


def generate_texture(rng: np.random.Generator, heights: Raster) -> Raster:
    """Return brightness factors for foliage, grass, ripples and hillsides."""
    contrast = np.where(heights > 0, np.float32(0.1), np.float32(0.035))
    window, water_opacity = rasterize_region(POND, 2)
    contrast[window] *= 1 - 0.6 * water_opacity
    texture = 1 + contrast * generate_noise(rng, 4, 2) + 0.07 * generate_noise(rng, 640, 256)
    return np.asarray(texture, np.float32)


def render_landscape() -> Image.Image:
    rng = np.random.default_rng(RANDOM_SEED)
    colors = paint_ground(rng)
    heights = paint_canopy(rng, colors)
    colors *= (compute_illumination(heights) * generate_texture(rng, heights))[..., None]
    image = Image.fromarray(colors.clip(0, 255, out=colors).astype(np.uint8))
    haze = Image.new("RGB", image.size, HAZE_COLOR)
    return Image.blend(image, haze, HAZE_OPACITY).filter(ImageFilter.GaussianBlur(0.6))
