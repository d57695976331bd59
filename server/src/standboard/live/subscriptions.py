import asyncio
from enum import IntEnum
from uuid import UUID


class CloseCode(IntEnum):
    NORMAL = 1000
    TRY_AGAIN_LATER = 1013
    INVALID_MESSAGE = 4400
    UNAUTHORIZED = 4401
    NOT_FOUND = 4404


class Subscription:
    """One socket's view of a club. It keeps only the latest version, so publishing never waits."""

    def __init__(self, club_id: UUID, token_hash: bytes) -> None:
        self.club_id = club_id
        self.token_hash = token_hash
        self.version = 0
        self.close_code: CloseCode | None = None
        self._changed = asyncio.Event()

    def publish(self, version: int) -> None:
        self.version = version
        self._changed.set()

    def close(self, close_code: CloseCode) -> None:
        self.close_code = close_code
        self._changed.set()

    async def wait_for_change(self) -> None:
        await self._changed.wait()
        self._changed.clear()
