from contextlib import suppress

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, BackgroundTasks

from farefold.auth import password_changes, sign_ins
from farefold.auth.code_emails import send_reset_email
from farefold.auth.dependencies import ClientHost, SecretKey, SignedInCaller
from farefold.auth.schemas import (
    AccessToken,
    ChangePasswordRequest,
    ResetRequest,
    SetPasswordRequest,
    SignInRequest,
)
from farefold.dependencies import ConfigDependency, DatabaseDependency
from farefold.mail import MailError

router = APIRouter(tags=["auth"])
# A reset writes after its response, when the router's write limit no longer applies to it.
_reset_thread_limiter = CapacityLimiter(1)


@router.post("/auth/sign-in")
async def sign_in(
    body: SignInRequest,
    database: DatabaseDependency,
    secret_key: SecretKey,
    client_host: ClientHost,
) -> AccessToken:
    return await sign_ins.sign_in(database, secret_key, body, client_host)


@router.post("/auth/refresh")
def refresh_token(
    caller: SignedInCaller, database: DatabaseDependency, secret_key: SecretKey
) -> AccessToken:
    return sign_ins.renew_token(database, secret_key, caller.sign_in_id)


@router.post("/auth/sign-out", status_code=204)
def sign_out(caller: SignedInCaller, database: DatabaseDependency) -> None:
    sign_ins.end_sign_in(database, caller.sign_in_id)


@router.post("/auth/reset", status_code=202)
async def request_reset(
    body: ResetRequest,
    database: DatabaseDependency,
    config: ConfigDependency,
    secret_key: SecretKey,
    client_host: ClientHost,
    background_tasks: BackgroundTasks,
) -> None:
    async def issue_and_send_code() -> None:
        code = await to_thread.run_sync(
            password_changes.issue_reset_code,
            database,
            secret_key,
            body.email,
            client_host,
            limiter=_reset_thread_limiter,
        )
        if code:
            # The failure is logged, and a new code can be requested.
            with suppress(MailError):
                await send_reset_email(config, body.email, code)

    # All work follows the response, so that its duration reveals nothing about the address.
    background_tasks.add_task(issue_and_send_code)


@router.post("/auth/set-password")
async def set_password(
    body: SetPasswordRequest,
    database: DatabaseDependency,
    secret_key: SecretKey,
    client_host: ClientHost,
) -> AccessToken:
    return await password_changes.set_password(database, secret_key, body, client_host)


@router.post("/auth/change-password", status_code=204)
async def change_password(
    body: ChangePasswordRequest, caller: SignedInCaller, database: DatabaseDependency
) -> None:
    await password_changes.change_password(database, caller, body)
