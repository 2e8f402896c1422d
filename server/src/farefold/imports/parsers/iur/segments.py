"""The flights of an IUR that are on its tickets."""

from datetime import date, datetime, timedelta
from typing import NamedTuple

from farefold.imports.parsers.gds import codes
from farefold.imports.parsers.gds.dates import read_partial_date, read_time
from farefold.imports.parsers.gds.lines import Line
from farefold.imports.parsers.iur.layout import ITEM_NUMBER, Seat, Segment
from farefold.imports.parsers.iur.record import Record, is_air_segment
from farefold.tickets.source import SourceSegment

TICKETED = "1"


class TicketedFlight(NamedTuple):
    number: str
    segment: SourceSegment
    departure_day: str
    seat_by_passenger_number: dict[str, str | None]


def parse_flights(record: Record, receipt_date: date) -> list[TicketedFlight]:
    items = [
        item
        for item in record.items["M3"]
        if is_air_segment(item.line) and item.line.read(Segment.TICKETED) == TICKETED
    ]
    codes.check_segment_count(record.header, items)
    if len(items) > codes.COUPONS_PER_TICKET:
        raise items[codes.COUPONS_PER_TICKET].line.build_error(
            f"the ticket has {len(items)} flights; IUR conjunction tickets are not supported"
        )
    flights = []
    previous_date = receipt_date
    for line, seat_lines in items:
        with line.report_validation_errors():
            segment = _parse_segment(line, previous_date)
        previous_date = segment.dep.date() if segment.dep else previous_date
        seats = {
            seat_line.read(Seat.PASSENGER_NUMBER): codes.normalize_seat(seat_line.read(Seat.SEAT))
            for seat_line in seat_lines
        }
        departure_day = line.read(Segment.DEPARTURE_DATE)
        flights.append(TicketedFlight(line.read(ITEM_NUMBER), segment, departure_day, seats))
    _check_entitlements(record, {flight.number for flight in flights})
    return flights


def _parse_segment(line: Line, previous_date: date) -> SourceSegment:
    carrier = line.read(Segment.CARRIER)
    flight_number = line.read(Segment.FLIGHT_NUMBER)
    is_open = flight_number == codes.OPEN_FLIGHT_NUMBER
    departure, arrival = (None, None) if is_open else _read_schedule(line, previous_date)
    operating_carrier = line.read(Segment.OPERATING_CARRIER)
    is_codeshare = operating_carrier != carrier and codes.CARRIER_CODE.fullmatch(operating_carrier)
    return SourceSegment(
        carrier=carrier,
        flight_no=None if is_open else codes.normalize_flight_number(flight_number),
        from_iata=line.read(Segment.ORIGIN),
        to_iata=line.read(Segment.DESTINATION),
        dep=departure,
        arr=arrival,
        rbd=line.read(Segment.RBD),
        status=None if is_open else line.read(Segment.STATUS),
        airline_pnr=line.read(Segment.AIRLINE_LOCATOR),
        operating_carrier=operating_carrier if is_codeshare else None,
        from_terminal=codes.normalize_terminal(line.read(Segment.DEPARTURE_TERMINAL)),
        to_terminal=codes.normalize_terminal(line.read(Segment.ARRIVAL_TERMINAL)),
    )


def _read_schedule(line: Line, previous_date: date) -> tuple[datetime, datetime]:
    partial_date = read_partial_date(line, Segment.DEPARTURE_DATE, Segment.DEPARTURE_YEAR)
    departure_date = partial_date.resolve_on_or_after(previous_date)
    day_count = int(line.read_match(Segment.ARRIVAL_DAY, "[01]", "0 or 1").group())
    arrival_date = departure_date + timedelta(days=day_count)
    return (
        datetime.combine(departure_date, read_time(line, Segment.DEPARTURE_TIME)),
        datetime.combine(arrival_date, read_time(line, Segment.ARRIVAL_TIME)),
    )


def _check_entitlements(record: Record, segment_numbers: set[str]) -> None:
    for line in record.list_lines("M4"):
        if line.read(ITEM_NUMBER) not in segment_numbers:
            raise line.build_error("the M4 segment number matches no ticketed flight (M3)")
