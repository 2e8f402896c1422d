import { i18n } from '../i18n';
import type { Passenger, Segment, Ticket } from '../services/api/types';
import {
  formatDayMarker,
  formatFlightDate,
  formatFlightTime,
} from '../utils/flightTimes';
import {
  listFlownSegments,
  listIssuedPassengers,
  listSegmentPassengers,
} from '../utils/passengerFlights';
import { formatPassengerName } from '../utils/passengerNames';
import { formatTicketNumber } from '../utils/ticketNumbers';
import {
  describeSegmentStatus,
  formatFlightNumber,
  formatList,
  formatTerminal,
} from '../utils/travelLabels';
import { formatTripTitle, listLegs } from '../utils/trips';

function joinParts(
  parts: (string | null | false)[],
  separator: string,
): string {
  return parts.filter(Boolean).join(separator);
}

function formatEndpoint(
  time: string | null,
  city: string | null,
  code: string,
  terminal: string | null,
): string {
  const airport = joinParts([time, city ? `${city} (${code})` : code], ' ');
  return joinParts([airport, terminal && formatTerminal(terminal)], ', ');
}

function formatFlight(segment: Segment): string {
  const { dep, arr, airline_pnr: pnr } = segment;
  const flight = joinParts(
    [segment.carrier_name, formatFlightNumber(segment)],
    ' ',
  );
  const status = segment.status ? describeSegmentStatus(segment.status) : null;
  const statusLabel = status && status.tone !== 'success' && status.label;
  const arrivalTime =
    arr && joinParts([formatFlightTime(arr), formatDayMarker(segment)], ' ');
  return joinParts(
    [
      joinParts([formatFlightDate(dep), flight, statusLabel], ' · '),
      formatEndpoint(
        dep && formatFlightTime(dep),
        segment.from_city,
        segment.from_iata,
        segment.from_terminal,
      ),
      formatEndpoint(
        arrivalTime,
        segment.to_city,
        segment.to_iata,
        segment.to_terminal,
      ),
      pnr && i18n.t('documents.summary.airlineReference', { pnr }),
    ],
    '\n',
  );
}

/** Names who flies `segment`; null when all of `passengers` do. */
function formatFlyingPassengers(
  ticket: Ticket,
  passengers: Passenger[],
  segment: Segment,
): string | null {
  const names = listSegmentPassengers(ticket, passengers, segment).map(
    passenger => formatPassengerName(passenger.name),
  );
  return names.length < passengers.length
    ? i18n.t('documents.summary.onlyFor', { names: formatList(names) })
    : null;
}

/** Returns the issued tickets and their flights as plain text without prices. */
export function buildTripSummary(ticket: Ticket, senderName: string): string {
  const passengers = listIssuedPassengers(ticket);
  const segments = listFlownSegments(ticket, passengers);
  const heading = [
    formatTripTitle(segments),
    i18n.t('documents.summary.reference', { pnr: ticket.pnr }),
  ];
  const tickets = passengers.map(passenger =>
    i18n.t('documents.summary.ticket', {
      name: formatPassengerName(passenger.name),
      ticketNumber: formatTicketNumber(passenger.ticket_number),
    }),
  );
  const flights = listLegs(segments).flatMap(({ segment, layoverLabel }) => [
    [layoverLabel],
    [
      formatFlight(segment),
      formatFlyingPassengers(ticket, passengers, segment),
    ],
  ]);
  const closing = [
    segments.length > 0 && i18n.t('documents.summary.localTimes'),
    senderName,
  ];
  return joinParts(
    [heading, tickets, ...flights, closing].map(lines =>
      joinParts(lines, '\n'),
    ),
    '\n\n',
  );
}
