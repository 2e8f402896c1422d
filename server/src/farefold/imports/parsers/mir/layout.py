"""The fields of a MIR, by header line and item."""

from farefold.imports.parsers.gds.fares import FareLayout
from farefold.imports.parsers.gds.lines import Field


class Transmission:
    """Header line 1."""

    RECORD_SIZE = Field("record size", 10, 15)
    CREATION_DATE = Field("creation date", 20, 27)
    CREATION_TIME = Field("creation time", 27, 32)
    TICKET_PREFIX = Field("ticket prefix", 34, 37)
    FIRST_TRAVEL_DATE = Field("first travel date", 61, 68)


class Booking:
    """Header line 2."""

    BOOKING_PCC = Field("booking PCC", 0, 4)
    TICKETING_PCC = Field("ticketing PCC", 4, 8)
    PNR = Field("PNR", 17, 23)


class Summary:
    """Header line 3."""

    TOUR_CODE = Field("tour code", 81, 96)


class Indicators:
    """Header line 4."""

    EXCHANGE = Field("exchange indicator", 6, 7)
    RECORD_TYPE = Field("record type", 11, 12)


# Header line 5.
COUNT_BY_LABEL = {
    "A02": Field("the passenger (A02) count", 6, 9),
    "A04": Field("the segment (A04) count", 12, 15),
    "A07": Field("the fare (A07) count", 21, 24),
    "A10": Field("the exchange (A10) count", 24, 27),
}


class Passenger:
    """A02."""

    NAME = Field("passenger name", 3, 36)
    SERIAL = Field("ticket serial", 48, 58)
    TICKET_COUNT = Field("ticket count", 58, 60)
    TYPE = Field("passenger type", 69, 75)
    FARE_INDEX = Field("fare index", 75, 77)
    EXCHANGE_INDEX = Field("exchange index", 77, 79)


class Segment:
    """A04."""

    NUMBER = Field("segment number", 3, 5)
    CARRIER = Field("carrier", 5, 7)
    FLIGHT_NUMBER = Field("flight number", 22, 26)
    RBD = Field("RBD", 26, 28)
    STATUS = Field("status", 28, 30)
    DEPARTURE_DATE = Field("departure date", 30, 35)
    DEPARTURE_TIME = Field("departure time", 35, 40)
    ARRIVAL_TIME = Field("arrival time", 40, 45)
    ARRIVAL_DAY = Field("arrival day", 45, 46)
    ORIGIN = Field("origin", 46, 49)
    DESTINATION = Field("destination", 62, 65)
    BAGGAGE = Field("baggage", 86, 89)
    DEPARTURE_TERMINAL = Field("departure terminal", 93, 96)
    TAGS = Field("tags", 103)


class Tag:
    """Optional values of A02 and A04. Each field is named by its tag and starts after it."""

    FULL_NAME = Field("EN:", 0, 55)
    TICKETING_DATE = Field("TD:", 0, 7)
    OPERATING_CARRIER = Field("AC:", 0, 12)
    OPERATING_CARRIER_LONG = Field("ACL:", 0, 24)
    MARKETING_CARRIER_LONG = Field("ANL:", 0, 24)
    DEPARTURE_DATE = Field("DDL:", 0, 7)
    TICKETED = Field("TK:", 0, 1)


# A07, A08 and A28.
FARE_INDEX = Field("fare index", 3, 5)

# A07.
FARE = FareLayout(
    base_currency=Field("base currency", 5, 8),
    base_amount=Field("base amount", 8, 20),
    total_currency=Field("total currency", 20, 23),
    total_amount=Field("total amount", 23, 35),
    equivalent_currency=Field("equivalent currency", 35, 38),
    equivalent_amount=Field("equivalent amount", 38, 50),
)
TAX_BOXES = Field("tax boxes", 53)


class TaxBox:
    WIDTH = 13
    ENTRY = Field("tax box", 3, 13)


class TaxList:
    """The `IT:` or `ET:` line that follows a fare."""

    LABEL = Field("tax list label", 0, 3)
    ENTRIES = Field("tax list", 3)


TAX_CODE_WIDTH = 2
TAX_BOX_AMOUNT_WIDTH = 8
TAX_AMOUNT_WIDTH_BY_LABEL = {"IT:": 8, "ET:": 11}


class FareBasis:
    """A08."""

    SEGMENT_NUMBER = Field("segment number", 5, 7)
    SHORT_FARE_BASIS = Field("fare basis", 7, 15)
    FULL_FARE_BASIS_TAG = Field("fare basis tag", 43, 45)
    FULL_FARE_BASIS = Field("full fare basis", 45, 60)
    ENDORSEMENT_TAG = Field("endorsement tag", 60, 62)
    ENDORSEMENT = Field("endorsement", 62, 122)
    FIRST_ENDORSEMENT = Field("first endorsement", 62, 91)
    SECOND_ENDORSEMENT_TAG = Field("second endorsement tag", 91, 93)
    SECOND_ENDORSEMENT = Field("second endorsement", 93, 122)
    BAGGAGE = Field("baggage", 60, 65)
    BAGGAGE_AFTER_ENDORSEMENT = Field("baggage", 122, 127)


class Exchange:
    """A10 and its continuation lines."""

    INDEX = Field("exchange index", 3, 5)
    OLD_TICKET_NUMBER = Field("exchanged ticket number", 3, 16)
    OLD_CURRENCY = Field("old currency", 0, 3)
    OLD_BASE = Field("old base amount", 3, 15)


class Payment:
    """A11. The rest of the line can hold a card number."""

    AMOUNT = Field("amount collected", 5, 17)


class VendorLocator:
    """A14VL-."""

    VENDOR = Field("vendor", 20, 22)
    LOCATOR = Field("airline locator", 22)


class Service:
    """A20 (SSR) and A22 (seat)."""

    SEGMENT_NUMBER = Field("segment number", 3, 5)
    PASSENGER_NUMBER = Field("passenger number", 5, 7)
    SSR_CODE = Field("SSR code", 10, 14)
    SSR_STATUS = Field("SSR status", 14, 16)
    SEAT = Field("seat", 8, 12)
    SEAT_STATUS = Field("seat status", 12, 14)


class Refund:
    """A23."""

    TICKET_NUMBER = Field("refunded ticket number", 3, 16)


class CarrierFees:
    """A27."""

    FARE_INDEX = Field("fare index", 5, 7)
    TOTAL_WITH_FEES = Field("total with carrier fees", 25, 37)


class SellingFare:
    """A28."""

    LEVEL = Field("fare level", 5, 6)
    # Without its first character, the line has the amounts at the offsets of A07.
    AS_FARE = Field("selling fare", 1)
