import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '../services/api/queryKeys';
import {
  fetchSettings,
  saveSettings,
  type SaveSettingsResult,
} from '../services/api/settings';
import type {
  AgencySettings,
  AgencySettingsUpdate,
} from '../services/api/types';
import { useApiClient } from './useSession';

export function useSettings(): UseQueryResult<AgencySettings> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.settings,
    queryFn: () => fetchSettings(client),
  });
}

export function useSaveSettings(): UseMutationResult<
  SaveSettingsResult,
  Error,
  AgencySettingsUpdate
> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.settings;
  return useMutation({
    mutationFn: body => saveSettings(client, body),
    async onSuccess({ settings }) {
      // A fetch in flight may predate `settings`, and a live update may have announced a later save.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
