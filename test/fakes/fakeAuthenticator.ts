import type { AuthenticationResult, Authenticator } from '../../src/ports';

type PromptResult = Exclude<AuthenticationResult, 'unavailable'>;

/** The device initially has a screen lock, and every prompt succeeds. */
export interface FakeAuthenticator extends Authenticator {
  setHasScreenLock(hasScreenLock: boolean): void;
  /** Sets the result of every later prompt. */
  setResult(result: PromptResult): void;
  getPromptMessages(): string[];
}

/** As on Android, a prompt that starts while `isInBackground` is true is not shown and never settles. */
export function createFakeAuthenticator(isInBackground: () => boolean = () => false): FakeAuthenticator {
  const promptMessages: string[] = [];
  let isScreenLockSet = true;
  let promptResult: PromptResult = 'succeeded';

  return {
    hasScreenLock: async () => isScreenLockSet,
    async authenticate(promptMessage) {
      if (!isScreenLockSet) return 'unavailable';
      if (isInBackground()) return new Promise(() => undefined);
      promptMessages.push(promptMessage);
      return promptResult;
    },
    setHasScreenLock(hasScreenLock) {
      isScreenLockSet = hasScreenLock;
    },
    setResult(result) {
      promptResult = result;
    },
    getPromptMessages: () => [...promptMessages],
  };
}
