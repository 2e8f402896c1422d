import type { Passenger, Ticket } from '../../services/api/types';
import { translateLabel } from '../../utils/translateLabel';
import { renderConditions } from '../blocks/conditions';
import { renderFlightCards } from '../blocks/flightCards';
import { renderSection } from '../blocks/layout';
import { renderFooter, renderHeader } from '../blocks/letterhead';
import { renderPassenger } from '../blocks/passengers';
import { renderPriceSection } from '../blocks/prices';
import { html, type Html, type HtmlContent } from '../html';
import { listVisibleFareGroups } from '../pricing';
import type { DocumentSource } from '../types';

function renderNotices(ticket: Ticket): Html | null {
  const fareRulesNotice =
    ticket.fare_rules && translateLabel('documents.dgcaNotices.fareRules');
  return renderSection(
    translateLabel('documents.labels.notices'),
    html`<ul class="notices">
      <li>
        ${fareRulesNotice} ${translateLabel('documents.dgcaNotices.refund')}
      </li>
      <li>${translateLabel('documents.dgcaNotices.statutoryRefund')}</li>
      <li><b>${translateLabel('documents.dgcaNotices.rights')}</b></li>
      <li>
        <b>${translateLabel('documents.dgcaNotices.identityAndHandBag')}</b>
      </li>
      <li>${translateLabel('documents.dgcaNotices.carriage')}</li>
      <li>${translateLabel('documents.dgcaNotices.taxInvoice')}</li>
    </ul>`,
  );
}

/** `source` must come from `applyDgcaRules`. */
export function renderDgca(
  source: DocumentSource,
  passenger: Passenger,
): HtmlContent {
  const groups = listVisibleFareGroups(source, [passenger]);
  return [
    renderHeader(
      source,
      translateLabel('documents.titles.receipt'),
      source.branding.gstNumber,
    ),
    renderPassenger(source, passenger),
    renderFlightCards(source, [passenger]),
    renderConditions(source, renderPriceSection(source, groups, 1)),
    renderNotices(source.ticket),
    // One PDF holds every passenger, so the footer says whose ticket a second page continues.
    renderFooter(
      source,
      `${passenger.name} · ${translateLabel('documents.dgcaNotice')}`,
    ),
  ];
}
