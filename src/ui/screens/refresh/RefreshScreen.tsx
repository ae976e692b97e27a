import type { ReactElement } from 'react';
import { Screen } from '../../features/Screen';
import { useQueueItem } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { RefreshContent } from './RefreshContent';
import { RefreshHeader } from './RefreshFrame';

export function RefreshScreen({ route }: StackScreenProps<'Refresh'>): ReactElement {
  const { credentialId, listIds } = route.params;
  const item = useQueueItem(credentialId);
  if (!item) return <Screen header={<RefreshHeader />} />;
  // The key prevents any state from carrying over to the next credential.
  return <RefreshContent key={credentialId} storedItem={item} listIds={listIds} />;
}
