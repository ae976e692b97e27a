import { getRandomValues } from 'expo-crypto';
import { createNodeCryptoProvider } from '../../test/fakes/nodeCryptoProvider';
import { createDeviceCryptoProvider } from './deviceCryptoProvider';

jest.mock(
  'expo-crypto',
  () => jest.requireActual('../../test/integration/nativeModules/crypto').cryptoModule,
);

const PLAINTEXT = '{"password":"pässwörd 🔑"}';
const ASSOCIATED_DATA = 'format 1';

const deviceProvider = createDeviceCryptoProvider();
const nodeProvider = createNodeCryptoProvider();

describe('getRandomUint32', () => {
  it('uses each value once, across batches', () => {
    let nextValue = 0;
    jest.mocked(getRandomValues).mockImplementation((array) => array.map(() => nextValue++));

    const values = Array.from({ length: 1_000 }, deviceProvider.getRandomUint32);

    expect(new Set(values).size).toBe(1_000);
  });
});

describe('computeSha1', () => {
  it('returns uppercase hexadecimal', async () => {
    expect(await deviceProvider.computeSha1('password')).toBe('5BAA61E4C9B93F3F0682250B6CF8331B7EE68FD8');
  });
});

describe('generateKey', () => {
  it('returns 256 bits in base64', async () => {
    expect(Buffer.from(await deviceProvider.generateKey(), 'base64')).toHaveLength(32);
  });
});

describe('encryption', () => {
  it.each([
    ['writes', deviceProvider, nodeProvider],
    ['reads', nodeProvider, deviceProvider],
  ])('%s the same format as node:crypto', async (_description, encryptor, decryptor) => {
    const key = await encryptor.generateKey();

    const ciphertext = await encryptor.encrypt(PLAINTEXT, key, ASSOCIATED_DATA);

    expect(await decryptor.decrypt(ciphertext, key, ASSOCIATED_DATA)).toBe(PLAINTEXT);
  });

  it('rejects different associated data', async () => {
    const key = await deviceProvider.generateKey();

    const ciphertext = await deviceProvider.encrypt(PLAINTEXT, key, ASSOCIATED_DATA);

    await expect(deviceProvider.decrypt(ciphertext, key, 'format 2')).rejects.toThrow(
      'unable to authenticate data',
    );
  });
});
