"""Dependencies for the routes under /clubs/{clubId}."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from standboard.auth.dependencies import TokenHash
from standboard.clubs.access import ClubAccess, begin_member_write, require_membership
from standboard.clubs.writes import ADMIN_ROLES, MemberWrite, require_role
from standboard.dependencies import CurrentTime, Session

ClubId = Annotated[UUID, Path(alias="clubId")]


async def authorize_member_read(
    club_id: ClubId, token_hash: TokenHash, session: Session
) -> ClubAccess:
    return await require_membership(session, token_hash, club_id)


ReadAsMember = Annotated[ClubAccess, Depends(authorize_member_read)]


async def authorize_admin_read(access: ReadAsMember) -> ClubAccess:
    require_role(access.role, ADMIN_ROLES)
    return access


ReadAsAdmin = Annotated[ClubAccess, Depends(authorize_admin_read)]


async def authorize_member_write(
    club_id: ClubId, token_hash: TokenHash, session: Session, now: CurrentTime
) -> MemberWrite:
    return await begin_member_write(session, token_hash, club_id, now)


WriteAsMember = Annotated[MemberWrite, Depends(authorize_member_write)]


async def authorize_admin_write(write: WriteAsMember) -> MemberWrite:
    require_role(write.role, ADMIN_ROLES)
    return write


WriteAsAdmin = Annotated[MemberWrite, Depends(authorize_admin_write)]


async def authorize_owner_read(access: ReadAsMember) -> ClubAccess:
    require_role(access.role, ("owner",))
    return access


ReadAsOwner = Annotated[ClubAccess, Depends(authorize_owner_read)]


async def authorize_owner_write(write: WriteAsMember) -> MemberWrite:
    require_role(write.role, ("owner",))
    return write


WriteAsOwner = Annotated[MemberWrite, Depends(authorize_owner_write)]
