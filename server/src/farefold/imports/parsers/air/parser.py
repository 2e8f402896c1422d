"""Converts one AIR to its import event."""

import re
from typing import Literal

from farefold.imports.events import ImportEvent, IssueEvent, ParseContext, SkipEvent, StatusEvent
from farefold.imports.parsers.air.fares import has_inclusive_tour_fare
from farefold.imports.parsers.air.layout import Amd, Booking, Dates, Header
from farefold.imports.parsers.air.passengers import (
    parse_passenger,
    read_ticket_numbers,
    split_associations,
)
from farefold.imports.parsers.air.record import Record, read_record
from farefold.imports.parsers.air.segments import parse_flights
from farefold.imports.parsers.gds.dates import read_numeric_date
from farefold.imports.parsers.gds.free_text import join_endorsements
from farefold.imports.parsers.gds.lines import Line
from farefold.tickets.source import SourceTicket

RECORD_START = re.compile("AIR-BLK")
TICKET_TYPE = "7A"
REFUND_TYPE = "RF"
STATUS_CHANGE_TYPE = "MA"
SKIP_REASON_BY_TYPE = {"IM": "itinerary only", "7D": "EMD only", "7M": "MCO only"}
VOID_ACTION = "VOID"
TOUR_CODE_MARKER = "*F*"


def parse_record(lines: list[Line], context: ParseContext) -> ImportEvent:
    record = read_record(lines)
    record_type = record.header.read(Header.RECORD_TYPE)
    if record_type in SKIP_REASON_BY_TYPE:
        return SkipEvent(reason=SKIP_REASON_BY_TYPE[record_type])
    kind = _read_event_kind(record, record_type)
    ticket_lines = record.list_lines("T-")
    if not ticket_lines:
        if record.list_lines("TMC"):
            return SkipEvent(reason="EMD or MCO only")
        raise record.header.build_error("the record has no ticket (T-) line")
    if kind == "issue":
        ticket = _parse_ticket(record, lines)
        return IssueEvent(ticket=ticket, is_inclusive_tour=has_inclusive_tour_fare(record))
    ticket_numbers = dict.fromkeys(read_ticket_numbers(line)[0] for line in ticket_lines)
    return StatusEvent(kind=kind, ticket_numbers=list(ticket_numbers))


def _read_event_kind(
    record: Record, record_type: str
) -> Literal["issue", "void", "refund", "reinstate"]:
    if record_type == TICKET_TYPE:
        return "issue"
    if record_type == REFUND_TYPE:
        return "refund"
    if record_type != STATUS_CHANGE_TYPE:
        raise record.header.build_error("record type is not 7A, 7D, 7M, IM, MA or RF")
    amd_line = record.get_shared_line("AMD")
    action = amd_line.read_match(Amd.ACTION, "VOID|RSTD|TRFX", "VOID, RSTD or TRFX").group()
    # A void with a refund (R-) line cancels that refund.
    return "void" if action == VOID_ACTION and not record.list_lines("R-") else "reinstate"


def _parse_ticket(record: Record, lines: list[Line]) -> SourceTicket:
    if stray_line := record.shared.find_line("T-"):
        raise stray_line.build_error("the ticket has no passenger (I-) line")
    booking_line = record.get_shared_line("MUC1A")
    issue_date = read_numeric_date(record.get_shared_line("D-"), Dates.RECORD_CREATION)
    flights = parse_flights(record, issue_date)
    blocks = [block for block in record.passengers if block.lines["T-"]]

    def list_texts(prefix: str) -> list[str]:
        prefixed_lines = [line for block in blocks for line in block.lines[prefix]]
        return [split_associations(line).line.text.strip() for line in prefixed_lines]

    with booking_line.report_validation_errors():
        return SourceTicket(
            pnr=booking_line.read(Booking.PNR),
            pcc=booking_line.read(Booking.TICKETING_OFFICE),
            issue_date=issue_date,
            tour_code=next(iter(list_texts("FT")), "").removeprefix(TOUR_CODE_MARKER),
            endorsement=join_endorsements(list_texts("FE"), lines),
            passengers=[
                parse_passenger(record, block, index, flights) for index, block in enumerate(blocks)
            ],
            segments=[flight.segment for flight in flights],
        )
