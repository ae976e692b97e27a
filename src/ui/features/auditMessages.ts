import type { AuditRecord } from '../../domain/audit/auditRecord';
import type { QueueItem } from '../../domain/queue/buildQueue';
import type { AuditPhase } from '../../stores/auditStore';
import type { StatusMessageProps } from '../components/StatusMessage';
import { formatCount, formatNumber } from '../formatCount';

type AuditMessage = Required<Pick<StatusMessageProps, 'icon' | 'tone' | 'title' | 'message'>>;

const MAX_NAME_COUNT = 3;

export const PHASE_MESSAGES: Record<Exclude<AuditPhase, 'idle'>, AuditMessage> = {
  running: {
    icon: 'scan',
    tone: 'accent',
    title: 'Checking your passwords',
    message: 'Email, money and ID accounts go first.',
  },
  paused: {
    icon: 'pending',
    tone: 'accent',
    title: 'Waiting to try again',
    message: 'The breach service is busy or out of reach. The check continues by itself.',
  },
  offline: {
    icon: 'offline',
    tone: 'warning',
    title: 'You’re offline',
    message: 'We looked for weak and reused passwords. The breach check continues when you reconnect.',
  },
  serviceError: {
    icon: 'alert',
    tone: 'warning',
    title: 'The breach check didn’t finish',
    message: 'The breach service didn’t answer. On public Wi-Fi, you may need to sign in first.',
  },
  cancelled: {
    icon: 'pause',
    tone: 'neutral',
    title: 'Check stopped',
    message: 'Finish the check whenever you like.',
  },
  failed: {
    icon: 'alert',
    tone: 'warning',
    title: 'The check didn’t finish',
    message: 'Your logins are saved, but some results aren’t. If this phone is full, free up some space.',
  },
};

/** `savedCount` is the number of credentials whose breach result is stored. */
export function describeSavedResults(savedCount: number, totalCount: number): string {
  if (savedCount === 0) return 'No results are saved yet.';
  return `Results for ${formatNumber(savedCount)} of ${formatCount(totalCount, 'login')} are saved.`;
}

function listNames(items: readonly QueueItem[]): string {
  const names = items.slice(0, MAX_NAME_COUNT).map(({ displayName }) => displayName);
  if (items.length > names.length) names.push(`${formatNumber(items.length - names.length)} more`);
  const lastName = names.pop() ?? '';
  return names.length === 0 ? lastName : `${names.join(', ')} and ${lastName}`;
}

/** Returns the message of a finished audit. `newBreaches` is the result of `listNewBreaches`. */
export function describeResult(
  { kind, newlyBreachedIds }: AuditRecord,
  newBreaches: QueueItem[],
): AuditMessage {
  if (kind === 'first') {
    return {
      icon: 'check',
      tone: 'accent',
      title: 'Your plan is ready',
      message: 'See which accounts to fix first.',
    };
  }
  if (newBreaches.length > 0) {
    const isSingle = newBreaches.length === 1;
    return {
      icon: 'breach',
      tone: 'danger',
      title: `${formatNumber(newBreaches.length)} new ${isSingle ? 'breach' : 'breaches'}`,
      message: `${listNames(newBreaches)} ${isSingle ? 'has a password that is' : 'have passwords that are'} on attackers’ lists.`,
    };
  }
  if (newlyBreachedIds.length > 0) {
    return {
      icon: 'healthy',
      tone: 'accent',
      title: 'No new breaches left',
      message: 'The breached passwords that the check found are gone.',
    };
  }
  return {
    icon: 'healthy',
    tone: 'accent',
    title: 'No new breaches',
    message:
      kind === 'rerun' ? 'Every password was checked again.' : 'Any new or changed passwords were checked.',
  };
}
