import secrets
from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.apple.identity import AppleIdentity, InvalidAppleCredentialError
from standboard.apple.models import AppleNonce
from standboard.auth.rate_limits import enforce_rate_limit
from standboard.auth.tokens import TOKEN_BYTE_COUNT, hash_token
from standboard.users.models import User
from standboard.users.service import get_or_create_user, upsert_user

NONCE_LIFETIME = timedelta(minutes=10)
MAX_NONCES_PER_CLIENT_IP = 60


async def issue_nonce(session: AsyncSession, client_ip: str, now: datetime) -> str:
    await enforce_rate_limit(
        session, AppleNonce.client_ip, client_ip, MAX_NONCES_PER_CLIENT_IP, now
    )
    nonce = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    session.add(AppleNonce(nonce_hash=hash_token(nonce), client_ip=client_ip, created_at=now))
    return nonce


async def redeem_nonce(session: AsyncSession, nonce: str, now: datetime) -> None:
    redeemed_hash = await session.scalar(
        update(AppleNonce)
        .where(
            AppleNonce.nonce_hash == hash_token(nonce),
            AppleNonce.used_at.is_(None),
            AppleNonce.created_at > now - NONCE_LIFETIME,
        )
        .values(used_at=now)
        .returning(AppleNonce.nonce_hash)
    )
    if redeemed_hash is None:
        raise InvalidAppleCredentialError("nonce is unknown, expired or already used")


async def get_or_create_apple_user(
    session: AsyncSession, identity: AppleIdentity, now: datetime
) -> User:
    """Find the account by the identity's subject, else by its verified e-mail, else create it."""
    linked_user_id = await session.scalar(
        select(User.id).where(User.auth_subject == identity.subject)
    )
    if linked_user_id is not None or identity.verified_email is None:
        return await upsert_user(session, User.auth_subject, identity.subject, now)

    user = await get_or_create_user(session, identity.verified_email, now)
    # An account keeps its first identity, whose address may have changed since it was linked.
    user.auth_subject = user.auth_subject or identity.subject
    return user
