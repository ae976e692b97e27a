import { useEffect, useState, type ReactElement } from 'react';
import type { PlaintextFile } from '../../../domain/export/plaintextFiles';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { useStores } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';

const FAILURE_MESSAGE = 'This app couldn’t delete it. Follow the steps below.';

const KIND_TEXTS: Record<PlaintextFile['kind'], { subtitle: string; consequence: string }> = {
  imported: {
    subtitle: 'You imported this file',
    consequence: 'The logins that you imported stay in this app and in your browser.',
  },
  saved: {
    subtitle: 'This app saved this file',
    consequence: 'Its passwords stay in this app, where you can save a new file.',
  },
};

export function PlaintextFileCard({ file }: { file: PlaintextFile }): ReactElement {
  const { exportActions, noticeStore } = useStores();
  const offerUndo = useUndoOffer();
  const [deletion, setDeletion] = useState<'unavailable' | 'available' | 'confirming' | 'failed'>(
    'unavailable',
  );
  const { subtitle, consequence } = KIND_TEXTS[file.kind];
  useAnnouncement(deletion === 'failed' ? FAILURE_MESSAGE : null);
  useEffect(() => {
    void exportActions.canDeleteFile(file).then((canDelete) => canDelete && setDeletion('available'));
  }, [exportActions, file]);

  async function deleteFile(): Promise<void> {
    setDeletion('unavailable');
    if (!(await exportActions.deleteFile(file))) return setDeletion('failed');
    noticeStore.getState().showNotice({ kind: 'confirmation', message: `Deleted ${file.name}` });
  }

  function renderDismissButton(label: string, variant: 'tonal' | 'neutral'): ReactElement {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label}: ${file.name}`}
        variant={variant}
        isFlexible
        onPress={() => void offerUndo(exportActions.dismissFileReminder(file), 'Reminder removed')}
      />
    );
  }

  const canDelete = deletion === 'available' || deletion === 'confirming';
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="file" tone="warning" />
        <Column isFlexible>
          <Text variant="headline" numberOfLines={4}>
            {file.name}
          </Text>
          <Text variant="footnote" color="textMuted">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {deletion === 'failed' && <Callout tone="warning" icon="alert" message={FAILURE_MESSAGE} />}
      <Row isWrapping>
        {canDelete && (
          <Button
            label="Delete it now"
            accessibilityLabel={`Delete it now: ${file.name}`}
            icon="delete"
            variant="tonal"
            isFlexible
            onPress={() => setDeletion('confirming')}
          />
        )}
        {renderDismissButton('I deleted it', canDelete ? 'neutral' : 'tonal')}
        {file.kind === 'saved' && renderDismissButton('I’m keeping it', 'neutral')}
      </Row>
      {deletion === 'confirming' && (
        <ConfirmationSheet
          title={`Delete ${file.name}?`}
          message={`This can’t be undone. ${consequence}`}
          confirmLabel="Delete the file"
          isDestructive
          onConfirm={() => void deleteFile()}
          onCancel={() => setDeletion('available')}
        />
      )}
    </Card>
  );
}
