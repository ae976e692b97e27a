import { type ReactElement } from 'react';
import { findStartTarget } from '../../../domain/plan/planNavigation';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { useQueueItem, useStores } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { RefreshContent } from './RefreshContent';

export function RefreshScreen({ navigation, route }: StackScreenProps<'Refresh'>): ReactElement {
  const { credentialId } = route.params;
  const { credentialActions, vaultStore } = useStores();
  const item = useQueueItem(credentialId);
  if (!item) return <Screen />;

  function showNextItem(): void {
    // The user may have left while the save was running.
    if (!navigation.isFocused()) return;
    const target = findStartTarget(
      vaultStore.getState().plan.steps.filter((step) => step.item.status === 'todo'),
    );
    if (target) navigation.setParams(target);
    else navigation.popTo('Tabs', { screen: 'Progress', params: { hasFinishedQueue: true } });
  }

  const footer = (
    <Row gap="xs" isWrapping>
      {item.status !== 'done' && (
        <Button
          label="Skip for now"
          variant="text"
          isFlexible
          onPress={() => void credentialActions.skipCredentials([item]).then(showNextItem)}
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
        onKeep={() => void credentialActions.keepCredential(item).then(showNextItem)}
        onFinished={showNextItem}
      />
    </Screen>
  );
}
