"""Starts, renews and ends sign-ins."""

from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Connection, delete, insert, select

from farefold import clock
from farefold.auth.models import SignInRow
from farefold.auth.passwords import verify_password_async
from farefold.auth.schemas import AccessToken, SignInRequest
from farefold.auth.throttles import Throttle
from farefold.auth.tokens import SIGN_IN_LIFETIME, create_access_token
from farefold.database import Database
from farefold.errors import UnauthorizedError
from farefold.orm import generate_id
from farefold.users.models import UserRow

# The lowest limit is per client and email, so that one stranger cannot lock a user out.
SIGN_INS_PER_CLIENT = Throttle("sign_ins_per_client", 100, timedelta(minutes=15))
SIGN_INS_PER_CLIENT_EMAIL = Throttle("sign_ins_per_client_email", 10, timedelta(minutes=15))
SIGN_INS_PER_EMAIL = Throttle("sign_ins_per_email", 50, timedelta(hours=1))


async def sign_in(
    database: Database, secret_key: str, request: SignInRequest, client_host: str
) -> AccessToken:
    def begin_attempt() -> str | None:
        with database.write() as connection:
            SIGN_INS_PER_CLIENT.count_attempt(connection, client_host)
            SIGN_INS_PER_CLIENT_EMAIL.count_attempt(connection, f"{client_host} {request.email}")
            SIGN_INS_PER_EMAIL.count_attempt(connection, request.email)
            return connection.scalar(
                select(UserRow.password_hash).where(UserRow.email == request.email, UserRow.active)
            )

    def complete_attempt(verified_hash: str | None) -> AccessToken:
        with database.write() as connection:
            # The user can be deactivated, or the password replaced, during the verification.
            user_id = connection.scalar(
                select(UserRow.id)
                .where(UserRow.email == request.email, UserRow.active)
                .where(UserRow.password_hash == verified_hash)
                .with_for_update(key_share=True)
            )
            if user_id is None:
                raise _create_credentials_error()
            SIGN_INS_PER_CLIENT.discount_attempt(connection, client_host)
            clear_failed_sign_ins(connection, request.email, client_host)
            return start_sign_in(connection, secret_key, user_id)

    password_hash = await run_in_threadpool(begin_attempt)
    if not await verify_password_async(request.password, password_hash):
        raise _create_credentials_error()
    return await run_in_threadpool(complete_attempt, password_hash)


def clear_failed_sign_ins(connection: Connection, email: str, client_host: str) -> None:
    SIGN_INS_PER_CLIENT_EMAIL.clear_attempts(connection, f"{client_host} {email}")
    SIGN_INS_PER_EMAIL.clear_attempts(connection, email)


def start_sign_in(connection: Connection, secret_key: str, user_id: str) -> AccessToken:
    sign_in_id = generate_id()
    expires_at = clock.get_utc_now() + SIGN_IN_LIFETIME
    connection.execute(
        insert(SignInRow).values(id=sign_in_id, user_id=user_id, expires_at=expires_at)
    )
    return create_access_token(secret_key, sign_in_id, expires_at)


def renew_token(database: Database, secret_key: str, sign_in_id: str) -> AccessToken:
    with database.read() as connection:
        expires_at = connection.scalar(
            select(SignInRow.expires_at).where(SignInRow.id == sign_in_id)
        )
    if expires_at is None:
        raise UnauthorizedError("the sign-in has ended")
    return create_access_token(secret_key, sign_in_id, expires_at)


def end_sign_in(database: Database, sign_in_id: str) -> None:
    with database.write() as connection:
        connection.execute(delete(SignInRow).where(SignInRow.id == sign_in_id))


def end_user_sign_ins(
    connection: Connection, user_id: str, *, kept_sign_in_id: str | None = None
) -> None:
    connection.execute(
        delete(SignInRow).where(SignInRow.user_id == user_id, SignInRow.id != kept_sign_in_id)
    )


def _create_credentials_error() -> UnauthorizedError:
    return UnauthorizedError("email or password is incorrect", code="invalid_credentials")
