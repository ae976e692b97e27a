import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { hasLocalPassword } from '../../../domain/credential/passwords';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { searchQueue } from '../../../domain/queue/searchQueue';
import { getItemsLabel } from '../../features/credentialLabels';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import { Chips } from '../../components/Chips';
import { Column } from '../../components/Stack';
import { BreachCheckBanner } from '../../features/BreachCheckBanner';
import { DeleteCredentialsSheet } from '../../features/DeleteCredentialsSheet';
import { SCROLL_PROPS } from '../../features/Screen';
import { useStores, useVaultState } from '../../hooks/useStores';
import { MOTION_MS, SPACING } from '../../theme/tokens';
import { EmptyQueueMessage } from './EmptyQueueMessage';
import { QueueHero } from './QueueHero';
import { QueueRow, type RowAction } from './QueueRow';
import { SearchField } from './SearchField';

const ROW_TRANSITION = LinearTransition.duration(MOTION_MS.standard);

export function QueueList(): ReactElement {
  const navigation = useNavigation();
  const { credentialActions } = useStores();
  // Deferred, so that a keystroke and the screen above this one render before the rows do.
  const queue = useDeferredValue(useVaultState((state) => state.queue));
  const summary = useVaultState((state) => state.summary);
  const [filter, setFilter] = useState<'all' | QueueItem['status']>('all');
  const [query, setQuery] = useState('');
  const [credentialToDelete, setCredentialToDelete] = useState<QueueItem | null>(null);
  const appliedQuery = useDeferredValue(query);
  const items = useMemo(
    () => searchQueue(queue, appliedQuery).filter(({ status }) => filter === 'all' || status === filter),
    [appliedQuery, filter, queue],
  );
  const isSearching = appliedQuery.trim() !== '';
  const list = useRef<FlatList<QueueItem>>(null);
  useScrollToTop(list);

  const offerUndo = useUndoOffer();

  const confirmDeletion = useCallback(
    (item: QueueItem) => {
      setCredentialToDelete(null);
      void offerUndo(
        credentialActions.deleteCredentials([item.credential.id]),
        `${getItemsLabel([item])} deleted`,
      );
    },
    [credentialActions, offerUndo],
  );

  const handleRowAction = useCallback(
    (action: RowAction, item: QueueItem) => {
      if (action === 'open')
        navigation.navigate(item.status === 'done' ? 'Detail' : 'Refresh', {
          credentialId: item.credential.id,
        });
      else if (action === 'skip')
        void offerUndo(credentialActions.skipCredentials([item]), `${item.displayName} skipped`);
      else if (hasLocalPassword(item.credential)) setCredentialToDelete(item);
      else confirmDeletion(item);
    },
    [confirmDeletion, credentialActions, navigation, offerUndo],
  );

  function showAll(): void {
    setFilter('all');
    setQuery('');
  }

  const filterOptions = [
    { value: 'all', label: 'All', count: summary.totalCount },
    { value: 'todo', label: 'To do', count: summary.todoCount },
    { value: 'skipped', label: 'Skipped', count: summary.skippedCount },
    { value: 'done', label: 'Done', count: summary.doneCount },
  ] as const;

  const header = (
    <Column gap="md" style={styles.header}>
      <QueueHero />
      <BreachCheckBanner />
      <SearchField query={query} onChange={setQuery} />
      <Chips label="Filter" options={filterOptions} selectedValue={filter} onSelect={setFilter} />
    </Column>
  );

  return (
    <>
      <Animated.FlatList
        {...SCROLL_PROPS}
        ref={list}
        data={items}
        keyExtractor={({ credential }) => credential.id}
        renderItem={({ item, index }) => (
          <QueueRow
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onAction={handleRowAction}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyQueueMessage filter={filter} isSearching={isSearching} onShowAll={showAll} />
        }
        itemLayoutAnimation={ROW_TRANSITION}
        keyboardDismissMode="on-drag"
        initialNumToRender={8}
        windowSize={5}
      />
      {credentialToDelete && (
        <DeleteCredentialsSheet
          items={[credentialToDelete]}
          onConfirm={() => confirmDeletion(credentialToDelete)}
          onCancel={() => setCredentialToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
