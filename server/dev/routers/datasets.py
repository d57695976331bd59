from dataclasses import replace
from random import Random

from fastapi import APIRouter

from dev.datasets.club import Dataset, create_dataset
from dev.datasets.sizes import SIZES, SizeName
from standboard.dependencies import Context, CurrentTime, Session
from standboard.schemas import ApiModel

router = APIRouter()


class DatasetRequest(ApiModel):
    seed: int
    size: SizeName
    has_logs: bool = True


@router.post("/datasets")
async def create_dataset_club(
    body: DatasetRequest, session: Session, now: CurrentTime, context: Context
) -> Dataset:
    size = SIZES[body.size] if body.has_logs else replace(SIZES[body.size], log_count=0)
    return await create_dataset(session, Random(body.seed), size, now, context.settings.media_url)
