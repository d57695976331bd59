"""The membership check for reads."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.auth.models import BearerToken
from standboard.auth.tokens import InvalidTokenError
from standboard.clubs.models import Club, Membership, Role
from standboard.clubs.writes import ClubNotFoundError

# Built once, because every poll executes it.
ACCESS_QUERY = (
    select(BearerToken.user_id, Membership.role, Club.epoch, Club.change_version)
    .select_from(BearerToken)
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == BearerToken.user_id,
            Membership.club_id == bindparam("club_id"),
            Membership.removed_at.is_(None),
        ),
    )
    .outerjoin(Club, and_(Club.id == Membership.club_id, Club.deleted_at.is_(None)))
    .where(BearerToken.token_hash == bindparam("token_hash"))
)


@dataclass(frozen=True)
class ClubAccess:
    club_id: UUID
    user_id: UUID
    role: Role
    epoch: UUID
    change_version: int


async def require_membership(session: AsyncSession, token_hash: bytes, club_id: UUID) -> ClubAccess:
    """Authenticate the token, check membership and read the club's version in one query."""
    result = await session.execute(ACCESS_QUERY, {"token_hash": token_hash, "club_id": club_id})
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError
    if row.epoch is None:
        raise ClubNotFoundError
    return ClubAccess(club_id, row.user_id, row.role, row.epoch, row.change_version)
