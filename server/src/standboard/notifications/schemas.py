import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from standboard.notifications.kinds import NotificationKind
from standboard.notifications.push import Platform
from standboard.schemas import ApiModel, Slot

# The upper bound is the largest integer that JavaScript represents exactly.
NotificationId = Annotated[int, Field(ge=1, le=2**53 - 1)]
MAX_PAGE_SIZE = 100

ClubScreen = Literal["map", "joinRequests", "checkIn", "activeCheckIns"]
SlotScreen = Literal["stand", "bookings"]


class ClubTarget(ApiModel):
    screen: ClubScreen
    club_id: UUID


class SlotTarget(ApiModel):
    screen: SlotScreen
    club_id: UUID
    stand_id: UUID
    date: dt.date
    slot: Slot


NotificationTarget = Annotated[ClubTarget | SlotTarget, Field(discriminator="screen")]


class NotificationPushData(ApiModel):
    kind: NotificationKind
    notification_id: int
    target: NotificationTarget


class RefreshPushData(ApiModel):
    kind: Literal["refresh"] = "refresh"
    club_id: UUID


class NotificationResponse(ApiModel):
    id: int
    kind: NotificationKind
    club_id: UUID
    club_name: str
    title: str
    body: str
    target: NotificationTarget
    created_at: dt.datetime
    read_at: dt.datetime | None


class UnreadCountResponse(ApiModel):
    unread_count: int


class NotificationPageResponse(UnreadCountResponse):
    notifications: list[NotificationResponse]
    next_cursor: int | None = Field(description="The `before` of the next page; null on the last")


class MarkReadByIdRequest(ApiModel):
    ids: Annotated[list[NotificationId], Field(max_length=MAX_PAGE_SIZE)]


class MarkReadThroughRequest(ApiModel):
    through_id: NotificationId = Field(description="Marks this notification and all older ones")


class DeviceTokenRequest(ApiModel):
    platform: Platform
    # The relay puts an iOS token into a URL path.
    token: Annotated[str, Field(pattern=r"^[A-Za-z0-9_:-]+$", max_length=1024)]


class GroupPreferencesRequest(ApiModel):
    bookings: bool | None = None
    membership: bool | None = None
    check_ins: bool | None = None


class ClubPreferenceRequest(ApiModel):
    booking_alerts: bool | None = None
    overdue_alerts: bool | None = None


class ClubPreferenceResponse(ApiModel):
    club_id: UUID
    club_name: str
    booking_alerts: bool
    overdue_alerts: bool
    overdue_alerts_required: bool = Field(description="True for admins, who cannot opt out")


class NotificationPreferencesResponse(ApiModel):
    bookings: bool
    membership: bool
    check_ins: bool
    clubs: list[ClubPreferenceResponse]
