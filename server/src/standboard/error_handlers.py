"""Converts every exception into an `ErrorResponse`."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from structlog.contextvars import bind_contextvars, get_contextvars

from standboard.errors import ApiError, PayloadTooLargeError, ServiceUnavailableError
from standboard.request_log import REQUEST_ID_HEADER

MAX_REPORTED_ERROR_COUNT = 5
MAX_MESSAGE_LENGTH = 200

# With `model`, FastAPI would document errors under each route's own media type, such as JPEG.
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"content": ERROR_CONTENT, "description": "The request was refused"},
    503: {"content": ERROR_CONTENT, "description": "A dependency is unavailable"},
}

ERROR_CODE_BY_STATUS = {
    # The app erases a club on `not_found`, so an unknown route must have a different code.
    404: "unknown_route",
    413: PayloadTooLargeError.default_code,
}


def build_error_response(status_code: int, code: str, detail: str) -> JSONResponse:
    bind_contextvars(error_code=code)
    return JSONResponse({"code": code, "detail": detail}, status_code)


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg'][:MAX_MESSAGE_LENGTH]}"
        for error in errors[:MAX_REPORTED_ERROR_COUNT]
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        # The detail of any other error can quote the request, so it stays out of the log.
        if isinstance(error, ServiceUnavailableError):
            bind_contextvars(error_detail=error.detail)
        return build_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(422, "invalid_input", format_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_STATUS.get(
            error.status_code, HTTPStatus(error.status_code).name.lower()
        )
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        bind_contextvars(error_detail=f"error_type={type(error.__cause__ or error).__name__}")
        return build_error_response(503, "database_unavailable", "the database is unavailable")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        response = build_error_response(500, "internal_error", "the request failed unexpectedly")
        # Starlette sends this response from outside every middleware.
        response.headers[REQUEST_ID_HEADER] = get_contextvars()["request_id"]
        return response
