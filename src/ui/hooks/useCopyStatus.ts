import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getCopyStatus, type CopyStatus } from '../../stores/clipboardStore';
import { useStores } from './useStores';

/** Returns what has become of the latest copy of `text`, also of one made before a restart. */
export function useCopyStatus(text: string): CopyStatus {
  const { clipboardStore } = useStores();
  const hasUnidentifiedCopy = useStore(
    clipboardStore,
    ({ deadline, copiedText }) => deadline !== null && copiedText === null,
  );
  useEffect(() => {
    if (hasUnidentifiedCopy) void clipboardStore.getState().identifyCopiedText(text);
  }, [clipboardStore, hasUnidentifiedCopy, text]);
  return useStore(clipboardStore, (state) => getCopyStatus(state, text));
}
