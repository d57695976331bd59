from typing import Annotated

from fastapi import APIRouter, Query

from standboard.auth.dependencies import CurrentUserId
from standboard.clubs import boundaries, service
from standboard.clubs.dependencies import WriteAsAdmin, WriteAsOwner
from standboard.clubs.schemas import (
    BoundaryRequest,
    BoundaryResponse,
    ClubCreateRequest,
    ClubResponse,
    ClubSummaryResponse,
    ClubUpdateRequest,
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


@router.patch("/{clubId}")
async def update_club(body: ClubUpdateRequest, write: WriteAsAdmin) -> ClubResponse:
    service.update_club(write, body)
    return ClubResponse.model_validate(write.club)


@router.delete("/{clubId}", status_code=204)
async def delete_club(
    name: Annotated[str, Query(description="The club's name, as confirmation")], write: WriteAsOwner
) -> None:
    service.delete_club(write, name)


@router.put("/{clubId}/boundary")
async def save_boundary(body: BoundaryRequest, write: WriteAsAdmin) -> BoundaryResponse:
    return BoundaryResponse.model_validate(await boundaries.save_boundary(write, body.ring))
