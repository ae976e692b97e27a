import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { isRefreshUnfinished } from '../../../domain/credential/passwords';
import type { PasswordFile } from '../../../domain/export/buildPasswordFile';
import { isUpdatedByFile, type ExportTarget } from '../../../domain/export/exportTargets';
import { groupByKey } from '../../../domain/groupByKey';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { Sheet } from '../../features/Sheet';
import { SheetButtons } from '../../features/SheetParts';
import { formatCount, formatTruncatedList } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import { OMISSION_LABELS, TARGET_LABELS } from './browserMessages';

const MAX_NAME_COUNT = 50;
const FAILURE_TITLE = 'Couldn’t save the file';
const UNFINISHED_LABEL = 'Not in the file: a new password that you haven’t marked as updated';

interface Props {
  target: ExportTarget;
  file: PasswordFile;
  onClose: () => void;
}

/** Names what the file lacks, by reason. */
function OmissionList({ file }: Pick<Props, 'file'>): ReactElement[] {
  const labelledItems = useVaultState(({ queue }) => queue).flatMap((item) => {
    const labels = (file.omissions.get(item.credential.id) ?? []).map(
      (omission) => OMISSION_LABELS[omission],
    );
    if (isRefreshUnfinished(item.credential)) labels.push(UNFINISHED_LABEL);
    return labels.map((label) => ({ label, item }));
  });
  return Array.from(
    groupByKey(labelledItems, ({ label }) => label),
    ([label, group]) => (
      <Column key={label}>
        <Text variant="footnoteStrong">{label}</Text>
        <Text variant="footnote" color="textMuted">
          {formatTruncatedList(group, MAX_NAME_COUNT, ({ item }) => item.displayName)}
        </Text>
      </Column>
    ),
  );
}

function describeContents(target: ExportTarget, passwordCount: number): string {
  if (passwordCount === 0)
    return 'None of these passwords can go in a file. Copy them from the list instead.';
  const contents = `It holds ${formatCount(passwordCount, 'password')} from this list, and none that you ticked off.`;
  if (target === 'chrome') return `${contents} Notes that you have in Chrome stay as they are.`;
  if (target === 'firefox') return contents;
  return `${contents} This app can import it on a new phone. It won’t update your password manager.`;
}

export function SaveFileSheet({ target, file, onClose }: Props): ReactElement {
  const { exportActions, noticeStore } = useStores();
  const [saveState, setSaveState] = useState<'idle' | 'saving' | 'failed'>('idle');
  const passwordCount = file.includedLogins.size;
  useAnnouncement(saveState === 'failed' ? FAILURE_TITLE : null);

  async function saveFile(): Promise<void> {
    setSaveState('saving');
    const result = await exportActions.savePasswordFile(target);
    setSaveState(result.kind === 'failed' ? 'failed' : 'idle');
    if (result.kind !== 'saved') return;
    noticeStore.getState().showNotice({ kind: 'confirmation', message: 'File saved' });
    onClose();
  }

  return (
    <Sheet
      title={isUpdatedByFile(target) ? `A file for ${TARGET_LABELS[target]}` : 'A copy to keep'}
      message={describeContents(target, passwordCount)}
      onClose={onClose}
    >
      <OmissionList file={file} />
      {passwordCount > 0 && (
        <Callout
          tone="warning"
          icon="alert"
          title="The file is not encrypted"
          message="Anyone who opens it can read these passwords. Keep it out of email and cloud drives."
        />
      )}
      {passwordCount > 0 && Platform.OS === 'android' && (
        <Text variant="footnote" color="textMuted">
          The picker opens in Documents: tap Use this folder. Android doesn’t let apps use Downloads itself.
        </Text>
      )}
      {saveState === 'failed' && (
        <Callout
          tone="warning"
          icon="fileError"
          title={FAILURE_TITLE}
          message="Try again, and pick another folder on this phone."
        />
      )}
      <SheetButtons cancelLabel={passwordCount > 0 ? 'Cancel' : 'Back to the list'} onCancel={onClose}>
        {passwordCount > 0 && (
          <Button
            label="Choose a folder and save"
            icon="saveFile"
            isLarge
            isBusy={saveState === 'saving'}
            onPress={() => void saveFile()}
          />
        )}
      </SheetButtons>
    </Sheet>
  );
}
