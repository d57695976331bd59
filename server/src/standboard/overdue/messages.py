"""The text of reminders, overdue alerts and resolutions, and the recheck before each send."""

from datetime import datetime
from zoneinfo import ZoneInfo

from standboard.check_ins.deadlines import ALERT_DELAY
from standboard.check_ins.models import CheckIn
from standboard.notifications.details import CheckInDetails, NotificationDetails, NotificationText
from standboard.notifications.kinds import NotificationKind

NO_SIGNAL_NOTE = "They may simply have no signal."
EMAIL_ADVICE = (
    "Try to reach them. Standboard is not a rescue service: "
    "if you think someone is hurt, call your local emergency number."
)


def is_still_applicable(kind: NotificationKind, check_in: CheckIn, now: datetime) -> bool:
    if kind == "overdue_resolved":
        return check_in.checked_out_at is not None or check_in.expected_check_out_at > now
    if check_in.checked_out_at is not None:
        return False
    # A due time that is set again means that the hunter extended the check-in.
    if kind == "check_out_reminder":
        return check_in.reminder_due_at is None and check_in.expected_check_out_at <= now
    return check_in.alert_due_at is None and check_in.expected_check_out_at + ALERT_DELAY <= now


def select_current_check_ins(details: NotificationDetails, now: datetime) -> list[CheckInDetails]:
    kind = details.notification.kind
    return [item for item in details.check_ins if is_still_applicable(kind, item.check_in, now)]


def build_overdue_text(details: NotificationDetails) -> NotificationText:
    timezone = details.club.timezone
    match details.notification.kind:
        case "check_out_reminder":
            return build_reminder_text(details.check_ins[0])
        case "overdue_resolved":
            return build_resolution_text(details.check_ins[0], timezone)
        case _:
            return build_alert_text(details.check_ins, timezone)


def format_instant(instant: datetime, timezone: str) -> str:
    """Format `instant` as in "5:00 AM on Nov 14"."""
    local = instant.astimezone(ZoneInfo(timezone))
    return f"{local.hour % 12 or 12}:{local:%M %p on %b} {local.day}"


def build_reminder_text(item: CheckInDetails) -> NotificationText:
    return NotificationText(
        "Are you back?",
        f"Check out of {item.stand.name}, or add more time, so the club knows you're OK.",
    )


def build_resolution_text(item: CheckInDetails, timezone: str) -> NotificationText:
    check_in = item.check_in
    time = format_instant(check_in.checked_out_at or check_in.expected_check_out_at, timezone)
    if check_in.checked_out_at is None:
        body = f"{item.hunter_name} is staying at {item.stand.name} until {time}."
    elif check_in.last_contact_at >= check_in.checked_out_at:
        body = f"{item.hunter_name} checked out of {item.stand.name} at {time}."
    else:
        body = f"The check-in at {item.stand.name} was cleared at {time}."
    return NotificationText(f"{item.hunter_name} is no longer overdue", body)


def format_alert_summary(item: CheckInDetails, timezone: str) -> str:
    return (
        f"{item.hunter_name} didn't check out of {item.stand.name} on time. "
        f"Last contact: {format_instant(item.check_in.last_contact_at, timezone)}."
    )


def format_alert_details(item: CheckInDetails, timezone: str) -> str:
    return (
        f"{format_alert_summary(item, timezone)}\n"
        f"Checked in: {format_instant(item.check_in.started_at, timezone)}\n"
        f"Expected back: {format_instant(item.check_in.expected_check_out_at, timezone)}\n"
        f"Stand coordinates: {item.stand.lat:.5f}, {item.stand.lng:.5f}"
    )


def build_alert_text(items: list[CheckInDetails], timezone: str) -> NotificationText:
    hunter_count = len({item.check_in.user_id for item in items})
    subject = f"{items[0].hunter_name} is" if hunter_count == 1 else f"{hunter_count} hunters are"
    summaries = [format_alert_summary(item, timezone) for item in items]
    paragraphs = [format_alert_details(item, timezone) for item in items]
    return NotificationText(
        title=f"{subject} overdue",
        # The note comes first, because a push about many hunters is truncated.
        body=" ".join([NO_SIGNAL_NOTE, *summaries]),
        email_body="\n\n".join([*paragraphs, f"{NO_SIGNAL_NOTE} {EMAIL_ADVICE}"]),
    )
