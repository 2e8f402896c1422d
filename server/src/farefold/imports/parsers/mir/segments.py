"""The flights of a MIR's fare (A04). The PNR's other flights (A05) are not on the ticket."""

from datetime import date, datetime, timedelta
from typing import NamedTuple

from farefold.imports.parsers.gds import codes
from farefold.imports.parsers.gds.dates import read_12_or_24_hour_time, read_date, read_partial_date
from farefold.imports.parsers.gds.lines import Line
from farefold.imports.parsers.mir.layout import FareBasis, Segment, Tag, Transmission, VendorLocator
from farefold.imports.parsers.mir.record import Record, extract_tag, read_tag
from farefold.tickets.source import SourceSegment

SURFACE_MARKER = "ARNK"
OPEN_STATUS = "NO"
SAME_DAY_ARRIVAL = 2
LOCATOR_PREFIX = "A14VL-"
# Airlines that are hosted on Amadeus have their locator under its code.
AMADEUS_VENDOR = "1A"


class TicketedFlight(NamedTuple):
    number: str
    segment: SourceSegment
    baggage: str


def parse_flights(record: Record, issue_date: date) -> list[TicketedFlight]:
    lines = _list_ticketed_lines(record)
    codes.check_segment_count(record.counts, lines)
    previous_date = issue_date
    if record.transmission.read(Transmission.FIRST_TRAVEL_DATE):
        first_travel_date = read_partial_date(record.transmission, Transmission.FIRST_TRAVEL_DATE)
        previous_date = first_travel_date.resolve_on_or_after(issue_date)
    flights = []
    for line in lines:
        with line.report_validation_errors():
            segment = _parse_segment(record, line, previous_date)
        previous_date = segment.dep.date() if segment.dep else previous_date
        flights.append(
            TicketedFlight(line.read(Segment.NUMBER), segment, line.read(Segment.BAGGAGE))
        )
    return flights


def _list_ticketed_lines(record: Record) -> list[Line]:
    priced_numbers = {line.read(FareBasis.SEGMENT_NUMBER) for line in record.list_lines("A08")}
    lines = []
    for line in record.list_lines("A04"):
        has_flight = line.read(Segment.FLIGHT_NUMBER).lstrip("0").isdecimal()
        is_surface = SURFACE_MARKER in line.text and not has_flight
        is_marked_unticketed = read_tag(line.extract(Segment.TAGS), Tag.TICKETED) == "N"
        is_priced = line.read(Segment.NUMBER) in priced_numbers
        if not is_surface and (is_priced or not is_marked_unticketed):
            lines.append(line)
    return lines


def _parse_segment(record: Record, line: Line, previous_date: date) -> SourceSegment:
    carrier = line.read(Segment.CARRIER)
    flight_number = line.read(Segment.FLIGHT_NUMBER)
    is_open = line.read(Segment.STATUS) == OPEN_STATUS or flight_number == codes.OPEN_FLIGHT_NUMBER
    departure, arrival = (None, None) if is_open else _read_schedule(line, previous_date)
    return SourceSegment(
        carrier=carrier,
        flight_no=None if is_open else codes.normalize_flight_number(flight_number),
        from_iata=line.read(Segment.ORIGIN),
        to_iata=line.read(Segment.DESTINATION),
        dep=departure,
        arr=arrival,
        rbd=line.read(Segment.RBD),
        status=None if is_open else line.read(Segment.STATUS),
        airline_pnr=_find_locator(record, carrier) or _find_locator(record, AMADEUS_VENDOR),
        operating_carrier=_find_operating_carrier(line.extract(Segment.TAGS)),
        from_terminal=codes.normalize_terminal(line.read(Segment.DEPARTURE_TERMINAL)),
    )


def _read_schedule(line: Line, previous_date: date) -> tuple[datetime, datetime]:
    full_date = extract_tag(line.extract(Segment.TAGS), Tag.DEPARTURE_DATE)
    if full_date.read(Tag.DEPARTURE_DATE):
        departure_date = read_date(full_date, Tag.DEPARTURE_DATE)
    else:
        partial_date = read_partial_date(line, Segment.DEPARTURE_DATE)
        departure_date = partial_date.resolve_on_or_after(previous_date)
    arrival_day = int(line.read_match(Segment.ARRIVAL_DAY, "[1-4]", "1, 2, 3 or 4").group())
    arrival_date = departure_date + timedelta(days=arrival_day - SAME_DAY_ARRIVAL)
    return (
        datetime.combine(departure_date, read_12_or_24_hour_time(line, Segment.DEPARTURE_TIME)),
        datetime.combine(arrival_date, read_12_or_24_hour_time(line, Segment.ARRIVAL_TIME)),
    )


def _find_locator(record: Record, vendor: str) -> str | None:
    for line in record.list_lines("A14"):
        if line.text.startswith(LOCATOR_PREFIX) and line.read(VendorLocator.VENDOR) == vendor:
            return line.read(VendorLocator.LOCATOR)
    return None


def _find_operating_carrier(tags: Line) -> str | None:
    name = read_tag(tags, Tag.OPERATING_CARRIER_LONG) or read_tag(tags, Tag.OPERATING_CARRIER)
    return None if name == read_tag(tags, Tag.MARKETING_CARRIER_LONG) else name
