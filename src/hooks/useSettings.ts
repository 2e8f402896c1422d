import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../services/api/queryKeys';
import { fetchSettings } from '../services/api/settings';
import type { AgencySettings } from '../services/api/types';
import { useApiClient } from './useSession';

export function useSettings(): UseQueryResult<AgencySettings> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.settings,
    queryFn: () => fetchSettings(client),
  });
}
