import { distance } from 'fastest-levenshtein';
import { getSubdomain, parse } from 'tldts';
import { isSideSite } from './catalogue';
import {
  BANK_DOMAINS,
  BANK_WORD_PATTERN,
  BANKING_LABELS,
  ESTABLISHED_GENERIC_TLDS,
  EVERYDAY_GOVERNMENT_PATTERN,
  GENERIC_COUNTRY_TLDS,
  GOVERNMENT_DOMAINS,
  LOCAL_DOMAINS,
  LURE_WORDS,
  NON_FINANCIAL_BANK_PATTERN,
  PATIENT_LABELS,
  PATIENT_PORTAL_PATTERN,
  REGIONAL_BANK_WORDS,
  REGIONAL_GOVERNMENT_PATTERN,
  SIGN_IN_LABELS,
  TENANT_DOMAINS,
  WEBMAIL_LABELS,
  WEBMAIL_PORTS,
  WORK_LABELS,
} from './ruleWords';
import { isAppAddress, removePort, splitFirstLabel, type SiteAddress } from './siteAddress';
import type { SiteCategory } from './siteCategory';
import { SERVICE_TABLES } from './tables/allServices';

/** Loopback, private, link-local and carrier-grade NAT ranges. */
const LOCAL_IPV4_PATTERN =
  /^(?:(?:0|10|127)\.\d+|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01])|100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
/** Loopback, unique local and link-local ranges. */
const LOCAL_IPV6_PATTERN = /^\[(?:::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;
const UNIVERSITY_PATTERN = /\.(?:edu|(?:edu|ac)\.[a-z]{2})$/;
/** Every name that `BANK_WORD_PATTERN` matches contains one of these, which spares most hosts the parser. */
const BANK_HINT_PATTERN = /ban[ckq]|union|cu[.-]|voba|raiba|society|spar|ginko|shinkin|raiff|caja|spk|ksk/;
const EMBEDDED_DOMAIN_PATTERN = /\.(?:com|net|org|gov|co\.[a-z]{2})(?:\.|$)/;
/** Shorter names of unrelated banks often differ by one letter. */
const MIN_MISSPELLED_BRAND_LENGTH = 8;

let moneyBrands: ReadonlySet<string> | undefined;

/** Returns the category that the host name suggests, for an address that `findService` does not know. */
export function inferCategory(address: SiteAddress): SiteCategory | null {
  if (isAppAddress(address) || isSideSite(address)) return null;
  const hostName = removePort(address.host);
  if (isUnderDomains(hostName, GOVERNMENT_DOMAINS) || REGIONAL_GOVERNMENT_PATTERN.test(hostName)) {
    return EVERYDAY_GOVERNMENT_PATTERN.test(hostName) ? 'services' : 'government';
  }
  if (isUnderDomains(hostName, BANK_DOMAINS)) return 'money';

  const category = inferCategoryFromWords(address.host);
  return category === null || isLocalAddress(hostName) || isUntrustedHost(hostName) ? null : category;
}

/** Returns whether `host`, which may have a port, is reachable only on the user's own network. */
export function isLocalAddress(host: string): boolean {
  const hostName = removePort(host);
  if (hostName.startsWith('[')) return LOCAL_IPV6_PATTERN.test(hostName);
  if (!hostName.includes('.')) return hostName !== '';
  return LOCAL_IPV4_PATTERN.test(hostName) || isUnderDomains(hostName, LOCAL_DOMAINS);
}

function inferCategoryFromWords(host: string): SiteCategory | null {
  const hostName = removePort(host);
  const labelCategory = inferCategoryFromFirstLabel(hostName);
  // In `remote.co.uk`, the first label is the registered name and not a subdomain.
  if (labelCategory !== null && getSubdomain(hostName)) return labelCategory;
  if (WEBMAIL_PORTS.has(host.slice(hostName.length + 1))) return 'email';
  if (PATIENT_PORTAL_PATTERN.test(hostName)) return 'health';
  return hasBankName(hostName) ? 'money' : null;
}

function inferCategoryFromFirstLabel(hostName: string): SiteCategory | null {
  const [label] = splitFirstLabel(hostName);
  if (WEBMAIL_LABELS.has(label)) return 'email';
  if (BANKING_LABELS.has(label)) return 'money';
  if (PATIENT_LABELS.has(label)) return 'health';
  if (WORK_LABELS.has(label)) return 'work';
  return SIGN_IN_LABELS.has(label) && UNIVERSITY_PATTERN.test(hostName) ? 'work' : null;
}

function hasBankName(hostName: string): boolean {
  if (!BANK_HINT_PATTERN.test(hostName)) return false;
  const words = (parse(hostName).domainWithoutSuffix ?? '').split('-');
  return (
    words.some((word) => BANK_WORD_PATTERN.test(word)) && !NON_FINANCIAL_BANK_PATTERN.test(words.join(''))
  );
}

/** Returns whether `hostName` is a tenant of a hosting service or has the marks of a look-alike. */
function isUntrustedHost(hostName: string): boolean {
  const { subdomain, domainWithoutSuffix, isIcann, isPrivate } = parse(hostName, {
    allowPrivateDomains: true,
  });
  if (domainWithoutSuffix === null || isPrivate || isUnderDomains(hostName, TENANT_DOMAINS)) return true;

  const words = domainWithoutSuffix.split('-');
  return (
    (isIcann === true && !hasEstablishedTld(hostName)) ||
    EMBEDDED_DOMAIN_PATTERN.test(subdomain ?? '') ||
    domainWithoutSuffix.startsWith('xn--') ||
    (words.length > 1 && words.some((word) => LURE_WORDS.has(word))) ||
    [words.join(''), words.join('').replace(/bank$/, ''), ...words].some(isMoneyBrand) ||
    isMisspelledMoneyBrand(words.join(''))
  );
}

function hasEstablishedTld(hostName: string): boolean {
  const tld = hostName.slice(hostName.lastIndexOf('.') + 1);
  return tld.length === 2 ? !GENERIC_COUNTRY_TLDS.has(tld) : ESTABLISHED_GENERIC_TLDS.has(tld);
}

/** Returns the first label of each catalogued money service, such as `paypal`. */
function getMoneyBrands(): ReadonlySet<string> {
  moneyBrands ??= new Set(
    SERVICE_TABLES.filter(([category]) => category === 'money')
      .flatMap(([, rows]) => rows)
      .map(([, patterns]) => patterns.slice(0, patterns.indexOf('.')).replaceAll('-', ''))
      .filter((brand) => !REGIONAL_BANK_WORDS.has(brand)),
  );
  return moneyBrands;
}

function isMoneyBrand(word: string): boolean {
  return getMoneyBrands().has(word);
}

/** Returns whether `name` is one edit away from a money brand, as `comnbank` is. */
function isMisspelledMoneyBrand(name: string): boolean {
  return Array.from(getMoneyBrands()).some(
    (brand) =>
      brand.length >= MIN_MISSPELLED_BRAND_LENGTH &&
      Math.abs(brand.length - name.length) <= 1 &&
      distance(brand, name) === 1,
  );
}

function isUnderDomains(hostName: string, domains: ReadonlySet<string>): boolean {
  let labelIndex = 0;
  do {
    if (domains.has(hostName.slice(labelIndex))) return true;
    labelIndex = hostName.indexOf('.', labelIndex) + 1;
  } while (labelIndex > 0);
  return false;
}
