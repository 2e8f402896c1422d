import { createContext, useContext, useSyncExternalStore } from 'react';

import type { ApiClient } from '../services/api/client';
import type { Session, SessionStatus } from '../services/session/createSession';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSession requires a SessionProvider');
  }
  return session;
}

export function useSessionStatus(): SessionStatus {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getStatus);
}

export function useApiClient(): ApiClient {
  return useSession().apiClient;
}
