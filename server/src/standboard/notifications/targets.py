"""The screen that the app opens when a notification is tapped."""

from pydantic import TypeAdapter

from standboard.notifications.kinds import NotificationKind
from standboard.notifications.models import Notification
from standboard.notifications.schemas import ClubScreen, NotificationTarget, SlotScreen

SCREEN_BY_KIND: dict[NotificationKind, ClubScreen | SlotScreen] = {
    "stand_taken": "bookings",
    "booking_taken": "stand",
    "booking_cancelled": "stand",
    "stand_archived": "bookings",
    "join_request": "joinRequests",
    "request_approved": "map",
    "check_in_conflict": "activeCheckIns",
    "check_out_reminder": "checkIn",
    "overdue": "activeCheckIns",
    "overdue_resolved": "activeCheckIns",
}

TARGET_ADAPTER: TypeAdapter[NotificationTarget] = TypeAdapter(NotificationTarget)


def build_target(notification: Notification) -> NotificationTarget:
    # The model that `screen` selects ignores the fields that it does not declare.
    return TARGET_ADAPTER.validate_python(
        {
            "screen": SCREEN_BY_KIND[notification.kind],
            "club_id": notification.club_id,
            "stand_id": notification.stand_id,
            "date": notification.date,
            "slot": notification.slot,
        }
    )
