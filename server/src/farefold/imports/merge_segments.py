"""Merges the segments of two records of one Ticket, and keeps each coupon on its flight."""

from collections.abc import Hashable, Sequence
from datetime import date

from farefold.tickets.schemas import Passenger, Segment, Ticket
from farefold.tickets.source import Coupon
from farefold.tickets.stored import list_flown_segment_indexes

FlightKey = tuple[str, str | None, str, str, date | None, str | None]


def merge_segments(stored: Ticket, incoming: Ticket) -> list[Segment]:
    """Return the segments of both records, and point the coupons of both at that list."""
    _assign_coupons(stored)
    _assign_coupons(incoming)
    stored_keys, incoming_keys = _list_segment_keys(stored), _list_segment_keys(incoming)
    segments = dict(zip(stored_keys, stored.segments, strict=True))
    merged_keys = list(stored_keys)
    position = 0
    for key, segment in zip(incoming_keys, incoming.segments, strict=True):
        if key in segments:
            position = merged_keys.index(key)
            segments[key] = segments[key].model_copy(update=segment.model_dump(exclude_none=True))
        else:
            while position < len(merged_keys) and _departs_first(
                segments[merged_keys[position]], segment
            ):
                position += 1
            merged_keys.insert(position, key)
            segments[key] = segment
        position += 1
    _remap_coupons(stored.passengers, stored_keys, merged_keys)
    _remap_coupons(incoming.passengers, incoming_keys, merged_keys)
    return [segments[key] for key in merged_keys]


def remove_unused_segments(ticket: Ticket) -> None:
    flown_indexes = list_flown_segment_indexes(ticket, ticket.passengers)
    _remap_coupons(ticket.passengers, range(len(ticket.segments)), flown_indexes)
    ticket.segments = [ticket.segments[index] for index in flown_indexes]


def _assign_coupons(ticket: Ticket) -> None:
    """Move the record's allowances to its coupons, so that another record's cannot replace them."""
    has_one_passenger = len(ticket.passengers) == 1
    for passenger in ticket.passengers:
        passenger.coupons = passenger.coupons or [
            Coupon(segment_index=index) for index in range(len(ticket.segments))
        ]
        for coupon in passenger.coupons:
            segment = ticket.segments[coupon.segment_index]
            coupon.baggage = coupon.baggage or segment.baggage
            if has_one_passenger:
                coupon.seat, coupon.meal = coupon.seat or segment.seat, coupon.meal or segment.meal
    for segment in ticket.segments:
        segment.baggage = None
        if has_one_passenger:
            segment.seat = segment.meal = None


def _remap_coupons(
    passengers: list[Passenger], old_keys: Sequence[Hashable], new_keys: Sequence[Hashable]
) -> None:
    for passenger in passengers:
        for coupon in passenger.coupons:
            coupon.segment_index = new_keys.index(old_keys[coupon.segment_index])


def _list_segment_keys(ticket: Ticket) -> list[tuple[FlightKey, int]]:
    """Number each flight's occurrences, because open segments on one route have equal values."""
    flight_keys = [_get_flight_key(segment) for segment in ticket.segments]
    return [(key, flight_keys[:index].count(key)) for index, key in enumerate(flight_keys)]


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
