import pytest

from tests.support.builders import TODAY, TOMORROW, build_booking
from tests.support.check_ins import (
    build_instant,
    get_check_in,
    get_end_times,
    run_check_in_job,
    send_extension,
    start_check_in,
)
from tests.support.notifications import list_notification_kinds


async def book_afternoon(actor, stand):
    return await actor.apply_operation(
        "booking.create", build_booking(stand, date=TODAY, slot="pm")
    )


async def test_job_writes_nothing_before_slot_end(context, member, check_in):
    expected_cursor = (await member.pull_changes())["cursor"]

    await run_check_in_job(context, "11:59:59")

    assert (await member.pull_changes())["cursor"] == expected_cursor


async def test_morning_check_in_closes_unresolved_at_noon(context, owner, check_in):
    cursor = (await owner.pull_changes())["cursor"]

    await run_check_in_job(context, "12:00")

    [row] = (await owner.pull_changes(since=cursor))["checkIns"]
    assert (row["endedAt"], row["checkedOutAt"]) == ("2026-11-14T17:00:00Z", None)


async def test_afternoon_check_in_closes_at_midnight_when_job_is_late(
    context, member, stand, clock
):
    check_in = await start_check_in(member, stand, clock, "14:00", slot="pm")

    await run_check_in_job(context, "03:00", TOMORROW)

    assert await get_end_times(member, check_in) == ("2026-11-15T05:00:00Z", None)


async def test_timezone_change_keeps_closing_time(context, owner, check_in):
    (await owner.patch(owner.club_path, json={"timezone": "America/Denver"})).raise_for_status()

    await run_check_in_job(context, "12:00")

    assert await get_end_times(owner, check_in) == ("2026-11-14T17:00:00Z", None)


async def test_next_check_in_resolves_closed_check_in(context, member, stand, check_in, clock):
    await run_check_in_job(context, "12:00")

    await start_check_in(member, stand, clock, "15:00", slot="pm")

    assert await get_end_times(member, check_in) == (build_instant("12:00"), build_instant("15:00"))


@pytest.mark.parametrize(("club_time", "is_unresolved"), [("11:59", True), ("12:00", False)])
async def test_check_in_stays_unresolved_for_seven_days(
    context, owner, check_in, club_time, is_unresolved
):
    await run_check_in_job(context, "12:00")

    await run_check_in_job(context, club_time, "2026-11-21")

    assert ((await get_check_in(owner, check_in))["checkedOutAt"] is None) is is_unresolved


async def test_noon_moves_check_in_of_afternoon_holder(context, member, stand, check_in):
    await book_afternoon(member, stand)

    await run_check_in_job(context, "12:00")

    [row] = (await member.pull_changes())["checkIns"]
    assert (row["id"], row["slot"], row["endedAt"]) == (check_in["id"], "pm", None)
    assert row["closesAt"] == build_instant("00:00", TOMORROW)


async def test_noon_move_postpones_default_check_out_time(context, owner, member, stand, check_in):
    await book_afternoon(member, stand)

    await run_check_in_job(context, "12:30")

    assert (await get_check_in(member, check_in))["expectedCheckOutAt"] == build_instant("18:04")
    assert await list_notification_kinds(member) == await list_notification_kinds(owner) == []


@pytest.mark.parametrize("chosen_time", ["10:00", "12:00", "15:00"])
async def test_noon_move_keeps_chosen_check_out_time(context, member, stand, check_in, chosen_time):
    await book_afternoon(member, stand)
    await send_extension(member, check_in, chosen_time)

    await run_check_in_job(context, "12:00")

    row = await get_check_in(member, check_in)
    assert (row["slot"], row["expectedCheckOutAt"]) == ("pm", build_instant(chosen_time))


async def test_afternoon_on_another_stand_does_not_move_check_in(
    context, owner, member, stand, second_stand, check_in
):
    await book_afternoon(owner, stand)
    await book_afternoon(member, second_stand)

    await run_check_in_job(context, "12:00")

    assert await get_end_times(member, check_in) == (build_instant("12:00"), None)


async def test_cancelled_afternoon_does_not_move_check_in(context, member, stand, check_in):
    booking = await book_afternoon(member, stand)
    await member.apply_operation("booking.cancel", {"id": booking["id"]})

    await run_check_in_job(context, "12:00")

    assert await get_end_times(member, check_in) == (build_instant("12:00"), None)


async def test_job_after_all_day_outage_moves_and_closes_check_in(context, member, stand, check_in):
    await book_afternoon(member, stand)

    await run_check_in_job(context, "01:00", TOMORROW)

    assert await get_end_times(member, check_in) == (build_instant("00:00", TOMORROW), None)
