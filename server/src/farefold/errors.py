"""The errors that the API reports as `{"code", "detail"}`. The app maps `code` to user text."""

from typing import ClassVar, Literal

from pydantic import BaseModel

ErrorCode = Literal[
    "invalid_request",
    "invalid_credentials",
    "invalid_token",
    "invalid_code",
    "wrong_password",
    "weak_password",
    "forbidden",
    "not_found",
    "method_not_allowed",
    "stale_settings",
    "duplicate_pcc",
    "duplicate_email",
    "last_administrator",
    "invitation_accepted",
    "sub_agency_in_use",
    "limit_reached",
    "ticket_not_issued",
    "invalid_file",
    "invalid_image",
    "invalid_pdf",
    "too_large",
    "too_many_attempts",
    "email_limit_reached",
    "unavailable",
    "internal_error",
]


class ErrorResponse(BaseModel):
    code: ErrorCode
    detail: str


class FarefoldError(Exception):
    """A refused operation. `detail` is technical and is never logged."""

    status_code: ClassVar[int]
    default_code: ClassVar[ErrorCode]

    def __init__(self, detail: str, *, code: ErrorCode | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.code = code or self.default_code
        self.headers: dict[str, str] = {}


class UnauthorizedError(FarefoldError):
    status_code = 401
    default_code = "invalid_token"

    def __init__(self, detail: str, *, code: ErrorCode | None = None) -> None:
        super().__init__(detail, code=code)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(FarefoldError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(FarefoldError):
    status_code = 404
    default_code = "not_found"


class ConflictError(FarefoldError):
    status_code = 409
    default_code = "limit_reached"


class TooLargeError(FarefoldError):
    status_code = 413
    default_code = "too_large"


class InvalidRequestError(FarefoldError):
    status_code = 422
    default_code: ClassVar[ErrorCode] = "invalid_request"


class InvalidFileError(InvalidRequestError):
    default_code = "invalid_file"


class RateLimitError(FarefoldError):
    status_code = 429
    default_code = "too_many_attempts"

    def __init__(
        self, detail: str, *, retry_after_seconds: int, code: ErrorCode | None = None
    ) -> None:
        super().__init__(detail, code=code)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(FarefoldError):
    status_code = 503
    default_code = "unavailable"

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.headers["Retry-After"] = "5"
