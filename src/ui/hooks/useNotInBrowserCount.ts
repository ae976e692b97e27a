import { useVaultState } from './useStores';

/** The number of refreshed logins that no import has shown to be in the browser. */
export function useNotInBrowserCount(): number {
  return useVaultState(({ vault }) => vault.credentials).filter(({ isSavedInBrowser }) => !isSavedInBrowser)
    .length;
}
