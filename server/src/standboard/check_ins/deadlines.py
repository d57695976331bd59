"""The expected check-out time, and the reminder and alert times that derive from it."""

from datetime import datetime, timedelta

from astral import Observer
from astral.sun import sunset

from standboard.bookings.models import Booking
from standboard.check_ins.models import CheckIn
from standboard.clubs.slots import get_slot_end
from standboard.clubs.writes import ClubWrite
from standboard.errors import ConflictError
from standboard.stands.models import Stand

SUNSET_MARGIN = timedelta(minutes=60)
ALERT_DELAY = timedelta(minutes=30)
# Time for a check-out that is still queued on a phone to arrive.
GRACE_PERIOD = timedelta(minutes=2)
MAX_DEADLINE_AGE = timedelta(hours=24)
MAX_CHECK_OUT_LEAD_TIME = timedelta(hours=24)


def get_afternoon_check_out_time(check_in: CheckIn, stand: Stand, timezone: str) -> datetime:
    """Return the default expected check-out time for a PM or all-day check-in."""
    slot_end = get_slot_end(check_in.date, "pm", timezone)
    try:
        deadline = sunset(Observer(stand.lat, stand.lng), check_in.date, timezone) + SUNSET_MARGIN
    except ValueError:
        # The sun does not set at this latitude on this date.
        return slot_end
    deadline = deadline.replace(second=0, microsecond=0)
    noon = get_slot_end(check_in.date, "am", timezone)
    return deadline if deadline > max(check_in.started_at, noon) else slot_end


def set_expected_check_out(check_in: CheckIn, expected_at: datetime, now: datetime) -> None:
    """Store `expected_at`, and schedule one reminder and one alert for it."""
    check_in.expected_check_out_at = expected_at
    if now - expected_at > MAX_DEADLINE_AGE:
        check_in.reminder_due_at = check_in.alert_due_at = None
        return
    grace_end = now + GRACE_PERIOD
    check_in.reminder_due_at = expected_at if expected_at > now else grace_end
    check_in.alert_due_at = max(expected_at + ALERT_DELAY, grace_end)


def restore_morning_check_out(write: ClubWrite, check_in: CheckIn, cancelled: Booking) -> None:
    """Set a default check-out time to noon, if `cancelled` made `check_in` an all-day hunt."""
    if (
        (cancelled.date, cancelled.slot) == (check_in.date, "pm")
        and check_in.slot == "am"
        and write.now < check_in.closes_at
        and not check_in.is_check_out_time_chosen
    ):
        set_expected_check_out(check_in, check_in.closes_at, write.now)
        check_in.version = write.version


def choose_check_out_time(check_in: CheckIn, expected_at: datetime, now: datetime) -> None:
    """Validate and store a time that the hunter chose."""
    max_time = now + MAX_CHECK_OUT_LEAD_TIME
    if not check_in.started_at < expected_at <= max_time:
        raise ConflictError(
            f"expectedCheckOutAt={expected_at.isoformat()} is outside "
            f"startedAt={check_in.started_at.isoformat()}, max_time={max_time.isoformat()}",
            code="check_out_time_out_of_range",
        )
    check_in.is_check_out_time_chosen = True
    if expected_at != check_in.expected_check_out_at:
        set_expected_check_out(check_in, expected_at, now)
