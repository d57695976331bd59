"""Receives PostgreSQL's commit notifications on one dedicated connection per worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg
from psycopg import sql

from standboard.clubs.writes import CLUB_CHANGES_CHANNEL
from standboard.context import AppContext
from standboard.database import CONNECT_TIMEOUT_SECONDS
from standboard.live.relay import RETRY_DELAY_SECONDS, VersionRelay

# Revoking a token is not a club write, so no notification announces it.
ACCESS_CHECK_INTERVAL_SECONDS = 30
KEEPALIVE_INTERVAL_SECONDS = 10

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_version_relay(context: AppContext) -> AsyncIterator[VersionRelay]:
    """Yield a relay that receives every club commit until the block exits."""
    relay = VersionRelay(context.session_factory)
    tasks = [
        asyncio.create_task(relay.run()),
        asyncio.create_task(listen_for_commits(context.settings.database_url, relay)),
    ]
    try:
        yield relay
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


async def listen_for_commits(database_url: str, relay: VersionRelay) -> None:
    """Forward notifications to `relay` until cancelled, and reconnect after a failure."""
    while True:
        try:
            await forward_notifications(database_url, relay)
        except psycopg.Error as error:
            logger.warning("LISTEN connection failed: error_type=%s", type(error).__name__)
        await asyncio.sleep(RETRY_DELAY_SECONDS)


async def forward_notifications(database_url: str, relay: VersionRelay) -> None:
    async with await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # The connection only receives, so only TCP keepalives detect a lost server.
        keepalives_idle=KEEPALIVE_INTERVAL_SECONDS,
        keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CLUB_CHANGES_CHANNEL)))
        # Notifications that were sent before LISTEN are lost.
        relay.invalidate_all()
        while True:
            async for notification in connection.notifies(timeout=ACCESS_CHECK_INTERVAL_SECONDS):
                relay.invalidate_club(UUID(notification.payload))
            relay.invalidate_all()
