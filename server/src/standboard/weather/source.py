from typing import Protocol

from standboard.settings import Settings


class WeatherSource(Protocol):
    pass


def create_weather_source(settings: Settings) -> WeatherSource | None:
    return None
