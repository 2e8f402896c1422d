from hashlib import sha256

from sqlalchemy import Connection, func, insert, select

from farefold import clock
from farefold.agencies.locks import lock_agency
from farefold.auth.caller import Caller
from farefold.emails.attachments import PdfsByFileName
from farefold.emails.branding import load_branding
from farefold.emails.composition import TicketEmail
from farefold.emails.itinerary import build_itinerary
from farefold.emails.log import LEASE_DURATION, enforce_hourly_limit, find_emails
from farefold.emails.models import EmailLogRow
from farefold.emails.schemas import EmailLog, EmailRequest
from farefold.errors import ConflictError, NotFoundError
from farefold.live.changes import record_change
from farefold.orm import generate_id
from farefold.reference.airports import Airports
from farefold.settings.service import load_settings
from farefold.tickets.schemas import Passenger, Ticket
from farefold.tickets.service import get_ticket


def queue_email(
    connection: Connection,
    caller: Caller,
    airports: Airports,
    request: EmailRequest,
    pdfs: PdfsByFileName,
    idempotency_key: str | None,
) -> tuple[EmailLog, TicketEmail | None]:
    """Return the log entry and the email to deliver, which is None for a repeated request."""
    lock_agency(connection, caller.agency_id)
    request_hash = _hash_request(request, idempotency_key) if idempotency_key else None
    if request_hash:
        is_repeated = (EmailLogRow.user_id == caller.user_id) & (
            EmailLogRow.request_hash == request_hash
        )
        if earlier_emails := find_emails(connection, caller, is_repeated):
            return earlier_emails[0], None

    ticket = get_ticket(connection, caller, request.ticket_id, airports)
    passengers = _select_passengers(ticket, request)
    enforce_hourly_limit(connection, caller.user_id)
    settings = load_settings(connection, caller)
    email = TicketEmail(
        id=generate_id(),
        agency_id=caller.agency_id,
        recipient=request.recipient,
        format=request.format,
        message=request.message,
        branding=load_branding(connection, caller, settings),
        itinerary=build_itinerary(
            ticket, passengers, airports, show_seats=settings.toggles.show_seats
        ),
        pdfs=pdfs,
        calendar_sequence=_count_emails(connection, caller.agency_id, ticket.pnr),
    )
    connection.execute(
        insert(EmailLogRow).values(
            id=email.id,
            agency_id=caller.agency_id,
            user_id=caller.user_id,
            request_hash=request_hash,
            ticket_id=ticket.id,
            pnr=ticket.pnr,
            ticket_numbers=[passenger.ticket_number for passenger in passengers],
            recipient=request.recipient,
            format=request.format,
            status="queued",
            lease_expires_at=clock.get_utc_now() + LEASE_DURATION,
        )
    )
    record_change(connection, caller.agency_id, "tickets")
    return get_email(connection, caller, airports, email.id), email


def get_email(
    connection: Connection, caller: Caller, airports: Airports, email_id: str
) -> EmailLog:
    """Return an email that the caller sent, or one whose Ticket the caller can see."""
    emails = find_emails(connection, caller, EmailLogRow.id == email_id)
    if not emails:
        raise NotFoundError(f"the agency has no email {email_id}")
    if emails[0].user_id != caller.user_id:
        get_ticket(connection, caller, emails[0].ticket_id, airports)
    return emails[0]


def list_emails(
    connection: Connection, caller: Caller, airports: Airports, ticket_id: str
) -> list[EmailLog]:
    ticket = get_ticket(connection, caller, ticket_id, airports)
    return find_emails(
        connection, caller, EmailLogRow.pnr == ticket.pnr, EmailLogRow.ticket_id == ticket.id
    )


def _hash_request(request: EmailRequest, idempotency_key: str) -> str:
    """Hash the fields too: a corrected recipient under the same key is a new request."""
    fields = request.model_dump_json(exclude={"pdf"})
    return sha256(f"{idempotency_key}\n{fields}".encode()).hexdigest()


def _select_passengers(ticket: Ticket, request: EmailRequest) -> list[Passenger]:
    if request.pnr != ticket.pnr:
        raise NotFoundError(f"ticket {ticket.id} does not have pnr {request.pnr}")
    statuses = {passenger.ticket_number: passenger.status for passenger in ticket.passengers}
    for ticket_number in request.ticket_numbers:
        if ticket_number not in statuses:
            raise NotFoundError(f"ticket {ticket.id} has no ticket number {ticket_number}")
        if statuses[ticket_number] != "issued":
            raise ConflictError(
                f"ticket number {ticket_number} has status {statuses[ticket_number]}",
                code="ticket_not_issued",
            )
    return [
        passenger
        for passenger in ticket.passengers
        if passenger.ticket_number in request.ticket_numbers
    ]


def _count_emails(connection: Connection, agency_id: str, pnr: str) -> int:
    return connection.execute(
        select(func.count()).where(EmailLogRow.agency_id == agency_id, EmailLogRow.pnr == pnr)
    ).scalar_one()
