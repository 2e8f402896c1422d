"""Amadeus AIR, versions 206 and 207."""

from farefold.imports.parsers.air.parser import RECORD_START, parse_record

__all__ = ["RECORD_START", "parse_record"]
