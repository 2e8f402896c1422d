import { fetchMe } from '../services/api/auth';
import { queryKeys } from '../services/api/queryKeys';
import { fetchSettings } from '../services/api/settings';
import { fetchTicket } from '../services/api/tickets';
import type { Me, SettingsValues, Ticket } from '../services/api/types';
import { useInvalidation } from './useInvalidation';
import { useMe } from './useMe';
import { useApiClient } from './useSession';

export class StaleSourceError extends Error {
  override readonly name = 'StaleSourceError';
}

interface CheckedSource {
  ticket: Ticket;
  settings: SettingsValues;
}

/** Leaves out `email_status`, which no document prints and each email changes. */
function serializeSource({ ticket, settings }: CheckedSource, me: Me): string {
  return JSON.stringify(
    [ticket, settings, me.agency, me.sub_agency],
    (key, value) => (key === 'email_status' ? undefined : value),
  );
}

/**
 * Returns the function to await before documents leave the phone, because a live update can be
 * late or lost. When the server's data differs from `source`, it reloads the queries and rejects
 * with a `StaleSourceError`.
 */
export function useSourceCheck(): (source: CheckedSource) => Promise<void> {
  const client = useApiClient();
  const me = useMe();
  const reloadSource = useInvalidation(
    queryKeys.tickets,
    queryKeys.settings,
    queryKeys.me,
  );

  return async source => {
    const ticketId = source.ticket.id;
    const [ticket, settings, currentMe] = await Promise.all([
      fetchTicket(client, ticketId),
      fetchSettings(client),
      fetchMe(client),
    ]);
    if (
      serializeSource({ ticket, settings }, currentMe) !==
      serializeSource(source, me)
    ) {
      await reloadSource();
      throw new StaleSourceError(
        `booking ${ticketId} or its agency's settings changed after loading`,
      );
    }
  };
}
