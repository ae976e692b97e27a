import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { groupByFilter, searchQueue, type QueueFilter } from '../../../domain/queue/searchQueue';

interface QueueSearch {
  query: string;
  setQuery: (query: string) => void;
  filter: QueueFilter;
  setFilter: (filter: QueueFilter) => void;
  /** Whether `matchesByFilter` is the result of a search. It lags behind `query` by a render. */
  isSearching: boolean;
  matchesByFilter: Record<QueueFilter, readonly QueueItem[]>;
  /** Returns the items of the current `query` and `filter`, also while `matchesByFilter` lags. */
  listMatches: () => readonly QueueItem[];
  /** Clears the query and the filter. */
  resetSearch: () => void;
}

export function useQueueSearch(queue: readonly QueueItem[]): QueueSearch {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<QueueFilter>('all');
  // Deferred, so that a keystroke renders before the rows do.
  const appliedQuery = useDeferredValue(query);
  const matchesByFilter = useMemo(
    () => groupByFilter(searchQueue(queue, appliedQuery)),
    [appliedQuery, queue],
  );
  const resetSearch = useCallback(() => {
    setQuery('');
    setFilter('all');
  }, []);
  return {
    query,
    setQuery,
    filter,
    setFilter,
    isSearching: appliedQuery.trim() !== '',
    matchesByFilter,
    listMatches: () => groupByFilter(searchQueue(queue, query))[filter],
    resetSearch,
  };
}
