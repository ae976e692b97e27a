export interface SiteAddress {
  url: string;
  /** The result of `getSiteHost(url)`: a host with its port, or the package name of an app. */
  host: string;
}

/** `login.example.co.uk` has the subdomain label `login`, the name `example` and the suffix `co.uk`. */
export interface HostParts {
  subdomainLabels: string[];
  name: string;
  suffix: string;
}

const SECOND_LEVEL_LABELS = createWordSet(
  'co com org net edu ac gov gob gouv go ne or ad lg asn coop med gc qc',
);

/** Distinguishes an Android package from a domain in the catalogue's tables. */
const APP_PREFIX = 'app:';

export function isAppAddress({ url }: SiteAddress): boolean {
  if (url.startsWith('http')) return false;
  const start = url.trimStart().slice(0, 'androidapp://'.length).toLowerCase();
  return start.startsWith('android://') || start === 'androidapp://';
}

export function removePort(host: string): string {
  const portIndex = host.indexOf(':', host.indexOf(']') + 1);
  return portIndex === -1 ? host : host.slice(0, portIndex);
}

export function getFirstLabel(hostName: string): string {
  const dotIndex = hostName.indexOf('.');
  return dotIndex === -1 ? hostName : hostName.slice(0, dotIndex);
}

/** Returns `hostName` without its first label. */
export function getParentDomain(hostName: string): string {
  return hostName.slice(getFirstLabel(hostName).length + 1);
}

/**
 * Splits `hostName` around its registered name. It knows only the common second-level suffixes, which makes
 * it several times cheaper than the Public Suffix List.
 */
export function splitHostName(hostName: string): HostParts {
  const labels = hostName.split('.');
  let suffix = labels.pop() ?? '';
  let name = labels.pop() ?? '';
  if (suffix.length === 2 && labels.length > 0 && SECOND_LEVEL_LABELS.has(name)) {
    suffix = `${name}.${suffix}`;
    name = labels.pop() ?? '';
  }
  return { subdomainLabels: labels, name, suffix };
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

/** Returns whether `hostName` is one of `domains` or a subdomain of one. */
export function isUnderDomains(hostName: string, domains: ReadonlySet<string>): boolean {
  return domains.has(hostName) || (hostName !== '' && isUnderDomains(getParentDomain(hostName), domains));
}

/** Returns the set of the space-separated words in `lines`. */
export function createWordSet(...lines: string[]): ReadonlySet<string> {
  return new Set(lines.join(' ').split(' '));
}
