import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CLIPBOARD_TIMEOUT_MS, getRemainingClipboardTime } from '../domain/clipboard/clipboardTimeout';
import type { ClipboardDeadline } from '../domain/vault/vault';
import type { Adapters } from '../ports';
import type { NoticeStore } from './noticeStore';
import type { VaultStore } from './vaultStore';

interface ClipboardState {
  /** Non-null while the clipboard may still hold text that this app copied. */
  deadline: ClipboardDeadline | null;
  /** The text that `deadline` is for. Null also after a restart, since only its digest is stored. */
  copiedText: string | null;
  /** False where the text can be cleared only while this app has focus (Android). */
  clearsInBackground: boolean;
  /** Copies `text` and restarts the timeout. Shows `confirmation`, if any. Resolves to false on failure. */
  copyText(text: string, confirmation?: string): Promise<boolean>;
  /** Adopts the stored deadline after a restart. */
  restoreDeadline(): Promise<void>;
  /** Clears an overdue copy, or restarts the timer, which does not run in the background. */
  enforceDeadline(): Promise<void>;
  /** Clears text that this app copied without waiting for the deadline. Resolves to false on failure. */
  clearCopiedText(): Promise<boolean>;
}

export type ClipboardStore = StoreApi<ClipboardState>;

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
  const { showNotice, showWarning } = noticeStore.getState();
  // A clear that is still comparing must not erase a copy that was made after it started.
  const runSerially = pLimit(1);
  let cancelTimer: (() => void) | undefined;

  return createStore<ClipboardState>((set, get) => {
    /** A failed save does not block copying: with a full disk, the user still needs their passwords. */
    async function setDeadline(
      deadline: ClipboardDeadline | null,
      copiedText: string | null = null,
    ): Promise<void> {
      set({ deadline, copiedText });
      await vaultStore
        .getState()
        .updateVault(
          (vault) =>
            vault.clipboardDeadline === deadline ? vault : { ...vault, clipboardDeadline: deadline },
          { isSilent: true },
        );
    }

    async function clearClipboard(): Promise<boolean> {
      try {
        await clipboard.clear();
      } catch {
        showWarning('clipboardClearFailed');
        return false;
      }
      await setDeadline(null);
      return true;
    }

    async function isOtherText(text: string, deadline: ClipboardDeadline): Promise<boolean> {
      return text !== '' && (await cryptoProvider.computeSha1(text)) !== deadline.textDigest;
    }

    async function expireCopy(deadline: ClipboardDeadline): Promise<void> {
      if (get().deadline !== deadline) return;
      if (clipboard.hasSystemExpiry) {
        // The system expiry is a wall-clock time, so moving the clock back postpones it.
        await (clock.getTime() < deadline.copiedAt ? clearClipboard() : setDeadline(null));
        return;
      }
      const text = await clipboard.readText();
      // '' also means that the app has no focus, so the deadline stays for the next `enforceDeadline`.
      if (text === '') return;
      if (await isOtherText(text, deadline)) await setDeadline(null);
      else await clearClipboard();
    }

    function startExpiryTimer(deadline: ClipboardDeadline, delayMs: number): void {
      cancelTimer?.();
      cancelTimer = clock.startTimer(() => void runSerially(expireCopy, deadline), delayMs);
    }

    return {
      deadline: null,
      copiedText: null,
      clearsInBackground: clipboard.hasSystemExpiry,

      copyText: (text, confirmation) =>
        runSerially(async () => {
          const deadline = { textDigest: await cryptoProvider.computeSha1(text), copiedAt: clock.getTime() };
          try {
            await clipboard.writeText(text, deadline.copiedAt + CLIPBOARD_TIMEOUT_MS);
          } catch {
            showWarning('copyFailed');
            return false;
          }
          startExpiryTimer(deadline, CLIPBOARD_TIMEOUT_MS);
          await setDeadline(deadline, text);
          haptics.playLightImpact();
          if (confirmation) showNotice({ kind: 'confirmation', message: confirmation });
          return true;
        }),

      restoreDeadline() {
        set({ deadline: get().deadline ?? vaultStore.getState().vault.clipboardDeadline });
        return get().enforceDeadline();
      },

      enforceDeadline: () =>
        runSerially(async () => {
          const { deadline } = get();
          if (!deadline) return;
          const remainingMs = getRemainingClipboardTime(deadline.copiedAt, clock.getTime());
          if (remainingMs > 0) startExpiryTimer(deadline, remainingMs);
          else await expireCopy(deadline);
        }),

      clearCopiedText: () =>
        runSerially(async () => {
          const { deadline } = get();
          if (!deadline) return true;
          // Reading can prompt where the system expires the text, so the clear is unconditional there.
          if (clipboard.hasSystemExpiry || !(await isOtherText(await clipboard.readText(), deadline))) {
            return clearClipboard();
          }
          await setDeadline(null);
          return true;
        }),
    };
  });
}
