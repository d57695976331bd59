"""Reads the latest version in each synced table, so that a pull skips the unchanged tables."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.bookings.models import Booking
from standboard.check_ins.models import CheckIn
from standboard.clubs.models import Boundary, Club, Membership
from standboard.database import Base
from standboard.logs.models import HuntLog
from standboard.stands.models import Stand

SYNCED_MODELS = (Boundary, Membership, Stand, Booking, CheckIn, HuntLog)

# Built once, because every device of a club executes it after each commit.
VERSIONS_QUERY = select(
    Club,
    *(
        select(func.coalesce(func.max(model.version), 0))
        .where(model.club_id == Club.id)
        .scalar_subquery()
        for model in SYNCED_MODELS
    ),
).where(Club.id == bindparam("club_id"))


async def read_club_with_versions(
    session: AsyncSession, club_id: UUID
) -> tuple[Club, dict[type[Base], int]]:
    club, *versions = (await session.execute(VERSIONS_QUERY, {"club_id": club_id})).one()
    return club, dict(zip(SYNCED_MODELS, versions, strict=True))
