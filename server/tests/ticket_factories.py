"""Tickets in the JSON import format, and functions that import them."""

import json
from io import BytesIO
from zoneinfo import ZoneInfo

from sqlalchemy import select

from farefold import clock
from farefold.imports.apply import apply_events
from farefold.imports.events import StatusEvent
from farefold.imports.service import import_file
from farefold.tickets.models import TicketRow
from tests.factories import PCC

TICKET_NUMBER = "0981234567890"


def build_fare(**overrides):
    return {
        "currency": "INR",
        "base": "4200.00",
        "taxes": [{"code": "YQ", "amount": "500.00"}],
        "gst": "210.00",
        "ob_fees": "0.00",
        "total": "4910.00",
        **overrides,
    }


def build_flat_fare(total, currency="INR"):
    return {"currency": currency, "base": total, "total": total}


def build_passenger(index=0, **overrides):
    """The ticket number is `0981234567890` plus `index`."""
    return {
        "index": index,
        "name": "RAO/ASHA MS",
        "type": "ADT",
        "ticket_number": f"{int(TICKET_NUMBER) + index:013d}",
        **overrides,
    }


def build_segment(**overrides):
    return {
        "carrier": "AI",
        "flight_no": "2993",
        "from_iata": "DEL",
        "to_iata": "BOM",
        "dep": "2027-01-22T08:15",
        "arr": "2027-01-22T10:35",
        "rbd": "S",
        **overrides,
    }


def build_ticket(**overrides):
    return {
        "pnr": "AB12CD",
        "pcc": PCC,
        "issue_date": "2025-01-10",
        "passengers": [build_passenger()],
        "segments": [build_segment()],
        "fare": build_fare(),
        **overrides,
    }


def import_tickets(database, agency_id, *tickets):
    return import_file(database, agency_id, "tickets.json", BytesIO(json.dumps(tickets).encode()))


def create_ticket(database, agency_id, **overrides):
    """Import `build_ticket(**overrides)` and return its id."""
    ticket = build_ticket(**overrides)
    import_tickets(database, agency_id, ticket)
    statement = select(TicketRow.id, TicketRow.issue_date).filter_by(
        agency_id=agency_id, pnr=ticket["pnr"], pcc=ticket["pcc"]
    )
    with database.read() as connection:
        ids_by_date = {str(row.issue_date): row.id for row in connection.execute(statement)}
    return ids_by_date[ticket["issue_date"]]


def report_status(database, agency_id, kind, *ticket_numbers):
    """Apply a `void`, `refund` or `reinstate` event."""
    event = StatusEvent(kind=kind, ticket_numbers=list(ticket_numbers))
    received_at = clock.get_utc_now().astimezone(ZoneInfo("Asia/Kolkata"))
    with database.write() as connection:
        apply_events(connection, agency_id, [event], received_at)


def fetch_ticket(client, user, ticket_id):
    return client.get(f"/tickets/{ticket_id}", headers=user.headers).json()


def fetch_statuses(client, user, ticket_id):
    return [
        passenger["status"] for passenger in fetch_ticket(client, user, ticket_id)["passengers"]
    ]
