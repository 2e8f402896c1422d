import {
  focusManager,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { openLiveConnection } from '../services/api/liveUpdates';
import { queryKeys } from '../services/api/queryKeys';
import type { LiveMessage } from '../services/api/types';
import { useIsOnline } from './useConnectivity';
import { useSession } from './useSession';

type Topic = Exclude<LiveMessage['topic'], 'ready'>;

const TOPIC_QUERY_KEYS: Record<Topic, (readonly string[])[]> = {
  tickets: [queryKeys.tickets],
  settings: [queryKeys.settings],
  // A change of PCCs or of PCC access changes which tickets are visible and which PCCs unlisted.
  account: [queryKeys.account, queryKeys.tickets, queryKeys.imports],
  imports: [queryKeys.imports],
};

function applyMessage(queryClient: QueryClient, { topic }: LiveMessage): void {
  if (topic === 'ready') {
    // Anything may have changed while the socket was closed.
    for (const queryKey of Object.values(TOPIC_QUERY_KEYS).flat()) {
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
    return;
  }
  // A newer server may send a topic that this version does not know.
  for (const queryKey of TOPIC_QUERY_KEYS[topic] ?? []) {
    // A first fetch that is in flight may predate the change, and invalidation would keep it.
    queryClient.cancelQueries({
      queryKey,
      predicate: query => query.isActive() && query.state.data === undefined,
    });
    queryClient.invalidateQueries({ queryKey });
  }
}

/** Keeps open screens current while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const session = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return;
    }
    const { serverUrl, getToken } = session;
    const connection = openLiveConnection({
      serverUrl,
      getToken,
      onMessage: message => applyMessage(queryClient, message),
      // A slow handshake is refused in the same way, so the 401 of a request decides.
      onTokenRefused: () =>
        queryClient.invalidateQueries(
          { queryKey: queryKeys.me },
          { cancelRefetch: false },
        ),
    });
    const unsubscribe = session.subscribe(connection.sendToken);
    return () => {
      unsubscribe();
      connection.close();
    };
  }, [session, queryClient, isOnline, isForeground]);
}
