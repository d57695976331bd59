"""The Web Mercator tile grid."""

import math

from standboard.tiles.schemas import Bounds


def flip_row(zoom: int, row: int) -> int:
    """Convert between an XYZ `y`, counted from the north, and an MBTiles row, from the south."""
    return (1 << zoom) - 1 - row


def compute_bounds(zoom: int, x_range: range, y_range: range) -> Bounds:
    """Return the area that the XYZ tiles in `x_range` and `y_range` cover."""
    tile_count = 1 << zoom
    west, east = (x / tile_count * 360 - 180 for x in (x_range.start, x_range.stop))
    north, south = (
        math.degrees(math.atan(math.sinh(math.pi * (1 - 2 * y / tile_count))))
        for y in (y_range.start, y_range.stop)
    )
    return Bounds(west=west, south=south, east=east, north=north)


WORLD_BOUNDS = compute_bounds(0, range(1), range(1))
