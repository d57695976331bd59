"""Parses the response of an Open-Meteo server's `GET /v1/forecast`."""

from datetime import datetime, timedelta, timezone
from typing import Annotated, Literal, Self

from pydantic import BaseModel, Field, FiniteFloat, model_validator

from standboard.weather.schemas import ForecastStep

Column = list[FiniteFloat | None]
WindSpeedUnit = Literal["m/s", "km/h"]

WIND_SPEED_DIVISORS: dict[WindSpeedUnit, float] = {"m/s": 1, "km/h": 3.6}
WMO_CODES_BY_SYMBOL = {
    "clear": [0, 1],
    "partly_cloudy": [2],
    "overcast": [3],
    "fog": [45, 48],
    "drizzle": range(51, 58),
    "rain": range(61, 68),
    "snow": range(71, 78),
    "showers": range(80, 83),
    "snow_showers": [85, 86],
    "thunderstorm": range(95, 100),
}


def find_symbol(wmo_code: float | None) -> str | None:
    return next((name for name, codes in WMO_CODES_BY_SYMBOL.items() if wmo_code in codes), None)


class HourlyUnits(BaseModel):
    wind_speed_10m: WindSpeedUnit = "m/s"


class HourlyColumns(BaseModel):
    """Parallel arrays. A variable that the server omits is None."""

    time: list[datetime]
    temperature_2m: Column | None = None
    wind_speed_10m: Column | None = None
    wind_direction_10m: Column | None = None
    pressure_msl: Column | None = None
    relative_humidity_2m: Column | None = None
    cloud_cover: Column | None = None
    weather_code: Column | None = None

    @model_validator(mode="after")
    def validate_columns(self) -> Self:
        if any(column is not None and len(column) != len(self.time) for _, column in self):
            raise ValueError("hourly arrays differ in length")
        if not any(map(self.get_values, range(len(self.time)))):
            raise ValueError("hourly has no values")
        return self

    def get_values(self, index: int) -> dict[str, float]:
        """Return the non-null values of one step, by variable name."""
        return {
            name: column[index]
            for name, column in self
            if name != "time" and column is not None and column[index] is not None
        }


HOURLY_VARIABLES = [name for name in HourlyColumns.model_fields if name != "time"]


class ForecastDocument(BaseModel):
    utc_offset_seconds: Annotated[int, Field(gt=-86400, lt=86400)] = 0
    hourly_units: HourlyUnits = HourlyUnits()
    hourly: HourlyColumns

    def list_steps(self, start: datetime, end: datetime) -> list[ForecastStep]:
        """List the steps from `start` to `end` that have at least one value."""
        local_timezone = timezone(timedelta(seconds=self.utc_offset_seconds))
        times = (time.replace(tzinfo=time.tzinfo or local_timezone) for time in self.hourly.time)
        return [
            self._build_step(time, values)
            for index, time in enumerate(times)
            if start <= time <= end and (values := self.hourly.get_values(index))
        ]

    def _build_step(self, time: datetime, values: dict[str, float]) -> ForecastStep:
        wind_speed = values.get("wind_speed_10m")
        divisor = WIND_SPEED_DIVISORS[self.hourly_units.wind_speed_10m]
        return ForecastStep(
            time=time,
            temp_c=values.get("temperature_2m"),
            wind_speed_ms=None if wind_speed is None else round(wind_speed / divisor, 2),
            wind_from_deg=values.get("wind_direction_10m"),
            pressure_hpa=values.get("pressure_msl"),
            humidity_pct=values.get("relative_humidity_2m"),
            cloud_pct=values.get("cloud_cover"),
            symbol=find_symbol(values.get("weather_code")),
        )
