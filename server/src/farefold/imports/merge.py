"""Turns an issue record into a stored Ticket, or merges it into the one that exists."""

from typing import Any

from farefold.imports.merge_fares import assign_fare_groups, merge_fare_groups
from farefold.imports.merge_segments import merge_segments, remove_unused_segments
from farefold.imports.merge_terms import merge_terms_groups
from farefold.orm import generate_id
from farefold.tickets.schemas import Passenger, Segment
from farefold.tickets.source import MAX_PASSENGER_COUNT, MAX_PASSENGER_INDEX, SourceTicket
from farefold.tickets.stored import FareGroup, StoredTicket

INHERITED_PASSENGER_FIELDS = (
    "email",
    "email_status",
    "conjunction_ticket_numbers",
    "replaces_ticket_number",
)


def create_stored_ticket(source: SourceTicket) -> StoredTicket:
    # `source` is already valid, and validating it again would take a third of an import's time.
    passengers = [Passenger.model_construct(**vars(passenger)) for passenger in source.passengers]
    added_values: dict[str, Any] = {
        "id": generate_id(),
        "passengers": sorted(passengers, key=lambda passenger: passenger.index),
        "segments": [Segment.model_construct(**vars(segment)) for segment in source.segments],
        # model_construct would inspect the signature of each default factory on every call.
        "shared_fares": [],
        "terms_groups": [],
    }
    ticket = StoredTicket.model_construct(**(vars(source) | added_values))
    if ticket.passengers[0].fare is None:
        numbers = [passenger.ticket_number for passenger in ticket.passengers]
        ticket.shared_fares = [FareGroup(ticket_numbers=numbers, fare=ticket.fare)]
        ticket.shared_fare_ticket_count = len(numbers)
    return ticket


def merge_ticket(stored: StoredTicket, incoming: StoredTicket) -> None:
    """Update `stored` by ticket number. A value that `incoming` lacks keeps its stored value."""
    stored.terms_groups = merge_terms_groups(stored, incoming)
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
    if incoming.co2_kg is not None:
        stored.co2_kg = incoming.co2_kg


def remove_moved_passengers(stored: StoredTicket, incoming: StoredTicket) -> None:
    """Remove the tickets that a PNR split has moved from `stored` to `incoming`."""
    incoming_passengers = {(p.ticket_number, p.name): p for p in incoming.passengers}
    remaining_passengers = []
    for previous in stored.passengers:
        if passenger := incoming_passengers.get((previous.ticket_number, previous.name)):
            _inherit_missing_values(passenger, previous)
        else:
            remaining_passengers.append(previous)
    if len(remaining_passengers) == len(stored.passengers):
        return
    stored.passengers = remaining_passengers
    remove_unused_segments(stored)
    if len(remaining_passengers) == 1:
        # The segments' seats and meals were the whole party's, and would now read as one person's.
        for segment in stored.segments:
            segment.seat = segment.meal = None


def _inherit_missing_values(passenger: Passenger, previous: Passenger) -> None:
    for field_name in INHERITED_PASSENGER_FIELDS:
        if not getattr(passenger, field_name):
            setattr(passenger, field_name, getattr(previous, field_name))


def _merge_passengers(stored: StoredTicket, incoming: StoredTicket) -> None:
    passengers = {passenger.ticket_number: passenger for passenger in stored.passengers}
    for passenger in incoming.passengers:
        if previous := passengers.get(passenger.ticket_number):
            passenger.index = previous.index
            _inherit_missing_values(passenger, previous)
            if not incoming.segments:
                passenger.coupons = previous.coupons
        else:
            passenger.index = max(p.index for p in passengers.values()) + 1
            if passenger.index > MAX_PASSENGER_INDEX:
                raise ValueError(
                    f"ticket {passenger.ticket_number} would get index {passenger.index}, "
                    f"but the maximum is {MAX_PASSENGER_INDEX}"
                )
        passengers[passenger.ticket_number] = passenger
    if len(passengers) > MAX_PASSENGER_COUNT:
        raise ValueError(
            f"the booking would hold {len(passengers)} tickets, "
            f"but the maximum is {MAX_PASSENGER_COUNT}"
        )
    stored.passengers = list(passengers.values())
