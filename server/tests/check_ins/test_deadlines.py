from datetime import datetime, timedelta

import pytest

from tests.support.bookings import list_confirmed_bookings
from tests.support.builders import build_all_day_booking, build_check_in, build_stand
from tests.support.check_ins import build_instant, get_check_in, set_club_time

ALMANAC_TOLERANCE = timedelta(minutes=2)


@pytest.fixture
def get_default_check_out_time(owner, clock):
    """Return a function that starts a PM check-in in a new club and reads its expected time."""

    async def get_time(position, timezone, local_start_time):
        clock.set_time(datetime.fromisoformat(local_start_time))
        await owner.create_club("Far Lease", timezone)
        lat, lng = position
        stand = await owner.apply_operation("stand.save", build_stand(lat=lat, lng=lng))
        check_in = build_check_in(
            stand, date=local_start_time[:10], slot="pm", startedAt=local_start_time
        )
        await owner.apply_operation("checkIn.start", check_in)
        return datetime.fromisoformat((await get_check_in(owner, check_in))["expectedCheckOutAt"])

    return get_time


# The US Naval Observatory gives sunset as 17:21 and 22:37.
@pytest.mark.parametrize(
    ("position", "timezone", "start_time", "expected_time"),
    [
        ((36.95, -112.52), "America/Phoenix", "2023-11-15T14:00-07:00", "2023-11-15T18:21-07:00"),
        ((29, -81), "America/New_York", "2019-11-03T14:00-05:00", "2019-11-03T23:37Z"),
    ],
)
async def test_afternoon_default_is_one_hour_after_sunset(
    get_default_check_out_time, position, timezone, start_time, expected_time
):
    check_out_time = await get_default_check_out_time(position, timezone, start_time)

    assert abs(check_out_time - datetime.fromisoformat(expected_time)) <= ALMANAC_TOLERANCE


@pytest.mark.parametrize(
    ("position", "timezone", "start_time", "expected_time"),
    [
        ((80, 0), "Europe/London", "2019-12-21T14:00Z", "2019-12-22T00:00Z"),
        ((80, 0), "Europe/London", "2019-06-21T14:00+01:00", "2019-06-22T00:00+01:00"),
        ((64.8, -147.7), "America/Anchorage", "2026-06-21T14:00-08:00", "2026-06-22T00:00-08:00"),
        ((29, -81), "America/New_York", "2019-11-03T19:00-05:00", "2019-11-04T00:00-05:00"),
    ],
    ids=["polar_night", "polar_day", "sunset_after_midnight", "time_passed"],
)
async def test_afternoon_default_falls_back_to_slot_end(
    get_default_check_out_time, position, timezone, start_time, expected_time
):
    check_out_time = await get_default_check_out_time(position, timezone, start_time)

    assert check_out_time == datetime.fromisoformat(expected_time)


async def test_all_day_default_is_one_hour_after_sunset(member, stand):
    await member.apply_operation("booking.createAllDay", build_all_day_booking(stand))

    check_in = await member.apply_operation("checkIn.start", build_check_in(stand))

    row = await get_check_in(member, check_in)
    assert (row["slot"], row["expectedCheckOutAt"]) == ("am", build_instant("18:04"))


async def test_default_of_late_check_in_follows_device_time(member, stand, clock):
    check_in = build_check_in(stand, slot="pm", startedAt=build_instant("14:00"))
    set_club_time(clock, "20:00")

    await member.apply_operation("checkIn.start", check_in)

    assert (await get_check_in(member, check_in))["expectedCheckOutAt"] == build_instant("18:04")


async def test_chosen_time_replaces_default(member, stand):
    check_in = build_check_in(stand, expectedCheckOutAt=build_instant("09:00"))

    await member.apply_operation("checkIn.start", check_in)

    row = await get_check_in(member, check_in)
    assert (row["expectedCheckOutAt"], row["isCheckOutTimeChosen"]) == (
        build_instant("09:00"),
        True,
    )


async def test_chosen_time_before_start_is_refused(member, stand):
    check_in = build_check_in(stand, expectedCheckOutAt=build_instant("04:00"))

    result = await member.send_operation("checkIn.start", check_in)

    assert result["errorCode"] == "check_out_time_out_of_range"
    assert await list_confirmed_bookings(member) == []
