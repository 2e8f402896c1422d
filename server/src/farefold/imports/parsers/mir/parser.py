"""Converts one MIR to its import event."""

import re
from datetime import UTC, date, datetime
from typing import Literal

from farefold.imports.events import ImportEvent, IssueEvent, ParseContext, SkipEvent, StatusEvent
from farefold.imports.parsers.gds.codes import TICKET_NUMBER_LENGTH
from farefold.imports.parsers.gds.dates import read_12_or_24_hour_time, read_date
from farefold.imports.parsers.gds.free_text import join_endorsements
from farefold.imports.parsers.gds.lines import Line
from farefold.imports.parsers.mir.fare_basis import read_endorsement
from farefold.imports.parsers.mir.fares import check_exchange_collection
from farefold.imports.parsers.mir.layout import Booking, Indicators, Refund, Summary, Transmission
from farefold.imports.parsers.mir.passengers import (
    find_ticketing_date,
    parse_passengers,
    read_ticket_numbers,
)
from farefold.imports.parsers.mir.record import Record, read_record
from farefold.imports.parsers.mir.segments import parse_flights
from farefold.tickets.source import SourcePassenger, SourceTicket

RECORD_START = re.compile("T51[GV]")
KIND_BY_RECORD_TYPE: dict[str, Literal["issue", "void", "refund", "reinstate"]] = {
    "H": "issue",
    "A": "issue",
    "X": "issue",
    "N": "issue",
    "V": "void",
    "S": "void",
    "R": "refund",
    "U": "reinstate",
    "C": "reinstate",
}
COPY_TYPE = "A"


def parse_record(lines: list[Line], context: ParseContext) -> ImportEvent:
    record = read_record(lines)
    kind = KIND_BY_RECORD_TYPE.get(record.indicators.read(Indicators.RECORD_TYPE))
    if kind is None:
        record_types = ", ".join(KIND_BY_RECORD_TYPE)
        raise record.indicators.build_error(f"record type is not one of {record_types}")
    if record.items["A19"]:
        return SkipEvent(reason="MCO only")
    record.check_item_counts()
    ticket_numbers = _list_ticket_numbers(record)
    if not ticket_numbers:
        return SkipEvent(reason="itinerary only")
    if kind == "issue":
        return IssueEvent(ticket=_parse_ticket(record, context))
    return StatusEvent(kind=kind, ticket_numbers=ticket_numbers)


def _list_ticket_numbers(record: Record) -> list[str]:
    passenger_numbers = [
        numbers[0]
        for line in record.list_lines("A02")
        if (numbers := read_ticket_numbers(record, line))
    ]
    return list(dict.fromkeys(passenger_numbers)) or [
        line.read_digits(Refund.TICKET_NUMBER, TICKET_NUMBER_LENGTH)
        for line in record.list_lines("A23")
    ]


def _parse_ticket(record: Record, context: ParseContext) -> SourceTicket:
    record.check_last_section()
    if not record.items["A08"]:
        raise record.counts.build_error(
            "the record has no fare basis (A08) item: it is truncated or not an air ticket"
        )
    issue_date, issued_at = _read_issue_time(record, context)
    flights = parse_flights(record, issue_date)
    passengers = list(parse_passengers(record, flights))
    _check_exchange(record, passengers)
    booking = record.booking
    with booking.report_validation_errors():
        return SourceTicket(
            pnr=booking.read(Booking.PNR),
            pcc=booking.read(Booking.TICKETING_PCC) or booking.read(Booking.BOOKING_PCC),
            issue_date=issue_date,
            issued_at=issued_at,
            tour_code=record.summary.read(Summary.TOUR_CODE),
            endorsement=join_endorsements(map(read_endorsement, record.items["A08"]), record.lines),
            passengers=passengers,
            segments=[flight.segment for flight in flights],
        )


def _read_issue_time(record: Record, context: ParseContext) -> tuple[date, datetime | None]:
    created_at = datetime.combine(
        read_date(record.transmission, Transmission.CREATION_DATE),
        read_12_or_24_hour_time(record.transmission, Transmission.CREATION_TIME),
        tzinfo=UTC if context.mir_times_are_utc else context.time_zone,
    )
    local_date = created_at.astimezone(context.time_zone).date()
    if record.indicators.read(Indicators.RECORD_TYPE) == COPY_TYPE:
        # The header has the time of the copy, which can be days after the issue.
        ticketing_date = find_ticketing_date(record)
        if ticketing_date and ticketing_date != local_date:
            return ticketing_date, None
    return local_date, created_at


def _check_exchange(record: Record, passengers: list[SourcePassenger]) -> None:
    if any(passenger.replaces_ticket_number for passenger in passengers):
        check_exchange_collection(record, [each.fare for each in passengers if each.fare])
    elif record.indicators.read(Indicators.EXCHANGE) == "Y":
        raise record.indicators.build_error("the record is an exchange of no ticket (A10)")
