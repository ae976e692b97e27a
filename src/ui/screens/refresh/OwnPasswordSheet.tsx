import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../../components/TextField';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { StrengthMeter } from '../../features/StrengthMeter';

/** Both keyboards type exactly the keys pressed: no smart quotes on iOS, no learned words on Android. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface Props {
  currentPassword: string;
  title: string;
  confirmLabel: string;
  /** Resolves to false when the save failed. The sheet then stays open with its text. */
  onSubmit: (password: string) => Promise<boolean>;
  onClose: () => void;
}

export function OwnPasswordSheet({ currentPassword, onSubmit, onClose, ...sheetProps }: Props): ReactElement {
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string | null>(null);

  function changePassword(text: string): void {
    setPassword(text);
    setError(null);
  }

  async function savePassword(): Promise<void> {
    if (password === currentPassword) setError('That’s the current password. Enter the new one.');
    else if (await onSubmit(password)) onClose();
    else setError('Couldn’t save it. Free up some space and try again.');
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      message="Type or paste the password that you chose, or that your browser suggested."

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
