import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Stage } from '../../../domain/plan/buildPlan';
import { findTodoStep, listStageSteps } from '../../../domain/progress/progress';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { ProgressRing } from '../../components/ProgressRing';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { STAGE_LABELS } from '../../features/credentialLabels';
import { FollowUpTasks } from '../../features/FollowUpTasks';
import { Screen, ScrollContent } from '../../features/Screen';
import { shortenName } from '../../features/shortNames';
import { SiteIconRow } from '../../features/SiteIconRow';
import { useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { describeMilestone, type Milestone } from './milestoneMessages';

const EMBLEMS: Record<Milestone['state'], { icon: IconName; color: ColorName }> = {
  secured: { icon: 'healthy', color: 'heroHighlight' },
  keptBreached: { icon: 'breach', color: 'heroWarning' },
  incomplete: { icon: 'pending', color: 'heroHighlight' },
};

function MilestoneCard({ stage, onPress }: { stage: Stage; onPress: () => void }): ReactElement {
  const plan = useVaultState((state) => state.plan);
  const queue = useVaultState((state) => state.queue);
  const isNarrowLayout = useIsNarrowLayout();
  const { state, title, message, summary } = describeMilestone(queue, plan, stage);
  useAnnouncement(useIsFocused() ? `${title}. ${message}` : null);
  const { icon, color } = EMBLEMS[state];
  const ringSize = isNarrowLayout ? 64 : 112;
  return (
    <Card background="hero" style={[styles.card, !isNarrowLayout && styles.spaciousCard]}>
      <ProgressRing
        fraction={summary.totalCount === 0 ? 1 : summary.doneCount / summary.totalCount}
        size={ringSize}
        strokeWidth={ringSize / 10}
        color={color}
      >
        <Icon name={icon} color="onHero" size={ringSize * 0.4} />
      </ProgressRing>
      <Column gap="sm">
        <Text role="heading" variant={isNarrowLayout ? 'title' : 'largeTitle'} color="onHero" isCentered>
          {title}
        </Text>
        <Text color="onHeroMuted" isCentered>
          {message}
        </Text>
      </Column>
      {summary.totalCount > 0 && (
        <Touchable onPress={onPress} style={styles.accounts}>
          <SiteIconRow
            items={listStageSteps(plan, stage).map(({ item }) => item)}
            maxCount={6}
            size={36}
            isCentered
          />
          <Text variant="footnoteStrong" color="heroHighlight" isCentered>
            See these accounts
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

export function MilestoneScreen({ navigation, route }: StackScreenProps<'Milestone'>): ReactElement {
  const { stage } = route.params;
  const nextStep = useVaultState(({ plan }) => findTodoStep(plan.steps));

  const footer = (
    <>
      {nextStep ? (
        <Button
          label={
            nextStep.stage === stage
              ? `Continue with ${shortenName(nextStep.item)}`
              : `Go on to ${STAGE_LABELS[nextStep.stage].toLowerCase()}`
          }
          isLarge
          onPress={() => navigation.replace('Refresh', { credentialId: nextStep.item.credential.id })}
        />
      ) : (
        <Button
          label="See your progress"
          isLarge
          onPress={() => navigation.popTo('Tabs', { screen: 'Progress', params: { hasFinishedQueue: true } })}
        />
      )}
      <Button
        label="That’s enough for today"
        variant="text"
        onPress={() => navigation.popTo('Tabs', { screen: 'Queue' })}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent>
        <MilestoneCard stage={stage} onPress={() => navigation.push('Plan', { stage })} />
        <FollowUpTasks title="Before you stop" />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  spaciousCard: { marginTop: SPACING.sm, paddingVertical: SPACING.xl, gap: SPACING.lg },
  accounts: { alignSelf: 'stretch', gap: SPACING.sm },
});
