"""The API's error family. Every error response has the body `{code, detail}`."""


class ApiError(Exception):
    status_code: int
    default_code: str

    def __init__(self, detail: str, *, code: str | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.code = code or self.default_code


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class GoneError(ApiError):
    status_code = 410
    default_code = "gone"


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "invalid_input"


class RateLimitError(ApiError):
    status_code = 429
    default_code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "service_unavailable"
