import { formatAmount, formatMoney } from '../../utils/money';
import { translateLabel } from '../../utils/translateLabel';
import { html, type Html } from '../html';
import { formatPriceLineLabel, formatSharedTotalLabel } from '../priceLabels';
import { calculatePrice, hasSharedFare, type FareGroup } from '../pricing';
import type { DocumentSource } from '../types';
import {
  renderListSection,
  renderPassengerName,
  renderSection,
} from './layout';

const CARDS_PER_ROW = 2;

// The server refuses a booking whose issued fares are in different currencies.
function getCurrency(groups: FareGroup[]): string {
  return groups[0]?.fare.currency ?? '';
}

/** `ticketCount` is the number of tickets on the document, with or without a visible fare. */
function formatTotalLabel(
  { ticket }: DocumentSource,
  groups: FareGroup[],
  ticketCount: number,
): string {
  if (hasSharedFare(ticket)) {
    return formatSharedTotalLabel(ticket);
  }
  if (ticketCount === 1) {
    return translateLabel('documents.price.total');
  }
  return groups.length === ticketCount
    ? translateLabel('documents.price.totalForAllTickets', { ticketCount })
    : translateLabel('documents.price.totalForSomeTickets', {
        shownCount: groups.length,
        ticketCount,
      });
}

function renderPriceTable(
  source: DocumentSource,
  groups: FareGroup[],
  ticketCount: number,
): Html {
  const { settings } = source;
  const currency = getCurrency(groups);
  const passengers = groups.flatMap(group => group.passengers);
  const { lines, total } = calculatePrice(groups, settings.toggles);
  const rows = lines.map(
    line =>
      html`<tr>
        <th scope="row">${formatPriceLineLabel(line, passengers, settings)}</th>
        <td>${formatAmount(line.amount, currency)}</td>
      </tr>`,
  );
  return html`<table class="price">
    <tbody>
      ${rows}
    </tbody>
    <tfoot>
      <tr>
        <th scope="row">${formatTotalLabel(source, groups, ticketCount)}</th>
        <td>${formatMoney(total, currency)}</td>
      </tr>
    </tfoot>
  </table>`;
}

/** Renders the sum of `groups` as one table; null when no fare is visible. */
export function renderPriceSection(
  source: DocumentSource,
  groups: FareGroup[],
  ticketCount: number,
  title: string = translateLabel('documents.labels.fare'),
): Html | null {
  if (groups.length === 0) {
    return null;
  }
  return renderSection(
    `${title} (${getCurrency(groups)})`,
    renderPriceTable(source, groups, ticketCount),
  );
}

function renderFareCard(source: DocumentSource, group: FareGroup): Html {
  return html`<div class="fare-card">
    <h3>${group.passengers.map(renderPassengerName)}</h3>
    ${renderPriceTable(source, [group], 1)}
  </div>`;
}

/** Renders a card for each passenger's fare, then their total. */
export function renderFareCards(
  source: DocumentSource,
  groups: FareGroup[],
  ticketCount: number,
): Html | null {
  const currency = getCurrency(groups);
  const { total } = calculatePrice(groups, source.settings.toggles);
  const grandTotal = html`<p class="grand-total">
    <span>${formatTotalLabel(source, groups, ticketCount)}</span>
    <span>${formatMoney(total, currency)}</span>
  </p>`;
  const rows: Html[] = [];
  for (let index = 0; index < groups.length; index += CARDS_PER_ROW) {
    const cards = groups
      .slice(index, index + CARDS_PER_ROW)
      .map(group => renderFareCard(source, group));
    const isLastRow = index + CARDS_PER_ROW >= groups.length;
    rows.push(
      html`<div class="fare-cards">${cards}</div>
        ${isLastRow && grandTotal}`,
    );
  }
  return renderListSection(
    `${translateLabel('documents.labels.fares')} (${currency})`,
    rows,
  );
}
