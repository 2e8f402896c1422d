"""The most requested routes.

Each loads the caller and the tickets in one thread and returns finished JSON, because every
synchronous dependency and response validation costs FastAPI another switch of threads.
"""

from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from farefold.auth.caller import load_caller
from farefold.auth.dependencies import SignInId
from farefold.dependencies import AirportsDependency, DatabaseDependency
from farefold.errors import InvalidRequestError
from farefold.fields import Id, Line, PccCode, Pnr, TicketNumber
from farefold.tickets import service
from farefold.tickets.day_list import list_summaries
from farefold.tickets.schemas import Ticket, TicketSummary

router = APIRouter(tags=["tickets"])


@router.get("/tickets", response_model=list[TicketSummary])
def list_tickets(
    sign_in_id: SignInId,
    database: DatabaseDependency,
    pcc: PccCode,
    issue_date: Annotated[date | None, Query(alias="date")] = None,
) -> Response:
    """List one PCC's bookings of one day, newest first. `date` defaults to today."""
    with database.read() as connection:
        caller = load_caller(connection, sign_in_id)
        summaries = list_summaries(connection, caller, pcc, issue_date)
    return _create_json_response(summaries)


@router.get("/tickets/search", response_model=list[Ticket])
def search_tickets(
    sign_in_id: SignInId,
    database: DatabaseDependency,
    airports: AirportsDependency,
    pnr: Pnr | None = None,
    ticket: TicketNumber | None = None,
    name: Line | None = None,
) -> Response:
    """Find up to 50 bookings of any date, newest first, by exactly one of the parameters."""
    with database.read() as connection:
        caller = load_caller(connection, sign_in_id)
        match pnr, ticket, name:
            case str(value), None, None:
                tickets = service.search_by_key(connection, caller, "pnr", value, airports)
            case None, str(value), None:
                tickets = service.search_by_key(
                    connection, caller, "ticket_number", value, airports
                )
            case None, None, str(value):
                tickets = service.search_by_name(connection, caller, value, airports)
            case _:
                raise InvalidRequestError("give exactly one of pnr, ticket and name")
    return _create_json_response(tickets)


@router.get("/tickets/{ticket_id}", response_model=Ticket)
def get_ticket(
    sign_in_id: SignInId, database: DatabaseDependency, airports: AirportsDependency, ticket_id: Id
) -> Response:
    with database.read() as connection:
        caller = load_caller(connection, sign_in_id)
        ticket = service.get_ticket(connection, caller, ticket_id, airports)
    return _create_json_response(ticket)


def _create_json_response(content: object) -> Response:
    return Response(to_json(content), media_type="application/json")
