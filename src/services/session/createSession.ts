import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { refreshToken, revokeToken } from '../api/auth';
import { type ApiClient, createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import type { DeviceServices } from '../device';

/** `expired` is signed out by the server rather than by the user. */
export type SessionStatus = 'restoring' | 'signedIn' | 'signedOut' | 'expired';

/** The token, and everything that has to be discarded together with it. */
export interface Session {
  serverUrl: string;
  apiClient: ApiClient;
  /** Each sign-in has its own, so that a late response cannot reach the next user's cache. */
  getQueryClient(): QueryClient;
  getStatus(): SessionStatus;
  getToken(): string | null;
  /** Calls `listener` after each change of the status or the token. */
  subscribe(listener: () => void): () => void;
  /** Reads the stored token, and deletes the files that an earlier process left. */
  restore(): Promise<void>;
  start(token: string): Promise<void>;
  renewToken(): Promise<void>;
  /** Clears the device at once, then tells the server if it can be reached. */
  signOut(): Promise<void>;
}

export function createSession(
  serverUrl: string,
  { tokenStorage, temporaryStorage }: DeviceServices,
): Session {
  const listeners = new Set<() => void>();
  let status: SessionStatus = 'restoring';
  let token: string | null = null;
  let lastStorageWrite = Promise.resolve();
  let queryClient = createQueryClient();

  const apiClient = createApiClient({
    serverUrl,
    getToken: () => token,
    isOnline: () => onlineManager.isOnline(),
    onTokenRefused: () => end('expired'),
  });

  function setState(nextStatus: SessionStatus, nextToken: string | null) {
    status = nextStatus;
    token = nextToken;
    listeners.forEach(listener => listener());
  }

  /**
   * Writes run in order, so that a slow save cannot undo a sign-out. A failed write is ignored:
   * the token in memory keeps working, and the next start shows Sign in.
   */
  function storeToken(nextToken: string | null): Promise<void> {
    lastStorageWrite = lastStorageWrite
      .then(() =>
        nextToken
          ? tokenStorage.saveToken(nextToken)
          : tokenStorage.clearToken(),
      )
      .catch(() => {});
    return lastStorageWrite;
  }

  async function start(nextToken: string) {
    setState('signedIn', nextToken);
    await storeToken(nextToken);
  }

  async function end(nextStatus: 'signedOut' | 'expired') {
    queryClient.clear();
    queryClient = createQueryClient();
    setState(nextStatus, null);
    await Promise.all([storeToken(null), temporaryStorage.deleteAllFiles()]);
  }

  return {
    serverUrl,
    apiClient,
    getQueryClient: () => queryClient,
    getStatus: () => status,
    getToken: () => token,
    start,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async restore() {
      const deletion = temporaryStorage.deleteAllFiles();
      const storedToken = await tokenStorage.readToken();
      setState(storedToken ? 'signedIn' : 'signedOut', storedToken);
      await deletion;
    },

    async renewToken() {
      const previousToken = token;
      const { access_token: renewedToken } = await refreshToken(apiClient);
      // The user may have signed out while the request was in flight.
      if (token === previousToken) {
        await start(renewedToken);
      }
    },

    async signOut() {
      const previousToken = token;
      await end('signedOut');
      if (previousToken) {
        // A token that the server never hears about expires by itself.
        await revokeToken(apiClient, previousToken).catch(() => {});
      }
    },
  };
}
