from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from standboard.photos.schemas import PhotoResponse
from standboard.schemas import (
    MULTILINE_PATTERN,
    ApiModel,
    CalendarDate,
    Instant,
    Notes,
    SingleLineText,
    Slot,
)
from standboard.weather.schemas import Weather

Sex = Literal["male", "female", "unknown"]
Species = Annotated[SingleLineText, Field(min_length=1, max_length=60)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class Sighting(ApiModel):
    id: UUID
    species: Species
    count: Annotated[int, Field(ge=1, le=9999)]
    sex: Sex
    time: TimeOfDay | None = None
    note: Annotated[str, Field(pattern=MULTILINE_PATTERN, max_length=200)] | None = None


class Harvest(ApiModel):
    id: UUID
    species: Species
    sex: Sex
    points: Annotated[int, Field(ge=0, le=99)] | None = None
    weight_kg: Annotated[float, Field(gt=0, le=2000)] | None = None
    time: TimeOfDay | None = None


class SightingPayload(Sighting):
    id: UUID = Field(default_factory=uuid4)


class HarvestPayload(Harvest):
    id: UUID = Field(default_factory=uuid4)


class HuntLogSavePayload(ApiModel):
    id: UUID
    stand_id: UUID
    date: CalendarDate
    slot: Slot
    start_time: TimeOfDay
    end_time: TimeOfDay
    sightings: Annotated[list[SightingPayload], Field(max_length=100)]
    harvests: Annotated[list[HarvestPayload], Field(max_length=20)]
    notes: Notes | None = None
    weather: Weather | None = None
    updated_at: Instant


class HuntLogDeletePayload(ApiModel):
    id: UUID


class HuntLogResponse(ApiModel):
    id: UUID
    stand_id: UUID
    user_id: UUID | None = Field(description="Null after the author's account is deleted")
    date: date
    slot: Slot
    start_time: str
    end_time: str
    sightings: list[Sighting]
    harvests: list[Harvest]
    photos: list[PhotoResponse]
    notes: str | None
    weather: Weather | None
    deleted: bool = Field(description="A deleted log has no records, photos, notes or weather")
    updated_at: datetime
