from fastapi import APIRouter

from standboard.auth.dependencies import CurrentUserId
from standboard.clubs import boundaries, service
from standboard.clubs.dependencies import WriteAsAdmin
from standboard.clubs.schemas import (
    BoundaryRequest,
    BoundaryResponse,
    ClubCreateRequest,
    ClubResponse,
    ClubSummaryResponse,
)
from standboard.dependencies import CurrentTime, Session

router = APIRouter(prefix="/clubs", tags=["clubs"])


@router.get("")
async def list_clubs(user_id: CurrentUserId, session: Session) -> list[ClubSummaryResponse]:
    return await service.list_clubs(session, user_id)


@router.post("", status_code=201)
async def create_club(
    body: ClubCreateRequest, user_id: CurrentUserId, session: Session, now: CurrentTime
) -> ClubResponse:
    return ClubResponse.model_validate(await service.create_club(session, user_id, body, now))


@router.put("/{clubId}/boundary")
async def save_boundary(body: BoundaryRequest, write: WriteAsAdmin) -> BoundaryResponse:
    return BoundaryResponse.model_validate(await boundaries.save_boundary(write, body.ring))
