"""The passenger blocks of an AIR."""

import re
from typing import NamedTuple

from farefold.imports.parsers.air.fares import parse_fare
from farefold.imports.parsers.air.layout import Passenger, Seats, Ssr, Ticket
from farefold.imports.parsers.air.record import Block, Record
from farefold.imports.parsers.air.segments import TicketedFlight
from farefold.imports.parsers.gds import codes
from farefold.imports.parsers.gds.free_text import decode_ssr_email, match_email
from farefold.imports.parsers.gds.lines import Line
from farefold.tickets.source import Coupon, PassengerType, SourcePassenger

ASSOCIATION = re.compile(r"([SP])(\d{1,3}(?:[,-]\d{1,3})*)")
TICKET_NUMBER_PATTERN = r"(?P<prefix>\d{3})-(?P<serial>\d{10})(?:-(?P<suffix>\d\d))?"
ORIGINAL_TICKET_NUMBER = re.compile(r"(\d{3})-?(\d{10})")
CONJUNCTION_SUFFIX_MODULUS = 100
NAME_GROUP = re.compile(r"\(([^()]*)\)")
CONTACT_EMAIL = re.compile(r"(?:^| )(?:N-E\+|E[- ]) *(\S+@\S+)")
RESERVED_SEAT = re.compile(r"/S(\w+)\.\w?")
EMAIL_SSR_CODE = "CTCE"


class AssociatedLine(NamedTuple):
    """A line without its `;S` and `;P` associations. An empty set means all."""

    line: Line
    segment_numbers: set[int]
    passenger_numbers: set[int]


def split_associations(line: Line) -> AssociatedLine:
    numbers: dict[str, set[int]] = {"S": set(), "P": set()}
    elements = line.text.rstrip("; ").split(";")
    while len(elements) > 1 and (match := ASSOCIATION.fullmatch(elements[-1].strip())):
        for first, last in re.findall(r"(\d+)(?:-(\d+))?", match[2]):
            numbers[match[1]].update(range(int(first), int(last or first) + 1))
        elements.pop()
    return AssociatedLine(Line(line.number, ";".join(elements)), numbers["S"], numbers["P"])


def read_ticket_numbers(ticket_line: Line) -> list[str]:
    """Return the ticket number, followed by its conjunction ticket numbers."""
    match = ticket_line.read_match(
        Ticket.NUMBER, TICKET_NUMBER_PATTERN, "a prefix, a serial and an optional 2-digit suffix"
    )
    number = match["prefix"] + match["serial"]
    conjunction_count = (int(match["suffix"] or number) - int(number)) % CONJUNCTION_SUFFIX_MODULUS
    return [number, *codes.list_conjunction_numbers(ticket_line, number, conjunction_count)]


def parse_passenger(
    record: Record, block: Block, index: int, flights: list[TicketedFlight]
) -> SourcePassenger:
    name_line = block.lines["I-"][0]
    number = int(name_line.read_digits(Passenger.NUMBER, 2))
    name = name_line.read(Passenger.NAME)
    passenger_type = _read_passenger_type(name)
    ticket_number, *conjunction_numbers = _read_single_ticket(block)
    original_issue_line = block.find_line("FO")
    requests = _list_requests(block, number)
    # An infant has the number of its adult, whose seats and meals are not the infant's.
    is_infant = passenger_type == "INF"
    seats = {} if is_infant else _read_seats(block, number)
    with name_line.report_validation_errors():
        return SourcePassenger(
            index=index,
            name=name.partition("(")[0],
            type=passenger_type,
            ticket_number=ticket_number,
            email=_find_email(name_line, requests),
            fare=parse_fare(record, has_original_issue=original_issue_line is not None),
            coupons=[
                Coupon(
                    segment_index=segment_index,
                    seat=seats.get(flight.line_index),
                    meal=None if is_infant else _find_meal(requests, flight.number),
                    baggage=flight.baggage,
                    fare_basis=flight.fare_basis,
                )
                for segment_index, flight in enumerate(flights)
            ],
            conjunction_ticket_numbers=conjunction_numbers,
            replaces_ticket_number=(
                _read_replaced_ticket_number(original_issue_line) if original_issue_line else None
            ),
        )


def _read_passenger_type(name: str) -> PassengerType:
    for group in NAME_GROUP.findall(name):
        code, _, details = group.partition("/")
        passenger_type = codes.map_passenger_type(code)
        # (INF/GIVEN/DDMMMYY) marks the adult who travels with that infant.
        if passenger_type == "CHD" or (passenger_type == "INF" and not details):
            return passenger_type
    return "ADT"


def _read_single_ticket(block: Block) -> list[str]:
    first_line, *other_lines = block.lines["T-"]
    ticket_numbers = read_ticket_numbers(first_line)
    for line in other_lines:
        if read_ticket_numbers(line) != ticket_numbers:
            raise line.build_error("the passenger has a second ticket, but the record has one fare")
    return ticket_numbers


def _read_replaced_ticket_number(line: Line) -> str:
    """Read `ORIGINAL/IATA NUMBER/REPLACED`. The two tickets differ from the second exchange on."""
    original_issue, _, remainder = line.text.partition("/")
    _, _, replaced_ticket = remainder.partition("/")
    match = ORIGINAL_TICKET_NUMBER.match(replaced_ticket) or ORIGINAL_TICKET_NUMBER.search(
        original_issue
    )
    if match is None:
        raise line.build_error("the FO line has no ticket number")
    return "".join(match.groups())


def _list_requests(block: Block, passenger_number: int) -> list[AssociatedLine]:
    return [
        request
        for request in map(split_associations, block.lines["SSR"])
        if not request.passenger_numbers or passenger_number in request.passenger_numbers
    ]


def _find_meal(requests: list[AssociatedLine], segment_number: int) -> str | None:
    for line, segment_numbers, _ in requests:
        is_on_segment = not segment_numbers or segment_number in segment_numbers
        if is_on_segment and codes.is_active_meal_request(
            line.read(Ssr.CODE), line.read(Ssr.STATUS)
        ):
            return line.read(Ssr.CODE)
    return None


def _find_email(name_line: Line, requests: list[AssociatedLine]) -> str | None:
    ssr_emails = [
        decode_ssr_email(request.line.text.partition("/")[2])
        for request in requests
        if request.line.read(Ssr.CODE) == EMAIL_SSR_CODE
    ]
    contacts = name_line.read(Passenger.CONTACTS).removeprefix("AP").split("//")
    contact_emails = [
        match_email(match[1]) for contact in contacts if (match := CONTACT_EMAIL.search(contact))
    ]
    return next(filter(None, ssr_emails + contact_emails), None)


def _read_seats(block: Block, passenger_number: int) -> dict[int, str | None]:
    """Return the seats by the index of their H- line."""
    return {
        line_index: codes.normalize_seat(match[1])
        for line in block.lines["S-"]
        if line.read(Seats.PASSENGER_NUMBER) == f"{passenger_number:02}"
        for line_index, entry in enumerate(line.extract(Seats.ENTRIES).split_elements())
        if (match := RESERVED_SEAT.fullmatch(entry.text.strip()))
    }
