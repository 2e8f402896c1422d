import { i18n } from '../i18n';
import type { DocumentFormat, Passenger, Ticket } from '../services/api/types';
import { listIssuedPassengers } from '../utils/passengerFlights';
import { formatPassengerName } from '../utils/passengerNames';
import { applyDgcaRules } from './dgcaRules';
import { buildBookingFileName, buildPassengerFileName } from './fileNames';
import { renderAllInOne } from './formats/allInOne';
import { renderDgca } from './formats/dgca';
import { renderItinerary } from './formats/itinerary';
import { renderSeparate } from './formats/separate';
import { html, type Html, type HtmlContent } from './html';
import { renderHtmlDocument } from './htmlDocument';
import { listVisibleFareGroups } from './pricing';
import { PRINT_STYLES, buildPreviewStyles } from './styles/media';
import type { DocumentSource, PriceSource, TicketDocument } from './types';

export const DOCUMENT_FORMATS: DocumentFormat[] = [
  'separate',
  'all_in_one',
  'itinerary',
  'dgca',
];

export interface DocumentSelection {
  format: DocumentFormat;
  /** Every issued ticket when omitted. A ticket that is not issued is never printed. */
  ticketNumbers?: readonly string[];
}

/** Content that starts on a new page and can continue on further pages. */
interface Sheet {
  passenger: Passenger | null;
  content: HtmlContent;
}

function selectPassengers(
  ticket: Ticket,
  { ticketNumbers }: DocumentSelection,
): Passenger[] {
  return listIssuedPassengers(ticket).filter(
    passenger => ticketNumbers?.includes(passenger.ticket_number) ?? true,
  );
}

function applyFormatRules<Source extends PriceSource>(
  source: Source,
  { format }: DocumentSelection,
): Source {
  return format === 'dgca' ? applyDgcaRules(source) : source;
}

function renderSheets(
  originalSource: DocumentSource,
  selection: DocumentSelection,
): Sheet[] {
  const { format } = selection;
  const source = applyFormatRules(originalSource, selection);
  const passengers = selectPassengers(source.ticket, selection);
  if (passengers.length === 0) {
    return [];
  }
  if (format === 'separate' || format === 'dgca') {
    const render = format === 'separate' ? renderSeparate : renderDgca;
    return passengers.map(passenger => ({
      passenger,
      content: render(source, passenger),
    }));
  }
  const render = format === 'all_in_one' ? renderAllInOne : renderItinerary;
  return [{ passenger: null, content: render(source, passengers) }];
}

function renderSheetElement({ content }: Sheet): Html {
  return html`<article class="sheet">${content}</article>`;
}

/** Returns one document per passenger for `separate`, else one; none when nobody is selected. */
export function buildDocuments(
  source: DocumentSource,
  selection: DocumentSelection,
): TicketDocument[] {
  const { ticket } = source;
  const { format } = selection;
  const passengers = selectPassengers(ticket, selection);

  function buildDocument(
    fileName: string,
    documentPassengers: Passenger[],
  ): TicketDocument {
    const ticketNumbers = documentPassengers.map(
      passenger => passenger.ticket_number,
    );
    const sheets = renderSheets(source, { format, ticketNumbers });
    const body = sheets.map(renderSheetElement);
    return {
      html: renderHtmlDocument(source, format, PRINT_STYLES, body),
      fileName,
      ticketNumbers,
    };
  }

  if (format === 'separate') {
    return passengers.map(passenger =>
      buildDocument(buildPassengerFileName(ticket, passenger), [passenger]),
    );
  }
  return passengers.length === 0
    ? []
    : [buildDocument(buildBookingFileName(ticket, format), passengers)];
}

/** Returns one HTML document that shows every selected sheet as paper on a backdrop. */
export function buildPreviewHtml(
  source: DocumentSource,
  selection: DocumentSelection,
  colorScheme: 'light' | 'dark',
): string {
  const sheets = renderSheets(source, selection);
  const body = sheets.map((sheet, index) => {
    const caption = sheet.passenger
      ? i18n.t('documents.captions.ticket', {
          position: index + 1,
          count: sheets.length,
          name: formatPassengerName(sheet.passenger.name),
        })
      : i18n.t('documents.captions.booking', {
          count: selectPassengers(source.ticket, selection).length,
        });
    return html`<p class="caption">${caption}</p>
      ${renderSheetElement(sheet)}`;
  });
  return renderHtmlDocument(
    source,
    selection.format,
    buildPreviewStyles(colorScheme),
    body,
  );
}

/** Returns the fare's currency when the agency's fixed service fee is left off it, else null. */
export function findCurrencyWithoutMarkup(
  originalSource: PriceSource,
  selection: DocumentSelection,
): string | null {
  const source = applyFormatRules(originalSource, selection);
  const passengers = selectPassengers(source.ticket, selection);
  const group = listVisibleFareGroups(source, passengers).find(
    ({ isMarkupOmitted }) => isMarkupOmitted,
  );
  return group?.fare.currency ?? null;
}

/** Tells whether the DGCA format prints amounts that the other formats hide or combine. */
export function hasHiddenAmounts({ ticket, settings }: PriceSource): boolean {
  const { show_fare, show_tax, show_gst, show_ob_fees } = settings.toggles;
  return (
    !(show_fare && show_tax && show_gst && show_ob_fees) ||
    ticket.passengers.some(passenger => passenger.override?.hide_fare)
  );
}
