from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from standboard.dependencies import Session
from standboard.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: Session) -> HealthResponse:
    await session.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
