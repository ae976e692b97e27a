import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countUnchecked, findTodoStep } from '../../../domain/progress/progress';
import type { QueueSummary } from '../../../domain/queue/summarizeQueue';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CountTile } from '../../components/CountTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { formatCount, formatNumber } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import { SPACING } from '../../theme/tokens';
import { CompletionRing } from './CompletionRing';
import { Confetti } from './Confetti';
import { describeKeptBreached, describeProgress, isAllClear } from './progressMessages';

function OutcomeTiles({ summary }: { summary: QueueSummary }): ReactElement | null {
  const navigation = useNavigation();
  const outcomes = [
    { kind: 'refreshed', label: 'Refreshed', count: summary.refreshedCount },
    { kind: 'kept', label: 'Kept', count: summary.keptCount },
    { kind: 'setAside', label: 'Set aside', count: summary.setAsideCount },
    { kind: 'skipped', label: 'Skipped', count: summary.skippedCount },
  ] as const;
  if (summary.todoCount === summary.totalCount) return null;
  return (
    <Row isWrapping>
      {outcomes
        .filter(({ count }) => count > 0)
        .map(({ kind, label, count }) => (
          <CountTile
            key={kind}
            variant="hero"
            value={formatNumber(count)}
            valueColor="onHero"
            label={label}
            onPress={() => navigation.navigate('CredentialList', { kind })}
          />
        ))}
    </Row>
  );
}

function KeepStrongButton({ strongCount }: { strongCount: number }): ReactElement {
  const { credentialActions } = useStores();
  const offerUndo = useUndoOffer();
  const passwords = formatCount(strongCount, 'strong password');
  return (
    <Button
      label={`Keep ${passwords}`}
      variant="hero"
      isLarge
      onPress={() => void offerUndo(credentialActions.keepStrongCredentials(), `Kept ${passwords}`)}
    />
  );
}

/** `hasFinishedQueue` is true on arrival from the last step of the plan, which is announced. */
export function ProgressHero({ hasFinishedQueue }: { hasFinishedQueue: boolean }): ReactElement {
  const plan = useVaultState((state) => state.plan);
  const summary = useVaultState((state) => state.summary);
  const uncheckedCount = countUnchecked(useVaultState(({ queue }) => queue));
  const { title, message } = describeProgress({ plan, summary, uncheckedCount, hasFinishedQueue });
  const warning = summary.keptBreachedCount > 0 ? `${describeKeptBreached(summary)}. ` : '';
  useAnnouncement(hasFinishedQueue ? `${warning}${title}` : null);

  const isCelebrating = hasFinishedQueue && isAllClear(summary);
  const isStacked = useIsNarrowLayout() || isCelebrating;
  const canKeepStrong = plan.strongItems.length > 0 && findTodoStep(plan.steps) === undefined;
  return (
    <Card background="hero" style={styles.hero}>
      <Column isCentered gap="lg" style={!isStacked && styles.sideBySide}>
        <Column isCentered style={isCelebrating && styles.celebratedRing}>
          {isCelebrating && <Confetti />}
          <CompletionRing summary={summary} />
        </Column>
        <Column gap="xs" isFlexible={!isStacked}>
          <Text
            role="heading"
            variant={isCelebrating ? 'largeTitle' : 'title'}
            color="onHero"
            isCentered={isStacked}
          >
            {title}
          </Text>
          <Text color="onHeroMuted" isCentered={isStacked}>
            {message}
          </Text>
        </Column>
      </Column>
      {canKeepStrong && <KeepStrongButton strongCount={plan.strongItems.length} />}
      <OutcomeTiles summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row', gap: 20 },
  celebratedRing: { marginVertical: SPACING.md },
});
