import type { Passenger } from '../../services/api/types';
import { renderConditions } from '../blocks/conditions';
import { renderFlightCards } from '../blocks/flightCards';
import {
  formatTicketTitle,
  renderFooter,
  renderHeader,
} from '../blocks/letterhead';
import { renderPassenger } from '../blocks/passengers';
import { renderPriceSection } from '../blocks/prices';
import type { HtmlContent } from '../html';
import { listVisibleFareGroups } from '../pricing';
import type { DocumentSource } from '../types';

export function renderSeparate(
  source: DocumentSource,
  passenger: Passenger,
): HtmlContent {
  const groups = listVisibleFareGroups(source, [passenger]);
  return [
    renderHeader(source, formatTicketTitle(groups.length > 0)),
    renderPassenger(source, passenger),
    renderFlightCards(source, [passenger]),
    renderConditions(source, renderPriceSection(source, groups, 1)),
    renderFooter(source),
  ];
}
