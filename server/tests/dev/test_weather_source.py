from datetime import UTC, datetime, timedelta

from dev.app import create_dev_app
from dev.fakes.weather_source import generate_values
from standboard.weather.schemas import WeatherValues
from tests.support.actors import create_anonymous_client
from tests.support.builders import START_TIME


def generate_temperature(month, utc_hour):
    return generate_values(datetime(2026, month, 15, utc_hour, tzinfo=UTC)).temp_c


def test_temperature_follows_season_and_hour():
    assert generate_temperature(1, 11) < generate_temperature(1, 21) < generate_temperature(7, 21)


def test_wind_passes_through_every_sector_in_one_week():
    instants = [START_TIME + timedelta(hours=hour) for hour in range(7 * 24)]

    sectors = {generate_values(instant).wind_from_deg // 45 for instant in instants}

    assert len(sectors) == 8


async def test_dev_route_sets_and_resets_overrides(settings):
    app = create_dev_app(settings)
    source = app.state.context.adapters.weather_source
    client = create_anonymous_client(app)

    await client.put("/dev/weather", json={"isUnavailable": True, "fixedValues": {"tempC": 7}})
    overridden = (source.is_unavailable, source.fixed_values)
    await client.put("/dev/weather", json={})

    assert overridden == (True, WeatherValues(temp_c=7))
    assert (source.is_unavailable, source.fixed_values) == (False, None)
