import type { Passenger } from '../../services/api/types';
import { listFlownSegments } from '../../utils/passengerFlights';
import { translateLabel } from '../../utils/translateLabel';
import { renderConditions } from '../blocks/conditions';
import { renderFooter, renderHeader } from '../blocks/letterhead';
import { renderBooking, renderPassengerList } from '../blocks/passengers';
import { renderPriceSection } from '../blocks/prices';
import { renderTimeline } from '../blocks/timeline';
import type { HtmlContent } from '../html';
import { listVisibleFareGroups } from '../pricing';
import type { DocumentSource } from '../types';

export function renderItinerary(
  source: DocumentSource,
  passengers: Passenger[],
): HtmlContent {
  const ticketCount = passengers.length;
  const segments = listFlownSegments(source.ticket, passengers);
  const priceSection = renderPriceSection(
    source,
    listVisibleFareGroups(source, passengers),
    ticketCount,
    translateLabel('documents.labels.priceSummary'),
  );
  return [
    renderHeader(source, translateLabel('documents.titles.itinerary')),
    renderBooking(source, segments),
    renderTimeline(source, passengers, segments),
    renderPassengerList(
      source,
      passengers,
      translateLabel('documents.labels.travellers', { count: ticketCount }),
    ),
    renderConditions(source, priceSection),
    renderFooter(source),
  ];
}
