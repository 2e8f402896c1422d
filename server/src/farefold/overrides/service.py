from sqlalchemy import Connection, delete, insert, select

from farefold.agencies.locks import lock_agency
from farefold.auth.caller import Caller
from farefold.errors import NotFoundError
from farefold.live.changes import record_change
from farefold.orm import generate_id
from farefold.overrides.models import PassengerOverrideRow
from farefold.overrides.schemas import PassengerOverride, PassengerOverrideUpdate
from farefold.reference.airports import Airports
from farefold.tickets import service as tickets
from farefold.tickets.schemas import Passenger, Ticket


def save_override(
    connection: Connection, caller: Caller, update: PassengerOverrideUpdate, airports: Airports
) -> PassengerOverride:
    lock_agency(connection, caller.agency_id)
    ticket = tickets.get_ticket(connection, caller, update.ticket_id, airports)
    passenger = next(
        (p for p in ticket.passengers if p.ticket_number == update.ticket_number), None
    )
    if passenger is None:
        raise NotFoundError(f"ticket {ticket.id} has no ticket_number {update.ticket_number}")
    override = PassengerOverride(
        id=passenger.override.id if passenger.override else generate_id(),
        pnr=ticket.pnr,
        passenger_index=passenger.index,
        **update.model_dump(exclude={"ticket_id"}),
    )
    connection.execute(delete(PassengerOverrideRow).where(PassengerOverrideRow.id == override.id))
    _insert_override(connection, caller.agency_id, override)
    record_change(connection, caller.agency_id, "tickets")
    return override


def delete_override(
    connection: Connection, caller: Caller, override_id: str, airports: Airports
) -> None:
    lock_agency(connection, caller.agency_id)
    ticket_number = connection.scalar(
        select(PassengerOverrideRow.ticket_number).where(
            PassengerOverrideRow.id == override_id,
            PassengerOverrideRow.agency_id == caller.agency_id,
        )
    )
    if ticket_number is None:
        raise NotFoundError(f"override {override_id} does not exist")
    # Raises when the ticket is in a PCC that the caller cannot see.
    tickets.search_by_key(connection, caller, "ticket_number", ticket_number, airports)
    connection.execute(delete(PassengerOverrideRow).where(PassengerOverrideRow.id == override_id))
    record_change(connection, caller.agency_id, "tickets")


def create_initial_override(
    connection: Connection,
    agency_id: str,
    ticket: Ticket,
    passenger: Passenger,
    *,
    replaced_number: str | None,
    hide_fare: bool,
) -> None:
    """Give a new ticket `hide_fare` and the replaced ticket's override, except for its fee."""
    note = ""
    if replaced := _find_override(connection, agency_id, replaced_number):
        hide_fare, note = hide_fare or replaced.hide_fare, replaced.note
    if (hide_fare or note) and not _find_override(connection, agency_id, passenger.ticket_number):
        override = PassengerOverride(
            id=generate_id(),
            ticket_number=passenger.ticket_number,
            pnr=ticket.pnr,
            passenger_index=passenger.index,
            hide_fare=hide_fare,
            markup_value=None,
            note=note,
        )
        _insert_override(connection, agency_id, override)


def _find_override(
    connection: Connection, agency_id: str, ticket_number: str | None
) -> PassengerOverride | None:
    row = connection.execute(
        select(PassengerOverrideRow).filter_by(agency_id=agency_id, ticket_number=ticket_number)
    ).first()
    return PassengerOverride.model_validate(row) if row else None


def _insert_override(connection: Connection, agency_id: str, override: PassengerOverride) -> None:
    connection.execute(
        insert(PassengerOverrideRow).values(agency_id=agency_id, **override.model_dump())
    )
