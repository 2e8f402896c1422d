"""Pure functions from the content of an import file to import events."""

import codecs
import re
from collections.abc import Callable, Iterator
from typing import BinaryIO

from farefold.errors import InvalidFileError
from farefold.imports.events import ImportEvent, ImportFormat, ParseContext
from farefold.imports.parsers import air, iur, mir
from farefold.imports.parsers.gds.lines import Line, split_records
from farefold.imports.parsers.json_tickets import parse_json_tickets

RecordParser = Callable[[list[Line], ParseContext], ImportEvent]

GDS_FORMATS: dict[ImportFormat, tuple[re.Pattern[str], RecordParser]] = {
    "air": (air.RECORD_START, air.parse_record),
    "mir": (mir.RECORD_START, mir.parse_record),
    "iur": (iur.RECORD_START, iur.parse_record),
}
DETECTION_BYTE_COUNT = 4096
UTF16_BOMS = (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)
# The NUL and 0xFE/0xFF bytes belong to UTF-16, which Windows tools write.
JSON_START = re.compile(r"[\s\x00\xfe\xff]*[\[{]")


def detect_format(file: BinaryIO) -> ImportFormat:
    """Return the format that the seekable `file` starts with, and leave its position at 0."""
    file.seek(0)
    first_bytes = file.read(DETECTION_BYTE_COUNT)
    file.seek(0)
    head = first_bytes.removeprefix(codecs.BOM_UTF8).decode("latin-1").lstrip()
    if JSON_START.match(head):
        return "json"
    for import_format, (record_start, _) in GDS_FORMATS.items():
        if record_start.match(head):
            return import_format
    if not head:
        raise InvalidFileError("line 1: the file is empty")
    if first_bytes.startswith(UTF16_BOMS):
        raise InvalidFileError("line 1: the file is UTF-16; send the ASCII file that the GDS wrote")
    raise InvalidFileError(
        "line 1: the file is not an Amadeus AIR, Galileo MIR, Sabre IUR or JSON ticket file"
    )


def parse_file(file: BinaryIO, context: ParseContext) -> Iterator[ImportEvent]:
    """Yield one event per record or booking. InvalidFileError can follow earlier events."""
    import_format = detect_format(file)
    if import_format == "json":
        yield from parse_json_tickets(file)
        return
    record_start, parse_record = GDS_FORMATS[import_format]
    for lines in split_records(file.read(), record_start):
        yield parse_record(lines, context)
