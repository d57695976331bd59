from uuid import UUID

from sqlalchemy import select

from standboard.clubs.writes import begin_club_write
from standboard.notifications.events import (
    FOLLOWS_BOOKING_ALERTS,
    IS_ADMIN,
    NotificationEvent,
    notify_members,
)
from standboard.notifications.models import Notification
from tests.support.builders import START_TIME


async def test_notify_members_skips_actor_and_other_clubs(context, owner, member, non_member):
    event = NotificationEvent("join_request", actor_id=UUID(owner.user_id))

    async with context.session_factory.begin() as session:
        write = await begin_club_write(session, UUID(owner.club_id), START_TIME)
        await notify_members(write, event, ~FOLLOWS_BOOKING_ALERTS | IS_ADMIN)
        recipient_ids = (await session.scalars(select(Notification.user_id))).all()

    assert recipient_ids == [UUID(member.user_id)]
