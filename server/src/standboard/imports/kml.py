"""Reads KML 2.0 to 2.2."""

import logging

from fastkml.exceptions import KMLParseError
from fastkml.geometry import Coordinates

from standboard.imports.features import Feature, Position, Shape, ShapeKind
from standboard.imports.limits import MAX_FEATURE_COUNT, enforce_count
from standboard.imports.xml_documents import Element, get_local_name

SHAPE_KIND_BY_TAG: dict[str, ShapeKind] = {
    "Point": "point",
    "LineString": "line",
    "Track": "line",
    "LinearRing": "polygon",
    "Model": "overlay",
    "GroundOverlay": "overlay",
    "PhotoOverlay": "overlay",
    "ScreenOverlay": "overlay",
    "NetworkLink": "link",
}
GEOMETRY_TAGS = ["{*}Point", "{*}LineString", "{*}Track", "{*}LinearRing", "{*}Model"]
UNSUPPORTED_TAGS = ["{*}GroundOverlay", "{*}PhotoOverlay", "{*}ScreenOverlay", "{*}NetworkLink"]

# fastkml logs the text of invalid coordinates, which must stay out of the logs.
logging.getLogger("fastkml").setLevel(logging.CRITICAL)


def is_inside(element: Element, ancestor_tag: str) -> bool:
    return next(element.iterancestors(ancestor_tag), None) is not None


def read_positions(geometry: Element) -> list[Position]:
    element = geometry.find("{*}coordinates")
    if element is None:
        return []
    try:
        coordinates = Coordinates.class_from_element(ns="", element=element, strict=True)  # type: ignore[arg-type]
        return [(lng, lat) for lng, lat, *_ in coordinates.coords]
    except (KMLParseError, ValueError):
        return []


def read_shape(geometry: Element) -> Shape:
    if is_inside(geometry, "{*}innerBoundaryIs"):
        return Shape("hole")
    return Shape(SHAPE_KIND_BY_TAG[get_local_name(geometry)], read_positions(geometry))


def read_icon_name(style: Element) -> str:
    return style.findtext(".//{*}Icon/{*}href", "").rpartition("/")[2]


def read_shared_icon_names(root: Element) -> dict[str, str]:
    """Return the icon's file name for each `styleUrl` that the document defines."""
    icon_names = {f"#{style.get('id')}": read_icon_name(style) for style in root.iter("{*}Style")}
    for style_map in root.iter("{*}StyleMap"):
        style_url = style_map.findtext("{*}Pair/{*}styleUrl", "").strip()
        icon_names[f"#{style_map.get('id')}"] = icon_names.get(style_url, read_icon_name(style_map))
    return icon_names


def read_description(placemark: Element) -> str:
    element = placemark.find("{*}description")
    return "" if element is None else "".join(map(str, element.itertext()))


def read_extended_data(placemark: Element) -> dict[str, str]:
    values = {
        data.get("name", "").lower(): data.findtext("{*}value", data.text or "")
        for data in placemark.iter("{*}Data", "{*}SimpleData")
    }
    return {key: value for key, value in values.items() if value.strip()}


def read_folder_names(root: Element) -> dict[Element | None, str]:
    return {folder: folder.findtext("{*}name", "") for folder in root.iter("{*}Folder")}


def read_placemark(placemark: Element, folder_name: str, icon_names: dict[str, str]) -> Feature:
    style_url = placemark.findtext("{*}styleUrl", "").strip()
    properties = {
        "description": read_description(placemark),
        "icon": read_icon_name(placemark) or icon_names.get(style_url, ""),
        "folder": folder_name,
        **read_extended_data(placemark),
    }
    # Renaming a placemark in Google Earth leaves the previous name in its extended data.
    if name := placemark.findtext("{*}name"):
        properties["name"] = name
    return Feature(properties, [read_shape(element) for element in placemark.iter(*GEOMETRY_TAGS)])


def read_unsupported_feature(element: Element) -> Feature:
    shape = Shape(SHAPE_KIND_BY_TAG[get_local_name(element)])
    return Feature({"name": element.findtext("{*}name", "")}, [shape])


def read_kml(root: Element) -> list[Feature]:
    placemarks = [item for item in root.iter("{*}Placemark") if not is_inside(item, "{*}Placemark")]
    geometry_count = sum(1 for _ in root.iter(*GEOMETRY_TAGS, *UNSUPPORTED_TAGS))
    enforce_count("feature_count", max(len(placemarks), geometry_count), MAX_FEATURE_COUNT)
    icon_names = read_shared_icon_names(root)
    folder_names = read_folder_names(root)
    features = [
        read_placemark(placemark, folder_names.get(placemark.getparent(), ""), icon_names)
        for placemark in placemarks
    ]
    return features + [read_unsupported_feature(item) for item in root.iter(*UNSUPPORTED_TAGS)]
