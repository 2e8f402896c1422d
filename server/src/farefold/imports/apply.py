"""Applies import events to the database, a batch at a time."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, date, datetime

from sqlalchemy import Connection

from farefold.errors import InvalidFileError
from farefold.imports.events import ImportEvent, IssueEvent, StatusEvent
from farefold.imports.merge import create_stored_ticket, merge_ticket, remove_moved_passengers
from farefold.imports.merge_fares import update_total_fare
from farefold.imports.merge_terms import update_terms
from farefold.imports.statuses import ReportedStatuses
from farefold.overrides.service import create_initial_override
from farefold.tickets.schemas import Passenger
from farefold.tickets.source import SourcePassenger, TicketHeader, TicketStatus
from farefold.tickets.store import TicketStore
from farefold.tickets.stored import StoredTicket

STATUS_BY_EVENT_KIND: dict[str, TicketStatus] = {
    "void": "void",
    "refund": "refunded",
    "reinstate": "issued",
}


def apply_events(
    connection: Connection, agency_id: str, events: list[ImportEvent], received_at: datetime
) -> None:
    """Apply `events` in order. `received_at` is in the agency's time zone."""
    batch = _Batch(connection, agency_id, events)
    for event in events:
        if isinstance(event, IssueEvent):
            batch.apply_issue(event, received_at)
        elif isinstance(event, StatusEvent):
            batch.apply_status(event)
    batch.save()


