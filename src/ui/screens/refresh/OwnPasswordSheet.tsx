import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Credential } from '../../../domain/credential/credential';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { StrengthMeter } from '../../components/StrengthMeter';
import { TextField } from '../../components/TextField';
import { useStores } from '../../hooks/useStores';

/** Both keyboards type exactly the keys pressed: no smart quotes on iOS, no learned words on Android. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function OwnPasswordSheet({
  credential,
  onClose,
}: {
  credential: Credential;
  onClose: () => void;
}): ReactElement {
  const { refreshActions } = useStores();
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string | null>(null);

  function changePassword(text: string): void {
    setPassword(text);
    setError(null);
  }

  async function savePassword(): Promise<void> {
    if (password === credential.password) setError('That’s the current password. Enter the new one.');
    else if (await refreshActions.setOwnPassword(credential.id, password)) onClose();
    else setError('Couldn’t save it. Free up some space and try again.');
  }

  return (
    <ConfirmationSheet
      title="Use my own"
      message="Type or paste the password that you chose, or that your browser suggested."
      confirmLabel="Use this password"
      isConfirmDisabled={password === ''}
      onConfirm={() => void savePassword()}
      onCancel={onClose}
      // A stray tap outside the sheet must not discard typed text.
      onDismiss={() => password === '' && onClose()}
    >
      <TextField
        label="New password"
        value={password}
        onChangeText={changePassword}
        error={error}
        keyboardType={KEYBOARD_TYPE}
        autoFocus
        isMonospaced
      />
      {password !== '' && <StrengthMeter password={password} />}
    </ConfirmationSheet>
  );
}
