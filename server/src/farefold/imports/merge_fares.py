"""Merges the fares of two records of one Ticket, and totals them. A fare is never divided."""

from farefold.tickets.fares import add_fares
from farefold.tickets.source import add_issued_fares
from farefold.tickets.stored import FareGroup, StoredTicket


def merge_fare_groups(stored: StoredTicket, incoming: StoredTicket) -> list[FareGroup]:
    """Return the incoming groups, and the stored groups whose tickets they do not restate."""
    stored_numbers = {passenger.ticket_number for passenger in stored.passengers}
    incoming_numbers = {passenger.ticket_number for passenger in incoming.passengers}
    incoming_groups = _list_fare_groups(incoming)
    retained_groups = []
    for group in _list_fare_groups(stored):
        numbers = stored_numbers.intersection(group.ticket_numbers)
        if numbers <= incoming_numbers:
            continue
        retained_groups.append(group)
        if numbers.isdisjoint(incoming_numbers):
            continue
        if not (incoming_numbers <= numbers and incoming.fare == group.fare):
            raise ValueError(
                f"tickets {', '.join(sorted(numbers))} share one fare, but the record states "
                "another fare for only some of them; send them together"
            )
        incoming_groups = []
    return retained_groups + incoming_groups


def assign_fare_groups(ticket: StoredTicket, groups: list[FareGroup]) -> None:
    is_shared = any(len(group.ticket_numbers) > 1 for group in groups)
    fares = {} if is_shared else {group.ticket_numbers[0]: group.fare for group in groups}
    ticket.shared_fares = groups if is_shared else []
    for passenger in ticket.passengers:
        passenger.fare = fares.get(passenger.ticket_number)


def update_total_fare(ticket: StoredTicket) -> None:
    if not ticket.shared_fares:
        ticket.fare = add_issued_fares(ticket.passengers)
        ticket.shared_fare_ticket_count = None
        return
    issued_numbers = {p.ticket_number for p in ticket.passengers if p.status == "issued"}
    groups = [
        group for group in ticket.shared_fares if issued_numbers.intersection(group.ticket_numbers)
    ] or ticket.shared_fares[-1:]
    ticket.fare = add_fares([group.fare for group in groups], groups[0].fare.currency)
    ticket.shared_fare_ticket_count = sum(len(group.ticket_numbers) for group in groups)


def _list_fare_groups(ticket: StoredTicket) -> list[FareGroup]:
    return ticket.shared_fares or [
        FareGroup(ticket_numbers=[passenger.ticket_number], fare=passenger.fare)
        for passenger in ticket.passengers
        if passenger.fare
    ]
