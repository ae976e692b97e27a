import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createDeviceKeyStore } from './deviceKeyStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const ITEM_NAME = 'vaultEncryptionKey';
const DEVICE_ONLY = { keychainAccessible: 'whenUnlockedThisDeviceOnly' };

const keyStore = createDeviceKeyStore();

describe('createDeviceKeyStore', () => {
  it('stores the key for this device only', async () => {
    await keyStore.setKey('a2V5');

    expect(setItemAsync).toHaveBeenCalledWith(ITEM_NAME, 'a2V5', DEVICE_ONLY);
  });

  it('reads the same item', async () => {
    await keyStore.getKey();

    expect(getItemAsync).toHaveBeenCalledWith(ITEM_NAME, DEVICE_ONLY);
  });

  it('deletes the same item', async () => {
    await keyStore.deleteKey();

    expect(deleteItemAsync).toHaveBeenCalledWith(ITEM_NAME, DEVICE_ONLY);
  });

  it('does not report a failed read as a missing key', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await expect(keyStore.getKey()).rejects.toThrow('User interaction is not allowed');
  });
});
