import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { StrengthMeter } from '../../features/StrengthMeter';
import { useStores } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { GeneratorForm } from './GeneratorForm';

/** Opened from Refresh. Shows no password, which could be mistaken for the one that Refresh stores. */
export function GeneratorSettingsScreen({ navigation }: StackScreenProps<'GeneratorSettings'>): ReactElement {
  const password = useStore(useStores().generatorStore, (state) => state.password);
  return (
    <Screen
      header={<StackHeader title="Generator settings" />}
      footer={<Button label="Done" isLarge onPress={navigation.goBack} />}
    >
      <GeneratorForm>
        <Card>
          <Text color="textMuted">These settings apply to every new password.</Text>
          <StrengthMeter password={password} />
        </Card>
      </GeneratorForm>
    </Screen>
  );
}
