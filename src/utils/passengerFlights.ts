import type { Passenger, Segment, Ticket } from '../services/api/types';

interface SeatAndMeal {
  seat: string | null;
  meal: string | null;
}

export interface PassengerFlight extends SeatAndMeal {
  /** The same object as in `ticket.segments`. */
  segment: Segment;
  baggage: string | null;
  fareBasis: string | null;
}

/** Returns the passengers whose tickets can be printed and emailed. */
export function listIssuedPassengers(ticket: Ticket): Passenger[] {
  return ticket.passengers.filter(passenger => passenger.status === 'issued');
}

/** Returns what `passenger` flies, in coupon order. Without coupons, that is every segment. */
export function listPassengerFlights(
  ticket: Ticket,
  passenger: Passenger,
): PassengerFlight[] {
  const isOnlyPassenger = ticket.passengers.length === 1;
  const { coupons } = passenger;
  const segmentIndexes =
    coupons.length > 0
      ? coupons.map(coupon => coupon.segment_index)
      : [...ticket.segments.keys()];
  return segmentIndexes.flatMap((segmentIndex, couponIndex) => {
    const segment = ticket.segments[segmentIndex];
    const coupon = coupons[couponIndex];
    if (!segment) {
      return [];
    }
    return {
      segment,
      seat: coupon?.seat ?? (isOnlyPassenger ? segment.seat : null),
      meal: coupon?.meal ?? (isOnlyPassenger ? segment.meal : null),
      baggage: coupon?.baggage ?? segment.baggage,
      fareBasis: coupon?.fare_basis ?? null,
    };
  });
}

/** Returns those of `passengers` who fly `segment`. */
export function listSegmentPassengers(
  ticket: Ticket,
  passengers: Passenger[],
  segment: Segment,
): Passenger[] {
  return passengers.filter(passenger =>
    listPassengerFlights(ticket, passenger).some(
      flight => flight.segment === segment,
    ),
  );
}

/** Returns the seat and meal of `segment` that belong to no particular passenger. */
export function getBookingSeatAndMeal(
  ticket: Ticket,
  segment: Segment,
): SeatAndMeal {
  return ticket.passengers.length === 1
    ? { seat: null, meal: null }
    : { seat: segment.seat, meal: segment.meal };
}

function isDepartingAfter(segment: Segment, other: Segment): boolean {
  return segment.dep !== null && other.dep !== null && segment.dep > other.dep;
}

/**
 * Returns the segments that any of `passengers` flies, in travel order. Coupon order takes
 * precedence over `dep`, because local times run backwards across the date line.
 */
export function listFlownSegments(
  ticket: Ticket,
  passengers: Passenger[],
): Segment[] {
  const segments: Segment[] = [];
  for (const passenger of passengers) {
    let previousIndex = -1;
    for (const { segment } of listPassengerFlights(ticket, passenger)) {
      if (!segments.includes(segment)) {
        const laterIndex = segments.findIndex(
          (other, index) =>
            index > previousIndex && isDepartingAfter(other, segment),
        );
        segments.splice(
          laterIndex < 0 ? segments.length : laterIndex,
          0,
          segment,
        );
      }
      previousIndex = segments.indexOf(segment);
    }
  }
  return segments;
}
