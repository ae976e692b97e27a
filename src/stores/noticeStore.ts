import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../ports';

const BRIEF_DURATION_MS = 3_000;
const EXTENDED_DURATION_MS = 10_000;

export interface Notice {
  message: string;
  kind: 'confirmation' | 'warning';
  /** Resolves to false when the undo could not be saved. */
  undo?: () => Promise<boolean>;
  /** The entry whose refresh continues after the undo. */
  resumedCredentialId?: string;
}

interface NoticeState {
  notice: Notice | null;
  showNotice(notice: Notice): void;
  dismissNotice(): void;
}

export type NoticeStore = StoreApi<NoticeState>;

/** Holds the one transient message on screen. A new notice replaces the previous one, and its undo. */
export function createNoticeStore({ clock }: Pick<Adapters, 'clock'>): NoticeStore {
  let cancelTimer: (() => void) | undefined;

  return createStore<NoticeState>((set, get) => ({
    notice: null,
    showNotice(notice) {
      const isBrief = notice.kind === 'confirmation' && !notice.undo;
      cancelTimer?.();
      cancelTimer = clock.startTimer(get().dismissNotice, isBrief ? BRIEF_DURATION_MS : EXTENDED_DURATION_MS);
      set({ notice });
    },
    dismissNotice() {
      cancelTimer?.();
      set({ notice: null });
    },
  }));
}
