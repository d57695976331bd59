import asyncio

from sqlalchemy import select

from standboard.scheduler import run_scheduler
from tests.support.polling import TIMEOUT_SECONDS


async def test_shutdown_waits_for_running_job(context, monkeypatch):
    has_started, may_finish, has_finished = (asyncio.Event() for _ in range(3))

    async def run_job(_):
        has_started.set()
        await may_finish.wait()
        async with context.session_factory() as session:
            await session.execute(select(1))
        has_finished.set()

    monkeypatch.setattr("standboard.scheduler.SHUTDOWN_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    monkeypatch.setattr("standboard.scheduler.INTERVAL_SECONDS_BY_JOB", {run_job: 3600})

    async with run_scheduler(context):
        await has_started.wait()
        may_finish.set()

    assert has_finished.is_set()
