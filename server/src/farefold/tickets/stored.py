"""A Ticket as the `document` column holds it, and the summary that is derived from it."""

from typing import Any

from pydantic import Field
from pydantic_core import to_json

from farefold.fields import Schema
from farefold.tickets.fares import Fare
from farefold.tickets.schemas import Passenger, Segment, Ticket, TicketEmailStatus


class FareGroup(Schema):
    ticket_numbers: list[str]
    fare: Fare


class TermsGroup(Schema):
    ticket_numbers: list[str]
    endorsement: str | None = None
    tour_code: str | None = None
    fare_rules: str | None = None


class StoredTicket(Ticket):
    """Holds no override, airport name or local time: those are added when the Ticket is read."""

    # Empty when fares are per passenger. A booking that was ticketed in several steps on one day
    # has one entry for each step, so that `fare` can leave out a step whose tickets were voided.
    shared_fares: list[FareGroup] = Field(default_factory=list)
    # Likewise one entry for each step, and empty when one record states every ticket.
    terms_groups: list[TermsGroup] = Field(default_factory=list)

    def list_current_passengers(self) -> list[Passenger]:
        """Return the passengers whose tickets are issued, or all of them when there is none."""
        return [p for p in self.passengers if p.status == "issued"] or self.passengers


def build_ticket_columns(ticket: StoredTicket) -> dict[str, Any]:
    inactive_statuses = [p.status for p in ticket.passengers if p.status != "issued"]
    listed_passengers = ticket.list_current_passengers()
    flown_indexes = list_flown_segment_indexes(ticket, listed_passengers)
    summary = {
        "id": ticket.id,
        "pnr": ticket.pnr,
        "lead_passenger": listed_passengers[0].name,
        "passenger_count": len({(p.name, p.type) for p in listed_passengers}),
        "route": _format_route([ticket.segments[index] for index in flown_indexes]),
        "ticket_count": len(ticket.passengers),
        "issued_ticket_count": len(ticket.passengers) - len(inactive_statuses),
        "inactive_status": inactive_statuses[-1] if inactive_statuses else None,
        "email_status": _summarize_email_statuses(listed_passengers),
        "issued_at": ticket.issued_at,
    }
    return {
        "issued_at": ticket.issued_at,
        "summary": to_json(summary).decode(),
        "document": ticket.model_dump_json(exclude_none=True),
    }


def list_flown_segment_indexes(ticket: Ticket, passengers: list[Passenger]) -> list[int]:
    if not all(passenger.coupons for passenger in passengers):
        return list(range(len(ticket.segments)))
    return sorted({coupon.segment_index for p in passengers for coupon in p.coupons})


def _format_route(segments: list[Segment]) -> str:
    route = ""
    previous_segment = None
    for segment in segments:
        if previous_segment is None:
            route = f"{segment.from_iata}-{segment.to_iata}"
        elif segment.from_iata == previous_segment.to_iata:
            route += f"-{segment.to_iata}"
        # The same airports twice in a row are two passengers' different flights, not two legs.
        elif not route.endswith(f"{segment.from_iata}-{segment.to_iata}"):
            route += f"/{segment.from_iata}-{segment.to_iata}"
        previous_segment = segment
    return route


def _summarize_email_statuses(passengers: list[Passenger]) -> TicketEmailStatus | None:
    statuses = {passenger.email_status for passenger in passengers}
    if "failed" in statuses:
        return "failed"
    if "sent" in statuses:
        return "partly_sent" if None in statuses else "sent"
    return None
