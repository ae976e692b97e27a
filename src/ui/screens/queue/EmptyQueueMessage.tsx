import type { ReactElement } from 'react';
import type { QueueFilter } from '../../../domain/queue/filterQueue';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusMessage, type StatusMessageProps } from '../../components/StatusMessage';

const NO_MATCH_MESSAGE: StatusMessageProps = {
  icon: 'search',
  title: 'No matches',
  message: 'Try part of the site’s name or your username.',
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
    message: 'Passwords that you refresh or keep show up here.',
  },
};

interface Props {
  filter: QueueFilter;
  isSearching: boolean;
  onShowAll: () => void;
}

export function EmptyQueueMessage({ filter, isSearching, onShowAll }: Props): ReactElement {
  return (
    <Card>
      <StatusMessage {...(isSearching ? NO_MATCH_MESSAGE : FILTER_MESSAGES[filter])}>
        <Button label="Show all logins" variant="tonal" onPress={onShowAll} />
      </StatusMessage>
    </Card>
  );
}
