import asyncio

import pytest
from sqlalchemy import event

from standboard.logs.models import HuntLog
from tests.support.builders import build_stand
from tests.support.clubs import remove_member
from tests.support.exports import download_export, download_rows, get_column
from tests.support.logs import build_harvest, build_log, build_sighting
from tests.support.responses import get_error

WEATHER = {
    "tempC": -20,
    "windSpeedMs": 5,
    "windFromDeg": 337.5,
    "pressureHpa": 1016,
    "humidityPct": 80,
    "cloudPct": 40,
    "symbol": "partly_cloudy",
    "sourceTime": "2026-11-13T11:00:00Z",
    "approximate": True,
    "attribution": "Open-Meteo.com",
}


@pytest.fixture
async def log(member, stand):
    payload = build_log(
        stand,
        sightings=[build_sighting(time="07:15", note="Feeding"), build_sighting(count=2)],
        harvests=[build_harvest(points=8, weightKg=79.37866475, time="08:05")],
        weather=WEATHER,
        notes='Frost, then "sun"\nat nine',
    )
    return await member.apply_operation("log.save", payload)


async def test_hunt_row_is_in_imperial_units(owner, log):
    assert await download_rows(owner, "hunts.csv") == [
        {
            "Date": "2026-11-13",
            "Slot": "AM",
            "Stand": "Pine Ridge",
            "Hunter": "Ray Miller",
            "Start": "06:10",
            "End": "09:40",
            "Hours": "3.5",
            "Animals seen": "5",
            "Harvests": "1",
            "Notes": 'Frost, then "sun"\nat nine',
            "Temperature (°F)": "-4.0",
            "Wind speed (mph)": "11.2",
            "Wind from": "N",
            "Wind from (degrees)": "337.5",
            "Pressure (inHg)": "30.0",
            "Humidity (%)": "80.0",
            "Cloud cover (%)": "40.0",
            "Conditions": "partly cloudy",
            "Weather is approximate": "yes",
            "Weather source": "Open-Meteo.com",
            "Stand latitude": "37.998",
            "Stand longitude": "-78.938",
            "Hunt ID": log["id"],
        }
    ]


async def test_metric_club_exports_metric_units(owner, log):
    await owner.patch(owner.club_path, json={"units": "metric"})

    (hunt,) = await download_rows(owner, "hunts.csv")
    (harvest,) = await download_rows(owner, "harvests.csv")

    assert (hunt["Temperature (°C)"], hunt["Wind speed (km/h)"]) == ("-20.0", "18.0")
    assert harvest["Weight (kg)"] == "79.38"


async def test_each_sighting_has_a_row(owner, log):
    rows = await download_rows(owner, "sightings.csv")

    assert [list(row.values())[4:9] for row in rows] == [
        ["07:15", "Whitetail", "female", "3", "Feeding"],
        ["", "Whitetail", "female", "2", ""],
    ]
    assert get_column(rows, "Hunt ID") == [log["id"], log["id"]]


async def test_weight_typed_in_pounds_is_exported_unchanged(owner, log):
    (row,) = await download_rows(owner, "harvests.csv")

    assert (row["Species"], row["Points"], row["Weight (lb)"]) == ("Whitetail", "8", "175.0")


async def test_season_is_half_open_and_sorted_by_date(owner, stand):
    for log_date in ("2026-07-01", "2026-06-30", "2025-07-01", "2025-06-30"):
        await owner.apply_operation("log.save", build_log(stand, date=log_date))

    rows = await download_rows(owner, "hunts.csv", season=2025)

    assert get_column(rows, "Date") == ["2025-07-01", "2026-06-30"]


async def test_default_season_contains_today(owner):
    await owner.patch(owner.club_path, json={"seasonStart": "11-15", "name": 'Côté "Nord"'})

    response = await download_export(owner, "hunts.csv")

    expected_header = 'attachment; filename="cote-nord-hunts-2025.csv"'
    assert response.headers["Content-Disposition"] == expected_header


@pytest.mark.parametrize("season", ["2026-27", "0", "10000"])
async def test_invalid_season_is_rejected(owner, season):
    response = await owner.get(f"{owner.club_path}/exports/hunts.csv", params={"season": season})

    assert get_error(response) == (422, "invalid_input")


async def test_deleted_log_is_excluded(owner, log):
    await owner.apply_operation("log.delete", {"id": log["id"]})

    assert await download_rows(owner, "hunts.csv") == []


async def test_log_of_another_club_is_excluded(non_member, log):
    assert await download_rows(non_member, "hunts.csv") == []


async def test_removed_author_is_a_former_member(owner, member, log):
    await remove_member(owner, member)

    assert get_column(await download_rows(owner, "hunts.csv"), "Hunter") == ["Former member"]


async def test_file_is_utf8_with_byte_order_mark_and_crlf(owner, stand):
    await owner.apply_operation("log.save", build_log(stand, notes="Chevreuil près du pré"))

    content = (await download_export(owner, "hunts.csv")).content

    assert content.startswith(b"\xef\xbb\xbfDate,Slot,")
    assert content.count(b"\r\n") == 2
    assert "près du pré".encode() in content


@pytest.mark.parametrize("text", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "\uff1d1+1"])
async def test_user_text_is_never_a_formula(owner, text):
    await owner.patch("/me", json={"displayName": text})
    stand = await owner.apply_operation("stand.save", build_stand(name=text))
    sighting = build_sighting(species=text, note=text)
    await owner.apply_operation("log.save", build_log(stand, sightings=[sighting]))

    (row,) = await download_rows(owner, "sightings.csv")

    assert {row[name] for name in ("Stand", "Hunter", "Species", "Note")} == {f"'{text}"}


async def test_event_loop_runs_between_batches_of_logs(owner, stand, monkeypatch):
    monkeypatch.setattr("standboard.exports.records.BATCH_SIZE", 1)
    for _ in range(3):
        await owner.apply_operation("log.save", build_log(stand))
    steps = []

    def record_load(*_):
        steps.append("load")
        asyncio.get_running_loop().call_soon(steps.append, "callback")

    event.listen(HuntLog, "load", record_load)
    try:
        await download_export(owner, "hunts.csv")
    finally:
        event.remove(HuntLog, "load", record_load)

    assert steps == ["load", "callback"] * 3
