from fastapi import APIRouter

from dev.adapters import Fakes
from standboard.schemas import ApiModel
from standboard.weather.schemas import WeatherValues

router = APIRouter()


class WeatherOverrideRequest(ApiModel):
    """An empty body restores the generated weather."""

    is_unavailable: bool = False
    fixed_values: WeatherValues | None = None


@router.put("/weather", status_code=204)
async def override_weather(body: WeatherOverrideRequest, fakes: Fakes) -> None:
    fakes.weather_source.is_unavailable = body.is_unavailable
    fakes.weather_source.fixed_values = body.fixed_values
