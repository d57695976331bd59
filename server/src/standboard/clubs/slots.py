"""Dates and slots on a club's wall clock."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from standboard.schemas import Slot

SLOT_END_OFFSETS: dict[Slot, timedelta] = {"am": timedelta(hours=12), "pm": timedelta(hours=24)}


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_slot_end(slot_date: date, slot: Slot, timezone: str) -> datetime:
    # Arithmetic on an aware datetime follows the wall clock across daylight-saving changes.
    midnight = datetime.combine(slot_date, time.min, ZoneInfo(timezone))
    return (midnight + SLOT_END_OFFSETS[slot]).astimezone(UTC)
