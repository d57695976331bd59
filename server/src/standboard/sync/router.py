from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from standboard.auth.dependencies import TokenHash
from standboard.clubs.access import begin_member_write, require_membership
from standboard.dependencies import CurrentTime, Session
from standboard.sync.changes import read_changes
from standboard.sync.schemas import ChangesResponse, SyncRequest, SyncResponse
from standboard.sync.service import apply_operations

router = APIRouter(tags=["sync"])

MAX_CURSOR = 2**53 - 1


@router.post("/sync")
async def sync_operations(
    body: SyncRequest, token_hash: TokenHash, session: Session, now: CurrentTime
) -> SyncResponse:
    write = await begin_member_write(session, token_hash, body.club_id, now)
    return SyncResponse(results=await apply_operations(write, body.operations))


@router.get("/changes")
async def get_changes(
    club_id: Annotated[UUID, Query(alias="clubId")],
    token_hash: TokenHash,
    session: Session,
    now: CurrentTime,
    response: Response,
    since: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0,
    logs_since: Annotated[int, Query(alias="logsSince", ge=0, le=MAX_CURSOR)] = 0,
) -> ChangesResponse:
    # A cached response would lack later commits, and would outlive the membership on the phone.
    response.headers["Cache-Control"] = "private, no-store"
    # One snapshot for the cursor and all rows: a concurrent commit is included whole or not at all.
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    # The connection skips the ORM's overhead on the only query of most polls.
    access = await require_membership(connection, token_hash, club_id)
    return await read_changes(session, access, since, logs_since, now)
