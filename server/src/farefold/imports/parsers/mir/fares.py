"""A passenger's fare in a MIR: A07 or the selling fare A28, the exchange A10 and the fees A27."""

import re
from decimal import Decimal

from farefold.imports.parsers.gds import fares
from farefold.imports.parsers.gds.lines import Field, Item, Line
from farefold.imports.parsers.mir import layout
from farefold.imports.parsers.mir.layout import (
    FARE,
    CarrierFees,
    Exchange,
    Passenger,
    Payment,
    SellingFare,
    TaxBox,
    TaxList,
)
from farefold.imports.parsers.mir.record import Record
from farefold.tickets.fares import ZERO, Fare, Tax

SELLING_LEVEL = "S"
TAX_BOX_LABEL = re.compile(r"T\d:")
OLD_AMOUNTS_LINE = re.compile(r"[A-Z]{3}[\d .]{12}")


def parse_fare(record: Record, passenger_line: Line, exchange: Item | None) -> Fare:
    fare_index = passenger_line.read(Passenger.FARE_INDEX)
    filed_items = record.filter_items("A07", layout.FARE_INDEX, fare_index)
    if not filed_items:
        raise passenger_line.build_error("fare index matches no fare (A07) item")
    item = _find_selling_fare(record, fare_index) or filed_items[0]
    currency = fares.read_currency(item.line, FARE.total_currency)
    taxes = _parse_new_taxes(item)
    ob_fees = _compute_ob_fees(record, fare_index, filed_items[0].line, item.line)
    if exchange:
        difference = _compute_fare_difference(record, item.line, exchange, taxes)
        # An exchange for a cheaper ticket collects nothing: the balance is refunded or forfeited.
        total = max(difference + fares.sum_taxes(taxes), ZERO)
        base = total - fares.sum_taxes(taxes)
    else:
        base = fares.read_base_in_payment_currency(item.line, FARE)
        total = item.line.read_amount(FARE.total_amount)
    total += ob_fees or ZERO
    return fares.build_fare(
        item.line, currency=currency, base=base, taxes=taxes, ob_fees=ob_fees, total=total
    )


def check_exchange_collection(record: Record, passenger_fares: list[Fare]) -> None:
    """A07 has no total for an exchange, so the computed totals are checked against A11."""
    payments = _list_payments(record)
    total = sum((fare.total for fare in passenger_fares), ZERO)
    ob_fees = sum((fare.ob_fees or ZERO for fare in passenger_fares), ZERO)
    # Without a collection, A11 can hold a refund or the old ticket's payment.
    if not payments or total == ob_fees:
        return
    # Carrier fees can be charged separately, and the old ticket's payment can be listed too.
    if {total, total - ob_fees}.isdisjoint([sum(payments, ZERO), *payments]):
        raise record.list_lines("A11")[0].build_error(
            f"fare differences and new taxes sum to {total}, which is not the amount collected"
        )


def _find_selling_fare(record: Record, fare_index: str) -> Item | None:
    for line, continuations in record.filter_items("A28", layout.FARE_INDEX, fare_index):
        if line.read(SellingFare.LEVEL) == SELLING_LEVEL:
            return Item(line.extract(SellingFare.AS_FARE), continuations)
    return None


def _parse_new_taxes(item: Item) -> list[Tax]:
    boxes = item.line.extract(layout.TAX_BOXES).split_fixed_width(TaxBox.WIDTH)
    entries = [box.extract(TaxBox.ENTRY) for box in boxes if TAX_BOX_LABEL.match(box.text)]
    taxes = _parse_tax_entries(entries, layout.TAX_BOX_AMOUNT_WIDTH)
    if all(tax.code != fares.SUMMED_TAX_CODE for tax in taxes):
        return taxes
    for line in item.continuations:
        if amount_width := layout.TAX_AMOUNT_WIDTH_BY_LABEL.get(line.read(TaxList.LABEL)):
            entry_width = amount_width + layout.TAX_CODE_WIDTH
            entries = line.extract(TaxList.ENTRIES).split_fixed_width(entry_width)
            if components := _parse_tax_entries(entries, amount_width):
                return _itemise_taxes(line, taxes, components)
    return taxes


def _itemise_taxes(line: Line, taxes: list[Tax], components: list[Tax]) -> list[Tax]:
    itemised_taxes = fares.replace_summed_tax(taxes, components)
    if itemised_taxes is None:
        raise line.build_error(
            f"the listed taxes sum to {fares.sum_taxes(components)}, which is not the XT amount"
        )
    return itemised_taxes


def _parse_tax_entries(entries: list[Line], amount_width: int) -> list[Tax]:
    amount_field = Field("tax amount", 0, amount_width)
    code_field = Field("tax code", amount_width)
    return [
        fares.read_tax(entry, amount_field, code_field)
        for entry in entries
        if entry.text.strip("0. ")
        and fares.EXEMPT_MARKER not in entry.text
        and fares.PAID_MARKER not in entry.read(amount_field)
    ]


def _compute_ob_fees(
    record: Record, fare_index: str, filed_line: Line, shown_line: Line
) -> Decimal | None:
    items = record.filter_items("A27", CarrierFees.FARE_INDEX, fare_index)
    if not items:
        return None
    line = items[0].line
    total_with_fees = line.read_amount(CarrierFees.TOTAL_WITH_FEES)
    # The difference between a selling total and the filed one is the agency's margin, not a fee.
    if total_with_fees == shown_line.read_amount(FARE.total_amount):
        return ZERO
    ob_fees = total_with_fees - filed_line.read_amount(FARE.total_amount)
    if ob_fees < 0:
        raise line.build_error(f"{CarrierFees.TOTAL_WITH_FEES.name} is less than the fare's total")
    return ob_fees


def _compute_fare_difference(
    record: Record, fare_line: Line, exchange: Item, taxes: list[Tax]
) -> Decimal:
    old_lines = [line for line in exchange.continuations if OLD_AMOUNTS_LINE.match(line.text)]
    if not old_lines:
        raise exchange.line.build_error("the exchange (A10) item has no old amounts")
    old_line = old_lines[0]
    if old_line.read(Exchange.OLD_CURRENCY) == fare_line.read(FARE.total_currency):
        new_base = fares.read_base_in_payment_currency(fare_line, FARE)
        return new_base - old_line.read_amount(Exchange.OLD_BASE)
    # A11 is the payment of the whole party, so it is one ticket's only with one passenger.
    payments = _list_payments(record)
    if len(record.items["A02"]) > 1 or not payments:
        raise old_line.build_error("the old fare is not in the currency of payment")
    return sum(payments, ZERO) - fares.sum_taxes(taxes)


def _list_payments(record: Record) -> list[Decimal]:
    amounts = [line.find_amount(Payment.AMOUNT) for line in record.list_lines("A11")]
    return [amount for amount in amounts if amount is not None]
