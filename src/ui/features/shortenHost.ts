import { getDomain } from 'tldts';

/** The longest host that fits one line of small text on a narrow phone. */
const MAX_HOST_LENGTH = 36;

/** Drops the leading labels of a long `host`, but never one of its registrable domain. */
export function shortenHost(host: string): string {
  const domain = getDomain(host, { allowPrivateDomains: true });
  if (host.length <= MAX_HOST_LENGTH || domain === null) return host;
  const domainIndex = host.lastIndexOf(domain);
  const labelIndex = host.indexOf('.', host.length - MAX_HOST_LENGTH) + 1;
  const startIndex = labelIndex === 0 ? domainIndex : Math.min(labelIndex, domainIndex);
  return startIndex <= 0 ? host : `…${host.slice(startIndex)}`;
}
