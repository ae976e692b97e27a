import { isRefreshUnfinished } from '../../../domain/credential/passwords';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { isAwaitingEmail } from '../../../domain/queue/credentialLists';
import type { BadgeProps } from '../../components/Badge';
import { getStatusLabel, getUsernameLabel, listAddresses } from '../../features/credentialLabels';
import { listBadges } from '../../features/findingAppearance';
import { formatNumber } from '../../formatCount';

/** Returns the findings, most severe first, and then the number of addresses if there are several. */
export function listRowRemarks(item: QueueItem): BadgeProps[] {
  const addressCount = listAddresses(item.credential).length;
  const badges = listBadges(item);
  return addressCount > 1
    ? [...badges, { label: `${formatNumber(addressCount)} addresses`, tone: 'neutral' }]
    : badges;
}

/** Returns why a refresh is unfinished or a done credential is reopened, or else null. */
export function getRowNote({ credential, reopeningRisks }: QueueItem): string | null {
  if (isAwaitingEmail(credential)) return 'Waiting for a reset email';
  if (isRefreshUnfinished(credential)) return 'New password not confirmed yet';
  if (reopeningRisks.includes('breached')) return 'Back because it was found in a leak';
  return reopeningRisks.includes('reused') ? 'Back because another login uses it' : null;
}

/** Has the order of the row's visible text, so that voice control can match it. */
export function getRowAccessibilityLabel(item: QueueItem): string {
  return [
    item.displayName,
    getStatusLabel(item),
    getUsernameLabel(item.login),
    ...listRowRemarks(item).map(({ label }) => label),
    getRowNote(item),
  ]
    .filter((label) => label !== null)
    .join(', ');
}
