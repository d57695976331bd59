"""Inserts users and memberships directly, without the sign-in and invite flows."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from standboard.auth.schemas import TokenResponse
from standboard.auth.tokens import issue_token
from standboard.clubs.models import Membership, Role
from standboard.clubs.writes import ClubWrite
from standboard.users.models import User
from standboard.users.schemas import UserResponse


async def create_signed_in_user(
    session: AsyncSession, display_name: str, now: datetime, email: str | None = None
) -> TokenResponse:
    user = User(
        email=email or f"{uuid4().hex[:12]}@example.com", display_name=display_name, created_at=now
    )
    session.add(user)
    await session.flush()
    return sign_in_user(session, user, now)


def sign_in_user(session: AsyncSession, user: User, now: datetime) -> TokenResponse:
    token = issue_token(session, user.id, now)
    return TokenResponse(token=token, user=UserResponse.model_validate(user))


def add_membership(write: ClubWrite, user_id: UUID, role: Role) -> None:
    write.session.add(
        Membership(
            club_id=write.club.id,
            user_id=user_id,
            role=role,
            joined_at=write.now,
            version=write.version,
        )
    )
