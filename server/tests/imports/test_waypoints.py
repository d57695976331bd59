import pytest

from standboard.imports.service import build_preview
from tests.support.imports import build_feature, build_geojson, list_names, list_omissions


def import_waypoint(**properties):
    (waypoint,) = build_preview(build_geojson(build_feature(**properties))).waypoints
    return waypoint


def wrap_onx_notes(notes):
    return f"name=Oak\nnotes={notes}\nid=1bbcfa70-9920\ncolor=rgba(255, 0, 0, 1)\nicon=Camp"


@pytest.mark.parametrize(
    ("properties", "expected_type"),
    [
        ({"name": "Ladder3"}, "ladder"),
        ({"name": "North Box Blind"}, "box"),
        ({"name": "Shooting House"}, "box"),
        ({"name": "Pop-up"}, "ground_blind"),
        ({"name": "Tripod", "icon": "Tree Stand"}, "tripod"),
        ({"name": "Creek lock-on", "icon": "Tree Stand"}, "other"),
        ({"name": "Food Plot", "icon": "Tree Stand"}, "ladder"),
        ({"name": "Oak Flat", "icon": "Ground Blind"}, "ground_blind"),
        ({"name": "Gate", "folder": "Box stands"}, "box"),
        ({"name": "Gate Stand"}, "other"),
        ({"name": "Stand by the feeder"}, "other"),
        ({"name": "Oak Flat", "icon": "Location"}, "other"),
        ({"name": "Box Canyon"}, "other"),
    ],
)
def test_guesses_type_of_likely_stand(properties, expected_type):
    waypoint = import_waypoint(**properties)

    assert (waypoint.is_likely_stand, waypoint.type) == (True, expected_type)


@pytest.mark.parametrize(
    "properties",
    [
        {"name": "North Gate"},
        {"name": "Camera by Box 2"},
        {"name": "Ladder stand feeder"},
        {"name": "Sign-in box"},
        {"name": "North Stand", "icon": "Trail Camera"},
        {"name": "Oak Flat", "icon": "Summit"},
        {"name": "Oak Flat", "icon": "icon.png?cfg=campfire%2C3ef000%231.0"},
        {"name": "Oak Flat", "folder": "Cameras"},
    ],
)
def test_other_landmark_is_not_a_likely_stand(properties):
    assert not import_waypoint(**properties).is_likely_stand


@pytest.mark.parametrize(
    ("description", "expected_notes"),
    [
        (wrap_onx_notes("Line 1\nLine 2"), "Line 1\nLine 2"),
        (wrap_onx_notes(wrap_onx_notes(wrap_onx_notes("16 ft"))), "16 ft"),
        (wrap_onx_notes(""), None),
        ("height=16\nid=7", "height=16\nid=7"),
    ],
)
def test_removes_only_onx_wrappers_from_notes(description, expected_notes):
    assert import_waypoint(description=description).notes == expected_notes


def test_control_characters_and_lone_surrogates_are_removed():
    waypoint = import_waypoint(name="Oak\r\n  Flat\x00\ud83e", notes="a\x00\r\nb")

    assert (waypoint.name, waypoint.notes) == ("Oak Flat", "a\nb")


def test_decomposed_accents_and_no_break_spaces_are_normalized():
    assert import_waypoint(name="Rene\u0301\u00a0Oak").name == "Ren\u00e9 Oak"


def test_html_description_is_converted_to_text():
    assert import_waypoint(description="<b>16 ft</b><br>N &amp; W").notes == "16 ft\nN & W"


def test_long_name_is_truncated_and_kept_in_notes():
    waypoint = import_waypoint(name="n" * 61, notes="16 ft")

    assert (waypoint.name, waypoint.notes) == ("n" * 59 + "…", "n" * 61 + "\n16 ft")


def test_long_notes_are_truncated_and_reported():
    preview = build_preview(build_geojson(build_feature(name="Oak", notes="n" * 4001)))

    assert len(preview.waypoints[0].notes) == 4000
    assert list_omissions(preview) == [("excess_notes", "Oak")]


def test_unnamed_waypoint_is_numbered():
    preview = build_preview(build_geojson(build_feature(name=12), build_feature(name=" ")))

    assert list_names(preview.waypoints) == ["12", "Waypoint 2"]
