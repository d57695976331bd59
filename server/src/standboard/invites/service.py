import re
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.models import Club
from standboard.clubs.writes import ClubWrite, MemberWrite
from standboard.errors import GoneError, NotFoundError
from standboard.invites.models import Invite
from standboard.invites.schemas import InviteResponse

INVITE_LIFETIME = timedelta(days=14)
LANDING_PATH_PREFIX = "/join"
TOKEN_BYTE_COUNT = 16
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{22}")


class InviteNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("token matches no invite")


async def create_invite(write: MemberWrite) -> Invite:
    invite = Invite(
        club_id=write.club.id,
        token=secrets.token_urlsafe(TOKEN_BYTE_COUNT),
        created_by=write.user_id,
        expires_at=write.now + INVITE_LIFETIME,
    )
    write.session.add(invite)
    await write.session.flush()
    return invite


async def list_active_invites(session: AsyncSession, club_id: UUID, now: datetime) -> list[Invite]:
    invites = await session.scalars(
        select(Invite)
        .where(Invite.club_id == club_id, ~Invite.revoked, Invite.expires_at > now)
        .order_by(Invite.expires_at.desc(), Invite.id)
    )
    return list(invites)


async def revoke_invite(write: ClubWrite, invite_id: UUID) -> None:
    invite = await write.session.get(Invite, invite_id)
    if invite is None or invite.club_id != write.club.id:
        raise NotFoundError("inviteId matches no invite of this club")
    invite.revoked = True


async def get_invite_and_club(session: AsyncSession, token: str) -> tuple[Invite, Club]:
    """Look up `token`, whether or not its invite is still active."""
    if not TOKEN_PATTERN.fullmatch(token):
        raise InviteNotFoundError
    result = await session.execute(
        select(Invite, Club).join(Club).where(Invite.token == token, Club.deleted_at.is_(None)),
        execution_options={"populate_existing": True},
    )
    row = result.one_or_none()
    if row is None:
        raise InviteNotFoundError
    return row.Invite, row.Club


def require_active_invite(invite: Invite, now: datetime) -> None:
    if invite.revoked:
        raise GoneError("the invite has revoked=true", code="invite_revoked")
    if invite.expires_at <= now:
        raise GoneError(
            f"expiresAt={invite.expires_at.isoformat()} has passed", code="invite_expired"
        )


async def get_invite_club_name(session: AsyncSession, token: str, now: datetime) -> str:
    """Return the club's name, which is all that an active invite reveals."""
    invite, club = await get_invite_and_club(session, token)
    require_active_invite(invite, now)
    return club.name


def build_invite_response(invite: Invite, public_url: str) -> InviteResponse:
    return InviteResponse(
        id=invite.id,
        token=invite.token,
        url=f"{public_url}{LANDING_PATH_PREFIX}/{invite.token}",
        expires_at=invite.expires_at,
    )
