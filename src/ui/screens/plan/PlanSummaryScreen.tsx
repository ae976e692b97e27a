import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countUnchecked } from '../../../domain/progress/progress';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { BreachCheckBanner } from '../../features/BreachCheckBanner';
import { FindingTiles } from '../../features/FindingTiles';
import { Screen, ScrollContent } from '../../features/Screen';
import { useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { describePlan } from './summaryMessages';
import { SummaryStages } from './SummaryStages';

/** The end of the first audit. */
export function PlanSummaryScreen({ navigation }: StackScreenProps<'PlanSummary'>): ReactElement {
  const plan = useVaultState((state) => state.plan);
  const isChecked = countUnchecked(useVaultState(({ queue }) => queue)) === 0;
  const isNarrowLayout = useIsNarrowLayout();
  const hasSteps = plan.steps.length > 0;
  const { title, message } = describePlan(plan, isChecked);
  useAnnouncement(useIsFocused() ? title : null);

  const footer = (
    <Button
      label={hasSteps ? 'Start fixing now' : 'Go to the queue'}
      isLarge
      onPress={() => navigation.popTo('Tabs', { screen: 'Queue' })}
    />
  );
  return (
    <Screen footer={footer}>
      <ScrollContent isCentered={!hasSteps}>
        {hasSteps ? (
          <Column gap="sm" style={styles.heading}>
            <Text role="heading" variant={isNarrowLayout ? 'title' : 'largeTitle'}>
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </Column>
        ) : (
          <StatusMessage
            icon={isChecked ? 'healthy' : 'pending'}
            tone={isChecked ? 'accent' : 'warning'}
            title={title}
            message={message}
            isLarge
          />
        )}
        <BreachCheckBanner />
        <SummaryStages plan={plan} isChecked={isChecked} />
        <FindingTiles kinds={['breached', 'reused', 'weak']} />
        <Text variant="footnote" color="textMuted" style={styles.note}>
          Breached means that the password is on attackers’ lists. It doesn’t mean that anyone got into your
          account.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.lg, marginHorizontal: SPACING.xs },
  note: { marginHorizontal: SPACING.sm },
});
