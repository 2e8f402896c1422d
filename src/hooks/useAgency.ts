import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateAgency } from '../services/api/agency';
import { queryKeys } from '../services/api/queryKeys';
import type { Agency, AgencyUpdate } from '../services/api/types';
import { useInvalidation } from './useInvalidation';
import { useMe } from './useMe';
import { useApiClient } from './useSession';

/** A field that the mutation's variables leave out keeps its current value. */
export function useUpdateAgency(): UseMutationResult<
  Agency,
  Error,
  Partial<AgencyUpdate>
> {
  const client = useApiClient();
  const { iata_code, gst_number, currency, time_zone, mir_time_zone } =
    useMe().agency;
  const current = { iata_code, gst_number, currency, time_zone, mir_time_zone };
  return useMutation({
    mutationFn: changes => updateAgency(client, { ...current, ...changes }),
    // Each of these holds times in the agency's time zone.
    onSuccess: useInvalidation(
      queryKeys.me,
      queryKeys.tickets,
      queryKeys.settings,
      queryKeys.imports,
    ),
  });
}
