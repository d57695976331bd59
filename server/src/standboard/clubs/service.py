from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from standboard.clubs.models import Club, Membership
from standboard.clubs.schemas import ClubCreateRequest, ClubSummaryResponse


async def create_club(
    session: AsyncSession, owner_id: UUID, request: ClubCreateRequest, now: datetime
) -> Club:
    club = Club(name=request.name, timezone=request.timezone, owner_id=owner_id, created_at=now)
    session.add(club)
    await session.flush()
    session.add(
        Membership(
            club_id=club.id, user_id=owner_id, role="owner", joined_at=now, version=club.version
        )
    )
    return club


async def list_clubs(session: AsyncSession, user_id: UUID) -> list[ClubSummaryResponse]:
    roster = aliased(Membership)
    member_count = (
        select(func.count())
        .where(roster.club_id == Club.id, roster.removed_at.is_(None))
        .scalar_subquery()
    )
    rows = await session.execute(
        select(Club.id, Club.name, Membership.role, member_count.label("member_count"))
        .join(Membership)
        .where(
            Membership.user_id == user_id,
            Membership.removed_at.is_(None),
            Club.deleted_at.is_(None),
        )
        .order_by(func.lower(Club.name))
    )
    return [ClubSummaryResponse.model_validate(row) for row in rows]
