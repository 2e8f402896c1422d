"""Adds what the server derives to stored Tickets: names, durations, local times and overrides."""

from datetime import timedelta

from sqlalchemy import Connection, bindparam, select

from farefold import clock
from farefold.auth.caller import Caller
from farefold.overrides.models import PassengerOverrideRow
from farefold.overrides.schemas import PassengerOverride
from farefold.reference.airports import Airports
from farefold.reference.carriers import load_carrier_names
from farefold.tickets.schemas import Segment, Ticket

_SELECT_OVERRIDES = select(PassengerOverrideRow).where(
    PassengerOverrideRow.agency_id == bindparam("agency_id"),
    PassengerOverrideRow.ticket_number.in_(bindparam("ticket_numbers", expanding=True)),
)


def add_details(
    connection: Connection, caller: Caller, tickets: list[Ticket], airports: Airports
) -> None:
    passengers = [passenger for ticket in tickets for passenger in ticket.passengers]
    rows = connection.execute(
        _SELECT_OVERRIDES,
        {"agency_id": caller.agency_id, "ticket_numbers": [p.ticket_number for p in passengers]},
    )
    overrides = {row.ticket_number: PassengerOverride.model_validate(row) for row in rows}
    for passenger in passengers:
        passenger.override = overrides.get(passenger.ticket_number)
    for ticket in tickets:
        if ticket.issued_at:
            ticket.issued_at_local = clock.format_local_time(ticket.issued_at, caller.time_zone)
        for segment in ticket.segments:
            add_segment_details(segment, airports)


def add_segment_details(segment: Segment, airports: Airports) -> None:
    carrier_names = load_carrier_names()
    segment.carrier_name = carrier_names.get(segment.carrier)
    if operator := segment.operating_carrier:
        segment.operating_carrier_name = carrier_names.get(operator.upper(), operator)
    if origin := airports.get(segment.from_iata):
        segment.from_name = origin.name
        segment.from_city = origin.city
        segment.from_country = origin.country
        segment.dep_utc = segment.dep and origin.convert_to_utc(segment.dep)
    if destination := airports.get(segment.to_iata):
        segment.to_name = destination.name
        segment.to_city = destination.city
        segment.to_country = destination.country
        segment.arr_utc = segment.arr and destination.convert_to_utc(segment.arr)
    if segment.dep_utc and segment.arr_utc and segment.dep_utc < segment.arr_utc:
        segment.duration_minutes = (segment.arr_utc - segment.dep_utc) // timedelta(minutes=1)
