"""The iCalendar attachment: one event for each flight."""

from collections import Counter
from uuid import UUID, uuid5

from icalendar import Calendar, Event

from farefold import clock
from farefold.emails.itinerary import Flight, FlightStatus, Itinerary
from farefold.emails.rendering import render_template

EVENT_STATUSES: dict[FlightStatus, str] = {
    "confirmed": "CONFIRMED",
    "pending": "TENTATIVE",
    "cancelled": "CANCELLED",
}


def build_calendar_file(
    itinerary: Itinerary, *, agency_id: str, organizer: str, sequence: int
) -> bytes | None:
    """Return None when no flight has a known departure instant.

    A calendar replaces an event by one with the same UID and a higher `sequence`. The UID therefore
    omits what a retiming or reissue changes: dates, flight numbers and ticket numbers.
    """
    calendar = Calendar()
    calendar.add("prodid", "-//Farefold//E-ticket//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "PUBLISH")
    occurrence_counts: Counter[str] = Counter()
    for flight in itinerary.flights:
        # With a name in the UID, one passenger's rebooking does not move the others' event.
        name = min(reservation.passenger.name for reservation in flight.reservations)
        key = f"{itinerary.pnr}|{name}|{flight.departure.iata}|{flight.arrival.iata}"
        occurrence_counts[key] += 1
        if event := _build_event(itinerary, flight):
            event.add("uid", str(uuid5(UUID(agency_id), f"{key}|{occurrence_counts[key]}")))
            event.add("sequence", sequence)
            event.add("organizer", f"mailto:{organizer}")
            calendar.add_component(event)
    return calendar.to_ical() if calendar.events else None


def _build_event(itinerary: Itinerary, flight: Flight) -> Event | None:
    departure, arrival = flight.departure, flight.arrival
    if departure.utc_time is None:
        return None
    event = Event()
    event.add("dtstamp", clock.get_utc_now())
    event.add("dtstart", departure.utc_time)
    if arrival.utc_time and arrival.utc_time > departure.utc_time:
        event.add("dtend", arrival.utc_time)
    event.add("summary", f"Flight {flight.designator}: {departure.city} to {arrival.city}")
    event.add("location", f"{departure.airport_name} ({departure.iata}), {departure.city}")
    event.add("description", render_template("event.txt.jinja", itinerary=itinerary, flight=flight))
    event.add("status", EVENT_STATUSES[flight.status])
    return event
