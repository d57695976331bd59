from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from standboard.schemas import ApiModel, Instant, SingleLineText

WeatherField = Literal[
    "tempC", "windSpeedMs", "windFromDeg", "pressureHpa", "humidityPct", "cloudPct", "symbol"
]
Percentage = Annotated[float, Field(ge=0, le=100)]


class WeatherValues(ApiModel):
    temp_c: Annotated[float, Field(ge=-100, le=70)] | None = None
    wind_speed_ms: Annotated[float, Field(ge=0, le=120)] | None = None
    wind_from_deg: Annotated[float, Field(ge=0, le=360)] | None = None
    pressure_hpa: Annotated[float, Field(ge=300, le=1200)] | None = None
    humidity_pct: Percentage | None = None
    cloud_pct: Percentage | None = None
    symbol: Annotated[SingleLineText, Field(max_length=40)] | None = Field(
        default=None,
        description="clear, partly_cloudy, overcast, fog, drizzle, rain, snow, showers, "
        "snow_showers or thunderstorm",
    )


class Weather(WeatherValues):
    source_time: Instant | None = Field(
        default=None, description="The forecast step; null until the source has supplied values"
    )
    approximate: bool = False
    attribution: Annotated[SingleLineText, Field(max_length=200)] | None = None
    edited_fields: list[WeatherField] = Field(default_factory=list, max_length=7)


class ForecastStep(WeatherValues):
    time: Instant


class Forecast(ApiModel):
    steps: list[ForecastStep] = Field(description="Hourly, in time order, possibly with gaps")
    fetched_at: datetime
    attribution: str
