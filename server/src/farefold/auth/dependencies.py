from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from farefold.auth.caller import Caller, load_caller
from farefold.auth.tokens import read_sign_in_id
from farefold.dependencies import DatabaseDependency, get_config
from farefold.errors import ForbiddenError

_access_token_scheme = HTTPBearer(scheme_name="AccessToken")


async def get_sign_in_id(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(_access_token_scheme)],
) -> str:
    config = await get_config(request)
    return read_sign_in_id(config.secret_key.get_secret_value(), credentials.credentials)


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
