import {
  onlineManager,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useDeviceServices } from '../services/device';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

/** Asks the device for its connection state again. The result is `isOnline`. */
export function useConnectionCheck(): UseMutationResult<boolean, Error, void> {
  const { connectivity } = useDeviceServices();
  return useMutation({ mutationFn: () => connectivity.recheck() });
}
