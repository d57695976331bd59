import socket
from asyncio import create_task
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_app(app, port=0):
    """Serve an ASGI app on a loopback port, by default a free one, and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    # The socket already listens, so a request made before the server has started only waits.
    with socket.create_server(("127.0.0.1", port)) as listener:
        task = create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
