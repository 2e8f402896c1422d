"""Parsers for an agency's identifiers as people type them. Each raises ValueError."""

import re
import string
from functools import cache
from importlib.resources import files

from farefold.fields import remove_separators

IATA_CODE_PATTERN = re.compile("[0-9]{7,8}")
# State code, PAN, registration index, "Z" and check character.
GSTIN_PATTERN = re.compile("[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z[0-9A-Z]")
GSTIN_ALPHABET = string.digits + string.ascii_uppercase


def parse_iata_code(text: str) -> str:
    iata_code = str(remove_separators(text))
    if not IATA_CODE_PATTERN.fullmatch(iata_code):
        raise ValueError("must be 7 or 8 digits")
    return iata_code


def parse_gstin(text: str) -> str:
    gstin = str(remove_separators(text)).upper()
    if not GSTIN_PATTERN.fullmatch(gstin):
        raise ValueError("must be a 15-character GSTIN, such as 07AAZCS0000A1ZT")
    if gstin[-1] != _calculate_gstin_check_character(gstin[:-1]):
        raise ValueError("the GSTIN's check character does not match its other characters")
    return gstin


def parse_time_zone(text: str) -> str:
    time_zone = _load_time_zones().get(text.lower())
    if time_zone is None:
        raise ValueError("must be an IANA time zone, such as Asia/Kolkata")
    return time_zone


def _calculate_gstin_check_character(characters: str) -> str:
    """Return the Luhn mod 36 check character."""
    base = len(GSTIN_ALPHABET)
    checksum = sum(
        sum(divmod(GSTIN_ALPHABET.index(character) * (1 + index % 2), base))
        for index, character in enumerate(characters)
    )
    return GSTIN_ALPHABET[-checksum % base]


@cache
def _load_time_zones() -> dict[str, str]:
    # The package's list is the same on every host; the system's has local names such as localtime.
    names = files("tzdata").joinpath("zones").read_text(encoding="utf-8").split()
    return {name.lower(): name for name in names}
