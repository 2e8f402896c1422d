import type { Passenger } from '../../services/api/types';
import { listFlownSegments } from '../../utils/passengerFlights';
import { translateLabel } from '../../utils/translateLabel';
import { renderConditions } from '../blocks/conditions';
import { renderFlightCards } from '../blocks/flightCards';
import {
  formatTicketTitle,
  renderFooter,
  renderHeader,
} from '../blocks/letterhead';
import { renderBooking, renderPassengerList } from '../blocks/passengers';
import { renderFareCards, renderPriceSection } from '../blocks/prices';
import type { HtmlContent } from '../html';
import { hasSharedFare, listVisibleFareGroups } from '../pricing';
import type { DocumentSource } from '../types';

export function renderAllInOne(
  source: DocumentSource,
  passengers: Passenger[],
): HtmlContent {
  const { ticket } = source;
  const ticketCount = passengers.length;
  const groups = listVisibleFareGroups(source, passengers);
  const hasOneFare = ticketCount === 1 || hasSharedFare(ticket);
  return [
    renderHeader(source, formatTicketTitle(groups.length > 0)),
    renderBooking(source, listFlownSegments(ticket, passengers)),
    renderPassengerList(
      source,
      passengers,
      translateLabel('documents.labels.passengers', { count: ticketCount }),
    ),
    renderFlightCards(source, passengers),
    hasOneFare
      ? renderConditions(
          source,
          renderPriceSection(source, groups, ticketCount),
        )
      : [
          renderFareCards(source, groups, ticketCount),
          renderConditions(source),
        ],
    renderFooter(source),
  ];
}
