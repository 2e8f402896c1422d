import type { ClassDisplay, Segment } from '../../services/api/types';
import {
  formatDayMarker,
  formatDuration,
  formatFlightTime,
} from '../../utils/flightTimes';
import { translateLabel } from '../../utils/translateLabel';
import {
  describeSegmentStatus,
  formatFlightNumber,
  formatOperatingCarrier,
  formatStops,
  formatTerminal,
  formatTravelClass,
} from '../../utils/travelLabels';
import { html, joinHtml, type Html } from '../html';

/** One end of a segment. */
export interface Endpoint {
  code: string;
  city: string | null;
  airportName: string | null;
  terminalLabel: string | null;
  time: Html | null;
}

export function describeDeparture(segment: Segment): Endpoint {
  return {
    code: segment.from_iata,
    city: segment.from_city,
    airportName: segment.from_name,
    terminalLabel:
      segment.from_terminal && formatTerminal(segment.from_terminal),
    time: segment.dep ? html`${formatFlightTime(segment.dep)}` : null,
  };
}

export function describeArrival(segment: Segment): Endpoint {
  const dayMarker = formatDayMarker(segment);
  const marker = dayMarker && html`<sup class="day-marker">${dayMarker}</sup>`;
  return {
    code: segment.to_iata,
    city: segment.to_city,
    airportName: segment.to_name,
    terminalLabel: segment.to_terminal && formatTerminal(segment.to_terminal),
    time: segment.arr ? html`${formatFlightTime(segment.arr)}${marker}` : null,
  };
}

/** Returns the known ones of "2h 20m" and "Non-stop". */
export function listDurationAndStops(segment: Segment): string[] {
  const minutes = segment.duration_minutes;
  const duration = minutes === null ? null : formatDuration(minutes);
  return [duration, formatStops(segment)].filter(label => label !== null);
}

function renderStatus(code: string): Html {
  const { label, tone } = describeSegmentStatus(code);
  return html`<span class="status ${tone}">${label}</span>`;
}

/** Renders the carrier, flight number, class, airline reference and status. */
export function renderFlightSummary(
  segment: Segment,
  classDisplay: ClassDisplay,
): Html {
  const referenceLabel = translateLabel('documents.labels.airlineReference');
  const details = [
    html`${segment.carrier_name} <b>${formatFlightNumber(segment)}</b>`,
    formatOperatingCarrier(segment),
    formatTravelClass(segment, classDisplay),
    segment.airline_pnr &&
      html`${referenceLabel}&nbsp;<b>${segment.airline_pnr}</b>`,
  ];
  return html`<p>${joinHtml(details, ' · ')}</p>
    ${segment.status && renderStatus(segment.status)}`;
}
