export interface SiteAddress {
  url: string;
  /** The result of `getSiteHost(url)`: a host with its port, or the package name of an app. */
  host: string;
}

/** Distinguishes an Android package from a domain in the catalogue's tables. */
const APP_PREFIX = 'app:';

export function isAppAddress({ url }: SiteAddress): boolean {
  const start = url.trimStart().slice(0, 'androidapp://'.length).toLowerCase();
  return start.startsWith('android://') || start === 'androidapp://';
}

export function removePort(host: string): string {
  const portIndex = host.indexOf(':', host.indexOf(']') + 1);
  return portIndex === -1 ? host : host.slice(0, portIndex);
}

export function splitFirstLabel(hostName: string): [label: string, parentDomain: string] {
  const dotIndex = hostName.indexOf('.');
  return dotIndex === -1 ? [hostName, ''] : [hostName.slice(0, dotIndex), hostName.slice(dotIndex + 1)];
}

/**
 * Returns the value of the most specific pattern that matches `address`. A pattern is `example.com` (with
 * its subdomains), `=example.com` (that host only) or `app:com.example` (an Android package).
 */
export function matchAddress<Value>(
  valueByPattern: ReadonlyMap<string, Value>,
  address: SiteAddress,
): Value | undefined {
  if (isAppAddress(address)) return valueByPattern.get(APP_PREFIX + address.host);

  const hostName = removePort(address.host);
  let value = valueByPattern.get(`=${hostName}`);
  let labelIndex = 0;
  while (value === undefined) {
    value = valueByPattern.get(hostName.slice(labelIndex));
    labelIndex = hostName.indexOf('.', labelIndex) + 1;
    if (labelIndex === 0) break;
  }
  return value;
}

/** Returns the set of the space-separated words in `lines`. */
export function createWordSet(...lines: string[]): ReadonlySet<string> {
  return new Set(lines.join(' ').split(' '));
}
