import type { EmailLog, Ticket } from '../../src/services/api/types';
import {
  buildFare,
  buildPassenger,
  buildSettings,
  buildTicket,
  buildTicketSummary,
} from '../fixtures/builders';
import type { Responders } from './routes';

export function buildEmailLog(overrides: Partial<EmailLog> = {}): EmailLog {
  return {
    id: 'email-1',
    user_id: 'user-priya',
    user_name: 'Priya Nair',
    ticket_id: 'ticket-1',
    pnr: 'AB12CD',
    ticket_numbers: ['0981234567890'],
    recipient: 'asha@mail.example',
    format: 'separate',
    status: 'sent',
    error: null,
    created_at: '2027-01-10T04:35:00Z',
    created_at_local: '2027-01-10T10:05',
    ...overrides,
  };
}

/** Asha, who has an email address, and Kabir, with a fare of INR 4,910.00 each. */
export function buildFamilyTicket(
  kabirOverrides: Partial<Ticket['passengers'][number]> = {},
): Ticket {
  return buildTicket({
    passengers: [
      buildPassenger({ email: 'asha@mail.example', fare: buildFare() }),
      buildPassenger({
        index: 1,
        name: 'RAO/KABIR MSTR',
        type: 'CHD',
        fare: buildFare(),
        ...kabirOverrides,
      }),
    ],
  });
}

/** Lists `ticket` as today's only booking, and accepts and sends every email. */
export function buildTicketResponders(
  ticket: Ticket = buildTicket(),
): Responders {
  let emailCount = 0;
  return {
    'GET /tickets': [buildTicketSummary()],
    'GET /tickets/{ticket_id}': ticket,
    'GET /tickets/search': [ticket],
    'GET /settings': buildSettings(),
    'GET /email': [],
    'POST /email': () => {
      emailCount += 1;
      return buildEmailLog({ id: `email-${emailCount}`, status: 'queued' });
    },
    'GET /email/{email_id}': ({ path }) =>
      buildEmailLog({ id: path.replace('/email/', '') }),
  };
}
