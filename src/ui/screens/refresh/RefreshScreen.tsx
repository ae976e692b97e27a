import { useRef, type ReactElement } from 'react';
import type { Credential } from '../../../domain/credential/credential';
import { isDoubleTap } from '../../../domain/refresh/doubleTap';
import { findNextItem } from '../../../domain/refresh/nextItem';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { useQueueItem, useStores } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { RefreshContent } from './RefreshContent';
import { useRefreshPosition } from './useRefreshPosition';

export function RefreshScreen({ navigation, route }: StackScreenProps<'Refresh'>): ReactElement {
  const { credentialId } = route.params;
  const { clock, credentialActions, vaultStore } = useStores();
  const item = useQueueItem(credentialId);
  const position = useRefreshPosition(credentialId);
  const lastAdvanceTime = useRef<number | null>(null);
  if (!item) return <Screen />;
  const { credential } = item;

  function showNextItem(): void {
    // The user may have left while the save was running.
    if (!navigation.isFocused()) return;
    lastAdvanceTime.current = clock.getMonotonicTime();
    const nextItem = findNextItem(vaultStore.getState().queue, credentialId);
    if (nextItem) navigation.setParams({ credentialId: nextItem.credential.id });
    else navigation.popTo('Tabs', { screen: 'Progress', params: { hasFinishedQueue: true } });
  }

  /** The next entry has its buttons in the same position, so the second tap of a double tap would reach it. */
  async function runActionAndAdvance(action: (credential: Credential) => Promise<boolean>): Promise<void> {
    if (isDoubleTap(lastAdvanceTime.current, clock.getMonotonicTime())) return;
    if (await action(credential)) showNextItem();
  }

  const footer = (
    <Row gap="xs" isWrapping>
      {credential.status !== 'done' && (
        <Button
          label="Skip for now"
          variant="text"
          isFlexible
          onPress={() => void runActionAndAdvance(credentialActions.skipCredential)}
        />
      )}
      <Button
        label="Back to queue"
        variant="text"
        isFlexible
        onPress={() => navigation.popTo('Tabs', { screen: 'Queue' })}
      />
    </Row>
  );
  return (
    <Screen
      header={
        <StackHeader
          title={position}
          action={{
            icon: 'info',
            label: 'Details',
            onPress: () => navigation.navigate('Detail', { credentialId }),
          }}
        />
      }
      footer={footer}
    >
      <RefreshContent
        key={credentialId}
        item={item}
        onKeep={() => void runActionAndAdvance(credentialActions.keepCredential)}
        onFinished={showNextItem}
      />
    </Screen>
  );
}
