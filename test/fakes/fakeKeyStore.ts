import type { KeyStore } from '../../src/ports';

export interface FakeKeyStore extends KeyStore {
  /** Returns the key, also while a failure is injected. */
  getStoredKey(): string | null;
  failReads(): void;
  /** Fails `setKey` and `deleteKey`. */
  failWrites(): void;
  /** Ends every injected failure. */
  restore(): void;
}

export function createFakeKeyStore(): FakeKeyStore {
  let storedKey: string | null = null;
  let canRead = true;
  let canWrite = true;

  async function writeKey(key: string | null): Promise<void> {
    if (!canWrite) throw new Error('Injected keystore write failure');
    storedKey = key;
  }

  return {
    async getKey() {
      if (!canRead) throw new Error('Injected keystore read failure');
      return storedKey;
    },
    setKey: writeKey,
    deleteKey: () => writeKey(null),
    getStoredKey: () => storedKey,
    failReads() {
      canRead = false;
    },
    failWrites() {
      canWrite = false;
    },
    restore() {
      canRead = true;
      canWrite = true;
    },
  };
}
