"""Converts one IUR to its import event."""

import re
from datetime import date, datetime, timedelta

from farefold.imports.events import ImportEvent, IssueEvent, ParseContext, SkipEvent, StatusEvent
from farefold.imports.parsers.gds.codes import TICKET_NUMBER_LENGTH
from farefold.imports.parsers.gds.dates import read_partial_date, read_time
from farefold.imports.parsers.gds.free_text import join_endorsements
from farefold.imports.parsers.gds.lines import Line, check_item_count
from farefold.imports.parsers.iur.layout import COUNT_BY_LABEL, Accounting, Header, ShortVoid
from farefold.imports.parsers.iur.passengers import (
    list_ticket_numbers,
    parse_passengers,
    read_endorsement,
)
from farefold.imports.parsers.iur.record import Record, read_record
from farefold.imports.parsers.iur.segments import TicketedFlight, parse_flights
from farefold.imports.parsers.iur.ticket_numbers import collect_prefixes, read_ticket_number
from farefold.tickets.source import SourceTicket

RECORD_START = re.compile(r"AA[^\r\n]{9}M0")
SUPPORTED_VERSION = "17"
TICKET_TYPE = "1"
INVOICE_TYPE = "2"
SHORT_VOID_TYPE = "5"
LONG_VOID_TYPE = "F"
SKIP_REASON_BY_TYPE = {"3": "itinerary only", "A": "EMD only", "G": "EMD void"}
ACCOUNTING_LINE = re.compile(r"M5\d\d")
REFUND_TRANSACTION = "R"
EMD_MARKER = re.compile(r"/EMD\b")
# The agency's date can be a day ahead of the airport's or the server's.
TIME_ZONE_TOLERANCE = timedelta(days=1)


def parse_record(lines: list[Line], context: ParseContext) -> ImportEvent:
    header = lines[0]
    header.read_match(Header.VERSION, SUPPORTED_VERSION, SUPPORTED_VERSION)
    record_type = header.read(Header.RECORD_TYPE)
    if record_type in SKIP_REASON_BY_TYPE:
        return SkipEvent(reason=SKIP_REASON_BY_TYPE[record_type])
    if record_type == TICKET_TYPE:
        return IssueEvent(ticket=_parse_ticket(read_record(lines), context))
    if record_type == INVOICE_TYPE:
        return _parse_invoice(lines)
    if record_type == LONG_VOID_TYPE:
        return StatusEvent(kind="void", ticket_numbers=list_ticket_numbers(read_record(lines)))
    if record_type == SHORT_VOID_TYPE:
        header.read_match(ShortVoid.TICKET_COUNT, "01", "01")
        ticket_number = header.read_digits(ShortVoid.TICKET_NUMBER, TICKET_NUMBER_LENGTH)
        return StatusEvent(kind="void", ticket_numbers=[ticket_number])
    raise header.build_error("record type is not 1, 2, 3, 5, A, F or G")


def _parse_invoice(lines: list[Line]) -> ImportEvent:
    # Refund records can lack their blank lines, so their positional lines cannot be counted.
    accounting_lines = [line for line in lines if ACCOUNTING_LINE.match(line.text)]
    check_item_count(lines[0], COUNT_BY_LABEL["M5"], len(accounting_lines))
    prefixes = collect_prefixes(lines)
    ticket_numbers = [
        read_ticket_number(line, Accounting.CARRIER, Accounting.SERIAL, prefixes)
        for line in accounting_lines
        if line.read(Accounting.TRANSACTION) == REFUND_TRANSACTION
        and not EMD_MARKER.search(line.text)
    ]
    if ticket_numbers:
        return StatusEvent(kind="refund", ticket_numbers=list(dict.fromkeys(ticket_numbers)))
    if ACCOUNTING_LINE.match(lines[-1].text):
        raise lines[-1].build_error("the record is truncated: it ends inside an item")
    return SkipEvent(reason="invoice only")


def _parse_ticket(record: Record, context: ParseContext) -> SourceTicket:
    record.check_complete()
    header = record.header
    flights = parse_flights(record, context.receipt_date)
    issue_date = _resolve_issue_date(header, flights, context.receipt_date)
    issued_at = None
    if header.read(Header.ISSUE_TIME):
        issue_time = read_time(header, Header.ISSUE_TIME)
        issued_at = datetime.combine(issue_date, issue_time, tzinfo=context.time_zone)
    with header.report_validation_errors():
        return SourceTicket(
            pnr=header.read(Header.PNR),
            pcc=header.read(Header.ISSUING_PCC),
            issue_date=issue_date,
            issued_at=issued_at,
            endorsement=join_endorsements(map(read_endorsement, record.items["M2"]), record.lines),
            passengers=list(parse_passengers(record, flights)),
            segments=[flight.segment for flight in flights],
        )


def _resolve_issue_date(header: Line, flights: list[TicketedFlight], receipt_date: date) -> date:
    """The issue date has no year, but it precedes the first departure, which has one."""
    departure_dates = (flight.segment.dep.date() for flight in flights if flight.segment.dep)
    latest_date = next(departure_dates, receipt_date) + TIME_ZONE_TOLERANCE
    return read_partial_date(header, Header.ISSUE_DATE).resolve_on_or_before(latest_date)
