import type { Passenger, Segment } from '../../services/api/types';
import { formatDayMarker, formatFlightDate } from '../../utils/flightTimes';
import { listFlownSegments } from '../../utils/passengerFlights';
import { translateLabel } from '../../utils/translateLabel';
import { listLegs } from '../../utils/trips';
import { html, joinHtml, type Html } from '../html';
import type { DocumentSource } from '../types';
import {
  describeArrival,
  describeDeparture,
  listDurationAndStops,
  renderFlightSummary,
  type Endpoint,
} from './flightDetails';
import { renderListSection } from './layout';
import { renderServices } from './services';

const AIRCRAFT_ICON = html`<svg viewBox="0 0 20 20" aria-hidden="true">
  <path
    d="M20 10q0-1.4-2-1.4h-5L8 1H6l2.5 7.6H3.5L2 6.5H.5L1.5 10l-1 3.5H2l1.5-2.1h5L6 19h2l5-7.6h5q2 0 2-1.4z"
  />
</svg>`;

function renderAirport(endpoint: Endpoint, date: string | null): Html {
  const { code, city, airportName, terminalLabel, time } = endpoint;
  const isCityInName = city !== null && airportName?.includes(city);
  return html`<div class="airport">
    <p class="airport-time">
      ${time} <span class="airport-code">${code}</span>
    </p>
    <p class="muted">${joinHtml([!isCityInName && city, airportName], ', ')}</p>
    <p class="muted">
      ${joinHtml([terminalLabel, date && html`<b>${date}</b>`], ' · ')}
    </p>
  </div>`;
}

function renderFlightCard(
  source: DocumentSource,
  passengers: Passenger[],
  segment: Segment,
): Html {
  const arrivalDate = formatDayMarker(segment) && formatFlightDate(segment.arr);
  return html`<div class="flight">
    <div class="flight-heading">
      <b class="nowrap">${formatFlightDate(segment.dep)}</b>
      ${renderFlightSummary(segment, source.settings.class_display)}
    </div>
    <div class="route">
      ${renderAirport(describeDeparture(segment), null)}
      <div class="path">
        <div class="path-line">${AIRCRAFT_ICON}</div>
        ${listDurationAndStops(segment).join(' · ')}
      </div>
      ${renderAirport(describeArrival(segment), arrivalDate)}
    </div>
    ${renderServices(source, passengers, segment)}
  </div>`;
}

/** Renders a card for each flight that any of `passengers` takes. */
export function renderFlightCards(
  source: DocumentSource,
  passengers: Passenger[],
): Html | null {
  const legs = listLegs(listFlownSegments(source.ticket, passengers));
  const cards = legs.map(
    ({ segment, layoverLabel }) =>
      html`<div class="leg">
        ${layoverLabel && html`<p class="layover">${layoverLabel}</p>`}
        ${renderFlightCard(source, passengers, segment)}
      </div>`,
  );
  return renderListSection(translateLabel('documents.labels.flights'), cards);
}
