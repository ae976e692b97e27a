import type { ReactElement } from 'react';
import type { SetAsideOutcome } from '../../../domain/credential/credential';
import { isRefreshUnfinished } from '../../../domain/credential/passwords';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Callout } from '../../components/Callout';

const SET_ASIDE_DESCRIPTIONS: Record<SetAsideOutcome, { title: string; message: string }> = {
  siteGone: {
    title: 'The site or account is gone',
    message: 'It counts as done. Don’t use this password anywhere else.',
  },
  otherSignIn: {
    title: 'You sign in another way',
    message: 'It counts as done, but this password may still work on the site.',
  },
  otherOwner: {
    title: 'This account isn’t yours',
    message: 'It counts as done. Only its owner should change the password.',
  },
};

function describeReopening({ credential: { status }, reopeningRisks }: QueueItem): string {
  const cause = reopeningRisks
    .map((risk) => (risk === 'breached' ? 'was found in known leaks' : 'is also used by another login'))
    .join(' and ');
  const action = status.kind === 'done' && status.outcome === 'kept' ? 'kept' : 'refreshed';
  return `You ${action} this password, but it ${cause}.`;
}

/** Explains a status that its label alone does not. */
export function StatusCallout({ item }: { item: QueueItem }): ReactElement | null {
  const { status } = item.credential;
  if (item.reopeningRisks.length > 0) {
    const tone = item.reopeningRisks.includes('breached') ? 'danger' : 'warning';
    return <Callout tone={tone} icon="reopen" title="Back in To do" message={describeReopening(item)} />;
  }
  if (status.kind === 'skipped' && status.reason === 'awaitingEmail') {
    return (
      <Callout
        tone="warning"
        icon="mail"
        title="Waiting for a reset email"
        message="When it arrives, tap Refresh this password to finish."
      />
    );
  }
  if (isRefreshUnfinished(item.credential)) {
    return (
      <Callout
        tone="warning"
        icon="pending"
        title="A refresh is unfinished"
        message="The site may already have the new password. It’s in Password history."
      />
    );
  }
  if (status.kind !== 'done' || status.outcome === 'refreshed' || status.outcome === 'kept') return null;
  return <Callout tone="neutral" icon="setAside" {...SET_ASIDE_DESCRIPTIONS[status.outcome]} />;
}
