import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ImportPreview } from '../../../stores/importStore';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column } from '../../components/Stack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { formatCount } from '../../formatCount';
import { useStores } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import { ImportSummary } from './ImportSummary';
import { buildPreviewLists } from './previewLists';
import { ReplaceAllSheet } from './ReplaceAllSheet';

const SAVE_FAILURE_TITLE = 'Couldn’t save these logins';

interface Props {
  preview: ImportPreview;
  onImported: () => void;
  onUndone: () => void;
  onCancel: () => void;
}

export function PreviewStep({ preview, onImported, onUndone, onCancel }: Props): ReactElement {
  const { saveState, changeChoices, confirmImport } = useStore(useStores().importStore);
  const offerUndo = useUndoOffer();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const { choices, parsedExport, simulation } = preview;
  const lists = useMemo(() => buildPreviewLists(parsedExport, simulation), [parsedExport, simulation]);
  useAnnouncement(saveState === 'failed' ? SAVE_FAILURE_TITLE : null);

  async function mergeFile(): Promise<void> {
    if ((await confirmImport()).kind !== 'failed') onImported();
  }

  async function replaceCredentials(): Promise<void> {
    setIsConfirmingReplace(false);
    const removedCount = lists.removed.length;
    const message = removedCount > 0 ? `${formatCount(removedCount, 'login')} replaced` : 'File imported';
    if (await offerUndo(confirmImport(), message, onUndone)) onImported();
    else cancelReplacement();
  }

  function cancelReplacement(): void {
    setIsConfirmingReplace(false);
    changeChoices({ removesIrreplaceable: false });
  }

  const footer = (
    <>
      <Column gap="sm">
        {saveState === 'failed' && (
          <Callout
            tone="warning"
            icon="alert"
            title={SAVE_FAILURE_TITLE}
            message="Nothing changed. Free up some space and try again."
          />
        )}
        <Button
          label="Import and check"
          isLarge
          isBusy={saveState === 'saving'}
          onPress={() => (choices.mode === 'merge' ? void mergeFile() : setIsConfirmingReplace(true))}
        />
      </Column>
      <Button label="Cancel" variant="text" isDisabled={saveState === 'saving'} onPress={onCancel} />
    </>
  );

  return (
    <Screen header={<StackHeader title="Import" />} footer={footer}>
      <ScrollContent>
        <ImportSummary preview={preview} lists={lists} />
        <Callout
          tone="warning"
          icon="idea"
          message="Delete the exported file afterwards. Anyone who opens it can read your passwords."
        />
      </ScrollContent>
      {isConfirmingReplace && (
        <ReplaceAllSheet
          preview={preview}
          onConfirm={() => void replaceCredentials()}
          onCancel={cancelReplacement}
        />
      )}
    </Screen>
  );
}
