"""Converts every exception to the one error body, `{"code", "detail"}`."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from farefold.errors import ErrorCode, FarefoldError, UnavailableError
from farefold.fields import describe_validation_errors

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES: dict[int, ErrorCode] = {
    401: "invalid_token",
    404: "not_found",
    405: "method_not_allowed",
    413: "too_large",
}


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(FarefoldError)(_handle_refusal)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(exc.OperationalError)(_handle_unavailable_database)
    app.exception_handler(exc.TimeoutError)(_handle_unavailable_database)
    app.exception_handler(Exception)(_handle_unexpected_error)


def create_error_response(
    status_code: int, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code, headers)


async def _handle_refusal(_request: Request, error: FarefoldError) -> JSONResponse:
    return create_error_response(error.status_code, error.code, error.detail, error.headers)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    return create_error_response(422, "invalid_request", describe_validation_errors(error.errors()))


async def _handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI reports a failed write to an upload's temporary file as a malformed body.
    if isinstance(error.__cause__, OSError):
        logger.error("temporary file not written: %s", error.__cause__.strerror)
        return await _handle_refusal(request, UnavailableError("the upload cannot be buffered"))
    code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
    return create_error_response(error.status_code, code, error.detail, error.headers)


async def _handle_unavailable_database(
    request: Request, error: exc.SQLAlchemyError
) -> JSONResponse:
    logger.error("database unavailable: %s", error.__cause__ or error)
    return await _handle_refusal(request, UnavailableError("the database is unavailable"))


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return create_error_response(
        500, "internal_error", "unexpected error; the log has it under the X-Request-ID header"
    )
