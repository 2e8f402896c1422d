"""The fare basis, baggage and endorsement of an A08 item."""

import re

from farefold.imports.parsers.gds.codes import remove_ticket_designator
from farefold.imports.parsers.gds.lines import Item, Line
from farefold.imports.parsers.mir.layout import FareBasis
from farefold.imports.parsers.mir.record import find_continuation

FARE_BASIS_TAG = "F:"
BAGGAGE_TAG = "B:"
ENDORSEMENT_TAG = "E:"
FULL_ENDORSEMENT_TAG = "EF:"
# EF: has a slash inserted after every 29 characters, even inside a word.
FULL_ENDORSEMENT_CHUNK = re.compile(r"(.{1,29})/?")


def read_fare_basis(line: Line) -> str:
    has_tag = line.read(FareBasis.FULL_FARE_BASIS_TAG) == FARE_BASIS_TAG
    full_fare_basis = line.read(FareBasis.FULL_FARE_BASIS) if has_tag else ""
    return remove_ticket_designator(full_fare_basis or line.read(FareBasis.SHORT_FARE_BASIS))


def read_baggage(line: Line) -> str:
    for field in (FareBasis.BAGGAGE, FareBasis.BAGGAGE_AFTER_ENDORSEMENT):
        if line.read(field).startswith(BAGGAGE_TAG):
            return line.read(field).removeprefix(BAGGAGE_TAG)
    return ""


def read_endorsement(item: Item) -> str:
    """Prefer E:, which has no inserted slashes, unless EF: continues past its end."""
    endorsement = _read_fixed_width_endorsement(item.line)
    full_line = find_continuation(item, FULL_ENDORSEMENT_TAG)
    full_text = full_line.text.removeprefix(FULL_ENDORSEMENT_TAG) if full_line else ""
    full_endorsement = "".join(FULL_ENDORSEMENT_CHUNK.findall(full_text)).strip()
    return full_endorsement if full_endorsement.startswith(endorsement) else endorsement


def _read_fixed_width_endorsement(line: Line) -> str:
    if line.read(FareBasis.ENDORSEMENT_TAG) != ENDORSEMENT_TAG:
        return ""
    if line.read(FareBasis.SECOND_ENDORSEMENT_TAG) != ENDORSEMENT_TAG:
        return line.read(FareBasis.ENDORSEMENT)
    first_part = line.read_raw(FareBasis.FIRST_ENDORSEMENT)
    return " ".join((first_part + line.read_raw(FareBasis.SECOND_ENDORSEMENT)).split())
