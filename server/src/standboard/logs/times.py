"""Converts a log's wall-clock times into instants."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def convert_to_instant(log_date: date, time_of_day: str, timezone: str) -> datetime:
    local_time = datetime.combine(log_date, time.fromisoformat(time_of_day), ZoneInfo(timezone))
    return local_time.astimezone(UTC)


def calculate_duration(log_date: date, start_time: str, end_time: str, timezone: str) -> timedelta:
    """Return the elapsed time. An `end_time` before `start_time` is on the next day."""
    end_date = log_date + timedelta(days=1) if end_time < start_time else log_date
    started_at = convert_to_instant(log_date, start_time, timezone)
    ended_at = convert_to_instant(end_date, end_time, timezone)
    # A `start_time` inside the hour that daylight saving skips can map past `ended_at`.
    return max(ended_at - started_at, timedelta())
