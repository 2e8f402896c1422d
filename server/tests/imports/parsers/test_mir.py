import pytest

from tests.imports.parsers.samples import (
    find_line,
    get_refusal,
    load_record,
    overwrite_field,
    parse_coupon,
    parse_event_kind,
    parse_events,
    parse_fare,
    parse_passenger,
    parse_segment,
    parse_taxes,
    parse_ticket,
    replace_line,
    replace_text,
    truncate_before,
)

ONE_WAY = load_record("one_way.mir")
FAMILY = load_record("family.mir")
EXCHANGE = load_record("exchange.mir")
VOID = load_record("void.mir")
INDICATORS = "NNNYN"
SELLING_FARE = "A2801SINR        5000INR        5777               INRT1:     558YRT2:     219K3"


@pytest.mark.parametrize(
    ("prefix", "offset", "value", "expected"),
    [
        (INDICATORS, 11, "Z", "line 4: record type is not one of H, A, X, N, V, S, R, U, C"),
        (INDICATORS, 6, "Y", "line 4: the record is an exchange of no ticket (A10)"),
        ("A02", 58, "1 ", "line 9: ticket count is not 2 digits"),
        ("A02", 75, "02", "line 9: fare index matches no fare (A07) item"),
        ("A04", 45, "5", "line 12: arrival day is not 1, 2, 3 or 4"),
        ("A04", 35, "2500", "line 12: departure time is not a 24-hour HHMM time"),
        (
            "A07",
            16,
            "4300",
            "line 16: base, taxes, gst and ob_fees sum to 5077.00, but total is 4977.00",
        ),
        ("IT:", 8, "153", "line 17: the listed taxes sum to 389, which is not the XT amount"),
        ("A27", 33, "    ", "line 40: total with carrier fees is not a decimal amount"),
        ("A27", 33, "4000", "line 40: total with carrier fees is less than the fare's total"),
    ],
)
def test_invalid_field_is_refused_with_line_and_cause(prefix, offset, value, expected):
    assert get_refusal(overwrite_field(ONE_WAY, prefix, offset, value)) == expected


@pytest.mark.parametrize(
    ("first_missing_text", "expected"),
    [
        (INDICATORS, "line 4: the record is truncated: it ends inside the header"),
        (
            "A0703",
            "line 5: the record is truncated: the fare (A07) count is 3, but the record has 2",
        ),
        ("A220202", "line 59: the record is truncated: it ends inside a section"),
        (
            "A080101",
            "line 5: the record has no fare basis (A08) item: it is truncated or not an air ticket",
        ),
    ],
)
def test_truncated_record_is_refused(first_missing_text, expected):
    assert get_refusal(truncate_before(FAMILY, first_missing_text)) == expected


@pytest.mark.parametrize(
    ("record_type", "expected"), [("S", "void"), ("U", "reinstate"), ("C", "reinstate")]
)
def test_record_type_gives_status_event(record_type, expected):
    assert parse_event_kind(overwrite_field(VOID, INDICATORS, 11, record_type)) == expected


def test_mco_is_skipped():
    assert parse_event_kind(replace_line(ONE_WAY, "A27", "A19MCO")) == "skip"


def test_apollo_record_is_accepted():
    assert parse_events(replace_text(ONE_WAY, "T51G", "T51V")) == parse_events(ONE_WAY)


def test_tab_in_the_booking_line_is_four_blanks():
    assert parse_ticket(replace_text(ONE_WAY, "7K2F7K2F", "\t9XYZ"))["pcc"] == "9XYZ"


def test_three_character_pcc_loses_its_padding():
    assert parse_ticket(replace_text(ONE_WAY, "7K2F7K2F", "7K2F K2F"))["pcc"] == "K2F"


@pytest.mark.parametrize(
    ("is_utc", "expected"),
    [
        (True, ("2026-11-17", "2026-11-16T20:00:00Z")),
        (False, ("2026-11-16", "2026-11-16T14:30:00Z")),
    ],
)
def test_issue_date_follows_the_time_zone_setting(is_utc, expected):
    ticket = parse_ticket(overwrite_field(ONE_WAY, "T51", 27, "2000 "), mir_times_are_utc=is_utc)

    assert (ticket["issue_date"], ticket["issued_at"]) == expected


def test_copy_of_an_earlier_ticket_keeps_its_ticketing_date():
    record = overwrite_field(ONE_WAY, INDICATORS, 11, "A")

    ticket = parse_ticket(overwrite_field(record, "T51", 20, "20NOV26"))

    assert (ticket["issue_date"], ticket["issued_at"]) == ("2026-11-16", None)


def test_tour_code_is_read():
    record = overwrite_field(ONE_WAY, "INR0000", 81, "INTEST26")

    assert parse_ticket(record)["tour_code"] == "INTEST26"


def test_full_name_replaces_the_truncated_name():
    name = "VENKATANARASIMHARAJU/LAKSHMINARAYANAMR"

    assert parse_passenger(replace_line(ONE_WAY, "SI:", f"EN:{name}"))["name"] == name


def test_ticket_count_gives_conjunction_numbers():
    passenger = parse_passenger(overwrite_field(ONE_WAY, "A02", 58, "02"))

    assert passenger["conjunction_ticket_numbers"] == ["0989100000102"]


def test_seats_follow_the_position_of_a_passenger_after_an_unticketed_one():
    record = overwrite_field(FAMILY, "A02MENON/KAVYA", 48, "          00")

    assert parse_coupon(record)["seat"] == "8B"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("1218P", "12:18"), ("1205A", "00:05"), ("1200N", "12:00"), ("1200M", "00:00")],
)
def test_twelve_hour_time_is_converted(text, expected):
    segment = parse_segment(overwrite_field(ONE_WAY, "A04", 35, text))

    assert segment["dep"] == f"2026-12-04T{expected}"


