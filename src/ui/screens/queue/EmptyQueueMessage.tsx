import type { ReactElement } from 'react';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { QUEUE_FILTERS, type QueueFilter } from '../../../domain/queue/searchQueue';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusMessage, type StatusMessageProps } from '../../components/StatusMessage';
import { formatCount } from '../../formatCount';

export const FILTER_LABELS: Record<QueueFilter, string> = {
  all: 'All',
  todo: 'To do',
  skipped: 'Skipped',
  done: 'Done',
};

const NO_MATCH_MESSAGE: StatusMessageProps = {
  icon: 'search',
  title: 'No matches',
  message: 'Try part of the site’s name, its address or your username.',
};

const FILTER_MESSAGES: Record<QueueFilter, StatusMessageProps> = {
  all: NO_MATCH_MESSAGE,
  todo: { icon: 'check', title: 'Nothing to do', message: 'Every login is done or skipped.' },
  skipped: {
    icon: 'skip',
    title: 'Nothing skipped',
    message: 'Logins that you skip wait here until you’re ready.',
  },
  done: {
    icon: 'queue',
    title: 'Nothing done yet',
    message: 'Logins that you refresh, keep or set aside show up here.',
  },
};

interface Props {
  filter: QueueFilter;
  isSearching: boolean;
  matchesByFilter: Record<QueueFilter, readonly QueueItem[]>;
  onSelectFilter: (filter: QueueFilter) => void;
  onShowAll: () => void;
}

export function EmptyQueueMessage({
  filter,
  isSearching,
  matchesByFilter,
  onSelectFilter,
  onShowAll,
}: Props): ReactElement {
  const matchCount = matchesByFilter.all.length;
  if (!isSearching || matchCount === 0) {
    return (
      <Card>
        <StatusMessage {...(isSearching ? NO_MATCH_MESSAGE : FILTER_MESSAGES[filter])}>
          <Button label="Show all logins" variant="tonal" onPress={onShowAll} />
        </StatusMessage>
      </Card>
    );
  }

  // The narrowest filter that has every match.
  const matchingFilter =
    QUEUE_FILTERS.find((other) => other !== 'all' && matchesByFilter[other].length === matchCount) ?? 'all';
  return (
    <Card>
      <StatusMessage
        icon="search"
        title={`No matches in ${FILTER_LABELS[filter]}`}
        message={`Your search has ${formatCount(matchCount, 'match', 'matches')} in ${FILTER_LABELS[matchingFilter]}.`}
      >
        <Button
          label={`Show ${formatCount(matchCount, 'match', 'matches')}`}
          variant="tonal"
          onPress={() => onSelectFilter(matchingFilter)}
        />
      </StatusMessage>
    </Card>
  );
}
