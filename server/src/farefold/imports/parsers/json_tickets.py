"""Parses a JSON file that holds one Ticket or an array of Tickets."""

from collections.abc import Iterator
from typing import BinaryIO

from pydantic import ValidationError

from farefold.errors import InvalidFileError
from farefold.fields import describe_validation_errors
from farefold.imports.events import ImportEvent, IssueEvent, SkipEvent
from farefold.imports.parsers.json_reader import JsonReader
from farefold.tickets.source import SourceTicket

DATE_HINT = "; write a date as YYYY-MM-DD and a local time as YYYY-MM-DDTHH:MM"


def parse_json_tickets(file: BinaryIO) -> Iterator[ImportEvent]:
    reader = JsonReader(file)
    if not reader.consume_token("["):
        yield _build_event(reader.read_value(), location="")
    elif reader.consume_token("]"):
        yield SkipEvent(reason="empty array")
    else:
        yield from _parse_array_elements(reader)
    if not reader.is_at_end():
        raise reader.build_error("Extra data; put several tickets in one array")


def _parse_array_elements(reader: JsonReader) -> Iterator[IssueEvent]:
    index = 0
    while True:
        yield _build_event(reader.read_value(), location=f"array index {index}: ")
        if reader.consume_token("]"):
            return
        if not reader.consume_token(","):
            raise reader.build_error("Expecting ',' or ']'")
        index += 1


def _build_event(value: object, location: str) -> IssueEvent:
    if not isinstance(value, dict):
        raise InvalidFileError(f"{location}a ticket must be a JSON object")
    try:
        return IssueEvent(ticket=SourceTicket.model_validate(value))
    except ValidationError as error:
        has_date_error = any(detail["type"].startswith("date") for detail in error.errors())
        causes = describe_validation_errors(error.errors())
        raise InvalidFileError(location + causes + (DATE_HINT if has_date_error else "")) from None
