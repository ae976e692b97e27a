import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { listPasswords } from '../../../domain/credential/passwords';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { ListCard } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRows';
import { ListRow } from '../../components/ListRow';
import { DeleteCredentialsSheet } from '../../features/DeleteCredentialsSheet';
import { formatCount } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import { closeCredentialRoutes, type StackNavigation } from './credentialRoutes';

export function ActionsCard({ item }: { item: QueueItem }): ReactElement {
  const { credential, displayName, status } = item;
  const credentialId = credential.id;
  const navigation = useNavigation<StackNavigation>();
  const { credentialActions } = useStores();
  const offerUndo = useUndoOffer();
  const isKeyAccount = useVaultState(({ plan }) => plan.stageById.get(credentialId) === 'key');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const otherPasswordCount = new Set(listPasswords(credential)).size - 1;

  async function deleteCredential(): Promise<void> {
    setIsConfirmingDelete(false);
    if (await offerUndo(credentialActions.deleteCredentials([credentialId]), `${displayName} deleted`))
      closeCredentialRoutes(navigation, [credentialId]);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="history"
          title="Password history"
          subtitle={otherPasswordCount > 0 ? formatCount(otherPasswordCount, 'other password') : undefined}
          hasChevron
          onPress={() => navigation.navigate('History', { credentialId })}
        />
        <SwitchRow
          icon="keyAccount"
          title="Key account"
          subtitle="Key accounts come first in your plan"
          isChecked={isKeyAccount}
          onPress={() =>
            void credentialActions.setImportance([credentialId], isKeyAccount ? 'notKey' : 'key')
          }
        />
        {status !== 'done' && (
          <ListRow
            icon="keep"
            title="Keep this password"
            subtitle="Counts as done, with no change"
            onPress={() => void offerUndo(credentialActions.keepCredential(item), `${displayName} kept`)}
          />
        )}
        {status === 'todo' ? (
          <ListRow
            icon="skip"
            title="Skip for now"
            onPress={() =>
              void offerUndo(credentialActions.skipCredentials([item]), `${displayName} skipped`)
            }
          />
        ) : (
          <ListRow
            icon="reopen"
            title="Move back to To do"
            onPress={() =>
              void offerUndo(
                credentialActions.reopenCredential(credentialId),
                `${displayName} moved to To do`,
              )
            }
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
      {isConfirmingDelete && (
        <DeleteCredentialsSheet
          items={[item]}
          onConfirm={() => void deleteCredential()}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
