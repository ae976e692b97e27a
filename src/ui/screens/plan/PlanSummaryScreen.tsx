import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Screen, ScrollContent } from '../../features/Screen';
import { formatCount } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';

export function PlanSummaryScreen({ navigation }: StackScreenProps<'PlanSummary'>): ReactElement {
  const keyCount = useVaultState(({ plan }) => plan.steps.filter(({ stage }) => stage === 'key').length);
  const footer = (
    <Button label="Start fixing now" isLarge onPress={() => navigation.popTo('Tabs', { screen: 'Queue' })} />
  );
  return (
    <Screen footer={footer}>
      <ScrollContent>
        <Text role="heading" variant="largeTitle">
          Start with {formatCount(keyCount, 'key account')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
