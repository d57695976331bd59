"""Devices that save logs continuously and retry each failed batch, as the app's outbox does."""

import asyncio
from contextlib import asynccontextmanager

import httpx

from tests.support.actors import build_operation
from tests.support.logs import build_past_log
from tests.support.polling import wait_until
from tests.support.responses import get_error

DEVICE_COUNT = 4
BATCH_SIZE = 2


class SyncLoad:
    def __init__(self, actor, stand):
        self.acknowledged_log_ids = set()
        # Each is a status code with an error code, or "connection_lost".
        self.failures = set()
        self.is_running = True
        self._actor = actor
        self._stand = stand

    async def run_device(self):
        while self.is_running:
            await self._save_logs([build_past_log(self._stand) for _ in range(BATCH_SIZE)])

    async def wait_for_acknowledgements(self):
        """Wait for more acknowledgements than the requests in flight can account for."""
        min_count = len(self.acknowledged_log_ids) + 2 * DEVICE_COUNT * BATCH_SIZE
        await wait_until(lambda: len(self.acknowledged_log_ids) >= min_count)

    async def _save_logs(self, logs):
        operations = [build_operation("log.save", log) for log in logs]
        results = await wait_until(lambda: self._send_batch(operations))
        # If a log were stored without its result, the retry would be rejected as a stale update.
        assert [result["status"] for result in results] == ["applied"] * BATCH_SIZE
        self.acknowledged_log_ids.update(log["id"] for log in logs)

    async def _send_batch(self, operations):
        try:
            response = await self._actor.post_operations(operations)
            return response.raise_for_status().json()["results"]
        except httpx.HTTPStatusError as error:
            self.failures.add(get_error(error.response))
        except (httpx.NetworkError, httpx.RemoteProtocolError):
            self.failures.add("connection_lost")


@asynccontextmanager
async def run_sync_load(actor, stand):
    """Run the load from before the block until after it, when it must make progress again."""
    load = SyncLoad(actor, stand)
    async with asyncio.TaskGroup() as task_group:
        for _ in range(DEVICE_COUNT):
            task_group.create_task(load.run_device())
        await load.wait_for_acknowledgements()
        yield load
        await load.wait_for_acknowledgements()
        load.is_running = False


async def pull_log_ids(actor):
    log_ids = set()
    page = {"hasMore": True, "logsCursor": 0}
    while page["hasMore"]:
        page = await actor.pull_changes(logsSince=page["logsCursor"])
        log_ids.update(log["id"] for log in page["logs"])
    return log_ids
