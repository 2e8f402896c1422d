"""schema.org FlightReservation objects, from which mail apps and travel apps build a trip."""

from collections.abc import Mapping

from farefold.emails.itinerary import Endpoint, Flight, FlightStatus, Itinerary, Reservation
from farefold.emails.labels import format_passenger_name, split_ticketed_name

JsonObject = Mapping[str, object]

# Gmail and KDE Itinerary document the `http` form of these identifiers.
SCHEMA_ORG = "http://schema.org"
RESERVATION_STATUSES: dict[FlightStatus, str] = {
    "confirmed": f"{SCHEMA_ORG}/ReservationConfirmed",
    "pending": f"{SCHEMA_ORG}/ReservationPending",
    "cancelled": f"{SCHEMA_ORG}/ReservationCancelled",
}


def build_flight_reservations(itinerary: Itinerary) -> list[JsonObject]:
    """Return one object for each passenger and flight. An open segment is not a reservation."""
    return [
        {"@context": SCHEMA_ORG, **_describe_reservation(itinerary.pnr, flight, reservation)}
        for flight in itinerary.flights
        if flight.departure.time
        for reservation in flight.reservations
    ]


def _describe_reservation(pnr: str, flight: Flight, reservation: Reservation) -> JsonObject:
    passenger = reservation.passenger
    given_name, surname = split_ticketed_name(passenger.name)
    return _build_object(
        "FlightReservation",
        reservationNumber=flight.segment.airline_pnr or pnr,
        reservationStatus=RESERVATION_STATUSES[flight.status],
        underName=_build_object(
            "Person",
            name=format_passenger_name(passenger.name),
            givenName=given_name,
            familyName=surname,
        ),
        ticketNumber=passenger.ticket_number,
        reservedTicket=_build_object("Ticket", ticketNumber=passenger.ticket_number),
        airplaneSeat=reservation.seat,
        reservationFor=_describe_flight(flight),
    )


def _describe_flight(flight: Flight) -> JsonObject:
    segment, departure, arrival = flight.segment, flight.departure, flight.arrival
    return _build_object(
        "Flight",
        flightNumber=segment.flight_no,
        airline=_build_object(
            "Airline", name=segment.carrier_name or segment.carrier, iataCode=segment.carrier
        ),
        departureAirport=_describe_airport(departure),
        departureTerminal=departure.terminal,
        departureTime=departure.time and departure.time.isoformat(),
        arrivalAirport=_describe_airport(arrival),
        arrivalTerminal=arrival.terminal,
        arrivalTime=arrival.time and arrival.time.isoformat(),
    )


def _describe_airport(endpoint: Endpoint) -> JsonObject:
    name = endpoint.airport_name or endpoint.iata
    return _build_object("Airport", name=name, iataCode=endpoint.iata)


def _build_object(type_name: str, **properties: object) -> JsonObject:
    return {"@type": type_name, **{name: value for name, value in properties.items() if value}}
