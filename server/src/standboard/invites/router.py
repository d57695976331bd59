from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from standboard.auth.dependencies import CurrentUserId
from standboard.clubs.dependencies import ReadAsAdmin, WriteAsAdmin
from standboard.dependencies import Context, CurrentTime, Session
from standboard.invites import app_links, join_requests, landing_page, queries, service
from standboard.invites.schemas import (
    InvitePreviewResponse,
    InviteResponse,
    InviteStatusResponse,
    JoinRequestResponse,
)

router = APIRouter(tags=["invites"])
router.include_router(app_links.router)
router.include_router(landing_page.router)

InviteId = Annotated[UUID, Path(alias="inviteId")]
RequestId = Annotated[UUID, Path(alias="requestId")]


@router.post("/clubs/{clubId}/invites", status_code=201)
async def create_invite(write: WriteAsAdmin, context: Context) -> InviteResponse:
    invite = await service.create_invite(write)
    return service.build_invite_response(invite, context.settings.public_url)


@router.get("/clubs/{clubId}/invites")
async def list_active_invites(
    access: ReadAsAdmin, session: Session, context: Context, now: CurrentTime
) -> list[InviteResponse]:
    return [
        service.build_invite_response(invite, context.settings.public_url)
        for invite in await service.list_active_invites(session, access.club_id, now)
    ]


@router.delete("/clubs/{clubId}/invites/{inviteId}", status_code=204)
async def revoke_invite(invite_id: InviteId, write: WriteAsAdmin) -> None:
    await service.revoke_invite(write, invite_id)


@router.get("/invites/{token}")
async def get_invite_preview(
    token: str, session: Session, now: CurrentTime
) -> InvitePreviewResponse:
    return InvitePreviewResponse(club_name=await service.get_invite_club_name(session, token, now))


@router.get("/invites/{token}/status")
async def get_invite_status(
    token: str, user_id: CurrentUserId, session: Session, now: CurrentTime
) -> InviteStatusResponse:
    return await join_requests.get_invite_status(session, token, user_id, now)


@router.post("/invites/{token}/join-requests", status_code=201)
async def create_join_request(
    token: str, user_id: CurrentUserId, session: Session, now: CurrentTime
) -> JoinRequestResponse:
    request_id = await join_requests.create_join_request(session, token, user_id, now)
    return await queries.read_join_request(session, request_id)


@router.get("/me/join-requests")
async def list_user_join_requests(
    user_id: CurrentUserId, session: Session, now: CurrentTime
) -> list[JoinRequestResponse]:
    return await queries.list_user_join_requests(session, user_id, now)


@router.post("/me/join-requests/{requestId}/cancel")
async def cancel_join_request(
    request_id: RequestId, user_id: CurrentUserId, session: Session, now: CurrentTime
) -> JoinRequestResponse:
    await join_requests.cancel_join_request(session, request_id, user_id, now)
    return await queries.read_join_request(session, request_id)


@router.get("/clubs/{clubId}/join-requests")
async def list_pending_join_requests(
    access: ReadAsAdmin, session: Session
) -> list[JoinRequestResponse]:
    return await queries.list_pending_join_requests(session, access.club_id)


@router.post("/clubs/{clubId}/join-requests/{requestId}/approve")
async def approve_join_request(request_id: RequestId, write: WriteAsAdmin) -> JoinRequestResponse:
    await join_requests.approve_join_request(write, request_id)
    return await queries.read_join_request(write.session, request_id)


@router.post("/clubs/{clubId}/join-requests/{requestId}/deny")
async def deny_join_request(request_id: RequestId, write: WriteAsAdmin) -> JoinRequestResponse:
    await join_requests.deny_join_request(write, request_id)
    return await queries.read_join_request(write.session, request_id)
