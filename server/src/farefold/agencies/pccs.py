"""An agency's Pseudo City Codes."""

from sqlalchemy import Connection, delete, insert, select, update

from farefold.agencies.locks import lock_agency
from farefold.agencies.models import PccRow
from farefold.agencies.schemas import Pcc, PccCreate
from farefold.auth.caller import Caller
from farefold.database import Database
from farefold.errors import ConflictError, NotFoundError
from farefold.live.changes import record_change
from farefold.users.models import UserRow

MAX_PCC_COUNT = 200


def list_pccs(database: Database, caller: Caller) -> list[Pcc]:
    with database.read() as connection:
        return load_visible_pccs(connection, caller)


def load_visible_pccs(connection: Connection, caller: Caller) -> list[Pcc]:
    rows = connection.execute(
        select(PccRow)
        .where(PccRow.agency_id == caller.agency_id)
        .order_by(PccRow.created_at, PccRow.code)
    )
    return [Pcc.model_validate(row) for row in rows if row.code in caller.pcc_codes]


def load_pcc_ids_by_code(connection: Connection, agency_id: str) -> dict[str, str]:
    rows = connection.execute(select(PccRow.code, PccRow.id).where(PccRow.agency_id == agency_id))
    return {row.code: row.id for row in rows}


def add_pcc(database: Database, agency_id: str, request: PccCreate) -> Pcc:
    with database.write() as connection:
        lock_agency(connection, agency_id)
        pcc_ids_by_code = load_pcc_ids_by_code(connection, agency_id)
        if request.code in pcc_ids_by_code:
            raise ConflictError(f"the agency already has PCC {request.code}", code="duplicate_pcc")
        if len(pcc_ids_by_code) >= MAX_PCC_COUNT:
            raise ConflictError(f"an agency can have at most {MAX_PCC_COUNT} PCCs")
        row = connection.execute(
            insert(PccRow).values(agency_id=agency_id, **request.model_dump()).returning(PccRow)
        ).one()
        record_change(connection, agency_id, "account")
    return Pcc.model_validate(row)


def set_default_pcc(database: Database, caller: Caller, code: str | None) -> None:
    with database.write() as connection:
        lock_agency(connection, caller.agency_id)
        if code is not None and code not in load_pcc_ids_by_code(connection, caller.agency_id):
            raise NotFoundError(f"the agency has no PCC {code}")
        connection.execute(
            update(UserRow).where(UserRow.id == caller.user_id).values(default_pcc=code)
        )
        record_change(connection, caller.agency_id, "account")


def remove_pcc(database: Database, agency_id: str, pcc_id: str) -> None:
    """Remove the PCC from the agency's list and its users' defaults. Its tickets are kept."""
    with database.write() as connection:
        lock_agency(connection, agency_id)
        code = connection.scalar(
            delete(PccRow)
            .where(PccRow.id == pcc_id, PccRow.agency_id == agency_id)
            .returning(PccRow.code)
        )
        if code is None:
            raise NotFoundError(f"the agency has no PCC with id {pcc_id}")
        connection.execute(
            update(UserRow)
            .where(UserRow.agency_id == agency_id, UserRow.default_pcc == code)
            .values(default_pcc=None)
        )
        record_change(connection, agency_id, "account")
