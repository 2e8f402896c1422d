"""Reads and writes whole Tickets, and keeps their list columns and index rows consistent."""

from collections.abc import Iterable

from sqlalchemy import Connection, bindparam, delete, insert, select, update

from farefold.batches import split_into_batches
from farefold.tickets.models import TicketKeyRow, TicketRow
from farefold.tickets.schemas import Ticket
from farefold.tickets.search_index import update_index
from farefold.tickets.stored import StoredTicket, build_ticket_columns

MAX_VALUES_PER_QUERY = 2000

_SELECT_BY_KEY_VALUES = (
    select(TicketRow.id, TicketRow.document)
    .join(TicketKeyRow, TicketKeyRow.ticket_id == TicketRow.id)
    .where(
        TicketKeyRow.agency_id == bindparam("agency_id"),
        TicketKeyRow.value.in_(bindparam("values", expanding=True)),
    )
)


class TicketStore:
    """The Tickets that one transaction reads, changes in place and then saves.

    The transaction must hold the agency's lock. A Ticket without passengers is deleted.
    """

    def __init__(self, connection: Connection, agency_id: str) -> None:
        self.tickets: list[StoredTicket] = []
        self._connection = connection
        self._agency_id = agency_id
        self._loaded_documents: dict[str, str] = {}

    def load_by_keys(self, values: Iterable[str]) -> None:
        """Load every Ticket that has or replaces one of the PNRs or ticket numbers in `values`."""
        for batch in split_into_batches(values, MAX_VALUES_PER_QUERY):
            parameters = {"agency_id": self._agency_id, "values": batch}
            for ticket_id, document in self._connection.execute(_SELECT_BY_KEY_VALUES, parameters):
                if ticket_id not in self._loaded_documents:
                    self._loaded_documents[ticket_id] = document
                    self.tickets.append(StoredTicket.model_validate_json(document))

    def save(self) -> None:
        inserted_rows, updated_rows, deleted_ids = [], [], []
        old_tickets: list[Ticket] = []
        new_tickets: list[Ticket] = []
        for ticket in self.tickets:
            old_document = self._loaded_documents.get(ticket.id)
            if not ticket.passengers:
                deleted_ids.append(ticket.id)
            else:
                columns = build_ticket_columns(ticket)
                if columns["document"] == old_document:
                    continue
                if old_document:
                    updated_rows.append({"ticket_id": ticket.id, **columns})
                else:
                    inserted_rows.append(self._build_identity_columns(ticket) | columns)
                new_tickets.append(ticket)
            if old_document:
                old_tickets.append(StoredTicket.model_validate_json(old_document))

        if deleted_ids:
            self._connection.execute(delete(TicketRow).where(TicketRow.id.in_(deleted_ids)))
        if updated_rows:
            statement = update(TicketRow).where(TicketRow.id == bindparam("ticket_id"))
            self._connection.execute(statement, updated_rows)
        if inserted_rows:
            self._connection.execute(insert(TicketRow), inserted_rows)
        update_index(self._connection, self._agency_id, old_tickets, new_tickets)

    def _build_identity_columns(self, ticket: Ticket) -> dict[str, object]:
        return {
            "id": ticket.id,
            "agency_id": self._agency_id,
            "pcc": ticket.pcc,
            "issue_date": ticket.issue_date,
            "pnr": ticket.pnr,
        }
