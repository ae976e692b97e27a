import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { QueueSummary } from '../../../domain/queue/summarizeQueue';
import { findStartTarget } from '../../../domain/plan/planNavigation';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { CompletionRing } from '../../features/CompletionRing';
import { formatCount, formatNumber } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';

/** With less room than this for the text, the button wraps to its own line. */
const MIN_TEXT_WIDTH = 90;

function describeQueue(summary: QueueSummary): { title: string; subtitle: string } {
  const { isComplete, toRefreshCount, healthyOpenCount, openFindingCounts } = summary;
  if (isComplete) return { title: 'All clear', subtitle: 'Every login is checked and done' };
  if (toRefreshCount === 0) {
    const isRestHealthy = healthyOpenCount > 0 && healthyOpenCount === summary.totalCount - summary.doneCount;
    return isRestHealthy
      ? { title: 'Nothing to refresh', subtitle: 'The rest are healthy' }
      : { title: 'Nothing to refresh yet', subtitle: 'Some checks haven’t finished' };
  }
  return {
    title: `${formatNumber(toRefreshCount)} to refresh`,
    subtitle:
      openFindingCounts.breached > 0
        ? `${formatCount(openFindingCounts.breached, 'was', 'were')} found in breaches`
        : 'The riskiest come first',
  };
}

export function QueueHero(): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const summary = useVaultState((state) => state.summary);
  const firstId = useVaultState(({ plan }) => findStartTarget(plan.steps)?.credentialId);
  const { title, subtitle } = describeQueue(summary);
  return (
    <Card background="hero">
      <Row gap="md" isWrapping>
        <CompletionRing summary={summary} />
        <Column style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
          <Text variant="headline" color="onHero">
            {title}
          </Text>
          <Text variant="footnote" color="onHeroMuted">
            {subtitle}
          </Text>
        </Column>
        {firstId !== undefined && (
          <Button
            label="Start"
            variant="hero"
            onPress={() => navigation.navigate('Refresh', { credentialId: firstId })}
          />
        )}
      </Row>
    </Card>
  );
}
