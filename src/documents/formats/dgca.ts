import { i18n } from '../../i18n';
import type { Passenger, Ticket } from '../../services/api/types';
import { renderConditions, renderTerms } from '../blocks/conditions';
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
    ticket.fare_rules && i18n.t('documents.dgcaNotices.fareRules');
  return renderSection(
    i18n.t('documents.labels.notices'),
    html`<ul class="small-print">
      <li>${fareRulesNotice} ${i18n.t('documents.dgcaNotices.refund')}</li>
      <li>${i18n.t('documents.dgcaNotices.statutoryRefund')}</li>
      <li><b>${i18n.t('documents.dgcaNotices.rights')}</b></li>
      <li><b>${i18n.t('documents.dgcaNotices.identityAndHandBag')}</b></li>
      <li>${i18n.t('documents.dgcaNotices.carriage')}</li>
      <li>${i18n.t('documents.dgcaNotices.taxInvoice')}</li>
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
      i18n.t('documents.titles.receipt'),
      source.branding.gstNumber,
    ),
    renderPassenger(source, passenger),
    renderFlightCards(source, [passenger]),
    renderConditions(source, renderPriceSection(source, groups, 1)),
    renderNotices(source.ticket),
    renderTerms(source),
    renderFooter(source, i18n.t('documents.dgcaNotice')),
  ];
}
