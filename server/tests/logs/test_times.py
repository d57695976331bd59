from datetime import date, timedelta

import pytest

from standboard.logs.times import calculate_duration


@pytest.mark.parametrize(
    ("log_date", "start_time", "end_time", "expected_hours"),
    [
        pytest.param(date(2026, 11, 13), "06:10", "09:40", 3.5, id="same day"),
        pytest.param(date(2026, 11, 13), "22:00", "01:30", 3.5, id="past midnight"),
        pytest.param(date(2026, 11, 13), "06:10", "06:10", 0, id="equal times"),
        pytest.param(date(2026, 10, 31), "23:00", "03:00", 5, id="daylight saving ends"),
        pytest.param(date(2026, 3, 8), "01:00", "04:00", 2, id="daylight saving starts"),
        pytest.param(date(2026, 3, 8), "02:45", "03:15", 0, id="start in the skipped hour"),
    ],
)
def test_duration_is_elapsed_time(log_date, start_time, end_time, expected_hours):
    duration = calculate_duration(log_date, start_time, end_time, "America/New_York")

    assert duration == timedelta(hours=expected_hours)
