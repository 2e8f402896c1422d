from datetime import date
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from farefold.imports.parsers.iur.tax_list import find_xt_components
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

ONE_WAY = load_record("one_way.iur")
INTERNATIONAL = load_record("international.iur")
EXCHANGE = load_record("exchange.iur")
REFUND = load_record("refund.iur")
HEADER = "AA"


@pytest.mark.parametrize(
    ("prefix", "offset", "value", "expected"),
    [
        (HEADER, 13, "9", "line 1: record type is not 1, 2, 3, 5, A, F or G"),
        (HEADER, 14, "18", "line 1: interface version is not 17"),
        ("M2", 243, "1", "line 23: conjunction ticket count is not 0"),
        ("M2", 45, "  EXEMPT", "line 23: tax amount is not a decimal amount"),
        (
            "M2",
            83,
            "4978",
            "line 23: base, taxes, gst and ob_fees sum to 4977.00, but total is 4978.00",
        ),
        (
            "M2",
            231,
            "ZZ",
            "line 23: the ticket prefix of carrier 'ZZ' is unknown, and no SSR TKNE line states it",
        ),
        ("M301", 67, " 800P", "line 35: departure time is not a 24-hour HHMM time"),
        ("M301", 90, "2", "line 35: arrival day is not 0 or 1"),
        ("M4", 2, "02", "line 44: the M4 segment number matches no ticketed flight (M3)"),
    ],
)
def test_invalid_field_is_refused_with_line_and_cause(prefix, offset, value, expected):
    assert get_refusal(overwrite_field(ONE_WAY, prefix, offset, value)) == expected


@pytest.mark.parametrize(
    ("first_missing_text", "cause"),
    [
        ("*VI", "it ends inside an item"),
        ("M401", "the entitlement (M4) count is 1, but the record has 0"),
        ("MAIL.EXAMPLE", "it ends inside an item"),
        ("M904", "it lacks remarks that M1 lists"),
    ],
)
def test_truncated_record_is_refused(first_missing_text, cause):
    refusal = get_refusal(truncate_before(ONE_WAY, first_missing_text))

    assert refusal.endswith(f"the record is truncated: {cause}")


def test_truncated_refund_is_refused_rather_than_skipped():
    assert get_refusal(truncate_before(REFUND, "M504")) == (
        "line 1: the record is truncated: the accounting (M5) count is 4, but the record has 3"
    )


def test_double_spaced_record_is_refused():
    assert get_refusal(ONE_WAY.replace("\n", "\n\n")) == (
        "line 34: the passenger's segment numbers are blank"
    )


def test_ticket_with_five_flights_is_refused():
    record = replace_text(ONE_WAY, "M401", f"{find_line(ONE_WAY, 'M301')}\n\n" * 4 + "M401")

    assert get_refusal(record).endswith("IUR conjunction tickets are not supported")


def test_short_void_of_several_tickets_is_refused():
    record = overwrite_field(load_record("void_short.iur"), HEADER, 40, "02")

    assert get_refusal(record) == "line 1: ticket count is not 01"


@pytest.mark.parametrize("record_type", ["A", "G"])
def test_emd_record_is_skipped(record_type):
    assert parse_event_kind(overwrite_field(ONE_WAY, HEADER, 13, record_type)) == "skip"


def test_invoice_without_refund_is_skipped():
    assert parse_event_kind(overwrite_field(REFUND, "M504", 7, " ")) == "skip"


def test_refund_of_an_emd_is_skipped():
    assert parse_event_kind(replace_text(REFUND, "F0000001/D/E", "F0000001/D/EMD")) == "skip"


def test_refund_without_blank_lines_is_read():
    record = "\n".join(line for line in REFUND.split("\n") if line)

    assert parse_events(record) == parse_events(REFUND)


def test_free_text_that_resembles_an_item_is_an_endorsement():
    record = replace_text(ONE_WAY, "NONEND/CHANGE FEE APPLIES", "M300 FEE APPLIES")

    assert parse_ticket(record)["endorsement"] == "M300 FEE APPLIES"


def test_ticket_prefix_of_an_ssr_is_preferred_to_the_carrier_table():
    record = replace_text(INTERNATIONAL, "/1769300000105", "/1699300000105")

    assert parse_passenger(record)["ticket_number"] == "1699300000105"


