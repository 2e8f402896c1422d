"""Merges the segments of two records of one Ticket, and keeps each coupon on its flight."""

from datetime import date

from farefold.tickets.schemas import Passenger, Segment, Ticket
from farefold.tickets.source import Coupon
from farefold.tickets.stored import list_flown_segments

FlightKey = tuple[str, str | None, str, str, date | None, str | None]


def merge_segments(stored: Ticket, incoming: Ticket) -> list[Segment]:
    """Return the segments of both records, and point the coupons of both at that list."""
    _assign_coupons(stored)
    _assign_coupons(incoming)
    merged = list(stored.segments)
    position = 0
    for segment in incoming.segments:
        keys = [_get_flight_key(merged_segment) for merged_segment in merged]
        if _get_flight_key(segment) in keys:
            position = keys.index(_get_flight_key(segment))
            merged[position] = merged[position].model_copy(
                update=segment.model_dump(exclude_none=True)
            )
        else:
            while position < len(merged) and _departs_first(merged[position], segment):
                position += 1
            merged.insert(position, segment)
        position += 1
    _remap_coupons(stored.passengers, stored.segments, merged)
    _remap_coupons(incoming.passengers, incoming.segments, merged)
    return merged


def remove_unused_segments(ticket: Ticket) -> None:
    flown_segments = list_flown_segments(ticket, ticket.passengers)
    _remap_coupons(ticket.passengers, ticket.segments, flown_segments)
    ticket.segments = flown_segments


def _assign_coupons(ticket: Ticket) -> None:
    """State the coupons that the record implies, because a merged Ticket implies other ones."""
    has_one_passenger = len(ticket.passengers) == 1
    for passenger in ticket.passengers:
        if passenger.coupons:
            continue
        for index, segment in enumerate(ticket.segments):
            coupon = Coupon(segment_index=index, baggage=segment.baggage)
            if has_one_passenger:
                coupon.seat, coupon.meal = segment.seat, segment.meal
                segment.seat = segment.meal = None
            passenger.coupons.append(coupon)


def _remap_coupons(
    passengers: list[Passenger], old_segments: list[Segment], new_segments: list[Segment]
) -> None:
    indexes = {_get_flight_key(segment): index for index, segment in enumerate(new_segments)}
    for passenger in passengers:
        for coupon in passenger.coupons:
            coupon.segment_index = indexes[_get_flight_key(old_segments[coupon.segment_index])]


def _get_flight_key(segment: Segment) -> FlightKey:
    departure_date = segment.dep.date() if segment.dep else None
    return (
        segment.carrier,
        segment.flight_no,
        segment.from_iata,
        segment.to_iata,
        departure_date,
        segment.rbd,
    )


def _departs_first(stored_segment: Segment, segment: Segment) -> bool:
    """An open segment has no time, and follows the segments that are already stored."""
    return not (stored_segment.dep and segment.dep) or stored_segment.dep <= segment.dep
