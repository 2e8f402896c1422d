import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { fetchMe } from '../services/api/auth';
import { queryKeys } from '../services/api/queryKeys';
import type { Me } from '../services/api/types';
import { useApiClient } from './useSession';

const MIN_REFETCH_INTERVAL_MS = 5000;

export const MeContext = createContext<Me | null>(null);

/** The signed-in user with their agency and PCCs. It is loaded before any of their screens. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (me === null) {
    throw new Error('useMe requires a signed-in user');
  }
  return me;
}

/** Refetches in the foreground and at the agency's midnight, so that `today` moves on. */
export function useMeQuery(): UseQueryResult<Me> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.me,
    queryFn: () => fetchMe(client),
    staleTime: 0,
    refetchInterval: ({ state }) => {
      if (!state.data) {
        return false;
      }
      const midnightMs =
        state.dataUpdatedAt + (state.data.seconds_until_tomorrow + 1) * 1000;
      return Math.max(midnightMs - Date.now(), MIN_REFETCH_INTERVAL_MS);
    },
  });
}
