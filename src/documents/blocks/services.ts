import type { Passenger, Segment, Toggles } from '../../services/api/types';
import {
  getBookingSeatAndMeal,
  listPassengerFlights,
  type PassengerFlight,
} from '../../utils/passengerFlights';
import { translateLabel } from '../../utils/translateLabel';
import { formatBaggage, formatMeal } from '../../utils/travelLabels';
import { html, type Html } from '../html';
import type { DocumentSource } from '../types';
import { renderFacts, renderPassengerName, type Fact } from './layout';

const SERVICE_NAMES = ['seat', 'meal', 'baggage', 'fareBasis'] as const;

type Services = Record<(typeof SERVICE_NAMES)[number], string | null>;

interface ServiceRow {
  passenger: Passenger;
  services: Services;
}

function formatMealWithCode(meal: string): string {
  const name = formatMeal(meal);
  return name === meal ? meal : `${name} (${meal.toUpperCase()})`;
}

function formatServices(
  { seat, meal, baggage, fareBasis }: Partial<PassengerFlight>,
  toggles: Toggles,
): Services {
  return {
    seat: toggles.show_seats && seat ? seat : null,
    meal: toggles.show_meals && meal ? formatMealWithCode(meal) : null,
    baggage: toggles.show_baggage && baggage ? formatBaggage(baggage) : null,
    fareBasis: fareBasis ?? null,
  };
}

function listServiceFacts({ services }: ServiceRow): Fact[] {
  return SERVICE_NAMES.map(name => [
    translateLabel(`documents.labels.${name}`),
    services[name],
  ]);
}

function renderServiceTable(
  rows: ServiceRow[],
  isEveryPassengerFlying: boolean,
): Html | null {
  const names = SERVICE_NAMES.filter(name =>
    rows.some(({ services }) => services[name]),
  );
  if (names.length === 0 && isEveryPassengerFlying) {
    return null;
  }
  const headings = names.map(
    name =>
      html`<th class="${name}">
        ${translateLabel(`documents.labels.${name}`)}
      </th>`,
  );
  const bodyRows = rows.map(
    ({ passenger, services }) =>
      html`<tr>
        <th scope="row">${renderPassengerName(passenger)}</th>
        ${names.map(name => html`<td>${services[name] ?? '–'}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>${translateLabel('documents.labels.passenger')}</th>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** Renders seats, meals and baggage on `segment`: a list for one passenger, a table for several. */
export function renderServices(
  { ticket, settings: { toggles } }: DocumentSource,
  passengers: Passenger[],
  segment: Segment,
): Html[] {
  const rows = passengers.flatMap(passenger =>
    listPassengerFlights(ticket, passenger)
      .filter(flight => flight.segment === segment)
      .map(flight => ({
        passenger,
        services: formatServices(flight, toggles),
      })),
  );
  const { seat, meal } = formatServices(
    getBookingSeatAndMeal(ticket, segment),
    toggles,
  );
  const bookingFacts: Fact[] = [
    [translateLabel('documents.labels.bookingSeats'), seat],
    [translateLabel('documents.labels.bookingMeals'), meal],
  ];
  const blocks =
    passengers.length === 1
      ? [renderFacts([...rows.flatMap(listServiceFacts), ...bookingFacts])]
      : [
          renderServiceTable(rows, rows.length === passengers.length),
          renderFacts(bookingFacts),
        ];
  return blocks.flatMap(block =>
    block ? html`<div class="services">${block}</div>` : [],
  );
}
