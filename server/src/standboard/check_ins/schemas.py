from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from standboard.schemas import ApiModel, CalendarDate, Instant, Latitude, Longitude, Slot


class CheckInStartPayload(ApiModel):
    id: UUID
    stand_id: UUID
    date: CalendarDate
    slot: Slot
    started_at: Instant
    lat: Latitude | None = None
    lng: Longitude | None = None
    expected_check_out_at: Instant | None = Field(
        default=None, description="Set only when the hunter chose a time"
    )
    booking_id: UUID | None = Field(default=None, description="The id for a walk-up booking")


class CheckInEndPayload(ApiModel):
    id: UUID
    ended_at: Instant


class CheckInExtendPayload(ApiModel):
    id: UUID
    expected_check_out_at: Instant


class CheckInResponse(ApiModel):
    id: UUID
    stand_id: UUID
    user_id: UUID
    date: date
    slot: Slot
    started_at: datetime
    closes_at: datetime = Field(description="The end of the slot")
    ended_at: datetime | None = Field(description="Set by a check-out or by automatic closing")
    checked_out_at: datetime | None = Field(description="Null while the check-in is unresolved")
    expected_check_out_at: datetime
    is_check_out_time_chosen: bool
    last_contact_at: datetime
    lat: float | None = Field(description="Null except for the hunter and admins")
    lng: float | None = Field(description="Null except for the hunter and admins")
