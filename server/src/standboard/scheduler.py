"""Runs the periodic jobs. Every worker runs all of them, so each job must be idempotent."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from standboard.auth.jobs import delete_expired_codes
from standboard.context import AppContext

Job = Callable[[AppContext], Awaitable[None]]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    delete_expired_codes: 600,
}


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            job,
            "interval",
            seconds=interval_seconds,
            args=[context],
            next_run_time=datetime.now(UTC),
        )
    return scheduler
