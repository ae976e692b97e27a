import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueueSummary } from '../../../domain/queue/summarizeQueue';
import { Card } from '../../components/Card';
import { HeroRings } from '../../components/HeroRings';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { CompletionRing } from '../../features/CompletionRing';
import { formatCount, formatNumber } from '../../formatCount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Confetti } from './Confetti';

function describeResult({ skippedCount, isComplete }: QueueSummary): { title: string; message: string } {
  if (skippedCount > 0) {
    return {
      title: 'End of the queue',
      message: `${formatCount(skippedCount, 'skipped login is', 'skipped logins are')} waiting for when you’re ready.`,
    };
  }
  return {
    title: 'You did it',
    message: isComplete
      ? 'All clear. You’ve been through every password.'
      : 'You’ve been through every password.',
  };
}

function Total({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <Column isCentered style={[styles.total, { backgroundColor: useColors().heroInset }]}>
      <Text variant="title" color="onHero" isCounter>
        {formatNumber(count)}
      </Text>
      <Text variant="footnote" color="onHeroMuted">
        {label}
      </Text>
    </Column>
  );
}

/** Shown on arrival from the last item of the queue. The confetti is for a queue with nothing skipped. */
export function Celebration({ summary }: { summary: QueueSummary }): ReactElement {
  const { title, message } = describeResult(summary);
  useAnnouncement(title);
  return (
    <Card background="hero" style={styles.celebration}>
      <HeroRings centerX="50%" centerY="28%" />
      <Column isCentered style={styles.ring}>
        {summary.skippedCount === 0 && <Confetti />}
        <CompletionRing summary={summary} isLarge />
      </Column>
      <Column gap="xs">
        <Text role="heading" variant="largeTitle" color="onHero" isCentered>
          {title}
        </Text>
        <Text color="onHeroMuted" isCentered>
          {message}
        </Text>
      </Column>
      <Row isWrapping>
        <Total count={summary.refreshedCount} label="refreshed" />
        <Total count={summary.keptCount} label="kept" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { marginBottom: SPACING.sm },
  celebration: { gap: SPACING.xl, paddingTop: SPACING.xxl, overflow: 'hidden' },
  total: { flexGrow: 1, flexBasis: 110, padding: SPACING.sm, borderRadius: RADIUS.tile },
});
