import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { addPcc, removePcc, setDefaultPcc } from '../services/api/pccs';
import { queryKeys } from '../services/api/queryKeys';
import type { Pcc, PccCreate } from '../services/api/types';
import { useInvalidation } from './useInvalidation';
import { useApiClient } from './useSession';

/** The PCC list decides which tickets are visible and which imported PCCs are unlisted. */
function usePccInvalidation(): () => Promise<void> {
  return useInvalidation(
    queryKeys.account,
    queryKeys.tickets,
    queryKeys.imports,
  );
}

export function useAddPcc(): UseMutationResult<Pcc, Error, PccCreate> {
  const client = useApiClient();
  return useMutation({
    mutationFn: body => addPcc(client, body),
    onSuccess: usePccInvalidation(),
  });
}

export function useRemovePcc(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: pccId => removePcc(client, pccId),
    onSuccess: usePccInvalidation(),
  });
}

export function useSetDefaultPcc(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: code => setDefaultPcc(client, { code }),
    onSuccess: useInvalidation(queryKeys.account),
  });
}
