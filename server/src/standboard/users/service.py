from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from standboard.clubs.models import Membership
from standboard.clubs.writes import begin_club_write
from standboard.users.models import User


async def upsert_user(
    session: AsyncSession,
    unique_column: InstrumentedAttribute[str | None],
    value: str,
    now: datetime,
) -> User:
    """Return the user whose `unique_column` equals `value`, creating one if there is none."""
    # The redundant update locks an existing row, which serializes this with an account deletion.
    result = await session.scalars(
        insert(User)
        .values({unique_column: value, User.created_at: now})
        .on_conflict_do_update(index_elements=[unique_column], set_={unique_column: value})
        .returning(User)
    )
    return result.one()


async def get_or_create_user(session: AsyncSession, email: str, now: datetime) -> User:
    return await upsert_user(session, User.email, email, now)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the user's row, so that a concurrent sign-in or approval waits for this transaction."""
    return await session.get_one(User, user_id, with_for_update={"key_share": True})


async def rename_user(
    session: AsyncSession, user_id: UUID, display_name: str, now: datetime
) -> User:
    """Set the display name and restamp the user's memberships, so that replicas receive it."""
    user = await lock_user(session, user_id)
    # Clubs are locked in id order, which prevents a deadlock between two multi-club writes.
    memberships = await session.scalars(
        select(Membership)
        .where(Membership.user_id == user_id, Membership.removed_at.is_(None))
        .order_by(Membership.club_id)
    )
    for membership in memberships.all():
        write = await begin_club_write(session, membership.club_id, now)
        membership.version = write.version

    user.display_name = display_name
    return user
