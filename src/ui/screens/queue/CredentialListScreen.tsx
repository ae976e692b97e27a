import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isOutOfDateInBrowser } from '../../../domain/credential/passwords';
import { getCredentialId, type QueueItem } from '../../../domain/queue/buildQueue';
import { listCredentialItems, type CredentialListParams } from '../../../domain/queue/credentialLists';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { shortenName } from '../../features/shortNames';
import { formatCount } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { describeList } from './listDescriptions';
import { QueueList } from './QueueList';
import { useItemActions } from './useItemActions';

interface MainAction {
  label: string;
  onPress: () => void;
}

/** Returns null for a list that has nothing to act on. */
function useMainAction(kind: CredentialListParams['kind'], items: readonly QueueItem[]): MainAction | null {
  const navigation = useNavigation();
  const { keepStrongItems } = useItemActions();

  function createRefreshAction(verb: string, item: QueueItem | undefined): MainAction | null {
    if (!item) return null;
    return {
      label: `${verb} with ${shortenName(item)}`,
      onPress: () =>
        navigation.navigate('Refresh', {
          credentialId: item.credential.id,
          listIds: items.map(getCredentialId),
        }),
    };
  }

  if (items.length === 0) return null;
  switch (kind) {
    case 'finding':
    case 'sharedPassword':
    case 'skipped':
      return createRefreshAction(
        'Start',
        items.find(({ status }) => status !== 'done'),
      );
    case 'keptBreached':
      return createRefreshAction('Start', items[0]);
    case 'unfinished':
      return createRefreshAction('Continue', items[0]);
    case 'strong':
      return {
        label: `Keep ${formatCount(items.length, 'strong password')}`,
        onPress: () => void keepStrongItems(items.length),
      };
    case 'refreshed':
      return items.some(({ credential }) => isOutOfDateInBrowser(credential))
        ? { label: 'Save updated passwords', onPress: () => navigation.navigate('SavePasswords') }
        : null;
    case 'kept':
    case 'setAside':
      return null;
  }
}

export function CredentialListScreen({
  navigation,
  route: { params },
}: StackScreenProps<'CredentialList'>): ReactElement {
  const queue = useVaultState((state) => state.queue);
  const plan = useVaultState((state) => state.plan);
  const items = useMemo(() => listCredentialItems({ queue, plan }, params), [params, plan, queue]);
  const listIds = useMemo(() => items.map(getCredentialId), [items]);
  const mainAction = useMainAction(params.kind, items);
  const { title, icon, explanation, emptyTitle, emptyMessage } = describeList(params);

  const header = items.length > 0 && (
    <Column style={styles.introduction}>
      <Text variant="title" isCounter>
        {formatCount(items.length, 'login')}
      </Text>
      <Text color="textMuted">{explanation}</Text>
    </Column>
  );

  return (
    <Screen header={<StackHeader title={title} />} footer={mainAction && <Button {...mainAction} isLarge />}>
      <QueueList
        items={items}
        listIds={listIds}
        header={header}
        emptyMessage={
          <Card>
            <StatusMessage icon={icon} title={emptyTitle} message={emptyMessage}>
              <Button label="Go back" variant="tonal" onPress={() => navigation.goBack()} />
            </StatusMessage>
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { marginHorizontal: SPACING.xs } });
