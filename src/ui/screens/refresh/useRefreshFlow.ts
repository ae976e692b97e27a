import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { needsChange } from '../../../domain/plan/buildPlan';
import { findNextDestination } from '../../../domain/plan/planNavigation';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import type { ChangeResult } from '../../../stores/vaultStore';
import { useStores } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import type { StackScreenProps } from '../../navigation/routes';

export type RefreshNavigation = StackScreenProps<'Refresh'>['navigation'];

export interface RefreshFlow {
  /** Stays as it was from the start of `finishRefresh`, so that no new password is generated for it. */
  item: QueueItem;
  listIds: string[] | undefined;
  isFinishing: boolean;
  /** Saves the change that ends this refresh, offers Undo and moves on. Resolves to false on failure. */
  finishRefresh(saveChange: () => Promise<ChangeResult>, message: string): Promise<boolean>;
  /** Offers an Undo of `change` that returns to this credential. Resolves to false when the save failed. */
  offerUndo(change: Promise<ChangeResult>, message: string): Promise<boolean>;
  showNextDestination(): void;
}

export function useRefreshFlow(storedItem: QueueItem, listIds: string[] | undefined): RefreshFlow {
  const navigation = useNavigation<RefreshNavigation>();
  const isFocused = useIsFocused();
  const { noticeStore, vaultStore } = useStores();
  const offerStoreUndo = useUndoOffer();
  const [finishing, setFinishing] = useState<{ item: QueueItem; isSaved: boolean } | null>(null);
  const credentialId = storedItem.credential.id;
  const wasStrong = finishing !== null && !needsChange(finishing.item);

  const showNextDestination = useCallback(() => {
    const { queue, plan } = vaultStore.getState();
    const destination = findNextDestination(queue, plan, { credentialId, listIds, wasStrong });
    switch (destination.kind) {
      case 'refresh':
        return navigation.setParams({ credentialId: destination.credentialId });
      case 'milestone':
        return navigation.replace('Milestone', { stage: destination.stage });
      case 'listEnd':
        return navigation.goBack();
      case 'planEnd':
        return navigation.popTo('Tabs', { screen: 'Progress', params: { hasFinishedQueue: true } });
    }
  }, [credentialId, listIds, navigation, vaultStore, wasStrong]);

  // A save can end while another screen covers this one. The flow then moves on when the user returns.
  const shouldMoveOn = finishing?.isSaved === true && isFocused;
  useEffect(() => {
    if (shouldMoveOn) showNextDestination();
  }, [shouldMoveOn, showNextDestination]);

  /** Runs on whichever screen shows by then, also after this one is unmounted. */
  function returnToCredential(): void {
    setFinishing(null);
    const routeNames = navigation.getState().routes.map(({ name }) => name);
    if (routeNames.includes('Refresh')) navigation.popTo('Refresh', { credentialId, listIds });
    else if (routeNames.at(-1) === 'Milestone') navigation.replace('Refresh', { credentialId, listIds });
    else navigation.navigate('Refresh', { credentialId, listIds });
  }

  function offerUndo(change: Promise<ChangeResult>, message: string): Promise<boolean> {
    return offerStoreUndo(change, message, returnToCredential);
  }

  async function finishRefresh(saveChange: () => Promise<ChangeResult>, message: string): Promise<boolean> {
    if (finishing) return false;
    setFinishing({ item: storedItem, isSaved: false });
    const isSaved = await offerUndo(saveChange(), message).catch(() => {
      noticeStore.getState().showWarning('saveFailed');
      return false;
    });
    setFinishing(isSaved ? { item: storedItem, isSaved } : null);
    return isSaved;
  }

  return {
    item: finishing?.item ?? storedItem,
    listIds,
    isFinishing: finishing !== null,
    finishRefresh,
    offerUndo,
    showNextDestination,
  };
}
