import type { Credential, DoneOutcome, LoginFields } from '../../domain/credential/credential';
import { getLoginFields } from '../../domain/credential/savedLogins';
import type { Stage } from '../../domain/plan/buildPlan';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { parseSite } from '../../domain/site/site';
import type { IconName } from '../components/icons';
import { formatCount, formatNumber } from '../formatCount';

export const STAGE_LABELS: Record<Stage, string> = {
  key: 'Key accounts',
  everyday: 'Everyday accounts',
  other: 'Everything else',
};

const OUTCOME_LABELS: Record<DoneOutcome, string> = {
  refreshed: 'Done',
  kept: 'Kept',
  siteGone: 'Set aside',
  otherSignIn: 'Set aside',
  otherOwner: 'Set aside',
};

export function getUsernameLabel({ username }: Pick<LoginFields, 'username'>): string {
  return username || 'No username';
}

/** Tells apart the saved logins of one account: the host, or the name for an app or a login with no host. */
export function getAddressLabel({ name, url, host }: LoginFields): string {
  return parseSite(url).kind === 'app' ? `${name} app` : host || name;
}

/** Returns each distinct address for which `credential` is saved, in any browser. */
export function listAddresses({ savedLogins }: Credential): string[] {
  return [...new Set(savedLogins.map((login) => getAddressLabel(getLoginFields(login))))];
}

export function describeAccount({ credential, login }: QueueItem): string {
  const addressCount = listAddresses(credential).length;
  const username = getUsernameLabel(login);
  return addressCount > 1 ? `${username} · saved for ${formatNumber(addressCount)} addresses` : username;
}

export function getStatusLabel({ status, credential }: QueueItem): string {
  if (status === 'done' && credential.status.kind === 'done')
    return OUTCOME_LABELS[credential.status.outcome];
  return status === 'skipped' ? 'Skipped' : 'To do';
}

/** Returns the name of the only one of `items`, or else their count, such as "50 logins". */
export function getItemsLabel(items: readonly QueueItem[]): string {
  return (items.length === 1 && items[0]?.displayName) || formatCount(items.length, 'login');
}

/** `noun` names one credential of the stage, and `shortLabel` fits a third of a small phone's width. */
export const STAGE_APPEARANCE: Record<Stage, { icon: IconName; noun: string; shortLabel: string }> = {
  key: { icon: 'keyAccount', noun: 'key account', shortLabel: 'Key' },
  everyday: { icon: 'everyday', noun: 'everyday account', shortLabel: 'Everyday' },
  other: { icon: 'setAside', noun: 'other account', shortLabel: 'Other' },
};
