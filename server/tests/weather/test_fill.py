import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from standboard.weather.errors import WeatherUnavailableError
from standboard.weather.jobs import fill_queued_weather
from standboard.weather.schemas import WeatherValues
from tests.support.failures import fail_first_call
from tests.support.logs import build_log, build_log_edit, pull_only_log

FILLED_WEATHER = {
    "tempC": 2.5,
    "windSpeedMs": 3,
    "windFromDeg": 315,
    "pressureHpa": 1021,
    "humidityPct": 80,
    "cloudPct": 10,
    "symbol": "clear",
    "sourceTime": "2026-11-13T11:00:00Z",
    "approximate": False,
    "attribution": "Simulated weather",
    "editedFields": [],
}
TEMPERATURE_EDIT = {"tempC": -8, "editedFields": ["tempC"]}


@pytest.fixture(autouse=True)
def source(adapters):
    adapters.weather_source.fixed_values = WeatherValues.model_validate(FILLED_WEATHER)
    return adapters.weather_source


@pytest.fixture
async def filled_log(context, log):
    await fill_queued_weather(context)
    return log


async def pull_weather(actor):
    return (await pull_only_log(actor))["weather"]


async def test_fill_syncs_without_changing_updated_at(context, member, log):
    cursor = (await member.pull_changes())["logsCursor"]

    await fill_queued_weather(context)

    stored = await pull_only_log(member, logsSince=cursor)
    assert (stored["weather"], stored["updatedAt"]) == (FILLED_WEATHER, "2026-11-14T09:00:00Z")


async def test_concurrent_and_repeated_runs_write_once(context, member, log):
    cursor = (await member.pull_changes())["cursor"]

    await asyncio.gather(fill_queued_weather(context), fill_queued_weather(context))
    await fill_queued_weather(context)

    assert (await member.pull_changes())["cursor"] == cursor + 1


async def test_log_saves_during_outage_and_fills_afterwards(context, member, stand, source):
    source.is_unavailable = True
    await member.apply_operation("log.save", build_log(stand))
    await fill_queued_weather(context)
    weather_during_outage = await pull_weather(member)

    source.is_unavailable = False
    await fill_queued_weather(context)

    assert (weather_during_outage, await pull_weather(member)) == (None, FILLED_WEATHER)


async def test_log_stays_queued_until_source_is_configured(context, adapters, member, log):
    await fill_queued_weather(replace(context, adapters=replace(adapters, weather_source=None)))

    await fill_queued_weather(context)

    assert await pull_weather(member) == FILLED_WEATHER


async def test_past_log_takes_step_nearest_its_save(context, clock, member, stand):
    await member.apply_operation("log.save", build_log(stand, date="2025-11-13"))
    clock.advance_time(timedelta(days=3))

    await fill_queued_weather(context)

    weather = await pull_weather(member)
    assert (weather["sourceTime"], weather["approximate"]) == ("2026-11-14T09:00:00Z", True)


@pytest.mark.parametrize(
    "edit",
    [
        pytest.param(TEMPERATURE_EDIT, id="typed value"),
        pytest.param({"windSpeedMs": 0, "editedFields": ["windSpeedMs"]}, id="zero"),
        pytest.param({"windFromDeg": None, "editedFields": ["windFromDeg"]}, id="cleared value"),
    ],
)
async def test_fill_keeps_edited_fields(context, member, stand, edit):
    await member.apply_operation("log.save", build_log(stand, weather=edit))

    await fill_queued_weather(context)

    assert await pull_weather(member) == {**FILLED_WEATHER, **edit}


async def test_values_without_source_time_count_as_edited(context, member, stand):
    await member.apply_operation("log.save", build_log(stand, weather={"tempC": -8}))

    await fill_queued_weather(context)

    assert await pull_weather(member) == {**FILLED_WEATHER, **TEMPERATURE_EDIT}


async def test_weather_fetched_by_editor_is_not_refilled(context, member, stand):
    weather = {**FILLED_WEATHER, "tempC": 11}
    await member.apply_operation("log.save", build_log(stand, weather=weather))

    await fill_queued_weather(context)

    assert await pull_weather(member) == weather


@pytest.mark.parametrize("overrides", [{}, {"weather": None}])
async def test_edit_without_weather_keeps_stored_values(member, filled_log, overrides):
    edit = build_log_edit(filled_log, endTime="10:00", **overrides)

    await member.apply_operation("log.save", edit)

    assert await pull_weather(member) == FILLED_WEATHER


