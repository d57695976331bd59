from datetime import UTC, datetime, timedelta

from dev.fakes.weather_source import generate_values
from tests.support.builders import START_TIME


def generate_temperature(month, utc_hour):
    return generate_values(datetime(2026, month, 15, utc_hour, tzinfo=UTC)).temp_c


def test_temperature_follows_season_and_hour():
    assert generate_temperature(1, 11) < generate_temperature(1, 21) < generate_temperature(7, 21)


def test_wind_passes_through_every_sector_in_one_week():
    instants = [START_TIME + timedelta(hours=hour) for hour in range(7 * 24)]

    sectors = {generate_values(instant).wind_from_deg // 45 for instant in instants}

    assert len(sectors) == 8
