from itertools import groupby
from typing import TypeVar

from shapely import LinearRing

from standboard.clubs.models import Boundary
from standboard.clubs.writes import ClubWrite
from standboard.errors import InvalidInputError
from standboard.schemas import Coordinates

MIN_VERTEX_COUNT = 3
# About 0.01 square metres. Collinear vertices leave a smaller area through rounding.
MIN_AREA_SQUARE_DEGREES = 1e-12

Vertex = TypeVar("Vertex")


def normalize_ring(ring: list[Vertex]) -> list[Vertex]:
    """Remove consecutive duplicate vertices and the closing vertex."""
    vertices = [vertex for vertex, _ in groupby(ring)]
    is_closed = len(vertices) > 1 and vertices[0] == vertices[-1]
    return vertices[:-1] if is_closed else vertices


def validate_ring(vertices: list[Coordinates]) -> None:
    """Raise `InvalidInputError` unless the normalized `vertices` form a simple polygon."""
    if len(vertices) < MIN_VERTEX_COUNT:
        raise InvalidInputError(
            f"vertex_count={len(vertices)} is below min_vertex_count={MIN_VERTEX_COUNT}",
            code="ring_too_few_vertices",
        )
    outline = LinearRing([(vertex.lng, vertex.lat) for vertex in vertices])
    if outline.convex_hull.area < MIN_AREA_SQUARE_DEGREES:
        raise InvalidInputError("ring encloses no area", code="ring_zero_area")
    if not outline.is_simple:
        raise InvalidInputError("ring intersects itself", code="ring_self_intersection")


async def save_boundary(write: ClubWrite, ring: list[Coordinates]) -> Boundary:
    vertices = normalize_ring(ring)
    validate_ring(vertices)
    return await write.session.merge(
        Boundary(
            club_id=write.club.id,
            ring=[vertex.model_dump() for vertex in vertices],
            updated_at=write.now,
            version=write.version,
        )
    )
