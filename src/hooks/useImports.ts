import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createImportKey,
  fetchImportKeys,
  fetchImportOverview,
  revokeImportKey,
} from '../services/api/imports';
import { queryKeys } from '../services/api/queryKeys';
import type {
  CreatedImportKey,
  ImportKey,
  ImportKeyCreate,
  ImportOverview,
} from '../services/api/types';
import { useInvalidation } from './useInvalidation';
import { useApiClient } from './useSession';

interface ImportStatus extends ImportOverview {
  keys: ImportKey[];
}

export function useImportStatus(): UseQueryResult<ImportStatus> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.imports,
    queryFn: async () => {
      const [overview, keys] = await Promise.all([
        fetchImportOverview(client),
        fetchImportKeys(client),
      ]);
      return { ...overview, keys };
    },
  });
}

export function useCreateImportKey(): UseMutationResult<
  CreatedImportKey,
  Error,
  ImportKeyCreate
> {
  const client = useApiClient();
  return useMutation({
    mutationFn: body => createImportKey(client, body),
    onSuccess: useInvalidation(queryKeys.imports),
  });
}

export function useRevokeImportKey(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: keyId => revokeImportKey(client, keyId),
    onSuccess: useInvalidation(queryKeys.imports),
  });
}
