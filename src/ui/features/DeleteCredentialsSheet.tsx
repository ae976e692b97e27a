import type { ReactElement } from 'react';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { ConfirmationSheet } from './ConfirmationSheet';
import { getItemsLabel } from './credentialLabels';
import { UnsavedPasswordsWarning } from './UnsavedPasswordsWarning';

interface Props {
  items: readonly QueueItem[];
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteCredentialsSheet({ items, ...handlers }: Props): ReactElement {
  const subject = items.length === 1 ? 'the login and its' : 'the logins and their';
  return (
    <ConfirmationSheet
      {...handlers}
      title={`Delete ${getItemsLabel(items)}?`}
      message={`This removes ${subject} password history from this app, with any new password made here. Nothing changes on the site or in your browser.`}
      confirmLabel="Delete"
      isDestructive
    >
      <UnsavedPasswordsWarning credentials={items.map(({ credential }) => credential)} />
    </ConfirmationSheet>
  );
}
