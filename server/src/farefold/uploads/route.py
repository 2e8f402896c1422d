from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from starlette.formparsers import MultiPartParser

from farefold.auth.dependencies import get_sign_in_id

MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024

# With the default of 1 MB for each file, a queued email with many PDFs would stay in memory.
MultiPartParser.spool_max_size = 64 * 1024

_read_credentials = HTTPBearer()


class UploadRoute(APIRoute):
    """Verifies the access token first. FastAPI reads a body before it runs any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def verify_token_and_handle_request(request: Request) -> Response:
            if credentials := await _read_credentials(request):
                await get_sign_in_id(request, credentials)
            return await handle_request(request)

        return verify_token_and_handle_request
