import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import {
  changePassword,
  requestReset,
  setPassword,
  signIn,
} from '../services/api/auth';
import { queryKeys } from '../services/api/queryKeys';
import type {
  AccessToken,
  ChangePasswordRequest,
  ResetRequest,
  SetPasswordRequest,
  SignInRequest,
} from '../services/api/types';
import { useApiClient, useSession } from './useSession';

/** Far below the token's lifetime, so that several renewals can fail without a sign-out. */
const TOKEN_RENEWAL_INTERVAL_MS = 10 * 60_000;

export function useSignIn(): UseMutationResult<
  AccessToken,
  Error,
  SignInRequest
> {
  const session = useSession();
  return useMutation({
    mutationFn: body => signIn(session.apiClient, body),
    onSuccess: token => session.start(token.access_token),
  });
}

export function useSetPassword(): UseMutationResult<
  AccessToken,
  Error,
  SetPasswordRequest
> {
  const session = useSession();
  return useMutation({
    mutationFn: body => setPassword(session.apiClient, body),
    onSuccess: token => session.start(token.access_token),
  });
}

export function useRequestReset(): UseMutationResult<
  void,
  Error,
  ResetRequest
> {
  const client = useApiClient();
  return useMutation({ mutationFn: body => requestReset(client, body) });
}

export function useChangePassword(): UseMutationResult<
  void,
  Error,
  ChangePasswordRequest
> {
  const client = useApiClient();
  return useMutation({ mutationFn: body => changePassword(client, body) });
}

/** Returns the function that signs out, online or offline. It never rejects. */
export function useSignOut(): () => Promise<void> {
  return useSession().signOut;
}

/** Renews the token at start, on return to the foreground, and periodically while in use. */
export function useTokenRenewal(): void {
  const session = useSession();
  useQuery({
    queryKey: queryKeys.tokenRenewal,
    queryFn: async () => {
      await session.renewToken();
      return null;
    },
    staleTime: TOKEN_RENEWAL_INTERVAL_MS,
    refetchInterval: TOKEN_RENEWAL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
