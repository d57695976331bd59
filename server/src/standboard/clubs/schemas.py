from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from standboard.clubs.models import Role, Units
from standboard.clubs.timezones import canonicalize_timezone
from standboard.schemas import ApiModel, Coordinates, SingleLineText

MAX_VERTEX_COUNT = 2000

ClubName = Annotated[SingleLineText, Field(min_length=2, max_length=60)]
Timezone = Annotated[SingleLineText, Field(max_length=64), AfterValidator(canonicalize_timezone)]


class ClubCreateRequest(ApiModel):
    name: ClubName
    timezone: Timezone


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
