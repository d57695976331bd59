from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from standboard.clubs.dependencies import ReadAsMember, WriteAsAdmin
from standboard.dependencies import Session
from standboard.stands import archiving, service
from standboard.stands.schemas import StandResponse

router = APIRouter(prefix="/clubs/{clubId}/stands/{standId}", tags=["stands"])

StandId = Annotated[UUID, Path(alias="standId")]


@router.get("")
async def get_stand(stand_id: StandId, access: ReadAsMember, session: Session) -> StandResponse:
    return StandResponse.model_validate(await service.get_stand(session, access.club_id, stand_id))


@router.post("/archive")
async def archive_stand(stand_id: StandId, write: WriteAsAdmin) -> StandResponse:
    return StandResponse.model_validate(await archiving.archive_stand(write, stand_id))


@router.post("/restore")
async def restore_stand(stand_id: StandId, write: WriteAsAdmin) -> StandResponse:
    stand = await service.set_stand_archived(write, stand_id, archived=False)
    return StandResponse.model_validate(stand)
