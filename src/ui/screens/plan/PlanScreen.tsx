import type { ReactElement } from 'react';
import { SectionLabel } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { CardList } from '../../features/CardList';
import { STAGE_LABELS } from '../../features/credentialLabels';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';

export function PlanScreen({ navigation, route }: StackScreenProps<'Plan'>): ReactElement {
  const steps = useVaultState(({ plan }) => plan.steps).filter(({ stage }) => stage === route.params.stage);
  return (
    <Screen header={<StackHeader title="Your plan" />}>
      <CardList
        header={<SectionLabel>{STAGE_LABELS[route.params.stage]}</SectionLabel>}
        items={steps}
        getKey={({ item }) => item.credential.id}
        renderRow={({ item }) => (
          <ListRow
            title={item.displayName}
            onPress={() => navigation.navigate('Refresh', { credentialId: item.credential.id })}
          />
        )}
      />
    </Screen>
  );
}
