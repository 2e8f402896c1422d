/** Reads and arranges server data without going through the screens. */
import type { AxiosInstance } from 'axios';

import type {
  AgencySettings,
  CreatedImportKey,
  Ticket,
} from '../../src/services/api/types';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the seeded agencies' date, `dayOffset` days from now, as `2027-01-22`. */
export function getToday(dayOffset = 0): string {
  return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('sv-SE', {
    timeZone: 'Asia/Kolkata',
  });
}

/** Returns a ticket in the JSON import format that the seed does not contain. */
export function buildSourceTicket(
  overrides: Record<string, unknown> = {},
): Record<string, unknown> {
  return {
    pnr: 'ZZ11ZZ',
    pcc: 'DEL1A2B',
    issue_date: getToday(),
    passengers: [
      {
        index: 0,
        name: 'KAPOOR/NEHA MS',
        type: 'ADT',
        ticket_number: '0989900000001',
      },
    ],
    segments: [
      {
        carrier: 'AI',
        flight_no: '2993',
        from_iata: 'DEL',
        to_iata: 'BOM',
        dep: `${getToday(7)}T08:15`,
        arr: `${getToday(7)}T10:35`,
      },
    ],
    fare: {
      currency: 'INR',
      base: 4200,
      taxes: [{ code: 'YQ', amount: 500 }],
      gst: 210,
      total: 4910,
    },
    ...overrides,
  };
}

/** Returns the newest Ticket with this PNR. */
export async function findTicket(
  api: AxiosInstance,
  pnr: string,
): Promise<Ticket> {
  const response = await api.get<[Ticket, ...Ticket[]]>('/tickets/search', {
    params: { pnr },
  });
  return response.data[0];
}

export async function updateSettings(
  api: AxiosInstance,
  applyChanges: (settings: AgencySettings) => AgencySettings,
): Promise<void> {
  const response = await api.get<AgencySettings>('/settings');
  await api.put('/settings', applyChanges(response.data));
}

/** Imports `tickets` with a temporary import key. `api` must be an administrator's client. */
export async function importTickets(
  api: AxiosInstance,
  tickets: object[],
): Promise<void> {
  const { data: importKey } = await api.post<CreatedImportKey>('/import-keys', {
    label: 'Test',
  });
  await api.post('/imports', tickets, {
    params: { file_name: 'tickets.json' },
    headers: { Authorization: `Bearer ${importKey.key}` },
  });
  await api.delete(`/import-keys/${importKey.id}`);
}
