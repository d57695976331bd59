"""Resolves the references of notifications to the current rows, from which their text is built."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.check_ins.models import CheckIn
from standboard.clubs.models import Club
from standboard.notifications.models import Notification
from standboard.stands.models import Stand
from standboard.users.models import User

UNKNOWN_USER_NAME = "Someone"


@dataclass(frozen=True)
class CheckInDetails:
    check_in: CheckIn
    stand: Stand
    hunter_name: str


@dataclass(frozen=True)
class NotificationDetails:
    notification: Notification
    club: Club
    stand_name: str | None
    actor_name: str
    # Omits the check-ins of purged accounts, so it can be empty for any kind.
    check_ins: list[CheckInDetails]


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str
    # Replaces `body` in an e-mail.
    email_body: str | None = None


async def load_check_in_details(
    session: AsyncSession, check_in_ids: Collection[UUID]
) -> dict[UUID, CheckInDetails]:
    rows = await session.execute(
        select(CheckIn, Stand, User.display_name)
        .join(Stand, Stand.id == CheckIn.stand_id)
        .join(User, User.id == CheckIn.user_id)
        .where(CheckIn.id.in_(check_in_ids))
    )
    return {
        check_in.id: CheckInDetails(check_in, stand, hunter_name or UNKNOWN_USER_NAME)
        for check_in, stand, hunter_name in rows
    }


async def load_notification_details(
    session: AsyncSession, notification_ids: Collection[int]
) -> list[NotificationDetails]:
    """Load the details of `notification_ids` in two queries, newest first."""
    result = await session.execute(
        select(Notification, Club, Stand.name, User.display_name)
        .join(Club, Club.id == Notification.club_id)
        .outerjoin(Stand, Stand.id == Notification.stand_id)
        .outerjoin(User, User.id == Notification.actor_id)
        .where(Notification.id.in_(notification_ids))
        .order_by(Notification.id.desc())
    )
    rows = result.all()
    check_ins_by_id = await load_check_in_details(
        session, {check_in_id for row in rows for check_in_id in row.Notification.check_in_ids}
    )
    return [
        NotificationDetails(
            notification,
            club,
            stand_name,
            actor_name or UNKNOWN_USER_NAME,
            [check_ins_by_id[key] for key in notification.check_in_ids if key in check_ins_by_id],
        )
        for notification, club, stand_name, actor_name in rows
    ]
