import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CLIPBOARD_TIMEOUT_MS, getRemainingClipboardTime, isStoredPassword } from '../domain/clipboard';
import type { ClipboardDeadline, Vault } from '../domain/vault/vault';
import type { Adapters } from '../ports';
import type { NoticeStore } from './noticeStore';
import type { VaultStore } from './vaultStore';

/** `expired`: the system removed the text, unless other text had replaced it, which iOS does not reveal. */
type CopyOutcome = 'cleared' | 'expired' | 'replaced' | 'failed';

/** `unknown`: this process knows of no copy of the text. */
export type CopyStatus = 'onClipboard' | CopyOutcome | 'unknown';

interface ClipboardState {
  /**
   * Non-null while the clipboard may still hold text that this app copied. The vault has a copy for the next
   * process, but this one cannot rely on it: a copy must work when that save fails.
   */
  deadline: ClipboardDeadline | null;
  /** The text that `deadline` is for. Only its digest is stored, so a restart needs `identifyCopiedText`. */
  copiedText: string | null;
  lastOutcome: { text: string | null; outcome: CopyOutcome } | null;
  /** False where the text can be cleared only while this app has focus (Android). */
  clearsInBackground: boolean;
  /** Copies `text` and restarts the timeout. Shows `confirmation`, if any. Resolves to false on failure. */
  copyText(text: string, confirmation?: string): Promise<boolean>;
  /** Adopts the stored deadline after a restart. */
  restoreDeadline(): Promise<void>;
  /** Sets `copiedText` to `text` when the restored deadline is for it. */
  identifyCopiedText(text: string): Promise<void>;
  /** Clears an overdue copy, or restarts the timer, which does not run in the background. */
  enforceDeadline(): Promise<void>;
  /**
   * Clears a copy of this app's, or a password of `erasedVault`, without waiting for the deadline.
   * `erasedVault` is null when the data was unreadable. Resolves to false on failure.
   */
  clearCopiedText(erasedVault: Vault | null): Promise<boolean>;
}

export type ClipboardStore = StoreApi<ClipboardState>;

export function getCopyStatus({ copiedText, lastOutcome }: ClipboardState, text: string): CopyStatus {
  if (copiedText === text) return 'onClipboard';
  return lastOutcome?.text === text ? lastOutcome.outcome : 'unknown';
}

