import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { CredentialHeading } from '../../features/CredentialHeading';
import { getStatusLabel } from '../../features/credentialLabels';
import { DeleteCredentialsSheet } from '../../features/DeleteCredentialsSheet';
import { StackHeader } from '../../features/Headers';
import { getFormatLabel } from '../../features/importMessages';
import { Screen, ScrollContent } from '../../features/Screen';
import { formatCount } from '../../formatCount';
import { useQueueItem, useStores } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { FieldsCard } from './FieldsCard';
import { FindingsCard } from './FindingsCard';

export function DetailScreen({ navigation, route }: StackScreenProps<'Detail'>): ReactElement {
  const { credentialId } = route.params;
  const { credentialActions } = useStores();
  const item = useQueueItem(credentialId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // A deleted entry's screen is still mounted during the transition that closes it.
  if (!item) return <Screen />;
  const { credential } = item;
  const isDone = credential.status === 'done';

  async function deleteCredential(): Promise<void> {
    setIsConfirmingDelete(false);
    if (await credentialActions.deleteCredential(credential)) navigation.popTo('Tabs');
  }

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
          variant={isDone ? 'tonal' : 'filled'}
          isLarge
          onPress={() => navigation.navigate('Refresh', { credentialId }, { pop: true })}
        />
      }
    >
      <ScrollContent>
        <CredentialHeading
          item={item}
          subtitle={`${getStatusLabel(credential)} · imported from ${getFormatLabel(credential.source)}`}
        />
        <FieldsCard credential={credential} />
        <FindingsCard item={item} />
        <ListCard>
          {!credential.isSavedInBrowser && (
            <ListRow
              icon="saveFile"
              tone="warning"
              title="Bring it to your browser"
              subtitle="It may still have the old password."
              hasChevron
              onPress={() => navigation.navigate('SavePasswords')}
            />
          )}
          <ListRow
            icon="history"
            title="Password history"
            subtitle={
              credential.history.length > 0
                ? formatCount(credential.history.length, 'other password')
                : undefined
            }
            hasChevron
            onPress={() => navigation.navigate('History', { credentialId })}
          />
          {!isDone && (
            <ListRow
              icon="keep"
              title="Keep this password"
              subtitle="Counts as done, with no change"
              onPress={() => void credentialActions.keepCredential(credential)}
            />
          )}
          {credential.status !== 'todo' && (
            <ListRow
              icon="reopen"
              title="Move back to To do"
              onPress={() => void credentialActions.reopenCredential(credential)}
            />
          )}
          <ListRow
            icon="delete"
            tone="danger"
            title="Delete from this app"
            titleColor="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
        </ListCard>
      </ScrollContent>
      {isConfirmingDelete && (
        <DeleteCredentialsSheet
          items={[item]}
          onConfirm={() => void deleteCredential()}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
