"""Reads GPX 1.0 and 1.1."""

from gpxpy.gpx import GPXException, GPXWaypoint
from gpxpy.gpxfield import gpx_fields_from_xml
from lxml import etree

from standboard.imports.features import Feature, Shape
from standboard.imports.limits import MAX_FEATURE_COUNT, enforce_count
from standboard.imports.xml_documents import Element, get_local_name

TEXT_TAGS = ["{*}name", "{*}cmt", "{*}desc", "{*}sym", "{*}type"]
# gpxpy rejects a waypoint over one invalid value, such as `<ele>undefined</ele>`.
UNUSED_TAGS = ["{*}ele", "{*}time", "{*}fix", "{*}sat", "{*}link"]


def read_properties(element: Element) -> dict[str, str]:
    # onX has written its extensions under two namespaces, so only the local name counts.
    fields = [*element.iterfind("{*}extensions/*"), *element.iterchildren(*TEXT_TAGS)]
    return {get_local_name(field).lower(): field.text or "" for field in fields}


def read_shapes(element: Element) -> list[Shape]:
    if get_local_name(element) == "wpt":
        etree.strip_elements(element, *UNUSED_TAGS)
        # gpxpy annotates its element parameter as `str`.
        waypoint = gpx_fields_from_xml(GPXWaypoint, element, "1.1")  # type: ignore[arg-type]
        return [Shape("point", [(waypoint.longitude, waypoint.latitude)])]

    positions = [
        (float(point.get("lon", "")), float(point.get("lat", "")))
        for point in element.iter("{*}rtept", "{*}trkpt")
    ]
    is_area = element.findtext("{*}type", "").strip().lower() == "area"
    return [Shape("polygon" if is_area else "line", positions)]


def read_feature(element: Element) -> Feature:
    try:
        shapes = read_shapes(element)
    except (GPXException, ValueError):
        shapes = []
    return Feature(read_properties(element), shapes)


def read_gpx(root: Element) -> list[Feature]:
    elements = list(root.iterchildren("{*}wpt", "{*}rte", "{*}trk"))
    enforce_count("feature_count", len(elements), MAX_FEATURE_COUNT)
    return [read_feature(element) for element in elements]
