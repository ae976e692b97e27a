import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HistoryEntry } from '../../../domain/credential/credential';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { CredentialHeading } from '../../features/CredentialHeading';
import { getUsernameLabel } from '../../features/credentialLabels';
import { PasswordRow } from '../../features/FieldRow';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { useQueueItem, useStores } from '../../hooks/useStores';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { StackScreenProps } from '../../navigation/routes';

const KIND_LABELS: Record<HistoryEntry['kind'], string> = {
  previous: 'Replaced',
  candidate: 'Copied',
  discarded: 'Tried',
};

export function HistoryScreen({ route }: StackScreenProps<'History'>): ReactElement {
  const { credentialActions } = useStores();
  const formatTime = useTimeFormatter();
  const credential = useQueueItem(route.params.credentialId)?.credential;
  const [passwordToRestore, setPasswordToRestore] = useState<string | null>(null);
  if (!credential) return <Screen />;

  function restorePassword(password: string): void {
    setPasswordToRestore(null);
    void credentialActions.restorePassword(route.params.credentialId, password);
  }

  return (
    <Screen header={<StackHeader title="Password history" />}>
      <ScrollContent>
        <CredentialHeading
          credential={credential}
          subtitle={
            credential.history.length > 0
              ? 'Locked out? One of these may work.'
              : getUsernameLabel(credential)
          }
        />
        <Card style={styles.entry}>
          <PasswordRow key={credential.password} label="Current password" password={credential.password} />
        </Card>
        {credential.history.map(({ password, kind, at }) => (
          <Card key={password} style={styles.restorableEntry}>
            <PasswordRow label={`${KIND_LABELS[kind]} ${formatTime(at)}`} password={password} />
            <Button
              label="Restore"
              variant="neutral"
              icon="reopen"
              onPress={() => setPasswordToRestore(password)}
            />
          </Card>
        ))}
        {credential.history.length === 0 && (
          <StatusMessage
            icon="history"
            title="No other passwords"
            message="Every password that you copy or replace for this login is kept here."
          />
        )}
      </ScrollContent>
      {passwordToRestore !== null && (
        <ConfirmationSheet
          title="Restore this password?"
          message="It becomes the current password in this app, and the login goes back to To do. The site doesn’t change, and the one it replaces stays in the history."
          confirmLabel="Restore password"
          onConfirm={() => restorePassword(passwordToRestore)}
          onCancel={() => setPasswordToRestore(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 0 },
  restorableEntry: { paddingTop: 0, gap: 0 },
});
