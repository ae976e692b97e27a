import type { PropsWithChildren, ReactElement } from 'react';
import { Button } from '../components/Button';
import { Sheet } from './Sheet';
import { SheetButtons } from './SheetParts';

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
  cancelLabel,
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
      <SheetButtons cancelLabel={cancelLabel} onCancel={onCancel}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          isLarge
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
      </SheetButtons>
    </Sheet>
  );
}
