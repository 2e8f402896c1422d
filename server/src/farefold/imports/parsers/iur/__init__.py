"""Sabre IUR, interface version 17."""

from farefold.imports.parsers.iur.parser import RECORD_START, parse_record

__all__ = ["RECORD_START", "parse_record"]
