"""Keeps each record's endorsement, tour code and fare rules with the tickets of that record."""

from farefold.tickets.source import ENDORSEMENT_SEPARATOR, MAX_PARAGRAPH_LENGTH
from farefold.tickets.stored import StoredTicket, TermsGroup


def merge_terms_groups(stored: StoredTicket, incoming: StoredTicket) -> list[TermsGroup]:
    """Return the groups of both records. A restated ticket keeps a term that `incoming` lacks."""
    stored_numbers = {passenger.ticket_number for passenger in stored.passengers}
    incoming_group = _build_terms_group(incoming)
    retained_groups = []
    for group in stored.terms_groups or [_build_terms_group(stored)]:
        numbers = stored_numbers.intersection(group.ticket_numbers)
        if not numbers.isdisjoint(incoming_group.ticket_numbers):
            incoming_group = group.model_copy(update=incoming_group.model_dump(exclude_none=True))
        if retained_numbers := sorted(numbers.difference(incoming_group.ticket_numbers)):
            retained_groups.append(group.model_copy(update={"ticket_numbers": retained_numbers}))
    return [*retained_groups, incoming_group]


def update_terms(ticket: StoredTicket) -> None:
    """Give the Ticket the terms of its issued tickets, or of all of them when none is issued."""
    if not ticket.terms_groups:
        return
    groups = [
        group
        for passenger in ticket.list_current_passengers()
        for group in ticket.terms_groups
        if passenger.ticket_number in group.ticket_numbers
    ]
    endorsements = dict.fromkeys(group.endorsement for group in groups if group.endorsement)
    ticket.endorsement = ENDORSEMENT_SEPARATOR.join(endorsements)[:MAX_PARAGRAPH_LENGTH] or None
    ticket.tour_code = next((group.tour_code for group in groups if group.tour_code), None)
    ticket.fare_rules = next((group.fare_rules for group in groups if group.fare_rules), None)
    if len(ticket.terms_groups) == 1:
        ticket.terms_groups = []


def _build_terms_group(ticket: StoredTicket) -> TermsGroup:
    return TermsGroup(
        ticket_numbers=[passenger.ticket_number for passenger in ticket.passengers],
        endorsement=ticket.endorsement,
        tour_code=ticket.tour_code,
        fare_rules=ticket.fare_rules,
    )