async def test_new_stand_discards_stored_values(member, filled_log, second_stand):
    await member.apply_operation("log.save", build_log_edit(filled_log, standId=second_stand["id"]))

    assert await pull_weather(member) is None


@pytest.mark.parametrize(
    ("overrides", "expected_source_time"),
    [
        ({"startTime": "08:00"}, "2026-11-13T13:00:00Z"),
        ({"date": "2026-11-12"}, "2026-11-12T11:00:00Z"),
        ({"startTime": "08:00", "weather": FILLED_WEATHER}, "2026-11-13T13:00:00Z"),
    ],
)
async def test_new_start_is_refilled(context, member, filled_log, overrides, expected_source_time):
    await member.apply_operation("log.save", build_log_edit(filled_log, **overrides))

    await fill_queued_weather(context)

    assert (await pull_weather(member))["sourceTime"] == expected_source_time


async def test_edited_field_survives_new_start(context, member, stand):
    log = build_log(stand)
    weather = {**FILLED_WEATHER, **TEMPERATURE_EDIT}
    await member.apply_operation("log.save", {**log, "weather": weather})

    await member.apply_operation("log.save", build_log_edit(log, startTime="08:00"))
    await fill_queued_weather(context)

    assert await pull_weather(member) == {**weather, "sourceTime": "2026-11-13T13:00:00Z"}


async def test_edited_field_survives_save_from_stale_device(member, admin, filled_log):
    edit = build_log_edit(filled_log, weather=FILLED_WEATHER | TEMPERATURE_EDIT)
    await member.apply_operation("log.save", edit)
    weather = {**FILLED_WEATHER, "symbol": "fog", "editedFields": ["symbol"]}

    await admin.apply_operation(
        "log.save", {**edit, "weather": weather, "updatedAt": "2026-11-14T09:45:00Z"}
    )

    expected = {**weather, "tempC": -8, "editedFields": ["symbol", "tempC"]}
    assert await pull_weather(member) == expected


async def test_offline_edit_of_start_and_one_field_refills_other_fields(
    context, member, filled_log
):
    weather = FILLED_WEATHER | TEMPERATURE_EDIT
    edit = build_log_edit(filled_log, startTime="08:00", weather=weather)

    await member.apply_operation("log.save", edit)
    await fill_queued_weather(context)

    assert await pull_weather(member) == {**weather, "sourceTime": "2026-11-13T13:00:00Z"}


async def test_field_edited_during_fetch_is_kept(context, member, log, run_during_fetch):
    edit = build_log_edit(log, weather=TEMPERATURE_EDIT)
    run_during_fetch(lambda: member.apply_operation("log.save", edit))

    await fill_queued_weather(context)

    assert await pull_weather(member) == {**FILLED_WEATHER, **TEMPERATURE_EDIT}


@pytest.mark.parametrize("operation_type", ["log.save", "log.delete"])
async def test_log_moved_or_deleted_during_fetch_is_not_filled(
    context, member, log, run_during_fetch, operation_type
):
    edit = build_log_edit(log, startTime="08:00")
    run_during_fetch(lambda: member.apply_operation(operation_type, edit))

    await fill_queued_weather(context)

    assert await pull_weather(member) is None


async def test_failing_position_does_not_block_later_logs(
    context, clock, member, stand, second_stand, source, monkeypatch
):
    fetch_forecast = source.fetch_forecast

    async def fail_at_first_stand(position, *arguments):
        if position.lat == stand["lat"]:
            raise WeatherUnavailableError("no data for this position")
        return await fetch_forecast(position, *arguments)

    monkeypatch.setattr(source, "fetch_forecast", fail_at_first_stand)
    for log_stand in (stand, stand, stand, second_stand):
        await member.apply_operation("log.save", build_log(log_stand))
        clock.advance_time(timedelta(seconds=1))

    await fill_queued_weather(context)
    await fill_queued_weather(context)

    logs = (await member.pull_changes())["logs"]
    assert [log["standId"] for log in logs if log["weather"]] == [second_stand["id"]]


async def test_unexpected_error_does_not_block_later_logs(context, member, stand, log, monkeypatch):
    await member.apply_operation("log.save", build_log(stand))
    fail_first_call(monkeypatch, "standboard.weather.jobs.store_weather")

    await fill_queued_weather(context)

    logs = (await member.pull_changes())["logs"]
    assert [row["weather"] for row in logs if row["weather"]] == [FILLED_WEATHER]
