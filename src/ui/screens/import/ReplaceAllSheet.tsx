import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { hasUnsavedPassword } from '../../../domain/credential/passwords';
import type { ImportMode } from '../../../domain/vault/applyImport';
import { RadioRow } from '../../components/ChoiceRows';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { UnsavedPasswordsWarning } from '../../features/UnsavedPasswordsWarning';
import { formatCount } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';

interface Props {
  onConfirm: (mode: ImportMode) => void;
  onCancel: () => void;
}

export function ReplaceAllSheet({ onConfirm, onCancel }: Props): ReactElement {
  const credentials = useVaultState(({ vault }) => vault.credentials);
  const [mode, setMode] = useState<ImportMode>('replaceSaved');
  return (
    <ConfirmationSheet
      title={`Replace ${formatCount(credentials.length, 'login')}?`}
      message="The logins in this app, with their password history, make way for the ones in the file. This can’t be undone."
      confirmLabel="Replace and check"
      isDestructive
      onConfirm={() => onConfirm(mode)}
      onCancel={onCancel}
    >
      <UnsavedPasswordsWarning credentials={credentials} />
      {credentials.some(hasUnsavedPassword) && (
        <View role="radiogroup" aria-label="Logins with new passwords">
          <RadioRow
            title="Keep those logins"
            subtitle="Replace only the rest"
            isChecked={mode === 'replaceSaved'}
            onPress={() => setMode('replaceSaved')}
          />
          <RadioRow
            title="Remove them too"
            subtitle="Their new passwords are gone for good"
            isChecked={mode === 'replaceAll'}
            onPress={() => setMode('replaceAll')}
          />
        </View>
      )}
    </ConfirmationSheet>
  );
}
