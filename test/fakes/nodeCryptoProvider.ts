import { Buffer } from 'node:buffer';
import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomInt,
  randomUUID,
} from 'node:crypto';
import type { CryptoProvider } from '../../src/ports';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Returns real cryptography from `node:crypto`, in the ciphertext layout that the device uses. */
export function createNodeCryptoProvider(): CryptoProvider {
  return {
    getRandomUint32: () => randomInt(2 ** 32),
    createId: () => randomUUID(),
    computeSha1: async (text) => createHash('sha1').update(text).digest('hex').toUpperCase(),
    generateKey: async () => randomBytes(KEY_BYTE_COUNT).toString('base64'),
    async encrypt(plaintext, key, associatedData) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
      cipher.setAAD(Buffer.from(associatedData));
      const parts = [nonce, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64');
    },
    async decrypt(ciphertext, key, associatedData) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
      const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce, {
        authTagLength: TAG_BYTE_COUNT,
      });
      decipher.setAAD(Buffer.from(associatedData));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
      const parts = [decipher.update(bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT)), decipher.final()];
      return Buffer.concat(parts).toString('utf8');
    },
  };
}
