"""Limits request bodies. Starlette's own limit answers in plain text and omits the limit."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_JSON_MEGABYTES = 8
# The largest file that a route accepts, plus its multipart encoding.
MAX_UPLOAD_MEGABYTES = 13
# Parsed JSON can be 30 times the size of its text. The largest valid batch has about 50,000.
MAX_JSON_DELIMITER_COUNT = 500_000
JSON_DELIMITERS = b"{[,"


def enforce_body_limit(byte_count: int, max_megabytes: int) -> None:
    if byte_count > max_megabytes * BYTES_PER_MEGABYTE:
        # FastAPI converts any other exception during body parsing to a 400.
        raise HTTPException(413, f"the request body exceeds max_size={max_megabytes} MB")


def enforce_delimiter_limit(delimiter_count: int) -> None:
    if delimiter_count > MAX_JSON_DELIMITER_COUNT:
        raise HTTPException(
            413, f"the JSON body exceeds max_delimiter_count={MAX_JSON_DELIMITER_COUNT}"
        )


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_json = "json" in headers.get("content-type", "").partition(";")[0].lower()
        max_megabytes = MAX_JSON_MEGABYTES if is_json else MAX_UPLOAD_MEGABYTES
        declared_byte_count = int(headers.get("content-length", 0))
        received_byte_count = delimiter_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count, delimiter_count
            enforce_body_limit(declared_byte_count, max_megabytes)
            message = await receive()
            chunk = message.get("body", b"")
            received_byte_count += len(chunk)
            enforce_body_limit(received_byte_count, max_megabytes)
            if is_json:
                delimiter_count += sum(map(chunk.count, JSON_DELIMITERS))
                enforce_delimiter_limit(delimiter_count)
            return message

        await self._app(scope, receive_within_limit, send)
