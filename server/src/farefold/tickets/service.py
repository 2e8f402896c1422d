from collections.abc import Iterable

from sqlalchemy import Connection, bindparam, select

from farefold.agencies.locks import lock_agency
from farefold.auth.caller import Caller
from farefold.errors import InvalidRequestError, NotFoundError
from farefold.live.changes import record_change
from farefold.reference.airports import Airports
from farefold.tickets import search_index
from farefold.tickets.details import add_details
from farefold.tickets.models import KeyKind, TicketKeyRow, TicketRow
from farefold.tickets.names import list_search_terms
from farefold.tickets.schemas import EmailOutcome, Ticket
from farefold.tickets.store import TicketStore

MAX_SEARCH_TERM_COUNT = 8

_SELECT_BY_IDS = select(TicketRow.agency_id, TicketRow.pcc, TicketRow.document).where(
    TicketRow.id.in_(bindparam("ticket_ids", expanding=True))
)
_SELECT_BY_KEY = (
    select(TicketRow.agency_id, TicketRow.pcc, TicketRow.document)
    .join(TicketKeyRow, TicketKeyRow.ticket_id == TicketRow.id)
    .where(
        TicketKeyRow.agency_id == bindparam("agency_id"),
        TicketKeyRow.value == bindparam("value"),
        TicketKeyRow.kind == bindparam("kind"),
    )
)


def get_ticket(
    connection: Connection, caller: Caller, ticket_id: str, airports: Airports
) -> Ticket:
    rows = connection.execute(_SELECT_BY_IDS, {"ticket_ids": [ticket_id]})
    return _read_visible_tickets(connection, caller, rows, airports)[0]


def search_by_key(
    connection: Connection, caller: Caller, kind: KeyKind, value: str, airports: Airports
) -> list[Ticket]:
    parameters = {"agency_id": caller.agency_id, "kind": kind, "value": value}
    rows = connection.execute(_SELECT_BY_KEY, parameters)
    return _read_visible_tickets(connection, caller, rows, airports)


def search_by_name(
    connection: Connection, caller: Caller, name: str, airports: Airports
) -> list[Ticket]:
    terms = list_search_terms(name)
    letter_count = sum(map(len, terms))
    if letter_count < search_index.NAME_PREFIX_LENGTH:
        raise InvalidRequestError(
            f"name has {letter_count} letters, but the minimum is {search_index.NAME_PREFIX_LENGTH}"
        )
    if len(terms) > MAX_SEARCH_TERM_COUNT:
        raise InvalidRequestError(
            f"name has {len(terms)} words, but the maximum is {MAX_SEARCH_TERM_COUNT}"
        )
    ticket_ids = search_index.find_ticket_ids_by_name(connection, caller, terms)
    rows = connection.execute(_SELECT_BY_IDS, {"ticket_ids": ticket_ids})
    return _read_visible_tickets(connection, caller, rows, airports)


def record_email_outcome(
    connection: Connection,
    agency_id: str,
    ticket_id: str,
    ticket_numbers: list[str],
    outcome: EmailOutcome,
) -> None:
    lock_agency(connection, agency_id)
    store = TicketStore(connection, agency_id)
    store.load_by_keys(ticket_numbers)
    for ticket in store.tickets:
        for passenger in ticket.passengers:
            if ticket.id == ticket_id and passenger.ticket_number in ticket_numbers:
                passenger.email_status = outcome
    store.save()
    record_change(connection, agency_id, "tickets")


def _read_visible_tickets(
    connection: Connection,
    caller: Caller,
    rows: Iterable[tuple[str, str, str]],
    airports: Airports,
) -> list[Ticket]:
    """Return the caller's Tickets among `rows`, newest first, or raise if there is none."""
    tickets = [
        Ticket.model_validate_json(document)
        for agency_id, pcc, document in rows
        if agency_id == caller.agency_id and pcc in caller.pcc_codes
    ]
    if not tickets:
        raise NotFoundError("no ticket in the user's PCCs matches the request")
    tickets.sort(key=search_index.calculate_issue_order, reverse=True)
    del tickets[search_index.MAX_RESULT_COUNT :]
    add_details(connection, caller, tickets, airports)
    return tickets
