"""Email addresses and endorsements, which agents type as free text."""

import re
from collections.abc import Iterable

from farefold.imports.parsers.gds.lines import Line
from farefold.tickets.source import ENDORSEMENT_SEPARATOR

EMAIL = re.compile(r"[\w.+'-]{1,64}@[A-Z0-9-]{1,63}(?:\.[A-Z0-9-]{1,63})+", re.ASCII | re.I)
SSR_EMAIL_ESCAPES = {"//": "@", "..": "_", "./": "-"}
PASSPORT_NUMBER = re.compile(
    r"DOCS[^/]{0,12}/[A-Z]{1,2}/[A-Z]{0,3}/(\w{5,})|FOID[\w /-]{0,12}?PP(\w{5,})"
)
# A ticket number with its check digit has 14 digits, so it is not masked.
CARD_NUMBER_PATTERN = r"\d{15,19}"
MASK = "***"


def match_email(text: str) -> str | None:
    """Return the address that `text` starts with, without a suffix such as a language code."""
    match = EMAIL.match(text.strip())
    return match.group().lower() if match else None


def decode_ssr_email(text: str) -> str | None:
    for escape, character in SSR_EMAIL_ESCAPES.items():
        text = text.replace(escape, character)
    return match_email(text)


def join_endorsements(endorsements: Iterable[str], record_lines: Iterable[Line]) -> str:
    """Join the distinct endorsements, masking card numbers and the record's passport numbers."""
    passport_numbers = {
        match[1] or match[2]
        for line in record_lines
        for match in PASSPORT_NUMBER.finditer(line.text)
    }
    sensitive_patterns = [CARD_NUMBER_PATTERN, *sorted(passport_numbers, key=len, reverse=True)]
    text = ENDORSEMENT_SEPARATOR.join(dict.fromkeys(filter(None, endorsements)))
    return re.sub("|".join(sensitive_patterns), MASK, text)
