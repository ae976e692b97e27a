import { useCallback } from 'react';
import type { ChangeResult } from '../../stores/vaultStore';
import { useStores } from './useStores';

/** Resolves to false when the save failed. `onUndone` runs once the undo is stored. */
type OfferUndo = (change: Promise<ChangeResult>, message: string, onUndone?: () => void) => Promise<boolean>;

/** Returns the function that waits for a change and, unless it changed nothing, shows a message with Undo. */
export function useUndoOffer(): OfferUndo {
  const { showNotice } = useStores().noticeStore.getState();
  return useCallback(
    async (change, message, onUndone) => {
      const result = await change;
      if (result.kind === 'saved') showNotice({ kind: 'undoable', message, undo: result.undo, onUndone });
      return result.kind !== 'failed';
    },
    [showNotice],
  );
}
