"""The club row lock with which every write to a club starts."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Text, bindparam, cast, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.models import Club, Role
from standboard.database import get_table
from standboard.errors import ForbiddenError, NotFoundError

ADMIN_ROLES: tuple[Role, ...] = ("owner", "admin")

# The PostgreSQL notification channel. Its payload is the id of a club that changed.
CLUB_CHANGES_CHANNEL = "club_changes"


def build_lock_statement(*conditions: ColumnElement[bool]) -> Executable:
    # The increment locks the club row until commit, so commit order equals version order.
    # PostgreSQL delivers the notification on commit and discards it on rollback.
    clubs = get_table(Club)
    increment = (
        update(clubs)
        .where(clubs.c.id == bindparam("club_id"), *conditions)
        .values(change_version=clubs.c.change_version + 1)
        .returning(clubs, func.pg_notify(CLUB_CHANGES_CHANNEL, cast(clubs.c.id, Text)))
    )
    return select(Club).from_statement(increment).execution_options(populate_existing=True)


LOCK_STATEMENT = build_lock_statement()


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


def require_self_or_admin(user_id: UUID, role: Role, *, record_user_id: UUID | None) -> None:
    if record_user_id != user_id:
        require_role(role, ADMIN_ROLES)


async def begin_club_write(session: AsyncSession, club_id: UUID, now: datetime) -> ClubWrite:
    club = await session.scalar(LOCK_STATEMENT, {"club_id": club_id})
    if club is None:
        raise ClubNotFoundError
    return ClubWrite(session, club, now)
