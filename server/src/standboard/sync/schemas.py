from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from standboard.bookings.schemas import BookingResponse
from standboard.check_ins.schemas import CheckInResponse
from standboard.clubs.models import Role
from standboard.clubs.schemas import BoundaryResponse, ClubResponse, MemberResponse
from standboard.logs.schemas import HuntLogResponse
from standboard.schemas import ApiModel
from standboard.stands.schemas import StandResponse
from standboard.sync.operations import Operation

MAX_OPERATION_COUNT = 50


class SyncRequest(ApiModel):
    club_id: UUID
    operations: Annotated[list[Operation], Field(max_length=MAX_OPERATION_COUNT)]


class OperationResultResponse(ApiModel):
    id: UUID
    status: Literal["applied", "rejected"]
    error_code: str | None
    detail: str | None


class SyncResponse(ApiModel):
    results: list[OperationResultResponse]


class ChangesResponse(ApiModel, json_schema_serialization_defaults_required=True):
    epoch: UUID
    role: Role
    server_time: datetime
    cursor: int
    logs_cursor: int
    has_more: bool = False
    club: ClubResponse | None = Field(default=None, description="Null when unchanged")
    boundary: BoundaryResponse | None = Field(default=None, description="Null when unchanged")
    members: list[MemberResponse] = Field(default_factory=list)
    stands: list[StandResponse] = Field(default_factory=list)
    bookings: list[BookingResponse] = Field(default_factory=list)
    check_ins: list[CheckInResponse] = Field(default_factory=list)
    logs: list[HuntLogResponse] = Field(default_factory=list)
