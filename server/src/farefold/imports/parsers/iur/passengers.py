"""Joins an IUR ticket (M2) to its passenger (M1), entitlements (M4) and remarks (M9)."""

import re
from collections.abc import Iterator

from farefold.imports.parsers.gds import codes
from farefold.imports.parsers.gds.free_text import decode_ssr_email
from farefold.imports.parsers.gds.lines import Item, Line
from farefold.imports.parsers.iur.fares import parse_fare
from farefold.imports.parsers.iur.layout import ITEM_NUMBER, Entitlement, Passenger, Ticket
from farefold.imports.parsers.iur.record import Record, read_item_numbers
from farefold.imports.parsers.iur.segments import TicketedFlight
from farefold.imports.parsers.iur.ticket_numbers import collect_prefixes, read_ticket_number
from farefold.tickets.source import Coupon, SourcePassenger

# PT-SSR VGML AI KK1 DELBOM0805U04DEC. A request without a flight is for every flight.
SEGMENT_SSR = re.compile(
    r"SSR (?P<code>\w{4}) \w\w (?P<status>[A-Z]{2})\d*"
    r"(?: +(?P<route>[A-Z]{6}) ?\d{1,4}[A-Z](?P<day>\d\d[A-Z]{3}))?"
)
EMAIL_SSR = re.compile(r"SSR CTCE[^/]*/(.+)")
EXCHANGE_RATE = re.compile(r"^BSR ?[\d.]+/?")


def list_ticket_numbers(record: Record) -> list[str]:
    prefixes = collect_prefixes(record.lines)
    lines = record.list_lines("M2")
    if not lines:
        raise record.header.build_error("the record has no ticket (M2) item")
    for line in lines:
        line.read_match(Ticket.CONJUNCTION_COUNT, "0", "0")
    return [
        read_ticket_number(line, Ticket.VALIDATING_CARRIER, Ticket.SERIAL, prefixes)
        for line in lines
    ]


def read_endorsement(ticket: Item) -> str:
    return EXCHANGE_RATE.sub("", ticket.continuations[Ticket.ENDORSEMENT_LINE].text).strip()


def parse_passengers(record: Record, flights: list[TicketedFlight]) -> Iterator[SourcePassenger]:
    passenger_items = {item.line.read(ITEM_NUMBER): item for item in record.items["M1"]}
    tickets = zip(record.items["M2"], list_ticket_numbers(record), strict=True)
    for index, (ticket, ticket_number) in enumerate(tickets):
        passenger_item = passenger_items.get(ticket.line.read(ITEM_NUMBER))
        if passenger_item is None:
            raise ticket.line.build_error("the M2 passenger number matches no passenger (M1)")
        _check_positional_lines(passenger_item, ticket)
        remarks = _list_remarks(record, passenger_item)
        replaced_number = _read_replaced_ticket_number(ticket)
        with passenger_item.line.report_validation_errors():
            passenger = SourcePassenger(
                index=index,
                name=passenger_item.line.read(Passenger.NAME),
                type=codes.map_passenger_type(ticket.line.read(Ticket.PASSENGER_TYPE)),
                ticket_number=ticket_number,
                email=_find_email(remarks),
                fare=parse_fare(record, ticket, is_exchange=replaced_number is not None),
                coupons=list(_build_coupons(record, ticket.line, remarks, flights)),
                replaces_ticket_number=replaced_number,
            )
        yield passenger


def _check_positional_lines(passenger_item: Item, ticket: Item) -> None:
    """Inserted blank lines would move the form of payment to the endorsement's position."""
    segment_numbers = passenger_item.continuations[Passenger.SEGMENT_NUMBERS_LINE]
    entitlement_numbers = ticket.continuations[Ticket.ENTITLEMENT_NUMBERS_LINE]
    if segment_numbers.is_blank() and entitlement_numbers.is_blank():
        raise segment_numbers.build_error("the passenger's segment numbers are blank")


def _list_remarks(record: Record, passenger_item: Item) -> list[str]:
    numbers = set(read_item_numbers(passenger_item.continuations[Passenger.REMARK_NUMBERS_LINE]))
    return [line.text for line in record.list_lines("M9") if line.read(ITEM_NUMBER) in numbers]


def _read_replaced_ticket_number(ticket: Item) -> str | None:
    line = ticket.continuations[Ticket.EXCHANGED_TICKET_LINE]
    if line.is_blank():
        return None
    return line.read_digits(Ticket.EXCHANGED_TICKET_NUMBER, codes.TICKET_NUMBER_LENGTH)


def _build_coupons(
    record: Record, ticket_line: Line, remarks: list[str], flights: list[TicketedFlight]
) -> Iterator[Coupon]:
    entitlements = {
        line.read(ITEM_NUMBER): line
        for line in record.list_lines("M4")
        if line.read(Entitlement.PASSENGER_TYPE) == ticket_line.read(Ticket.PASSENGER_TYPE)
    }
    for segment_index, flight in enumerate(flights):
        entitlement = entitlements.get(flight.number, Line(ticket_line.number, ""))
        yield Coupon(
            segment_index=segment_index,
            seat=flight.seat_by_passenger_number.get(ticket_line.read(ITEM_NUMBER)),
            meal=_find_meal(remarks, flight),
            baggage=entitlement.read(Entitlement.BAGGAGE),
            fare_basis=codes.remove_ticket_designator(entitlement.read(Entitlement.FARE_BASIS)),
        )


def _find_meal(remarks: list[str], flight: TicketedFlight) -> str | None:
    route = flight.segment.from_iata + flight.segment.to_iata
    for match in filter(None, map(SEGMENT_SSR.search, remarks)):
        is_on_flight = match.group("route", "day") in [(route, flight.departure_day), (None, None)]
        if is_on_flight and codes.is_active_meal_request(match["code"], match["status"]):
            return match["code"]
    return None


def _find_email(remarks: list[str]) -> str | None:
    emails = (decode_ssr_email(match[1]) for match in map(EMAIL_SSR.search, remarks) if match)
    return next(filter(None, emails), None)
