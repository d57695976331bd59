"""Parses untrusted XML for gpxpy and fastkml.

Their own entry points are unsuitable: gpxpy ignores the declared encoding, and fastkml lifts
libxml2's size limits and accepts a truncated document.
"""

import re

from lxml import etree

from standboard.errors import InvalidInputError
from standboard.imports.errors import (
    InvalidEncodingError,
    MalformedFileError,
    TruncatedFileError,
    UnsupportedFormatError,
)
from standboard.imports.limits import MAX_TAG_COUNT, enforce_count

Element = etree._Element

# Google Earth also opens a document whose root is a feature.
ROOT_TAGS = {"gpx", "kml", "Document", "Folder", "Placemark"}
ROOT_END_TAG_PATTERN = re.compile(rb"</(\w+:)?(gpx|kml)>")


def get_local_name(element: Element) -> str:
    """Return the tag without its namespace or undeclared prefix."""
    return element.tag.rpartition("}")[2].rpartition(":")[2]


def validate_root(root: Element) -> None:
    if get_local_name(root) not in ROOT_TAGS:
        raise UnsupportedFormatError(f"root element={get_local_name(root)[:40]}")
    dtd = root.getroottree().docinfo.internalDTD
    if dtd is not None and dtd.entities():  # type: ignore[attr-defined]
        raise InvalidInputError(
            "file declares XML entities, which are never expanded", code="import_xml_entities"
        )


def parse_xml(content: bytes) -> Element:
    enforce_count("tag_count", content.count(b"<"), MAX_TAG_COUNT)
    # Recovery admits the undeclared prefixes that ArcGIS writes. Fatal errors are raised below.
    parser = etree.XMLParser(
        recover=True, resolve_entities=False, remove_comments=True, remove_pis=True
    )
    try:
        root = etree.fromstring(content.lstrip(), parser)
    except etree.XMLSyntaxError as syntax_error:
        raise MalformedFileError(f"invalid XML: {syntax_error.msg}") from syntax_error
    if root is not None:
        validate_root(root)
    error = next((entry for entry in parser.error_log if entry.level_name == "FATAL"), None)
    if error is None:
        return root

    # Removing the NUL bytes lets the pattern match UTF-16.
    if not ROOT_END_TAG_PATTERN.search(content.replace(b"\0", b"")):
        raise TruncatedFileError("XML")
    if "ENCODING" in error.type_name:
        raise InvalidEncodingError(error.line)
    raise MalformedFileError(f"invalid XML at line={error.line}: {error.message[:200]}")
