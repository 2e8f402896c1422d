import pytest

from tests.imports.parsers.samples import (
    find_line,
    get_refusal,
    load_record,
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

ONE_WAY = load_record("one_way.air")
INTERNATIONAL = load_record("international.air")
EXCHANGE = load_record("exchange.air")
VOID = load_record("void.air")
SCHEDULE = "04DEC20262000 2210 04DEC2026"
TICKET_LINE = "T-K098-9200000101"
REFUND_LINE = "R-176-9200000105;14DEC26"


@pytest.mark.parametrize(
    ("old", "new", "expected"),
    [
        ("BLK207", "BLK208", "line 1: AIR version is not 206 or 207"),
        (";7A;;", ";9Z;;", "line 1: record type is not 7A, 7D, 7M, IM, MA or RF"),
        (";7A;;", ";7A;VOID;", "line 1: record subtype is not empty"),
        (";001001", ";001002", "line 1: block number and count is not 001001"),
        ("261116\nG", "261316\nG", "line 8: issue date is not a date"),
        ("2000 2210", "800P 2210", "line 10: departure time is not a 24-hour HHMM time"),
        (SCHEDULE, "04DEC2000", "line 10: flight data has 24 characters; expected 35 or 43"),
        ("K-FINR", "K-YINR", "line 12: issue indicator is not F, I or R"),
        (
            "INR4977 ",
            "INR4978 ",
            "line 12: base, taxes, gst and ob_fees sum to 4977.00, but total is 4978.00",
        ),
        ("K-FINR", "K-FUSD", "line 12: base currency differs from total currency"),
        ("; INR170", "; USD170", "line 13: tax currency is not the currency of the total"),
        (
            TICKET_LINE,
            f"{TICKET_LINE}-2",
            "line 28: ticket number is not a prefix, a serial and an optional 2-digit suffix",
        ),
        (TICKET_LINE, f"{TICKET_LINE}-50", "line 28: the ticket has more than 3 conjunctions"),
        (TICKET_LINE, "", "line 1: the record has no ticket (T-) line"),
    ],
)
def test_invalid_field_is_refused_with_line_and_cause(old, new, expected):
    assert get_refusal(replace_text(ONE_WAY, old, new)) == expected


def test_record_without_end_marker_is_refused():
    assert get_refusal(truncate_before(ONE_WAY, "FENONEND")) == (
        "line 28: the record is truncated: it does not end with END or ENDX"
    )


def test_record_cut_inside_its_end_marker_is_complete():
    assert parse_events(replace_text(ONE_WAY, "ENDX\n", "EN")) == parse_events(ONE_WAY)


@pytest.mark.parametrize("record_type", ["7D", "7M"])
def test_emd_or_mco_record_is_skipped(record_type):
    assert parse_event_kind(replace_text(ONE_WAY, ";7A;", f";{record_type};")) == "skip"


def test_void_of_an_emd_is_skipped():
    assert parse_event_kind(replace_line(VOID, "T-", "TMCD176-1800000001;D1")) == "skip"


@pytest.mark.parametrize("action", ["RSTD", "TRFX"])
def test_restoring_action_reinstates(action):
    assert parse_event_kind(replace_text(VOID, "VOID14DEC", f"{action}14DEC")) == "reinstate"


def test_void_of_a_refund_reinstates():
    assert parse_event_kind(replace_line(VOID, "FP", REFUND_LINE)) == "reinstate"


def test_unknown_action_is_refused():
    record = replace_text(VOID, "VOID14DEC", "ABCD14DEC")

    assert get_refusal(record) == "line 2: action is not VOID, RSTD or TRFX"


def test_conjunction_suffix_carries_from_99_to_00():
    passenger = parse_passenger(replace_line(ONE_WAY, "T-", "T-K098-9200000199-01"))

    assert passenger["conjunction_ticket_numbers"] == ["0989200000200", "0989200000201"]


def test_group_name_and_passenger_without_ticket_are_left_out():
    extra_blocks = "I-GRP;EXAMPLE GROUP\nI-002;02RAO/DEV MR;;\nTMCD098-1800000001;D1\nI-001"

    ticket = parse_ticket(replace_text(ONE_WAY, "I-001", extra_blocks))

    assert [passenger["name"] for passenger in ticket["passengers"]] == ["RAO/ASHA MRS"]


def test_record_fare_applies_to_each_passenger():
    record = replace_text(ONE_WAY, "ENDX", "I-002;02RAO/DEV MR;;\nT-K098-9200000102\nENDX")

    assert parse_fare(record)["total"] == "9954.00"


@pytest.mark.parametrize(
    ("groups", "expected"),
    [("(YTH)", "ADT"), ("(ID123)(CHD)", "CHD"), ("(CHD/03MAR19)", "CHD"), ("(INF/A/B)", "ADT")],
)
def test_passenger_type_comes_from_name_groups(groups, expected):
    record = replace_text(ONE_WAY, "01RAO/ASHA MRS", f"01RAO/ASHA MRS{groups}")

    assert parse_passenger(record)["type"] == expected


@pytest.mark.parametrize(
    ("schedule", "issue_date", "expected"),
    [
        ("04DEC2200 2400 05DEC", "261116", ("2026-12-04T22:00", "2026-12-05T00:00")),
        ("01JAN0030 2210 31DEC", "261116", ("2027-01-01T00:30", "2026-12-31T22:10")),
        ("31DEC2000 2210 31DEC", "270101", ("2026-12-31T20:00", "2026-12-31T22:10")),
        ("29FEB2000 2210 29FEB", "270601", ("2028-02-29T20:00", "2028-02-29T22:10")),
    ],
)
def test_flight_years_are_resolved_from_the_issue_date(schedule, issue_date, expected):
    record = replace_text(ONE_WAY, SCHEDULE, schedule)

    segment = parse_segment(replace_line(record, "D-", f"D-261116;261116;{issue_date}"))

    assert (segment["dep"], segment["arr"]) == expected


def test_surface_segment_has_a_seat_entry_but_no_fare_basis():
    surface_line = "H-002;000OBOM;MUMBAI;GOI;GOA;VOID"
    record = replace_text(INTERNATIONAL, "H-002", f"{surface_line}\nH-003")

    passenger = parse_passenger(replace_line(record, "S-", "S-01/S32H.N;/;/S41K.N"))

    assert [(coupon["seat"], coupon["fare_basis"]) for coupon in passenger["coupons"]] == [
        ("32H", "KLSOSAE1"),
        ("41K", "ULSOSAE1"),
    ]


OPEN = replace_line(ONE_WAY, "H-", "H-001;002ODEL;DELHI;BOM;MUMBAI;AI    OPEN Y Y;;;20K;;ET")


def test_open_segment_has_no_flight_or_times():
    segment = parse_segment(OPEN)

    assert [segment[name] for name in ("flight_no", "dep", "arr", "rbd")] == [None, None, None, "Y"]


def test_open_segment_has_its_own_baggage_field():
    assert parse_coupon(OPEN)["baggage"] == "20K"


def test_version_206_has_an_earlier_arrival_terminal():
    record = replace_text(ONE_WAY, "BLK207", "BLK206")

    assert parse_segment(replace_text(record, ";705;IN;IN;2 ", ";705;1 "))["to_terminal"] == "1"


def test_line_that_ends_before_the_arrival_terminal_has_none():
    record = replace_text(ONE_WAY, ";705;IN;IN;2 ", ";705;IN;IN")

    assert parse_segment(record)["to_terminal"] is None


def test_nosync_is_not_an_airline_locator():
    assert parse_segment(replace_text(ONE_WAY, "AI LOCA01", "AI NOSYNC"))["airline_pnr"] is None


@pytest.mark.parametrize(("name", "expected"), [("ALLIANCE", "ALLIANCE"), ("AIR INDIA", None)])
def test_operating_carrier_name_is_kept_when_it_differs(name, expected):
    record = replace_text(ONE_WAY, ";32N;;;15K", f";32N;;{name};15K")

    assert parse_segment(record)["operating_carrier"] == expected


def test_aircraft_owner_is_the_operating_carrier_without_a_codeshare_line():
    ticket = parse_ticket(replace_line(INTERNATIONAL, "X-"))

    assert ticket["segments"][1]["operating_carrier"] == "FZ"


@pytest.mark.parametrize(
    ("entry", "expected"), [("ULSOSAE12XY", "ULSOSAE12XY"), ("ULSOSAE12CH25", "ULSOSAE12")]
)
def test_long_fare_basis_continues_unless_a_designator_follows(entry, expected):
    assert parse_coupon(replace_line(ONE_WAY, "M-", f"M-{entry}"))["fare_basis"] == expected


def test_record_with_only_a_net_fare_is_refused_without_amounts():
    assert get_refusal(replace_line(INTERNATIONAL, "KS-")) == (
        "line 1: the record has neither a selling (KS-) nor a published fare"
    )


def test_exempt_tax_is_left_out_and_repeated_code_is_kept():
    taxes = "KFTF;    EXEMPT   IN DO; INR700      YR VA; INR77       YR VB"

    assert parse_taxes(replace_line(ONE_WAY, "KFT", taxes)) == [("YR", "700.00"), ("YR", "77.00")]


def test_three_decimal_currency_keeps_its_decimals():
    record = replace_line(ONE_WAY, "K-", "K-FKWD40.000;;;;;;;;;;;;KWD45.125;;;")

    assert parse_fare(replace_line(record, "KFT", "KFTF; KWD5.125    YQ AC"))["total"] == "45.125"


def test_even_exchange_has_a_zero_total():
    record = replace_line(EXCHANGE, "K-", "K-RUSD65.00;INR;;;;;;;;;;;INR0;;;")

    fare = parse_fare(replace_line(record, "KFT", "KFTR;OINR170      YR VA"))

    assert (fare["base"], fare["taxes"], fare["total"]) == ("0.00", [], "0.00")


def test_second_exchange_replaces_the_latest_ticket():
    record = replace_text(EXCHANGE, "/098-92000001015E1", "/098-92000001042E1")

    assert parse_passenger(record)["replaces_ticket_number"] == "0989200000104"


@pytest.mark.parametrize(
    ("request_text", "expected"),
    [
        ("HK2/;S1-3,7;P1-2", "VGML"),
        ("HK1/", "VGML"),
        ("HK1/;S3;P1", None),
        ("HK1/;S2;P2", None),
        ("UN1/;S2;P1", None),
    ],
)
def test_meal_follows_its_associations_and_status(request_text, expected):
    record = replace_line(ONE_WAY, "SSR VGML", f"SSR VGML AI  {request_text}")

    assert parse_coupon(record)["meal"] == expected


def test_seat_that_is_not_reserved_is_null():
    assert parse_coupon(replace_line(ONE_WAY, "S-", "S-01/R17A.N"))["seat"] is None


def test_ssr_email_is_unescaped_and_loses_its_language():
    record = replace_line(ONE_WAY, "SSR CTCE", "SSR CTCE AI  HK1/A./B..C//MAIL.EXAMPLE/EN;P1")

    assert parse_passenger(record)["email"] == "a-b_c@mail.example"


@pytest.mark.parametrize("marker", ["E-", "E ", "N-E+", "DEL E-"])
def test_email_is_read_from_the_contacts(marker):
    contacts = find_line(INTERNATIONAL, "I-").replace("//E-", f"//{marker}")

    passenger = parse_passenger(replace_line(INTERNATIONAL, "I-", contacts))

    assert passenger["email"] == "vikram.iyer@mail.example"


def test_open_segment_needs_no_blank_after_its_marker():
    assert parse_segment(replace_text(OPEN, "OPEN Y Y", "OPENY"))["dep"] is None
