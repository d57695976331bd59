"""Relays club versions to the sockets of one worker."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy.exc import SQLAlchemyError

from standboard.clubs.access import read_versions_by_token
from standboard.database import SessionFactory
from standboard.live.subscriptions import CloseCode, Subscription

RETRY_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class VersionRelay:
    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._subscriptions_by_club: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self._stale_subscriptions: set[Subscription] = set()
        self._has_work = asyncio.Event()

    @contextmanager
    def subscribe(self, club_id: UUID, token_hash: bytes) -> Iterator[Subscription]:
        subscription = Subscription(club_id, token_hash)
        club_subscriptions = self._subscriptions_by_club[club_id]
        club_subscriptions.add(subscription)
        self._invalidate({subscription})
        try:
            yield subscription
        finally:
            club_subscriptions.remove(subscription)
            if not club_subscriptions:
                del self._subscriptions_by_club[club_id]

    def invalidate_club(self, club_id: UUID) -> None:
        if club_id in self._subscriptions_by_club:
            self._invalidate(self._subscriptions_by_club[club_id])

    def invalidate_all(self) -> None:
        for subscriptions in self._subscriptions_by_club.values():
            self._invalidate(subscriptions)

    async def run(self) -> None:
        """Refresh stale subscriptions until cancelled. A burst of commits shares one query."""
        while True:
            await self._has_work.wait()
            self._has_work.clear()
            subscriptions, self._stale_subscriptions = self._stale_subscriptions, set()
            try:
                await self._refresh(subscriptions)
            except SQLAlchemyError as error:
                logger.warning("Live refresh failed: error_type=%s", type(error).__name__)
                self._invalidate(subscriptions)
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    def _invalidate(self, subscriptions: set[Subscription]) -> None:
        self._stale_subscriptions |= subscriptions
        self._has_work.set()

    async def _refresh(self, subscriptions: set[Subscription]) -> None:
        # A rollback would make psycopg discard the connection's prepared statements.
        async with self._session_factory.begin() as session:
            versions_by_token = await read_versions_by_token(
                session, {subscription.token_hash for subscription in subscriptions}
            )
        for subscription in subscriptions:
            versions_by_club = versions_by_token.get(subscription.token_hash)
            if versions_by_club is None:
                subscription.close(CloseCode.UNAUTHORIZED)
            elif (version := versions_by_club.get(subscription.club_id)) is None:
                subscription.close(CloseCode.NOT_FOUND)
            elif version != subscription.version:
                subscription.publish(version)
