import { i18n } from '../../../i18n';
import type { Segment, Ticket } from '../../../services/api/types';
import {
  getBookingSeatAndMeal,
  listPassengerFlights,
  listSegmentPassengers,
} from '../../../utils/passengerFlights';
import { formatGivenName } from '../../../utils/passengerNames';
import {
  formatBaggage,
  formatList,
  formatMeal,
  formatTravelClass,
} from '../../../utils/travelLabels';
import { listShownPassengers } from '../shownFlights';
import type { Facts } from './FactList';

const MAX_LISTED_SEAT_COUNT = 3;

function listDistinctValues(values: (string | null)[]): string[] {
  return [...new Set(values.filter(value => value !== null))];
}

/** Sums up the class, baggage, seats and meals of everyone who flies `segment`. */
export function summarizeSegment(ticket: Ticket, segment: Segment): Facts {
  const flights = listShownPassengers(ticket)
    .flatMap(passenger =>
      listPassengerFlights(ticket, passenger).map(flight => ({
        ...flight,
        isInfant: passenger.type === 'INF',
      })),
    )
    .filter(flight => flight.segment === segment);
  const services = [...flights, getBookingSeatAndMeal(ticket, segment)];
  // An infant's smaller allowance is in the section of each passenger's services.
  const seatedFlights = flights.filter(flight => !flight.isInfant);
  const baggageFlights = seatedFlights.length > 0 ? seatedFlights : flights;
  const seats = listDistinctValues(services.map(({ seat }) => seat));
  const meals = services.flatMap(({ meal }) => meal ?? []);
  return {
    class: formatTravelClass(segment),
    baggage: listDistinctValues(
      baggageFlights.map(({ baggage }) => baggage && formatBaggage(baggage)),
    ).join(' / '),
    seat:
      seats.length > MAX_LISTED_SEAT_COUNT
        ? i18n.t('ticketDetail.flights.seatCount', { count: seats.length })
        : seats.join(', '),
    meal:
      meals.length > 1
        ? i18n.t('ticketDetail.flights.mealCount', { count: meals.length })
        : meals.map(formatMeal).join(''),
  };
}

/** Returns "For Asha and Kabir"; null when every passenger flies `segment`. */
export function formatSegmentPassengers(
  ticket: Ticket,
  segment: Segment,
): string | null {
  const passengers = listShownPassengers(ticket);
  const names = listSegmentPassengers(ticket, passengers, segment).map(
    passenger => formatGivenName(passenger.name),
  );
  return names.length < passengers.length
    ? i18n.t('ticketDetail.flights.onlyFor', { names: formatList(names) })
    : null;
}
