"""The token and membership check of reads and writes."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from standboard.auth.models import BearerToken
from standboard.auth.tokens import IS_CALLER_TOKEN, InvalidTokenError
from standboard.clubs.models import Club, Membership, Role
from standboard.clubs.writes import ClubNotFoundError, MemberWrite, build_lock_statement

IS_ACTIVE_MEMBERSHIP = and_(
    Membership.user_id == BearerToken.user_id, Membership.removed_at.is_(None)
)
IS_ACTIVE_CLUB = and_(Club.id == Membership.club_id, Club.deleted_at.is_(None))

# Built once, because every poll executes it.
ACCESS_QUERY = (
    select(BearerToken.user_id, Membership.role, Club.epoch, Club.change_version)
    .select_from(BearerToken)
    .outerjoin(Membership, and_(IS_ACTIVE_MEMBERSHIP, Membership.club_id == bindparam("club_id")))
    .outerjoin(Club, IS_ACTIVE_CLUB)
    .where(IS_CALLER_TOKEN)
)
# A request with an unknown token takes no lock.
MEMBER_LOCK_STATEMENT = build_lock_statement(exists().where(IS_CALLER_TOKEN))
VERSIONS_BY_TOKEN_QUERY = (
    select(BearerToken.token_hash, Club.id, Club.change_version)
    .select_from(BearerToken)
    .outerjoin(Membership, IS_ACTIVE_MEMBERSHIP)
    .outerjoin(Club, IS_ACTIVE_CLUB)
    .where(BearerToken.token_hash == any_(bindparam("token_hashes")))
)


@dataclass(frozen=True)
class ClubAccess:
    club_id: UUID
    user_id: UUID
    role: Role
    epoch: UUID
    change_version: int


async def require_membership(
    database: AsyncSession | AsyncConnection, token_hash: bytes, club_id: UUID
) -> ClubAccess:
    """Authenticate the token, check membership and read the club's version in one query."""
    result = await database.execute(ACCESS_QUERY, {"token_hash": token_hash, "club_id": club_id})
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError
    if row.epoch is None:
        raise ClubNotFoundError
    return ClubAccess(club_id, row.user_id, row.role, row.epoch, row.change_version)


async def begin_member_write(
    session: AsyncSession, token_hash: bytes, club_id: UUID, now: datetime
) -> MemberWrite:
    club = await session.scalar(
        MEMBER_LOCK_STATEMENT, {"token_hash": token_hash, "club_id": club_id}
    )
    # This statement runs after the lock is acquired, so it sees a concurrent removal.
    access = await require_membership(session, token_hash, club_id)
    if club is None:
        raise ClubNotFoundError
    return MemberWrite(session, club, now, access.user_id, access.role)


async def read_versions_by_token(
    session: AsyncSession, token_hashes: set[bytes]
) -> dict[bytes, dict[UUID, int]]:
    """Map each valid token to the version of every club that its user may read."""
    rows = await session.execute(VERSIONS_BY_TOKEN_QUERY, {"token_hashes": list(token_hashes)})
    versions_by_token: dict[bytes, dict[UUID, int]] = {}
    for token_hash, club_id, version in rows:
        versions_by_club = versions_by_token.setdefault(token_hash, {})
        if club_id is not None:
            versions_by_club[club_id] = version
    return versions_by_token
