import { isOutOfDateInBrowser } from '../../domain/credential/passwords';
import { useVaultState } from './useStores';

/** Returns the number of credentials on the checklist of Save updated passwords. */
export function useNotInBrowserCount(): number {
  return useVaultState(({ vault }) => vault.credentials).filter(isOutOfDateInBrowser).length;
}
