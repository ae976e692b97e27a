import { useDeferredValue, useMemo } from 'react';
import { suggestAccountGroups } from '../../../domain/accounts/accountGroups';
import type { Credential } from '../../../domain/credential/credential';
import { useVaultState } from '../../hooks/useStores';

/** Returns the suggested groups that still have a member to refresh. */
export function useAccountSuggestions(): Credential[][] {
  const credentials = useDeferredValue(useVaultState(({ vault }) => vault.credentials));
  return useMemo(
    () => suggestAccountGroups(credentials).filter((group) => group.some(({ status }) => status !== 'done')),
    [credentials],
  );
}
