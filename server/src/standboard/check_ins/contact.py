"""Maintains `last_contact_at` without adding work to a poll or to other operations."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import and_, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.check_ins.models import IS_UNRESOLVED, CheckIn
from standboard.clubs.access import ClubAccess
from standboard.clubs.writes import ClubWrite, begin_club_write
from standboard.sync.models import OperationResult

# Each update makes every device of the club pull, and a weak signal reconnects often.
MIN_UPDATE_INTERVAL = timedelta(minutes=5)


async def record_contact(session: AsyncSession, access: ClubAccess, now: datetime) -> None:
    """Record on the member's unresolved check-ins that the member's app connected."""
    is_outdated = and_(
        IS_UNRESOLVED,
        CheckIn.club_id == access.club_id,
        CheckIn.user_id == access.user_id,
        CheckIn.last_contact_at <= now - MIN_UPDATE_INTERVAL,
    )
    if await session.scalar(select(exists().where(is_outdated))):
        write = await begin_club_write(session, access.club_id, now)
        await session.execute(
            update(CheckIn).where(is_outdated).values(last_contact_at=now, version=write.version)
        )


async def update_contact_from_operations(write: ClubWrite, check_ins: Sequence[CheckIn]) -> None:
    """Advance the last contact of `check_ins` to their hunters' latest synced operation."""
    rows = await write.session.execute(
        select(OperationResult.user_id, func.max(OperationResult.created_at).label("synced_at"))
        .where(
            OperationResult.user_id.in_({check_in.user_id for check_in in check_ins}),
            OperationResult.club_id == write.club.id,
        )
        .group_by(OperationResult.user_id)
    )
    synced_at_by_user_id = {row.user_id: row.synced_at for row in rows}
    for check_in in check_ins:
        synced_at = synced_at_by_user_id.get(check_in.user_id)
        if synced_at is not None and synced_at > check_in.last_contact_at:
            check_in.last_contact_at = synced_at
            check_in.version = write.version
