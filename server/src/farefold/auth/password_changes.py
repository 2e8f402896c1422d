"""Replaces a password, with a one-time code or with the current password."""

from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Connection, exists, select, update

from farefold import clock
from farefold.agencies.locks import lock_agency
from farefold.auth import codes, passwords, sign_ins
from farefold.auth.caller import Caller, load_caller
from farefold.auth.models import OneTimeCodeRow
from farefold.auth.schemas import AccessToken, ChangePasswordRequest, SetPasswordRequest
from farefold.auth.throttles import Throttle
from farefold.database import Database
from farefold.errors import InvalidRequestError, RateLimitError
from farefold.live.changes import record_change
from farefold.users.models import UserRow

RESETS_PER_CLIENT = Throttle("resets_per_client", 30, timedelta(hours=1))
RESETS_PER_EMAIL = Throttle("resets_per_email", 5, timedelta(hours=1))
CODE_ATTEMPTS_PER_CLIENT = Throttle("code_attempts_per_client", 100, timedelta(hours=1))
# Each new code has its own attempts. This limit bounds their sum.
CODE_ATTEMPTS_PER_EMAIL = Throttle("code_attempts_per_email", 20, timedelta(days=1))
PASSWORD_CHANGES_PER_USER = Throttle("password_changes_per_user", 10, timedelta(minutes=15))


def issue_reset_code(
    database: Database, secret_key: str, email: str, client_host: str
) -> str | None:
    """Return None if the request is throttled, or if `email` has no account to reset."""
    has_open_invitation = exists().where(
        OneTimeCodeRow.user_id == UserRow.id,
        OneTimeCodeRow.purpose == "invitation",
        OneTimeCodeRow.expires_at > clock.get_utc_now(),
    )
    try:
        with database.write() as connection:
            RESETS_PER_CLIENT.count_attempt(connection, client_host)
            RESETS_PER_EMAIL.count_attempt(connection, email)
            user_id = connection.scalar(
                select(UserRow.id)
                .where(UserRow.email == email, UserRow.active)
                .where(UserRow.password_hash.is_not(None) | has_open_invitation)
                .with_for_update(key_share=True)
            )
            return user_id and codes.issue_code(connection, secret_key, user_id, "reset")
    except RateLimitError:
        return None


async def set_password(
    database: Database, secret_key: str, request: SetPasswordRequest, client_host: str
) -> AccessToken:
    def find_code_owner() -> tuple[str, str] | None:
        with database.write() as connection:
            CODE_ATTEMPTS_PER_CLIENT.count_attempt(connection, client_host)
            CODE_ATTEMPTS_PER_EMAIL.count_attempt(connection, request.email)
            user = connection.execute(
                select(UserRow.id, UserRow.agency_id)
                .where(UserRow.email == request.email, UserRow.active)
                .with_for_update(key_share=True)
            ).first()
            if user and codes.attempt_code(connection, secret_key, user.id, request.code):
                return user.id, user.agency_id
            return None

    def save_password(user_id: str, agency_id: str, password_hash: str) -> AccessToken:
        with database.write() as connection:
            lock_agency(connection, agency_id)
            _update_password_hash(connection, user_id, password_hash)
            if not codes.consume_code(connection, secret_key, user_id, request.code):
                raise _create_code_error()
            codes.revoke_codes(connection, user_id)
            sign_ins.end_user_sign_ins(connection, user_id)
            sign_ins.clear_failed_sign_ins(connection, request.email, client_host)
            record_change(connection, agency_id, "account")
            return sign_ins.start_sign_in(connection, secret_key, user_id)

    passwords.require_strong_password(request.password)
    owner = await run_in_threadpool(find_code_owner)
    if owner is None:
        raise _create_code_error()
    new_hash = await passwords.hash_password_async(request.password)
    return await run_in_threadpool(save_password, *owner, new_hash)


async def change_password(
    database: Database, caller: Caller, request: ChangePasswordRequest
) -> None:
    def begin_attempt() -> str | None:
        with database.write() as connection:
            PASSWORD_CHANGES_PER_USER.count_attempt(connection, caller.user_id)
            return connection.scalar(
                select(UserRow.password_hash).where(UserRow.id == caller.user_id)
            )

    def save_password(password_hash: str) -> None:
        with database.write() as connection:
            _update_password_hash(connection, caller.user_id, password_hash)
            # A reset during the hashing has ended this sign-in, and must not be overwritten.
            load_caller(connection, caller.sign_in_id)
            codes.revoke_codes(connection, caller.user_id)
            sign_ins.end_user_sign_ins(
                connection, caller.user_id, kept_sign_in_id=caller.sign_in_id
            )

    passwords.require_strong_password(request.new_password)
    current_hash = await run_in_threadpool(begin_attempt)
    if not await passwords.verify_password_async(request.current_password, current_hash):
        raise InvalidRequestError("current_password is incorrect", code="wrong_password")
    new_hash = await passwords.hash_password_async(request.new_password)
    await run_in_threadpool(save_password, new_hash)


def _update_password_hash(connection: Connection, user_id: str, password_hash: str) -> None:
    connection.execute(
        update(UserRow).where(UserRow.id == user_id).values(password_hash=password_hash)
    )


def _create_code_error() -> InvalidRequestError:
    return InvalidRequestError("code is incorrect, used or expired", code="invalid_code")