@pytest.mark.parametrize(("indicator", "expected"), [("1", "2026-12-03"), ("4", "2026-12-06")])
def test_arrival_day_indicator_moves_the_arrival(indicator, expected):
    segment = parse_segment(overwrite_field(ONE_WAY, "A04", 45, indicator))

    assert segment["arr"] == f"{expected}T22:10"


def test_open_segment_has_no_flight_or_times():
    segment = parse_segment(overwrite_field(ONE_WAY, "A04", 22, "OPENY NO" + " " * 16))

    assert [segment[name] for name in ("flight_no", "dep", "arr")] == [None, None, None]


def test_surface_segment_is_left_out():
    record = replace_line(ONE_WAY, "A04", find_line(ONE_WAY, "A04"), "A0402     ARNK")

    assert len(parse_ticket(record)["segments"]) == 1


def test_locator_of_the_carrier_is_preferred_to_that_of_amadeus():
    record = replace_text(ONE_WAY, "1ALOCA01", "1ALOCA01\nA14VL-061216NOVHDQRMAIAB123")

    assert parse_segment(record)["airline_pnr"] == "AB123"


def test_wrapped_fare_calculation_is_not_read_as_an_item():
    record = replace_line(ONE_WAY, "A09", "A09010DEL AI BOM4200 C", "A190YQ")

    assert parse_event_kind(record) == "issue"


def test_gst_is_unknown_when_xt_is_not_itemised():
    record = replace_text(ONE_WAY, "219K3", "219WO")

    assert parse_fare(replace_line(record, "IT:"))["gst"] is None


@pytest.mark.parametrize(
    "tax_list",
    ["ET:        152IN        236P2", "ET:        170YR        219K3        152IN        236P2"],
)
def test_expanded_tax_list_is_read_as_the_xt_part_or_all_taxes(tax_list):
    assert parse_taxes(replace_line(ONE_WAY, "IT:", tax_list)) == parse_taxes(ONE_WAY)


def test_exempt_tax_is_left_out():
    record = replace_line(ONE_WAY, "IT:", "IT:     388IN  EXEMPTP2")

    assert parse_taxes(record) == [("YR", "170.00"), ("IN", "388.00")]


def test_carrier_fees_are_added_to_the_total():
    fare = parse_fare(replace_line(ONE_WAY, "A27", "A27Y 01INR         100INR        5077"))

    assert (fare["ob_fees"], fare["total"]) == ("100.00", "5077.00")


def test_carrier_fees_are_unknown_without_their_item():
    assert parse_fare(replace_line(ONE_WAY, "A27"))["ob_fees"] is None


@pytest.mark.parametrize("total_with_fees", ["4977", "5777"])
def test_selling_fare_replaces_the_net_fare(total_with_fees):
    record = overwrite_field(ONE_WAY, "A27", 33, total_with_fees)

    fare = parse_fare(f"{record}{SELLING_FARE}\n\n")

    assert (fare["base"], fare["ob_fees"], fare["total"]) == ("5000.00", "0.00", "5777.00")


def test_exchange_that_differs_from_the_amount_collected_is_refused():
    assert get_refusal(overwrite_field(EXCHANGE, "A11", 13, "4000")) == (
        "line 24: fare differences and new taxes sum to 4410.00, which is not the amount collected"
    )


def test_exchange_of_a_fare_in_another_currency_uses_the_amount_collected():
    record = replace_text(EXCHANGE, "INR000000004200", "USD000000050.00")

    assert parse_fare(record) == parse_fare(EXCHANGE)


def test_baggage_follows_the_fare_basis_without_an_endorsement():
    record = replace_line(ONE_WAY, "A08", find_line(ONE_WAY, "A08")[:60] + "B:1PC")

    assert parse_coupon(record)["baggage"] == "1PC"


def test_baggage_of_the_segment_is_used_when_the_fare_has_none():
    record = overwrite_field(replace_text(ONE_WAY, "B:15K", ""), "A04", 86, "20K")

    assert parse_coupon(record)["baggage"] == "20K"


def test_two_endorsement_boxes_are_joined():
    record = overwrite_field(ONE_WAY, "A08", 62, "NONEND/CHANGES ARE NOT PERMITE:TED")

    assert parse_ticket(record)["endorsement"] == "NONEND/CHANGES ARE NOT PERMITTED"


def test_endorsement_continues_in_the_full_line():
    record = replace_line(ONE_WAY, "EF:", "EF:NONEND/CHANGE FEE APPLIES BEF/ORE DEPARTURE")

    assert parse_ticket(record)["endorsement"] == "NONEND/CHANGE FEE APPLIES BEFORE DEPARTURE"


def test_refused_seat_is_null():
    assert parse_coupon(overwrite_field(ONE_WAY, "A22", 12, "NO"))["seat"] is None


def test_meal_for_all_passengers_leaves_out_the_infant():
    ticket = parse_ticket(replace_text(FAMILY, "A220101", "A200100SSRAVMLHKFT:\n\nA220101"))

    assert [each["coupons"][0]["meal"] for each in ticket["passengers"]] == ["AVML", "AVML", None]


def test_exchange_for_a_cheaper_ticket_collects_nothing():
    record = replace_text(EXCHANGE, "INR000000004200", "INR000000009900")

    assert parse_fare(record)["total"] == "0.00"


def test_record_of_its_stated_size_needs_no_final_blank_line():
    record = truncate_before(ONE_WAY, "A24").rstrip()

    ticket = parse_ticket(overwrite_field(record, "T51", 10, f"{len(record) + 3:05}"))

    assert ticket["passengers"][0]["coupons"] == parse_passenger(ONE_WAY)["coupons"]
