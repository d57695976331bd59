from tests.support.builders import build_booking, build_check_in, build_stand
from tests.support.check_ins import (
    build_instant,
    get_check_in,
    run_check_in_job,
    send_check_out,
    send_extension,
    set_club_time,
)


async def get_last_contact(actor, check_in):
    return (await get_check_in(actor, check_in))["lastContactAt"]


async def test_last_contact_of_late_check_in_is_arrival_time(member, stand, clock):
    set_club_time(clock, "08:00")

    check_in = await member.apply_operation("checkIn.start", build_check_in(stand))

    assert await get_last_contact(member, check_in) == build_instant("08:00")


async def test_extension_updates_last_contact(member, check_in, clock):
    set_club_time(clock, "11:45")

    await send_extension(member, check_in, "13:00")

    assert await get_last_contact(member, check_in) == build_instant("11:45")


async def test_alert_takes_last_contact_from_latest_operation_of_hunter(
    context, owner, member, stand, check_in, clock
):
    set_club_time(clock, "09:10")
    await member.apply_operation("booking.create", build_booking(stand))
    set_club_time(clock, "10:00")
    await owner.apply_operation("stand.save", build_stand())

    await run_check_in_job(context, "12:30")

    assert await get_last_contact(owner, check_in) == build_instant("09:10")


async def test_clearing_by_admin_keeps_last_contact(admin, check_in, clock):
    set_club_time(clock, "13:00")

    await send_check_out(admin, check_in, "13:00")

    assert await get_last_contact(admin, check_in) == build_instant("05:00")
