from decimal import Decimal

from farefold.fields import Id, Line, MarkupValue, Schema, TicketNumber


class PassengerOverrideUpdate(Schema):
    ticket_id: Id
    ticket_number: TicketNumber
    hide_fare: bool
    markup_value: MarkupValue | None
    note: Line


class PassengerOverride(Schema):
    """Follows `ticket_number`. `pnr` and `passenger_index` record where it was saved."""

    id: str
    ticket_number: str
    pnr: str
    passenger_index: int
    hide_fare: bool
    markup_value: Decimal | None
    note: str
