import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { createDeviceKeyStore } from './deviceKeyStore';

jest.mock('expo-secure-store', () => {
  const { module } = jest.requireActual('../../test/integration/nativeModules/secureStore').nativeSecureStore;
  return {
    ...module,
    getItemAsync: jest.fn(module.getItemAsync),
    setItemAsync: jest.fn(module.setItemAsync),
  };
});

const ITEM_NAME = 'vaultEncryptionKey';
const DEVICE_ONLY = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const keyStore = createDeviceKeyStore();

describe('createDeviceKeyStore', () => {
  it('stores the key for this device only', async () => {
    await keyStore.setKey('a2V5');

    expect(setItemAsync).toHaveBeenCalledWith(ITEM_NAME, 'a2V5', DEVICE_ONLY);
  });

  it('reads the key of an existing installation', async () => {
    await setItemAsync(ITEM_NAME, 'b2xk');

    expect(await keyStore.getKey()).toBe('b2xk');
  });

  it('has no key after a deletion', async () => {
    await keyStore.setKey('a2V5');

    await keyStore.deleteKey();

    expect(await keyStore.getKey()).toBeNull();
  });

  it('does not report a failed read as a missing key', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await expect(keyStore.getKey()).rejects.toThrow('User interaction is not allowed');
  });
});
