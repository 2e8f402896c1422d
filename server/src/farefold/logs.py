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
        return f"{line}\n{format_exception_chain(error)}" if error else line


def format_exception_chain(error: BaseException) -> str:
    """Return the stack and the type of `error` and of each of its causes."""
    return "".join(_format_exception(traceback.TracebackException.from_exception(error))).rstrip()


def _format_exception(exception: traceback.TracebackException) -> list[str]:
    error_type = exception.exc_type
    lines = [f"{error_type.__module__}.{error_type.__qualname__}\n", *exception.stack.format()]
    for cause in exception.exceptions or [exception.__cause__ or exception.__context__]:
        if cause:
            lines += ["Caused by ", *_format_exception(cause)]
    return lines


# At INFO, uvicorn logs the query strings of requests and WebSocket connections.
LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "farefold.logs.LogFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"farefold": {"level": "INFO"}},
}
