import pytest

from tests.support.builders import TODAY, build_all_day_booking, build_booking, build_check_in
from tests.support.check_ins import (
    build_instant,
    get_check_in,
    run_check_in_job,
    send_extension,
    set_club_time,
)
from tests.support.notifications import list_notification_kinds

NOON = build_instant("12:00")
EVENING = build_instant("18:04")


@pytest.fixture
async def booking(member, stand):
    return await member.apply_operation("booking.createAllDay", build_all_day_booking(stand))


@pytest.fixture
async def check_in(member, stand, booking):
    return await member.apply_operation("checkIn.start", build_check_in(stand))


async def test_cancelling_afternoon_publishes_noon_as_check_out_time(
    owner, member, booking, check_in
):
    cursor = (await owner.pull_changes())["cursor"]

    await member.apply_operation("booking.cancel", {"id": booking["pmId"]})

    [row] = (await owner.pull_changes(since=cursor))["checkIns"]
    assert row["expectedCheckOutAt"] == NOON


async def test_overdue_alert_follows_noon(context, owner, member, booking, check_in):
    await member.apply_operation("booking.cancel", {"id": booking["pmId"]})

    await run_check_in_job(context, "12:30")

    assert await list_notification_kinds(owner) == ["overdue"]


async def test_moving_afternoon_to_another_stand_restores_noon(member, second_stand, check_in):
    await member.apply_operation("booking.move", build_booking(second_stand, date=TODAY, slot="pm"))

    assert (await get_check_in(member, check_in))["expectedCheckOutAt"] == NOON


async def test_chosen_time_is_kept(member, booking, check_in):
    await send_extension(member, check_in, "15:00")

    await member.apply_operation("booking.cancel", {"id": booking["pmId"]})

    assert (await get_check_in(member, check_in))["expectedCheckOutAt"] == build_instant("15:00")


async def test_cancellation_by_admin_keeps_evening(owner, booking, check_in):
    await owner.apply_operation("booking.cancel", {"id": booking["pmId"]})

    assert (await get_check_in(owner, check_in))["expectedCheckOutAt"] == EVENING


async def test_cancelling_morning_keeps_evening(member, booking, check_in):
    await member.apply_operation("booking.cancel", {"id": booking["amId"]})

    assert (await get_check_in(member, check_in))["expectedCheckOutAt"] == EVENING


async def test_cancellation_after_noon_keeps_evening(member, booking, check_in, clock):
    set_club_time(clock, "13:00")

    await member.apply_operation("booking.cancel", {"id": booking["pmId"]})

    assert (await get_check_in(member, check_in))["expectedCheckOutAt"] == EVENING
