"""The ticketed flights of an AIR."""

import re
from datetime import date, datetime, time
from typing import NamedTuple

from farefold.imports.parsers.air.layout import (
    ARRIVAL_TERMINAL_BY_VERSION,
    SCHEDULE_BY_FLIGHT_LENGTH,
    Booking,
    FareBasisEntry,
    Flight,
    Header,
    Segment,
    ValidatingCarrier,
)
from farefold.imports.parsers.air.record import Record
from farefold.imports.parsers.gds import codes
from farefold.imports.parsers.gds.dates import read_partial_date, read_time
from farefold.imports.parsers.gds.lines import Line
from farefold.tickets.source import SourceSegment

SURFACE_FLIGHT = "VOID"
END_OF_DAY = "2400"
LOCATOR = re.compile(r"([A-Z0-9]{2}) (\w+)")
MISSING_LOCATOR = "NOSYNC"
DISCOUNT_DESIGNATOR = re.compile(r"(CH|IN|ID|AD)\d*")


class TicketedFlight(NamedTuple):
    number: int
    # The index among all H- lines, surface segments included, which the seat entries follow.
    line_index: int
    segment: SourceSegment
    baggage: str
    fare_basis: str | None


def parse_flights(record: Record, issue_date: date) -> list[TicketedFlight]:
    indexed_lines = [
        (line_index, line)
        for line_index, line in enumerate(record.shared.lines["H-"])
        if line.read(Segment.FLIGHT) != SURFACE_FLIGHT
    ]
    codes.check_segment_count(record.header, indexed_lines)
    fare_basis_line = record.shared.find_line("M-")
    fare_bases = map(_read_fare_basis, fare_basis_line.split_elements() if fare_basis_line else [])
    flights = []
    previous_date = issue_date
    for line_index, line in indexed_lines:
        line.read_match(Segment.NUMBER_AND_ORIGIN, r"\d{3}[OX ][A-Z]{3}", "that of a flight")
        flight_number = line.extract(Segment.FLIGHT).read(Flight.NUMBER)
        with line.report_validation_errors():
            if flight_number.startswith(codes.OPEN_FLIGHT_NUMBER):
                segment = _parse_open_segment(record, line)
                baggage = line.read(Segment.OPEN_BAGGAGE)
            else:
                segment = _parse_dated_segment(record, line, previous_date)
                baggage = line.read(Segment.BAGGAGE)
        previous_date = segment.dep.date() if segment.dep else previous_date
        number = int(line.read_digits(Segment.NUMBER, 3))
        flights.append(TicketedFlight(number, line_index, segment, baggage, next(fare_bases, None)))
    return flights


def _parse_open_segment(record: Record, line: Line) -> SourceSegment:
    flight = line.extract(Segment.FLIGHT)
    carrier = flight.read(Flight.CARRIER)
    return SourceSegment(
        carrier=carrier,
        from_iata=line.read(Segment.ORIGIN),
        to_iata=line.read(Segment.DESTINATION),
        rbd=flight.read(Flight.RBD) or flight.read(Flight.SERVICE_CLASS),
        airline_pnr=_find_locator(record, carrier),
    )


def _parse_dated_segment(record: Record, line: Line, previous_date: date) -> SourceSegment:
    flight = line.extract(Segment.FLIGHT)
    carrier = flight.read(Flight.CARRIER)
    departure, arrival = _read_schedule(flight, previous_date)
    return SourceSegment(
        carrier=carrier,
        flight_no=codes.normalize_flight_number(flight.read(Flight.NUMBER)),
        from_iata=line.read(Segment.ORIGIN),
        to_iata=line.read(Segment.DESTINATION),
        dep=departure,
        arr=arrival,
        rbd=flight.read(Flight.RBD),
        status=line.read(Segment.STATUS),
        airline_pnr=_find_locator(record, carrier),
        operating_carrier=_find_operating_carrier(record, line, carrier),
        from_terminal=line.read(Segment.DEPARTURE_TERMINAL),
        to_terminal=line.read(ARRIVAL_TERMINAL_BY_VERSION[record.header.read(Header.VERSION)]),
    )


def _read_schedule(flight: Line, previous_date: date) -> tuple[datetime, datetime]:
    schedule = SCHEDULE_BY_FLIGHT_LENGTH.get(len(flight.text))
    if schedule is None:
        raise flight.build_error(
            f"{Segment.FLIGHT.name} has {len(flight.text)} characters; expected 35 or 43"
        )
    partial_departure_date = read_partial_date(flight, schedule.departure_date)
    departure_date = partial_departure_date.resolve_on_or_after(previous_date)
    arrival_date = read_partial_date(flight, schedule.arrival_date).resolve_nearest(departure_date)
    # With 2400, the arrival date has already been advanced.
    is_midnight = flight.read(schedule.arrival_time) == END_OF_DAY
    arrival_time = time.min if is_midnight else read_time(flight, schedule.arrival_time)
    return (
        datetime.combine(departure_date, read_time(flight, schedule.departure_time)),
        datetime.combine(arrival_date, arrival_time),
    )


def _find_locator(record: Record, carrier: str) -> str | None:
    for element in record.get_shared_line("MUC1A").split_elements()[
        Booking.FIRST_LOCATOR_ELEMENT :
    ]:
        match = LOCATOR.match(element.text)
        if match and match[1] == carrier and match[2] != MISSING_LOCATOR:
            return match[2]
    return None


def _find_operating_carrier(record: Record, line: Line, carrier: str) -> str | None:
    codeshare_line = _find_related_line(record, "X-", line)
    owner_line = _find_related_line(record, "Y-", line)
    operating_carrier = (
        codeshare_line.extract(Segment.FLIGHT).read(Flight.CARRIER)
        or line.read(Segment.OPERATING_CARRIER_NAME)
        or owner_line.read(Segment.OWNER_CODE)
        or owner_line.read(Segment.OWNER_NAME)
    )
    marketing_carrier_names = [
        carrier_line.read(ValidatingCarrier.NAME)
        for carrier_line in record.shared.lines["A-"]
        if carrier_line.read(ValidatingCarrier.CODE) == carrier
    ]
    return None if operating_carrier in [carrier, *marketing_carrier_names] else operating_carrier


def _find_related_line(record: Record, prefix: str, segment_line: Line) -> Line:
    """Return a blank line when the segment has no line with `prefix`."""
    number = segment_line.read(Segment.NUMBER)
    lines = (line for line in record.shared.lines[prefix] if line.read(Segment.NUMBER) == number)
    return next(lines, Line(segment_line.number, ""))


def _read_fare_basis(entry: Line) -> str:
    fare_basis = entry.read(FareBasisEntry.FARE_BASIS)
    designator = entry.read_raw(FareBasisEntry.DESIGNATOR).rstrip()
    # A fare basis that fills its field continues in the designator's.
    is_full = len(fare_basis) == FareBasisEntry.WIDTH
    if is_full and designator.isalnum() and not DISCOUNT_DESIGNATOR.fullmatch(designator):
        fare_basis += designator
    return codes.remove_ticket_designator(fare_basis)
