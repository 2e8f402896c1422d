"""Splits an AIR into its shared lines and its passenger blocks."""

import re
from collections import defaultdict
from dataclasses import dataclass, field

from farefold.imports.parsers.air.layout import ARRIVAL_TERMINAL_BY_VERSION, Header
from farefold.imports.parsers.gds.lines import Line

# FOI (a passport number) is listed so that it is not read as FO.
PREFIX = re.compile(r"AMD|MUC1A|K[FS]T|KS-|SIA|SSR|TMC|FOI|F[EOT]|[ADHIKMRSTXY]-")
PASSENGER_PREFIX = "I-"
GROUP_NAME_PREFIX = "I-GRP"
# A marker that is cut to EN still follows every data line.
END_MARKERS = {"ENDX", "END", "EN"}
SINGLE_BLOCK = "001001"


@dataclass
class Block:
    """Lines by prefix. The stored lines have lost their prefix."""

    lines: defaultdict[str, list[Line]] = field(default_factory=lambda: defaultdict(list))

    def find_line(self, prefix: str) -> Line | None:
        return next(iter(self.lines[prefix]), None)


@dataclass
class Record:
    header: Line
    shared: Block
    passengers: list[Block]

    def get_shared_line(self, prefix: str) -> Line:
        line = self.shared.find_line(prefix)
        if line is None:
            raise self.header.build_error(f"the record has no {prefix} line")
        return line

    def list_lines(self, prefix: str) -> list[Line]:
        return [line for block in [self.shared, *self.passengers] for line in block.lines[prefix]]


def read_record(lines: list[Line]) -> Record:
    header = lines[0]
    body = _remove_end_marker(lines)[1:]
    _check_header(header)
    record = Record(header, Block(), [])
    block = record.shared
    for line in body:
        match = PREFIX.match(line.text)
        if match is None or line.text.startswith(GROUP_NAME_PREFIX):
            continue
        if match.group() == PASSENGER_PREFIX:
            block = Block()
            record.passengers.append(block)
        block.lines[match.group()].append(Line(line.number, line.text[match.end() :]))
    return record


def _remove_end_marker(lines: list[Line]) -> list[Line]:
    for index, line in enumerate(lines):
        if line.text.strip() in END_MARKERS:
            if any(later.text.startswith(PASSENGER_PREFIX) for later in lines[index:]):
                raise line.build_error("passenger lines follow the end marker")
            return lines[:index]
    last_line = next(line for line in reversed(lines) if not line.is_blank())
    raise last_line.build_error("the record is truncated: it does not end with END or ENDX")


def _check_header(header: Line) -> None:
    if header.read(Header.VERSION) not in ARRIVAL_TERMINAL_BY_VERSION:
        raise header.build_error(f"{Header.VERSION.name} is not 206 or 207")
    header.read_match(Header.RECORD_SUBTYPE, "", "empty")
    header.read_match(Header.BLOCK_NUMBER, SINGLE_BLOCK, SINGLE_BLOCK)
