import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatNumber } from '../../domain/formatCount';
import { useVaultState } from '../hooks/useStores';
import { ListRow } from './ListRow';

/** The number of refreshed logins that no import has shown to be in the browser. */
export function useUnsavedCount(): number {
  return useVaultState(({ vault }) => vault.credentials).filter(({ isSavedInBrowser }) => !isSavedInBrowser)
    .length;
}

export function SavePasswordsRow({ unsavedCount }: { unsavedCount: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="saveFile"
      title="Save updated passwords"
      subtitle={
        unsavedCount > 0
          ? `${formatNumber(unsavedCount)} to bring back to your browser`
          : 'None waiting for your browser'
      }
      hasChevron
      onPress={() => navigation.navigate('SavePasswords')}
    />
  );
}
