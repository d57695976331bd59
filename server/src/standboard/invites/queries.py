"""Reads join requests together with the names of their club and their requester."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.models import Club, Membership
from standboard.invites.models import JoinRequest
from standboard.invites.schemas import JoinRequestResponse
from standboard.users.models import User

DECISION_HISTORY = timedelta(days=14)

JOIN_REQUEST_QUERY = (
    select(JoinRequest.__table__, Club.name.label("club_name"), User.display_name)
    .join(Club, Club.id == JoinRequest.club_id)
    .join(User, User.id == JoinRequest.user_id)
    .where(Club.deleted_at.is_(None))
    .order_by(JoinRequest.created_at, JoinRequest.decided_at.nulls_last(), JoinRequest.id)
)
REQUESTER_IS_MEMBER = exists().where(
    Membership.club_id == JoinRequest.club_id,
    Membership.user_id == JoinRequest.user_id,
    Membership.removed_at.is_(None),
)


async def read_join_request(session: AsyncSession, request_id: UUID) -> JoinRequestResponse:
    rows = await session.execute(JOIN_REQUEST_QUERY.where(JoinRequest.id == request_id))
    return JoinRequestResponse.model_validate(rows.one())


async def list_pending_join_requests(
    session: AsyncSession, club_id: UUID
) -> list[JoinRequestResponse]:
    rows = await session.execute(
        JOIN_REQUEST_QUERY.where(JoinRequest.club_id == club_id, JoinRequest.status == "pending")
    )
    return [JoinRequestResponse.model_validate(row) for row in rows]


async def list_user_join_requests(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[JoinRequestResponse]:
    """List the user's latest request to each club, if it is pending or was recently decided.

    A cancelled request is omitted, and so is an approved one whose membership has ended.
    """
    rows = await session.execute(
        JOIN_REQUEST_QUERY.add_columns(REQUESTER_IS_MEMBER.label("is_member")).where(
            JoinRequest.user_id == user_id,
            or_(JoinRequest.status == "pending", JoinRequest.decided_at > now - DECISION_HISTORY),
        )
    )
    latest_row_by_club_id = {row.club_id: row for row in rows}
    return [
        JoinRequestResponse.model_validate(row)
        for row in latest_row_by_club_id.values()
        if row.status in ("pending", "denied") or row.is_member
    ]
