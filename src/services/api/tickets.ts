import type { ApiClient } from './client';
import { hasErrorCode } from './errors';
import type { Ticket, TicketSummary } from './types';

/** The server returns no more results than this. */
export const MAX_SEARCH_RESULT_COUNT = 50;

/** The name of the query parameter. */
export type SearchMode = 'pnr' | 'ticket' | 'name';

export interface SearchCriteria {
  mode: SearchMode;
  value: string;
}

export async function fetchTicketSummaries(
  client: ApiClient,
  pcc: string,
  date: string,
): Promise<TicketSummary[]> {
  const params = { pcc, date };
  return (await client.get<TicketSummary[]>('/tickets', { params })).data;
}

/** Returns an empty array when nothing matches. */
export async function searchTickets(
  client: ApiClient,
  { mode, value }: SearchCriteria,
): Promise<Ticket[]> {
  const params = { [mode]: value };
  try {
    return (await client.get<Ticket[]>('/tickets/search', { params })).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return [];
    }
    throw error;
  }
}

export async function fetchTicket(
  client: ApiClient,
  ticketId: string,
): Promise<Ticket> {
  return (await client.get<Ticket>(`/tickets/${ticketId}`)).data;
}
