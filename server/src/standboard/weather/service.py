from datetime import datetime, timedelta

from standboard.schemas import Coordinates
from standboard.weather.errors import WeatherUnavailableError
from standboard.weather.schemas import Forecast, Weather
from standboard.weather.source import WeatherSource

MAX_STEP_DISTANCE = timedelta(minutes=90)


def select_nearest_weather(forecast: Forecast, instant: datetime, *, approximate: bool) -> Weather:
    step = min(forecast.steps, key=lambda step: abs(step.time - instant))
    return Weather(
        **step.model_dump(exclude={"time"}),
        source_time=step.time,
        approximate=approximate,
        attribution=forecast.attribution,
    )


async def fetch_hunt_weather(
    source: WeatherSource,
    position: Coordinates,
    *,
    started_at: datetime,
    saved_at: datetime,
    now: datetime,
) -> Weather:
    """Return the step nearest `started_at`, or else the one nearest `saved_at`, as approximate."""
    forecast = await source.fetch_forecast(
        position, started_at - MAX_STEP_DISTANCE, started_at + MAX_STEP_DISTANCE, now
    )
    if forecast.steps:
        return select_nearest_weather(forecast, started_at, approximate=False)

    forecast = await source.fetch_forecast(
        position, saved_at - MAX_STEP_DISTANCE, now + MAX_STEP_DISTANCE, now
    )
    if forecast.steps:
        return select_nearest_weather(forecast, saved_at, approximate=True)
    raise WeatherUnavailableError(f"the source has no step near at={started_at.isoformat()}")
