from tests.support.builders import build_check_in
from tests.support.check_ins import run_check_in_job
from tests.support.clubs import delete_club, remove_member
from tests.support.notifications import (
    deliver_notifications,
    list_notification_kinds,
    list_notifications,
    set_club_preferences,
)


async def count_alerts(*actors):
    return [(await list_notification_kinds(actor)).count("overdue") for actor in actors]


async def test_only_admins_are_alerted_by_default(
    context, owner, admin, other_member, non_member, check_in
):
    await run_check_in_job(context, "12:30")

    assert await count_alerts(owner, admin, other_member, non_member) == [1, 1, 0, 0]


async def test_members_who_opted_in_are_alerted_except_hunter(
    context, member, other_member, check_in
):
    for actor in (member, other_member):
        await set_club_preferences(actor, overdueAlerts=True)

    await run_check_in_job(context, "12:30")

    assert await count_alerts(member, other_member) == [0, 1]


async def test_every_member_is_alerted_when_only_admin_is_overdue(
    context, owner, member, other_member, stand
):
    await owner.apply_operation("checkIn.start", build_check_in(stand))

    await run_check_in_job(context, "12:30")

    assert await count_alerts(owner, member, other_member) == [0, 1, 1]


async def test_second_admin_is_alerted_instead_of_members(context, owner, admin, member, stand):
    await owner.apply_operation("checkIn.start", build_check_in(stand))

    await run_check_in_job(context, "12:30")

    assert await count_alerts(owner, admin, member) == [0, 1, 0]


async def test_removed_admin_is_not_counted_as_second_admin(context, owner, admin, member, stand):
    await owner.apply_operation("checkIn.start", build_check_in(stand))
    await remove_member(owner, admin)

    await run_check_in_job(context, "12:30")

    assert await count_alerts(member) == [1]


async def test_admins_overdue_together_alert_members_and_each_other(
    context, owner, admin, member, stand, second_stand
):
    await owner.apply_operation("checkIn.start", build_check_in(stand))
    await admin.apply_operation("checkIn.start", build_check_in(second_stand))

    await run_check_in_job(context, "12:30")

    titles = [(await list_notifications(actor))[0]["title"] for actor in (owner, admin, member)]
    assert titles == ["Dale Walker is overdue", "Sam Hale is overdue", "2 hunters are overdue"]


async def test_deleted_club_sends_no_alert(context, adapters, owner, check_in):
    await delete_club(owner)

    await run_check_in_job(context, "12:30")
    await deliver_notifications(context)

    assert adapters.email_sender.sent_emails == []
