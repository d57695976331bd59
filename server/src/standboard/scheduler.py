"""Runs the periodic jobs. Every worker runs all of them, so each job must be idempotent."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime

from apscheduler.events import EVENT_JOB_ERROR, EVENT_JOB_EXECUTED, EVENT_JOB_SUBMITTED
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from structlog.contextvars import bind_contextvars

from standboard.auth import jobs as auth_jobs
from standboard.check_ins import jobs as check_ins_jobs
from standboard.clubs import jobs as clubs_jobs
from standboard.context import AppContext, Job
from standboard.job_errors import suppress_job_error
from standboard.notifications import jobs as notifications_jobs
from standboard.photos import jobs as photos_jobs
from standboard.sync import jobs as sync_jobs
from standboard.users import jobs as users_jobs
from standboard.weather import jobs as weather_jobs

SHUTDOWN_TIMEOUT_SECONDS = 5

INTERVAL_SECONDS_BY_JOB = {
    **auth_jobs.INTERVAL_SECONDS_BY_JOB,
    **check_ins_jobs.INTERVAL_SECONDS_BY_JOB,
    **weather_jobs.INTERVAL_SECONDS_BY_JOB,
    **users_jobs.INTERVAL_SECONDS_BY_JOB,
    **clubs_jobs.INTERVAL_SECONDS_BY_JOB,
    **photos_jobs.INTERVAL_SECONDS_BY_JOB,
    **notifications_jobs.INTERVAL_SECONDS_BY_JOB,
    **sync_jobs.INTERVAL_SECONDS_BY_JOB,
}


async def run_job(job: Job, context: AppContext) -> None:
    bind_contextvars(job=job.__name__)
    with suppress_job_error():
        await job(context)


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            run_job,
            "interval",
            seconds=interval_seconds,
            args=[job, context],
            name=job.__name__,
            next_run_time=datetime.now(UTC),
        )
    return scheduler


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    """Run the jobs until the block exits, then wait for the running ones to finish."""
    scheduler = create_scheduler(context)
    running_jobs: asyncio.Queue[object] = asyncio.Queue()

    def finish_job(_: object) -> None:
        running_jobs.get_nowait()
        running_jobs.task_done()

    scheduler.add_listener(running_jobs.put_nowait, EVENT_JOB_SUBMITTED)
    scheduler.add_listener(finish_job, EVENT_JOB_EXECUTED | EVENT_JOB_ERROR)
    scheduler.start()
    try:
        yield
    finally:
        # `shutdown` cancels running jobs, and a cancelled delivery is sent a second time.
        scheduler.pause()
        with suppress(TimeoutError):
            await asyncio.wait_for(running_jobs.join(), SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
