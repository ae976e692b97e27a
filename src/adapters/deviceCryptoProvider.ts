import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { CryptoProvider } from '../ports';

/** One native call supplies several generated passwords. */
const RANDOM_BATCH_SIZE = 256;

/** expo-crypto reads every string argument of its AES functions as base64, so text is passed as bytes. */
export function createDeviceCryptoProvider(): CryptoProvider {
  let randomValues: number[] = [];

  function getRandomUint32(): number {
    const value = randomValues.pop();
    if (value !== undefined) return value;
    // `getRandomBytes` falls back to Math.random in development; `getRandomValues` never does.
    randomValues = Array.from(getRandomValues(new Uint32Array(RANDOM_BATCH_SIZE)));
    return getRandomUint32();
  }

  return {
    getRandomUint32,
    createId: () => randomUUID(),
    async computeSha1(text) {
      const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA1, text);
      return digest.toUpperCase();
    },
    async generateKey() {
      const key = await AESEncryptionKey.generate(AESKeySize.AES256);
      return key.encoded('base64');
    },
    async encrypt(plaintext, key, associatedData) {
      const sealedData = await aesEncryptAsync(utf8fromString(plaintext), await importKey(key), {
        additionalData: utf8fromString(associatedData),
      });
      return sealedData.combined('base64');
    },
    async decrypt(ciphertext, key, associatedData) {
      const bytes = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await importKey(key), {
        additionalData: utf8fromString(associatedData),
      });
      return utf8toString(bytes);
    },
  };
}

function importKey(key: string): Promise<AESEncryptionKey> {
  return AESEncryptionKey.import(key, 'base64');
}
