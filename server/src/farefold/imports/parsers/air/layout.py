"""The fields of an AIR. Offsets count from the end of the line's prefix, except in the header."""

from typing import NamedTuple

from farefold.imports.parsers.gds.fares import FareLayout
from farefold.imports.parsers.gds.lines import Field


class Header:
    VERSION = Field("AIR version", 7, 10, element=0)
    RECORD_TYPE = Field("record type", element=1)
    RECORD_SUBTYPE = Field("record subtype", element=2)
    BLOCK_NUMBER = Field("block number and count", element=6)


class Amd:
    ACTION = Field("action", 0, 4, element=2)


class Booking:
    PNR = Field("PNR", 1, 7, element=0)
    TICKETING_OFFICE = Field("ticketing office", element=8)
    FIRST_LOCATOR_ELEMENT = 12


class Dates:
    RECORD_CREATION = Field("issue date", element=2)


class ValidatingCarrier:
    NAME = Field("validating carrier name", element=0)
    CODE = Field("validating carrier", 0, 2, element=1)


class Segment:
    """`H-`, and the `X-` and `Y-` lines that share its number."""

    NUMBER = Field("segment number", 0, 3, element=1)
    NUMBER_AND_ORIGIN = Field("segment number and origin", element=1)
    ORIGIN = Field("origin", 4, element=1)
    DESTINATION = Field("destination", element=3)
    FLIGHT = Field("flight data", element=5)
    STATUS = Field("booking status", 0, 2, element=7)
    OPERATING_CARRIER_NAME = Field("operating carrier name", element=12)
    BAGGAGE = Field("baggage", element=13)
    OPEN_BAGGAGE = Field("baggage", element=8)
    DEPARTURE_TERMINAL = Field("departure terminal", element=14)
    OWNER_CODE = Field("aircraft owner", element=5)
    OWNER_NAME = Field("aircraft owner name", element=6)


ARRIVAL_TERMINAL_BY_VERSION = {
    "206": Field("arrival terminal", element=20),
    "207": Field("arrival terminal", element=22),
}


class Flight:
    CARRIER = Field("carrier", 0, 6)
    NUMBER = Field("flight number", 6, 11)
    SERVICE_CLASS = Field("class of service", 11, 13)
    RBD = Field("RBD", 13, 15)


class Schedule(NamedTuple):
    departure_date: Field
    departure_time: Field
    arrival_time: Field
    arrival_date: Field


SCHEDULE_BY_FLIGHT_LENGTH = {
    35: Schedule(
        Field("departure date", 15, 20),
        Field("departure time", 20, 25),
        Field("arrival time", 25, 30),
        Field("arrival date", 30, 35),
    ),
    43: Schedule(
        Field("departure date", 15, 24),
        Field("departure time", 24, 29),
        Field("arrival time", 29, 34),
        Field("arrival date", 34, 43),
    ),
}


class FareBasisEntry:
    WIDTH = 9
    FARE_BASIS = Field("fare basis", 0, WIDTH)
    DESIGNATOR = Field("ticket designator", WIDTH, 15)


NEGOTIATED_FARE_TYPE = Field("negotiated fare type", element=2)
ISSUE_INDICATOR = Field("issue indicator", 0, 1, element=0)
FARE = FareLayout(
    base_currency=Field("base currency", 1, 4, element=0),
    base_amount=Field("base amount", 4, element=0),
    equivalent_currency=Field("equivalent currency", 0, 3, element=1),
    equivalent_amount=Field("equivalent amount", 3, element=1),
    total_currency=Field("total currency", 0, 3, element=12),
    total_amount=Field("total amount", 3, element=12),
)


class TaxEntry:
    PAID_INDICATOR = Field("tax indicator", 0, 1)
    CURRENCY = Field("tax currency", 1, 4)
    AMOUNT = Field("tax amount", 4, 13)
    CODE = Field("tax code", 13, 16)


class Passenger:
    NUMBER = Field("passenger number", 0, 2, element=1)
    NAME = Field("passenger name", 2, element=1)
    CONTACTS = Field("contacts", element=3)


class Ticket:
    NUMBER = Field("ticket number", 1, element=0)


class Ssr:
    CODE = Field("SSR code", 1, 5)
    STATUS = Field("SSR status", 10, 12)


class Seats:
    PASSENGER_NUMBER = Field("passenger number", 0, 2)
    ENTRIES = Field("seats", 2)
