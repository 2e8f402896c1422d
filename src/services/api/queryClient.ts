import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './errors';

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 500;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A timeout is not retried: the user has already waited for it.
        retry: (failureCount, error) =>
          failureCount === 0 &&
          hasErrorCode(error, 'unreachable', 'unavailable'),
        retryDelay: RETRY_DELAY_MS,
      },
      mutations: {
        // Offline, a mutation fails at once instead of running unseen after reconnection.
        networkMode: 'always',
        // Variables hold passwords and passenger data.
        gcTime: 0,
      },
    },
  });
}
