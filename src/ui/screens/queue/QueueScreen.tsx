import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { useVaultState } from '../../hooks/useStores';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { QueueList } from './QueueList';

export function QueueScreen(): ReactElement {
  const navigation = useNavigation();
  const isEmpty = useVaultState(({ queue }) => queue.length === 0);
  if (isEmpty) return <WelcomeScreen />;
  return (
    <Screen
      header={
        <TabHeader
          title="Queue"
          action={{ icon: 'import', label: 'Import again', onPress: () => navigation.navigate('Import') }}
        />
      }
    >
      <QueueList />
    </Screen>
  );
}
