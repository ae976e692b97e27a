import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  hasTimeoutElapsed,
  LOCK_TIMEOUT_MS,
  SYSTEM_UI_LOCK_TIMEOUT_MS,
  type ClockReading,
} from '../domain/lock/lockTimeout';
import type { Adapters, AuthenticationResult } from '../ports';
import type { NoticeStore } from './noticeStore';
import type { VaultStore } from './vaultStore';

interface LockState {
  /** `undetermined` until `lockAtLaunch` has decided, so that no content shows before it. */
  lockStatus: 'undetermined' | 'locked' | 'unlocked';
  isInBackground: boolean;
  hasScreenLock: boolean;
  hasAuthenticationFailed: boolean;
  lockAtLaunch(): Promise<void>;
  unlockApp(): Promise<void>;
  /** Both directions need authentication: turning the lock on proves that the user can pass it. */
  setLockEnabled(isLockEnabled: boolean): Promise<void>;
  /** Resolves to true after authentication, or when the device has no screen lock to ask for. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Runs `task`, which shows a system prompt or picker, without counting it as leaving the app. */
  runWithSystemUi<Result>(task: () => Promise<Result>): Promise<Result>;
  handleBackground(): void;
  handleForeground(): Promise<void>;
}

export type LockStore = StoreApi<LockState>;

export function createLockStore(
  { authenticator, clock }: Pick<Adapters, 'authenticator' | 'clock'>,
  vaultStore: VaultStore,
  noticeStore: NoticeStore,
): LockStore {
  let systemUiCount = 0;
  /** The app locks on its return when any of these has elapsed. Empty in the foreground. */
  let backgroundTimeouts: { start: ClockReading; timeoutMs: number }[] = [];

  const readClock = (): ClockReading => ({ time: clock.getTime(), monotonicTime: clock.getMonotonicTime() });
  const isLockEnabled = (): boolean => vaultStore.getState().vault.isLockEnabled === true;

  function startBackgroundTimeout(): void {
    const timeoutMs = systemUiCount > 0 ? SYSTEM_UI_LOCK_TIMEOUT_MS : LOCK_TIMEOUT_MS;
    backgroundTimeouts.push({ start: readClock(), timeoutMs });
  }

  return createStore<LockState>((set, get) => {
    // Unreadable data hides the lock setting, so a later successful load must not find the app unlocked.
    vaultStore.subscribe(({ loadState }) => {
      if (loadState !== 'loaded') set({ lockStatus: 'undetermined' });
    });

    function authenticate(promptMessage: string): Promise<AuthenticationResult> {
      return get().runWithSystemUi(() => authenticator.authenticate(promptMessage));
    }

    async function refreshScreenLockState(): Promise<void> {
      set({ hasScreenLock: await authenticator.hasScreenLock() });
    }

    return {
      lockStatus: 'undetermined',
      isInBackground: false,
      hasScreenLock: false,
      hasAuthenticationFailed: false,

      async lockAtLaunch() {
        await refreshScreenLockState();
        set({ lockStatus: isLockEnabled() ? 'locked' : 'unlocked' });
      },

      async unlockApp() {
        if (get().lockStatus !== 'locked' || systemUiCount > 0) return;
        const result = await authenticate('Unlock your passwords');
        if (result === 'cancelled' || result === 'failed') {
          set({ hasAuthenticationFailed: result === 'failed' });
          return;
        }
        set({
          lockStatus: 'unlocked',
          hasAuthenticationFailed: false,
          hasScreenLock: result === 'succeeded',
        });
        if (result === 'unavailable') {
          noticeStore.getState().showWarning('noScreenLock');
        }
      },

      async setLockEnabled(isLockEnabled) {
        if (!(await get().authenticateUser(isLockEnabled ? 'Turn on app lock' : 'Turn off app lock'))) return;
        await vaultStore.getState().updateVault((vault) => ({ ...vault, isLockEnabled }));
      },

      async authenticateUser(promptMessage) {
        const result = await authenticate(promptMessage);
        if (result === 'failed') {
          noticeStore.getState().showWarning('authenticationFailed');
        }
        return result === 'succeeded' || result === 'unavailable';
      },

      async runWithSystemUi(task) {
        systemUiCount += 1;
        try {
          return await task();
        } finally {
          systemUiCount -= 1;
          // Leaving the app dismisses a prompt, and the longer timeout ends with it.
          if (get().isInBackground) startBackgroundTimeout();
        }
      },

      handleBackground() {
        startBackgroundTimeout();
        set({ isInBackground: true });
      },

      async handleForeground() {
        const mustLock =
          isLockEnabled() &&
          backgroundTimeouts.some(({ start, timeoutMs }) => hasTimeoutElapsed(start, readClock(), timeoutMs));
        backgroundTimeouts = [];
        // One synchronous update, so that no frame shows content between the cover and the lock.
        set({ isInBackground: false, lockStatus: mustLock ? 'locked' : get().lockStatus });
        await refreshScreenLockState();
        if (mustLock) await get().unlockApp();
      },
    };
  });
}
