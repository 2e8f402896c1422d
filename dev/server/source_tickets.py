"""Turns bookings with relative dates into Tickets of the JSON import format."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

import airportsdata

from farefold.tickets.fares import Fare, Tax
from farefold.tickets.source import Coupon, SourcePassenger, SourceSegment, SourceTicket

from .fixtures import FLIGHTS, Booking, FareComponents

AIRPORTS = airportsdata.load("IATA")
CLOSING_TIME = time(19, 10)
MAX_ISSUE_INTERVAL = timedelta(minutes=23)


def build_source_tickets(bookings: Iterable[Booking], now: datetime) -> list[SourceTicket]:
    """Return the Tickets, oldest first. `now` is in the agency's time zone."""
    bookings_by_age: dict[int, list[Booking]] = defaultdict(list)
    for booking in bookings:
        bookings_by_age[booking.days_ago].append(booking)

    tickets = []
    for days_ago, day_bookings in sorted(bookings_by_age.items()):
        issue_date = now.date() - timedelta(days=days_ago)
        start = datetime.combine(issue_date, time.min, now.tzinfo)
        end = min(now, datetime.combine(issue_date, CLOSING_TIME, now.tzinfo))
        interval = min(MAX_ISSUE_INTERVAL, (end - start) / (len(day_bookings) + 1))
        for position, booking in enumerate(day_bookings, start=1):
            tickets.append(_build_ticket(booking, now.date(), end - position * interval))
    return tickets[::-1]


def _build_ticket(booking: Booking, today: date, issued_at: datetime) -> SourceTicket:
    return SourceTicket(
        pnr=booking.pnr,
        pcc=booking.pcc,
        issue_date=issued_at.date(),
        # The plain shape has neither segments nor an issue time.
        issued_at=issued_at.replace(microsecond=0) if booking.flights else None,
        passengers=[_build_passenger(booking, index) for index in range(len(booking.passengers))],
        segments=[
            _build_segment(booking, designator, today + timedelta(days=day_offset))
            for designator, day_offset in booking.flights.items()
        ],
        fare=_build_fare(booking.shared_fare, booking.currency) if booking.shared_fare else None,
        tour_code=booking.tour_code,
        endorsement=booking.endorsement,
        fare_rules=booking.fare_rules,
        co2_kg=booking.co2_kg,
    )


def _build_passenger(booking: Booking, index: int) -> SourcePassenger:
    passenger = booking.passengers[index]
    return SourcePassenger(
        **passenger.model_dump(exclude={"seat", "meal", "baggage"}),
        index=index,
        fare=_build_fare(booking.fares[passenger.type], booking.currency)
        if booking.fares
        else None,
        coupons=[
            Coupon(
                segment_index=segment_index,
                seat=passenger.seat,
                meal=passenger.meal,
                baggage=passenger.baggage or booking.baggage,
                fare_basis=booking.fare_basis,
            )
            for segment_index in range(len(booking.flights))
        ],
    )


def _build_segment(booking: Booking, designator: str, departure_date: date) -> SourceSegment:
    flight = FLIGHTS[designator]
    departure = datetime.combine(
        departure_date, flight.departure_time, ZoneInfo(AIRPORTS[flight.from_iata]["tz"])
    )
    arrival = departure.astimezone(UTC) + timedelta(minutes=flight.duration_minutes)
    return SourceSegment(
        **flight.model_dump(exclude={"designator", "departure_time", "duration_minutes"}),
        carrier=designator[:2],
        flight_no=designator[2:],
        dep=departure.replace(tzinfo=None),
        arr=arrival.astimezone(ZoneInfo(AIRPORTS[flight.to_iata]["tz"])).replace(tzinfo=None),
        rbd=booking.rbd,
        cabin=booking.cabin,
        baggage=booking.baggage,
        status="HK",
        airline_pnr=booking.airline_pnr,
    )


def _build_fare(components: FareComponents, currency: str) -> Fare:
    return Fare(
        currency=currency,
        base=components["base"],
        taxes=[
            Tax(code=code, amount=amount)
            for code, amount in components.items()
            if code not in {"base", "OB"}
        ],
        ob_fees=components.get("OB"),
        total=sum(components.values(), Decimal(0)),
    )
