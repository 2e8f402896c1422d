"""The `/live` WebSocket.

The client sends `{"token": …}` first, and again after each renewal. The server answers `ready`,
then names each topic that changes, and closes with code 4401 when the token is no longer valid.
"""

from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError
from sqlalchemy import exc

from farefold.auth.caller import load_caller
from farefold.auth.dependencies import SecretKey
from farefold.auth.tokens import TokenClaims, read_token_claims
from farefold.database import Database
from farefold.dependencies import DatabaseDependency
from farefold.errors import UnauthorizedError
from farefold.live.hub import LiveHub, Subscription, read_versions
from farefold.live.schemas import LiveMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
INVALID_TOKEN_CLOSE_CODE = 4401

router = APIRouter(tags=["live"])


class TokenMessage(BaseModel):
    token: str


@router.websocket("/live")
async def stream_changes(
    websocket: WebSocket, secret_key: SecretKey, database: DatabaseDependency
) -> None:
    await websocket.accept()
    close_code = None
    try:
        await _serve_socket(websocket, secret_key, database)
    except* (UnauthorizedError, ValidationError, TimeoutError):
        close_code = INVALID_TOKEN_CLOSE_CODE
    except* (exc.OperationalError, exc.TimeoutError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


async def _serve_socket(websocket: WebSocket, secret_key: str, database: Database) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        claims = await _receive_token(websocket, secret_key)
    subscription = await run_in_threadpool(_create_subscription, database, claims)
    await websocket.send_text(LiveMessage(topic="ready").model_dump_json())
    hub.subscriptions.add(subscription)
    try:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_send_changes, websocket, subscription)
            tasks.start_soon(_receive_renewed_tokens, websocket, secret_key, subscription)
    finally:
        hub.subscriptions.discard(subscription)


def _create_subscription(database: Database, claims: TokenClaims) -> Subscription:
    with database.read() as connection:
        agency_id = load_caller(connection, claims.sign_in_id).agency_id
        versions = read_versions(connection, {agency_id})[agency_id]
    return Subscription(agency_id, claims.sign_in_id, claims.expiry_timestamp, versions)


async def _receive_token(websocket: WebSocket, secret_key: str) -> TokenClaims:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    token = TokenMessage.model_validate_json(message.get("text") or "").token
    return read_token_claims(secret_key, token)


async def _receive_renewed_tokens(
    websocket: WebSocket, secret_key: str, subscription: Subscription
) -> None:
    while True:
        claims = await _receive_token(websocket, secret_key)
        if claims.sign_in_id != subscription.sign_in_id:
            raise UnauthorizedError("the renewed token belongs to another sign-in")
        subscription.token_expiry_timestamp = claims.expiry_timestamp


async def _send_changes(websocket: WebSocket, subscription: Subscription) -> None:
    while topic := await subscription.changed_topics.get():
        await websocket.send_text(LiveMessage(topic=topic).model_dump_json())
    raise UnauthorizedError("the token has expired or its sign-in has ended")
