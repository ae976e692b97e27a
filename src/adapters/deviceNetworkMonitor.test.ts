import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';

jest.mock('expo-network', () => ({ ...jest.requireActual('expo-network'), getNetworkStateAsync: jest.fn() }));

describe('isOnline', () => {
  it.each([
    [{ type: NetworkStateType.WIFI, isConnected: true }, true],
    [{ type: NetworkStateType.NONE, isConnected: false }, false],
    [{ type: NetworkStateType.UNKNOWN, isConnected: false }, true],
  ])('maps %j to %s', async (state, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

    expect(await createDeviceNetworkMonitor().isOnline()).toBe(expected);
  });

  it('assumes a connection when the query fails', async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('No context'));

    expect(await createDeviceNetworkMonitor().isOnline()).toBe(true);
  });
});
