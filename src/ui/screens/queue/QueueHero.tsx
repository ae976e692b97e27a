import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatNumber } from '../../../domain/formatCount';
import type { QueueSummary } from '../../../domain/queue/summarizeQueue';
import { findFirstRiskyItem } from '../../../domain/refresh/nextItem';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CompletionRing } from '../../components/CompletionRing';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useVaultState } from '../../hooks/useStores';

function describeQueue(summary: QueueSummary): { title: string; subtitle: string } {
  const { isAllClear, toRefreshCount, healthyOpenCount, openFindingCounts } = summary;
  if (isAllClear) return { title: 'All clear', subtitle: 'Every login is checked and done' };
  if (toRefreshCount === 0) {
    return {
      title: 'Nothing to refresh',
      subtitle: healthyOpenCount > 0 ? 'The rest are healthy' : 'Some checks haven’t finished',
    };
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
  const summary = useVaultState((state) => state.summary);
  const firstId = useVaultState(({ queue }) => findFirstRiskyItem(queue)?.credential.id);
  const { title, subtitle } = describeQueue(summary);
  return (
    <Card background="hero">
      <Row gap="md" isWrapping>
        <CompletionRing summary={summary} />
        <Column style={styles.text}>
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

const styles = StyleSheet.create({ text: { flexGrow: 1, flexBasis: 100 } });
