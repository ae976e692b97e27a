import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createDeviceScreenPrivacy } from './deviceScreenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('enableProtection', () => {
  it('blurs the app switcher at full intensity on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createDeviceScreenPrivacy().enableProtection();

    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });

  it('prevents screen capture on Android, with a new key for each call', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const screenPrivacy = createDeviceScreenPrivacy();

    await screenPrivacy.enableProtection();
    await screenPrivacy.enableProtection();

    expect(jest.mocked(preventScreenCaptureAsync).mock.calls).toEqual([['request-1'], ['request-2']]);
  });
});
