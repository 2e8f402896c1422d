"""Splits an IUR into its items. A blank line after an item is an empty positional field."""

import re
from collections import defaultdict
from dataclasses import dataclass

from farefold.imports.parsers.gds.lines import Field, Item, Line, check_item_count
from farefold.imports.parsers.iur import layout
from farefold.imports.parsers.iur.layout import Passenger, Segment, TaxDetail, Ticket

LABEL = re.compile(r"M[1-9](?=\d\d)|M6|M[A-Z](?=\d)")
FIRST_LABEL = "M1"
END_MARKER = "*** EOM ***"
# The items whose text is used and has no fixed width, so that a cut would go unnoticed.
FREE_TEXT_LABELS = {"M6", "M9"}
AIR_PRODUCT = ("1", "AIR")


@dataclass
class Record:
    header: Line
    items: defaultdict[str, list[Item]]
    lines: list[Line]

    def list_lines(self, label: str) -> list[Line]:
        return [item.line for item in self.items[label]]

    def check_complete(self) -> None:
        for label, count_field in layout.COUNT_BY_LABEL.items():
            check_item_count(self.header, count_field, len(self.items[label]))
        last_line = self.lines[-1]
        label_match = LABEL.match(last_line.text)
        if label_match and label_match.group() in FREE_TEXT_LABELS:
            raise last_line.build_error("the record is truncated: it ends inside an item")
        if not self._has_end_marker() and self._lacks_last_remark():
            raise last_line.build_error("the record is truncated: it lacks remarks that M1 lists")

    def _has_end_marker(self) -> bool:
        # One blank line also separates remarks. The text after the last terminator is a line too.
        ends_with_two_blank_lines = all(line.is_blank() for line in self.lines[-3:])
        return ends_with_two_blank_lines or any(END_MARKER in line.text for line in self.lines)

    def _lacks_last_remark(self) -> bool:
        listed_numbers = [
            number
            for item in self.items["M1"]
            for number in read_item_numbers(item.continuations[Passenger.REMARK_NUMBERS_LINE])
        ]
        present_numbers = [line.read(layout.ITEM_NUMBER) for line in self.list_lines("M9")]
        return max(listed_numbers, default="") > max(present_numbers, default="")


def read_record(lines: list[Line]) -> Record:
    items: defaultdict[str, list[Item]] = defaultdict(list)
    index = 0
    while index < len(lines):
        line = lines[index]
        index += 1
        match = LABEL.match(line.text)
        # The address lines before the first M1 are free text.
        if match is None or (not items and match.group() != FIRST_LABEL):
            continue
        line_count = _count_positional_lines(match.group(), line)
        positional_lines = lines[index : index + line_count]
        if len(positional_lines) < line_count:
            raise lines[-1].build_error("the record is truncated: it ends inside an item")
        items[match.group()].append(Item(line, positional_lines))
        index += line_count
    return Record(lines[0], items, lines)


def read_item_numbers(line: Line) -> list[str]:
    parts = line.split_fixed_width(layout.ITEM_NUMBER_WIDTH)
    return [part.text for part in parts if not part.is_blank()]


def is_air_segment(line: Line) -> bool:
    return (line.read(Segment.PRODUCT_CODE), line.read(Segment.PRODUCT_NAME)) == AIR_PRODUCT


def _count_positional_lines(label: str, line: Line) -> int:
    if label == "M1":
        return Passenger.LINE_COUNT
    if label == "M2":
        return Ticket.LINE_COUNT
    if label == "M3" and is_air_segment(line):
        return _read_count(line, Segment.SEAT_COUNT)
    if label == "MX":
        return max(_read_count(line, TaxDetail.ENTRY_COUNT) - 1, 0)
    return 0


def _read_count(line: Line, field: Field) -> int:
    text = line.read(field)
    return int(text) if text.isdecimal() else 0
