"""Join request rules. Each action is idempotent, so a client can retry after a lost response."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.writes import ClubWrite, MemberWrite, begin_club_write
from standboard.errors import ConflictError, NotFoundError, RateLimitError
from standboard.invites.models import JoinRequest, JoinRequestStatus
from standboard.invites.schemas import InviteStatusResponse
from standboard.invites.service import get_invite_and_club, require_active_invite
from standboard.members.service import add_member, find_active_membership
from standboard.notifications.events import IS_ADMIN, NotificationEvent, notify_members, notify_user
from standboard.users.models import User

# Every new request notifies the admins, so one user's requests to one club are limited.
MAX_REQUEST_COUNT = 5
RATE_LIMIT_WINDOW = timedelta(days=1)


async def get_join_request(
    session: AsyncSession, request_id: UUID, access_condition: ColumnElement[bool]
) -> JoinRequest:
    """Return the request and lock its row, which serializes a decision and a cancellation."""
    request = await session.scalar(
        select(JoinRequest).where(JoinRequest.id == request_id, access_condition).with_for_update()
    )
    if request is None:
        raise NotFoundError("requestId matches no join request")
    return request


async def find_pending_request_id(
    session: AsyncSession, club_id: UUID, user_id: UUID
) -> UUID | None:
    request_ids = await session.scalars(
        select(JoinRequest.id).filter_by(club_id=club_id, user_id=user_id, status="pending")
    )
    return request_ids.one_or_none()


async def get_invite_status(
    session: AsyncSession, token: str, user_id: UUID, now: datetime
) -> InviteStatusResponse:
    """Membership and a pending request take precedence over the invite's expiry or revocation."""
    invite, club = await get_invite_and_club(session, token)
    if await find_active_membership(session, club.id, user_id):
        return InviteStatusResponse(club_name=club.name, status="already_member", club_id=club.id)
    if request_id := await find_pending_request_id(session, club.id, user_id):
        return InviteStatusResponse(
            club_name=club.name, status="already_requested", join_request_id=request_id
        )
    require_active_invite(invite, now)
    return InviteStatusResponse(club_name=club.name, status="available")


async def enforce_request_limit(write: ClubWrite, user_id: UUID) -> None:
    result = await write.session.scalars(
        select(func.count()).where(
            JoinRequest.club_id == write.club.id,
            JoinRequest.user_id == user_id,
            JoinRequest.created_at > write.now - RATE_LIMIT_WINDOW,
        )
    )
    if result.one() >= MAX_REQUEST_COUNT:
        raise RateLimitError(
            f"the user sent max_request_count={MAX_REQUEST_COUNT} requests to this club in one day"
        )


async def create_join_request(
    session: AsyncSession, token: str, user_id: UUID, now: datetime
) -> UUID:
    """Create a request and notify the admins, unless one is pending. Return the request's id."""
    invite, club = await get_invite_and_club(session, token)
    write = await begin_club_write(session, club.id, now)
    # This runs under the club lock, so it sees a concurrent revocation, request or approval.
    invite_status = await get_invite_status(session, token, user_id, now)
    if invite_status.status == "already_member":
        raise ConflictError("the user is a member of this club", code="already_member")
    if invite_status.join_request_id is not None:
        return invite_status.join_request_id

    await enforce_request_limit(write, user_id)
    request = JoinRequest(club_id=club.id, user_id=user_id, invite_id=invite.id, created_at=now)
    session.add(request)
    await session.flush()
    await notify_members(write, NotificationEvent("join_request", actor_id=user_id), IS_ADMIN)
    return request.id


def close_join_request(
    request: JoinRequest, status: JoinRequestStatus, user_id: UUID, now: datetime
) -> bool:
    """Set a pending request's final `status`. Return False if it already has that status."""
    if request.status == status:
        return False
    if request.status != "pending":
        raise ConflictError(
            f"requestId={request.id} has status={request.status}", code="request_not_pending"
        )
    request.status = status
    request.decided_by = user_id
    request.decided_at = now
    return True


async def approve_join_request(write: MemberWrite, request_id: UUID) -> None:
    """Add the requester. A `club_full` error rolls back, so the request stays pending."""
    session = write.session
    # The shared lock waits for a concurrent rename or account deletion. A repeated approval skips
    # it, because those transactions lock the clubs of a member after the user's row.
    await session.execute(
        select(User.id)
        .join(JoinRequest, JoinRequest.user_id == User.id)
        .where(JoinRequest.id == request_id, JoinRequest.status == "pending")
        .with_for_update(read=True, of=User)
    )
    request = await get_join_request(session, request_id, JoinRequest.club_id == write.club.id)
    if close_join_request(request, "approved", write.user_id, write.now):
        await add_member(write, request.user_id)
        notify_user(write, NotificationEvent("request_approved"), request.user_id)


async def deny_join_request(write: MemberWrite, request_id: UUID) -> None:
    request = await get_join_request(
        write.session, request_id, JoinRequest.club_id == write.club.id
    )
    close_join_request(request, "denied", write.user_id, write.now)


async def cancel_join_request(
    session: AsyncSession, request_id: UUID, user_id: UUID, now: datetime
) -> None:
    request = await get_join_request(session, request_id, JoinRequest.user_id == user_id)
    close_join_request(request, "cancelled", user_id, now)


async def cancel_pending_join_requests(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await session.execute(
        update(JoinRequest)
        .filter_by(user_id=user_id, status="pending")
        .values(status="cancelled", decided_by=user_id, decided_at=now)
    )
