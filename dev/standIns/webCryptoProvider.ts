import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import type { CryptoProvider } from '../../src/ports';

const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;

const encodeText = (text: string): Uint8Array<ArrayBuffer> => new TextEncoder().encode(text);

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', fromBase64(key), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

export function createWebCryptoProvider(): CryptoProvider {
  return {
    getRandomUint32: () => new DataView(crypto.getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
    createId: () => crypto.randomUUID(),
    computeSha1: async (text) =>
      toHex(new Uint8Array(await crypto.subtle.digest('SHA-1', encodeText(text)))).toUpperCase(),
    generateKey: async () => toBase64(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT))),
    async encrypt(plaintext, key, associatedData) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
      const algorithm = { name: 'AES-GCM', iv, additionalData: encodeText(associatedData) };
      const sealed = new Uint8Array(
        await crypto.subtle.encrypt(algorithm, await importKey(key), encodeText(plaintext)),
      );
      const combined = new Uint8Array(iv.length + sealed.length);
      combined.set(iv);
      combined.set(sealed, iv.length);
      return toBase64(combined);
    },
    async decrypt(ciphertext, key, associatedData) {
      const bytes = fromBase64(ciphertext);
      const algorithm = {
        name: 'AES-GCM',
        iv: bytes.subarray(0, NONCE_BYTE_COUNT),
        additionalData: encodeText(associatedData),
      };
      return new TextDecoder().decode(
        await crypto.subtle.decrypt(algorithm, await importKey(key), bytes.subarray(NONCE_BYTE_COUNT)),
      );
    },
  };
}