def test_issue_year_precedes_a_departure_in_january():
    record = overwrite_field(overwrite_field(ONE_WAY, "M301", 9, "04JAN"), "M301", 235, "2019")

    assert parse_ticket(record)["issue_date"] == "2018-11-16"


def test_issue_year_of_an_open_ticket_precedes_the_day_of_receipt():
    record = overwrite_field(ONE_WAY, "M301", 60, " OPEN")

    assert parse_ticket(record, receipt_date=date(2028, 1, 5))["issue_date"] == "2027-11-16"


def test_issue_time_is_in_the_agency_time_zone():
    ticket = parse_ticket(ONE_WAY, time_zone=ZoneInfo("Europe/Rome"))

    assert ticket["issued_at"] == "2026-11-16T10:42:00Z"


@pytest.mark.parametrize("value", ["**", "AI"])
def test_operating_carrier_is_null_unless_it_is_another_carrier(value):
    assert parse_segment(overwrite_field(ONE_WAY, "M301", 110, value))["operating_carrier"] is None


def test_coupon_without_entitlement_has_no_baggage_or_fare_basis():
    coupon = parse_coupon(overwrite_field(ONE_WAY, "M4", 4, "CNN"))

    assert (coupon["baggage"], coupon["fare_basis"]) == (None, None)


def test_meal_for_another_flight_is_left_out():
    record = replace_text(ONE_WAY, "DELBOM0805U04DEC", "BOMBLR0639L09DEC")

    assert parse_coupon(record)["meal"] is None


def test_exchange_without_collection_is_in_the_equivalent_currency():
    record = overwrite_field(EXCHANGE, "M2", 34, "USD   65.00 PD  777XT" + " " * 21 + "     NO ADC")

    fare = parse_fare(overwrite_field(record, "M2", 116, "INR     INR"))

    assert (fare["currency"], fare["base"], fare["total"]) == ("INR", "0.00", "0.00")


def test_exchange_whose_parts_differ_from_the_collection_is_refused():
    assert get_refusal(replace_text(EXCHANGE, "4410A", "4411A")) == (
        "line 23: fare difference and new taxes sum to 4410, but the additional collection is 4411"
    )


def test_new_xt_of_an_exchange_is_itemised_beside_the_paid_one():
    record = overwrite_field(EXCHANGE, "M2", 55, "    3000XT")
    record = replace_text(record, "END PD", "END XT2900XP100YR PD")

    assert parse_taxes(record) == [("XP", "2900.00"), ("YR", "100.00")]


def test_gst_is_unknown_when_xt_cannot_be_split():
    assert parse_fare(replace_line(INTERNATIONAL, "M6"))["gst"] is None


def test_tax_detail_item_itemises_xt():
    tax_detail = ["MX00101     93000001010003     100IN", "P     50YQ", "     288P2"]

    taxes = parse_taxes(replace_line(ONE_WAY, "M6", *tax_detail))

    assert taxes == [("YR", "170.00"), ("IN", "100.00"), ("P2", "288.00")]


@pytest.mark.parametrize(
    ("tax_list", "xt_amount", "expected"),
    [
        ("XT210K3150IN", "360", ["210 K3", "150 IN"]),
        ("XT1.750P24.300IN", "6.050", ["1.750 P2", "4.300 IN"]),
        ("ROE1.00XT120US 375XFORD4.5JFK3", "495", ["120 US", "375 XF"]),
        ("PD100YQ XT25O920IN", "45", ["25 O9", "20 IN"]),
        ("XT1009A50IN", "150", ["100 9A", "50 IN"]),
    ],
)
def test_xt_list_is_split_by_its_sum(tax_list, xt_amount, expected):
    taxes = find_xt_components(f"DEL AI BOM100END {tax_list}", Decimal(xt_amount))

    assert [f"{tax.amount} {tax.code}" for tax in taxes] == expected


@pytest.mark.parametrize(
    ("tax_list", "xt_amount"),
    [("XT210K3150IN", "361"), ("XT11A100A10IN", "111"), ("XT" + "11A1" * 60 + "1IN", "9999")],
    ids=["no split sums", "two splits sum", "too many splits"],
)
def test_xt_list_without_a_unique_split_has_no_components(tax_list, xt_amount):
    assert find_xt_components(f"END {tax_list}", Decimal(xt_amount)) is None
