import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getQueuePhase, type StagePhase } from '../../../domain/queue/queuePhase';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { STAGE_LABELS } from '../../features/credentialLabels';
import { shortenName } from '../../features/shortNames';
import { SiteIconRow } from '../../features/SiteIconRow';
import { formatCount, formatNumber } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';
import { PlanEndCard } from './PlanEndCard';

function CurrentStageCard({ phase }: { phase: StagePhase }): ReactElement {
  const navigation = useNavigation();
  const { stage, progress, items, startItem, skippedKeyCount } = phase;
  return (
    <Card background="hero">
      <Touchable
        accessibilityHint="Opens your plan"
        onPress={() => navigation.navigate('Plan', { stage })}
        style={styles.planLink}
      >
        <Row isSpread isWrapping style={styles.heading}>
          <Text variant="headline" color="onHero">
            {STAGE_LABELS[stage]}
          </Text>
          <Row gap="xs">
            <Text variant="footnoteStrong" color="heroHighlight" isCounter>
              {formatNumber(progress.doneCount)} of {formatNumber(progress.totalCount)} done
            </Text>
            <Icon name="forward" color="heroHighlight" size={14} />
          </Row>
        </Row>
        <SiteIconRow items={items} maxCount={5} size={40} />
      </Touchable>
      <Button
        label={`Start with ${shortenName(startItem)}`}
        variant="hero"
        isLarge
        onPress={() => navigation.navigate('Refresh', { credentialId: startItem.credential.id })}
      />
      {skippedKeyCount > 0 && (
        <Touchable onPress={() => navigation.navigate('Plan', { stage: 'key' })} style={styles.skippedLink}>
          <Text variant="footnoteStrong" color="heroWarning" isCentered>
            {formatCount(skippedKeyCount, 'key account is', 'key accounts are')} still skipped
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

/** Shows the stage that the plan is in, or what remains after it. */
export function StageCard(): ReactElement {
  const queue = useVaultState((state) => state.queue);
  const plan = useVaultState((state) => state.plan);
  const phase = useMemo(() => getQueuePhase(queue, plan), [plan, queue]);
  return phase.kind === 'stage' ? <CurrentStageCard phase={phase} /> : <PlanEndCard phase={phase} />;
}

const styles = StyleSheet.create({
  planLink: { gap: SPACING.md },
  heading: { rowGap: 0 },
  skippedLink: { marginVertical: -SPACING.md },
});
