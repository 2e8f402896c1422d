"""The fields of an IUR, by item, and the positional lines that follow an item."""

from farefold.imports.parsers.gds.fares import FareLayout
from farefold.imports.parsers.gds.lines import Field

ITEM_NUMBER_WIDTH = 2
# A passenger number in M1 and M2, a segment number in M3 and M4, an item number in M9.
ITEM_NUMBER = Field("item number", 2, 4)


class Header:
    """M0."""

    RECORD_TYPE = Field("record type", 13, 14)
    VERSION = Field("interface version", 14, 16)
    PNR = Field("PNR", 53, 61)
    ISSUING_PCC = Field("issuing PCC", 126, 131)
    ISSUE_TIME = Field("issue time", 220, 225)
    ISSUE_DATE = Field("issue date", 225, 230)


COUNT_BY_LABEL = {
    "M1": Field("the passenger (M1) count", 186, 189),
    "M2": Field("the ticket (M2) count", 189, 192),
    "M3": Field("the segment (M3) count", 192, 195),
    "M4": Field("the entitlement (M4) count", 195, 198),
    "M5": Field("the accounting (M5) count", 198, 201),
}


class ShortVoid:
    """M0 of record type 5."""

    TICKET_NUMBER = Field("ticket number", 26, 39)
    TICKET_COUNT = Field("ticket count", 40, 42)


class Passenger:
    """M1."""

    NAME = Field("passenger name", 4, 68)
    LINE_COUNT = 5
    SEGMENT_NUMBERS_LINE = 0
    REMARK_NUMBERS_LINE = 4


class Ticket:
    """M2. Its third positional line is the form of payment, which is never read."""

    PASSENGER_TYPE = Field("passenger type", 4, 7)
    TAX_BOXES = Field("tax boxes", 45, 75)
    COLLECTION = Field("additional collection", 76, 87)
    FARE_DIFFERENCE = Field("fare difference", 145, 153)
    NEW_TAX_SUM = Field("sum of new taxes", 156, 164)
    VALIDATING_CARRIER = Field("validating carrier", 231, 233)
    SERIAL = Field("ticket serial", 233, 243)
    CONJUNCTION_COUNT = Field("conjunction ticket count", 243, 244)
    LINE_COUNT = 6
    ENTITLEMENT_NUMBERS_LINE = 0
    FARE_CALCULATION_NUMBERS_LINE = 1
    EXCHANGED_TICKET_LINE = 4
    ENDORSEMENT_LINE = 5
    EXCHANGED_TICKET_NUMBER = Field("exchanged ticket number", 0, 13)


FARE = FareLayout(
    base_currency=Field("base currency", 34, 37),
    base_amount=Field("base amount", 37, 45),
    total_currency=Field("total currency", 76, 79),
    total_amount=Field("total amount", 79, 87),
    equivalent_currency=Field("equivalent currency", 116, 119),
    equivalent_amount=Field("equivalent amount", 119, 127),
)


class TaxBox:
    WIDTH = 10
    AMOUNT = Field("tax amount", 0, 8)
    CODE = Field("tax code", 8, 10)


class Segment:
    """M3."""

    PRODUCT_CODE = Field("product code", 4, 5)
    STATUS = Field("status", 7, 9)
    DEPARTURE_DATE = Field("departure date", 9, 14)
    PRODUCT_NAME = Field("product name", 14, 17)
    ORIGIN = Field("origin", 18, 21)
    DESTINATION = Field("destination", 38, 41)
    CARRIER = Field("carrier", 58, 60)
    FLIGHT_NUMBER = Field("flight number", 60, 65)
    RBD = Field("RBD", 65, 67)
    DEPARTURE_TIME = Field("departure time", 67, 72)
    ARRIVAL_TIME = Field("arrival time", 72, 77)
    ARRIVAL_DAY = Field("arrival day", 90, 91)
    OPERATING_CARRIER = Field("operating carrier", 110, 112)
    SEAT_COUNT = Field("seat count", 127, 129)
    DEPARTURE_TERMINAL = Field("departure terminal", 129, 155)
    ARRIVAL_TERMINAL = Field("arrival terminal", 159, 185)
    TICKETED = Field("ticketed indicator", 232, 233)
    DEPARTURE_YEAR = Field("departure year", 235, 239)
    AIRLINE_LOCATOR = Field("airline locator", 239, 247)


class Seat:
    """A positional line of M3."""

    PASSENGER_NUMBER = Field("passenger number", 0, 2)
    SEAT = Field("seat", 3, 6)


class Entitlement:
    """M4."""

    PASSENGER_TYPE = Field("passenger type", 4, 7)
    BAGGAGE = Field("baggage", 21, 24)
    FARE_BASIS = Field("fare basis", 48, 60)


class Accounting:
    """M5. The rest of the line can hold a card number."""

    TRANSACTION = Field("transaction type", 7, 8)
    CARRIER = Field("carrier", 8, 10)
    SERIAL = Field("ticket serial", 11, 21)


class FareCalculation:
    """M6."""

    PASSENGER_TYPE = Field("passenger type", 2, 5)
    TEXT = Field("fare calculation", 7)


class TaxDetail:
    """MX. Entries after the first are its positional lines."""

    KIND = Field("MX kind", 5, 7)
    SERIAL = Field("ticket serial", 12, 22)
    ENTRY_COUNT = Field("entry count", 22, 26)
    FIRST_ENTRY = Field("first entry", 26)
