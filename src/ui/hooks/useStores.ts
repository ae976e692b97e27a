import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { isOutOfDateInBrowser } from '../../domain/credential/passwords';
import { findQueueItem, type QueueItem } from '../../domain/queue/buildQueue';
import type { Stores } from '../../stores/createStores';
import type { VaultState } from '../../stores/vaultStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useVaultState<Selection>(selector: (state: VaultState) => Selection): Selection {
  return useStore(useStores().vaultStore, selector);
}

/** Returns undefined once the credential is deleted. */
export function useQueueItem(credentialId: string): QueueItem | undefined {
  return useVaultState(({ queue }) => findQueueItem(queue, credentialId));
}

/** True while the lock screen or the background cover hides the app's content. */
export function useIsContentHidden(): boolean {
  return useStore(
    useStores().lockStore,
    ({ lockStatus, isInBackground }) => lockStatus === 'locked' || isInBackground,
  );
}

/** Returns the number of credentials on the checklist of Save updated passwords. */
export function useNotInBrowserCount(): number {
  return useVaultState(({ vault }) => vault.credentials).filter(isOutOfDateInBrowser).length;
}
