"""The numbered lines of a record, and the named fields that are read from them."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from typing import NamedTuple

from pydantic import ValidationError

from farefold.errors import InvalidFileError
from farefold.fields import describe_validation_errors

MAX_LINE_LENGTH = 10_000
MAX_RECORD_LINE_COUNT = 20_000
# CR CR LF is a CRLF that a text-mode transfer converted again. The last line has no terminator.
LINE = re.compile(rb"(?P<text>[^\r\n]*)(?P<terminator>\r\r\n|\r\n|\r|\n)?")
# Form feeds separate records; NUL and Ctrl-Z pad files that passed through a print spooler.
PADDING_CHARACTERS = "\f\x00\x1a"
LATIN1_UTF8_BOM = "\xef\xbb\xbf"
AMOUNT_PATTERN = r"\d{1,12}(?:\.\d{0,3})?|\.\d{1,3}"


class Field(NamedTuple):
    """A zero-based, half-open slice of a line, or of one of its `;`-separated elements."""

    name: str
    start: int = 0
    end: int | None = None
    element: int | None = None


class Line(NamedTuple):
    """Errors name a field and never quote it: a shifted line can put card data in any field."""

    number: int
    text: str

    def read_raw(self, field: Field) -> str:
        text = self.text
        if field.element is not None:
            elements = text.split(";")
            text = elements[field.element] if field.element < len(elements) else ""
        return text[field.start : field.end]

    def read(self, field: Field) -> str:
        return self.read_raw(field).strip()

    def read_match(self, field: Field, pattern: str, description: str) -> re.Match[str]:
        match = re.fullmatch(pattern, self.read(field))
        if match is None:
            raise self.build_error(f"{field.name} is not {description}")
        return match

    def read_digits(self, field: Field, digit_count: int) -> str:
        return self.read_match(field, rf"\d{{{digit_count}}}", f"{digit_count} digits").group()

    def read_amount(self, field: Field) -> Decimal:
        return Decimal(self.read_match(field, AMOUNT_PATTERN, "a decimal amount").group())

    def find_amount(self, field: Field) -> Decimal | None:
        """Return None when the field holds anything other than an amount."""
        text = self.read(field)
        return Decimal(text) if re.fullmatch(AMOUNT_PATTERN, text) else None

    def extract(self, field: Field) -> "Line":
        """Return the field as a line of its own, for a layout that is nested in it."""
        return Line(self.number, self.read_raw(field))

    def split_elements(self) -> list["Line"]:
        return [Line(self.number, element) for element in self.text.split(";")]

    def split_fixed_width(self, width: int) -> list["Line"]:
        starts = range(0, len(self.text), width)
        return [Line(self.number, self.text[start : start + width]) for start in starts]

    def is_blank(self) -> bool:
        return not self.text.strip()

    def build_error(self, cause: str) -> InvalidFileError:
        return InvalidFileError(f"line {self.number}: {cause}")

    @contextmanager
    def report_validation_errors(self) -> Iterator[None]:
        try:
            yield
        except ValidationError as error:
            raise self.build_error(describe_validation_errors(error.errors())) from None


class Item(NamedTuple):
    """A labelled line and the unlabelled lines that belong to it."""

    line: Line
    continuations: list[Line]


def split_records(content: bytes, record_start: re.Pattern[str]) -> Iterator[list[Line]]:
    """Yield the lines of each record. A record that ends in a terminator ends in a blank line."""
    lines: list[Line] = []
    for number, match in enumerate(LINE.finditer(content), start=1):
        # Latin-1 maps each byte to one character, so a stray byte shifts no fixed-width field.
        line_text = match["text"].decode("latin-1").strip(PADDING_CHARACTERS)
        line = Line(number, line_text.removeprefix(LATIN1_UTF8_BOM))
        if len(line.text) > MAX_LINE_LENGTH:
            raise line.build_error(f"the line is longer than {MAX_LINE_LENGTH} characters")
        if len(lines) >= MAX_RECORD_LINE_COUNT:
            raise line.build_error(f"the record is longer than {MAX_RECORD_LINE_COUNT} lines")
        if record_start.match(line.text.lstrip()):
            if lines:
                yield lines
            lines = [Line(number, line.text.lstrip())]
        elif lines:
            lines.append(line)
        if match["terminator"] is None:
            break
    yield lines


def check_item_count(header: Line, count_field: Field, actual_count: int) -> None:
    stated_count = int(header.read_digits(count_field, 3))
    if actual_count < stated_count:
        raise header.build_error(
            f"the record is truncated: {count_field.name} is {stated_count}, "
            f"but the record has {actual_count}"
        )
