import type { Connectivity } from '../../../src/services/device/types';

const listeners = new Set<(isOnline: boolean) => void>();

function notifyListeners(): void {
  listeners.forEach(listener => listener(navigator.onLine));
}

window.addEventListener('online', notifyListeners);
window.addEventListener('offline', notifyListeners);

export const connectivity: Connectivity = {
  subscribe(listener) {
    listeners.add(listener);
    listener(navigator.onLine);
    return () => {
      listeners.delete(listener);
    };
  },
  async recheck() {
    notifyListeners();
    return navigator.onLine;
  },
};
