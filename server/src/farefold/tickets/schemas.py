from datetime import datetime
from typing import Literal

from pydantic import Field

from farefold.fields import Schema
from farefold.overrides.schemas import PassengerOverride
from farefold.tickets.fares import Fare
from farefold.tickets.source import SourcePassenger, SourceSegment, TicketHeader

EmailOutcome = Literal["sent", "failed"]
InactiveStatus = Literal["void", "refunded", "exchanged"]
TicketEmailStatus = Literal["sent", "partly_sent", "failed"]
LOCAL_TIME_DESCRIPTION = "In the agency's time zone, as `2027-01-10T09:32`."


class Segment(SourceSegment):
    carrier_name: str | None = None
    operating_carrier_name: str | None = None
    from_name: str | None = None
    from_city: str | None = None
    from_country: str | None = None
    to_name: str | None = None
    to_city: str | None = None
    to_country: str | None = None
    dep_utc: datetime | None = None
    arr_utc: datetime | None = None
    duration_minutes: int | None = None


class Passenger(SourcePassenger):
    email_status: EmailOutcome | None = Field(
        default=None, description="The outcome of the latest email that held this ticket."
    )
    override: PassengerOverride | None = None


class Ticket(TicketHeader):
    """One PNR in one PCC on one issue date."""

    id: str
    issued_at_local: str | None = Field(default=None, description=LOCAL_TIME_DESCRIPTION)
    passengers: list[Passenger]
    segments: list[Segment]
    fare: Fare
    shared_fare_ticket_count: int | None = Field(
        default=None,
        description="How many tickets `fare` was issued for; null when fares are per passenger.",
    )


class TicketSummary(Schema):
    """One row of the day's list."""

    id: str
    pnr: str
    lead_passenger: str
    passenger_count: int
    route: str = Field(
        description="`DEL-BOM-DEL`; a `/` marks a surface sector: `DEL-BOM/PNQ-DEL`."
    )
    ticket_count: int
    issued_ticket_count: int
    inactive_status: InactiveStatus | None = Field(
        description="The status of the last ticket that is not `issued`."
    )
    email_status: TicketEmailStatus | None
    issued_at_local: str | None = Field(description=LOCAL_TIME_DESCRIPTION)
