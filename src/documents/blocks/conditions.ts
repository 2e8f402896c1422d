import { translateLabel } from '../../utils/translateLabel';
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
    translateLabel('documents.labels.conditions'),
    renderFacts(
      [
        [
          translateLabel('documents.labels.endorsement'),
          renderParagraph(endorsement),
        ],
        [
          translateLabel('documents.labels.fareRules'),
          renderParagraph(fareRules),
        ],
        [translateLabel('documents.labels.tourCode'), tourCode],
        [translateLabel('documents.labels.co2'), co2],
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
