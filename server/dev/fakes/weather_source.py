"""Weather for Virginia as a pure function of time, with a cold front about every five days."""

import math
from datetime import UTC, datetime, timedelta

from standboard.schemas import Coordinates
from standboard.weather.errors import WeatherUnavailableError
from standboard.weather.open_meteo import MAX_FORECAST_DAYS, MAX_PAST_DAYS
from standboard.weather.schemas import Forecast, ForecastStep, Weather, WeatherValues

ATTRIBUTION = "Simulated weather"
SECONDS_PER_HOUR = 3600
SECONDS_PER_DAY = 86400
DAYS_PER_YEAR = 365.2422
WARMEST_DAY_OF_YEAR = 201
WARMEST_UTC_HOUR = 21
FRONT_PERIOD_DAYS = 5.3
MIN_CLOUD_PCT_BY_SYMBOL = {"rain": 92, "overcast": 70, "partly_cloudy": 25, "clear": 0}


def sample_cosine(instant: datetime, period_days: float, peak_day: float = 0) -> float:
    """Sample a wave from -1 to 1 that peaks `peak_day` days after the Unix epoch."""
    return math.cos(math.tau * (instant.timestamp() / SECONDS_PER_DAY - peak_day) / period_days)


def select_symbol(cloud_pct: float, temp_c: float) -> str:
    symbol = next(name for name, minimum in MIN_CLOUD_PCT_BY_SYMBOL.items() if cloud_pct >= minimum)
    return "snow" if symbol == "rain" and temp_c <= 0 else symbol


def generate_values(instant: datetime) -> WeatherValues:
    annual = sample_cosine(instant, DAYS_PER_YEAR, WARMEST_DAY_OF_YEAR)
    diurnal = sample_cosine(instant, 1, WARMEST_UTC_HOUR / 24)
    # Peaks just before a front, when the air is warm and humid and the wind is southerly.
    frontal = sample_cosine(instant, FRONT_PERIOD_DAYS)
    variation = sample_cosine(instant, 12.7)
    front_angle = 360 * instant.timestamp() / SECONDS_PER_DAY / FRONT_PERIOD_DAYS

    temp_c = round(13 + 11 * annual + 5 * diurnal + 3 * frontal + 2.5 * variation, 1)
    cloud_pct = min(max(round(45 + 45 * frontal + 20 * variation), 0), 100)
    return WeatherValues(
        temp_c=temp_c,
        wind_speed_ms=round(3.4 + diurnal + 1.8 * sample_cosine(instant, FRONT_PERIOD_DAYS, 1), 1),
        wind_from_deg=round(200 + front_angle + 25 * variation) % 360,
        pressure_hpa=round(1017 - 8 * frontal - 4 * variation, 1),
        humidity_pct=round(68 - 16 * diurnal + 14 * frontal),
        cloud_pct=cloud_pct,
        symbol=select_symbol(cloud_pct, temp_c),
    )


def generate_weather(instant: datetime) -> Weather:
    """Return the weather of a log that starts at `instant`."""
    hour = round(instant.timestamp() / SECONDS_PER_HOUR)
    time = datetime.fromtimestamp(hour * SECONDS_PER_HOUR, UTC)
    return Weather(**generate_values(time).model_dump(), source_time=time, attribution=ATTRIBUTION)


def list_whole_hours(start: datetime, end: datetime) -> list[datetime]:
    first_timestamp = math.ceil(start.timestamp() / SECONDS_PER_HOUR) * SECONDS_PER_HOUR
    timestamps = range(first_timestamp, math.floor(end.timestamp()) + 1, SECONDS_PER_HOUR)
    return [datetime.fromtimestamp(timestamp, UTC) for timestamp in timestamps]


class FakeWeatherSource:
    def __init__(self) -> None:
        self.is_unavailable = False
        # When set, every step has these values.
        self.fixed_values: WeatherValues | None = None

    async def fetch_forecast(
        self, position: Coordinates, start: datetime, end: datetime, now: datetime
    ) -> Forecast:
        if self.is_unavailable:
            raise WeatherUnavailableError("FakeWeatherSource has is_unavailable=True")
        times = list_whole_hours(
            max(start, now - timedelta(days=MAX_PAST_DAYS)),
            min(end, now + timedelta(days=MAX_FORECAST_DAYS)),
        )
        steps = [
            ForecastStep(time=time, **(self.fixed_values or generate_values(time)).model_dump())
            for time in times
        ]
        return Forecast(steps=steps, fetched_at=now, attribution=ATTRIBUTION)
