from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from standboard.schemas import ApiModel, Instant, Latitude, Longitude, Notes, SingleLineText
from standboard.stands.models import StandType, WindSector

MAX_STAND_NAME_LENGTH = 60


class StandSavePayload(ApiModel):
    id: UUID
    name: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_STAND_NAME_LENGTH)]
    type: StandType
    lat: Latitude
    lng: Longitude
    notes: Notes | None = None
    preferred_wind_sectors: list[WindSector] = Field(default_factory=list, max_length=8)
    updated_at: Instant


class StandResponse(ApiModel):
    id: UUID
    name: str
    type: StandType
    lat: float
    lng: float
    notes: str | None
    preferred_wind_sectors: list[WindSector]
    archived: bool
    updated_at: datetime
