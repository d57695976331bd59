"""Noise and blending for square rasters of `IMAGE_SIZE` pixels."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFilter
from shapely import get_parts

from dev.imagery.layout import IMAGE_SIZE, Region

Raster = NDArray[np.float32]
Window = tuple[slice, slice]


def resize_raster(raster: Raster, size: int) -> Raster:
    return np.asarray(Image.fromarray(raster).resize((size, size), Image.Resampling.BICUBIC))


def generate_noise(rng: np.random.Generator, *wavelengths: int) -> Raster:
    """Return smooth noise with a mean of 0 and a deviation near 1. `wavelengths` descend."""
    noise: Raster = np.zeros((1, 1), np.float32)
    for wavelength in wavelengths:
        size = IMAGE_SIZE // wavelength
        octave = rng.standard_normal((size, size), np.float32) / len(wavelengths) ** 0.5
        noise = resize_raster(noise, size) + octave
    return resize_raster(noise, IMAGE_SIZE)


def rasterize_region(region: Region, blur_radius: float) -> tuple[Window, Raster]:
    """Return the part of the image that `region` touches, and its opacity there from 0 to 1."""
    bounds = region.envelope.buffer(3 * blur_radius + 1).bounds
    left, top, right, bottom = (min(max(round(value), 0), IMAGE_SIZE) for value in bounds)
    mask = Image.new("L", (right - left, bottom - top))
    for polygon in get_parts(region):
        ImageDraw.Draw(mask).polygon([(x - left, y - top) for x, y in polygon.exterior.coords], 255)
    opacity = np.array(mask.filter(ImageFilter.GaussianBlur(blur_radius)), np.float32)
    opacity /= 255
    return (slice(top, bottom), slice(left, right)), opacity


def blur_raster(raster: Raster, radius: float) -> Raster:
    """Blur a raster whose values lie between 0 and 255."""
    image = Image.fromarray(raster.astype(np.uint8)).filter(ImageFilter.BoxBlur(radius))
    return np.asarray(image, np.float32)
