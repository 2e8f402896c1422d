import { i18n } from '../../i18n';
import { formatCo2 } from '../../utils/travelLabels';
import { html, type Html, type HtmlContent } from '../html';
import type { DocumentSource } from '../types';
import { renderFacts, renderParagraph, renderSection } from './layout';

// Longer conditions take the full width, where a column would run far below the price.
const MAX_COLUMN_TEXT_LENGTH = 600;

function selectConditions({ ticket, settings }: DocumentSource) {
  const { toggles } = settings;
  return {
    endorsement: toggles.show_endorsement ? ticket.endorsement : null,
    fareRules: toggles.show_fare_rules ? ticket.fare_rules : null,
    tourCode: toggles.show_tour_code
      ? (ticket.tour_code ?? settings.tour_code)
      : null,
    co2:
      toggles.show_co2 && ticket.co2_kg !== null
        ? formatCo2(ticket.co2_kg)
        : null,
  };
}

/** Renders the ticket's conditions, beside `priceSection` when both fit in a column. */
export function renderConditions(
  source: DocumentSource,
  priceSection: Html | null = null,
): HtmlContent {
  const { endorsement, fareRules, tourCode, co2 } = selectConditions(source);
  const conditionsSection = renderSection(
    i18n.t('documents.labels.conditions'),
    renderFacts(
      [
        [i18n.t('documents.labels.endorsement'), renderParagraph(endorsement)],
        [i18n.t('documents.labels.fareRules'), renderParagraph(fareRules)],
        [i18n.t('documents.labels.tourCode'), tourCode],
        [i18n.t('documents.labels.co2'), co2],
      ],
      'conditions',
    ),
  );
  const textLength = (endorsement ?? '').length + (fareRules ?? '').length;
  if (
    conditionsSection &&
    priceSection &&
    textLength <= MAX_COLUMN_TEXT_LENGTH
  ) {
    return html`<div class="columns block">
      ${conditionsSection}${priceSection}
    </div>`;
  }
  return [priceSection, conditionsSection];
}

export function renderTerms({ settings }: DocumentSource): Html | null {
  const terms = renderParagraph(settings.texts.terms_text);
  return renderSection(
    i18n.t('documents.labels.terms'),
    terms && html`<p class="small-print">${terms}</p>`,
  );
}
