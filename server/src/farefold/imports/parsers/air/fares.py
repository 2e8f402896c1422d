"""The fare of an AIR, which applies to each of its passengers. The net fare (KN-) is never read."""

from farefold.imports.parsers.air.layout import (
    FARE,
    ISSUE_INDICATOR,
    NEGOTIATED_FARE_TYPE,
    TaxEntry,
)
from farefold.imports.parsers.air.record import Record
from farefold.imports.parsers.gds import fares
from farefold.imports.parsers.gds.lines import Line
from farefold.tickets.fares import Fare, Tax

# The selling fare, then the published fare.
TAX_PREFIX_BY_FARE_PREFIX = {"KS-": "KST", "K-": "KFT"}
REISSUE_INDICATOR = "R"
PAID_INDICATOR = "O"
INCLUSIVE_TOUR_TYPE = "IT"


def parse_fare(record: Record, *, has_original_issue: bool) -> Fare:
    fare_line, tax_line = _select_fare_lines(record)
    indicator = fare_line.read_match(ISSUE_INDICATOR, "[FIR]", "F, I or R").group()
    currency = fares.read_currency(fare_line, FARE.total_currency)
    taxes = _parse_new_taxes(tax_line, currency) if tax_line else []
    if indicator == REISSUE_INDICATOR or has_original_issue:
        collection = fare_line.read_amount(FARE.total_amount)
        return fares.build_exchange_fare(fare_line, currency, collection, taxes)
    return fares.build_first_issue_fare(fare_line, FARE, taxes)


def has_inclusive_tour_fare(record: Record) -> bool:
    fare_types = [line.read(NEGOTIATED_FARE_TYPE) for line in record.list_lines("SIA")]
    return INCLUSIVE_TOUR_TYPE in fare_types


def _select_fare_lines(record: Record) -> tuple[Line, Line | None]:
    for fare_prefix, tax_prefix in TAX_PREFIX_BY_FARE_PREFIX.items():
        fare_line = record.shared.find_line(fare_prefix)
        if fare_line and fare_line.text.strip("; "):
            return fare_line, record.shared.find_line(tax_prefix)
    raise record.header.build_error("the record has neither a selling (KS-) nor a published fare")


def _parse_new_taxes(tax_line: Line, currency: str) -> list[Tax]:
    _, *entries = tax_line.split_elements()
    taxes = []
    for entry in entries:
        if entry.is_blank() or fares.EXEMPT_MARKER in entry.text:
            continue
        if entry.read_match(TaxEntry.PAID_INDICATOR, "O?", "blank or O").group() == PAID_INDICATOR:
            continue
        entry.read_match(TaxEntry.CURRENCY, currency, "the currency of the total")
        taxes.append(fares.read_tax(entry, TaxEntry.AMOUNT, TaxEntry.CODE))
    return taxes
