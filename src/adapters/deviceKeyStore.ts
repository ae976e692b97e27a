import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { KeyStore } from '../ports';

/** Changing this name makes the data of every existing installation unreadable. */
const ITEM_NAME = 'vaultEncryptionKey';

const ITEM_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createDeviceKeyStore(): KeyStore {
  return {
    getKey: () => getItemAsync(ITEM_NAME, ITEM_OPTIONS),
    setKey: (key) => setItemAsync(ITEM_NAME, key, ITEM_OPTIONS),
    deleteKey: () => deleteItemAsync(ITEM_NAME, ITEM_OPTIONS),
  };
}
