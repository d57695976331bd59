"""The immediate part of an account deletion. `standboard.users.purge` removes the rest."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.auth.models import BearerToken, SignInCode
from standboard.clubs.models import Club, Membership
from standboard.clubs.writes import ClubWrite, begin_club_write
from standboard.invites.join_requests import cancel_pending_join_requests
from standboard.members.service import find_active_membership, remove_member
from standboard.users.service import lock_user


async def lock_member_clubs(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> list[ClubWrite]:
    """Begin a write to each undeleted club that has a `Membership` matching `condition`."""
    # Clubs are locked in id order, which prevents a deadlock between two multi-club writes.
    club_ids = await session.scalars(
        select(Club.id)
        .join(Membership)
        .where(condition, Club.deleted_at.is_(None))
        .order_by(Club.id)
    )
    return [await begin_club_write(session, club_id, now) for club_id in club_ids.all()]


async def request_deletion(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """End the user's access and free their bookings. Raise `owns_club` for a club's owner."""
    user = await lock_user(session, user_id)
    await cancel_pending_join_requests(session, user_id, now)
    # Locking a former club could deadlock with an approval that waits for the user row.
    is_active_membership = (Membership.user_id == user_id) & Membership.removed_at.is_(None)
    for write in await lock_member_clubs(session, is_active_membership, now):
        # An admin may have removed the user before the club lock was acquired.
        if await find_active_membership(session, write.club.id, user_id):
            await remove_member(write, user_id)
    await session.execute(delete(BearerToken).where(BearerToken.user_id == user_id))
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))

    # Without these identifiers, a sign-in before the purge creates a new account.
    user.email = None
    user.auth_subject = None
    user.deletion_requested_at = now
