import type { ReactElement } from 'react';
import { findStartTarget } from '../../../domain/plan/planNavigation';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { STAGE_LABELS } from '../../features/credentialLabels';
import { Screen, ScrollContent } from '../../features/Screen';
import { useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';

export function MilestoneScreen({ navigation, route }: StackScreenProps<'Milestone'>): ReactElement {
  const target = findStartTarget(useVaultState(({ plan }) => plan.steps));
  const footer = (
    <>
      {target && <Button label="Go on" isLarge onPress={() => navigation.replace('Refresh', target)} />}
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
        <Text role="heading" variant="largeTitle">
          {STAGE_LABELS[route.params.stage]} done
        </Text>
      </ScrollContent>
    </Screen>
  );
}
