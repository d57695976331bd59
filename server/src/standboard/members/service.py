"""Membership rules. The club lock serializes them, so the member cap holds under concurrency."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.bookings.cancellation import cancel_unfinished_bookings
from standboard.bookings.models import Booking
from standboard.check_ins.resolution import resolve_member_check_ins
from standboard.clubs.models import Membership, Role
from standboard.clubs.writes import ClubWrite
from standboard.errors import ConflictError, NotFoundError
from standboard.members.schemas import AssignableRole

MAX_FREE_MEMBER_COUNT = 5
CLUB_FULL_MESSAGE = "Club is full — the owner can unlock unlimited members"


async def find_active_membership(
    session: AsyncSession, club_id: UUID, user_id: UUID
) -> Membership | None:
    memberships = await session.scalars(
        select(Membership).where(
            Membership.club_id == club_id,
            Membership.user_id == user_id,
            Membership.removed_at.is_(None),
        )
    )
    return memberships.one_or_none()


async def get_active_membership(write: ClubWrite, user_id: UUID) -> Membership:
    membership = await find_active_membership(write.session, write.club.id, user_id)
    if membership is None:
        raise NotFoundError("userId matches no member of this club")
    return membership


def require_non_owner(write: ClubWrite, user_id: UUID) -> None:
    if user_id == write.club.owner_id:
        raise ConflictError(
            f"userId={user_id} has role=owner; transfer ownership first", code="owns_club"
        )


def set_role(write: ClubWrite, membership: Membership, role: Role) -> None:
    membership.role = role
    membership.version = write.version


async def enforce_member_cap(write: ClubWrite) -> None:
    if write.club.unlocked:
        return
    result = await write.session.scalars(
        select(func.count()).where(
            Membership.club_id == write.club.id, Membership.removed_at.is_(None)
        )
    )
    if result.one() >= MAX_FREE_MEMBER_COUNT:
        raise ConflictError(CLUB_FULL_MESSAGE, code="club_full")


async def add_member(write: ClubWrite, user_id: UUID) -> None:
    """Add a member. A former member's row is reactivated, which restores the name on old logs."""
    await enforce_member_cap(write)
    values = {
        "role": "member",
        "joined_at": write.now,
        "removed_at": None,
        "version": write.version,
    }
    await write.session.execute(
        insert(Membership)
        .values(club_id=write.club.id, user_id=user_id, **values)
        .on_conflict_do_update(
            index_elements=[Membership.club_id, Membership.user_id],
            set_=values,
            where=Membership.removed_at.is_not(None),
        )
    )


async def change_role(write: ClubWrite, user_id: UUID, role: AssignableRole) -> None:
    require_non_owner(write, user_id)
    set_role(write, await get_active_membership(write, user_id), role)


async def remove_member(write: ClubWrite, user_id: UUID) -> None:
    """End the membership, its unresolved check-ins and its unfinished bookings. Logs are kept."""
    require_non_owner(write, user_id)
    membership = await get_active_membership(write, user_id)
    membership.removed_at = write.now
    membership.version = write.version
    await resolve_member_check_ins(write, user_id)
    await cancel_unfinished_bookings(write, Booking.user_id == user_id)


async def transfer_ownership(write: ClubWrite, user_id: UUID) -> None:
    """Make `user_id` the owner and the previous owner an admin."""
    new_owner = await get_active_membership(write, user_id)
    set_role(write, await get_active_membership(write, write.club.owner_id), "admin")
    set_role(write, new_owner, "owner")
    write.club.owner_id = user_id
    write.club.version = write.version
