import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkMonitor } from '../ports';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  return {
    async isOnline() {
      try {
        // Android reports `isConnected: false` for a transport that it cannot name, so the type decides.
        const { type } = await getNetworkStateAsync();
        return type !== NetworkStateType.NONE;
      } catch {
        return true;
      }
    },
  };
}
