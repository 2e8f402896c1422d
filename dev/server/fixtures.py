"""Loads dev/fixtures, whose logins and bookings the TypeScript tools also read."""

import csv
from datetime import time
from decimal import Decimal
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, TypeAdapter

from farefold.tickets.source import PassengerType, TicketStatus

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"

# Amounts by tax code, beside the keys `base` and `OB` (fees).
FareComponents = dict[str, Decimal]


class Login(BaseModel):
    name: str
    email: str
    password: str


class Flight(BaseModel):
    designator: str
    from_iata: str
    to_iata: str
    departure_time: time
    duration_minutes: int
    from_terminal: str
    to_terminal: str
    stop_count: int


class BookedPassenger(BaseModel, extra="forbid"):
    name: str
    type: PassengerType = "ADT"
    ticket_number: str
    email: str | None = None
    status: TicketStatus = "issued"
    replaces_ticket_number: str | None = None
    seat: str | None = None
    meal: str | None = None
    baggage: str | None = None


class Booking(BaseModel, extra="forbid"):
    """A Ticket whose dates are relative to today."""

    pnr: str
    agency: Literal["sahyadri", "konkan"] = "sahyadri"
    pcc: str = "DEL1A2B"
    days_ago: int
    # Days from today until departure, by designator in flights.csv.
    flights: dict[str, int]
    passengers: list[BookedPassenger]
    currency: str = "INR"
    fares: dict[PassengerType, FareComponents] | None = None
    shared_fare: FareComponents | None = None
    airline_pnr: str | None = None
    rbd: str = "S"
    cabin: str = "Economy"
    baggage: str = "15 kg"
    fare_basis: str | None = None
    tour_code: str | None = None
    endorsement: str | None = None
    fare_rules: str | None = None
    co2_kg: float | None = None


def _read_fixture(file_name: str) -> str:
    return (FIXTURE_DIRECTORY / file_name).read_text(encoding="utf-8")


LOGINS = TypeAdapter(dict[str, Login]).validate_json(_read_fixture("logins.json"))
# Within a day, the first booking is the newest.
NAMED_BOOKINGS = TypeAdapter(dict[str, Booking]).validate_json(_read_fixture("bookings.json"))
FLIGHTS = {
    row["designator"]: Flight.model_validate(row)
    for row in csv.DictReader(_read_fixture("flights.csv").splitlines())
}
