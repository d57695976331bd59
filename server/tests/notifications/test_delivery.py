import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from standboard.notifications.dispatch import dispatch_notifications
from standboard.notifications.queue import lease_deliveries
from tests.support.builders import START_TIME, build_booking
from tests.support.clubs import remove_member
from tests.support.failures import fail_first_call
from tests.support.notifications import (
    add_notifications,
    deliver_notifications,
    list_notifications,
    register_device,
)


@pytest.fixture
def deliver_after(context, clock):
    async def advance_and_deliver(**duration):
        clock.advance_time(timedelta(**duration))
        await deliver_notifications(context)

    return advance_and_deliver


async def test_registered_device_gets_push_only(context, owner, member, sent_pushes, sent_emails):
    await register_device(owner)
    await add_notifications(context, owner, "join_request", actor_id=member.user_id)

    await deliver_notifications(context)

    [push] = sent_pushes
    [notification] = await list_notifications(owner)
    assert (push.title, push.message) == (
        "New join request",
        "Ray Miller asked to join Creek Lease.",
    )
    assert push.data == {
        "kind": "join_request",
        "notificationId": notification["id"],
        "target": {"screen": "joinRequests", "clubId": owner.club_id},
    }
    assert sent_emails == []


async def test_user_without_device_gets_email(context, member, sent_emails):
    await add_notifications(context, member, "request_approved")

    await deliver_notifications(context)

    [email] = sent_emails
    assert (email.recipient, email.subject) == (member.email, "Creek Lease: Request approved")
    assert email.body.startswith("You're now a member of Creek Lease.\n")


async def test_server_without_relay_sends_email(context, adapters, member, sent_emails):
    await register_device(member)
    await add_notifications(context, member)

    await deliver_notifications(replace(context, adapters=replace(adapters, push_gateway=None)))

    assert [email.recipient for email in sent_emails] == [member.email]


@pytest.mark.parametrize("has_device", [True, False])
async def test_disabled_group_is_only_listed(context, member, sent_pushes, sent_emails, has_device):
    if has_device:
        await register_device(member)
    await member.patch("/me/notification-preferences", json={"membership": False})
    await add_notifications(context, member, "request_approved")

    await deliver_notifications(context)

    assert (sent_pushes, sent_emails) == ([], [])
    assert len(await list_notifications(member)) == 1


async def test_disabled_group_leaves_other_groups_enabled(context, member, sent_emails):
    await member.patch("/me/notification-preferences", json={"bookings": False})
    await add_notifications(context, member, "request_approved")

    await deliver_notifications(context)

    assert len(sent_emails) == 1


async def test_concurrent_workers_send_each_notification_once(
    context, owner, member, sent_pushes, sent_emails, deliver_after
):
    await register_device(owner)
    await add_notifications(context, owner, count=250)
    await add_notifications(context, member, count=40)

    await asyncio.gather(*(deliver_notifications(context) for _ in range(4)))
    await deliver_after(hours=1)

    assert len({push.data["notificationId"] for push in sent_pushes}) == 250
    assert (len(sent_pushes), len(sent_emails)) == (250, 40)


async def test_failed_push_is_retried_after_delay(
    context, adapters, owner, sent_pushes, deliver_after
):
    await register_device(owner)
    await add_notifications(context, owner)
    adapters.push_gateway.is_available = False
    await deliver_notifications(context)
    adapters.push_gateway.is_available = True

    await deliver_after(seconds=4)
    early_push_count = len(sent_pushes)
    await deliver_after(seconds=1)

    assert (early_push_count, len(sent_pushes)) == (0, 1)


async def test_email_is_sent_after_long_outage(
    context, adapters, owner, sent_emails, deliver_after
):
    await add_notifications(context, owner)
    adapters.email_sender.is_available = False
    for _ in range(12):
        await deliver_after(minutes=5)
    adapters.email_sender.is_available = True

    await deliver_after(minutes=5)

    assert len(sent_emails) == 1


async def test_exhausted_pushes_fall_back_to_one_email(
    context, adapters, owner, second_device, sent_emails, deliver_after
):
    await register_device(owner)
    await register_device(second_device)
    await add_notifications(context, owner)
    adapters.push_gateway.is_available = False

    email_counts = []
    for _ in range(8):
        await deliver_after(minutes=5)
        email_counts.append(len(sent_emails))

    assert email_counts == [0, 0, 0, 0, 0, 0, 1, 1]


async def test_lease_of_stopped_worker_expires(context, owner, sent_emails, deliver_after):
    await add_notifications(context, owner)
    await dispatch_notifications(context)
    async with context.session_factory.begin() as session:
        await lease_deliveries(session, "email", 1, START_TIME)

    await deliver_after(minutes=1)
    early_email_count = len(sent_emails)
    await deliver_after(minutes=1)

    assert (early_email_count, len(sent_emails)) == (0, 1)


async def test_removed_member_gets_no_queued_delivery(context, owner, member, sent_emails):
    await add_notifications(context, member)
    await dispatch_notifications(context)
    await remove_member(owner, member)

    await deliver_notifications(context)

    assert sent_emails == []


async def test_queued_push_skips_device_that_changed_user(
    context, owner, member, sent_pushes, sent_emails
):
    token = await register_device(owner)
    await add_notifications(context, owner)
    await dispatch_notifications(context)
    await register_device(member, token)

    await deliver_notifications(context)

    assert sent_pushes == []
    assert [email.recipient for email in sent_emails] == [owner.email]


async def test_no_connection_is_held_during_send(context, adapters, engine, owner, monkeypatch):
    connection_counts = []

    async def record_connection_count(email):
        connection_counts.append(engine.pool.checkedout())

    monkeypatch.setattr(adapters.email_sender, "send", record_connection_count)
    await add_notifications(context, owner)

    await deliver_notifications(context)

    assert connection_counts == [0]


async def test_rejected_booking_pushes_stand_taken(context, owner, member, stand, sent_pushes):
    token = await register_device(member)
    await owner.apply_operation("booking.create", build_booking(stand))

    await member.send_operation("booking.create", build_booking(stand))
    await deliver_notifications(context)

    assert [(push.token, push.title) for push in sent_pushes] == [(token, "Stand taken")]


async def test_unexpected_error_retries_only_that_email(
    context, owner, member, sent_emails, deliver_after, monkeypatch
):
    await add_notifications(context, owner)
    await add_notifications(context, member)
    fail_first_call(monkeypatch, "dev.fakes.email_sender.FakeEmailSender.send")

    await deliver_notifications(context)
    await deliver_after(hours=1)

    assert [email.recipient for email in sent_emails] == [member.email, owner.email]
