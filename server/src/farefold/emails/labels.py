"""Formats ticket values for a traveller, as the attached documents do."""

import re
from datetime import datetime

from farefold.tickets.names import TITLES

# "First name unknown" and "last name unknown" fill the missing part of a single name.
NAME_PLACEHOLDERS = {"FNU", "LNU"}
# Galileo joins the title to the given name: ASHAMRS. Short names end alike: AMR, SHAMS, ADAMS.
JOINED_TITLE = re.compile(r"(?<=\w{2})(MRS|MSTR|MISS)$|(?<=\w{3})MR$|(?<=\w{4})(?<!WILLIA)MS$")
PASSENGER_TYPE_LABELS = {"ADT": "Adult", "CHD": "Child", "INF": "Infant"}
FLIGHT_STATUS_LABELS = {"pending": "Not yet confirmed", "cancelled": "Cancelled"}


def split_ticketed_name(ticketed_name: str) -> tuple[str, str]:
    """Split `RAO/ASHA MS` into `Asha` and `Rao`. A name without a slash is all given name."""
    surname, given_name = (
        ticketed_name.split("/", 1) if "/" in ticketed_name else ("", ticketed_name)
    )
    given_words = _split_words(given_name)
    if given_words and not _is_title(given_words[-1]):
        given_words[-1] = JOINED_TITLE.sub("", given_words[-1])
    # Only trailing words are titles: SHRI is part of the name in `SHRI RAM MR`.
    while given_words and _is_title(given_words[-1]):
        given_words.pop()
    return " ".join(given_words).title(), " ".join(_split_words(surname)).title()


def format_passenger_name(ticketed_name: str) -> str:
    return " ".join(split_ticketed_name(ticketed_name)).strip() or ticketed_name


def format_passenger_type(passenger_type: str) -> str:
    return PASSENGER_TYPE_LABELS[passenger_type]


def format_ticket_number(ticket_number: str) -> str:
    return f"{ticket_number[:3]} {ticket_number[3:]}"


def format_date(time: datetime | None) -> str:
    return f"{time:%a} {time.day} {time:%b %Y}" if time else "Open date"


def format_time(time: datetime) -> str:
    return f"{time:%H:%M}"


def format_duration(total_minutes: int) -> str:
    units = zip(divmod(total_minutes, 60), "hm", strict=True)
    return " ".join(f"{count}{unit}" for count, unit in units if count)


def format_stops(stop_count: int) -> str:
    return {0: "Non-stop", 1: "1 stop"}.get(stop_count, f"{stop_count} stops")


def format_terminal(terminal: str) -> str:
    return "Terminal " + re.sub(r"^(terminal\s+|t(?=\d))", "", terminal, flags=re.IGNORECASE)


def format_phone_url(phone: str) -> str | None:
    """Return None unless `phone` is one number, because an agency can list several."""
    number = re.sub(r"[\s().-]", "", phone)
    return f"tel:{number}" if re.fullmatch(r"\+?[0-9]{5,15}", number) else None


def format_website_url(website: str) -> str:
    return website if re.match("https?://", website, re.IGNORECASE) else f"https://{website}"


def _is_title(word: str) -> bool:
    return word.rstrip(".").lower() in TITLES


def _split_words(text: str) -> list[str]:
    words = text.replace("/", " ").split()
    return [word for word in words if word.upper() not in NAME_PLACEHOLDERS]
