"""Turns an issue record into a stored Ticket, or merges it into the one that exists."""

from farefold.imports.merge_fares import assign_fare_groups, merge_fare_groups
from farefold.imports.merge_segments import merge_segments, remove_unused_segments
from farefold.orm import generate_id
from farefold.tickets.schemas import Passenger, Segment
from farefold.tickets.source import MAX_PASSENGER_COUNT, SourceTicket
from farefold.tickets.stored import FareGroup, StoredTicket

RESTATABLE_FIELDS = ("tour_code", "endorsement", "fare_rules", "co2_kg")


def create_stored_ticket(source: SourceTicket) -> StoredTicket:
    # `source` is already valid, and validating it again would take a third of an import's time.
    passengers = [Passenger.model_construct(**vars(passenger)) for passenger in source.passengers]
    added_values = {
        "id": generate_id(),
        "passengers": sorted(passengers, key=lambda passenger: passenger.index),
        "segments": [Segment.model_construct(**vars(segment)) for segment in source.segments],
    }
    ticket = StoredTicket.model_construct(**(vars(source) | added_values))
    if ticket.passengers[0].fare is None:
        numbers = [passenger.ticket_number for passenger in ticket.passengers]
        ticket.shared_fares = [FareGroup(ticket_numbers=numbers, fare=ticket.fare)]
        ticket.shared_fare_ticket_count = len(numbers)
    return ticket


def merge_ticket(stored: StoredTicket, incoming: StoredTicket) -> None:
    """Update `stored` by ticket number. A value that `incoming` lacks keeps its stored value."""
    incoming_numbers = {passenger.ticket_number for passenger in incoming.passengers}
    is_complete = all(p.ticket_number in incoming_numbers for p in stored.passengers)
    if is_complete:
        stored.segments = incoming.segments or stored.segments
        stored.shared_fares = incoming.shared_fares
        _merge_passengers(stored, incoming)
    else:
        fare_groups = merge_fare_groups(stored, incoming)
        stored.segments = merge_segments(stored, incoming)
        _merge_passengers(stored, incoming)
        assign_fare_groups(stored, fare_groups)
        remove_unused_segments(stored)
    stored.issued_at = stored.issued_at or incoming.issued_at
    for field_name in RESTATABLE_FIELDS:
        if (value := getattr(incoming, field_name)) is not None:
            setattr(stored, field_name, value)


def remove_moved_passengers(stored: StoredTicket, incoming: StoredTicket) -> None:
    """Remove the tickets that a PNR split has moved from `stored` to `incoming`."""
    moved = {(passenger.ticket_number, passenger.name) for passenger in incoming.passengers}
    if not any((p.ticket_number, p.name) in moved for p in stored.passengers):
        return
    stored.passengers = [p for p in stored.passengers if (p.ticket_number, p.name) not in moved]
    remove_unused_segments(stored)


def _merge_passengers(stored: StoredTicket, incoming: StoredTicket) -> None:
    passengers = {passenger.ticket_number: passenger for passenger in stored.passengers}
    for passenger in incoming.passengers:
        if previous := passengers.get(passenger.ticket_number):
            passenger.index = previous.index
            passenger.email_status = previous.email_status
            passenger.email = passenger.email or previous.email
            passenger.replaces_ticket_number = (
                passenger.replaces_ticket_number or previous.replaces_ticket_number
            )
            if not incoming.segments:
                passenger.coupons = previous.coupons
        else:
            passenger.index = max((p.index for p in passengers.values()), default=-1) + 1
        passengers[passenger.ticket_number] = passenger
    if len(passengers) > MAX_PASSENGER_COUNT:
        raise ValueError(
            f"the booking would hold {len(passengers)} tickets, "
            f"but the maximum is {MAX_PASSENGER_COUNT}"
        )
    stored.passengers = list(passengers.values())
