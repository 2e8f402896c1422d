"""Dates and times as a GDS writes them, and the years that it leaves out."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, time, timedelta
from typing import NamedTuple

from farefold.imports.parsers.gds.lines import Field, Line

MONTHS = ("JAN", "FEB", "MAR", "APR", "MAY", "JUN", "JUL", "AUG", "SEP", "OCT", "NOV", "DEC")
DATE_PATTERN = rf"(\d\d)({'|'.join(MONTHS)})(\d\d|(?:19|20)\d\d)?"
TIME_PATTERN = r"([01]\d|2[0-3])([0-5]\d)"
TWELVE_HOUR_TIME = re.compile(r"(0?\d|1[0-2])([0-5]\d)([APNM])")
AFTERNOON_SUFFIXES = "PN"
CENTURY = 2000
# Consecutive leap years can be eight years apart.
YEAR_SEARCH_RADIUS = 8
# Local dates run backwards across time zones and the date line.
DATE_TOLERANCE = timedelta(days=2)


class PartialDate(NamedTuple):
    """A valid day and month. The year is None when the record does not state it."""

    day: int
    month: int
    year: int | None

    def resolve_on_or_after(self, reference: date) -> date:
        earliest = reference - DATE_TOLERANCE
        candidates = self._list_candidates(reference)
        return next((value for value in candidates if value >= earliest), candidates[-1])

    def resolve_on_or_before(self, latest: date) -> date:
        candidates = self._list_candidates(latest)
        return next((value for value in reversed(candidates) if value <= latest), candidates[0])

    def resolve_nearest(self, reference: date) -> date:
        return min(self._list_candidates(reference), key=lambda value: abs(value - reference))

    def _list_candidates(self, reference: date) -> list[date]:
        if self.year is not None:
            return [date(self.year, self.month, self.day)]
        years = range(reference.year - YEAR_SEARCH_RADIUS, reference.year + YEAR_SEARCH_RADIUS + 1)
        return _list_existing_dates(self.day, self.month, years)


def read_partial_date(line: Line, field: Field, year_field: Field | None = None) -> PartialDate:
    """Read `DDMMM`, `DDMMMYY` or `DDMMMYYYY`. The year can be in a field of its own."""
    text = line.read(field) + (line.read(year_field) if year_field else "")
    if match := re.fullmatch(DATE_PATTERN, text):
        day, month = int(match[1]), MONTHS.index(match[2]) + 1
        year = _expand_year(match[3]) if match[3] else None
        if _list_existing_dates(day, month, [year or CENTURY]):
            return PartialDate(day, month, year)
    raise line.build_error(f"{field.name} is not a date")


def read_date(line: Line, field: Field) -> date:
    day, month, year = read_partial_date(line, field)
    if year is None:
        raise line.build_error(f"{field.name} has no year")
    return date(year, month, day)


def read_numeric_date(line: Line, field: Field) -> date:
    year, month, day = line.read_match(field, r"(\d\d)(\d\d)(\d\d)", "a YYMMDD date").groups()
    dates = _list_existing_dates(int(day), int(month), [_expand_year(year)])
    if not dates:
        raise line.build_error(f"{field.name} is not a date")
    return dates[0]


def read_time(line: Line, field: Field) -> time:
    hour, minute = line.read_match(field, TIME_PATTERN, "a 24-hour HHMM time").groups()
    return time(int(hour), int(minute))


def read_12_or_24_hour_time(line: Line, field: Field) -> time:
    """Also read a time with the suffix A, P, N (noon) or M (midnight)."""
    match = TWELVE_HOUR_TIME.fullmatch(line.read(field))
    if match is None:
        return read_time(line, field)
    hour, minute, suffix = match.groups()
    return time(int(hour) % 12 + (12 if suffix in AFTERNOON_SUFFIXES else 0), int(minute))


def _expand_year(text: str) -> int:
    return int(text) + (CENTURY if len(text) == 2 else 0)


def _list_existing_dates(day: int, month: int, years: Iterable[int]) -> list[date]:
    dates = []
    for year in years:
        with suppress(ValueError):
            dates.append(date(year, month, day))
    return dates
