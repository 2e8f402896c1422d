from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from farefold.auth.caller import Caller, load_caller
from farefold.auth.tokens import read_token_claims
from farefold.dependencies import ConfigDependency, DatabaseDependency, get_config
from farefold.errors import ForbiddenError

_access_token_scheme = HTTPBearer(scheme_name="AccessToken")


async def get_sign_in_id(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(_access_token_scheme)],
) -> str:
    secret_key = await get_secret_key(await get_config(request))
    return read_token_claims(secret_key, credentials.credentials).sign_in_id


SignInId = Annotated[str, Depends(get_sign_in_id)]


def get_caller(sign_in_id: SignInId, database: DatabaseDependency) -> Caller:
    with database.read() as connection:
        return load_caller(connection, sign_in_id)


SignedInCaller = Annotated[Caller, Depends(get_caller)]


async def get_administrator(caller: SignedInCaller) -> Caller:
    if caller.role != "admin":
        raise ForbiddenError(f"this route needs role admin, but the user's role is {caller.role}")
    return caller


Administrator = Annotated[Caller, Depends(get_administrator)]


async def get_secret_key(config: ConfigDependency) -> str:
    return config.secret_key.get_secret_value()


SecretKey = Annotated[str, Depends(get_secret_key)]


async def get_client_host(request: Request) -> str:
    """Return the client's IP address, which uvicorn takes from a trusted proxy's headers."""
    return request.client.host if request.client else ""


ClientHost = Annotated[str, Depends(get_client_host)]
