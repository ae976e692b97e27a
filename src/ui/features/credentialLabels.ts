import type { Credential } from '../../domain/credential/credential';
import { parseSite } from '../../domain/site/site';

export function getUsernameLabel({ username }: Pick<Credential, 'username'>): string {
  return username || 'No username';
}

/** Tells apart the entries of one account: the host, or the name for an app or an entry with no host. */
export function getAddressLabel({ name, url, host }: Credential): string {
  return parseSite(url).kind === 'app' ? `${name} app` : host || name;
}

const STATUS_LABELS: Record<Credential['status'], string> = {
  todo: 'To do',
  skipped: 'Skipped',
  done: 'Done',
};

export function getStatusLabel({ status, isKept }: Credential): string {
  return isKept ? 'Kept' : STATUS_LABELS[status];
}
