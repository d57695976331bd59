from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from standboard.clubs.dependencies import WriteAsAdmin, WriteAsMember, WriteAsOwner
from standboard.clubs.schemas import ClubResponse
from standboard.members import service
from standboard.members.schemas import MemberUpdateRequest, OwnershipTransferRequest

router = APIRouter(prefix="/clubs/{clubId}", tags=["members"])

UserId = Annotated[UUID, Path(alias="userId")]


@router.patch("/members/{userId}", status_code=204)
async def change_role(user_id: UserId, body: MemberUpdateRequest, write: WriteAsAdmin) -> None:
    await service.change_role(write, user_id, body.role)


@router.delete("/members/{userId}", status_code=204)
async def remove_member(user_id: UserId, write: WriteAsAdmin) -> None:
    await service.remove_member(write, user_id)


@router.post("/leave", status_code=204)
async def leave_club(write: WriteAsMember) -> None:
    await service.remove_member(write, write.user_id)


@router.post("/transfer")
async def transfer_ownership(body: OwnershipTransferRequest, write: WriteAsOwner) -> ClubResponse:
    await service.transfer_ownership(write, body.user_id)
    return ClubResponse.model_validate(write.club)
