"""Gives each request an id, which its log records and its response carry, and logs its outcome."""

import logging
import secrets
from time import perf_counter

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars, clear_contextvars

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_BYTE_COUNT = 8

logger = logging.getLogger(__name__)


def log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    route, client = scope.get("route"), scope.get("client")
    bind_contextvars(
        method=scope["method"],
        # The route's template, because paths and query strings hold tokens and coordinates.
        route=route.path if route else None,
        status=status_code,
        duration_ms=round(duration_seconds * 1000, 1),
        client_ip=client[0] if client else None,
    )
    logger.log(logging.WARNING if status_code >= 500 else logging.INFO, "Request finished")


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = secrets.token_hex(REQUEST_ID_BYTE_COUNT)
        # The id stays bound after this call, for uvicorn's record of an unhandled exception.
        clear_contextvars()
        bind_contextvars(request_id=request_id)
        start_seconds = perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            log_request(scope, status_code, perf_counter() - start_seconds)
