import { isBreachedOrReused } from '../audit/findings';
import type { QueueItem } from '../queue/buildQueue';
import { getSignInDomains } from './emailProviders';
import { parseRegistrableDomain } from './registrableDomain';

const EMAIL_ADDRESS_PATTERN = /^[^@\s]+@[^@\s]+\.[^@\s]+$/;

/**
 * Returns the entry of the inbox behind the most used email address, and the number of other logins that
 * use the address. Returns null unless that entry is not done and is breached or reused.
 */
export function findPrimaryEmailCredential(
  queue: readonly QueueItem[],
): { item: QueueItem; loginCount: number } | null {
  const { address, useCount } = findMostUsedAddress(queue);
  if (useCount === 0) return null;
  const [localPart = '', addressHost = ''] = address.split('@');
  const signInDomains = getSignInDomains(addressHost);

  const item = queue.find(
    (candidate) =>
      isOpenAndAtRisk(candidate) &&
      isHostOnDomains(candidate.credential.host, signInDomains) &&
      [address, localPart].includes(candidate.credential.username.toLowerCase()),
  );
  if (item === undefined) return null;
  const loginCount = item.credential.username.toLowerCase() === address ? useCount - 1 : useCount;
  return loginCount === 0 ? null : { item, loginCount };
}

/** `useCount` is 0 when no username is an email address. */
function findMostUsedAddress(queue: readonly QueueItem[]): { address: string; useCount: number } {
  const countByUsername = new Map<string, number>();
  for (const { credential } of queue) {
    const username = credential.username.toLowerCase();
    countByUsername.set(username, (countByUsername.get(username) ?? 0) + 1);
  }
  let mostUsed = { address: '', useCount: 0 };
  countByUsername.forEach((useCount, username) => {
    if (useCount > mostUsed.useCount && EMAIL_ADDRESS_PATTERN.test(username))
      mostUsed = { address: username, useCount };
  });
  return mostUsed;
}

function isOpenAndAtRisk({ credential, findings }: QueueItem): boolean {
  return credential.status !== 'done' && isBreachedOrReused(findings);
}

function isHostOnDomains(host: string, domains: readonly string[]): boolean {
  // Parsing is costly, so it runs only when `host` contains `domain` as a substring.
  return domains.some((domain) => host.includes(domain) && parseRegistrableDomain(host)?.domain === domain);
}
