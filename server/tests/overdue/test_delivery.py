import asyncio

import pytest

from tests.support.builders import (
    build_check_in,
)
from tests.support.check_ins import (
    run_check_in_job,
    send_check_out,
    send_extension,
    start_check_in,
)
from tests.support.database import (
    lock_club,
    wait_for_blocked_backends,
)
from tests.support.notifications import (
    deliver_notifications,
    register_device,
)


@pytest.fixture(autouse=True)
async def devices(owner, member):
    await register_device(owner, "owner")
    await register_device(member, "member")


@pytest.fixture
async def second_check_in(context, create_actor, owner, second_stand, check_in, clock):
    """A second hunter who is due at noon. Both hunters' reminders are already delivered."""
    hunter = await create_actor("Lee Cole", owner.club_id)
    await register_device(hunter)
    await start_check_in(hunter, second_stand, clock, "05:30")
    await run_jobs(context, "12:00")


async def run_jobs(context, club_time):
    await run_check_in_job(context, club_time)
    await deliver_notifications(context)


def list_titles(sent_pushes, device_token):
    return [push.title for push in sent_pushes if push.token == device_token]


async def test_reminder_alert_and_late_check_out_are_delivered_in_order(
    context, member, check_in, sent_pushes, sent_emails
):
    await run_jobs(context, "12:00")
    await run_jobs(context, "12:30")
    await send_check_out(member, check_in, "11:40")
    await run_jobs(context, "12:31")

    assert [(push.token, push.data["kind"]) for push in sent_pushes] == [
        ("member", "check_out_reminder"),
        ("owner", "overdue"),
        ("owner", "overdue_resolved"),
    ]
    assert [email.subject for email in sent_emails] == [
        "Creek Lease: Ray Miller is overdue",
        "Creek Lease: Ray Miller is no longer overdue",
    ]


async def test_alert_push_gives_stand_and_last_contact(context, check_in, sent_pushes):
    await run_jobs(context, "12:30")

    [push] = [push for push in sent_pushes if push.token == "owner"]
    assert push.message == (
        "They may simply have no signal. Ray Miller didn't check out of Pine Ridge on time. "
        "Last contact: 5:00 AM on Nov 14."
    )
    assert push.data["target"]["screen"] == "activeCheckIns"


async def test_alert_email_gives_coordinates_of_stand_only(
    context, owner, member, stand, sent_emails
):
    await member.apply_operation("checkIn.start", build_check_in(stand, lat=37.123, lng=-78.456))

    await run_jobs(context, "12:30")

    [email] = sent_emails
    assert email.recipient == owner.email
    assert email.body.startswith(
        "Ray Miller didn't check out of Pine Ridge on time. Last contact: 5:00 AM on Nov 14.\n"
        "Checked in: 5:00 AM on Nov 14\n"
        "Expected back: 12:00 PM on Nov 14\n"
        "Stand coordinates: 37.99800, -78.93800\n\n"
        "They may simply have no signal."
    )
    assert "37.123" not in email.body


async def test_alert_ignores_notification_toggles(
    context, owner, check_in, sent_pushes, sent_emails
):
    response = await owner.patch("/me/notification-preferences", json={"checkIns": False})
    response.raise_for_status()

    await run_jobs(context, "12:30")

    assert (len(list_titles(sent_pushes, "owner")), len(sent_emails)) == (1, 1)


async def test_hunters_overdue_together_share_one_message(
    context, second_check_in, sent_pushes, sent_emails
):
    await run_jobs(context, "12:30")

    [email] = sent_emails
    assert list_titles(sent_pushes, "owner") == ["2 hunters are overdue"]
    assert "Ray Miller didn't check out of Pine Ridge" in email.body
    assert "Lee Cole didn't check out of Oak Flat" in email.body


async def test_shared_message_omits_hunter_who_checked_out_before_send(
    context, member, check_in, second_check_in, sent_emails
):
    await run_check_in_job(context, "12:30")
    await send_check_out(member, check_in, "12:30")

    await deliver_notifications(context)

    assert sent_emails[0].subject == "Creek Lease: Lee Cole is overdue"
    assert "Ray Miller" not in sent_emails[0].body


@pytest.mark.parametrize("send_operation", [send_check_out, send_extension])
async def test_state_is_rechecked_before_retry(
    context, adapters, member, check_in, sent_pushes, sent_emails, send_operation
):
    adapters.push_gateway.is_available = adapters.email_sender.is_available = False
    await run_jobs(context, "12:30")
    await send_operation(member, check_in, "14:00")
    adapters.push_gateway.is_available = adapters.email_sender.is_available = True

    await run_jobs(context, "12:31")

    assert [push.title for push in sent_pushes] == ["Ray Miller is no longer overdue"]
    assert [email.subject for email in sent_emails] == [
        "Creek Lease: Ray Miller is no longer overdue"
    ]


async def test_delayed_resolution_is_dropped_when_hunter_is_overdue_again(
    context, member, check_in, sent_pushes
):
    await run_jobs(context, "12:30")
    await send_extension(member, check_in, "13:00")

    await run_jobs(context, "13:30")

    assert list_titles(sent_pushes, "owner") == ["Ray Miller is overdue"] * 2


async def test_two_workers_send_one_alert(
    context, engine, owner, check_in, sent_pushes, sent_emails
):
    # The lock makes both workers find the due check-in before either can process it.
    async with lock_club(context, owner.club_id):
        workers = asyncio.gather(run_jobs(context, "12:30"), run_jobs(context, "12:30"))
        await wait_for_blocked_backends(engine, 2)

    await workers

    assert sorted(push.data["kind"] for push in sent_pushes) == ["check_out_reminder", "overdue"]
    assert len(sent_emails) == 1
