"""A Ticket as a ticketing source states it: the validated shape of every import format."""

from collections.abc import Sequence
from datetime import UTC, date, datetime
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    NaiveDatetime,
    PlainSerializer,
    StringConstraints,
    model_validator,
)

from farefold.fields import (
    BlankAsNone,
    Line,
    Paragraph,
    PccCode,
    Pnr,
    RequiredLine,
    Schema,
    TicketNumber,
)
from farefold.tickets.fares import Fare, add_fares

MAX_PASSENGER_COUNT = 99
MAX_PASSENGER_INDEX = 9999
MAX_SEGMENT_COUNT = 64
MAX_PARAGRAPH_LENGTH = 5000
MIN_YEAR = 1990
MAX_YEAR = 2099
ENDORSEMENT_SEPARATOR = " / "


def _convert_to_upper_case(value: object) -> object:
    return value.strip().upper() if isinstance(value, str) else value


def _convert_to_lower_case(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def _check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year {value.year} is not between {MIN_YEAR} and {MAX_YEAR}")
    return value


def _require_time_of_day(value: object) -> object:
    """Refuse a bare date, which Pydantic would read as midnight. A blank value is unknown."""
    if not isinstance(value, str) or ":" in value:
        return value
    if value.strip():
        raise ValueError("the value has no time of day; write it as YYYY-MM-DDTHH:MM")
    return None


def _format_to_minute(value: datetime) -> str:
    return value.isoformat(timespec="minutes")


TicketStatus = Literal["issued", "void", "refunded", "exchanged"]
PassengerType = Annotated[Literal["ADT", "CHD", "INF"], BeforeValidator(_convert_to_upper_case)]
OptionalLine = Annotated[Line | None, BlankAsNone]
# Sources write flight numbers, terminals and weights as JSON numbers as well as strings.
OptionalLabel = Annotated[Annotated[Line, Field(coerce_numbers_to_str=True)] | None, BlankAsNone]
OptionalParagraph = Annotated[
    Annotated[Paragraph, Field(max_length=MAX_PARAGRAPH_LENGTH)] | None, BlankAsNone
]
AirportCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern="^[A-Za-z]{3}$")
]
CarrierCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern="^[A-Za-z0-9]{2,3}$")
]
AirportLocalTime = Annotated[
    NaiveDatetime, AfterValidator(_check_year), PlainSerializer(_format_to_minute, when_used="json")
]
UtcInstant = Annotated[
    AwareDatetime, AfterValidator(_check_year), AfterValidator(lambda value: value.astimezone(UTC))
]


class Coupon(Schema):
    segment_index: int = Field(ge=0)
    seat: OptionalLine = None
    meal: OptionalLine = None
    baggage: OptionalLabel = None
    fare_basis: OptionalLine = None


class SourceSegment(Schema):
    carrier: CarrierCode
    flight_no: OptionalLabel = None
    from_iata: AirportCode
    to_iata: AirportCode
    dep: Annotated[AirportLocalTime | None, BeforeValidator(_require_time_of_day)] = None
    arr: Annotated[AirportLocalTime | None, BeforeValidator(_require_time_of_day)] = None
    rbd: OptionalLine = None
    cabin: OptionalLine = None
    baggage: OptionalLabel = None
    seat: OptionalLine = None
    meal: OptionalLine = None
    status: OptionalLine = None
    airline_pnr: OptionalLine = None
    operating_carrier: OptionalLine = None
    from_terminal: OptionalLabel = None
    to_terminal: OptionalLabel = None
    stop_count: int | None = Field(default=None, ge=0, le=9)


class SourcePassenger(Schema):
    index: int = Field(ge=0, le=MAX_PASSENGER_INDEX)
    name: RequiredLine
    type: PassengerType
    ticket_number: TicketNumber
    email: OptionalLine = None
    status: Annotated[TicketStatus, BeforeValidator(_convert_to_lower_case)] = "issued"
    fare: Fare | None = None
    coupons: list[Coupon] = Field(
        default_factory=list,
        max_length=MAX_SEGMENT_COUNT,
        description="Empty when the passenger flies every segment.",
    )
    conjunction_ticket_numbers: list[TicketNumber] = Field(default_factory=list, max_length=15)
    replaces_ticket_number: Annotated[TicketNumber | None, BlankAsNone] = None

    def list_ticket_numbers(self) -> list[str]:
        return [self.ticket_number, *self.conjunction_ticket_numbers]


class TicketHeader(Schema):
    pnr: Pnr
    pcc: PccCode
    issue_date: Annotated[date, AfterValidator(_check_year)]
    issued_at: Annotated[UtcInstant | None, BlankAsNone] = None
    tour_code: OptionalLine = None
    endorsement: OptionalParagraph = None
    fare_rules: OptionalParagraph = None
    co2_kg: Annotated[Annotated[float, Field(ge=0, le=1_000_000)] | None, BlankAsNone] = None


class SourceTicket(TicketHeader):
    passengers: list[SourcePassenger] = Field(min_length=1, max_length=MAX_PASSENGER_COUNT)
    segments: list[SourceSegment] = Field(default_factory=list, max_length=MAX_SEGMENT_COUNT)
    fare: Fare | None = Field(default=None, description="Never null after validation.")

    @model_validator(mode="after")
    def check_passengers(self) -> Self:
        ticket_numbers = [
            number for passenger in self.passengers for number in passenger.list_ticket_numbers()
        ]
        _refuse_repeated_value("ticket_number", ticket_numbers)
        _refuse_repeated_value("index", [passenger.index for passenger in self.passengers])
        for passenger in self.passengers:
            if passenger.replaces_ticket_number == passenger.ticket_number:
                raise ValueError(f"ticket {passenger.ticket_number} replaces itself")
            for coupon in passenger.coupons:
                if coupon.segment_index >= len(self.segments):
                    raise ValueError(
                        f"ticket {passenger.ticket_number} has a coupon with segment_index "
                        f"{coupon.segment_index}, but there are {len(self.segments)} segments"
                    )
        return self

    @model_validator(mode="after")
    def remove_carrier_from_flight_numbers(self) -> Self:
        for segment in self.segments:
            if segment.flight_no and segment.flight_no.upper().startswith(segment.carrier):
                segment.flight_no = segment.flight_no[len(segment.carrier) :].lstrip(" -") or None
        return self

    @model_validator(mode="after")
    def resolve_fare(self) -> Self:
        fare_count = sum(passenger.fare is not None for passenger in self.passengers)
        if fare_count == len(self.passengers):
            self.fare = add_issued_fares(self.passengers)
        elif fare_count:
            raise ValueError(
                f"{fare_count} of {len(self.passengers)} passengers have a fare; "
                "give one to every passenger or to none"
            )
        elif self.fare is None:
            raise ValueError("fare is missing: give one to the ticket or to every passenger")
        return self


def add_issued_fares(passengers: Sequence[SourcePassenger]) -> Fare:
    """Return the sum of the issued passengers' fares. Every passenger must have a fare."""
    fares = [passenger.fare for passenger in passengers if passenger.fare]
    issued_fares = [
        passenger.fare
        for passenger in passengers
        if passenger.fare and passenger.status == "issued"
    ]
    return add_fares(issued_fares, (issued_fares or fares)[0].currency)


def _refuse_repeated_value(field_name: str, values: Sequence[str | int]) -> None:
    if len(set(values)) < len(values):
        repeated_value = next(value for value in values if values.count(value) > 1)
        raise ValueError(f"passengers repeat {field_name} {repeated_value}")
