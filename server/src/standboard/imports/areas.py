import math
import re

from shapely import LinearRing, LineString
from shapely.geometry.base import BaseGeometry

from standboard.clubs.boundaries import (
    MIN_AREA_SQUARE_DEGREES,
    MIN_VERTEX_COUNT,
    normalize_ring,
    validate_ring,
)
from standboard.clubs.schemas import MAX_VERTEX_COUNT
from standboard.errors import InvalidInputError
from standboard.imports.features import Position
from standboard.imports.schemas import ImportedArea
from standboard.schemas import Coordinates

BOUNDARY_NAME_PATTERN = re.compile(r"\b(boundary|border|lease|perimeter|property)\b", re.IGNORECASE)
MAX_GAP_TO_LENGTH_RATIO = 0.05
# About 10 cm.
INITIAL_TOLERANCE_DEGREES = 1e-6
# Simplification is quadratic in the worst case, so a longer ring is downsampled first.
MAX_SIMPLIFICATION_INPUT_COUNT = 20_000


def is_closed_line(name: str, positions: list[Position]) -> bool:
    """A walked or hand-drawn boundary never ends exactly at its start, so it may leave a gap."""
    if len(positions) <= MIN_VERTEX_COUNT:
        return False
    gap = math.dist(positions[0], positions[-1])
    if gap > 0 and not BOUNDARY_NAME_PATTERN.search(name):
        return False
    line = LineString(positions)
    has_area = line.convex_hull.area >= MIN_AREA_SQUARE_DEGREES
    return has_area and gap <= MAX_GAP_TO_LENGTH_RATIO * line.length


def simplify_ring(positions: list[Position]) -> list[Position]:
    """Return a closed ring of at most `MAX_VERTEX_COUNT` distinct vertices."""
    step = math.ceil(len(positions) / MAX_SIMPLIFICATION_INPUT_COUNT)
    outline = LineString(LinearRing(positions[::step]))
    simplified: BaseGeometry = outline
    tolerance = INITIAL_TOLERANCE_DEGREES
    while len(simplified.coords) > MAX_VERTEX_COUNT + 1:
        simplified = outline.simplify(tolerance, preserve_topology=False)
        tolerance *= 2
    return [(lng, lat) for lng, lat in simplified.coords]


def build_area(name: str, positions: list[Position]) -> ImportedArea:
    vertices = normalize_ring(positions)
    is_simplified = len(vertices) > MAX_VERTEX_COUNT
    if is_simplified:
        vertices = normalize_ring(simplify_ring(vertices))
    ring = [Coordinates(lat=lat, lng=lng) for lng, lat in vertices]
    try:
        validate_ring(ring)
        error_code = None
    except InvalidInputError as error:
        error_code = error.code
    return ImportedArea(
        name=name,
        ring=ring,
        is_valid=error_code is None,
        error_code=error_code,
        is_simplified=is_simplified,
    )
