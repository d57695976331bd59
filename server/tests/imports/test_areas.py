import math

import pytest
from shapely import Polygon

from standboard.imports.service import build_preview
from tests.support.imports import (
    CLOSED_SQUARE,
    SQUARE,
    build_feature,
    build_geojson,
    list_positions,
)

NEARLY_CLOSED_SQUARE = [*SQUARE, (-79.0, 38.0001)]


def import_area(positions):
    (area,) = build_preview(build_geojson(build_feature("Polygon", [positions]))).areas
    return area


@pytest.mark.parametrize(
    ("positions", "expected_code"),
    [
        ([(0, 0), (1, 1), (1, 0), (0, 1)], "ring_self_intersection"),
        ([(0, 0), (1, 1), (2, 2)], "ring_zero_area"),
        ([(0, 0), (1, 1), (1, 1), (0, 0)], "ring_too_few_vertices"),
    ],
)
def test_invalid_area_is_returned_with_its_error_code(positions, expected_code):
    area = import_area(positions)

    assert (area.is_valid, area.error_code) == (False, expected_code)


def test_area_over_vertex_limit_is_simplified_without_changing_its_size():
    angles = [math.tau * index / 5000 for index in range(5000)]

    area = import_area([(0.01 * math.cos(angle), 0.01 * math.sin(angle)) for angle in angles])

    assert (area.is_valid, area.is_simplified) == (True, True)
    assert len(area.ring) <= 2000
    assert Polygon(list_positions(area.ring)).area == pytest.approx(0.00031416, rel=0.001)


@pytest.mark.parametrize(
    ("name", "positions", "expected_area_count"),
    [
        ("Field", CLOSED_SQUARE, 1),
        ("Property line", NEARLY_CLOSED_SQUARE, 1),
        ("Morning walk", NEARLY_CLOSED_SQUARE, 0),
        ("Property line", SQUARE, 0),
        ("Out and back", [(0, 0), (1, 1), (2, 2), (0, 0)], 0),
    ],
)
def test_line_is_an_area_only_if_closed(name, positions, expected_area_count):
    preview = build_preview(build_geojson(build_feature("LineString", positions, name=name)))

    assert len(preview.areas) == expected_area_count


def test_simplification_keeps_corners_beside_densely_sampled_edge():
    south_edge = [(-79 + index / 3_000_000, 38.0) for index in range(30_000)]

    area = import_area([*south_edge, *SQUARE[1:]])

    assert set(SQUARE) <= set(list_positions(area.ring))
