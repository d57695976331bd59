from fastapi import APIRouter

from dev.adapters import Fakes
from standboard.dependencies import Context
from standboard.scheduler import INTERVAL_SECONDS_BY_JOB
from standboard.schemas import ApiModel, Instant

router = APIRouter()


class ClockRequest(ApiModel):
    time: Instant
    is_frozen: bool = False


@router.put("/clock", status_code=204)
async def set_clock(body: ClockRequest, fakes: Fakes) -> None:
    if body.is_frozen:
        fakes.clock.set_time(body.time)
    else:
        fakes.clock.run_from_time(body.time)


@router.post("/job-runs", status_code=204)
async def run_jobs(context: Context) -> None:
    for job in INTERVAL_SECONDS_BY_JOB:
        await job(context)
