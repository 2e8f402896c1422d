import codecs
import io
import json
import re
from pathlib import Path

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from farefold.errors import InvalidFileError
from farefold.imports.parsers import detect_format
from tests.imports.parsers.samples import (
    CARD_NUMBER,
    PASSPORT_NUMBERS,
    RECORD_NAMES,
    get_record_path,
    get_refusal,
    load_expected_events,
    load_record,
    parse_events,
    parse_ticket,
    replace_text,
)

each_record = pytest.mark.parametrize("name", RECORD_NAMES)
property_settings = settings(max_examples=600, deadline=None, database=None)


def parse_or_get_refusal(content):
    try:
        return parse_events(content)
    except InvalidFileError as error:
        return error.detail


def assert_events_or_clear_refusal(content):
    result = parse_or_get_refusal(content)
    assert isinstance(result, list) or re.match(r"line \d+(, column \d+)?: \w", result)
    assert CARD_NUMBER not in json.dumps(result)


@each_record
def test_record_gives_its_expected_events(name):
    assert parse_events(get_record_path(name).read_bytes()) == load_expected_events(name)


@each_record
@pytest.mark.parametrize("line_end", ["\r", "\n", "\r\n", "\r\r\n"])
def test_line_ends_do_not_change_events(name, line_end):
    assert parse_events(load_record(name).replace("\n", line_end)) == load_expected_events(name)


@each_record
def test_byte_order_mark_does_not_change_events(name):
    content = codecs.BOM_UTF8 + load_record(name).encode()

    assert parse_events(content) == load_expected_events(name)


@each_record
def test_stripped_trailing_blanks_do_not_change_events(name):
    record = "\n".join(line.rstrip() for line in load_record(name).split("\n")).rstrip()

    assert parse_events(record) == load_expected_events(name)


@each_record
def test_print_spooler_padding_does_not_change_events(name):
    assert parse_events(f"\n\f\n{load_record(name)}\x1a\x00") == load_expected_events(name)


@each_record
def test_format_is_detected_by_content(name):
    file = io.BytesIO(get_record_path(name).read_bytes())

    assert detect_format(file) == Path(name).suffix.removeprefix(".")


@pytest.mark.parametrize("extension", ["air", "mir", "iur"])
def test_concatenated_records_each_give_an_event(extension):
    record = load_record(f"international.{extension}") + load_record(f"void.{extension}")

    assert [event["kind"] for event in parse_events(record)] == ["issue", "void"]


@pytest.mark.parametrize("extension", ["air", "mir", "iur"])
def test_passport_number_in_endorsement_is_masked(extension):
    record = load_record(f"one_way.{extension}")
    record = replace_text(record, "CHANGE FEE APPLIES", f"PSPT {PASSPORT_NUMBERS[0]} ONLY")

    assert parse_ticket(record)["endorsement"] == "NONEND/PSPT *** ONLY"


def test_card_number_in_endorsement_is_masked():
    record = replace_text(load_record("one_way.air"), "CHANGE FEE APPLIES", f"VI{CARD_NUMBER}")

    assert parse_ticket(record)["endorsement"] == "NONEND/VI***"


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "the file is empty"),
        (b"\r\n", "the file is empty"),
        (b"ITINERARY FOR RAO/ASHA", "the file is not an Amadeus AIR"),
        (b"%PDF-1.7", "the file is not an Amadeus AIR"),
        ("AIR-BLK207".encode("utf-16"), "the file is UTF-16"),
    ],
)
def test_unrecognised_file_is_refused(content, cause):
    assert get_refusal(content).startswith(f"line 1: {cause}")


def test_overlong_line_is_refused():
    assert get_refusal("AIR-BLK207\n" + "X" * 10_001) == (
        "line 2: the line is longer than 10000 characters"
    )


def test_overlong_record_is_refused():
    assert get_refusal("AIR-BLK207" + "\n" * 30_000) == (
        "line 20001: the record is longer than 20000 lines"
    )


@seed(1)
@property_settings
@given(st.sampled_from(RECORD_NAMES), st.floats(0, 1))
def test_truncated_record_gives_events_or_a_clear_refusal(name, fraction):
    content = get_record_path(name).read_bytes()

    assert_events_or_clear_refusal(content[: int(len(content) * fraction)])


@seed(2)
@property_settings
@given(st.sampled_from(RECORD_NAMES), st.data())
def test_record_with_mutated_bytes_gives_events_or_a_clear_refusal(name, data):
    content = bytearray(get_record_path(name).read_bytes())
    insertions = st.binary(max_size=3) | st.text("0129AMZ;/-. \n", max_size=3).map(str.encode)
    for _ in range(data.draw(st.integers(1, 6))):
        start = data.draw(st.integers(0, len(content)))
        content[start : start + data.draw(st.integers(0, 3))] = data.draw(insertions)

    assert_events_or_clear_refusal(bytes(content))


@seed(3)
@property_settings
@given(st.sampled_from(RECORD_NAMES), st.data())
def test_record_with_moved_lines_gives_events_or_a_clear_refusal(name, data):
    lines = load_record(name).split("\n")
    indexes = st.integers(1, len(lines) - 1)
    start = data.draw(indexes)
    insertions = [lines[index] for index in data.draw(st.lists(indexes, max_size=3))]
    lines[start : start + data.draw(st.integers(0, 3))] = insertions

    assert_events_or_clear_refusal("\n".join(lines))


@pytest.mark.parametrize("name", ["international.air", "family.mir", "international.iur"])
def test_no_truncation_changes_a_total(name):
    record = load_record(name)
    results = [parse_or_get_refusal(record[:length]) for length in range(0, len(record), 3)]

    totals = {events[0]["ticket"]["fare"]["total"] for events in results if type(events) is list}

    assert totals == {load_expected_events(name)[0]["ticket"]["fare"]["total"]}
