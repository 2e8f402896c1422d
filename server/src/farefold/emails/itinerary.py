"""What an email says about a Ticket: the attached passengers and the flights that they take."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from typing import Literal
from zoneinfo import ZoneInfo

from farefold.reference.airports import Airport, Airports
from farefold.tickets.schemas import Passenger, Segment, Ticket
from farefold.tickets.source import Coupon

MAX_CONNECTION_TIME = timedelta(hours=24)
PENDING_STATUS_CODES = {"HL", "TL", "US", "UU", "NN", "HN", "PN", "RQ", "SA"}
CANCELLED_STATUS_CODES = {"HX", "NO", "UC", "UN"}

FlightStatus = Literal["confirmed", "pending", "cancelled"]


@dataclass(frozen=True)
class Endpoint:
    iata: str
    city: str
    airport_name: str | None
    terminal: str | None
    # Airport-local. Naive at an unknown airport, and None on an open segment.
    time: datetime | None

    @property
    def utc_time(self) -> datetime | None:
        return self.time.astimezone(UTC) if self.time and self.time.tzinfo else None


@dataclass(frozen=True)
class Reservation:
    passenger: Passenger
    seat: str | None


@dataclass(frozen=True)
class Flight:
    segment: Segment
    departure: Endpoint
    arrival: Endpoint
    reservations: list[Reservation] = field(default_factory=list)

    @property
    def designator(self) -> str:
        return f"{self.segment.carrier} {self.segment.flight_no or ''}".strip()

    @property
    def operating_carrier(self) -> str | None:
        if self.segment.operating_carrier == self.segment.carrier:
            return None
        return self.segment.operating_carrier_name or self.segment.operating_carrier

    @property
    def status(self) -> FlightStatus:
        code = (self.segment.status or "").upper()
        if code in CANCELLED_STATUS_CODES:
            return "cancelled"
        return "pending" if code in PENDING_STATUS_CODES else "confirmed"

    @property
    def arrival_day_offset(self) -> int:
        if self.departure.time and self.arrival.time:
            return (self.arrival.time.date() - self.departure.time.date()).days
        return 0


@dataclass(frozen=True)
class Itinerary:
    pnr: str
    passengers: list[Passenger]
    flights: list[Flight]

    def describe_route(self) -> str | None:
        """Return the cities of the outbound journey, without its connections: `Delhi to London`."""
        if not self.flights:
            return None
        origin, destination = self.flights[0].departure, self.flights[0].arrival
        for previous, flight in pairwise(self.flights):
            if not _is_connection(previous, flight) or flight.arrival.city == origin.city:
                break
            destination = flight.arrival
        return f"{origin.city} to {destination.city}"


def build_itinerary(
    ticket: Ticket, passengers: list[Passenger], airports: Airports, *, show_seats: bool
) -> Itinerary:
    flights = [_build_flight(segment, airports) for segment in ticket.segments]
    all_coupons = [Coupon(segment_index=index) for index in range(len(flights))]
    sort_time_by_index: dict[int, datetime] = {}
    for passenger in passengers:
        sort_time = datetime.min.replace(tzinfo=UTC)
        for coupon in passenger.coupons or all_coupons:
            flight = flights[coupon.segment_index]
            # A segment's seat belongs to a passenger only when the Ticket has no other.
            seat = coupon.seat or (flight.segment.seat if len(ticket.passengers) == 1 else None)
            flight.reservations.append(Reservation(passenger, seat if show_seats else None))
            # A flight without a UTC time stays after the passenger's previous flight.
            sort_time = flight.departure.utc_time or sort_time
            sort_time_by_index.setdefault(coupon.segment_index, sort_time)
    indexes = sorted(sort_time_by_index, key=lambda index: sort_time_by_index[index])
    return Itinerary(ticket.pnr, passengers, [flights[index] for index in indexes])


def _build_flight(segment: Segment, airports: Airports) -> Flight:
    origin, destination = airports.get(segment.from_iata), airports.get(segment.to_iata)
    return Flight(
        segment,
        _build_endpoint(segment.from_iata, origin, segment.from_terminal, segment.dep),
        _build_endpoint(segment.to_iata, destination, segment.to_terminal, segment.arr),
    )


def _build_endpoint(
    iata: str, airport: Airport | None, terminal: str | None, local_time: datetime | None
) -> Endpoint:
    if airport is None:
        return Endpoint(iata, iata, None, terminal, local_time)
    time = local_time and local_time.replace(tzinfo=ZoneInfo(airport.time_zone))
    return Endpoint(iata, airport.city, airport.name, terminal, time)


def _is_connection(previous: Flight, flight: Flight) -> bool:
    arrival_time, departure_time = previous.arrival.utc_time, flight.departure.utc_time
    return (
        previous.arrival.city == flight.departure.city
        and arrival_time is not None
        and departure_time is not None
        and departure_time - arrival_time <= MAX_CONNECTION_TIME
    )
