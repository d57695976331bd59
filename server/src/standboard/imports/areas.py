import math
import re

from shapely import LineString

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
# Simplification is quadratic in the worst case, so it runs on short sections of a ring.
SECTION_EDGE_COUNT = 100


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


def simplify_ring(vertices: list[Position], tolerance: float) -> list[Position]:
    closed_ring = [*vertices, vertices[0]]
    sections = (
        LineString(closed_ring[start : start + SECTION_EDGE_COUNT + 1])
        for start in range(0, len(vertices), SECTION_EDGE_COUNT)
    )
    simplified = (section.simplify(tolerance, preserve_topology=False) for section in sections)
    return normalize_ring([(lng, lat) for section in simplified for lng, lat in section.coords])


def reduce_vertex_count(vertices: list[Position]) -> list[Position]:
    tolerance = INITIAL_TOLERANCE_DEGREES
    while len(vertices) > MAX_VERTEX_COUNT:
        vertices = simplify_ring(vertices, tolerance)
        tolerance *= 2
    return vertices


def build_area(name: str, positions: list[Position]) -> ImportedArea:
    vertices = normalize_ring(positions)
    ring = [Coordinates(lat=lat, lng=lng) for lng, lat in reduce_vertex_count(vertices)]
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
        is_simplified=len(ring) < len(vertices),
    )
