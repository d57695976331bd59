import pytest
from sqlalchemy import select

from standboard.notifications.models import Notification
from tests.support.builders import build_booking, build_check_in
from tests.support.clubs import remove_member
from tests.support.notifications import (
    list_notification_kinds,
    set_club_preferences,
)
from tests.support.stands import archive_stand


async def test_booking_notifies_only_other_followers(owner, admin, member, stand):
    for follower in (admin, member):
        await set_club_preferences(follower, bookingAlerts=True)

    await member.apply_operation("booking.create", build_booking(stand))

    kinds = [await list_notification_kinds(actor) for actor in (owner, admin, member)]
    assert kinds == [[], ["booking_taken"], []]


async def test_booking_does_not_notify_removed_follower(context, owner, member, stand):
    await set_club_preferences(member, bookingAlerts=True)
    await remove_member(owner, member)

    await owner.apply_operation("booking.create", build_booking(stand))

    async with context.session_factory() as session:
        assert list(await session.scalars(select(Notification.kind))) == []


async def test_other_rejection_sends_no_stand_taken(member, second_stand, booking):
    await member.send_operation("booking.create", build_booking(second_stand))

    assert await list_notification_kinds(member) == []


async def test_cancellation_notifies_only_other_followers(owner, admin, member, booking):
    for follower in (admin, member):
        await set_club_preferences(follower, bookingAlerts=True)

    await member.apply_operation("booking.cancel", {"id": booking["id"]})

    kinds = [await list_notification_kinds(actor) for actor in (owner, admin, member)]
    assert kinds == [[], ["booking_cancelled"], []]


async def test_cancellation_notifies_only_hunter_on_that_stand(
    owner, admin, member, stand, second_stand, booking
):
    await owner.apply_operation("checkIn.start", build_check_in(stand))
    await admin.apply_operation("checkIn.start", build_check_in(second_stand))

    await member.apply_operation("booking.cancel", {"id": booking["id"]})

    assert await list_notification_kinds(owner) == ["booking_cancelled"]
    assert await list_notification_kinds(admin) == []


@pytest.mark.parametrize("is_follower", [False, True])
async def test_cancellation_by_admin_notifies_holder_once(admin, member, booking, is_follower):
    await set_club_preferences(member, bookingAlerts=is_follower)

    for _ in range(2):
        await admin.apply_operation("booking.cancel", {"id": booking["id"]})

    assert await list_notification_kinds(member) == ["booking_cancelled"]


async def test_move_notifies_followers_of_both_stands(owner, member, second_stand, booking):
    await set_club_preferences(owner, bookingAlerts=True)

    await member.apply_operation("booking.move", build_booking(second_stand))

    assert await list_notification_kinds(owner) == ["booking_cancelled", "booking_taken"]


async def test_walk_up_check_in_notifies_followers(owner, member, stand):
    await set_club_preferences(owner, bookingAlerts=True)

    await member.apply_operation("checkIn.start", build_check_in(stand))

    assert await list_notification_kinds(owner) == ["booking_taken"]


async def test_archiving_notifies_holder(owner, member, stand, booking):
    await archive_stand(owner, stand)

    assert await list_notification_kinds(member) == ["stand_archived"]
