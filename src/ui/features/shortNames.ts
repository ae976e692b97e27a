import { getDomain } from 'tldts';
import type { QueueItem } from '../../domain/queue/buildQueue';

const MAX_SHORT_NAME_LENGTH = 28;
/** The longest host that fits one line of small text on a narrow phone. */
const MAX_HOST_LENGTH = 36;

export function isHostName(displayName: string): boolean {
  return displayName.includes('.') && !displayName.includes(' ');
}

/** Drops leading labels of `host` until it fits `maxLength`, but never one of its registrable domain. */
export function shortenHostTo(host: string, maxLength: number): string {
  if (host.length <= maxLength) return host;
  const domain = getDomain(host, { allowPrivateDomains: true });
  if (domain === null) return host;
  const domainIndex = host.toLowerCase().lastIndexOf(domain);
  const labelIndex = host.indexOf('.', host.length - maxLength) + 1;
  const startIndex = labelIndex === 0 ? domainIndex : Math.min(labelIndex, domainIndex);
  return startIndex <= 0 ? host : `…${host.slice(startIndex)}`;
}

export function shortenHost(host: string): string {
  return shortenHostTo(host, MAX_HOST_LENGTH);
}

/** Returns the display name for use in a button or a sentence. A long host loses its start, a title its end. */
export function shortenName({ displayName }: Pick<QueueItem, 'displayName'>): string {
  if (isHostName(displayName)) return shortenHostTo(displayName, MAX_SHORT_NAME_LENGTH);
  const characters = [...displayName];
  if (characters.length <= MAX_SHORT_NAME_LENGTH) return displayName;
  return `${characters.slice(0, MAX_SHORT_NAME_LENGTH).join('').trimEnd()}…`;
}
