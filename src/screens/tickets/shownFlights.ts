import type { Passenger, Segment, Ticket } from '../../services/api/types';
import {
  listFlownSegments,
  listIssuedPassengers,
} from '../../utils/passengerFlights';

/** Returns the passengers who still travel, or all of them when nobody does. */
export function listShownPassengers(ticket: Ticket): Passenger[] {
  const issuedPassengers = listIssuedPassengers(ticket);
  return issuedPassengers.length > 0 ? issuedPassengers : ticket.passengers;
}

export function listShownSegments(ticket: Ticket): Segment[] {
  return listFlownSegments(ticket, listShownPassengers(ticket));
}
