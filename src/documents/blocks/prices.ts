import { i18n } from '../../i18n';
import { formatAmount, formatMoney } from '../../utils/money';
import { html, type Html } from '../html';
import { formatPriceLineLabel, formatSharedTotalLabel } from '../priceLabels';
import { calculatePrice, hasSharedFare, type FareGroup } from '../pricing';
import type { DocumentSource } from '../types';
import { renderListSection, renderSection } from './layout';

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
    return i18n.t('documents.price.total');
  }
  return groups.length === ticketCount
    ? i18n.t('documents.price.totalForAllTickets', { ticketCount })
    : i18n.t('documents.price.totalForSomeTickets', {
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
  title: string = i18n.t('documents.labels.fare'),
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
    <h3>${group.passengers.map(passenger => passenger.name)}</h3>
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
  // Four cards make two even rows.
  const columnCount = groups.length === 4 ? 2 : Math.min(groups.length, 3);
  const rows: Html[] = [];
  for (let index = 0; index < groups.length; index += columnCount) {
    const cards = groups
      .slice(index, index + columnCount)
      .map(group => renderFareCard(source, group));
    const isLastRow = index + columnCount >= groups.length;
    rows.push(
      html`<div class="fare-cards" style="--columns: ${String(columnCount)}">
          ${cards}
        </div>
        ${isLastRow && grandTotal}`,
    );
  }
  return renderListSection(
    `${i18n.t('documents.labels.fares')} (${currency})`,
    rows,
  );
}
