import { useMemo, useState, type ReactElement } from 'react';
import { listUnconfirmedMatches } from '../../../domain/credential/accountMatches';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { Screen, ScrollContent } from '../../features/Screen';
import { useQueueItem, useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { AccountQuestion } from './AccountQuestion';
import { RefreshFrame, RefreshHeader, ScrollingHeading } from './RefreshFrame';
import { RefreshSteps } from './RefreshSteps';
import { useRefreshFlow } from './useRefreshFlow';

export function RefreshScreen({ route }: StackScreenProps<'Refresh'>): ReactElement {
  const { credentialId, listIds } = route.params;
  const item = useQueueItem(credentialId);
  if (!item) return <Screen header={<RefreshHeader />} />;
  // The key prevents any state from carrying over to the next credential.
  return <RefreshContent key={credentialId} storedItem={item} listIds={listIds} />;
}

interface Props {
  storedItem: QueueItem;
  listIds: string[] | undefined;
}

/** One credential's refresh: the account question when it is due, then the three steps. */
function RefreshContent({ storedItem, listIds }: Props): ReactElement {
  const flow = useRefreshFlow(storedItem, listIds);
  const { credential, status } = flow.item;
  const credentials = useVaultState(({ vault }) => vault.credentials);
  const storedCredential = storedItem.credential;
  const matches = useMemo(
    () => listUnconfirmedMatches(credentials, storedCredential),
    [credentials, storedCredential],
  );
  // A credential that was done on arrival is here to be refreshed again. One that became done since is not.
  const [isRepeatRequested, setIsRepeatRequested] = useState(status === 'done');

  if (status === 'done' && credential.pendingPassword === null && !isRepeatRequested) {
    const footer = (
      <>
        <Button label="Continue" isLarge onPress={flow.showNextDestination} />
        <Button label="Change its password" variant="text" onPress={() => setIsRepeatRequested(true)} />
      </>
    );
    return (
      <RefreshFrame flow={flow} footer={footer}>
        <ScrollContent>
          <ScrollingHeading flow={flow} />
          <Card>
            <StatusMessage
              icon="done"
              tone="accent"
              title="This one is done"
              message="Nothing is left to do here."
            />
          </Card>
        </ScrollContent>
      </RefreshFrame>
    );
  }
  return matches.length > 0 ? (
    <AccountQuestion flow={flow} matches={matches} />
  ) : (
    <RefreshSteps flow={flow} />
  );
}
