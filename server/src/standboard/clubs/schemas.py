from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from standboard.clubs.models import Role, Units
from standboard.clubs.timezones import canonicalize_timezone
from standboard.schemas import ApiModel, Coordinates, SingleLineText

MAX_VERTEX_COUNT = 2000
NON_LEAP_YEAR = 2001


def validate_season_start(value: str) -> str:
    try:
        date.fromisoformat(f"{NON_LEAP_YEAR}-{value}")
    except ValueError:
        raise ValueError(f"seasonStart={value} is not an MM-DD date of every year") from None
    return value


ClubName = Annotated[SingleLineText, Field(min_length=2, max_length=60)]
Timezone = Annotated[SingleLineText, Field(max_length=64), AfterValidator(canonicalize_timezone)]
SeasonStart = Annotated[
    str, Field(pattern=r"^[0-9]{2}-[0-9]{2}$"), AfterValidator(validate_season_start)
]


class ClubCreateRequest(ApiModel):
    name: ClubName
    timezone: Timezone


class ClubUpdateRequest(ApiModel):
    """An omitted or null field keeps its stored value."""

    name: ClubName | None = None
    season_start: SeasonStart | None = None
    units: Units | None = None
    timezone: Timezone | None = None


class ClubResponse(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    season_start: str = Field(description="Month and day, as MM-DD")
    units: Units
    timezone: str
    unlocked: bool
    unlocked_at: datetime | None
    created_at: datetime


class ClubSummaryResponse(ApiModel):
    id: UUID
    name: str
    role: Role
    member_count: int


class MemberResponse(ApiModel):
    id: UUID
    user_id: UUID
    display_name: str | None = Field(description="Null for a former member")
    role: Role
    joined_at: datetime
    removed_at: datetime | None


class BoundaryRequest(ApiModel):
    ring: Annotated[list[Coordinates], Field(max_length=MAX_VERTEX_COUNT)]


class BoundaryResponse(ApiModel):
    ring: list[Coordinates]
    updated_at: datetime
