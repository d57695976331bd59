"""Writes the boundary and the stands that are not archived as GPX 1.1 and KML 2.2."""

import html
import re
from collections.abc import Sequence

import fastkml
from gpxpy.gpx import GPX, GPXRoute, GPXRoutePoint, GPXWaypoint
from lxml import etree

from standboard.exports.records import ClubRecords
from standboard.schemas import Coordinates
from standboard.stands.models import Stand

BOUNDARY_NAME = "Boundary"
EXTENSION_NAMESPACE = "urn:standboard:gpx:1"
# The name of the stand icon in both Garmin's and onX's sets.
STAND_ICON = "Tree Stand"
# The map's yellow, in KML's alpha-blue-green-red order.
BOUNDARY_COLOR = "ff1ae0ff"
XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n'
INVALID_XML_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def remove_invalid_characters(text: str | None) -> str:
    return INVALID_XML_CHARACTER_PATTERN.sub("", text or "")


def list_active_stands(records: ClubRecords) -> list[Stand]:
    return [stand for stand in records.stands.values() if not stand.archived]


def build_stand_properties(stand: Stand) -> dict[str, str]:
    """Return the fields that neither format defines, under the keys that the import reads."""
    properties = {
        "standType": stand.type,
        "preferredWindSectors": " ".join(stand.preferred_wind_sectors),
    }
    return {key: value for key, value in properties.items() if value}


def build_waypoint(stand: Stand) -> GPXWaypoint:
    waypoint = GPXWaypoint(
        stand.lat,
        stand.lng,
        name=remove_invalid_characters(stand.name),
        description=remove_invalid_characters(stand.notes) or None,
        symbol=STAND_ICON,
    )
    for key, value in build_stand_properties(stand).items():
        extension = etree.Element(etree.QName(EXTENSION_NAMESPACE, key))
        extension.text = value
        waypoint.extensions.append(extension)
    return waypoint


def build_boundary_route(ring: list[Coordinates]) -> GPXRoute:
    """GPX has no polygon. onX reads a closed route of type `Area` as one."""
    route = GPXRoute(name=BOUNDARY_NAME)
    route.type = "Area"
    route.points = [GPXRoutePoint(vertex.lat, vertex.lng) for vertex in [*ring, ring[0]]]
    return route


def encode_gpx(records: ClubRecords) -> bytes:
    gpx = GPX()
    gpx.creator = "Standboard"
    gpx.name = remove_invalid_characters(records.club.name)
    gpx.nsmap["standboard"] = EXTENSION_NAMESPACE
    gpx.waypoints = [build_waypoint(stand) for stand in list_active_stands(records)]
    if records.ring:
        gpx.routes.append(build_boundary_route(records.ring))
    return gpx.to_xml(version="1.1").encode()


def build_kml_coordinates(points: Sequence[Stand | Coordinates]) -> fastkml.Coordinates:
    return fastkml.Coordinates(coords=[(point.lng, point.lat) for point in points])


def build_stand_placemark(stand: Stand) -> fastkml.Placemark:
    notes = remove_invalid_characters(stand.notes)
    properties = {**build_stand_properties(stand), "icon": STAND_ICON, "notes": notes}
    data = [fastkml.Data(name=key, value=value) for key, value in properties.items()]
    return fastkml.Placemark(
        name=remove_invalid_characters(stand.name),
        # Viewers render a description as HTML.
        description=html.escape(notes, quote=False).replace("\n", "<br>"),
        extended_data=fastkml.ExtendedData(elements=data),
        kml_geometry=fastkml.Point(kml_coordinates=build_kml_coordinates([stand])),
    )


def build_boundary_placemark(ring: list[Coordinates]) -> fastkml.Placemark:
    line_style = fastkml.LineStyle(color=BOUNDARY_COLOR, width=3)
    outline = fastkml.LinearRing(kml_coordinates=build_kml_coordinates([*ring, ring[0]]))
    return fastkml.Placemark(
        name=BOUNDARY_NAME,
        styles=[fastkml.Style(styles=[line_style, fastkml.PolyStyle(fill=False)])],
        kml_geometry=fastkml.Polygon(outer_boundary=fastkml.OuterBoundaryIs(kml_geometry=outline)),
    )


def encode_kml(records: ClubRecords) -> bytes:
    placemarks = [build_stand_placemark(stand) for stand in list_active_stands(records)]
    if records.ring:
        placemarks.append(build_boundary_placemark(records.ring))
    name = remove_invalid_characters(records.club.name)
    kml = fastkml.KML(features=[fastkml.Document(name=name, features=placemarks)])
    return (XML_DECLARATION + kml.to_string()).encode()
