"""Import keys. A key is random enough that one SHA-256 round protects it, and can only import."""

import hashlib
import secrets

from sqlalchemy import Connection, delete, insert, select, update

from farefold import clock
from farefold.agencies.locks import lock_agency
from farefold.auth.caller import Caller
from farefold.database import Database
from farefold.errors import ConflictError, NotFoundError, UnauthorizedError
from farefold.imports.models import ImportKeyRow
from farefold.imports.schemas import CreatedImportKey, ImportKey
from farefold.live.changes import record_change
from farefold.orm import generate_id

KEY_PREFIX = "ffk_"
KEY_BYTE_COUNT = 20
KEY_SUFFIX_LENGTH = 4
MAX_KEY_COUNT = 20


def list_import_keys(connection: Connection, caller: Caller) -> list[ImportKey]:
    rows = connection.execute(
        select(ImportKeyRow)
        .where(ImportKeyRow.agency_id == caller.agency_id)
        .order_by(ImportKeyRow.created_at.desc())
    )
    return [
        ImportKey(
            id=row.id,
            label=row.label,
            key_suffix=row.key_suffix,
            created_at_local=clock.format_local_time(row.created_at, caller.time_zone),
            last_used_at_local=row.last_used_at
            and clock.format_local_time(row.last_used_at, caller.time_zone),
        )
        for row in rows
    ]


def create_import_key(connection: Connection, caller: Caller, label: str) -> CreatedImportKey:
    lock_agency(connection, caller.agency_id)
    if len(list_import_keys(connection, caller)) >= MAX_KEY_COUNT:
        raise ConflictError(f"the agency already has the maximum of {MAX_KEY_COUNT} import keys")
    key = KEY_PREFIX + secrets.token_hex(KEY_BYTE_COUNT)
    created_at = clock.get_utc_now()
    created_key = CreatedImportKey(
        id=generate_id(),
        label=label,
        key=key,
        key_suffix=key[-KEY_SUFFIX_LENGTH:],
        created_at_local=clock.format_local_time(created_at, caller.time_zone),
        last_used_at_local=None,
    )
    connection.execute(
        insert(ImportKeyRow).values(
            agency_id=caller.agency_id,
            key_hash=_hash_key(key),
            created_at=created_at,
            **created_key.model_dump(include={"id", "label", "key_suffix"}),
        )
    )
    record_change(connection, caller.agency_id, "imports")
    return created_key


def revoke_import_key(connection: Connection, caller: Caller, key_id: str) -> None:
    record_change(connection, caller.agency_id, "imports")
    result = connection.execute(
        delete(ImportKeyRow).where(
            ImportKeyRow.id == key_id, ImportKeyRow.agency_id == caller.agency_id
        )
    )
    if result.rowcount == 0:
        raise NotFoundError(f"import key {key_id} does not exist")


def authenticate_key(database: Database, key: str) -> str:
    """Return the id of the key's agency, and record the use to the minute that the app shows."""
    is_key = ImportKeyRow.key_hash == _hash_key(key)
    with database.read() as connection:
        row = connection.execute(
            select(ImportKeyRow.agency_id, ImportKeyRow.last_used_at).where(is_key)
        ).first()
    if row is None:
        raise UnauthorizedError("the import key is unknown or was revoked")
    agency_id, last_used_at = row
    current_minute = clock.get_utc_now().replace(second=0, microsecond=0)
    if last_used_at != current_minute:
        with database.write() as connection:
            connection.execute(
                update(ImportKeyRow).where(is_key).values(last_used_at=current_minute)
            )
    return agency_id


def _hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()
