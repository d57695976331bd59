from datetime import timedelta
from uuid import UUID

from standboard.clubs.writes import ClubWrite, MemberWrite
from standboard.invites.join_requests import create_join_request
from standboard.invites.models import Invite
from standboard.invites.service import create_invite, list_active_invites

INVITE_AGE = timedelta(days=2)
JOIN_REQUEST_AGE = timedelta(hours=3)


async def ensure_active_invite(write: ClubWrite) -> Invite:
    if invites := await list_active_invites(write.session, write.club.id, write.now):
        return invites[0]
    return await create_invite(
        MemberWrite(write.session, write.club, write.now - INVITE_AGE, write.club.owner_id, "owner")
    )


async def seed_join_request(write: ClubWrite, user_id: UUID) -> None:
    invite = await ensure_active_invite(write)
    await create_join_request(write.session, invite.token, user_id, write.now - JOIN_REQUEST_AGE)
