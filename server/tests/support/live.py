import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.polling import TIMEOUT_SECONDS


def open_socket(port):
    return connect(f"ws://127.0.0.1:{port}/live", proxy=None, open_timeout=TIMEOUT_SECONDS)


@asynccontextmanager
async def open_subscription(port, actor, **overrides):
    async with open_socket(port) as socket:
        await socket.send(json.dumps({"token": actor.token, "clubId": actor.club_id, **overrides}))
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code
