"""Splits a MIR into its header lines and its items."""

import re
from collections import defaultdict
from dataclasses import dataclass

from farefold.imports.parsers.gds.lines import Field, Item, Line, check_item_count
from farefold.imports.parsers.mir.layout import COUNT_BY_LABEL, Transmission

HEADER_LINE_COUNT = 5
TAB_WIDTH = 4
LABEL = re.compile(r"A\d\d")
# These wrap at any character, so a wrapped line can resemble a label.
FARE_CALCULATION_LABELS = {"A09", "A24"}
# Nothing that a ticket needs, except fees and selling fares, follows this section.
LAST_STANDARD_LABEL = "A24"
# The stated size is approximate. It can show that a record is complete, but not that it is cut.
MIN_COMPLETE_SIZE_RATIO = 0.95


@dataclass
class Record:
    transmission: Line
    booking: Line
    summary: Line
    indicators: Line
    counts: Line
    items: defaultdict[str, list[Item]]
    lines: list[Line]

    def list_lines(self, label: str) -> list[Line]:
        return [item.line for item in self.items[label]]

    def filter_items(self, label: str, field: Field, value: str) -> list[Item]:
        return [item for item in self.items[label] if item.line.read(field) == value]

    def check_item_counts(self) -> None:
        for label, count_field in COUNT_BY_LABEL.items():
            check_item_count(self.counts, count_field, len(self.items[label]))

    def check_last_section(self) -> None:
        """A MIR has no end marker and an unreliable size, but a blank line ends each section."""
        ends_with_blank_line = all(line.is_blank() for line in self.lines[-2:])
        has_last_section = any(
            items for label, items in self.items.items() if label >= LAST_STANDARD_LABEL
        )
        if not (ends_with_blank_line or has_last_section or self._has_stated_size()):
            raise self.lines[-1].build_error("the record is truncated: it ends inside a section")

    def _has_stated_size(self) -> bool:
        stated_size = self.transmission.read(Transmission.RECORD_SIZE)
        size = len("\r".join(line.text for line in self.lines))
        return stated_size.isdecimal() and size >= int(stated_size) * MIN_COMPLETE_SIZE_RATIO


def read_record(lines: list[Line]) -> Record:
    if len(lines) < HEADER_LINE_COUNT:
        raise lines[-1].build_error("the record is truncated: it ends inside the header")
    transmission, booking, summary, indicators, counts = (
        Line(line.number, line.text.expandtabs(TAB_WIDTH)) for line in lines[:HEADER_LINE_COUNT]
    )
    items = _group_items(lines[HEADER_LINE_COUNT:])
    return Record(transmission, booking, summary, indicators, counts, items, lines)


def extract_tag(line: Line, tag: Field) -> Line:
    """Return the text after the tag, which is blank when the line lacks it."""
    return Line(line.number, line.text.partition(tag.name)[2])


def read_tag(line: Line, tag: Field) -> str:
    return extract_tag(line, tag).read(tag)


def find_continuation(item: Item, prefix: str) -> Line | None:
    return next((line for line in item.continuations if line.text.startswith(prefix)), None)


def _group_items(lines: list[Line]) -> defaultdict[str, list[Item]]:
    items: defaultdict[str, list[Item]] = defaultdict(list)
    label = None
    for line in lines:
        if line.is_blank():
            label = None
        elif label not in FARE_CALCULATION_LABELS and (match := LABEL.match(line.text)):
            label = match.group()
            items[label].append(Item(line, []))
        elif label:
            items[label][-1].continuations.append(line)
    return items
