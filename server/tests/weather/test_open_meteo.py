from datetime import timedelta

import pytest
from starlette.responses import HTMLResponse, JSONResponse, Response

from standboard.schemas import Coordinates
from standboard.weather import open_meteo
from standboard.weather.errors import WeatherUnavailableError
from standboard.weather.open_meteo_format import find_symbol
from standboard.weather.schemas import ForecastStep
from standboard.weather.source import create_weather_source
from tests.support.builders import START_TIME
from tests.support.http_server import serve_app
from tests.support.stub_server import StubServer, send_stalled_body, send_truncated_body

# `START_TIME` and the following hour.
TIMESTAMPS = [1794650400, 1794654000]
HOURLY = {
    "time": TIMESTAMPS,
    "temperature_2m": [-1.5, 0],
    "wind_speed_10m": [3.2, 4],
    "wind_direction_10m": [315, 320],
    "pressure_msl": [1024.1, 1024.6],
    "relative_humidity_2m": [81, 77],
    "cloud_cover": [40, 0],
    "weather_code": [2, 0],
}


def build_response(**columns):
    return JSONResponse({"hourly": {**HOURLY, **columns}})


@pytest.fixture
def server():
    return StubServer(build_response())


@pytest.fixture
async def fetch_forecast(server, settings):
    """Yield a function that fetches the steps up to `START_TIME` from `server`."""

    async def fetch_steps(lat=37.99838, start=START_TIME, end=START_TIME, now=START_TIME):
        return await source.fetch_forecast(Coordinates(lat=lat, lng=-78.9366), start, end, now)

    async with serve_app(server) as base_url:
        settings.weather_url = f"{base_url}/meteo"
        source = create_weather_source(settings)
        yield fetch_steps


def test_source_needs_weather_url(settings):
    assert create_weather_source(settings) is None


async def test_request_has_rounded_position_and_fixed_units(server, fetch_forecast):
    await fetch_forecast()

    [request] = server.requests
    assert request.url.path == "/meteo/v1/forecast"
    assert dict(request.query_params) == {
        "latitude": "38.0",
        "longitude": "-78.94",
        "past_days": "2",
        "forecast_days": "16",
        "wind_speed_unit": "ms",
        "timeformat": "unixtime",
        "timezone": "GMT",
        "hourly": "temperature_2m,wind_speed_10m,wind_direction_10m,pressure_msl,"
        "relative_humidity_2m,cloud_cover,weather_code",
    }


@pytest.mark.parametrize("age_days", [3, 400])
async def test_old_start_requests_maximum_history(server, fetch_forecast, age_days):
    await fetch_forecast(start=START_TIME - timedelta(days=age_days))

    assert server.requests[0].query_params["past_days"] == "92"


async def test_forecast_has_steps_in_range_and_credit(fetch_forecast):
    forecast = await fetch_forecast()

    assert forecast.attribution == "Weather data by Open-Meteo.com (CC BY 4.0)"
    assert forecast.steps == [
        ForecastStep(
            time=START_TIME,
            temp_c=-1.5,
            wind_speed_ms=3.2,
            wind_from_deg=315,
            pressure_hpa=1024.1,
            humidity_pct=81,
            cloud_pct=40,
            symbol="partly_cloudy",
        )
    ]


async def test_local_times_and_kilometres_per_hour_are_converted(server, fetch_forecast):
    server.response = JSONResponse(
        {
            "utc_offset_seconds": -18000,
            "hourly_units": {"wind_speed_10m": "km/h"},
            "hourly": {"time": ["2026-11-14T05:00"], "wind_speed_10m": [18]},
        }
    )

    assert (await fetch_forecast()).steps == [ForecastStep(time=START_TIME, wind_speed_ms=5)]


@pytest.mark.parametrize(
    ("wmo_codes", "expected_symbol"),
    [
        ((0, 1), "clear"),
        ((2,), "partly_cloudy"),
        ((3,), "overcast"),
        ((45, 48), "fog"),
        ((51, 57), "drizzle"),
        ((61, 67), "rain"),
        ((71, 77), "snow"),
        ((80, 82), "showers"),
        ((85, 86), "snow_showers"),
        ((95, 99), "thunderstorm"),
        ((4, 100, None), None),
    ],
)
def test_wmo_code_maps_to_symbol(wmo_codes, expected_symbol):
    assert set(map(find_symbol, wmo_codes)) == {expected_symbol}


async def test_null_value_keeps_other_values(server, fetch_forecast):
    server.response = build_response(wind_speed_10m=[None, 4], weather_code=[None, 0])

    [step] = (await fetch_forecast()).steps

    assert (step.temp_c, step.wind_speed_ms, step.symbol) == (-1.5, None, None)


async def test_step_with_only_nulls_is_omitted(server, fetch_forecast):
    server.response = JSONResponse({"hourly": {"time": TIMESTAMPS, "temperature_2m": [None, 0]}})
    next_hour = START_TIME + timedelta(hours=1)

    assert (await fetch_forecast(end=next_hour)).steps == [ForecastStep(time=next_hour, temp_c=0)]


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(Response(status_code=503), id="503"),
        pytest.param(HTMLResponse("<h1>Welcome</h1>"), id="html"),
        pytest.param(JSONResponse({"latitude": 38}), id="missing-hourly"),
        pytest.param(JSONResponse({"hourly": {"time": [0], "cloud_cover": [None]}}), id="all-null"),
        pytest.param(build_response(cloud_cover=[40]), id="short-column"),
        pytest.param(Response('{"hourly": {"time": [17946'), id="truncated-json"),
        pytest.param(send_truncated_body, id="truncated-transfer"),
    ],
)
async def test_unusable_response_is_an_outage(server, fetch_forecast, response):
    server.response = response

    with pytest.raises(WeatherUnavailableError):
        await fetch_forecast()


async def test_stalled_response_times_out(server, fetch_forecast, monkeypatch):
    monkeypatch.setattr(open_meteo, "TIMEOUT_SECONDS", 0.05)
    server.response = send_stalled_body

    with pytest.raises(WeatherUnavailableError, match="error_type=TimeoutError"):
        await fetch_forecast()


async def test_failure_is_not_cached(server, fetch_forecast):
    server.response = Response(status_code=503)
    with pytest.raises(WeatherUnavailableError):
        await fetch_forecast()
    server.response = build_response()

    assert len((await fetch_forecast()).steps) == 1


@pytest.mark.parametrize(
    ("lat", "elapsed_minutes", "expected_request_count"),
    [(37.996, 14, 1), (37.996, 15, 2), (37.994, 0, 2)],
)
async def test_cache_covers_one_rounded_position_for_15_minutes(
    server, fetch_forecast, lat, elapsed_minutes, expected_request_count
):
    await fetch_forecast()

    await fetch_forecast(lat=lat, now=START_TIME + timedelta(minutes=elapsed_minutes))

    assert len(server.requests) == expected_request_count


async def test_full_cache_evicts_oldest_entry(server, fetch_forecast, monkeypatch):
    monkeypatch.setattr(open_meteo, "MAX_CACHE_ENTRY_COUNT", 2)

    for lat in (1, 2, 3, 2, 1):
        await fetch_forecast(lat=lat)

    latitudes = [request.query_params["latitude"] for request in server.requests]
    assert latitudes == ["1.0", "2.0", "3.0", "1.0"]
