"""Completes the 10-digit serials of an IUR, which states no ticket prefix."""

import re

from farefold.imports.parsers.gds.codes import SERIAL_LENGTH
from farefold.imports.parsers.gds.lines import Field, Line

TICKET_SSR = re.compile(r"M9.*?SSR TKNE.*?(?<!\d)(?P<prefix>\d{3})(?P<serial>\d{10})")
# IATA accounting codes, for records without an SSR TKNE line.
PREFIX_BY_CARRIER = {
    "3U": "876", "4U": "051", "6E": "312", "7W": "461", "9U": "572", "9W": "589", "A3": "390",
    "A9": "606", "AA": "001", "AB": "745", "AC": "014", "AF": "057", "AH": "124", "AI": "098",
    "AM": "139", "AR": "044", "AS": "027", "AT": "147", "AV": "134", "AY": "105", "AZ": "055",
    "B2": "628", "B6": "279", "BA": "125", "BG": "997", "BI": "672", "BR": "695", "BT": "657",
    "CA": "999", "CI": "297", "CM": "230", "CX": "160", "CZ": "784", "DL": "006", "EI": "053",
    "EK": "176", "EN": "101", "ET": "071", "EW": "104", "EY": "607", "FB": "623", "FI": "108",
    "FJ": "260", "FZ": "141", "G9": "514", "GA": "126", "GF": "072", "GP": "275", "HA": "173",
    "HM": "061", "HR": "169", "HU": "880", "HX": "851", "HY": "250", "IB": "075", "IG": "191",
    "J2": "771", "J9": "486", "JL": "131", "JP": "165", "JU": "115", "KB": "787", "KC": "465",
    "KE": "180", "KK": "610", "KL": "074", "KM": "643", "KQ": "706", "KU": "229", "LA": "045",
    "LG": "149", "LH": "220", "LO": "080", "LX": "724", "LY": "114", "ME": "076", "MF": "731",
    "MH": "232", "MK": "239", "MS": "077", "MU": "781", "NH": "205", "NZ": "086", "OA": "050",
    "OD": "816", "OK": "064", "OS": "257", "OU": "831", "OZ": "988", "PC": "624", "PG": "829",
    "PK": "214", "PR": "079", "PS": "566", "QF": "081", "QR": "157", "QS": "797", "RA": "285",
    "RJ": "512", "RO": "281", "S7": "421", "SA": "083", "SG": "775", "SK": "117", "SN": "082",
    "SQ": "618", "SU": "555", "SV": "065", "TG": "217", "TK": "235", "TP": "047", "TR": "668",
    "TU": "199", "U6": "262", "UA": "016", "UK": "228", "UL": "603", "UN": "670", "UT": "298",
    "UX": "996", "VA": "795", "VJ": "978", "VN": "738", "VS": "932", "VV": "870", "VY": "030",
    "W2": "365", "WB": "459", "WS": "838", "WY": "910", "XQ": "564", "XY": "593", "ZH": "479",
}  # fmt: skip


def collect_prefixes(record_lines: list[Line]) -> dict[str, str]:
    """Return the ticket prefixes that SSR TKNE lines state, by serial."""
    matches = (TICKET_SSR.match(line.text) for line in record_lines)
    return {match["serial"]: match["prefix"] for match in matches if match}


def read_ticket_number(
    line: Line, carrier_field: Field, serial_field: Field, prefix_by_serial: dict[str, str]
) -> str:
    serial = line.read_digits(serial_field, SERIAL_LENGTH)
    carrier = line.read(carrier_field)
    prefix = prefix_by_serial.get(serial) or PREFIX_BY_CARRIER.get(carrier)
    if prefix is None:
        raise line.build_error(
            f"the ticket prefix of carrier {carrier!r} is unknown, and no SSR TKNE line states it"
        )
    return prefix + serial
