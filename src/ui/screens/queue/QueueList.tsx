import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import type { Credential } from '../../../domain/credential/credential';
import { hasUnsavedPassword } from '../../../domain/credential/passwordHistory';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { filterQueue, type QueueFilter } from '../../../domain/queue/filterQueue';
import { Chips } from '../../components/Chips';
import { Column } from '../../components/Stack';
import { BreachCheckBanner } from '../../features/BreachCheckBanner';
import { DeleteCredentialSheet } from '../../features/DeleteCredentialSheet';
import { SCROLL_PROPS } from '../../features/Screen';
import { useStores, useVaultState } from '../../hooks/useStores';
import { MOTION_MS, SPACING } from '../../theme/tokens';
import { EmptyQueueMessage } from './EmptyQueueMessage';
import { QueueHero } from './QueueHero';
import { QueueRow, type RowAction } from './QueueRow';
import { QueueSuggestions } from './QueueSuggestions';
import { SearchField } from './SearchField';

const ROW_TRANSITION = LinearTransition.duration(MOTION_MS.standard);

export function QueueList(): ReactElement {
  const navigation = useNavigation();
  const { credentialActions } = useStores();
  // Deferred, so that a keystroke and the screen above this one render before the rows do.
  const queue = useDeferredValue(useVaultState((state) => state.queue));
  const summary = useVaultState((state) => state.summary);
  const [filter, setFilter] = useState<QueueFilter>('all');
  const [query, setQuery] = useState('');
  const [credentialToDelete, setCredentialToDelete] = useState<Credential | null>(null);
  const appliedQuery = useDeferredValue(query);
  const items = useMemo(() => filterQueue(queue, filter, appliedQuery), [appliedQuery, filter, queue]);
  const isSearching = appliedQuery.trim() !== '';
  const list = useRef<FlatList<QueueItem>>(null);
  useScrollToTop(list);

  const handleRowAction = useCallback(
    (action: RowAction, credential: Credential) => {
      if (action === 'open')
        navigation.navigate(credential.status === 'done' ? 'Detail' : 'Refresh', {
          credentialId: credential.id,
        });
      else if (action === 'skip') void credentialActions.skipCredential(credential);
      else if (hasUnsavedPassword(credential)) setCredentialToDelete(credential);
      else void credentialActions.deleteCredential(credential);
    },
    [credentialActions, navigation],
  );

  function confirmDeletion(credential: Credential): void {
    setCredentialToDelete(null);
    void credentialActions.deleteCredential(credential);
  }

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
      {!isSearching && filter === 'all' && <QueueSuggestions />}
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
        <DeleteCredentialSheet
          credential={credentialToDelete}
          onConfirm={() => confirmDeletion(credentialToDelete)}
          onCancel={() => setCredentialToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
