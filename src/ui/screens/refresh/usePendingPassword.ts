import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Credential } from '../../../domain/credential/credential';
import { needsPendingPassword } from '../../../domain/refresh/newPassword';
import { useStores, useVaultState } from '../../hooks/useStores';

/** Has a pending password generated and saved while `credential` lacks a valid one, unless `isSuspended`. */
export function usePendingPassword(
  credential: Credential,
  isSuspended: boolean,
): { hasSaveFailed: boolean; retrySave: () => void } {
  const { refreshActions } = useStores();
  const isFocused = useIsFocused();
  const isMissing = useVaultState(({ vault }) => needsPendingPassword(credential, vault.generatorSettings));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const shouldPrepare = isMissing && isFocused && !isSuspended && !hasSaveFailed;

  useEffect(() => {
    if (shouldPrepare)
      void refreshActions.preparePassword(credential.id).then((isSaved) => setHasSaveFailed(!isSaved));
  }, [credential.id, refreshActions, shouldPrepare]);

  return { hasSaveFailed, retrySave: () => setHasSaveFailed(false) };
}
