import type { Passenger, Segment } from '../../services/api/types';
import { formatTicketNumber } from '../../utils/ticketNumbers';
import { translateLabel } from '../../utils/translateLabel';
import { formatPassengerType } from '../../utils/travelLabels';
import { formatTripTitle, formatTripType } from '../../utils/trips';
import { buildBarcodePayload } from '../barcodes';
import { html, type Html } from '../html';
import type { DocumentSource } from '../types';
import {
  renderFacts,
  renderListSection,
  renderPassengerName,
  type Fact,
} from './layout';

function renderReference(reference: string): Html {
  return html`<span class="reference">${reference}</span>`;
}

function buildBookingFact({ ticket }: DocumentSource): Fact {
  return [
    translateLabel('documents.labels.bookingReference'),
    renderReference(ticket.pnr),
  ];
}

function listTicketFacts(
  { settings }: DocumentSource,
  passenger: Passenger,
): Fact[] {
  const replacedNumber = passenger.replaces_ticket_number;
  return [
    [
      translateLabel('documents.labels.ticketNumber'),
      renderReference(formatTicketNumber(passenger.ticket_number)),
    ],
    [
      translateLabel('documents.labels.conjunctionTickets'),
      passenger.conjunction_ticket_numbers.map(formatTicketNumber).join(', '),
    ],
    [
      translateLabel('documents.labels.replacedTicket'),
      replacedNumber && formatTicketNumber(replacedNumber),
    ],
    [
      translateLabel('documents.labels.email'),
      settings.toggles.show_passenger_contact && passenger.email,
    ],
  ];
}

function renderBarcode(
  { ticket, barcodes }: DocumentSource,
  passenger: Passenger,
): Html {
  const label = translateLabel('documents.labels.barcode');
  return html`<div class="barcode" role="img" aria-label="${label}">
    ${barcodes.getSvg(buildBarcodePayload(ticket, passenger))}
  </div>`;
}

function renderPassengerContent(
  source: DocumentSource,
  passenger: Passenger,
  facts: Fact[],
): Html {
  const note = passenger.override?.note;
  return html`<div class="passenger-row">
      <div class="passenger-details">
        <p>
          <span class="passenger-name">${renderPassengerName(passenger)}</span>
          <span class="muted nowrap"
            >${formatPassengerType(passenger.type)}</span
          >
        </p>
        ${renderFacts(facts)}
      </div>
      ${source.settings.toggles.show_barcode && renderBarcode(source, passenger)}
    </div>
    ${note && html`<p class="note"><b>${translateLabel('documents.labels.note')}</b> ${note}</p>`}`;
}

/** Renders the holder of a one-passenger sheet, with the booking reference. */
export function renderPassenger(
  source: DocumentSource,
  passenger: Passenger,
): Html {
  const facts = [
    buildBookingFact(source),
    ...listTicketFacts(source, passenger),
  ];
  return html`<div class="passenger block">
    <p class="label">${translateLabel('documents.labels.passenger')}</p>
    ${renderPassengerContent(source, passenger, facts)}
  </div>`;
}

export function renderPassengerList(
  source: DocumentSource,
  passengers: Passenger[],
  title: string,
): Html | null {
  const items = passengers.map(
    passenger =>
      html`<div class="passenger listed">
        ${renderPassengerContent(source, passenger, listTicketFacts(source, passenger))}
      </div>`,
  );
  return renderListSection(title, items);
}

/** Renders the trip's title and the booking reference of a combined document. */
export function renderBooking(
  source: DocumentSource,
  segments: Segment[],
): Html {
  return html`<div class="booking block">
    <div>
      <p class="trip-title">${formatTripTitle(segments)}</p>
      <p class="muted">${formatTripType(segments)}</p>
    </div>
    ${renderFacts([buildBookingFact(source)])}
  </div>`;
}
