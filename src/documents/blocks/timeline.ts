import type { Passenger, Segment } from '../../services/api/types';
import {
  formatDayMarker,
  formatFlightDate,
  formatShortFlightDate,
} from '../../utils/flightTimes';
import { translateLabel } from '../../utils/translateLabel';
import { listLegs } from '../../utils/trips';
import { html, joinHtml, type Html, type HtmlContent } from '../html';
import type { DocumentSource } from '../types';
import {
  describeArrival,
  describeDeparture,
  listDurationAndStops,
  renderFlightSummary,
  type Endpoint,
} from './flightDetails';
import { renderListSection, renderParagraph } from './layout';
import { renderServices } from './services';

function renderStep(
  kind: 'departure' | 'arrival' | 'connection',
  time: HtmlContent,
  body: HtmlContent,
): Html {
  return html`<div class="step ${kind}">
    <div class="step-time">${time}</div>
    <div class="step-body">${body}</div>
  </div>`;
}

function renderTime({ time }: Endpoint, caption: HtmlContent): Html {
  return html`<p class="step-title">${time}</p>
    <p class="muted">${caption}</p>`;
}

function renderAirport(endpoint: Endpoint): Html {
  const { code, city, airportName, terminalLabel } = endpoint;
  return html`<p>
    <span class="step-title"
      >${city} <span class="airport-code">${code}</span></span
    >
    <span class="step-detail muted"
      >${joinHtml([airportName, terminalLabel], ' · ')}</span
    >
  </p>`;
}

function renderFlightSteps(
  source: DocumentSource,
  passengers: Passenger[],
  segment: Segment,
): Html[] {
  const departure = describeDeparture(segment);
  const arrival = describeArrival(segment);
  const arrivalDate =
    segment.arr &&
    formatDayMarker(segment) &&
    formatShortFlightDate(segment.arr);
  const flight = html`<div class="flight">
    <div class="flight-heading">
      ${renderFlightSummary(segment, source.settings.class_display)}
    </div>
    ${renderServices(source, passengers, segment)}
  </div>`;
  const duration = renderParagraph(listDurationAndStops(segment).join('\n'));
  return [
    renderStep('departure', renderTime(departure, duration), [
      renderAirport(departure),
      flight,
    ]),
    renderStep(
      'arrival',
      renderTime(arrival, arrivalDate),
      renderAirport(arrival),
    ),
  ];
}

/** Renders `segments` in order under their dates, with the layovers between them. */
export function renderTimeline(
  source: DocumentSource,
  passengers: Passenger[],
  segments: Segment[],
): Html | null {
  const dates = segments.map(segment => formatFlightDate(segment.dep));
  const legs = listLegs(segments);
  const entries = legs.map(({ segment, layoverLabel }, index) => {
    const isDateShown = !layoverLabel || dates[index] !== dates[index - 1];
    const nextLayoverLabel = legs[index + 1]?.layoverLabel;
    return html`
      ${isDateShown && html`<p class="day">${dates[index]}</p>`}
      ${renderFlightSteps(source, passengers, segment)}
      ${nextLayoverLabel && renderStep('connection', null, nextLayoverLabel)}
    `;
  });
  return renderListSection(translateLabel('documents.labels.journey'), entries);
}
