"""The outermost layer of the application. It is plain ASGI because every request passes it."""

import logging
import secrets
import time

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from farefold.error_handlers import create_error_response
from farefold.logs import request_id

logger = logging.getLogger("farefold.requests")

COMMON_HEADERS = [(b"cache-control", b"no-store"), (b"x-content-type-options", b"nosniff")]


class RequestMiddleware:
    """Gives each request an id and a log line, and each response its common headers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        current_id = secrets.token_hex(8)
        request_id.set(current_id)
        is_response_replaced = False

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                id_header = (b"x-request-id", current_id.encode())
                message["headers"] = [*message["headers"], *COMMON_HEADERS, id_header]
                _log_request(scope, message["status"], time.perf_counter() - start_time)
            await send(message)

        async def send_with_json_errors(message: Message) -> None:
            nonlocal is_response_replaced
            if message.get("status") == 413 and _is_plain_text(message):
                is_response_replaced = True
                response = create_error_response(413, "too_large", "the request body is too large")
                await response(scope, receive, send_with_headers)
            elif not is_response_replaced:
                await send_with_headers(message)

        try:
            await self.app(scope, receive, send_with_json_errors)
        except Exception:
            # Starlette has sent the 500 response, and raises again for the exception to be logged.
            logger.exception("unhandled exception")


def _is_plain_text(message: Message) -> bool:
    # Starlette's body size limit responds without calling the exception handlers.
    return Headers(raw=message["headers"]).get("content-type", "").startswith("text/plain")


def _log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    # The route's template is logged because the path is the client's text.
    route_path = getattr(scope.get("route"), "path", "-")
    logger.info(
        "%s %s %d %.1f ms", scope["method"], route_path, status_code, duration_seconds * 1e3
    )
