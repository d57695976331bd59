"""Reads GeoJSON (RFC 7946)."""

import json
from typing import Any

from standboard.imports.errors import (
    InvalidEncodingError,
    MalformedFileError,
    TruncatedFileError,
    UnsupportedFormatError,
)
from standboard.imports.features import Feature, Shape, ShapeKind
from standboard.imports.limits import MAX_FEATURE_COUNT, enforce_count

JsonObject = dict[str, Any]


def parse_json(content: bytes) -> object:
    try:
        return json.loads(content, strict=False)
    except UnicodeDecodeError as error:
        raise InvalidEncodingError(content.count(b"\n", 0, error.start) + 1) from error
    except json.JSONDecodeError as error:
        if error.doc.count("{") > error.doc.count("}"):
            raise TruncatedFileError("JSON") from error
        raise MalformedFileError(f"invalid JSON at line={error.lineno}: {error.msg}") from error
    except (RecursionError, ValueError) as error:
        raise MalformedFileError(f"invalid JSON: {error}") from error


def build_shape(kind: ShapeKind, positions: list[list[float]]) -> Shape:
    return Shape(kind, [(float(lng), float(lat)) for lng, lat, *_ in positions])


def read_shapes(geometry: object) -> list[Shape]:
    match geometry:
        case {"type": "Point", "coordinates": list(position)}:
            return [build_shape("point", [position])]
        case {"type": "LineString", "coordinates": list(positions)}:
            return [build_shape("line", positions)]
        case {"type": "Polygon", "coordinates": [exterior, *holes]}:
            return [build_shape("polygon", exterior), *(Shape("hole") for _ in holes)]
        case {"type": str(name), "coordinates": list(parts)} if name.startswith("Multi"):
            members = [{"type": name.removeprefix("Multi"), "coordinates": part} for part in parts]
            return read_shapes({"type": "GeometryCollection", "geometries": members})
        case {"type": "GeometryCollection", "geometries": list(members)}:
            enforce_count("feature_count", len(members), MAX_FEATURE_COUNT)
            return [shape for member in members for shape in read_shapes(member)]
    return []


def read_properties(feature: JsonObject) -> dict[str, str]:
    properties = feature.get("properties")
    items = properties.items() if isinstance(properties, dict) else []
    return {key.lower(): str(value) for key, value in items if isinstance(value, str | int | float)}


def read_feature(feature: JsonObject, folder_names: dict[str, str]) -> Feature:
    properties = read_properties(feature)
    properties.setdefault("folder", folder_names.get(properties.get("folderid", ""), ""))
    try:
        return Feature(properties, read_shapes(feature.get("geometry")))
    except (OverflowError, RecursionError, TypeError, ValueError):
        return Feature(properties, [])


def list_feature_objects(document: object) -> list[JsonObject]:
    match document:
        case {"type": "FeatureCollection", "features": list(features)}:
            return [feature if isinstance(feature, dict) else {} for feature in features]
        case {"type": "Feature"} if isinstance(document, dict):
            return [document]
        case {"type": str(), "coordinates": list()} | {"type": "GeometryCollection"}:
            return [{"geometry": document}]
    raise UnsupportedFormatError("the JSON root is not a FeatureCollection, Feature or geometry")


def is_folder(feature: JsonObject) -> bool:
    """CalTopo writes each folder as a feature without a geometry."""
    return read_properties(feature).get("class") == "Folder"


def read_geojson(content: bytes) -> list[Feature]:
    features = list_feature_objects(parse_json(content))
    enforce_count("feature_count", len(features), MAX_FEATURE_COUNT)
    folder_names = {
        str(folder.get("id")): read_properties(folder).get("title", "")
        for folder in filter(is_folder, features)
    }
    return [read_feature(feature, folder_names) for feature in features if not is_folder(feature)]
