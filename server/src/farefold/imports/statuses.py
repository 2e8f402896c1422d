"""Ticket statuses: what sources have reported, and what follows from exchanges."""

from collections.abc import Iterable

from sqlalchemy import Connection, bindparam, delete, insert, select

from farefold.batches import split_into_batches
from farefold.tickets.models import TicketStatusRow
from farefold.tickets.schemas import Passenger
from farefold.tickets.source import TicketStatus
from farefold.tickets.store import MAX_VALUES_PER_QUERY

_SELECT_STATUSES = select(TicketStatusRow.ticket_number, TicketStatusRow.status).where(
    TicketStatusRow.agency_id == bindparam("agency_id"),
    TicketStatusRow.ticket_number.in_(bindparam("ticket_numbers", expanding=True)),
)
_DELETE_STATUS = delete(TicketStatusRow).where(
    TicketStatusRow.agency_id == bindparam("agency_id"),
    TicketStatusRow.ticket_number == bindparam("ticket_number"),
)


class ReportedStatuses:
    """The last reported status of each of `ticket_numbers`; `issued` when there is none."""

    def __init__(
        self, connection: Connection, agency_id: str, ticket_numbers: Iterable[str]
    ) -> None:
        self._connection = connection
        self._agency_id = agency_id
        self._statuses: dict[str, TicketStatus] = {}
        self._changed_numbers: set[str] = set()
        for batch in split_into_batches(ticket_numbers, MAX_VALUES_PER_QUERY):
            parameters = {"agency_id": agency_id, "ticket_numbers": batch}
            for number, status in connection.execute(_SELECT_STATUSES, parameters):
                self._statuses[number] = status

    def report(self, ticket_numbers: Iterable[str], status: TicketStatus) -> None:
        for number in ticket_numbers:
            self._statuses[number] = status
            self._changed_numbers.add(number)

    def resolve(self, passenger: Passenger, reissues: list[Passenger]) -> TicketStatus:
        """Return the status of a ticket, given the tickets that name it as the one they replace."""
        status = self._get_reported_status(passenger)
        if status in ("void", "refunded") or not reissues:
            return status
        is_replaced = any(self._get_reported_status(reissue) != "void" for reissue in reissues)
        return "exchanged" if is_replaced else "issued"

    def save(self) -> None:
        rows = [
            {"agency_id": self._agency_id, "ticket_number": number, "status": status}
            for number, status in self._statuses.items()
            if number in self._changed_numbers
        ]
        if rows:
            self._connection.execute(_DELETE_STATUS, rows)
        if inactive_rows := [row for row in rows if row["status"] != "issued"]:
            self._connection.execute(insert(TicketStatusRow), inactive_rows)

    def _get_reported_status(self, passenger: Passenger) -> TicketStatus:
        for number in passenger.list_ticket_numbers():
            if (status := self._statuses.get(number, "issued")) != "issued":
                return status
        return "issued"
