from datetime import date, datetime, timedelta

import pytest

from standboard.clubs.slots import get_earliest_check_in_time, get_local_date, get_slot_end
from tests.support.builders import build_check_in
from tests.support.check_ins import get_check_in

NEW_YORK = "America/New_York"


@pytest.mark.parametrize(
    ("timezone", "slot_date", "expected_noon", "expected_midnight"),
    [
        (NEW_YORK, "2026-11-14", "2026-11-14T17:00Z", "2026-11-15T05:00Z"),
        (NEW_YORK, "2026-03-07", "2026-03-07T17:00Z", "2026-03-08T05:00Z"),
        (NEW_YORK, "2026-03-08", "2026-03-08T16:00Z", "2026-03-09T04:00Z"),
        (NEW_YORK, "2026-10-31", "2026-10-31T16:00Z", "2026-11-01T04:00Z"),
        (NEW_YORK, "2026-11-01", "2026-11-01T17:00Z", "2026-11-02T05:00Z"),
        ("Pacific/Auckland", "2026-11-14", "2026-11-13T23:00Z", "2026-11-14T11:00Z"),
        # Santiago's clocks change at midnight.
        ("America/Santiago", "2024-09-07", "2024-09-07T16:00Z", "2024-09-08T04:00Z"),
        ("America/Santiago", "2024-04-06", "2024-04-06T15:00Z", "2024-04-07T04:00Z"),
    ],
)
def test_slots_end_at_wall_clock_noon_and_midnight(
    timezone, slot_date, expected_noon, expected_midnight
):
    local_date = date.fromisoformat(slot_date)

    assert get_slot_end(local_date, "am", timezone) == datetime.fromisoformat(expected_noon)
    assert get_slot_end(local_date, "pm", timezone) == datetime.fromisoformat(expected_midnight)


@pytest.mark.parametrize(
    ("slot_date", "expected_hours"),
    [(date(2026, 3, 8), 11), (date(2026, 11, 1), 13), (date(2026, 11, 14), 12)],
)
def test_morning_duration_follows_daylight_saving_change(slot_date, expected_hours):
    start = get_earliest_check_in_time(slot_date, "am", NEW_YORK)

    assert get_slot_end(slot_date, "am", NEW_YORK) - start == timedelta(hours=expected_hours)


@pytest.mark.parametrize(
    ("slot_date", "expected_time"),
    [(date(2026, 3, 8), "2026-03-08T15:00Z"), (date(2026, 11, 1), "2026-11-01T16:00Z")],
)
def test_afternoon_accepts_check_ins_from_wall_clock_eleven(slot_date, expected_time):
    earliest_time = get_earliest_check_in_time(slot_date, "pm", NEW_YORK)

    assert earliest_time == datetime.fromisoformat(expected_time)


@pytest.mark.parametrize(
    ("instant", "expected_date"),
    [("2026-11-15T04:59:59Z", date(2026, 11, 14)), ("2026-11-15T05:00:00Z", date(2026, 11, 15))],
)
def test_date_changes_at_club_midnight(instant, expected_date):
    assert get_local_date(datetime.fromisoformat(instant), NEW_YORK) == expected_date


async def test_check_in_from_device_in_another_timezone_uses_club_slot(member, stand):
    check_in = build_check_in(stand, startedAt="2026-11-14T19:00:00+09:00")

    await member.apply_operation("checkIn.start", check_in)

    row = await get_check_in(member, check_in)
    assert (row["startedAt"], row["closesAt"]) == ("2026-11-14T10:00:00Z", "2026-11-14T17:00:00Z")
