import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { createDeviceClipboard } from './deviceClipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const EXPIRES_AT = Date.UTC(2027, 0, 10, 12, 1);

beforeEach(() => jest.mocked(setStringAsync).mockResolvedValue(true));
afterEach(() => jest.restoreAllMocks());

describe('createDeviceClipboard', () => {
  it.each([
    ['ios', true],
    ['android', false],
  ] as const)('on %s, sets hasSystemExpiry to %s', (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createDeviceClipboard().hasSystemExpiry).toBe(expected);
  });

  it('writes sensitive, local text with an expiry date', async () => {
    await createDeviceClipboard().writeText('secret', EXPIRES_AT);

    expect(setStringAsync).toHaveBeenLastCalledWith('secret', {
      android: { isSensitive: true },
      ios: { localOnly: true, expiresAt: new Date(EXPIRES_AT) },
    });
  });

  it('rejects when the write is refused', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(false);

    await expect(createDeviceClipboard().writeText('secret', EXPIRES_AT)).rejects.toThrow('returned false');
  });

  it('clears by writing empty text', async () => {
    await createDeviceClipboard().clear();

    expect(setStringAsync).toHaveBeenLastCalledWith('', expect.anything());
  });

  it('reads the text', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('secret');

    expect(await createDeviceClipboard().readText()).toBe('secret');
  });

  it('maps a failed read to empty text', async () => {
    jest.mocked(getStringAsync).mockRejectedValue(new Error('Clipboard unavailable'));

    expect(await createDeviceClipboard().readText()).toBe('');
  });
});
