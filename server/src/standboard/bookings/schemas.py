from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from standboard.bookings.models import BookingStatus
from standboard.schemas import ApiModel, CalendarDate, SingleLineText, Slot

CompanionName = Annotated[SingleLineText, Field(min_length=1, max_length=40)]
Companions = Annotated[list[CompanionName], Field(max_length=6)]


class BookingPayload(ApiModel):
    id: UUID
    stand_id: UUID
    date: CalendarDate
    slot: Slot
    companions: Companions = Field(default_factory=list)


class AllDayBookingPayload(ApiModel):
    am_id: UUID
    pm_id: UUID
    stand_id: UUID
    date: CalendarDate
    companions: Companions = Field(default_factory=list)

    @model_validator(mode="after")
    def validate_distinct_ids(self) -> Self:
        if self.am_id == self.pm_id:
            raise ValueError(f"amId={self.am_id} equals pmId")
        return self


class BookingCompanionsPayload(ApiModel):
    id: UUID
    companions: Companions


class BookingCancelPayload(ApiModel):
    id: UUID


class BookingResponse(ApiModel):
    id: UUID
    stand_id: UUID
    user_id: UUID
    date: date
    slot: Slot
    status: BookingStatus
    companions: list[str]
    created_at: datetime
    cancelled_at: datetime | None
