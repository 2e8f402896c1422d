import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteOverride, saveOverride } from '../services/api/overrides';
import type { PassengerOverrideUpdate } from '../services/api/types';
import { useApiClient } from './useSession';
import { useTicketInvalidation } from './useTickets';

/** Stays pending until the booking has reloaded, so that no document has the earlier price. */
export function useSaveOverride(): UseMutationResult<
  void,
  Error,
  PassengerOverrideUpdate
> {
  const client = useApiClient();
  return useMutation({
    mutationFn: body => saveOverride(client, body),
    onSuccess: useTicketInvalidation(),
  });
}

export function useDeleteOverride(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: overrideId => deleteOverride(client, overrideId),
    onSuccess: useTicketInvalidation(),
  });
}
