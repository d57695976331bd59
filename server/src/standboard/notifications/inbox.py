"""The in-app list of a user's notifications."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.models import Club, Membership
from standboard.notifications.details import NotificationDetails, load_notification_details
from standboard.notifications.models import Notification
from standboard.notifications.schemas import (
    MarkReadByIdRequest,
    MarkReadThroughRequest,
    NotificationPageResponse,
    NotificationResponse,
)
from standboard.notifications.targets import build_target
from standboard.notifications.texts import build_text

# A notification names stands and members, so it is listed and sent only while this holds.
RECIPIENT_IS_MEMBER = exists().where(
    Membership.club_id == Notification.club_id,
    Membership.user_id == Notification.user_id,
    Membership.removed_at.is_(None),
    Club.id == Membership.club_id,
    Club.deleted_at.is_(None),
)


def build_inbox_condition(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & RECIPIENT_IS_MEMBER


def build_response(details: NotificationDetails) -> NotificationResponse:
    notification = details.notification
    text = build_text(details)
    return NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        club_id=notification.club_id,
        club_name=details.club.name,
        title=text.title,
        body=text.body,
        target=build_target(notification),
        created_at=notification.created_at,
        read_at=notification.read_at,
    )


async def count_unread_notifications(session: AsyncSession, user_id: UUID) -> int:
    result = await session.scalars(
        select(func.count()).where(build_inbox_condition(user_id), Notification.read_at.is_(None))
    )
    return result.one()


async def load_page(
    session: AsyncSession, user_id: UUID, before_id: int | None, page_size: int
) -> NotificationPageResponse:
    query = select(Notification.id).where(build_inbox_condition(user_id))
    if before_id is not None:
        query = query.where(Notification.id < before_id)
    ids = (await session.scalars(query.order_by(Notification.id.desc()).limit(page_size + 1))).all()
    page_ids = ids[:page_size]
    page_details = await load_notification_details(session, page_ids)
    return NotificationPageResponse(
        notifications=[build_response(details) for details in page_details],
        next_cursor=page_ids[-1] if len(ids) > page_size else None,
        unread_count=await count_unread_notifications(session, user_id),
    )


async def mark_notifications_read(
    session: AsyncSession,
    user_id: UUID,
    request: MarkReadByIdRequest | MarkReadThroughRequest,
    now: datetime,
) -> None:
    is_selected = (
        Notification.id.in_(request.ids)
        if isinstance(request, MarkReadByIdRequest)
        else Notification.id <= request.through_id
    )
    await session.execute(
        update(Notification)
        .where(is_selected, Notification.user_id == user_id, Notification.read_at.is_(None))
        .values(read_at=now)
    )
