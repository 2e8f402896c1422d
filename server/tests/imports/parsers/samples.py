"""Loads, edits and parses the invented records."""

import io
import json
from dataclasses import replace
from datetime import date
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from farefold.errors import InvalidFileError
from farefold.imports.events import ParseContext, dump_events
from farefold.imports.parsers import parse_file

RECORDS_DIRECTORY = Path(__file__).parent / "records"
RECORD_NAMES = sorted(
    path.name for path in RECORDS_DIRECTORY.glob("*/*") if path.suffix == f".{path.parent.name}"
)
CONTEXT = ParseContext(
    time_zone=ZoneInfo("Asia/Kolkata"), mir_times_are_utc=True, receipt_date=date(2026, 12, 15)
)
CARD_NUMBER = "4111111111111111"
PASSPORT_NUMBERS = ["Z0000001", "Z0000002", "Z0000003"]


def get_record_path(name):
    return RECORDS_DIRECTORY / Path(name).suffix.removeprefix(".") / name


def load_record(name):
    """Return the record's text with LF line ends."""
    return get_record_path(name).read_text(encoding="utf-8-sig")


def load_expected_events(name):
    return json.loads(get_record_path(name).with_suffix(".expected.json").read_text())


def replace_text(record, old, new):
    assert old in record
    return record.replace(old, new)


def replace_line(record, prefix, *new_lines):
    lines = record.split("\n")
    index = next(index for index, line in enumerate(lines) if line.startswith(prefix))
    return "\n".join([*lines[:index], *new_lines, *lines[index + 1 :]])


def find_line(record, prefix):
    return next(line for line in record.split("\n") if line.startswith(prefix))


def overwrite_field(record, prefix, offset, value):
    line = find_line(record, prefix).ljust(offset)
    return replace_line(record, prefix, line[:offset] + value + line[offset + len(value) :])


def truncate_before(record, text):
    return record[: record.index(text)]


def parse_events(content, **context_changes):
    file = io.BytesIO(content.encode() if isinstance(content, str) else content)
    return json.loads(dump_events(parse_file(file, replace(CONTEXT, **context_changes))))


def parse_ticket(content, **context_changes):
    [event] = parse_events(content, **context_changes)
    return event["ticket"]


def parse_passenger(content):
    return parse_ticket(content)["passengers"][0]


def parse_coupon(content):
    return parse_passenger(content)["coupons"][0]


def parse_segment(content):
    return parse_ticket(content)["segments"][0]


def parse_fare(content):
    return parse_ticket(content)["fare"]


def parse_taxes(content):
    return [(tax["code"], tax["amount"]) for tax in parse_fare(content)["taxes"]]


def parse_event_kind(content):
    [event] = parse_events(content)
    return event["kind"]


def get_refusal(content):
    with pytest.raises(InvalidFileError) as error_info:
        parse_events(content)
    return error_info.value.detail