/** The only writer of the clipboard. */
export function createClipboardStore(
  {
    clipboard,
    clock,
    cryptoProvider,
    haptics,
  }: Pick<Adapters, 'clipboard' | 'clock' | 'cryptoProvider' | 'haptics'>,
  vaultStore: VaultStore,
  noticeStore: NoticeStore,
): ClipboardStore {
  const { showNotice, showWarning, withdrawWarning } = noticeStore.getState();
  // A clear that is still comparing must not erase a copy that was made after it started.
  const runSerially = pLimit(1);
  let cancelTimer: (() => void) | undefined;

  /** A failed save does not block copying: with a full disk, the user still needs their passwords. */
  async function storeDeadline(clipboardDeadline: ClipboardDeadline | null): Promise<void> {
    await vaultStore
      .getState()
      .updateVault(
        (vault) => (vault.clipboardDeadline === clipboardDeadline ? vault : { ...vault, clipboardDeadline }),
        { isSilent: true },
      );
  }

  async function hasDigest(text: string, deadline: ClipboardDeadline | null): Promise<boolean> {
    return (await cryptoProvider.computeSha1(text)) === deadline?.textDigest;
  }

  return createStore<ClipboardState>((set, get) => {
    async function endCopy(outcome: CopyOutcome): Promise<void> {
      set({ deadline: null, copiedText: null, lastOutcome: { text: get().copiedText, outcome } });
      withdrawWarning('clipboardClearFailed');
      await storeDeadline(null);
    }

    async function clearClipboard(): Promise<boolean> {
      try {
        await clipboard.clear();
      } catch {
        showWarning('clipboardClearFailed');
        return false;
      }
      await endCopy('cleared');
      return true;
    }

    async function isOwnCopy(text: string): Promise<boolean> {
      if (await hasDigest(text, get().deadline)) return true;
      // A kill between storing a deadline and copying leaves the previous copy, whose digest is overwritten.
      return get().copiedText === null && isStoredPassword(vaultStore.getState().vault, text);
    }

    async function mayHoldSecret(erasedVault: Vault | null): Promise<boolean> {
      // A read can prompt there, and a copy without a deadline expires by itself.
      if (clipboard.hasSystemExpiry) return get().deadline !== null;
      const text = await clipboard.readText();
      if (text === '' || erasedVault === null) return true;
      return isStoredPassword(erasedVault, text) || hasDigest(text, get().deadline);
    }

    /** Ends the copy when other text has replaced it, and otherwise clears it if `isDue`. */
    async function checkCopy(deadline: ClipboardDeadline, isDue: boolean): Promise<void> {
      if (get().deadline !== deadline) return;
      if (clipboard.hasSystemExpiry) {
        // The system expiry is a wall-clock time, so moving the clock back postpones it.
        const isPostponed = clock.getTime() < deadline.copiedAt;
        if (isDue) await (isPostponed ? clearClipboard() : endCopy('expired'));
        return;
      }
      const text = await clipboard.readText();
      // '' also means that the app has no focus, so the deadline stays for the next `enforceDeadline`.
      if (text === '') return;
      if (!(await isOwnCopy(text))) await endCopy('replaced');
      else if (isDue) await clearClipboard();
    }

    function startExpiryTimer(deadline: ClipboardDeadline): void {
      cancelTimer?.();
      cancelTimer = clock.startTimer(
        () => void runSerially(checkCopy, deadline, true),
        getRemainingClipboardTime(deadline.copiedAt, clock.getTime()),
      );
    }

    return {
      deadline: null,
      copiedText: null,
      lastOutcome: null,
      clearsInBackground: clipboard.hasSystemExpiry,

      copyText: (text, confirmation) =>
        runSerially(async () => {
          const deadline = { textDigest: await cryptoProvider.computeSha1(text), copiedAt: clock.getTime() };
          // Stored first, so that no kill leaves a copy without a deadline.
          await storeDeadline(deadline);
          try {
            await clipboard.writeText(text, deadline.copiedAt + CLIPBOARD_TIMEOUT_MS);
          } catch {
            set({ lastOutcome: { text, outcome: 'failed' } });
            showWarning('copyFailed');
            await storeDeadline(get().deadline);
            return false;
          }
          set({ deadline, copiedText: text, lastOutcome: { text: get().copiedText, outcome: 'replaced' } });
          startExpiryTimer(deadline);
          withdrawWarning('copyFailed');
          haptics.playLightImpact();
          if (confirmation) showNotice({ kind: 'confirmation', message: confirmation });
          return true;
        }),

      restoreDeadline() {
        set({ deadline: get().deadline ?? vaultStore.getState().vault.clipboardDeadline });
        return get().enforceDeadline();
      },

      identifyCopiedText: (text) =>
        runSerially(async () => {
          if (await hasDigest(text, get().deadline)) set({ copiedText: text });
        }),

      enforceDeadline: () =>
        runSerially(async () => {
          const { deadline } = get();
          if (!deadline) return;
          const isDue = getRemainingClipboardTime(deadline.copiedAt, clock.getTime()) === 0;
          if (!isDue) startExpiryTimer(deadline);
          await checkCopy(deadline, isDue);
          // Repeats a save that failed at the time of the copy.
          await storeDeadline(get().deadline);
        }),

      clearCopiedText: (erasedVault) =>
        runSerially(async () => {
          if ((await mayHoldSecret(erasedVault)) && !(await clearClipboard())) return false;
          set({ deadline: null, copiedText: null, lastOutcome: null });
          return true;
        }),
    };
  });
}
