"""Splits the XT list of a fare calculation, whose amounts and codes have no separators."""

import re
from decimal import Decimal

from farefold.tickets.fares import Tax

# The list of new taxes follows END or the exchange rate, and ends at the next list.
NEW_TAX_LIST = re.compile(r"(?:^|\s|ROE[\d.]+)XT(.*?)(?= XT| PD|$)")
# The US passenger facility charge is followed by its amount at each airport: 375XFORD4.5.
FACILITY_CHARGE_AIRPORTS = re.compile(r"(?<=XF)(?:\s*[A-Z]{3}\d(?:\.\d+)?)+")
TAX_CODE = re.compile(r"[A-Z][A-Z0-9]|[0-9][A-Z]")
MAX_INTEGER_DIGIT_COUNT = 9
# The number of splits can double with each tax.
MAX_STEP_COUNT = 2000


def find_xt_components(fare_calculation: str, xt_amount: Decimal) -> list[Tax] | None:
    """Return the only split that sums to `xt_amount`, or None when there is none or several."""
    _, _, taxes_text = fare_calculation.partition("END")
    for tax_list in NEW_TAX_LIST.findall(taxes_text):
        text = FACILITY_CHARGE_AIRPORTS.sub("", tax_list).replace(" ", "")
        splits = _enumerate_splits(text, xt_amount)
        if len(splits) == 1:
            return splits[0]
    return None


def _enumerate_splits(text: str, total: Decimal) -> list[list[Tax]]:
    _, point, decimals = str(total).partition(".")
    fraction_pattern = rf"\.\d{{{len(decimals)}}}" if point else ""
    # Without decimals, the last digit of a run can instead be the first character of the code.
    amount_patterns = [
        re.compile(rf"\d{{{digit_count}}}{fraction_pattern}")
        for digit_count in range(0 if point else 1, MAX_INTEGER_DIGIT_COUNT + 1)
    ]
    splits: list[list[Tax]] = []
    stack: list[tuple[int, Decimal, list[Tax]]] = [(0, total, [])]
    for _ in range(MAX_STEP_COUNT):
        if not stack:
            return splits
        offset, remainder, taxes = stack.pop()
        if offset == len(text) and remainder == 0:
            splits.append(taxes)
        for amount_pattern in amount_patterns:
            amount = amount_pattern.match(text, offset)
            code = TAX_CODE.match(text, amount.end()) if amount else None
            if amount and code and Decimal(amount.group()) <= remainder:
                tax = Tax(code=code.group(), amount=Decimal(amount.group()))
                stack.append((code.end(), remainder - tax.amount, [*taxes, tax]))
    return []
