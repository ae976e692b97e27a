import { Platform } from 'react-native';
import { nativeAppState } from './appState';

type Result = { success: true } | { success: false; error: string };

const SecurityLevel = { NONE: 0, SECRET: 1 };

let hasScreenLock = true;
let activeCall: { resolve: (result: Result) => void; isVisible: boolean } | null = null;

function finishCall(result: Result): void {
  activeCall?.resolve(result);
  activeCall = null;
}

async function authenticateAsync(): Promise<Result> {
  const isAndroid = Platform.OS === 'android';
  if (!hasScreenLock) return { success: false, error: isAndroid ? 'not_enrolled' : 'passcode_not_set' };
  if (isAndroid && activeCall) return { success: false, error: 'app_cancel' };
  if (!isAndroid && !nativeAppState.isOnScreen()) return { success: false, error: 'unknown' };
  // AndroidX shows nothing for a stopped activity and never calls back, so the call stays active.
  return new Promise((resolve) => (activeCall = { resolve, isVisible: nativeAppState.isOnScreen() }));
}

/** Follows `LocalAuthenticationModule.kt` and `.swift`. A prompt stays open until a test answers it. */
export const nativeAuthentication = {
  module: {
    SecurityLevel,
    authenticateAsync,
    getEnrolledLevelAsync: async () => (hasScreenLock ? SecurityLevel.SECRET : SecurityLevel.NONE),
    async cancelAuthenticate() {
      if (Platform.OS !== 'android') throw new Error('cancelAuthenticate is not available on iOS');
      finishCall({ success: false, error: 'user_cancel' });
    },
  },

  isPromptVisible: () => activeCall?.isVisible === true,

  answerPrompt(answer: 'accept' | 'cancel') {
    if (!activeCall?.isVisible) throw new Error('answerPrompt requires a visible prompt');
    finishCall(answer === 'accept' ? { success: true } : { success: false, error: 'user_cancel' });
  },

  setHasScreenLock(value: boolean) {
    hasScreenLock = value;
  },

  startProcess() {
    activeCall = null;
  },
};
