import { useMemo } from 'react';
import type { SetAsideOutcome } from '../../../domain/credential/credential';
import { getCredentialId, type QueueItem } from '../../../domain/queue/buildQueue';
import { getItemsLabel } from '../../features/credentialLabels';
import { formatCount } from '../../formatCount';
import { useStores } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';

/** Each action offers one Undo, and resolves to false when the save fails. */
interface ItemActions {
  /** Skips the to-do ones of `items`, so a wait for a reset email is retained. */
  skipItems: (items: readonly QueueItem[]) => Promise<boolean>;
  deleteItems: (items: readonly QueueItem[]) => Promise<boolean>;
  setItemsAside: (items: readonly QueueItem[], outcome: SetAsideOutcome) => Promise<boolean>;
  setImportance: (items: readonly QueueItem[], importance: 'key' | 'notKey') => Promise<boolean>;
  keepStrongItems: (strongCount: number) => Promise<boolean>;
}

export function useItemActions(): ItemActions {
  const { credentialActions } = useStores();
  const offerUndo = useUndoOffer();
  return useMemo(
    () => ({
      skipItems(items) {
        const todoItems = items.filter(({ status }) => status === 'todo');
        return offerUndo(credentialActions.skipCredentials(todoItems), `${getItemsLabel(todoItems)} skipped`);
      },
      deleteItems: (items) =>
        offerUndo(
          credentialActions.deleteCredentials(items.map(getCredentialId)),
          `${getItemsLabel(items)} deleted`,
        ),
      setItemsAside: (items, outcome) =>
        offerUndo(
          credentialActions.setCredentialsAside(items.map(getCredentialId), outcome),
          `${getItemsLabel(items)} set aside`,
        ),
      setImportance: (items, importance) =>
        offerUndo(
          credentialActions.setImportance(items.map(getCredentialId), importance),
          `${getItemsLabel(items)} marked as ${importance === 'key' ? 'key' : 'not key'}`,
        ),
      keepStrongItems: (strongCount) =>
        offerUndo(
          credentialActions.keepStrongCredentials(),
          `Kept ${formatCount(strongCount, 'strong password')}`,
        ),
    }),
    [credentialActions, offerUndo],
  );
}
