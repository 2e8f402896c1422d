import {
  useMutation,
  type UseMutationResult,
  useQuery,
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
import { useInvalidation } from './useInvalidation';
import { useApiClient } from './useSession';

export function useSubAgencies(): UseQueryResult<SubAgency[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.subAgencies,
    queryFn: () => fetchSubAgencies(client),
  });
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
    onSuccess: useInvalidation(queryKeys.account),
  });
}

export function useDeleteSubAgency(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: subAgencyId => deleteSubAgency(client, subAgencyId),
    onSuccess: useInvalidation(queryKeys.account),
  });
}
