import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '../services/api/queryKeys';
import {
  fetchTicket,
  fetchTicketSummaries,
  type SearchCriteria,
  searchTickets,
} from '../services/api/tickets';
import type { Ticket, TicketSummary } from '../services/api/types';
import { useInvalidation } from './useInvalidation';
import { useApiClient } from './useSession';

/** Loads nothing while `pcc` is null. */
export function useTicketSummaries(
  pcc: string | null,
  date: string,
): UseQueryResult<TicketSummary[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...queryKeys.tickets, 'list', pcc, date],
    queryFn: pcc ? () => fetchTicketSummaries(client, pcc, date) : skipToken,
  });
}

/** Loads nothing while `criteria` is null. */
export function useTicketSearch(
  criteria: SearchCriteria | null,
): UseQueryResult<Ticket[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...queryKeys.tickets, 'search', criteria],
    queryFn: criteria ? () => searchTickets(client, criteria) : skipToken,
    // An earlier result must not decide which booking a new search opens.
    gcTime: 0,
  });
}

export function useTicket(ticketId: string): UseQueryResult<Ticket> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...queryKeys.tickets, 'detail', ticketId],
    queryFn: () => fetchTicket(client, ticketId),
  });
}

/** Returns the function that reloads every list, booking and email history on screen. */
export function useTicketInvalidation(): () => Promise<void> {
  return useInvalidation(queryKeys.tickets);
}
