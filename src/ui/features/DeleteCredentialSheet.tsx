import type { ReactElement } from 'react';
import type { Credential } from '../../domain/credential/credential';
import { ConfirmationSheet } from './ConfirmationSheet';
import { UnsavedPasswordsWarning } from './UnsavedPasswordsWarning';

interface Props {
  credential: Credential;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteCredentialSheet({ credential, ...handlers }: Props): ReactElement {
  return (
    <ConfirmationSheet
      {...handlers}
      title={`Delete ${credential.name}?`}
      message="This removes the login and its password history from this app. Your account and your browser stay as they are."
      confirmLabel="Delete"
      isDestructive
    >
      <UnsavedPasswordsWarning credentials={[credential]} />
    </ConfirmationSheet>
  );
}
