import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '../services/api/queryKeys';
import {
  createSubAgency,
  deleteSubAgency,
  fetchSubAgencies,
  updateSubAgency,
} from '../services/api/subAgencies';
import type { SubAgency, SubAgencyUpdate } from '../services/api/types';
import { useApiClient } from './useSession';

export function useSubAgencies(): UseQueryResult<SubAgency[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.subAgencies,
    queryFn: () => fetchSubAgencies(client),
  });
}

/** `Me` holds the signed-in user's sub-agency, so the whole account is reloaded. */
function useAccountInvalidation(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.account });
}

/** Creates a sub-agency when `subAgencyId` is undefined. */
export function useSaveSubAgency(
  subAgencyId: string | undefined,
): UseMutationResult<SubAgency, Error, SubAgencyUpdate> {
  const client = useApiClient();
  return useMutation({
    mutationFn: body =>
      subAgencyId
        ? updateSubAgency(client, subAgencyId, body)
        : createSubAgency(client, body),
    onSuccess: useAccountInvalidation(),
  });
}

export function useDeleteSubAgency(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: subAgencyId => deleteSubAgency(client, subAgencyId),
    onSuccess: useAccountInvalidation(),
  });
}
