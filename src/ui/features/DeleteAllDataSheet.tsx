import { useState, type ReactElement } from 'react';
import { Callout } from '../components/Callout';
import { TextField } from '../components/TextField';
import { formatCount } from '../formatCount';
import { useStores, useVaultState } from '../hooks/useStores';
import { ConfirmationSheet } from './ConfirmationSheet';
import { UnsavedPasswordsWarning } from './UnsavedPasswordsWarning';

const CONFIRMATION_WORD = 'DELETE';

interface Props {
  title: string;
  confirmLabel: string;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteAllDataSheet({ onDeleted, ...sheetProps }: Props): ReactElement {
  const { appActions } = useStores();
  const { credentials, generatorHistory, plaintextFiles } = useVaultState(({ vault }) => vault);
  const [typedText, setTypedText] = useState('');
  const [deletionState, setDeletionState] = useState<'idle' | 'running' | 'failed'>('idle');

  async function deleteAllData(): Promise<void> {
    setDeletionState('running');
    if (await appActions.deleteAllData()) onDeleted();
    else setDeletionState('failed');
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      message="This erases every login, its history and your progress from this app, for good. Your browser keeps its own passwords."
      isDestructive
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD || deletionState === 'running'}
      onConfirm={() => void deleteAllData()}
    >
      <UnsavedPasswordsWarning credentials={credentials} />
      {generatorHistory.length > 0 && (
        <Callout
          tone="warning"
          icon="history"
          message={`This includes ${formatCount(generatorHistory.length, 'password')} that you copied from the Generator.`}
        />
      )}
      {plaintextFiles.length > 0 && (
        <Callout
          tone="warning"
          icon="file"
          message={`This doesn’t delete ${plaintextFiles.map(({ name }) => name).join(' or ')}, where anyone can read your passwords. Do that in the Files app.`}
        />
      )}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        error={deletionState === 'failed' ? 'Couldn’t delete everything. Try again.' : null}
      />
    </ConfirmationSheet>
  );
}
