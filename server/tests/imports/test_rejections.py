import struct
from contextlib import suppress
from zipfile import ZIP_BZIP2

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from standboard.errors import ApiError
from standboard.imports.service import build_preview
from tests.support.imports import (
    KML_POINT,
    build_feature,
    build_geojson,
    build_gpx,
    build_kml,
    build_zip,
)

GPX = build_gpx('<wpt lat="38" lon="-79"><name>Oak &amp; Pine</name></wpt>')
KML = build_kml(f"<Placemark><name>Oak</name>{KML_POINT}</Placemark>")
KMZ = build_zip({"doc.kml": KML})
GEOJSON = build_geojson(build_feature(name="Oak"))
parametrize_formats = pytest.mark.parametrize(
    "content", [GPX, KML, KMZ, GEOJSON], ids=["gpx", "kml", "kmz", "geojson"]
)


def capture_error(content):
    with pytest.raises(ApiError) as error_info:
        build_preview(content)
    return error_info.value


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "import_empty"),
        (b"\xef\xbb\xbf \r\n", "import_empty"),
        (build_gpx(""), "import_no_features"),
        (build_geojson(), "import_no_features"),
        (b"name,lat,lng\nOak,38,-79", "import_unsupported_format"),
        (b"\xff\xd8\xff\xe0JFIF", "import_unsupported_format"),
        (b"<!DOCTYPE html><html><br></html>", "import_unsupported_format"),
        (b'{"name": "Oak"}', "import_unsupported_format"),
        (build_zip({"stands.shp": b"1"}), "import_unsupported_format"),
        (build_zip({"doc.kml": KML}, ZIP_BZIP2), "import_unsupported_format"),
        (b"\x00<", "import_malformed"),
        (b'{"type": "Feature",}', "import_malformed"),
        (b'{"a":' + b"[" * 100_000, "import_malformed"),
        (GPX.replace(b"Oak", b"Ren\xe9"), "import_invalid_encoding"),
        (GEOJSON.replace(b"Oak", b"Ren\xe9"), "import_invalid_encoding"),
        (build_geojson(build_feature("Point", [681000, 4207000])), "import_invalid_coordinates"),
        (build_gpx('<wpt lat="38" lon="-79"/>' * 10_001), "import_too_many_features"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_error_code_names_the_cause(content, expected_code):
    assert capture_error(content).code == expected_code


@parametrize_formats
def test_file_cut_at_any_offset_is_truncated(content):
    codes = {capture_error(content[:length]).code for length in range(5, len(content))}

    assert codes == {"import_truncated"}


def test_syntax_error_names_its_line():
    error = capture_error(build_gpx('\n<wpt lat="38" lon="-79">\n<name>Oak & Pine</name></wpt>'))

    assert error.code == "import_malformed"
    assert "line=3" in error.detail


@parametrize_formats
@settings(deadline=None, derandomize=True, suppress_health_check=[HealthCheck.too_slow])
@given(offset=strategies.integers(0, 300), replacement=strategies.binary(min_size=1, max_size=2))
def test_corrupted_file_raises_only_api_errors(content, offset, replacement):
    corrupted = content[:offset] + replacement + content[offset + len(replacement) :]

    with suppress(ApiError):
        assert len(build_preview(corrupted).waypoints) <= 1


def test_nested_entities_are_rejected():
    references = [f"&e{level};" * 10 for level in range(10)]
    entities = "".join(f'<!ENTITY e{level} "{text}">' for level, text in enumerate(references, 1))
    doctype = f'<!DOCTYPE gpx [<!ENTITY e0 "text">{entities}]>'.encode()

    error = capture_error(doctype + GPX.replace(b"&amp;", b"&e10;"))

    assert error.code == "import_xml_entities"


def test_external_entity_is_rejected(tmp_path):
    target_path = tmp_path / "target.txt"
    target_path.write_text("private")
    doctype = f'<!DOCTYPE gpx [<!ENTITY target SYSTEM "{target_path.as_uri()}">]>'.encode()

    error = capture_error(doctype + GPX.replace(b"&amp;", b"&target;"))

    assert error.code == "import_xml_entities"


def test_archive_over_unpacked_limit_is_rejected():
    half = b" " * (25 * 1024 * 1024)

    error = capture_error(build_zip({"doc.kml": KML, "a.kml": half, "b.kml": half}))

    assert (error.status_code, error.code) == (413, "import_unpacked_too_large")


def test_archive_entry_that_understates_its_size_is_rejected():
    content = bytearray(KMZ)
    # The central directory record holds the uncompressed size at offset 24.
    struct.pack_into("<I", content, content.index(b"PK\x01\x02") + 24, 10)

    assert capture_error(bytes(content)).code == "import_malformed"
