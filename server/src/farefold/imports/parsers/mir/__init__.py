"""Travelport Galileo and Apollo MIR."""

from farefold.imports.parsers.mir.parser import RECORD_START, parse_record

__all__ = ["RECORD_START", "parse_record"]
