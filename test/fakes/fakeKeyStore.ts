import type { KeyStore } from '../../src/ports';
import { createFakeTextStore, type FailureControls } from './fakeTextStore';

export interface FakeKeyStore extends KeyStore, FailureControls {
  /** Returns the key, also while a failure is injected. */
  getStoredKey(): string | null;
}

export function createFakeKeyStore(): FakeKeyStore {
  const { readText, writeText, getText, failureControls } = createFakeTextStore('keystore');
  return {
    getKey: readText,
    setKey: writeText,
    deleteKey: () => writeText(null),
    getStoredKey: getText,
    ...failureControls,
  };
}
