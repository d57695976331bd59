from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.models import Membership
from standboard.clubs.writes import begin_club_write
from standboard.users.models import User


async def get_or_create_user(session: AsyncSession, email: str, now: datetime) -> User:
    await session.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()


async def rename_user(
    session: AsyncSession, user_id: UUID, display_name: str, now: datetime
) -> User:
    """Set the display name and restamp the user's memberships, so that replicas receive it."""
    # Clubs are locked in id order, which prevents a deadlock between two multi-club writes.
    memberships = await session.scalars(
        select(Membership)
        .where(Membership.user_id == user_id, Membership.removed_at.is_(None))
        .order_by(Membership.club_id)
    )
    for membership in memberships.all():
        write = await begin_club_write(session, membership.club_id, now)
        membership.version = write.version

    user = await session.get_one(User, user_id)
    user.display_name = display_name
    return user
