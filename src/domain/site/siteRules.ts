import { isSideSite } from './catalogue';
import { isUntrustedHost } from './lookAlikes';
import {
  EVERYDAY_GOVERNMENT_PATTERN,
  LOCAL_DOMAINS,
  NON_FINANCIAL_BANK_PATTERN,
  WEBMAIL_PORTS,
} from './ruleWords';
import {
  isAppAddress,
  isUnderDomains,
  matchAddress,
  removePort,
  splitHostName,
  type HostParts,
  type SiteAddress,
} from './siteAddress';
import type { SiteCategory } from './siteCategory';
import { DOMAIN_LISTS } from './tables/allServices';
import { NAME_RULES, PATH_RULES, SUBDOMAIN_RULES } from './tables/wordRules';
import { createWordMatcher } from './wordMatcher';

/** Loopback, private, link-local and carrier-grade NAT ranges. */
const LOCAL_IPV4_PATTERN =
  /^(?:(?:0|10|127)\.\d+|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01])|100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
/** Loopback, unique local and link-local ranges. */
const LOCAL_IPV6_PATTERN = /^\[(?:::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;
/** In a longer name, such as `bank-top-farm-cottages`, "bank" is usually part of a place. */
const MAX_BANK_NAME_WORD_COUNT = 3;

const matchSubdomainWord = createWordMatcher(SUBDOMAIN_RULES);
const matchNameWord = createWordMatcher(NAME_RULES);
const matchPathWord = createWordMatcher(PATH_RULES);

let categoryByDomain: ReadonlyMap<string, SiteCategory> | undefined;

/** Returns the category that the URL suggests, for an address that `findService` does not know. */
export function inferCategory(address: SiteAddress): SiteCategory | null {
  if (isAppAddress(address)) return null;
  categoryByDomain ??= indexDomainLists();
  const category = matchAddress(categoryByDomain, address) ?? inferCategoryFromWords(address);
  if (category === undefined || isSideSite(address)) return null;
  return category === 'government' && EVERYDAY_GOVERNMENT_PATTERN.test(address.host) ? 'services' : category;
}

/** Returns whether `host`, which may have a port, is reachable only on the user's own network. */
export function isLocalAddress(host: string): boolean {
  const hostName = removePort(host);
  if (hostName.startsWith('[')) return LOCAL_IPV6_PATTERN.test(hostName);
  if (!hostName.includes('.')) return hostName !== '';
  return LOCAL_IPV4_PATTERN.test(hostName) || isUnderDomains(hostName, LOCAL_DOMAINS);
}

function indexDomainLists(): Map<string, SiteCategory> {
  const index = new Map<string, SiteCategory>();
  for (const [category, lines] of DOMAIN_LISTS) {
    lines
      .join(' ')
      .split(' ')
      .forEach((domain) => index.set(domain, category));
  }
  return index;
}

function inferCategoryFromWords({ url, host }: SiteAddress): SiteCategory | undefined {
  const hostName = removePort(host);
  const parts = splitHostName(hostName);
  const category =
    matchSubdomain(parts) ??
    matchName(parts) ??
    matchPathWord(getFirstPathSegment(url), parts.suffix) ??
    (WEBMAIL_PORTS.has(host.slice(hostName.length + 1)) ? 'email' : undefined);
  return category === undefined || isLocalAddress(hostName) || isUntrustedHost(hostName)
    ? undefined
    : category;
}

function matchSubdomain({ subdomainLabels, suffix }: HostParts): SiteCategory | undefined {
  return subdomainLabels.reduce<SiteCategory | undefined>(
    (category, label) => category ?? matchSubdomainWord(label, suffix),
    undefined,
  );
}

/** Reads only the first and last word of a hyphenated name: `tool-bank-shop` is about something else. */
function matchName({ name, suffix }: HostParts): SiteCategory | undefined {
  const category = name.includes('-')
    ? (matchNameWord(name.slice(0, name.indexOf('-')), suffix) ??
      matchNameWord(name.slice(name.lastIndexOf('-') + 1), suffix))
    : matchNameWord(name, suffix);
  if (category !== 'money') return category;
  const words = name.split('-');
  const isPhrase = words.length > MAX_BANK_NAME_WORD_COUNT && words.includes('bank');
  return isPhrase || NON_FINANCIAL_BANK_PATTERN.test(words.join('')) ? undefined : category;
}

function getFirstPathSegment(url: string): string {
  return url.split('/', 4)[3]?.toLowerCase() ?? '';
}
