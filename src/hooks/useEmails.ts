import {
  queryOptions,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { ApiClient } from '../services/api/client';
import {
  type EmailFields,
  fetchEmail,
  fetchEmailHistory,
  sendEmail,
} from '../services/api/emails';
import { queryKeys } from '../services/api/queryKeys';
import type { EmailLog } from '../services/api/types';
import { type PdfRequest, useDeviceServices } from '../services/device';
import { runWithPdfs } from '../services/device/temporaryPdfs';
import { useApiClient } from './useSession';
import { useTicketInvalidation } from './useTickets';

const POLL_INTERVAL_MS = 1000;

/** Holds no passenger data, so it can stay on screen offline. */
export type EmailOutcome = Pick<EmailLog, 'id' | 'status' | 'error'>;

export type SendEmail = (
  fields: EmailFields,
  documents: readonly PdfRequest[],
) => Promise<EmailLog>;

function createIdempotencyKey(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

/**
 * Returns the function that prints `documents` and submits them. An email keeps its idempotency
 * key until the server has acknowledged it, so repeating it after a timeout cannot send it twice.
 */
export function useSendEmail(): SendEmail {
  const client = useApiClient();
  const { pdfCreator } = useDeviceServices();
  const invalidateTickets = useTicketInvalidation();
  const [unacknowledgedKeys] = useState(() => new Map<string, string>());

  return async (fields, documents) => {
    const fingerprint = JSON.stringify(fields);
    const key = unacknowledgedKeys.get(fingerprint) ?? createIdempotencyKey();
    unacknowledgedKeys.set(fingerprint, key);
    const email = await runWithPdfs(pdfCreator, documents, pdfs =>
      sendEmail(client, fields, pdfs, key),
    );
    unacknowledgedKeys.delete(fingerprint);
    invalidateTickets();
    return email;
  };
}

function getOutcomeQueryOptions(client: ApiClient, emailId: string) {
  return queryOptions({
    queryKey: [...queryKeys.emailOutcomes, emailId],
    queryFn: async (): Promise<EmailOutcome> => {
      const { id, status, error } = await fetchEmail(client, emailId);
      return { id, status, error };
    },
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'queued') === 'queued' && POLL_INTERVAL_MS,
  });
}

/** Polls each of `emailIds` until it is sent or has failed. Returns the states known so far. */
export function useEmailOutcomes(emailIds: string[]): EmailOutcome[] {
  const client = useApiClient();
  return useQueries({
    queries: emailIds.map(emailId => getOutcomeQueryOptions(client, emailId)),
  }).flatMap(query => query.data ?? []);
}

export function useEmailHistory(ticketId: string): UseQueryResult<EmailLog[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...queryKeys.tickets, 'emails', ticketId],
    queryFn: () => fetchEmailHistory(client, ticketId),
    refetchInterval: ({ state }) =>
      state.data?.some(email => email.status === 'queued')
        ? POLL_INTERVAL_MS
        : false,
  });
}
