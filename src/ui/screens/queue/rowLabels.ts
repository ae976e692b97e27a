import { isRefreshUnfinished } from '../../../domain/credential/passwords';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { isAwaitingEmail } from '../../../domain/queue/credentialLists';
import { getStatusLabel, getUsernameLabel } from '../../features/credentialLabels';
import { isHostName } from '../../features/DisplayName';
import { listBadges } from '../../features/findingAppearance';
import { formatNumber } from '../../formatCount';

const MAX_SHORT_NAME_LENGTH = 32;

/** Returns null for a credential with one saved login. */
export function getAddressCountLabel({ credential: { savedLogins } }: QueueItem): string | null {
  return savedLogins.length > 1 ? `${formatNumber(savedLogins.length)} addresses` : null;
}

/** Returns why a refresh is unfinished or a done credential is reopened, or else null. */
export function getRowNote({ credential, reopeningRisks }: QueueItem): string | null {
  if (isAwaitingEmail(credential)) return 'Waiting for a reset email';
  if (isRefreshUnfinished(credential)) return 'New password not confirmed yet';
  if (reopeningRisks.includes('breached')) return 'Back because it was found in a leak';
  return reopeningRisks.includes('reused') ? 'Back because another login uses it' : null;
}

export function getRowAccessibilityLabel(item: QueueItem): string {
  return [
    item.displayName,
    getStatusLabel(item),
    getUsernameLabel(item.login),
    getAddressCountLabel(item),
    ...listBadges(item).map(({ label }) => label),
    getRowNote(item),
  ]
    .filter((label) => label !== null)
    .join(', ');
}

/** Returns the display name for use in a button or a sentence. A long host loses its start, a title its end. */
export function getShortName({ displayName }: QueueItem): string {
  if (displayName.length <= MAX_SHORT_NAME_LENGTH) return displayName;
  const characters = [...displayName];
  return isHostName(displayName)
    ? `…${characters.slice(-MAX_SHORT_NAME_LENGTH).join('')}`
    : `${characters.slice(0, MAX_SHORT_NAME_LENGTH).join('').trimEnd()}…`;
}
