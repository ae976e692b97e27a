import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasLockTimeoutElapsed, type ClockReading } from '../domain/lockTimeout';
import type { Adapters, AuthenticationResult } from '../ports';
import type { NoticeStore } from './noticeStore';
import type { VaultStore } from './vaultStore';

type AuthenticationPurpose = 'unlockApp' | 'enableLock' | 'disableLock' | 'savePasswordFile';

/** The message of the system's prompt, by purpose. */
export type AuthenticationPrompts = Record<AuthenticationPurpose, string>;

interface LockState {
  /** `undetermined` until `lockAtLaunch` has decided, so that no content shows before it. */
  lockStatus: 'undetermined' | 'locked' | 'unlocked';
  isInBackground: boolean;
  hasScreenLock: boolean;
  hasAuthenticationFailed: boolean;
  lockAtLaunch(): Promise<void>;
  /** In the background, where the system shows no prompt, defers it until the return to the app. */
  unlockApp(): Promise<void>;
  /** Both directions need authentication: turning the lock on proves that the user can pass it. */
  setLockEnabled(isLockEnabled: boolean): Promise<void>;
  /** Resolves to true after authentication, or when the device has no screen lock to ask for. */
  authenticateUser(purpose: AuthenticationPurpose): Promise<boolean>;
  handleBackground(): void;
  handleForeground(): Promise<void>;
}

export type LockStore = StoreApi<LockState>;

export function createLockStore(
  { authenticator, clock }: Pick<Adapters, 'authenticator' | 'clock'>,
  vaultStore: VaultStore,
  noticeStore: NoticeStore,
  prompts: AuthenticationPrompts,
): LockStore {
  const { showWarning, withdrawWarning } = noticeStore.getState();
  /** When the lock timeout started. Null in the foreground. */
  let backgroundStart: ClockReading | null = null;
  let isPromptDeferred = false;

  const readClock = (): ClockReading => ({ time: clock.getTime(), monotonicTime: clock.getMonotonicTime() });

  return createStore<LockState>((set, get) => {
    // Unreadable data hides the lock setting, so a later successful load must not find the app unlocked.
    vaultStore.subscribe(({ loadState }) => {
      if (loadState !== 'loaded') set({ lockStatus: 'undetermined' });
    });

    /** Until it is stored, the setting is on when there are credentials and a screen lock. */
    function isLockEnabled(): boolean {
      const { vault } = vaultStore.getState();
      return vault.isLockEnabled ?? (vault.credentials.length > 0 && get().hasScreenLock);
    }

    async function refreshScreenLockState(): Promise<void> {
      set({ hasScreenLock: await authenticator.hasScreenLock() });
      const { vault, updateVault } = vaultStore.getState();
      if (vault.isLockEnabled !== null || !isLockEnabled()) return;
      // The screen lock was added after the first import.
      void updateVault((latestVault) => ({ ...latestVault, isLockEnabled: true }), { isSilent: true });
    }

    async function authenticateWithPrompt(purpose: AuthenticationPurpose): Promise<AuthenticationResult> {
      const result = await authenticator.authenticate(prompts[purpose]);
      if (result === 'succeeded') {
        withdrawWarning('authenticationFailed');
        // Android can show its passcode entry as another activity; that time does not count.
        backgroundStart &&= readClock();
      }
      return result;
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
        if (get().lockStatus !== 'locked') return;
        isPromptDeferred = get().isInBackground;
        if (isPromptDeferred) return;
        const result = await authenticateWithPrompt('unlockApp');
        if (result === 'cancelled' || result === 'failed') {
          set({ hasAuthenticationFailed: result === 'failed' });
          return;
        }
        set({
          lockStatus: 'unlocked',
          hasAuthenticationFailed: false,
          hasScreenLock: result === 'succeeded',
        });
        if (result === 'unavailable') showWarning('noScreenLock');
      },

      async setLockEnabled(isEnabled) {
        if (!(await get().authenticateUser(isEnabled ? 'enableLock' : 'disableLock'))) return;
        await vaultStore.getState().updateVault((vault) => ({ ...vault, isLockEnabled: isEnabled }));
      },

      async authenticateUser(purpose) {
        const result = await authenticateWithPrompt(purpose);
        if (result === 'failed') showWarning('authenticationFailed');
        return result === 'succeeded' || result === 'unavailable';
      },

      handleBackground() {
        backgroundStart ??= readClock();
        set({ isInBackground: true });
      },

      async handleForeground() {
        const hasTimedOut = backgroundStart !== null && hasLockTimeoutElapsed(backgroundStart, readClock());
        const isLockDue = (): boolean => hasTimedOut && isLockEnabled();
        backgroundStart = null;
        // One synchronous update, so that no frame shows content between the cover and the lock.
        set({ isInBackground: false, lockStatus: isLockDue() ? 'locked' : get().lockStatus });
        await refreshScreenLockState();
        // A screen lock that was added in the meantime is known only now.
        if (isLockDue()) set({ lockStatus: 'locked' });
        if (isLockDue() || isPromptDeferred) await get().unlockApp();
      },
    };
  });
}
