import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { createDeviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  __esModule: true,
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const authenticator = createDeviceAuthenticator();

describe('hasScreenLock', () => {
  it.each([
    ['no lock', SecurityLevel.NONE, false],
    ['a passcode', SecurityLevel.SECRET, true],
    ['biometrics', SecurityLevel.BIOMETRIC_STRONG, true],
  ])('classifies a device with %s', async (_description, level, expected) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

    expect(await authenticator.hasScreenLock()).toBe(expected);
  });

  it('assumes a lock when the query fails', async () => {
    jest.mocked(getEnrolledLevelAsync).mockRejectedValue(new Error('No context'));

    expect(await authenticator.hasScreenLock()).toBe(true);
  });
});

describe('authenticate', () => {
  it('shows the message and accepts the passcode', async () => {
    await authenticator.authenticate('Unlock');

    expect(authenticateAsync).toHaveBeenLastCalledWith({
      promptMessage: 'Unlock',
      disableDeviceFallback: false,
    });
  });

  it('reports success', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

    expect(await authenticator.authenticate('Unlock')).toBe('succeeded');
  });

  it.each([
    ['user_cancel', SecurityLevel.SECRET, 'cancelled'],
    ['system_cancel', SecurityLevel.SECRET, 'cancelled'],
    ['app_cancel', SecurityLevel.SECRET, 'cancelled'],
    ['lockout', SecurityLevel.SECRET, 'failed'],
    ['not_available', SecurityLevel.SECRET, 'failed'],
    ['passcode_not_set', SecurityLevel.NONE, 'unavailable'],
    ['not_enrolled', SecurityLevel.NONE, 'unavailable'],
  ] as const)('maps %s at security level %i to %s', async (error, level, expected) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

    expect(await authenticator.authenticate('Unlock')).toBe(expected);
  });

  it('maps a rejection to a failure', async () => {
    jest.mocked(authenticateAsync).mockRejectedValue(new Error('Missing activity'));

    expect(await authenticator.authenticate('Unlock')).toBe('failed');
  });
});
