import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ImportMode } from '../../../domain/vault/applyImport';
import type { ImportPreview } from '../../../stores/importStore';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ListCard, SectionLabel } from '../../components/Card';
import { RadioRow } from '../../components/ChoiceRows';
import { Column } from '../../components/Stack';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { formatCount } from '../../formatCount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { ImportSummary } from './ImportSummary';
import { ReplaceAllSheet } from './ReplaceAllSheet';

const MODE_QUESTION = 'What about the logins already here?';
const SAVE_FAILURE_TITLE = 'Couldn’t save these logins';

interface Props {
  preview: ImportPreview;
  onImported: () => void;
  onCancel: () => void;
}

export function PreviewStep({ preview, onImported, onCancel }: Props): ReactElement {
  const { importStore, vaultStore } = useStores();
  const saveState = useStore(importStore, (state) => state.saveState);
  // Read once: the count changes with the import itself, while this screen is still visible.
  const [existingCount] = useState(() => vaultStore.getState().summary.totalCount);
  const [isMerging, setIsMerging] = useState(true);
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  useAnnouncement(saveState === 'failed' ? SAVE_FAILURE_TITLE : null);

  async function importLogins(mode: ImportMode): Promise<void> {
    setIsConfirmingReplace(false);
    if (await importStore.getState().confirmImport(mode)) onImported();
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
          onPress={() => (isMerging ? void importLogins('merge') : setIsConfirmingReplace(true))}
        />
      </Column>
      <Button label="Cancel" variant="text" isDisabled={saveState === 'saving'} onPress={onCancel} />
    </>
  );

  return (
    <Screen header={<StackHeader title="Import" />} footer={footer}>
      <ScrollContent>
        <ImportSummary preview={preview} isMerging={isMerging} />
        {existingCount > 0 && (
          <>
            <SectionLabel>{MODE_QUESTION}</SectionLabel>
            <ListCard role="radiogroup" aria-label={MODE_QUESTION}>
              <RadioRow
                title="Merge"
                subtitle="Add new logins and keep your progress"
                isChecked={isMerging}
                onPress={() => setIsMerging(true)}
              />
              <RadioRow
                title="Replace all"
                subtitle={`Remove the ${formatCount(existingCount, 'login')} in this app first`}
                isChecked={!isMerging}
                onPress={() => setIsMerging(false)}
              />
            </ListCard>
          </>
        )}
        <Callout
          tone="warning"
          icon="idea"
          message="Delete the exported file afterwards. Anyone who opens it can read your passwords."
        />
      </ScrollContent>
      {isConfirmingReplace && (
        <ReplaceAllSheet
          onConfirm={(mode) => void importLogins(mode)}
          onCancel={() => setIsConfirmingReplace(false)}
        />
      )}
    </Screen>
  );
}
