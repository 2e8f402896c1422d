"""Imports one file in one transaction, and logs the outcome."""

import hashlib
from collections.abc import Callable, Iterable, Iterator
from typing import BinaryIO
from zoneinfo import ZoneInfo

from sqlalchemy import Connection, insert, select

from farefold import clock
from farefold.agencies.locks import lock_agency
from farefold.agencies.models import AgencyRow
from farefold.database import Database, refresh_statistics
from farefold.errors import InvalidFileError, NotFoundError
from farefold.imports.apply import apply_events
from farefold.imports.events import ImportEvent, IssueEvent, ParseContext, SkipEvent
from farefold.imports.logs import log_import
from farefold.imports.models import AppliedFileRow
from farefold.imports.parsers import detect_format, parse_file
from farefold.imports.schemas import ImportResult
from farefold.live.changes import record_change
from farefold.tickets.models import TicketKeyRow, TicketRow, TicketStatusRow

EVENTS_PER_BATCH = 250
# Passengers, coupons and segments. A batch of group bookings reaches this limit first.
ITEMS_PER_BATCH = 1500
LOOKUP_TABLE_NAMES = [row.__tablename__ for row in (TicketRow, TicketKeyRow, TicketStatusRow)]
DIGEST_CHUNK_BYTES = 1024 * 1024


def import_file(
    database: Database,
    agency_id: str,
    file_name: str,
    file: BinaryIO,
    report_progress: Callable[[ImportResult], None] = lambda _result: None,
) -> ImportResult:
    """Apply all of `file`, or raise InvalidFileError and apply none of it."""
    with database.read() as connection:
        context = _load_parse_context(connection, agency_id)
    digest = _calculate_digest(file)
    result = ImportResult(outcome="skipped")
    try:
        result.format = detect_format(file)
        with database.write() as connection:
            lock_agency(connection, agency_id)
            if _is_applied(connection, agency_id, digest):
                return ImportResult(outcome="duplicate", format=result.format)
            received_at = clock.get_utc_now().astimezone(context.time_zone).replace(microsecond=0)
            for index, events in enumerate(_split_events(parse_file(file, context))):
                # At each power of two, the file's rows have doubled.
                if index.bit_count() == 1:
                    refresh_statistics(connection, LOOKUP_TABLE_NAMES)
                apply_events(connection, agency_id, events, received_at)
                _count_events(result, events)
                report_progress(result)
            connection.execute(insert(AppliedFileRow).values(agency_id=agency_id, digest=digest))
            log_import(connection, agency_id, file_name, result)
            if result.outcome == "imported":
                record_change(connection, agency_id, "tickets")
    except InvalidFileError as error:
        refusal = ImportResult(outcome="refused", format=result.format, detail=error.detail)
        with database.write() as connection:
            log_import(connection, agency_id, file_name, refusal)
        raise
    return result


def _split_events(events: Iterable[ImportEvent]) -> Iterator[list[ImportEvent]]:
    batch: list[ImportEvent] = []
    item_count = 0
    for event in events:
        batch.append(event)
        if isinstance(event, IssueEvent):
            item_count += len(event.ticket.segments)
            item_count += sum(1 + len(passenger.coupons) for passenger in event.ticket.passengers)
        if len(batch) == EVENTS_PER_BATCH or item_count >= ITEMS_PER_BATCH:
            yield batch
            batch, item_count = [], 0
    if batch:
        yield batch


def _load_parse_context(connection: Connection, agency_id: str) -> ParseContext:
    agency = connection.execute(
        select(AgencyRow.time_zone, AgencyRow.mir_time_zone).where(AgencyRow.id == agency_id)
    ).first()
    if agency is None:
        raise NotFoundError(f"agency {agency_id} does not exist")
    time_zone = ZoneInfo(agency.time_zone)
    return ParseContext(time_zone, agency.mir_time_zone == "utc", clock.get_today(time_zone))


def _calculate_digest(file: BinaryIO) -> str:
    digest = hashlib.sha256()
    while chunk := file.read(DIGEST_CHUNK_BYTES):
        digest.update(chunk)
    file.seek(0)
    return digest.hexdigest()


def _is_applied(connection: Connection, agency_id: str, digest: str) -> bool:
    statement = select(AppliedFileRow.digest).where(
        AppliedFileRow.agency_id == agency_id, AppliedFileRow.digest == digest
    )
    return connection.scalar(statement) is not None


def _count_events(result: ImportResult, events: Iterable[ImportEvent]) -> None:
    for event in events:
        if isinstance(event, SkipEvent):
            result.detail = event.reason
            continue
        result.outcome = "imported"
        if isinstance(event, IssueEvent):
            result.booking_count += 1
            result.issued_count += len(event.ticket.passengers)
            result.pnr = result.pnr or event.ticket.pnr
        elif event.kind == "void":
            result.voided_count += len(event.ticket_numbers)
        elif event.kind == "refund":
            result.refunded_count += len(event.ticket_numbers)
        else:
            result.reinstated_count += len(event.ticket_numbers)
