import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CredentialHeading } from '../../features/CredentialHeading';
import { getStatusLabel } from '../../features/credentialLabels';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { shortenHost } from '../../features/shortNames';
import { useQueueItem } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { ActionsCard } from './ActionsCard';
import { openRefresh, type StackNavigation } from './credentialRoutes';
import { FieldsCard } from './FieldsCard';
import { FindingsCard } from './FindingsCard';
import { MissingCredentialScreen } from './MissingCredentialScreen';
import { RelatedCredentials } from './RelatedCredentials';
import { SavedLoginsCard } from './SavedLoginsCard';
import { StatusCallout } from './StatusCallout';

export function DetailScreen({ route }: StackScreenProps<'Detail'>): ReactElement {
  const { credentialId } = route.params;
  const navigation = useNavigation<StackNavigation>();
  const item = useQueueItem(credentialId);
  if (!item) return <MissingCredentialScreen />;

  return (
    <Screen
      header={
        <StackHeader
          action={{
            icon: 'edit',
            label: 'Edit',
            onPress: () => navigation.navigate('Edit', { credentialId }),
          }}
        />
      }
      footer={
        <Button
          label="Refresh this password"
          variant={item.status === 'done' ? 'tonal' : 'filled'}
          isLarge
          onPress={() => openRefresh(navigation, credentialId)}
        />
      }
    >
      <ScrollContent>
        <CredentialHeading
          item={item}
          subtitle={`${getStatusLabel(item)} · ${shortenHost(item.login.host) || 'no website'}`}
        />
        <StatusCallout item={item} />
        <FieldsCard item={item} />
        <FindingsCard item={item} />
        <RelatedCredentials item={item} />
        <SavedLoginsCard credential={item.credential} />
        <ActionsCard item={item} />
      </ScrollContent>
    </Screen>
  );
}
