import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

// isConnected is null until known. Without the probe, isInternetReachable is always false on iOS.
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // Disables the probe of a Google host. configure() discards listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      return NetInfo.addEventListener(state => listener(isOnline(state)));
    },

    async recheck() {
      return isOnline(await NetInfo.refresh());
    },
  };
}
