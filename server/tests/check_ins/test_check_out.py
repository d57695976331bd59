import pytest

from tests.support.builders import TODAY, TOMORROW
from tests.support.check_ins import (
    build_instant,
    get_end_times,
    run_check_in_job,
    send_check_out,
    send_extension,
    set_club_time,
)


async def test_check_out_resolves_check_in(owner, member, check_in, clock):
    cursor = (await owner.pull_changes())["cursor"]
    set_club_time(clock, "09:30")

    await send_check_out(member, check_in, "09:30")

    [row] = (await owner.pull_changes(since=cursor))["checkIns"]
    assert row["endedAt"] == row["checkedOutAt"] == build_instant("09:30")


@pytest.mark.parametrize(
    ("device_time", "expected_time"), [("04:00", "05:00"), ("08:00", "08:00"), ("11:00", "09:00")]
)
async def test_check_out_time_is_clamped_between_start_and_server_time(
    member, check_in, clock, device_time, expected_time
):
    set_club_time(clock, "09:00")

    await send_check_out(member, check_in, device_time)

    assert await get_end_times(member, check_in) == (build_instant(expected_time),) * 2


@pytest.mark.parametrize("device_time", ["10:15", "12:45"])
async def test_late_check_out_replaces_automatic_end_time(context, member, check_in, device_time):
    await run_check_in_job(context, "13:00")

    await send_check_out(member, check_in, device_time)

    assert await get_end_times(member, check_in) == (build_instant(device_time),) * 2


async def test_second_check_out_keeps_first_time(member, check_in, clock):
    set_club_time(clock, "10:00")
    await send_check_out(member, check_in, "09:00")

    result = await send_check_out(member, check_in, "10:00")

    assert result["status"] == "applied"
    assert await get_end_times(member, check_in) == (build_instant("09:00"),) * 2


async def test_admin_clears_check_in_and_keeps_automatic_end_time(context, admin, check_in):
    await run_check_in_job(context, "14:00")

    await send_check_out(admin, check_in, "14:00")

    assert await get_end_times(admin, check_in) == (build_instant("12:00"), build_instant("14:00"))


async def test_member_cannot_check_out_another_member(other_member, check_in):
    result = await send_check_out(other_member, check_in, "05:00")

    assert result["errorCode"] == "forbidden"


@pytest.mark.parametrize("send_operation", [send_check_out, send_extension])
async def test_check_in_of_another_club_is_not_found(non_member, check_in, send_operation):
    result = await send_operation(non_member, check_in, "09:00")

    assert result["errorCode"] == "not_found"


async def test_extension_reaches_incremental_pull(owner, member, check_in):
    cursor = (await owner.pull_changes())["cursor"]

    await send_extension(member, check_in, "13:30")

    [row] = (await owner.pull_changes(since=cursor))["checkIns"]
    assert (row["expectedCheckOutAt"], row["isCheckOutTimeChosen"]) == (
        build_instant("13:30"),
        True,
    )


@pytest.mark.parametrize(
    ("club_time", "club_date", "expected_code"),
    [
        ("05:00", TODAY, "check_out_time_out_of_range"),
        ("05:00", TOMORROW, None),
        ("05:01", TOMORROW, "check_out_time_out_of_range"),
    ],
)
async def test_extension_range_is_start_to_24_hours_ahead(
    member, check_in, club_time, club_date, expected_code
):
    result = await send_extension(member, check_in, club_time, club_date)

    assert result["errorCode"] == expected_code


async def test_admin_cannot_extend_check_in_of_another_member(admin, check_in):
    result = await send_extension(admin, check_in, "13:00")

    assert result["errorCode"] == "forbidden"


async def test_resolved_check_in_cannot_be_extended(member, check_in):
    await send_check_out(member, check_in, "05:00")

    result = await send_extension(member, check_in, "13:00")

    assert result["errorCode"] == "check_in_resolved"
