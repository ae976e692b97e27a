import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../ports';

const BRIEF_DURATION_MS = 3_000;
const EXTENDED_DURATION_MS = 10_000;

/** A failure that a store reports. The UI has the sentence for each. */
export type WarningCode =
  | 'authenticationFailed'
  | 'clipboardClearFailed'
  | 'copyFailed'
  | 'noScreenLock'
  | 'openSiteFailed'
  | 'saveFailed'
  | 'screenProtectionFailed'
  | 'temporaryFileRemains'
  | 'undoFailed';

/** Reverts one change. Resolves to false when the save fails. */
export type Undo = () => Promise<boolean>;

/** `onUndone` lets the screen that made the change return to it. */
type UndoableNotice = { kind: 'undoable'; message: string; undo: Undo; onUndone?: () => void };

export type Notice =
  { kind: 'confirmation'; message: string } | { kind: 'warning'; code: WarningCode } | UndoableNotice;

interface NoticeState {
  /** A stack: the last one is on screen, and all those below it are undoable. */
  notices: Notice[];
  showNotice(notice: Notice): void;
  showWarning(code: WarningCode): void;
  /** Removes the warning with `code`, once a later success has made it untrue. */
  withdrawWarning(code: WarningCode): void;
  /** Runs the undo of `notice` unless it has left the screen, so a second call cannot apply it twice. */
  undoNotice(notice: UndoableNotice): Promise<void>;
  /** Removes the notice on screen, which uncovers the one below. */
  dismissNotice(): void;
  clearNotices(): void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function getVisibleNotice({ notices }: NoticeState): Notice | undefined {
  return notices[notices.length - 1];
}

/** Holds the transient messages. Changes made in quick succession can be undone one by one, newest first. */
export function createNoticeStore({ clock }: Pick<Adapters, 'clock'>): NoticeStore {
  let cancelTimer: (() => void) | undefined;

  return createStore<NoticeState>((set, get) => {
    function setNotices(notices: Notice[]): void {
      cancelTimer?.();
      set({ notices });
      const notice = getVisibleNotice(get());
      if (!notice) return;
      // The notices below an expired undo are older still.
      const expireNotice = notice.kind === 'undoable' ? get().clearNotices : get().dismissNotice;
      const durationMs = notice.kind === 'confirmation' ? BRIEF_DURATION_MS : EXTENDED_DURATION_MS;
      cancelTimer = clock.startTimer(expireNotice, durationMs);
    }

    return {
      notices: [],

      showNotice: (notice) =>
        setNotices([...get().notices.filter(({ kind }) => kind === 'undoable'), notice]),

      showWarning: (code) => get().showNotice({ kind: 'warning', code }),

      withdrawWarning(code) {
        const notice = getVisibleNotice(get());
        if (notice?.kind === 'warning' && notice.code === code) get().dismissNotice();
      },

      async undoNotice(notice) {
        if (getVisibleNotice(get()) !== notice) return;
        get().dismissNotice();
        if (await notice.undo()) return notice.onUndone?.();
        get().showNotice(notice);
        get().showWarning('undoFailed');
      },

      dismissNotice: () => setNotices(get().notices.slice(0, -1)),

      clearNotices: () => setNotices([]),
    };
  });
}
