import { isOutOfDateInBrowser } from '../../domain/credential/passwords';
import { useVaultState } from './useStores';

/** The number of refreshed logins that no import { isOutOfDateInBrowser } from '../../domain/credential/passwords';
import has shown to be in the browser. */
export function useNotInBrowserCount(): number {
  return useVaultState(({ vault }) => vault.credentials).filter(isOutOfDateInBrowser).length;
}
