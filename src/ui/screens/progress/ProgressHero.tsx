import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { computePercent, getMotivation } from '../../../domain/progress/progress';
import type { QueueSummary } from '../../../domain/queue/summarizeQueue';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { CompletionRing } from '../../features/CompletionRing';
import { formatNumber } from '../../formatCount';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { SPACING } from '../../theme/tokens';

const ALL_CLEAR_MESSAGE = { title: 'All clear', message: 'Every login is checked, and refreshed or kept.' };

export function ProgressHero({ summary }: { summary: QueueSummary }): ReactElement {
  const isStacked = useIsNarrowLayout();
  const { title, message } = summary.isComplete
    ? ALL_CLEAR_MESSAGE
    : getMotivation(computePercent(summary.doneCount, summary.totalCount));
  return (
    <Card background="hero" style={[styles.hero, !isStacked && styles.sideBySide]}>
      <CompletionRing summary={summary} isLarge />
      <Column gap="xs" isFlexible={!isStacked}>
        <Text role="heading" variant="title" color="onHero" isCentered={isStacked}>
          {title}
        </Text>
        <Text color="onHeroMuted" isCentered={isStacked}>
          {message}
        </Text>
        {summary.doneCount > 0 && (
          <Text variant="footnote" color="heroHighlight" isCentered={isStacked}>
            {formatNumber(summary.refreshedCount)} refreshed · {formatNumber(summary.keptCount)} kept
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.lg, padding: 20 },
  sideBySide: { flexDirection: 'row', gap: 20 },
});
