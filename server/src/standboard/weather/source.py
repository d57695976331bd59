from datetime import datetime
from typing import Protocol

from standboard.schemas import Coordinates
from standboard.settings import Settings
from standboard.weather.open_meteo import OpenMeteoWeatherSource
from standboard.weather.schemas import Forecast


class WeatherSource(Protocol):
    async def fetch_forecast(
        self, position: Coordinates, start: datetime, end: datetime, now: datetime
    ) -> Forecast:
        """Return the steps that the source has from `start` to `end`, inclusive.

        Raise `WeatherUnavailableError` if the source fails or its response is unusable.
        """


def create_weather_source(settings: Settings) -> WeatherSource | None:
    return OpenMeteoWeatherSource(settings.weather_url) if settings.weather_url else None
