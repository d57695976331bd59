"""The `WeatherSource` that reads the operator's Open-Meteo server at `WEATHER_URL`."""

import asyncio
import logging
from datetime import datetime, timedelta
from typing import NamedTuple

import httpx
from pydantic import ValidationError

from standboard.schemas import Coordinates
from standboard.weather.errors import WeatherUnavailableError
from standboard.weather.open_meteo_format import HOURLY_VARIABLES, ForecastDocument
from standboard.weather.schemas import Forecast

ATTRIBUTION = "Weather data by Open-Meteo.com (CC BY 4.0)"
TIMEOUT_SECONDS = 5.0
CACHE_TTL = timedelta(minutes=15)
MAX_CACHE_ENTRY_COUNT = 128
# Two decimals are about 1 km, which hides a stand's exact position from the weather server.
COORDINATE_DECIMALS = 2
RECENT_PAST_DAYS = 2
MAX_PAST_DAYS = 92
MAX_FORECAST_DAYS = 16
CONSTANT_PARAMETERS: dict[str, str | int] = {
    "hourly": ",".join(HOURLY_VARIABLES),
    "forecast_days": MAX_FORECAST_DAYS,
    "wind_speed_unit": "ms",
    "timeformat": "unixtime",
    "timezone": "GMT",
}

logger = logging.getLogger(__name__)


class ForecastQuery(NamedTuple):
    latitude: float
    longitude: float
    past_days: int


class CacheEntry(NamedTuple):
    document: ForecastDocument
    fetched_at: datetime


class OpenMeteoWeatherSource:
    def __init__(self, base_url: str) -> None:
        self._client = httpx.AsyncClient(base_url=base_url, timeout=None)
        # In insertion order, so the first entry is the oldest.
        self._cache: dict[ForecastQuery, CacheEntry] = {}

    async def fetch_forecast(
        self, position: Coordinates, start: datetime, end: datetime, now: datetime
    ) -> Forecast:
        is_recent = now - start <= timedelta(days=RECENT_PAST_DAYS)
        query = ForecastQuery(
            latitude=round(position.lat, COORDINATE_DECIMALS),
            longitude=round(position.lng, COORDINATE_DECIMALS),
            past_days=RECENT_PAST_DAYS if is_recent else MAX_PAST_DAYS,
        )
        try:
            document, fetched_at = await self._load_entry(query, now)
            steps = document.list_steps(start, end)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            # The error's message can contain the coordinates, so only its type is reported.
            detail = f"the request to WEATHER_URL failed: error_type={type(error).__name__}"
            logger.warning("Weather unavailable: %s", detail)
            raise WeatherUnavailableError(detail) from None
        return Forecast(steps=steps, fetched_at=fetched_at, attribution=ATTRIBUTION)

    async def _load_entry(self, query: ForecastQuery, now: datetime) -> CacheEntry:
        entry = self._cache.get(query)
        if entry is None or now - entry.fetched_at >= CACHE_TTL:
            entry = CacheEntry(await self._download_document(query), now)
            self._cache.pop(query, None)
            self._cache[query] = entry
            if len(self._cache) > MAX_CACHE_ENTRY_COUNT:
                del self._cache[next(iter(self._cache))]
        return entry

    async def _download_document(self, query: ForecastQuery) -> ForecastDocument:
        # httpx's own timeout applies to each read; this one covers the whole request.
        async with asyncio.timeout(TIMEOUT_SECONDS):
            response = await self._client.get(
                "/v1/forecast", params={**query._asdict(), **CONSTANT_PARAMETERS}
            )
        return ForecastDocument.model_validate_json(response.raise_for_status().content)
