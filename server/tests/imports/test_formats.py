"""Each fixture describes the same property in the dialect of one application."""

import json
from pathlib import Path

import pytest

from standboard.imports.service import build_preview
from tests.support.imports import (
    CLOSED_SQUARE,
    KML_POINT,
    SQUARE,
    build_feature,
    build_geojson,
    build_gpx,
    build_kml,
    build_zip,
    list_names,
    list_omissions,
    list_positions,
)

FIXTURE_PATHS = sorted((Path(__file__).parent / "fixtures").iterdir())
parametrize_fixtures = pytest.mark.parametrize("path", FIXTURE_PATHS, ids=lambda path: path.name)


@parametrize_fixtures
def test_reads_waypoints_area_and_line(path):
    preview = build_preview(path.read_bytes())

    assert [(item.name, item.notes, item.is_likely_stand) for item in preview.waypoints] == [
        ("René's Ladder", "West wind & frost", True),
        ("Creek", None, False),
    ]
    assert list_positions(preview.waypoints) == [(-78.996, 38.004), (-78.993, 38.006)]
    assert [(area.name, list_positions(area.ring)) for area in preview.areas] == [
        ("Home Farm", SQUARE)
    ]
    assert list_omissions(preview) == [("line", "Walk in")]


@parametrize_fixtures
@pytest.mark.parametrize(
    "encode_variant",
    [
        pytest.param(lambda text: text.encode("utf-8-sig"), id="bom"),
        pytest.param(lambda text: text.replace("\n", "\r\n").encode(), id="crlf"),
        pytest.param(lambda text: text.replace("\n", "\r").encode(), id="cr"),
        pytest.param(lambda text: f"\n {text}\n\n".encode(), id="surrounding-whitespace"),
        pytest.param(lambda text: text.replace("UTF-8", "UTF-16").encode("utf-16"), id="utf-16"),
    ],
)
def test_text_variant_gives_same_preview(path, encode_variant):
    variant = encode_variant(path.read_text("utf-8"))

    assert build_preview(variant) == build_preview(path.read_bytes())


@pytest.mark.parametrize("encoding", ["ISO-8859-1", "windows-1252"])
def test_xml_is_decoded_with_its_declared_encoding(encoding):
    gpx = build_gpx('<wpt lat="38" lon="-79"><name>René</name></wpt>').decode()

    preview = build_preview(f'<?xml version="1.0" encoding="{encoding}"?>{gpx}'.encode(encoding))

    assert list_names(preview.waypoints) == ["René"]


def test_invalid_elevation_and_time_do_not_reject_waypoint():
    content = b'<gpx><wpt lat="38" lon="-79"><ele>undefined</ele><time>noon</time></wpt></gpx>'

    assert list_positions(build_preview(content).waypoints) == [(-79, 38)]


@pytest.mark.parametrize("attributes", ['lat="91" lon="0"', 'lat="NaN" lon="0"', 'lat="x"', ""])
def test_waypoint_with_invalid_position_is_omitted_alone(attributes):
    content = build_gpx(f'<wpt {attributes}><name>Bad</name></wpt><wpt lat="38" lon="-79"/>')

    preview = build_preview(content)

    assert list_positions(preview.waypoints) == [(-79, 38)]
    assert list_omissions(preview) == [("invalid_geometry", "Bad")]


@pytest.mark.parametrize("version", ["2.0", "2.1", "2.2"])
def test_reads_google_kml_namespace(version):
    placemark = f"<Placemark>{KML_POINT}</Placemark>"

    preview = build_preview(build_kml(placemark, f"http://earth.google.com/kml/{version}"))

    assert list_positions(preview.waypoints) == [(-78.938, 37.998)]


def test_reads_kml_with_undeclared_prefix():
    content = build_kml(f'<Placemark xsi:schemaLocation="a b">{KML_POINT}</Placemark>')

    assert len(build_preview(content).waypoints) == 1


@pytest.mark.parametrize(
    "data",
    [
        '<Data name="name"><value>Oak</value></Data><Data name="notes"><value>16 ft</value></Data>',
        '<SchemaData><SimpleData name="NAME">Oak</SimpleData>'
        '<SimpleData name="Comment">16 ft</SimpleData></SchemaData>',
    ],
)
def test_reads_kml_extended_data(data):
    content = build_kml(f"<Placemark><ExtendedData>{data}</ExtendedData>{KML_POINT}</Placemark>")

    (waypoint,) = build_preview(content).waypoints

    assert (waypoint.name, waypoint.notes) == ("Oak", "16 ft")


def test_kml_holes_and_overlays_are_named_as_omissions():
    ring = "<LinearRing><coordinates>0,0 1,0 1,1 0,0</coordinates></LinearRing>"
    content = build_kml(
        f"<Placemark><name>Farm</name><Polygon><outerBoundaryIs>{ring}</outerBoundaryIs>"
        f"<innerBoundaryIs>{ring}</innerBoundaryIs></Polygon></Placemark>"
        "<GroundOverlay><name>Plat</name></GroundOverlay>"
    )

    preview = build_preview(content)

    assert list_names(preview.areas) == ["Farm"]
    assert list_omissions(preview) == [("hole", "Farm"), ("overlay", "Plat")]


def test_reads_every_kml_document_of_kmz():
    content = build_zip(
        {
            "doc.kml": build_kml(f"<Placemark><name>Oak</name>{KML_POINT}</Placemark>"),
            "layers/MORE.KML": build_kml(f"<Placemark><name>Pine</name>{KML_POINT}</Placemark>"),
            "files/icon.png": b"\x89PNG",
            "__MACOSX/._doc.kml": b"\x00\x05\x16\x07",
        }
    )

    assert list_names(build_preview(content).waypoints) == ["Oak", "Pine"]


def test_geojson_multi_geometries_are_split_into_parts():
    content = build_geojson(
        build_feature("MultiPoint", SQUARE[:2], name="Twins"),
        build_feature("MultiPolygon", [[CLOSED_SQUARE], [CLOSED_SQUARE] * 2], name="Tracts"),
    )

    preview = build_preview(content)

    assert list_positions(preview.waypoints) == SQUARE[:2]
    assert list_names(preview.areas) == ["Tracts", "Tracts"]
    assert list_omissions(preview) == [("hole", "Tracts")]


@pytest.mark.parametrize(
    "document",
    [
        build_feature() | {"properties": None},
        build_feature()["geometry"],
        {"type": "GeometryCollection", "geometries": [build_feature()["geometry"]]},
    ],
)
def test_reads_geojson_root_that_is_not_a_collection(document):
    preview = build_preview(json.dumps(document).encode())

    assert list_positions(preview.waypoints) == [(-78.938, 37.998)]
