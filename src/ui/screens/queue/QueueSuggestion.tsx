import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { isAwaitingEmail } from '../../../domain/queue/credentialLists';
import {
  dismissSuggestion,
  findSuggestion,
  type DismissibleKind,
  type Suggestion,
} from '../../../domain/queue/suggestions';
import { Button } from '../../components/Button';
import { BreachCheckBanner } from '../../features/BreachCheckBanner';
import { shortenName } from '../../features/shortNames';
import { formatCount, formatNumber } from '../../formatCount';
import { useAuditResult } from '../../hooks/useAuditResult';
import { useStores, useVaultState } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { SuggestionCard } from './SuggestionCard';
import { useItemActions } from './useItemActions';

function UnfinishedCard({ firstItem, count }: Extract<Suggestion, { kind: 'unfinished' }>): ReactElement {
  const navigation = useNavigation();
  const isWaiting = isAwaitingEmail(firstItem.credential);
  return (
    <SuggestionCard
      icon={isWaiting ? 'mail' : 'resume'}
      tone="warning"
      title={`Continue with ${shortenName(firstItem)}`}
      message={isWaiting ? 'Has the reset email arrived?' : 'Did the site accept the new password?'}
      onPress={() => navigation.navigate('Refresh', { credentialId: firstItem.credential.id })}
    >
      {count > 1 && (
        <Button
          label={`See all ${formatNumber(count)} unfinished`}
          variant="tonal"
          isFlexible
          onPress={() => navigation.navigate('CredentialList', { kind: 'unfinished' })}
        />
      )}
    </SuggestionCard>
  );
}

function DismissibleCard({
  suggestion,
}: {
  suggestion: Extract<Suggestion, { kind: DismissibleKind }>;
}): ReactElement {
  const navigation = useNavigation();
  const { auditStore, clock, noticeStore, vaultStore } = useStores();
  const { keepStrongItems } = useItemActions();

  const saveDismissal = (): Promise<boolean> =>
    vaultStore.getState().updateVault(dismissSuggestion(suggestion.kind));

  async function postponeReminder(): Promise<void> {
    if (await saveDismissal())
      noticeStore.getState().showNotice({ kind: 'confirmation', message: 'Hidden until tomorrow' });
  }

  function rerunAudit(): void {
    void auditStore.getState().rerunAudit();
    navigation.navigate('Audit');
  }

  const reminderDismissal = { label: 'Hide until tomorrow', onPress: () => void postponeReminder() };
  const offerDismissal = { label: 'No thanks', onPress: () => void saveDismissal() };

  switch (suggestion.kind) {
    case 'savePasswords':
      return (
        <SuggestionCard
          icon="saveFile"
          tone="warning"
          title={`Bring ${formatCount(suggestion.count, 'password')} to your browser`}
          message={`It may still fill in the old ${suggestion.count === 1 ? 'one' : 'ones'}`}
          onPress={() => navigation.navigate('SavePasswords')}
          dismissal={reminderDismissal}
        />
      );
    case 'deleteExport':
      return (
        <SuggestionCard
          icon="delete"
          tone="warning"
          title={
            suggestion.fileCount === 1
              ? 'Delete the exported file'
              : `Delete ${suggestion.fileCount} exported files`
          }
          message={`Anyone can read the passwords in ${suggestion.fileCount === 1 ? 'it' : 'them'}`}
          onPress={() => navigation.navigate('DeleteExport')}
          dismissal={reminderDismissal}
        />
      );
    case 'checkOverdue':
      return (
        <SuggestionCard
          icon="scan"
          tone="accent"
          title={`Checked ${formatCount(differenceInCalendarDays(clock.getTime(), suggestion.oldestCheckedAt), 'day')} ago`}
          message="There may be new leaks"
          dismissal={offerDismissal}
        >
          <Button label="Check again" variant="tonal" isFlexible onPress={rerunAudit} />
          <Button
            label="Import new file"
            variant="neutral"
            isFlexible
            onPress={() => navigation.navigate('Import')}
          />
        </SuggestionCard>
      );
    case 'keepStrong':
      return (
        <SuggestionCard
          icon="healthy"
          tone="accent"
          title="Already strong"
          message={`${formatCount(suggestion.count, 'password needs', 'passwords need')} no change`}
          onPress={() => navigation.navigate('CredentialList', { kind: 'strong' })}
          dismissal={offerDismissal}
        >
          <Button
            label={`Keep ${formatCount(suggestion.count, 'strong password')}`}
            variant="tonal"
            isFlexible
            onPress={() => void keepStrongItems(suggestion.count)}
          />
        </SuggestionCard>
      );
  }
}

/** Shows at most one of an unfinished refresh, the breach check's banner and another suggestion, in that order. */
export const QueueSuggestion = memo(function QueueSuggestion(): ReactElement | null {
  const { auditStore, clock } = useStores();
  const vaultState = useVaultState((state) => state);
  const isAuditIdle = useStore(auditStore, ({ phase }) => phase === 'idle');
  const auditResult = useAuditResult();
  // Renders again when the date changes, which ends a reminder's dismissal.
  useToday();
  const suggestion = findSuggestion(vaultState, clock.getTime());
  if (suggestion?.kind === 'unfinished') return <UnfinishedCard {...suggestion} />;
  if (!isAuditIdle || auditResult) return <BreachCheckBanner />;
  return suggestion && <DismissibleCard suggestion={suggestion} />;
});
