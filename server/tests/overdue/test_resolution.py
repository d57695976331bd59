import pytest

from tests.support.check_ins import (
    run_check_in_job,
    send_check_out,
    send_extension,
    set_club_time,
    start_check_in,
)
from tests.support.notifications import list_notification_kinds, list_notifications


@pytest.fixture(autouse=True)
async def overdue_alert(context, check_in, clock):
    await run_check_in_job(context, "12:30")
    set_club_time(clock, "13:00")


async def get_resolution_body(actor):
    resolution, _alert = await list_notifications(actor)
    assert resolution["kind"] == "overdue_resolved"
    return resolution["body"]


async def test_check_out_resolves_alert(owner, member, check_in):
    await send_check_out(member, check_in, "11:40")

    assert (
        await get_resolution_body(owner)
        == "Ray Miller checked out of Pine Ridge at 11:40 AM on Nov 14."
    )


async def test_extension_resolves_alert(owner, member, check_in):
    await send_extension(member, check_in, "15:00")

    assert (
        await get_resolution_body(owner)
        == "Ray Miller is staying at Pine Ridge until 3:00 PM on Nov 14."
    )


async def test_clearing_by_admin_resolves_alert(owner, check_in):
    await send_check_out(owner, check_in, "13:00")

    assert (
        await get_resolution_body(owner)
        == "The check-in at Pine Ridge was cleared at 1:00 PM on Nov 14."
    )


async def test_next_check_in_resolves_alert(owner, member, second_stand, clock):
    await start_check_in(member, second_stand, clock, "14:00", slot="pm")

    assert await list_notification_kinds(owner) == ["overdue", "overdue_resolved"]


async def test_check_out_after_extension_sends_no_second_resolution(owner, member, check_in):
    await send_extension(member, check_in, "15:00")

    await send_check_out(member, check_in, "13:00")

    assert await list_notification_kinds(owner) == ["overdue", "overdue_resolved"]


async def test_missed_extension_alerts_again(context, owner, member, check_in):
    await send_extension(member, check_in, "15:00")

    await run_check_in_job(context, "15:30")

    assert await list_notification_kinds(owner) == ["overdue", "overdue_resolved", "overdue"]


async def test_extension_that_arrives_expired_does_not_resolve_alert(owner, member, check_in):
    await send_extension(member, check_in, "12:45")

    assert await list_notification_kinds(owner) == ["overdue"]


async def test_check_out_after_expired_extension_resolves_alert(owner, member, check_in):
    await send_extension(member, check_in, "12:45")

    await send_check_out(member, check_in, "12:50")

    assert await list_notification_kinds(owner) == ["overdue", "overdue_resolved"]


async def test_resolution_skips_admin_who_was_not_alerted(create_actor, member, check_in):
    new_admin = await create_actor("Lee Cole", member.club_id, "admin")

    await send_check_out(member, check_in, "13:00")

    assert await list_notification_kinds(new_admin) == []
