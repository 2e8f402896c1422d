"""A ticketed fare, whose components always add up to its total."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from farefold.fields import BlankAsNone, CurrencyCode, Schema

GST_TAX_CODE = "K3"
MAX_AMOUNT = 10**12
ZERO = Decimal(0)
# ISO 4217 minor units, where they differ from 0.01.
DEFAULT_MINOR_UNIT = Decimal("0.01")
MINOR_UNITS = {
    **dict.fromkeys(["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"], Decimal("0.001")),
    **dict.fromkeys(["BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"], Decimal(1)),
    **dict.fromkeys(["PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"], Decimal(1)),
}

Amount = Annotated[Decimal, Field(gt=-MAX_AMOUNT, lt=MAX_AMOUNT)]
OptionalAmount = Annotated[Amount | None, BlankAsNone]


class Tax(Schema):
    code: Annotated[
        str, StringConstraints(strip_whitespace=True, to_upper=True, pattern="^[A-Za-z0-9]{2,4}$")
    ]
    amount: Amount


class Fare(Schema):
    currency: CurrencyCode
    base: OptionalAmount = None
    taxes: list[Tax] = Field(default_factory=list, max_length=100)
    gst: OptionalAmount = None
    ob_fees: OptionalAmount = None
    total: Annotated[Decimal, Field(ge=0, lt=MAX_AMOUNT)]

    @model_validator(mode="after")
    def reconcile_components(self) -> Self:
        self._move_gst_out_of_taxes()
        self._apply_currency_decimals()
        component_sum = sum(
            (tax.amount for tax in self.taxes),
            (self.base or ZERO) + (self.gst or ZERO) + (self.ob_fees or ZERO),
        )
        if component_sum != self.total:
            raise ValueError(
                f"base, taxes, gst and ob_fees sum to {component_sum}, but total is {self.total}"
            )
        return self

    def _move_gst_out_of_taxes(self) -> None:
        gst_amounts = [tax.amount for tax in self.taxes if tax.code == GST_TAX_CODE]
        if not gst_amounts:
            return
        gst = sum(gst_amounts, ZERO)
        if self.gst and self.gst != gst:
            raise ValueError(f"tax {GST_TAX_CODE} is {gst}, but gst is {self.gst}")
        self.gst = gst
        self.taxes = [tax for tax in self.taxes if tax.code != GST_TAX_CODE]

    def _apply_currency_decimals(self) -> None:
        minor_unit = MINOR_UNITS.get(self.currency, DEFAULT_MINOR_UNIT)
        for field_name in ("base", "gst", "ob_fees", "total"):
            amount = getattr(self, field_name)
            if amount is not None and not amount.same_quantum(minor_unit):
                setattr(self, field_name, _quantize_exactly(amount, minor_unit, field_name))
        for tax in self.taxes:
            if not tax.amount.same_quantum(minor_unit):
                tax.amount = _quantize_exactly(tax.amount, minor_unit, f"tax {tax.code}")


def add_fares(fares: Sequence[Fare], currency: str) -> Fare:
    """Return the sum of `fares`. A component stays unknown when no fare states it."""
    other_currencies = {fare.currency for fare in fares} - {currency}
    if other_currencies:
        raise ValueError(
            f"fares in {currency} and {min(other_currencies)} cannot share one booking and date"
        )
    if len(fares) == 1:
        return fares[0]
    tax_amounts: dict[str, Decimal] = {}
    for fare in fares:
        for tax in fare.taxes:
            tax_amounts[tax.code] = tax_amounts.get(tax.code, ZERO) + tax.amount
    return Fare(
        currency=currency,
        base=_add_known_amounts([fare.base for fare in fares]),
        taxes=[Tax(code=code, amount=amount) for code, amount in tax_amounts.items()],
        gst=_add_known_amounts([fare.gst for fare in fares]),
        ob_fees=_add_known_amounts([fare.ob_fees for fare in fares]),
        total=sum((fare.total for fare in fares), ZERO),
    )


def _add_known_amounts(amounts: Sequence[Decimal | None]) -> Decimal | None:
    known_amounts = [amount for amount in amounts if amount is not None]
    return sum(known_amounts, ZERO) if known_amounts else None


def _quantize_exactly(amount: Decimal, minor_unit: Decimal, field_name: str) -> Decimal:
    quantized_amount = amount.quantize(minor_unit)
    if quantized_amount != amount:
        raise ValueError(f"{field_name} is {amount}, but the currency's minor unit is {minor_unit}")
    return quantized_amount
