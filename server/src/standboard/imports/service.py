from dataclasses import dataclass
from typing import Literal, get_args

from standboard.errors import InvalidInputError
from standboard.imports.areas import build_area, is_closed_line
from standboard.imports.classification import find_likely_stands, guess_stand_type
from standboard.imports.features import Feature, Position, Shape
from standboard.imports.formats import read_features
from standboard.imports.limits import MAX_AREA_VERTEX_COUNT, MAX_FEATURE_COUNT, enforce_count
from standboard.imports.schemas import (
    ImportedArea,
    ImportedWaypoint,
    ImportPreviewResponse,
    Omission,
    OmissionKind,
)
from standboard.imports.texts import truncate_text
from standboard.schemas import MAX_NOTES_LENGTH
from standboard.stands.models import WindSector
from standboard.stands.schemas import MAX_STAND_NAME_LENGTH

ItemKind = Literal["waypoint", "area"] | OmissionKind


@dataclass(frozen=True)
class Item:
    """One shape of a feature, classified by its part in the preview."""

    kind: ItemKind
    name: str
    positions: list[Position]
    feature: Feature


def has_valid_positions(shape: Shape) -> bool:
    return bool(shape.positions) and all(
        abs(lng) <= 180 and abs(lat) <= 90 for lng, lat in shape.positions
    )


def classify_shape(shape: Shape, name: str) -> ItemKind:
    match shape.kind:
        case "point":
            return "waypoint" if has_valid_positions(shape) else "invalid_geometry"
        case "polygon":
            return "area" if has_valid_positions(shape) else "invalid_geometry"
        case "line" if has_valid_positions(shape) and is_closed_line(name, shape.positions):
            return "area"
        case kind:
            return kind


def split_feature(feature: Feature) -> list[Item]:
    name = truncate_text(feature.name, MAX_STAND_NAME_LENGTH)
    # A point that accompanies a polygon or a line only positions its label.
    shapes = [shape for shape in feature.shapes if shape.kind != "point"] or feature.shapes
    items = [Item(classify_shape(shape, name), name, shape.positions, feature) for shape in shapes]
    return items or [Item("invalid_geometry", name, [], feature)]


def read_items(content: bytes) -> list[Item]:
    items: list[Item] = []
    for feature in read_features(content):
        items += split_feature(feature)
        enforce_count("feature_count", len(items), MAX_FEATURE_COUNT)
    if not items:
        raise InvalidInputError("file has no waypoints, areas or lines", code="import_no_features")
    if all(item.kind == "invalid_geometry" for item in items):
        raise InvalidInputError(
            f"none of feature_count={len(items)} features has WGS 84 longitudes and latitudes",
            code="import_invalid_coordinates",
        )
    return items


def compose_notes(item: Item) -> str:
    """Prefix the notes with the full name if `item.name` is truncated."""
    full_name, notes = item.feature.name, item.feature.notes
    return notes if full_name == item.name else f"{full_name}\n{notes}"


def build_waypoint(item: Item, number: int, *, is_likely_stand: bool) -> ImportedWaypoint:
    lng, lat = item.positions[0]
    wind_sectors = item.feature.get_property("preferredwindsectors").split()
    return ImportedWaypoint(
        name=item.name or f"Waypoint {number}",
        lat=lat,
        lng=lng,
        notes=truncate_text(compose_notes(item), MAX_NOTES_LENGTH) or None,
        type=guess_stand_type(item.feature),
        preferred_wind_sectors=[name for name in get_args(WindSector) if name in wind_sectors],
        is_likely_stand=is_likely_stand,
    )


def build_waypoints(items: list[Item]) -> list[ImportedWaypoint]:
    likely_stands = find_likely_stands([item.feature for item in items])
    return [
        build_waypoint(item, index + 1, is_likely_stand=likely_stands[index])
        for index, item in enumerate(items)
    ]


def build_areas(items: list[Item]) -> list[ImportedArea]:
    vertex_count = sum(len(item.positions) for item in items)
    enforce_count("area_vertex_count", vertex_count, MAX_AREA_VERTEX_COUNT)
    return [
        build_area(item.name or f"Area {number}", item.positions)
        for number, item in enumerate(items, start=1)
    ]


def find_omission(item: Item) -> Omission | None:
    match item.kind:
        case "waypoint" if len(compose_notes(item)) > MAX_NOTES_LENGTH:
            return Omission(kind="excess_notes", name=item.name or None)
        case "waypoint" | "area":
            return None
        case kind:
            return Omission(kind=kind, name=item.name or None)


def build_preview(content: bytes) -> ImportPreviewResponse:
    items = read_items(content)
    return ImportPreviewResponse(
        areas=build_areas([item for item in items if item.kind == "area"]),
        waypoints=build_waypoints([item for item in items if item.kind == "waypoint"]),
        omissions=list(filter(None, map(find_omission, items))),
    )
