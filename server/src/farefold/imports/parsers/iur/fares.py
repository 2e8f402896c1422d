"""The fare of an IUR ticket (M2), with XT itemised from MX or the fare calculation (M6)."""

import re
from decimal import Decimal

from farefold.imports.parsers.gds import fares
from farefold.imports.parsers.gds.lines import AMOUNT_PATTERN, Item, Line
from farefold.imports.parsers.iur.layout import FARE, FareCalculation, TaxBox, TaxDetail, Ticket
from farefold.imports.parsers.iur.record import Record, read_item_numbers
from farefold.imports.parsers.iur.tax_list import find_xt_components
from farefold.tickets.fares import ZERO, Fare, Tax

NO_COLLECTION = "NO ADC"
COLLECTION_PATTERN = rf"({AMOUNT_PATTERN}) *A|(0+(?:\.0+)?)"
TAX_DETAIL_KIND = "01"
# A paid entry has a leading P, and so does not match.
NEW_TAX_DETAIL = re.compile(rf"({AMOUNT_PATTERN}) *([A-Z0-9]{{2}})")


def parse_fare(record: Record, ticket: Item, *, is_exchange: bool) -> Fare:
    line = ticket.line
    taxes = _itemise_taxes(record, ticket, _parse_new_tax_boxes(line))
    if not is_exchange:
        return fares.build_first_issue_fare(line, FARE, taxes)
    if line.read(Ticket.COLLECTION) == NO_COLLECTION:
        has_equivalent = bool(line.read(FARE.equivalent_currency))
        currency_field = FARE.equivalent_currency if has_equivalent else FARE.base_currency
        collection = ZERO
    else:
        currency_field = FARE.total_currency
        collection = _read_collection(line)
    currency = fares.read_currency(line, currency_field)
    return fares.build_exchange_fare(line, currency, collection, taxes)


def _read_collection(line: Line) -> Decimal:
    match = line.read_match(FARE.total_amount, COLLECTION_PATTERN, "a collection or NO ADC")
    collection = Decimal(match[1] or match[2])
    fare_difference = line.find_amount(Ticket.FARE_DIFFERENCE)
    new_tax_sum = line.find_amount(Ticket.NEW_TAX_SUM)
    if collection and fare_difference is not None and new_tax_sum is not None:
        component_sum = fare_difference + new_tax_sum
        if component_sum != collection:
            raise line.build_error(
                f"fare difference and new taxes sum to {component_sum}, "
                f"but the additional collection is {collection}"
            )
    return collection


def _parse_new_tax_boxes(line: Line) -> list[Tax]:
    return [
        fares.read_tax(box, TaxBox.AMOUNT, TaxBox.CODE)
        for box in line.extract(Ticket.TAX_BOXES).split_fixed_width(TaxBox.WIDTH)
        if not box.is_blank() and fares.PAID_MARKER not in box.read(TaxBox.AMOUNT)
    ]


def _itemise_taxes(record: Record, ticket: Item, taxes: list[Tax]) -> list[Tax]:
    """Keep XT as one tax when no source itemises it."""
    summed_taxes = [tax for tax in taxes if tax.code == fares.SUMMED_TAX_CODE]
    if not summed_taxes:
        return taxes
    if itemised_taxes := fares.replace_summed_tax(taxes, _list_detail_taxes(record, ticket.line)):
        return itemised_taxes
    fare_calculation = _find_fare_calculation(record, ticket)
    components = find_xt_components(fare_calculation, fares.sum_taxes(summed_taxes))
    return fares.replace_summed_tax(taxes, components or []) or taxes


def _list_detail_taxes(record: Record, ticket_line: Line) -> list[Tax]:
    entries = [
        entry
        for line, further_entries in record.items["MX"]
        if line.read(TaxDetail.KIND) == TAX_DETAIL_KIND
        and line.read(TaxDetail.SERIAL) == ticket_line.read(Ticket.SERIAL)
        for entry in [line.extract(TaxDetail.FIRST_ENTRY), *further_entries]
    ]
    matches = (NEW_TAX_DETAIL.fullmatch(entry.text.strip()) for entry in entries)
    return [Tax(code=match[2], amount=Decimal(match[1])) for match in matches if match]


def _find_fare_calculation(record: Record, ticket: Item) -> str:
    """Return the M6 that the ticket lists by position, or else that of its passenger type."""
    lines = record.list_lines("M6")
    numbers = read_item_numbers(ticket.continuations[Ticket.FARE_CALCULATION_NUMBERS_LINE])
    passenger_type = ticket.line.read(Ticket.PASSENGER_TYPE)
    listed_lines = [line for number, line in enumerate(lines, 1) if f"{number:02}" in numbers]
    typed_lines = [
        line for line in lines if line.read(FareCalculation.PASSENGER_TYPE) == passenger_type
    ]
    return next((line.read(FareCalculation.TEXT) for line in listed_lines + typed_lines), "")
