import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import { SessionContext } from '../hooks/useSession';
import { queryKeys } from '../services/api/queryKeys';
import { useDeviceServices } from '../services/device';
import { createSession } from '../services/session/createSession';

function subscribeToForeground(listener: (isForeground: boolean) => void) {
  const subscription = AppState.addEventListener('change', state =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
}

interface SessionProviderProps {
  serverUrl: string;
  children: ReactNode;
}

/** Creates the session, and connects its query client to the device's state. */
export function SessionProvider({ serverUrl, children }: SessionProviderProps) {
  const deviceServices = useDeviceServices();
  const [session] = useState(() => createSession(serverUrl, deviceServices));
  const queryClient = useSyncExternalStore(
    session.subscribe,
    session.getQueryClient,
  );

  useEffect(() => {
    focusManager.setEventListener(subscribeToForeground);
    onlineManager.setEventListener(deviceServices.connectivity.subscribe);
    session.restore();

    return onlineManager.subscribe(isOnline => {
      if (!isOnline) {
        session.getQueryClient().resetQueries({ queryKey: queryKeys.tickets });
      }
    });
  }, [deviceServices, session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
