from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from standboard.clubs.access import ClubAccess
from standboard.logs.models import HuntLog
from standboard.logs.schemas import HuntLogResponse

PAGE_SIZE = 500


@dataclass(frozen=True)
class HuntLogPage:
    logs: list[HuntLogResponse]
    cursor: int


async def read_log_page(session: AsyncSession, access: ClubAccess, since: int) -> HuntLogPage:
    """Read about `PAGE_SIZE` logs after `since`. A page never splits the rows of one version."""
    is_changed = (HuntLog.club_id == access.club_id) & (HuntLog.version > since)
    last_version = await session.scalar(
        select(HuntLog.version)
        .where(is_changed)
        .order_by(HuntLog.version)
        .offset(PAGE_SIZE - 1)
        .limit(1)
    )
    cursor = last_version or access.change_version
    logs = await session.scalars(
        select(HuntLog)
        .where(is_changed, HuntLog.version <= cursor)
        .options(selectinload(HuntLog.photos))
    )
    return HuntLogPage([HuntLogResponse.model_validate(log) for log in logs], cursor)
