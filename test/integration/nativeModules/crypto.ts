import { Buffer } from 'node:buffer';
import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomFillSync,
  randomUUID,
} from 'node:crypto';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

type BinaryInput = string | Uint8Array;

const decodeInput = (input: BinaryInput): Buffer =>
  typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input);

/** The preset's mock of expo-crypto returns empty values. This one has its contract: a string is base64. */
export const cryptoModule = {
  AESKeySize: { AES256: 256 },
  CryptoDigestAlgorithm: { SHA1: 'SHA-1' },
  AESEncryptionKey: {
    generate: async (bitCount: number) => ({
      encoded: async (encoding: BufferEncoding) => randomBytes(bitCount / 8).toString(encoding),
    }),
    import: async (key: string, encoding: BufferEncoding) => Buffer.from(key, encoding),
  },
  AESSealedData: { fromCombined: decodeInput },

  async aesEncryptAsync(plaintext: BinaryInput, key: Buffer, { additionalData }) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(decodeInput(additionalData));
    const parts = [nonce, cipher.update(decodeInput(plaintext)), cipher.final(), cipher.getAuthTag()];
    return { combined: async (encoding: BufferEncoding) => Buffer.concat(parts).toString(encoding) };
  },

  async aesDecryptAsync(sealedData: Buffer, key: Buffer, { additionalData }) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealedData.subarray(0, NONCE_BYTE_COUNT))
      .setAAD(decodeInput(additionalData))
      .setAuthTag(sealedData.subarray(-TAG_BYTE_COUNT));
    const ciphertext = sealedData.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },

  digestStringAsync: async (algorithm: string, text: string) =>
    createHash(algorithm).update(text).digest('hex'),
  getRandomValues: jest.fn((array: Uint32Array) => randomFillSync(array)),
  randomUUID,
};
