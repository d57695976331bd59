"""Dates and slots on a club's wall clock."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from standboard.schemas import Slot

SLOT_END_OFFSETS: dict[Slot, timedelta] = {"am": timedelta(hours=12), "pm": timedelta(hours=24)}
EARLIEST_CHECK_IN_OFFSETS: dict[Slot, timedelta] = {"am": timedelta(), "pm": timedelta(hours=11)}


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def resolve_wall_clock_time(
    local_date: date, midnight_offset: timedelta, timezone: str
) -> datetime:
    # Arithmetic on an aware datetime follows the wall clock across daylight-saving changes.
    midnight = datetime.combine(local_date, time.min, ZoneInfo(timezone))
    return (midnight + midnight_offset).astimezone(UTC)


def get_slot_end(slot_date: date, slot: Slot, timezone: str) -> datetime:
    return resolve_wall_clock_time(slot_date, SLOT_END_OFFSETS[slot], timezone)


def get_earliest_check_in_time(slot_date: date, slot: Slot, timezone: str) -> datetime:
    return resolve_wall_clock_time(slot_date, EARLIEST_CHECK_IN_OFFSETS[slot], timezone)
