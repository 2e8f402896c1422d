import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '../services/api/queryKeys';
import { fetchFaq, sendFeedback } from '../services/api/support';
import type { Faq, FeedbackCreate } from '../services/api/types';
import { useApiClient } from './useSession';

/** Fetched once and kept until sign-out, so that Help works offline. */
export function useFaq(): UseQueryResult<Faq[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.faq,
    queryFn: () => fetchFaq(client),
    staleTime: Infinity,
  });
}

export function useSendFeedback(): UseMutationResult<
  void,
  Error,
  FeedbackCreate
> {
  const client = useApiClient();
  return useMutation({ mutationFn: body => sendFeedback(client, body) });
}
