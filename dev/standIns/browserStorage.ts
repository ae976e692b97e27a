import { createStore, del, delMany, get, keys, set, setMany } from 'idb-keyval';
import type { KeyStore, KeyValueStorage, RecoveryFile } from '../../src/ports';

const KEY_NAME = 'key';
const FILE_NAME = 'recovery';

/** Uses IndexedDB, because a large import exceeds the quota of localStorage. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('preview-storage', 'entries');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    setItems: (entries) =>
      setMany(
        entries.map(([key, value]) => [key, value]),
        store,
      ),
    removeItems: (removedKeys) => delMany([...removedKeys], store),
  };
}

export function createBrowserRecoveryFile(): RecoveryFile {
  const store = createStore('preview-files', 'entries');
  return {
    readText: async () => (await get<string>(FILE_NAME, store)) ?? null,
    writeText: (text) => set(FILE_NAME, text, store),
    deleteFile: () => del(FILE_NAME, store),
  };
}

export function createBrowserKeyStore(): KeyStore {
  const store = createStore('preview-keystore', 'entries');
  return {
    getKey: async () => (await get<string>(KEY_NAME, store)) ?? null,
    setKey: (key) => set(KEY_NAME, key, store),
    deleteKey: () => del(KEY_NAME, store),
  };
}
