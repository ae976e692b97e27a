import { useState, type ReactElement } from 'react';
import type { PendingPassword } from '../../../domain/credential/credential';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StepMarker } from '../../components/NumberedSteps';
import { PasswordText } from '../../components/PasswordText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { StepCard } from './StepCard';

interface Props {
  name: string;
  newPassword: PendingPassword;
  onMark: () => void;
  onRejected: () => void;
  onUsedOther: () => void;
}

export function ConfirmStep({ name, newPassword, onMark, onRejected, onUsedOther }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  if (newPassword.isCopied) {
    return (
      <StepCard number={3} state="active" title="Did the site accept it?">
        <Text color="textMuted">If your browser offers to update the password for {name}, say yes.</Text>
        <Column gap="xs">
          <Button label="Mark as Updated" icon="check" isLarge onPress={onMark} />
          <Row gap="xs" isWrapping>
            <Button label="The site rejected it" variant="text" isFlexible onPress={onRejected} />
            <Button label="I used another" variant="text" isFlexible onPress={onUsedOther} />
          </Row>
        </Column>
      </StepCard>
    );
  }

  function confirmMark(): void {
    setIsConfirming(false);
    onMark();
  }

  return (
    <Card>
      <Row gap="md">
        <StepMarker number={3} state="upcoming" />
        <Column isFlexible>
          <Button label="Mark as Updated" variant="tonal" onPress={() => setIsConfirming(true)} />
        </Column>
      </Row>
      {isConfirming && (
        <ConfirmationSheet
          title="Is this the site’s password now?"
          message="You haven’t copied it. Say yes only if you typed exactly this on the site."
          confirmLabel="Yes, it’s changed"
          cancelLabel="Not yet"
          onConfirm={confirmMark}
          onCancel={() => setIsConfirming(false)}
        >
          <PasswordText password={newPassword.value} />
        </ConfirmationSheet>
      )}
    </Card>
  );
}
