import { useMemo, useState, type ReactElement } from 'react';
import { exportCredentials } from '../../../domain/export/exportCredentials';
import type { FileSaveResult } from '../../../ports';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ListCard, SectionLabel } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NumberedSteps } from '../../components/NumberedSteps';
import { StatusMessage, type StatusMessageProps } from '../../components/StatusMessage';
import { getUsernameLabel } from '../../features/credentialLabels';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { formatCount } from '../../formatCount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores, useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';

const BROWSER_STEPS = [
  '*Chrome:* Google Password Manager › Settings › Import passwords\n*Safari:* Settings › Apps › Safari › Import',
  'Check that the new passwords arrived. A browser may keep the one it already has.',
  '*Delete the file.* Your next import here shows which ones your browser has.',
];

function describeState(result: FileSaveResult['kind'] | null, exportedCount: number): StatusMessageProps {
  if (result === 'saved')
    return {
      icon: 'check',
      title: 'File saved',
      message: 'Import it into your browser, then delete it.',
    };
  if (result === 'failed')
    return {
      icon: 'alert',
      tone: 'warning',
      title: 'Couldn’t save the file',
      message: 'Try again, and pick another folder on this phone.',
    };
  if (exportedCount === 0)
    return {
      icon: 'saveFile',
      title: 'No file to save',
      message: 'Passwords that you refresh wait here until your browser has them.',
    };
  return {
    icon: 'saveFile',
    title: formatCount(exportedCount, 'updated password'),
    message: 'If your browser didn’t save them, this phone has the only copy. Bring them over in one file.',
  };
}

export function SavePasswordsScreen({ navigation }: StackScreenProps<'SavePasswords'>): ReactElement {
  const { exportActions } = useStores();
  const credentials = useVaultState(({ vault }) => vault.credentials);
  const { exportedCredentials, omittedCredentials } = useMemo(
    () => exportCredentials(credentials),
    [credentials],
  );
  const [result, setResult] = useState<FileSaveResult['kind'] | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const state = describeState(result, exportedCredentials.length);
  const hasFile = exportedCredentials.length > 0;
  useAnnouncement(result && result !== 'cancelled' ? state.title : null);

  async function saveFile(): Promise<void> {
    setIsSaving(true);
    setResult((await exportActions.saveUpdatedPasswords()).kind);
    setIsSaving(false);
  }

  const footer =
    hasFile && result !== 'saved' ? (
      <Button
        label="Choose a folder and save"
        icon="saveFile"
        isLarge
        isBusy={isSaving}
        onPress={() => void saveFile()}
      />
    ) : (
      <Button label="Done" isLarge onPress={navigation.goBack} />
    );
  return (
    <Screen header={<StackHeader title="Save updated passwords" />} footer={footer}>
      <ScrollContent isCentered={!hasFile}>
        <StatusMessage {...state} />
        {hasFile && (
          <Callout
            tone="warning"
            icon="alert"
            title="The file is not encrypted"
            message="Anyone who opens it can read these passwords. Keep it on this phone, not in a cloud drive."
          />
        )}
        {omittedCredentials.length > 0 && (
          <>
            <SectionLabel>
              Copy these by hand: a spreadsheet could run them as a formula, so the file leaves them out
            </SectionLabel>
            <ListCard>
              {omittedCredentials.map((credential) => (
                <ListRow
                  key={credential.id}

                  title={credential.name}
                  subtitle={getUsernameLabel(credential)}
                  hasChevron
                  onPress={() => navigation.navigate('Detail', { credentialId: credential.id })}
                />
              ))}
            </ListCard>
          </>
        )}
        {hasFile && (
          <>
            <SectionLabel>Then import it into your browser</SectionLabel>
            <NumberedSteps steps={BROWSER_STEPS} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
