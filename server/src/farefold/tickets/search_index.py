"""The index rows by which a Ticket is found, and the queries that read them."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import Connection, bindparam, delete, insert, select

from farefold.auth.caller import Caller
from farefold.tickets.models import KeyKind, TicketKeyRow, TicketNameRow
from farefold.tickets.names import list_name_words, list_spacing_variants
from farefold.tickets.schemas import Ticket

NAME_PREFIX_LENGTH = 3
MAX_RESULT_COUNT = 50
# Larger than any Unix timestamp, so that the issue date outranks the issue time.
ISSUE_DATE_WEIGHT = 10**10


class KeyEntry(NamedTuple):
    value: str
    kind: KeyKind
    ticket_id: str


class NameEntry(NamedTuple):
    prefix: str
    issue_order: int
    ticket_id: str
    words: str
    pcc: str


def calculate_issue_order(ticket: Ticket) -> int:
    timestamp = int(ticket.issued_at.timestamp()) if ticket.issued_at else 0
    return ticket.issue_date.toordinal() * ISSUE_DATE_WEIGHT + timestamp


def update_index(
    connection: Connection, agency_id: str, old_tickets: list[Ticket], new_tickets: list[Ticket]
) -> None:
    """Replace the index rows of `old_tickets` with those of `new_tickets`."""
    old_keys, new_keys = _list_keys(old_tickets), _list_keys(new_tickets)
    old_names, new_names = _list_names(old_tickets), _list_names(new_tickets)
    _replace_rows(connection, TicketKeyRow, agency_id, old_keys - new_keys, new_keys - old_keys)
    _replace_rows(
        connection, TicketNameRow, agency_id, old_names - new_names, new_names - old_names
    )


def find_ticket_ids_by_name(connection: Connection, caller: Caller, terms: list[str]) -> list[str]:
    """Return the newest Tickets in which each term starts a word of one passenger's name."""
    matches: set[tuple[int, str]] = set()
    for variant in list_spacing_variants(terms):
        statement = (
            select(TicketNameRow.issue_order, TicketNameRow.ticket_id)
            .distinct()
            .where(
                TicketNameRow.agency_id == caller.agency_id,
                TicketNameRow.prefix == max(variant, key=len)[:NAME_PREFIX_LENGTH],
                TicketNameRow.pcc.in_(caller.pcc_codes),
                *(TicketNameRow.words.contains(f" {term}", autoescape=True) for term in variant),
            )
            .order_by(TicketNameRow.issue_order.desc(), TicketNameRow.ticket_id.desc())
            .limit(MAX_RESULT_COUNT)
        )
        matches.update((order, ticket_id) for order, ticket_id in connection.execute(statement))
    return [ticket_id for _, ticket_id in sorted(matches, reverse=True)[:MAX_RESULT_COUNT]]


def _list_keys(tickets: Iterable[Ticket]) -> set[KeyEntry]:
    keys = set()
    for ticket in tickets:
        keys.add(KeyEntry(ticket.pnr, "pnr", ticket.id))
        for segment in ticket.segments:
            if segment.airline_pnr:
                keys.add(KeyEntry(segment.airline_pnr.upper(), "pnr", ticket.id))
        for passenger in ticket.passengers:
            for number in passenger.list_ticket_numbers():
                keys.add(KeyEntry(number, "ticket_number", ticket.id))
            if replaced_number := passenger.replaces_ticket_number:
                keys.add(KeyEntry(replaced_number, "replaced_ticket_number", ticket.id))
    return keys


def _list_names(tickets: Iterable[Ticket]) -> set[NameEntry]:
    names = set()
    for ticket in tickets:
        issue_order = calculate_issue_order(ticket)
        for passenger in ticket.passengers:
            words = list_name_words(passenger.name)
            joined_words = " " + " ".join(words)
            for word in words:
                prefix = word[:NAME_PREFIX_LENGTH]
                names.add(NameEntry(prefix, issue_order, ticket.id, joined_words, ticket.pcc))
    return names


def _replace_rows(
    connection: Connection,
    model: type[TicketKeyRow | TicketNameRow],
    agency_id: str,
    removed_entries: Iterable[KeyEntry | NameEntry],
    added_entries: Iterable[KeyEntry | NameEntry],
) -> None:
    if removed_rows := [entry._asdict() | {"agency_id": agency_id} for entry in removed_entries]:
        conditions = [column == bindparam(column.name) for column in model.__table__.primary_key]
        connection.execute(delete(model).where(*conditions), removed_rows)
    if added_rows := [entry._asdict() | {"agency_id": agency_id} for entry in added_entries]:
        connection.execute(insert(model), added_rows)
