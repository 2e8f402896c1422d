"""Normalises the codes that every GDS takes from the airline standards."""

import re
from collections.abc import Sized
from typing import Literal

from farefold.imports.parsers.gds.lines import Line
from farefold.tickets.source import MAX_SEGMENT_COUNT

CARRIER_CODE = re.compile(r"[A-Z][A-Z0-9]|[0-9][A-Z]")
CHILD_CODE = re.compile(r"CHD|CNN|CH|C\d\d?")
INFANT_CODES = {"INF", "INS", "IN"}
MEAL_CODE = re.compile(r"[A-Z]{2}ML")
REFUSED_STATUSES = {"HX", "NO", "UC", "UN", "US", "XX"}
OPEN_FLIGHT_NUMBER = "OPEN"
TICKET_NUMBER_LENGTH = 13
SERIAL_LENGTH = 10
COUPONS_PER_TICKET = 4
MAX_CONJUNCTION_COUNT = 3


def map_passenger_type(code: str) -> Literal["ADT", "CHD", "INF"]:
    if code in INFANT_CODES:
        return "INF"
    return "CHD" if CHILD_CODE.fullmatch(code) else "ADT"


def is_active_meal_request(ssr_code: str, status: str) -> bool:
    return bool(MEAL_CODE.fullmatch(ssr_code)) and status not in REFUSED_STATUSES


def normalize_flight_number(text: str) -> str:
    return text.lstrip("0")


def normalize_seat(text: str) -> str | None:
    match = re.fullmatch(r"0*([1-9]\d{0,2}[A-Z])", text)
    return match[1] if match else None


def normalize_terminal(text: str) -> str:
    return re.sub(r"^(TERMINAL +|T(?=\d))", "", text)


def remove_ticket_designator(fare_basis: str) -> str:
    return fare_basis.partition("/")[0]


def list_conjunction_numbers(line: Line, ticket_number: str, conjunction_count: int) -> list[str]:
    if conjunction_count > MAX_CONJUNCTION_COUNT:
        raise line.build_error(f"the ticket has more than {MAX_CONJUNCTION_COUNT} conjunctions")
    return [
        str(int(ticket_number) + offset).zfill(TICKET_NUMBER_LENGTH)
        for offset in range(1, conjunction_count + 1)
    ]


def check_segment_count(line: Line, segments: Sized) -> None:
    if not 1 <= len(segments) <= MAX_SEGMENT_COUNT:
        raise line.build_error(
            f"the record has {len(segments)} ticketed flights; expected 1 to {MAX_SEGMENT_COUNT}"
        )
