import asyncio
from io import BytesIO
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.requests import ClientDisconnect

from farefold.auth.dependencies import Administrator
from farefold.capacity import PayloadBudgetDependency
from farefold.dependencies import DatabaseDependency
from farefold.errors import UnavailableError
from farefold.fields import Id, Line
from farefold.imports import keys, logs, service
from farefold.imports.schemas import (
    CreatedImportKey,
    ImportKey,
    ImportKeyCreate,
    ImportOverview,
    ImportResult,
)

MAX_FILE_BYTES = 10 * 1024 * 1024
RECEIVE_TIMEOUT_SECONDS = 120
FILE_REQUEST_BODY = {
    "description": "One JSON, Amadeus AIR, Galileo MIR or Sabre IUR file.",
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}

router = APIRouter(tags=["imports"])
_import_key_scheme = HTTPBearer(scheme_name="ImportKey")


def authenticate_import_key(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(_import_key_scheme)],
    database: DatabaseDependency,
) -> str:
    return keys.authenticate_key(database, credentials.credentials)


@router.post(
    "/imports", max_body_size=MAX_FILE_BYTES, openapi_extra={"requestBody": FILE_REQUEST_BODY}
)
async def import_file(
    request: Request,
    agency_id: Annotated[str, Depends(authenticate_import_key)],
    database: DatabaseDependency,
    budget: PayloadBudgetDependency,
    file_name: Line = "",
) -> ImportResult:
    # The body is read here, after authentication, and not as a parameter, which is read before it.
    declared_bytes = int(request.headers.get("content-length", MAX_FILE_BYTES))
    async with budget.reserve(min(declared_bytes, MAX_FILE_BYTES)):
        with await _receive_file(request) as file:
            return await run_in_threadpool(
                service.import_file, database, agency_id, file_name, file
            )


async def _receive_file(request: Request) -> BytesIO:
    """Keep the file in memory, because a GDS record can hold card and passport numbers."""
    file = BytesIO()
    try:
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            async for chunk in request.stream():
                file.write(chunk)
    except (TimeoutError, ClientDisconnect) as error:
        raise UnavailableError("the body was not received in time") from error
    # A BytesIO that is created from bytes returns them from read() without a copy.
    return BytesIO(file.getvalue())


@router.get("/imports")
def get_import_overview(caller: Administrator, database: DatabaseDependency) -> ImportOverview:
    with database.read() as connection:
        return logs.get_import_overview(connection, caller)


@router.get("/import-keys")
def list_import_keys(caller: Administrator, database: DatabaseDependency) -> list[ImportKey]:
    with database.read() as connection:
        return keys.list_import_keys(connection, caller)


@router.post("/import-keys", status_code=201)
def create_import_key(
    body: ImportKeyCreate, caller: Administrator, database: DatabaseDependency
) -> CreatedImportKey:
    with database.write() as connection:
        return keys.create_import_key(connection, caller, body.label)


@router.delete("/import-keys/{key_id}", status_code=204)
def revoke_import_key(key_id: Id, caller: Administrator, database: DatabaseDependency) -> None:
    with database.write() as connection:
        keys.revoke_import_key(connection, caller, key_id)
