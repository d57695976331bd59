"""Registers device tokens, and deletes those that the push gateway reports as dead."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.auth.models import BearerToken
from standboard.auth.tokens import InvalidTokenError
from standboard.database import SessionFactory
from standboard.notifications.models import DeviceToken
from standboard.notifications.push import MAX_PUSH_BATCH_SIZE, Push, PushGateway, PushResult
from standboard.notifications.schemas import DeviceTokenRequest


async def save_device_token(
    session: AsyncSession, token_hash: bytes, request: DeviceTokenRequest, now: datetime
) -> None:
    """Make `request.token` the only device token of a bearer token, whoever held it before."""
    # The row lock serializes this with a concurrent sign-out.
    bearer_token = await session.get(BearerToken, token_hash, with_for_update=True)
    if bearer_token is None:
        raise InvalidTokenError
    await session.execute(
        delete(DeviceToken).where(
            DeviceToken.bearer_token_hash == token_hash, DeviceToken.token != request.token
        )
    )
    values = {
        "user_id": bearer_token.user_id,
        "bearer_token_hash": token_hash,
        "platform": request.platform,
        "updated_at": now,
    }
    await session.execute(
        insert(DeviceToken)
        .values(token=request.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )


async def delete_device_token(session: AsyncSession, token_hash: bytes) -> None:
    await session.execute(delete(DeviceToken).where(DeviceToken.bearer_token_hash == token_hash))


async def send_pushes(
    session_factory: SessionFactory, gateway: PushGateway, pushes: Sequence[Push]
) -> list[PushResult]:
    results: list[PushResult] = []
    for start_index in range(0, len(pushes), MAX_PUSH_BATCH_SIZE):
        results += await gateway.send(pushes[start_index : start_index + MAX_PUSH_BATCH_SIZE])

    dead_tokens = [
        push.token for push, result in zip(pushes, results, strict=True) if result == "dead_token"
    ]
    if dead_tokens:
        async with session_factory.begin() as session:
            await session.execute(delete(DeviceToken).where(DeviceToken.token.in_(dead_tokens)))
    return results
