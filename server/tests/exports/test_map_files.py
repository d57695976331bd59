import fastkml
import pytest
from lxml import etree

from tests.support.builders import build_ring, build_stand
from tests.support.exports import download_export
from tests.support.imports import post_import_file
from tests.support.stands import archive_stand

RING = build_ring((38.000000123456789, -79), (38, -78.9), (37.9, -78.9))
STAND_FIELDS = ("name", "type", "lat", "lng", "notes", "preferredWindSectors")
parametrize_files = pytest.mark.parametrize("file_name", ["stands.gpx", "stands.kml"])


async def export_and_import(actor, file_name):
    content = (await download_export(actor, file_name)).content
    return (await post_import_file(actor, content)).raise_for_status().json()


def select_stand_fields(stands):
    return sorted([stand[name] for name in STAND_FIELDS] for stand in stands)


@parametrize_files
async def test_round_trip_keeps_stands(owner, file_name):
    for overrides in [
        {"name": "Gate", "type": "ground_blind", "preferredWindSectors": ["N", "SW"]},
        {"name": "Old Ladder", "type": "other", "lat": 0, "lng": 0.00001},
        {"name": 'René\'s  "<1>" & 🦌', "notes": "<b>16 ft</b> &amp; ]]>\n\n\tline 2"},
        {"name": "Precise", "type": "box", "lat": 46.39862999943019, "lng": -121.64601375387093},
    ]:
        await owner.apply_operation("stand.save", build_stand(**overrides))

    waypoints = (await export_and_import(owner, file_name))["waypoints"]

    stands = (await owner.pull_changes())["stands"]
    assert select_stand_fields(waypoints) == select_stand_fields(stands)
    assert [waypoint["isLikelyStand"] for waypoint in waypoints] == [True] * 4


@parametrize_files
async def test_round_trip_keeps_boundary(owner, file_name):
    await owner.put(f"{owner.club_path}/boundary", json={"ring": RING})

    preview = await export_and_import(owner, file_name)

    assert [area["ring"] for area in preview["areas"]] == [RING]
    assert preview["omissions"] == []


@parametrize_files
async def test_archived_stand_is_excluded(owner, stand, second_stand, file_name):
    await archive_stand(owner, stand)

    preview = await export_and_import(owner, file_name)

    assert [waypoint["name"] for waypoint in preview["waypoints"]] == ["Oak Flat"]


@parametrize_files
async def test_characters_that_xml_forbids_are_removed(owner, file_name):
    await owner.apply_operation("stand.save", build_stand(name="Oak\uffff", notes="16\x08 ft"))

    (waypoint,) = (await export_and_import(owner, file_name))["waypoints"]

    assert (waypoint["name"], waypoint["notes"]) == ("Oak", "16 ft")


async def test_kml_conforms_to_ogc_schema(owner, stand):
    await owner.put(f"{owner.club_path}/boundary", json={"ring": RING})

    response = await download_export(owner, "stands.kml")

    assert fastkml.validate(element=etree.fromstring(response.content))


async def test_kml_description_renders_notes_as_text(owner):
    await owner.apply_operation("stand.save", build_stand(notes="<img src=x>\nline 2"))

    root = etree.fromstring((await download_export(owner, "stands.kml")).content)

    assert root.findtext(".//{*}description") == "&lt;img src=x&gt;<br>line 2"
