from uuid import UUID

import pytest
from sqlalchemy import select, true

from standboard.clubs.writes import begin_club_write
from standboard.notifications.events import (
    FOLLOWS_BOOKING_ALERTS,
    FOLLOWS_OVERDUE_ALERTS,
    IS_ADMIN,
    NotificationEvent,
    notify_members,
)
from standboard.notifications.models import Notification
from tests.support.builders import START_TIME
from tests.support.clubs import remove_member
from tests.support.notifications import set_club_preferences


@pytest.fixture
def collect_recipient_ids(context, owner):
    async def collect_ids(condition, actor_id=None):
        async with context.session_factory() as session:
            write = await begin_club_write(session, UUID(owner.club_id), START_TIME)
            await notify_members(write, NotificationEvent("join_request", actor_id), condition)
            return set(map(str, await session.scalars(select(Notification.user_id))))

    return collect_ids


async def test_actor_and_other_clubs_are_skipped(collect_recipient_ids, owner, member, non_member):
    recipient_ids = await collect_recipient_ids(true(), actor_id=UUID(owner.user_id))

    assert recipient_ids == {member.user_id}


async def test_removed_member_is_skipped(collect_recipient_ids, owner, member):
    await remove_member(owner, member)

    assert await collect_recipient_ids(true()) == {owner.user_id}


async def test_admin_condition_includes_owner(collect_recipient_ids, owner, admin, member):
    assert await collect_recipient_ids(IS_ADMIN) == {owner.user_id, admin.user_id}


async def test_follower_conditions_match_their_preference(collect_recipient_ids, admin, member):
    await set_club_preferences(admin, bookingAlerts=True)
    await set_club_preferences(member, overdueAlerts=True)

    assert await collect_recipient_ids(FOLLOWS_BOOKING_ALERTS) == {admin.user_id}
    assert await collect_recipient_ids(FOLLOWS_OVERDUE_ALERTS) == {member.user_id}


async def test_following_applies_to_one_club(collect_recipient_ids, member):
    await member.create_club("Ridge Club")
    await set_club_preferences(member, bookingAlerts=True)

    assert await collect_recipient_ids(FOLLOWS_BOOKING_ALERTS) == set()
