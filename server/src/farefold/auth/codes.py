"""The one-time codes of password resets and invitations."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, Connection, delete, insert, update

from farefold import clock
from farefold.auth.models import CodePurpose, OneTimeCodeRow
from farefold.auth.schemas import CODE_LENGTH

MAX_CODE_ATTEMPT_COUNT = 5
CODE_LIFETIMES: dict[CodePurpose, timedelta] = {
    "reset": timedelta(minutes=15),
    "invitation": timedelta(days=7),
}


def issue_code(connection: Connection, secret_key: str, user_id: str, purpose: CodePurpose) -> str:
    """Return a new code, which replaces the user's previous code for `purpose`."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    connection.execute(
        delete(OneTimeCodeRow).where(
            OneTimeCodeRow.user_id == user_id, OneTimeCodeRow.purpose == purpose
        )
    )
    connection.execute(
        insert(OneTimeCodeRow).values(
            user_id=user_id,
            purpose=purpose,
            code_hash=_hash_code(secret_key, user_id, code),
            expires_at=clock.get_utc_now() + CODE_LIFETIMES[purpose],
        )
    )
    return code


def build_usable_code_filter() -> ColumnElement[bool]:
    return (OneTimeCodeRow.expires_at > clock.get_utc_now()) & (
        OneTimeCodeRow.attempt_count < MAX_CODE_ATTEMPT_COUNT
    )


def attempt_code(connection: Connection, secret_key: str, user_id: str, code: str) -> bool:
    """Count an attempt on each of the user's usable codes, and return whether `code` is one."""
    code_hashes = connection.scalars(
        update(OneTimeCodeRow)
        .where(OneTimeCodeRow.user_id == user_id, build_usable_code_filter())
        .values(attempt_count=OneTimeCodeRow.attempt_count + 1)
        .returning(OneTimeCodeRow.code_hash)
    ).all()
    return _hash_code(secret_key, user_id, code) in code_hashes


def consume_code(connection: Connection, secret_key: str, user_id: str, code: str) -> bool:
    """Delete a code that `attempt_code` accepted. Return False if it has been deleted since."""
    result = connection.execute(
        delete(OneTimeCodeRow).where(_build_code_filter(secret_key, user_id, code))
    )
    return result.rowcount > 0


def record_delivery_failure(
    connection: Connection, secret_key: str, user_id: str, code: str
) -> None:
    """Leave the code usable, because an email can arrive although its delivery timed out."""
    connection.execute(
        update(OneTimeCodeRow)
        .where(_build_code_filter(secret_key, user_id, code))
        .values(has_delivery_failed=True)
    )


def revoke_codes(connection: Connection, user_id: str) -> None:
    connection.execute(delete(OneTimeCodeRow).where(OneTimeCodeRow.user_id == user_id))


def _build_code_filter(secret_key: str, user_id: str, code: str) -> ColumnElement[bool]:
    code_hash = _hash_code(secret_key, user_id, code)
    return (OneTimeCodeRow.user_id == user_id) & (OneTimeCodeRow.code_hash == code_hash)


def _hash_code(secret_key: str, user_id: str, code: str) -> str:
    # The hash is keyed because all codes of this length can be enumerated from a database copy.
    return hmac.new(secret_key.encode(), f"code {user_id} {code}".encode(), "sha256").hexdigest()
