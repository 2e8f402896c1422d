"""The passengers of a MIR (A02), with their seats, meals and exchanged tickets."""

import re
from collections.abc import Iterator
from datetime import date

from farefold.imports.parsers.gds import codes
from farefold.imports.parsers.gds.dates import read_date
from farefold.imports.parsers.gds.lines import Item, Line
from farefold.imports.parsers.mir.fare_basis import read_baggage, read_fare_basis
from farefold.imports.parsers.mir.fares import parse_fare
from farefold.imports.parsers.mir.layout import (
    FARE_INDEX,
    Exchange,
    FareBasis,
    Passenger,
    Service,
    Tag,
    Transmission,
)
from farefold.imports.parsers.mir.record import Record, extract_tag, find_continuation, read_tag
from farefold.imports.parsers.mir.segments import TicketedFlight
from farefold.tickets.source import Coupon, SourcePassenger

FULL_NAME_LINE = re.compile(r"(SI:.)?EN:")
OLD_TICKET_TAG = "TI:"
ALL_NUMBERS = "00"
CONFIRMED_SEAT_STATUSES = {"HK", "KK"}


def read_ticket_numbers(record: Record, line: Line) -> list[str]:
    """Return the ticket number and its conjunctions, or nothing for an unticketed passenger."""
    # A line that is a character short has a shifted serial, which this field reveals.
    ticket_count = int(line.read_digits(Passenger.TICKET_COUNT, 2))
    if not line.read(Passenger.SERIAL):
        return []
    prefix = record.transmission.read_digits(Transmission.TICKET_PREFIX, 3)
    number = prefix + line.read_digits(Passenger.SERIAL, codes.SERIAL_LENGTH)
    return [number, *codes.list_conjunction_numbers(line, number, ticket_count - 1)]


def find_ticketing_date(record: Record) -> date | None:
    for item in record.items["A02"]:
        for line in item.continuations:
            if read_tag(line, Tag.TICKETING_DATE):
                return read_date(extract_tag(line, Tag.TICKETING_DATE), Tag.TICKETING_DATE)
    return None


def parse_passengers(record: Record, flights: list[TicketedFlight]) -> Iterator[SourcePassenger]:
    ticketed_items = [
        (f"{number:02}", item)
        for number, item in enumerate(record.items["A02"], start=1)
        if item.line.read(Passenger.SERIAL)
    ]
    for index, (number, item) in enumerate(ticketed_items):
        line = item.line
        ticket_number, *conjunction_numbers = read_ticket_numbers(record, line)
        exchange = _find_exchange(record, line)
        with line.report_validation_errors():
            passenger = SourcePassenger(
                index=index,
                name=_read_name(item),
                type=codes.map_passenger_type(line.read(Passenger.TYPE)),
                ticket_number=ticket_number,
                fare=parse_fare(record, line, exchange),
                coupons=list(_build_coupons(record, line, number, flights)),
                conjunction_ticket_numbers=conjunction_numbers,
                replaces_ticket_number=_read_old_ticket_number(exchange) if exchange else None,
            )
        yield passenger


def _read_name(item: Item) -> str:
    for line in item.continuations:
        if FULL_NAME_LINE.match(line.text) and (full_name := read_tag(line, Tag.FULL_NAME)):
            return full_name
    return item.line.read(Passenger.NAME)


def _find_exchange(record: Record, line: Line) -> Item | None:
    exchange_index = line.read(Passenger.EXCHANGE_INDEX)
    if not exchange_index.strip("0"):
        return None
    items = record.filter_items("A10", Exchange.INDEX, exchange_index)
    if not items:
        raise line.build_error("exchange index matches no exchange (A10) item")
    return items[0]


def _read_old_ticket_number(exchange: Item) -> str:
    line = find_continuation(exchange, OLD_TICKET_TAG)
    if line is None:
        raise exchange.line.build_error("the exchange (A10) item has no ticket (TI:) line")
    return line.read_digits(Exchange.OLD_TICKET_NUMBER, codes.TICKET_NUMBER_LENGTH)


def _build_coupons(
    record: Record, line: Line, passenger_number: str, flights: list[TicketedFlight]
) -> Iterator[Coupon]:
    fare_basis_lines = {
        item.line.read(FareBasis.SEGMENT_NUMBER): item.line
        for item in record.filter_items("A08", FARE_INDEX, line.read(Passenger.FARE_INDEX))
    }
    # A request for all passengers is not for an infant.
    is_infant = codes.map_passenger_type(line.read(Passenger.TYPE)) == "INF"
    meal_numbers = {passenger_number} if is_infant else {passenger_number, ALL_NUMBERS}
    meals = _read_meals(record, meal_numbers)
    seats = _read_seats(record, passenger_number)
    for segment_index, flight in enumerate(flights):
        fare_basis_line = fare_basis_lines.get(flight.number, Line(line.number, ""))
        yield Coupon(
            segment_index=segment_index,
            seat=seats.get(flight.number),
            meal=meals.get(flight.number) or meals.get(ALL_NUMBERS),
            baggage=read_baggage(fare_basis_line) or flight.baggage,
            fare_basis=read_fare_basis(fare_basis_line),
        )


def _read_seats(record: Record, passenger_number: str) -> dict[str, str | None]:
    return {
        line.read(Service.SEGMENT_NUMBER): codes.normalize_seat(line.read(Service.SEAT))
        for line, _ in record.filter_items("A22", Service.PASSENGER_NUMBER, passenger_number)
        if line.read(Service.SEAT_STATUS) in CONFIRMED_SEAT_STATUSES
    }


def _read_meals(record: Record, passenger_numbers: set[str]) -> dict[str, str]:
    return {
        line.read(Service.SEGMENT_NUMBER): line.read(Service.SSR_CODE)
        for line in record.list_lines("A20")
        if line.read(Service.PASSENGER_NUMBER) in passenger_numbers
        and codes.is_active_meal_request(line.read(Service.SSR_CODE), line.read(Service.SSR_STATUS))
    }
