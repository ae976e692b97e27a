import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '../ports';

const MAX_BLUR_INTENSITY = 1;

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  let requestCount = 0;

  return {
    enableProtection() {
      if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      // A recreated Android activity has a new, unprotected window, and the library skips a key that it has seen.
      requestCount += 1;
      return preventScreenCaptureAsync(`request-${requestCount}`);
    },
  };
}
