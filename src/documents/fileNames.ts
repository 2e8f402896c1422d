import type { DocumentFormat, Passenger, Ticket } from '../services/api/types';
import { parseTicketedName } from '../utils/passengerNames';
import { convertToAscii } from './ascii';

const MAX_NAME_LENGTH = 60;

const FORMAT_SUFFIXES = {
  all_in_one: 'E-TICKET',
  itinerary: 'ITINERARY',
  dgca: 'E-TICKET-RECEIPT',
};

function buildNameSlug(passenger: Passenger): string {
  const { surname, givenName } = parseTicketedName(passenger.name);
  return convertToAscii(`${surname} ${givenName}`)
    .toUpperCase()
    .replace(/'/g, '')
    .replace(/[^A-Z0-9]+/g, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .trimEnd()
    .replace(/ /g, '-');
}

/** Returns "AB12CD-RAO-ASHA.pdf". The ticket number is added when the name does not identify it. */
export function buildPassengerFileName(
  ticket: Ticket,
  passenger: Passenger,
): string {
  const slug = buildNameSlug(passenger);
  const isAmbiguous =
    slug === '' ||
    ticket.passengers.some(
      other =>
        other !== passenger &&
        other.status === 'issued' &&
        buildNameSlug(other) === slug,
    );
  const parts = [ticket.pnr, slug, isAmbiguous && passenger.ticket_number];
  return `${parts.filter(Boolean).join('-')}.pdf`;
}

/** Returns "AB12CD-ITINERARY.pdf". */
export function buildBookingFileName(
  ticket: Ticket,
  format: Exclude<DocumentFormat, 'separate'>,
): string {
  return `${ticket.pnr}-${FORMAT_SUFFIXES[format]}.pdf`;
}
