import type { PropsWithChildren, ReactElement } from 'react';
import { Button } from '../components/Button';
import { Column } from '../components/Stack';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Handles a dismissal other than by the cancel button; by default it cancels too. */
  onDismiss?: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Sheet title={title} message={message} onClose={onDismiss}>
      {children}
      <Column gap="xs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          isLarge
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={onCancel} />
      </Column>
    </Sheet>
  );
}
