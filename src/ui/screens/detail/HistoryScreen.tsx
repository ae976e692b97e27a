import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HistoryEntry, PendingPassword } from '../../../domain/credential/credential';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ListCard, SectionLabel } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { CardList } from '../../features/CardList';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { CredentialHeading } from '../../features/CredentialHeading';
import { getUsernameLabel } from '../../features/credentialLabels';
import { PasswordRow } from '../../features/FieldRow';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { formatCompactNumber, formatCount } from '../../formatCount';
import { useQueueItem, useStores } from '../../hooks/useStores';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { MissingCredentialScreen } from './MissingCredentialScreen';

/** `recordedAt` is when a password entered the history, not when it was shown or copied. */
const KIND_LABELS: Record<HistoryEntry['kind'], { label: string; timePrefix: string }> = {
  previous: { label: 'Earlier password', timePrefix: 'Replaced' },
  candidate: { label: 'Tried, and the site may have it', timePrefix: 'Moved here' },
  shown: { label: 'Shown, but never copied', timePrefix: 'Moved here' },
  discarded: { label: 'Offered in a refresh, but not chosen', timePrefix: 'Moved here' },
  conflicting: { label: 'From an import, but not chosen', timePrefix: 'Imported' },
};

function getPendingLabel({ kind, isCopied }: PendingPassword): string {
  if (isCopied) return 'New, copied but not marked as updated';
  return kind === 'entered' ? 'New, entered but not marked as updated' : 'New, shown but not copied';
}

function HistoryRow({ entry, onRestore }: { entry: HistoryEntry; onRestore: () => void }): ReactElement {
  const formatTime = useTimeFormatter();
  const { label, timePrefix } = KIND_LABELS[entry.kind];
  return (
    <>
      <PasswordRow label={label} password={entry.password} />
      <Row isSpread isWrapping style={styles.rowFooter}>
        <Column gap="xs" style={styles.facts}>
          {entry.breachCount > 0 && (
            <Badge tone="danger" label={`Breached ×${formatCompactNumber(entry.breachCount)}`} />
          )}
          <Text variant="footnote" color="textMuted">
            {timePrefix} {formatTime(entry.recordedAt)}
          </Text>
        </Column>
        <Button label="Restore" variant="neutral" icon="reopen" onPress={onRestore} />
      </Row>
    </>
  );
}

export function HistoryScreen({ route }: StackScreenProps<'History'>): ReactElement {
  const { credentialId } = route.params;
  const { credentialActions } = useStores();
  const offerUndo = useUndoOffer();
  const item = useQueueItem(credentialId);
  const [entryToRestore, setEntryToRestore] = useState<HistoryEntry | null>(null);
  if (!item) return <MissingCredentialScreen />;
  const { password, pendingPassword, history } = item.credential;
  const hasOtherPasswords = pendingPassword !== null || history.length > 0;

  function restoreEntry(entry: HistoryEntry): void {
    setEntryToRestore(null);
    void offerUndo(credentialActions.restorePassword(credentialId, entry.password), 'Password restored');
  }

  const header = (
    <>
      <CredentialHeading
        item={item}
        subtitle={hasOtherPasswords ? 'Locked out? One of these may work.' : getUsernameLabel(item.login)}
      />
      <ListCard>
        {/* The keys mask a row again when its password changes. */}
        <PasswordRow key={password} label="Current password" password={password} />
        {pendingPassword && (
          <PasswordRow
            key={pendingPassword.value}
            label={getPendingLabel(pendingPassword)}
            password={pendingPassword.value}
          />
        )}
      </ListCard>
      {history.length > 0 && <SectionLabel>History, newest first</SectionLabel>}
      {!hasOtherPasswords && (
        <StatusMessage
          icon="history"
          title="No other passwords"
          message="Every password that you copy or replace for this login is kept here."
        />
      )}
    </>
  );
  return (
    <Screen header={<StackHeader title="Password history" />}>
      <CardList
        items={history}
        getKey={(entry) => entry.password}
        header={header}
        renderRow={(entry) => <HistoryRow entry={entry} onRestore={() => setEntryToRestore(entry)} />}
      />
      {entryToRestore && (
        <ConfirmationSheet
          title="Restore this password?"
          message={`It becomes the current password in this app, and the login goes to To do. Nothing changes on the site. ${pendingPassword ? 'The one it replaces and the unfinished new one stay' : 'The one it replaces stays'} in the history.`}
          confirmLabel="Restore password"
          onConfirm={() => restoreEntry(entryToRestore)}
          onCancel={() => setEntryToRestore(null)}
        >
          {entryToRestore.breachCount > 0 && (
            <Callout
              tone="danger"
              icon="breach"
              message={`It appears ${formatCount(entryToRestore.breachCount, 'time')} in known leaks. Restore it only if the site still has it, then refresh it.`}
            />
          )}
        </ConfirmationSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rowFooter: { marginTop: -SPACING.xs, paddingBottom: SPACING.md },
  facts: { alignItems: 'flex-start', flexShrink: 1 },
});
