from dataclasses import replace

import pytest

from standboard.weather.schemas import WeatherValues
from tests.support.responses import get_error

POSITION = {"lat": 37.998, "lng": -78.938}
QUERY = {**POSITION, "at": "2026-11-13T06:10:00-05:00"}
PATHS = ["/weather", "/weather/forecast"]


@pytest.mark.parametrize(
    ("at", "expected_source_time"),
    [
        ("2026-11-13T06:29:00-05:00", "2026-11-13T11:00:00Z"),
        ("2026-11-13T06:31:00-05:00", "2026-11-13T12:00:00Z"),
        pytest.param("2026-08-14T08:30:00Z", "2026-08-14T10:00:00Z", id="90 min before coverage"),
    ],
)
async def test_weather_is_nearest_step(owner, adapters, at, expected_source_time):
    adapters.weather_source.fixed_values = WeatherValues(temp_c=-3.5)

    weather = (await owner.get("/weather", params={**POSITION, "at": at})).json()

    assert (weather["tempC"], weather["sourceTime"]) == (-3.5, expected_source_time)
    assert (weather["approximate"], weather["attribution"]) == (False, "Simulated weather")


async def test_time_outside_coverage_takes_current_step_as_approximate(owner):
    response = await owner.get("/weather", params={**POSITION, "at": "2026-08-14T08:29:00Z"})

    weather = response.json()
    assert (weather["sourceTime"], weather["approximate"]) == ("2026-11-14T10:00:00Z", True)


async def test_forecast_spans_today_to_end_of_coverage(owner):
    forecast = (await owner.get("/weather/forecast", params=POSITION)).json()

    times = [step["time"] for step in forecast.pop("steps")]
    assert (times[0], times[-1]) == ("2026-11-13T09:00:00Z", "2026-11-30T10:00:00Z")
    assert len(times) == 410
    assert forecast == {"fetchedAt": "2026-11-14T10:00:00Z", "attribution": "Simulated weather"}


@pytest.mark.parametrize("path", PATHS)
async def test_outage_returns_503(owner, adapters, path):
    adapters.weather_source.is_unavailable = True

    response = await owner.get(path, params=QUERY)

    assert get_error(response) == (503, "weather_unavailable")


@pytest.mark.parametrize("path", PATHS)
async def test_unconfigured_source_returns_503(owner, app, context, adapters, path):
    app.state.context = replace(context, adapters=replace(adapters, weather_source=None))

    response = await owner.get(path, params=QUERY)

    assert get_error(response) == (503, "weather_not_configured")


@pytest.mark.parametrize("path", PATHS)
async def test_routes_require_sign_in(anonymous, path):
    assert (await anonymous.get(path, params=QUERY)).status_code == 401


@pytest.mark.parametrize("path", PATHS)
async def test_no_connection_is_held_during_fetch(owner, engine, run_during_fetch, path):
    connection_counts = []

    @run_during_fetch
    async def count_connections():
        connection_counts.append(engine.pool.checkedout())

    await owner.get(path, params=QUERY)

    assert connection_counts == [0]


@pytest.mark.parametrize(
    "overrides",
    [{"lat": 91}, {"lng": "nan"}, {"at": "2026-11-13T06:10:00"}, {"at": "0001-01-01T00:00:00Z"}],
)
async def test_invalid_query_is_refused(owner, overrides):
    assert (await owner.get("/weather", params={**QUERY, **overrides})).status_code == 422
