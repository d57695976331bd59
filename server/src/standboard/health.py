from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from standboard.dependencies import Session
from standboard.schemas import ApiModel, ErrorResponse

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


# `model` also defines the schema to which the error responses of all routes refer.
@router.get("/health", responses={503: {"model": ErrorResponse}})
async def get_health(session: Session) -> HealthResponse:
    await session.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
