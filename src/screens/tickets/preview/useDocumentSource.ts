import { useMemo, useState } from 'react';

import { createBarcodeCache, type DocumentSource } from '../../../documents';
import { useBranding } from '../../../hooks/useBranding';
import { useMe } from '../../../hooks/useMe';
import { useSettings } from '../../../hooks/useSettings';
import { useTicket } from '../../../hooks/useTickets';

export interface DocumentSourceState {
  /** Undefined until the booking, settings and images are all loaded, and after any of them fails. */
  source: DocumentSource | undefined;
  error: Error | null;
  retry: () => void;
}

export function useDocumentSource(ticketId: string): DocumentSourceState {
  const agencyCurrency = useMe().agency.currency;
  const ticketQuery = useTicket(ticketId);
  const settingsQuery = useSettings();
  const brandingQuery = useBranding(settingsQuery.data);
  const [barcodes] = useState(createBarcodeCache);
  const queries = [ticketQuery, settingsQuery, brandingQuery];
  const error = queries.find(query => query.isError)?.error ?? null;

  // Cached data that is being refetched when the screen opens may hold an outdated price.
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !queries.some(query => query.isFetching)) {
    setHasSettled(true);
  }

  const ticket = ticketQuery.data;
  const settings = settingsQuery.data;
  const branding = brandingQuery.data;
  const source = useMemo(
    () =>
      ticket &&
      settings &&
      branding && { ticket, settings, agencyCurrency, branding, barcodes },
    [ticket, settings, agencyCurrency, branding, barcodes],
  );

  return {
    source: hasSettled && !error ? source : undefined,
    error,
    retry: () =>
      queries.filter(query => query.isError).forEach(query => query.refetch()),
  };
}
