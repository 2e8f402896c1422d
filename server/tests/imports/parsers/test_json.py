import io
import json

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from farefold.errors import InvalidFileError
from farefold.imports.parsers import json_reader, parse_file
from tests.imports.parsers.samples import (
    CONTEXT,
    RECORD_NAMES,
    get_refusal,
    load_expected_events,
    parse_event_kind,
    parse_events,
    parse_fare,
    parse_passenger,
    parse_ticket,
    replace_text,
)

TICKET = """{
  "pnr": "AB12CD", "pcc": "DEL1A2B", "issue_date": "2025-01-10",
  "passengers": [
    {"index": 0, "name": "D'SOUZA/ZOË", "type": "ADT", "ticket_number": "0981234567890"}
  ],
  "fare": {"currency": "INR", "base": 4200.00, "taxes": [{"code": "YQ", "amount": 500.00}],
           "gst": 210.00, "ob_fees": 0, "total": 4910.00}
}"""
ISSUE_EVENTS = [
    event for name in RECORD_NAMES for event in load_expected_events(name) if "ticket" in event
]
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=8),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.text(max_size=4), values),
    max_leaves=3,
)


@pytest.fixture
def small_buffer(monkeypatch):
    monkeypatch.setattr(json_reader, "MAX_VALUE_LENGTH", 1001)


def build_array(*tickets):
    return "[" + ",\n".join(tickets) + "]"


def test_single_ticket_gives_one_issue_event():
    assert parse_ticket(TICKET)["pnr"] == "AB12CD"


def test_array_of_parsed_tickets_gives_the_same_events():
    assert parse_events(json.dumps([event["ticket"] for event in ISSUE_EVENTS])) == ISSUE_EVENTS


def test_empty_array_is_skipped():
    assert parse_event_kind("[ ]") == "skip"


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "utf-16-be"])
def test_file_saved_on_windows_is_read(encoding):
    content = f"\r\n{TICKET}\r\n".replace(",\n", ",\r\n").encode(encoding)

    assert parse_passenger(content)["name"] == "D'SOUZA/ZOË"


def test_file_in_a_legacy_code_page_is_refused():
    assert get_refusal(TICKET.encode("cp1252")) == (
        "line 4: the text is not UTF-8; save the file as UTF-8"
    )


def test_amount_can_be_a_string():
    assert parse_fare(replace_text(TICKET, "4910.00", '"4910"')) == parse_fare(TICKET)


def test_amounts_are_summed_without_float_error():
    ticket = TICKET.replace("4200.00", "0.1").replace("500.00", "0.2").replace("210.00", "0")

    assert parse_fare(ticket.replace("4910.00", "0.3"))["total"] == "0.30"


def test_invalid_field_is_refused_with_array_index_and_path():
    refusal = get_refusal(build_array(TICKET, replace_text(TICKET, "0981234567890", "098")))

    assert refusal.startswith("array index 1: passengers.0.ticket_number: ")


def test_ambiguous_date_is_refused_with_the_expected_format():
    assert "write a date as YYYY-MM-DD" in get_refusal(TICKET.replace("2025-01-10", "10/01/2025"))


def test_departure_without_a_time_is_refused():
    segment = {"carrier": "AI", "from_iata": "DEL", "to_iata": "BOM", "dep": "2027-01-22"}

    assert get_refusal(json.dumps(json.loads(TICKET) | {"segments": [segment]})) == (
        "segments.0.dep: the value has no time of day; write it as YYYY-MM-DDTHH:MM"
    )


@pytest.mark.parametrize("flight_number", ["2134", 2134, "6E2134", "6e 2134", "6E-2134"])
def test_flight_number_does_not_repeat_the_carrier(flight_number):
    segment = {"carrier": "6E", "flight_no": flight_number, "from_iata": "DEL", "to_iata": "BOM"}

    ticket = parse_ticket(json.dumps(json.loads(TICKET) | {"segments": [segment]}))

    assert ticket["segments"][0]["flight_no"] == "2134"


def test_null_equals_an_omitted_field():
    ticket = json.loads(TICKET) | {"segments": None}
    ticket["passengers"][0] |= {"status": None, "coupons": None}

    assert parse_events(json.dumps(ticket)) == parse_events(TICKET)


def test_repeated_key_is_refused():
    ticket = replace_text(TICKET, '"pcc"', '"pnr": "EF34GH", "pcc"')

    assert get_refusal(ticket) == "line 1, column 1: invalid JSON: an object repeats the key 'pnr'"


def test_fare_that_does_not_sum_is_refused_with_both_sums():
    assert get_refusal(replace_text(TICKET, "4910.00", "4900")) == (
        "fare: base, taxes, gst and ob_fees sum to 4910.00, but total is 4900.00"
    )


def test_array_element_that_is_not_an_object_is_refused():
    assert get_refusal("[42]") == "array index 0: a ticket must be a JSON object"


@pytest.mark.parametrize(
    ("content", "position", "cause"),
    [
        (f"[{TICKET}", "line 8, column 2", "Expecting ',' or ']'"),
        (f"[{TICKET},]", "line 8, column 3", "Expecting value"),
        (f"{TICKET}\n{TICKET}", "line 9, column 1", "Extra data; put several tickets in one array"),
        ("[" * 200_000, "line 1, column 2", "the value is nested too deeply"),
        (f"[{'9' * 5000}]", "line 1, column 2", "the value has a number that is too large"),
        (f"[1e{'9' * 30}]", "line 1, column 2", "the value has a number that is too large"),
    ],
    ids=["truncated", "trailing comma", "two values", "nesting", "long integer", "exponent"],
)
def test_invalid_json_is_refused_with_its_position(content, position, cause):
    assert get_refusal(content) == f"{position}: invalid JSON: {cause}"


@pytest.mark.usefixtures("small_buffer")
def test_array_longer_than_the_buffer_is_read_whole():
    assert parse_events(build_array(*[TICKET] * 50)) == parse_events(TICKET) * 50


@pytest.mark.usefixtures("small_buffer")
def test_first_event_is_yielded_before_the_file_is_read_whole():
    file = io.BytesIO(build_array(*[TICKET] * 50).encode())

    next(parse_file(file, CONTEXT))

    assert file.tell() < 3000


@pytest.mark.usefixtures("small_buffer")
def test_position_counts_lines_that_left_the_buffer():
    assert get_refusal(build_array(*[TICKET] * 50, "  ?")).startswith("line 401, column 3: ")


@pytest.mark.usefixtures("small_buffer")
def test_ticket_longer_than_the_buffer_is_refused():
    assert get_refusal('{"passengers": [' + "{}," * 2000 + "{}]}").endswith("ticket is too large")


@seed(4)
@settings(max_examples=400, deadline=None, database=None)
@given(st.data())
def test_ticket_with_any_field_value_gives_an_event_or_a_refusal(data):
    ticket = json.loads(json.dumps(ISSUE_EVENTS[0]["ticket"]))
    passenger = ticket["passengers"][0]
    target = data.draw(
        st.sampled_from([ticket, ticket["segments"][0], passenger, passenger["fare"]])
    )
    target[data.draw(st.sampled_from(sorted(target)))] = data.draw(JSON_VALUES)

    try:
        result = parse_event_kind(json.dumps(ticket))
    except InvalidFileError:
        result = "refused"

    assert result in {"issue", "refused"}
