import hashlib
import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.auth.models import BearerToken
from standboard.errors import UnauthorizedError

TOKEN_BYTE_COUNT = 32

IS_CALLER_TOKEN = BearerToken.token_hash == bindparam("token_hash")
USER_ID_QUERY = select(BearerToken.user_id).where(IS_CALLER_TOKEN)


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("the bearer token is missing, unknown or revoked")


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def issue_token(session: AsyncSession, user_id: UUID, now: datetime) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    session.add(BearerToken(token_hash=hash_token(token), user_id=user_id, created_at=now))
    return token


async def authenticate_token(session: AsyncSession, token_hash: bytes) -> UUID:
    """Return the id of the token's user."""
    user_id = await session.scalar(USER_ID_QUERY, {"token_hash": token_hash})
    if user_id is None:
        raise InvalidTokenError
    return user_id


async def revoke_token(session: AsyncSession, token_hash: bytes) -> None:
    await session.execute(delete(BearerToken).where(BearerToken.token_hash == token_hash))
