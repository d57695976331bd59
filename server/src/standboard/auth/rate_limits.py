"""Hourly limits on the rows that anonymous requests create."""

from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from standboard.errors import RateLimitError

RATE_LIMIT_WINDOW = timedelta(hours=1)


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]


async def enforce_rate_limit(
    session: AsyncSession,
    column: InstrumentedAttribute[str],
    value: str,
    max_count: int,
    now: datetime,
) -> None:
    """Raise if `max_count` rows with `value` in `column` have a `created_at` in the last hour."""
    # The advisory lock serializes concurrent requests, so each one counts its predecessors.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(value, 0))))
    is_recent = column.table.c.created_at > now - RATE_LIMIT_WINDOW
    result = await session.scalars(select(func.count()).where(column == value, is_recent))
    if result.one() >= max_count:
        raise RateLimitError(f"{column.key} reached the limit of {max_count} requests per hour")
