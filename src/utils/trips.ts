import type { Segment } from '../services/api/types';
import { calculateGroundMinutes, formatDuration } from './flightTimes';
import { translateLabel } from './translateLabel';
import { formatList } from './travelLabels';

// IATA counts a stop of more than 24 hours as a stopover, which ends a journey.
const MAX_LAYOVER_MINUTES = 24 * 60;

export interface Leg {
  segment: Segment;
  /** The layover before `segment`; null when `segment` starts a journey. */
  layoverLabel: string | null;
}

interface Journey {
  origin: string;
  destination: string;
}

function getDepartureCity(segment: Segment): string {
  return segment.from_city ?? segment.from_iata;
}

function getArrivalCity(segment: Segment): string {
  return segment.to_city ?? segment.to_iata;
}

function formatLayover(arriving: Segment, departing: Segment): string | null {
  const city = getArrivalCity(arriving);
  const minutes = calculateGroundMinutes(arriving, departing);
  if (
    city !== getDepartureCity(departing) ||
    minutes === null ||
    minutes < 0 ||
    minutes > MAX_LAYOVER_MINUTES
  ) {
    return null;
  }
  const duration = formatDuration(minutes);
  return arriving.to_iata === departing.from_iata
    ? translateLabel('travel.layover', { duration, city })
    : translateLabel('travel.layoverWithAirportChange', {
        duration,
        city,
        arrivalAirport: arriving.to_iata,
        departureAirport: departing.from_iata,
      });
}

/** Pairs each of `segments` with the layover before it. The stay on a same-day return is no layover. */
export function listLegs(segments: Segment[]): Leg[] {
  const journeyCities = new Set<string>();
  return segments.map((segment, index) => {
    const previousSegment = segments[index - 1];
    const isReturning = journeyCities.has(getArrivalCity(segment));
    const layoverLabel =
      previousSegment && !isReturning
        ? formatLayover(previousSegment, segment)
        : null;
    if (layoverLabel === null) {
      journeyCities.clear();
    }
    journeyCities.add(getDepartureCity(segment));
    return { segment, layoverLabel };
  });
}

function listJourneys(segments: Segment[]): Journey[] {
  const journeys: Journey[] = [];
  for (const { segment, layoverLabel } of listLegs(segments)) {
    const connectingJourney = layoverLabel ? journeys.pop() : undefined;
    journeys.push({
      origin: connectingJourney?.origin ?? getDepartureCity(segment),
      destination: getArrivalCity(segment),
    });
  }
  return journeys;
}

/** Returns "Delhi to Mumbai", without connections and the way home; null without `segments`. */
export function formatTripTitle(segments: Segment[]): string | null {
  const journeys = listJourneys(segments);
  const origin = journeys[0]?.origin;
  if (!origin) {
    return null;
  }
  const destinations = new Set(
    journeys.flatMap(journey => [journey.origin, journey.destination]),
  );
  destinations.delete(origin);
  return destinations.size === 0
    ? origin
    : translateLabel('travel.tripTitle', {
        origin,
        destinations: formatList([...destinations]),
      });
}

/** Returns "One way", "Round trip" or "Multi-city"; null without `segments`. */
export function formatTripType(segments: Segment[]): string | null {
  const [outbound, inbound, ...laterJourneys] = listJourneys(segments);
  if (!outbound) {
    return null;
  }
  if (!inbound) {
    return translateLabel('travel.tripType.oneWay');
  }
  const isRoundTrip =
    laterJourneys.length === 0 &&
    inbound.origin === outbound.destination &&
    inbound.destination === outbound.origin;
  return translateLabel(
    isRoundTrip ? 'travel.tripType.roundTrip' : 'travel.tripType.multiCity',
  );
}
