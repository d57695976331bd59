"""Selects the reader by content, because phones rename files and mislabel their media types."""

from collections.abc import Iterator

from standboard.errors import InvalidInputError
from standboard.imports.errors import UnsupportedFormatError
from standboard.imports.features import Feature
from standboard.imports.geojson import read_geojson
from standboard.imports.gpx import read_gpx
from standboard.imports.kml import read_kml
from standboard.imports.kmz import ZIP_SIGNATURE, extract_kml_documents
from standboard.imports.xml_documents import get_local_name, parse_xml

# Byte-order marks, the NUL bytes of UTF-16, and whitespace.
INSIGNIFICANT_BYTES = b"\xef\xbb\xbf\xfe\xff\0 \t\r\n"


def read_document(content: bytes) -> list[Feature]:
    match content.lstrip(INSIGNIFICANT_BYTES)[:1]:
        case b"":
            raise InvalidInputError("file is empty", code="import_empty")
        case b"<":
            root = parse_xml(content)
            return read_gpx(root) if get_local_name(root) == "gpx" else read_kml(root)
        case b"{":
            return read_geojson(content)
    raise UnsupportedFormatError("the content is not XML, a JSON object or a ZIP archive")


def read_features(content: bytes) -> Iterator[Feature]:
    is_archive = content.startswith(ZIP_SIGNATURE)
    for document in extract_kml_documents(content) if is_archive else [content]:
        yield from read_document(document)
