"""The import log that administrators read. It holds outcomes and counts, and no file content."""

from datetime import timedelta

from sqlalchemy import Connection, delete, func, insert, select

from farefold import clock
from farefold.auth.caller import Caller
from farefold.database import Database
from farefold.imports.models import ImportLogRow
from farefold.imports.schemas import ImportLog, ImportOverview, ImportResult, UnlistedPcc
from farefold.live.changes import record_change
from farefold.tickets.models import TicketRow

RECENT_IMPORT_COUNT = 50
IMPORT_LOG_RETENTION = timedelta(days=90)


def log_import(
    connection: Connection, agency_id: str, file_name: str, result: ImportResult
) -> None:
    record_change(connection, agency_id, "imports")
    connection.execute(
        insert(ImportLogRow),
        {"agency_id": agency_id, "file_name": file_name, **result.model_dump()},
    )


def get_import_overview(connection: Connection, caller: Caller) -> ImportOverview:
    log_rows = connection.execute(
        select(ImportLogRow)
        .where(ImportLogRow.agency_id == caller.agency_id)
        .order_by(ImportLogRow.created_at.desc())
        .limit(RECENT_IMPORT_COUNT)
    ).mappings()
    recent_imports = [
        ImportLog(
            **row, created_at_local=clock.format_local_time(row["created_at"], caller.time_zone)
        )
        for row in log_rows
    ]
    return ImportOverview(
        recent_imports=recent_imports, unlisted_pccs=_list_unlisted_pccs(connection, caller)
    )


def purge_old_import_logs(database: Database) -> None:
    oldest_retained = clock.get_utc_now() - IMPORT_LOG_RETENTION
    # On PostgreSQL, two workers that wait for each other's rows would deadlock.
    old_ids = (
        select(ImportLogRow.id)
        .where(ImportLogRow.created_at < oldest_retained)
        .with_for_update(skip_locked=True)
    )
    with database.write() as connection:
        connection.execute(delete(ImportLogRow).where(ImportLogRow.id.in_(old_ids)))


def _list_unlisted_pccs(connection: Connection, caller: Caller) -> list[UnlistedPcc]:
    # One index seek for each PCC. SELECT DISTINCT would read every ticket of the agency.
    is_own_ticket = TicketRow.agency_id == caller.agency_id
    unlisted_pccs = []
    code: str | None = ""
    while code := connection.scalar(
        select(func.min(TicketRow.pcc)).where(is_own_ticket, TicketRow.pcc > code)
    ):
        if code not in caller.pcc_codes:
            booking_count = connection.execute(
                select(func.count()).where(is_own_ticket, TicketRow.pcc == code)
            ).scalar_one()
            unlisted_pccs.append(UnlistedPcc(code=code, booking_count=booking_count))
    return unlisted_pccs
