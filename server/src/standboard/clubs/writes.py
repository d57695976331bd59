"""The start of every write to a club: lock the club row, then check membership."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.models import Club, Membership, Role
from standboard.errors import ForbiddenError, NotFoundError

ADMIN_ROLES: tuple[Role, ...] = ("owner", "admin")


class ClubNotFoundError(NotFoundError):
    """Identical for a missing club and a non-member, so that it reveals no club's existence."""

    def __init__(self) -> None:
        super().__init__("clubId matches no club of this user")


@dataclass(frozen=True)
class ClubWrite:
    """A transaction that holds the club's row lock. Rows that it changes get its `version`."""

    session: AsyncSession
    club: Club
    now: datetime

    @property
    def version(self) -> int:
        return self.club.change_version


@dataclass(frozen=True)
class MemberWrite(ClubWrite):
    """A `ClubWrite` on behalf of an active member."""

    user_id: UUID
    role: Role


def require_role(role: Role, allowed_roles: tuple[Role, ...]) -> None:
    if role not in allowed_roles:
        raise ForbiddenError(f"role={role} is not in allowed_roles={','.join(allowed_roles)}")


async def begin_club_write(session: AsyncSession, club_id: UUID, now: datetime) -> ClubWrite:
    # The increment locks the club row until commit, so commit order equals version order.
    club = await session.scalar(
        update(Club)
        .where(Club.id == club_id)
        .values(change_version=Club.change_version + 1)
        .returning(Club),
        execution_options={"populate_existing": True, "synchronize_session": False},
    )
    if club is None:
        raise ClubNotFoundError
    return ClubWrite(session, club, now)


async def begin_member_write(
    session: AsyncSession, club_id: UUID, user_id: UUID, now: datetime
) -> MemberWrite:
    write = await begin_club_write(session, club_id, now)
    # This statement runs after the lock is acquired, so it sees a concurrent removal.
    role = await session.scalar(
        select(Membership.role).where(
            Membership.club_id == club_id,
            Membership.user_id == user_id,
            Membership.removed_at.is_(None),
        )
    )
    if role is None or write.club.deleted_at is not None:
        raise ClubNotFoundError
    return MemberWrite(session, write.club, now, user_id, role)
