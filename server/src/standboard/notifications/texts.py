"""The text of notifications, which the in-app list, pushes and e-mails share."""

from standboard.notifications.details import NotificationDetails, NotificationText
from standboard.notifications.kinds import OVERDUE_TRACKING_KINDS, NotificationKind
from standboard.notifications.models import Notification
from standboard.overdue.messages import build_overdue_text

TEMPLATES_BY_KIND: dict[NotificationKind, tuple[str, str]] = {
    "stand_taken": (
        "Stand taken",
        "Another member booked {stand} for {slot} first. Pick another stand.",
    ),
    "booking_taken": ("Stand booked", "{actor} booked {stand} for {slot}."),
    "booking_cancelled": ("Booking cancelled", "The booking of {stand} for {slot} was cancelled."),
    "stand_archived": (
        "Stand archived",
        "{stand} was archived, so your booking for {slot} is cancelled.",
    ),
    "join_request": ("New join request", "{actor} asked to join {club}."),
    "request_approved": ("Request approved", "You're now a member of {club}."),
    "check_in_conflict": (
        "Two hunters on one stand",
        "You and {actor} may both be at {stand} for {slot}. Check with each other.",
    ),
}

PURGED_CHECK_IN_TEXT = NotificationText("Check-in alert", "This was about a former member.")


def format_slot(notification: Notification) -> str | None:
    """Format the date and slot as in "Sun, Nov 15 (AM)"."""
    if notification.date is None or notification.slot is None:
        return None
    return f"{notification.date:%a, %b} {notification.date.day} ({notification.slot.upper()})"


def build_text(details: NotificationDetails) -> NotificationText:
    notification = details.notification
    if notification.kind in OVERDUE_TRACKING_KINDS:
        return build_overdue_text(details) if details.check_ins else PURGED_CHECK_IN_TEXT

    title, body_template = TEMPLATES_BY_KIND[notification.kind]
    body = body_template.format(
        actor=details.actor_name,
        club=details.club.name,
        stand=details.stand_name,
        slot=format_slot(notification),
    )
    return NotificationText(title, body)
