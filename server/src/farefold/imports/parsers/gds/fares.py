"""Builds a passenger's Fare from the amounts of a record."""

from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from farefold.imports.parsers.gds.lines import Field, Line
from farefold.tickets.fares import GST_TAX_CODE, ZERO, Fare, Tax

# The tax that stands for the sum of the taxes which have no box of their own.
SUMMED_TAX_CODE = "XT"
EXEMPT_MARKER = "EXEMPT"
PAID_MARKER = "PD"


class FareLayout(NamedTuple):
    base_currency: Field
    base_amount: Field
    equivalent_currency: Field
    equivalent_amount: Field
    total_currency: Field
    total_amount: Field


def read_currency(line: Line, field: Field) -> str:
    return line.read_match(field, "[A-Z]{3}", "a currency code").group()


def read_tax(line: Line, amount_field: Field, code_field: Field) -> Tax:
    code = line.read_match(code_field, "[A-Z0-9]{2,3}", "a tax code").group()
    return Tax(code=code, amount=line.read_amount(amount_field))


def read_base_in_payment_currency(line: Line, layout: FareLayout) -> Decimal:
    if line.read(layout.equivalent_amount):
        currency_field, amount_field = layout.equivalent_currency, layout.equivalent_amount
    else:
        currency_field, amount_field = layout.base_currency, layout.base_amount
    if read_currency(line, currency_field) != read_currency(line, layout.total_currency):
        raise line.build_error(f"{currency_field.name} differs from {layout.total_currency.name}")
    return line.read_amount(amount_field)


def sum_taxes(taxes: Iterable[Tax]) -> Decimal:
    return sum((tax.amount for tax in taxes), ZERO)


def replace_summed_tax(taxes: list[Tax], components: list[Tax]) -> list[Tax] | None:
    """Itemise XT. `components` are its parts or all the taxes; None when neither reading sums."""
    itemised_taxes = [tax for tax in taxes if tax.code != SUMMED_TAX_CODE]
    for reading in (itemised_taxes + components, components):
        if sum_taxes(reading) == sum_taxes(taxes):
            return reading
    return None


def build_fare(
    line: Line,
    *,
    currency: str,
    base: Decimal,
    taxes: list[Tax],
    total: Decimal,
    ob_fees: Decimal | None = None,
) -> Fare:
    """Refuse the record at `line` when the amounts do not sum to `total`."""
    tax_codes = {tax.code for tax in taxes}
    is_gst_unknown = SUMMED_TAX_CODE in tax_codes and GST_TAX_CODE not in tax_codes
    with line.report_validation_errors():
        return Fare(
            currency=currency,
            base=base,
            taxes=taxes,
            gst=None if is_gst_unknown else ZERO,
            ob_fees=ob_fees,
            total=total,
        )


def build_first_issue_fare(line: Line, layout: FareLayout, taxes: list[Tax]) -> Fare:
    return build_fare(
        line,
        currency=read_currency(line, layout.total_currency),
        base=read_base_in_payment_currency(line, layout),
        taxes=taxes,
        total=line.read_amount(layout.total_amount),
    )


def build_exchange_fare(line: Line, currency: str, collection: Decimal, taxes: list[Tax]) -> Fare:
    """The total is the additional collection, and the base is the fare difference."""
    base = collection - sum_taxes(taxes)
    return build_fare(line, currency=currency, base=base, taxes=taxes, total=collection)
