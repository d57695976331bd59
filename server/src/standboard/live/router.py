import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from standboard.auth.tokens import InvalidTokenError, hash_token
from standboard.check_ins.contact import record_contact
from standboard.clubs.access import require_membership
from standboard.clubs.writes import ClubNotFoundError
from standboard.context import AppContext
from standboard.dependencies import Context
from standboard.live.relay import VersionRelay
from standboard.live.schemas import SubscribeMessage, VersionMessage
from standboard.live.subscriptions import CloseCode, Subscription

SUBSCRIBE_TIMEOUT_SECONDS = 10

router = APIRouter(tags=["live"])


@router.websocket("/live")
async def stream_club_versions(websocket: WebSocket, context: Context) -> None:
    """Send a club's version on each commit. The token is a message, because URLs get logged."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await serve_subscription(websocket, context)
        if websocket.client_state is WebSocketState.CONNECTED:
            await websocket.close(close_code)


async def serve_subscription(websocket: WebSocket, context: AppContext) -> CloseCode:
    try:
        frame = await asyncio.wait_for(websocket.receive(), SUBSCRIBE_TIMEOUT_SECONDS)
        message = SubscribeMessage.model_validate_json(frame.get("text") or "")
    except (TimeoutError, ValidationError):
        return CloseCode.INVALID_MESSAGE

    token_hash = hash_token(message.token)
    try:
        async with context.session_factory.begin() as session:
            access = await require_membership(session, token_hash, message.club_id)
            await record_contact(session, access, context.adapters.clock.get_current_time())
    except InvalidTokenError:
        return CloseCode.UNAUTHORIZED
    except ClubNotFoundError:
        return CloseCode.NOT_FOUND
    except (OperationalError, PoolTimeoutError):
        return CloseCode.TRY_AGAIN_LATER

    relay: VersionRelay = websocket.app.state.version_relay
    with relay.subscribe(message.club_id, token_hash) as subscription:
        receiver = asyncio.create_task(close_on_disconnect(websocket, subscription))
        try:
            return await send_versions(websocket, subscription)
        finally:
            receiver.cancel()


async def send_versions(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    while True:
        await subscription.wait_for_change()
        if subscription.close_code is not None:
            return subscription.close_code
        message = VersionMessage(club_id=subscription.club_id, version=subscription.version)
        await websocket.send_text(message.model_dump_json(by_alias=True))


async def close_on_disconnect(websocket: WebSocket, subscription: Subscription) -> None:
    while websocket.client_state is WebSocketState.CONNECTED:
        await websocket.receive()
    subscription.close(CloseCode.NORMAL)
