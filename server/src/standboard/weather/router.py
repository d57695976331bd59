from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends

from standboard.auth.dependencies import CurrentUserId
from standboard.dependencies import Context, CurrentTime, Session
from standboard.schemas import Coordinates, Instant, Latitude, Longitude
from standboard.weather.errors import WeatherUnavailableError
from standboard.weather.open_meteo import MAX_FORECAST_DAYS
from standboard.weather.schemas import Forecast, Weather
from standboard.weather.service import fetch_hunt_weather
from standboard.weather.source import WeatherSource

router = APIRouter(prefix="/weather", tags=["weather"])

MAX_DAY_LENGTH = timedelta(hours=25)


async def require_weather_source(
    _: CurrentUserId, session: Session, context: Context
) -> WeatherSource:
    if context.adapters.weather_source is None:
        raise WeatherUnavailableError("WEATHER_URL is not set", code="weather_not_configured")
    # Release the connection that authentication used before the call to the weather server.
    await session.commit()
    return context.adapters.weather_source


Source = Annotated[WeatherSource, Depends(require_weather_source)]


@router.get("")
async def get_weather(
    lat: Latitude, lng: Longitude, at: Instant, source: Source, now: CurrentTime
) -> Weather:
    position = Coordinates(lat=lat, lng=lng)
    return await fetch_hunt_weather(source, position, started_at=at, saved_at=now, now=now)


@router.get("/forecast")
async def get_forecast(lat: Latitude, lng: Longitude, source: Source, now: CurrentTime) -> Forecast:
    """Return the steps from 25 hours ago, which includes the start of today in any timezone."""
    end = now + timedelta(days=MAX_FORECAST_DAYS)
    position = Coordinates(lat=lat, lng=lng)
    forecast = await source.fetch_forecast(position, now - MAX_DAY_LENGTH, end, now)
    if not forecast.steps:
        raise WeatherUnavailableError(f"the source has no step near or after now={now.isoformat()}")
    return forecast