class _Batch:
    """Every Ticket and status that some events can affect, changed in memory and saved once."""

    def __init__(self, connection: Connection, agency_id: str, events: list[ImportEvent]) -> None:
        self._connection = connection
        self._agency_id = agency_id
        self._store = TicketStore(connection, agency_id)

        event_numbers = _list_event_ticket_numbers(events)
        pnrs = {event.ticket.pnr for event in events if isinstance(event, IssueEvent)}
        self._store.load_by_keys(event_numbers | pnrs)
        self._affected_numbers = set(event_numbers)
        # A ticket's status depends on its conjunctions and reissues, which can be in other Tickets.
        while related_numbers := self._find_related_numbers():
            self._store.load_by_keys(related_numbers)
            self._affected_numbers |= related_numbers

        self._tickets_by_identity = {_get_identity(t): t for t in self._store.tickets}
        self._tickets_by_number: dict[str, list[StoredTicket]] = defaultdict(list)
        for ticket in self._store.tickets:
            self._index_ticket_numbers(ticket)
        self._statuses = ReportedStatuses(
            connection, agency_id, event_numbers.union(self._tickets_by_number)
        )
        self._changed_ticket_ids: set[str] = set()

    def apply_issue(self, event: IssueEvent, received_at: datetime) -> None:
        incoming = create_stored_ticket(event.ticket)
        if incoming.issued_at is None and received_at.date() == incoming.issue_date:
            incoming.issued_at = received_at.astimezone(UTC)
        ticket = self._tickets_by_identity.get(_get_identity(incoming))
        if ticket and ticket.passengers:
            with _report_conflict(ticket):
                merge_ticket(ticket, incoming)
            self._changed_ticket_ids.add(ticket.id)
        else:
            ticket = self._tickets_by_identity[_get_identity(incoming)] = incoming
            self._store.tickets.append(ticket)

        for passenger in incoming.passengers:
            # `issued` is not reported, so that a resent issue record does not undo a void.
            if passenger.status != "issued":
                self._statuses.report(passenger.list_ticket_numbers(), passenger.status)
            holders = self._tickets_by_number[passenger.ticket_number]
            if not holders and (passenger.replaces_ticket_number or event.is_inclusive_tour):
                self._create_override(ticket, passenger, hide_fare=event.is_inclusive_tour)
            for holder in holders:
                if holder is not ticket and holder.issue_date == ticket.issue_date:
                    remove_moved_passengers(holder, incoming)
                    self._changed_ticket_ids.add(holder.id)
        self._index_ticket_numbers(ticket)

    def apply_status(self, event: StatusEvent) -> None:
        """Give the status to the named tickets and to their conjunction tickets."""
        numbers = set(event.ticket_numbers)
        for number in event.ticket_numbers:
            for passenger in self._find_passengers(number):
                numbers.update(passenger.list_ticket_numbers())
        self._statuses.report(numbers, STATUS_BY_EVENT_KIND[event.kind])

    def save(self) -> None:
        self._resolve_statuses()
        for ticket in self._store.tickets:
            if ticket.passengers and ticket.id in self._changed_ticket_ids:
                with _report_conflict(ticket):
                    update_total_fare(ticket)
                update_terms(ticket)
        self._statuses.save()
        self._store.save()

    def _resolve_statuses(self) -> None:
        reissues_by_number = defaultdict(list)
        for passenger in self._list_passengers():
            if passenger.replaces_ticket_number:
                reissues_by_number[passenger.replaces_ticket_number].append(passenger)
        for ticket in self._store.tickets:
            for passenger in ticket.passengers:
                numbers = passenger.list_ticket_numbers()
                if self._affected_numbers.isdisjoint(numbers):
                    continue
                reissues = [p for number in numbers for p in reissues_by_number.get(number, [])]
                status = self._statuses.resolve(passenger, reissues)
                if status != passenger.status:
                    passenger.status = status
                    self._changed_ticket_ids.add(ticket.id)

    def _create_override(
        self, ticket: StoredTicket, passenger: Passenger, *, hide_fare: bool
    ) -> None:
        # A reissue can name a conjunction ticket, but an override is on the first ticket of a set.
        replaced_passengers = self._find_passengers(passenger.replaces_ticket_number or "")
        create_initial_override(
            self._connection,
            self._agency_id,
            ticket,
            passenger,
            replaced_number=replaced_passengers[0].ticket_number if replaced_passengers else None,
            hide_fare=hide_fare,
        )

    def _find_related_numbers(self) -> set[str]:
        """Return the numbers that a conjunction or an exchange links to an affected ticket."""
        related_numbers: set[str] = set()
        for passenger in self._list_passengers():
            numbers = _list_linked_numbers(passenger)
            if not self._affected_numbers.isdisjoint(numbers):
                related_numbers.update(numbers)
        return related_numbers - self._affected_numbers

    def _find_passengers(self, ticket_number: str) -> list[Passenger]:
        return [
            passenger
            for ticket in self._tickets_by_number.get(ticket_number, [])
            for passenger in ticket.passengers
            if ticket_number in passenger.list_ticket_numbers()
        ]

    def _list_passengers(self) -> list[Passenger]:
        return [passenger for ticket in self._store.tickets for passenger in ticket.passengers]

    def _index_ticket_numbers(self, ticket: StoredTicket) -> None:
        for passenger in ticket.passengers:
            for number in passenger.list_ticket_numbers():
                holders = self._tickets_by_number[number]
                if all(holder is not ticket for holder in holders):
                    holders.append(ticket)


def _list_event_ticket_numbers(events: list[ImportEvent]) -> set[str]:
    numbers: set[str] = set()
    for event in events:
        if isinstance(event, StatusEvent):
            numbers.update(event.ticket_numbers)
        elif isinstance(event, IssueEvent):
            for passenger in event.ticket.passengers:
                numbers.update(_list_linked_numbers(passenger))
    return numbers


def _list_linked_numbers(passenger: SourcePassenger) -> list[str]:
    numbers = passenger.list_ticket_numbers()
    if passenger.replaces_ticket_number:
        numbers.append(passenger.replaces_ticket_number)
    return numbers


def _get_identity(ticket: TicketHeader) -> tuple[str, str, date]:
    return ticket.pnr, ticket.pcc, ticket.issue_date


@contextmanager
def _report_conflict(ticket: TicketHeader) -> Iterator[None]:
    try:
        yield
    except ValueError as error:
        raise InvalidFileError(f"PNR {ticket.pnr} of {ticket.issue_date}: {error}") from error
