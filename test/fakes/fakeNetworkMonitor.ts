import type { NetworkMonitor } from '../../src/ports';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  let isConnected = true;

  return {
    isOnline: async () => isConnected,
    setOnline(isOnline) {
      isConnected = isOnline;
    },
  };
}
