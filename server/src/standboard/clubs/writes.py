"""The start of every write to a club: lock the club row, then check membership."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.models import Club, Membership, Role
from standboard.errors import ForbiddenError, NotFoundError

ADMIN_ROLES: tuple[Role, ...] = ("owner", "admin")

# The PostgreSQL notification channel. Its payload is the id of a club that changed.
CLUB_CHANGES_CHANNEL = "club_changes"

# The increment locks the club row until commit, so commit order equals version order.
# PostgreSQL delivers the notification on commit and discards it on rollback.
LOCK_STATEMENT = (
    update(Club)
    .where(Club.id == bindparam("club_id"))
    .values(change_version=Club.change_version + 1)
    .returning(Club, func.pg_notify(CLUB_CHANGES_CHANNEL, cast(Club.id, Text)))
    .execution_options(populate_existing=True, synchronize_session=False)
)
ROLE_QUERY = select(Membership.role).where(
    Membership.club_id == bindparam("club_id"),
    Membership.user_id == bindparam("user_id"),
    Membership.removed_at.is_(None),
)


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


def require_self_or_admin(write: MemberWrite, record_user_id: UUID) -> None:
    if record_user_id != write.user_id:
        require_role(write.role, ADMIN_ROLES)


async def begin_club_write(session: AsyncSession, club_id: UUID, now: datetime) -> ClubWrite:
    club = await session.scalar(LOCK_STATEMENT, {"club_id": club_id})
    if club is None:
        raise ClubNotFoundError
    return ClubWrite(session, club, now)


async def begin_member_write(
    session: AsyncSession, club_id: UUID, user_id: UUID, now: datetime
) -> MemberWrite:
    write = await begin_club_write(session, club_id, now)
    # This statement runs after the lock is acquired, so it sees a concurrent removal.
    role = await session.scalar(ROLE_QUERY, {"club_id": club_id, "user_id": user_id})
    if role is None or write.club.deleted_at is not None:
        raise ClubNotFoundError
    return MemberWrite(session, write.club, now, user_id, role)
