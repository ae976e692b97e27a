import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Keyboard, type FlatList } from 'react-native';
import { getCredentialId, type QueueItem } from '../../../domain/queue/buildQueue';
import { QUEUE_FILTERS } from '../../../domain/queue/searchQueue';
import { Chips } from '../../components/Chips';
import { Column } from '../../components/Stack';
import { TabHeader } from '../../features/Headers';
import { NoticeBar } from '../../features/NoticeBar';
import { ScreenFrame } from '../../features/Screen';
import { useStores, useVaultState } from '../../hooks/useStores';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { EmptyQueueMessage, FILTER_LABELS } from './EmptyQueueMessage';
import { QueueList } from './QueueList';
import { QueueSuggestion } from './QueueSuggestion';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { StageCard } from './StageCard';
import { useQueueSearch } from './useQueueSearch';
import { useSelection } from './useSelection';

function listSelectedItems(
  items: readonly QueueItem[],
  selectedIds: ReadonlySet<string> | null,
): QueueItem[] {
  return selectedIds ? items.filter(({ credential }) => selectedIds.has(credential.id)) : [];
}

function Queue(): ReactElement {
  const navigation = useNavigation();
  const { importStore } = useStores();
  // Deferred, so that the screen above this one renders a change before the rows do.
  const queue = useDeferredValue(useVaultState((state) => state.queue));
  const { query, setQuery, filter, setFilter, isSearching, matchesByFilter, listMatches, resetSearch } =
    useQueueSearch(queue);
  const { selectedIds, selectIds, toggleId, exitSelectMode } = useSelection();
  const list = useRef<FlatList<QueueItem>>(null);
  useScrollToTop(list);

  useEffect(
    () =>
      importStore.subscribe(({ saveState }) => {
        if (saveState !== 'saving') return;
        resetSearch();
        list.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [importStore, resetSearch],
  );

  const items = matchesByFilter[filter];
  const listIds = useMemo(
    () => (filter === 'skipped' ? items.map(getCredentialId) : undefined),
    [filter, items],
  );
  const selectedItems = useMemo(() => listSelectedItems(queue, selectedIds), [queue, selectedIds]);
  const shownSelectedItems = useMemo(() => listSelectedItems(items, selectedIds), [items, selectedIds]);

  function enterSelectMode(): void {
    Keyboard.dismiss();
    selectIds([]);
  }

  const header = selectedIds ? (
    <SelectionHeader
      selectedCount={selectedItems.length}
      isAllSelected={items.length > 0 && shownSelectedItems.length === items.length}
      onSelectAll={() => selectIds(selectedItems.concat(listMatches()).map(getCredentialId))}
      onSelectNone={() => selectIds([])}
      onCancel={exitSelectMode}
    />
  ) : (
    <TabHeader
      title="Queue"
      secondaryAction={{ icon: 'select', label: 'Select logins', onPress: enterSelectMode }}
      action={{ icon: 'import', label: 'Import again', onPress: () => navigation.navigate('Import') }}
    />
  );

  const filterOptions = QUEUE_FILTERS.map((value) => ({
    value,
    label: FILTER_LABELS[value],
    count: matchesByFilter[value].length,
  }));

  // During a search, the cards would push the matches behind the keyboard.
  const hasCards = query === '' && selectedIds === null;
  const listHeader = (
    <>
      {hasCards && <StageCard />}
      {hasCards && <QueueSuggestion />}
      <SearchField query={query} onChange={setQuery} />
      <Chips label="Filter" options={filterOptions} selectedValue={filter} onSelect={setFilter} />
    </>
  );

  return (
    <ScreenFrame header={header}>
      <Column isFlexible>
        <QueueList
          ref={list}
          items={items}
          header={listHeader}
          emptyMessage={
            <EmptyQueueMessage
              filter={filter}
              isSearching={isSearching}
              matchesByFilter={matchesByFilter}
              onSelectFilter={setFilter}
              onShowAll={resetSearch}
            />
          }
          listIds={listIds}
          selectedIds={selectedIds}
          onToggle={toggleId}
        />
      </Column>
      <NoticeBar />
      {selectedIds && (
        <SelectionBar
          items={selectedItems}
          hiddenCount={selectedItems.length - shownSelectedItems.length}
          onDeselectHidden={() => selectIds(shownSelectedItems.map(getCredentialId))}
          onSaved={exitSelectMode}
        />
      )}
    </ScreenFrame>
  );
}

export function QueueScreen(): ReactElement {
  const isEmpty = useVaultState(({ queue }) => queue.length === 0);
  return isEmpty ? <WelcomeScreen /> : <Queue />;
}
