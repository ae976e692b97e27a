import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { AuthenticationResult, Authenticator } from '../ports';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export function createDeviceAuthenticator(): Authenticator {
  return { hasScreenLock, authenticate };
}

async function hasScreenLock(): Promise<boolean> {
  try {
    // `isEnrolledAsync` would report false for a device that has only a passcode.
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  } catch {
    // An unknown state must not disable the app lock.
    return true;
  }
}

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  try {
    // Android drops a prompt that starts while the activity is stopped. Its promise never settles, and the
    // module refuses every later prompt until that one is cancelled.
    if (Platform.OS === 'android') await cancelAuthenticate();
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return 'succeeded';
    if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
    // Codes such as `not_available` also describe a busy sensor, so they do not prove that the lock is absent.
    return (await hasScreenLock()) ? 'failed' : 'unavailable';
  } catch {
    return 'failed';
  }
}
