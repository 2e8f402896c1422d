"""Log configuration. Logs hold no names, tokens, query strings or bodies."""

import logging
import time
import traceback
from contextvars import ContextVar
from typing import Any

request_id: ContextVar[str] = ContextVar("request_id", default="-")


class LogFormatter(logging.Formatter):
    """Adds the request id, and omits exception messages, which can quote request data."""

    def format(self, record: logging.LogRecord) -> str:
        timestamp = time.strftime("%Y-%m-%dT%H:%M:%SZ", time.gmtime(record.created))
        line = (
            f"{timestamp} {record.levelname} {request_id.get()} {record.name}: "
            f"{record.getMessage()}"
        )
        error = record.exc_info[1] if record.exc_info else None
        return f"{line}\n{_format_exception_chain(error)}" if error else line


def _format_exception_chain(error: BaseException) -> str:
    """Return the type and the stack of `error` and of each of its causes."""
    errors = [error]
    for current in errors:
        members = current.exceptions if isinstance(current, BaseExceptionGroup) else ()
        for cause in (*members, current.__cause__ or current.__context__):
            if cause and cause not in errors:
                errors.append(cause)
    return "Caused by ".join(map(_format_exception, errors)).rstrip()


def _format_exception(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__module__}.{type(error).__qualname__}\n{stack}"


# At INFO, uvicorn logs the query strings of requests and WebSocket connections.
LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "farefold.logs.LogFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"farefold": {"level": "INFO"}},
}
