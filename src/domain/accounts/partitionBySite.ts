import type { Credential } from '../credential/credential';
import { parseSite, type Site } from '../site/site';
import { findDuplicateSets } from './findDuplicateSets';
import { parseRegistrableDomain, type RegistrableDomain } from './registrableDomain';

/** Package name parts that do not identify a site, although a domain has the same label. */
const GENERIC_PACKAGE_PARTS = new Set(['android', 'app', 'apps', 'client', 'mobile']);

interface SiteEntry {
  credential: Credential;
  site: Site;
  webDomain: RegistrableDomain | null;
}

/** Suggestions are recomputed after each change, and credentials are immutable, so each is parsed once. */
const siteEntryCache = new WeakMap<Credential, SiteEntry>();

/** Returns each set of two or more `credentials` on one registrable domain or in an app named after it. */
export function partitionBySite(credentials: readonly Credential[]): Credential[][] {
  const entries = credentials.map(getSiteEntry);
  const webDomains = entries.map(({ webDomain }) => webDomain).filter((webDomain) => webDomain !== null);

  return findDuplicateSets(entries, ({ site, webDomain }) =>
    site.kind === 'app' ? findAppDomain(site.packageName, webDomains) : (webDomain?.domain ?? null),
  ).map((siteEntries) => siteEntries.map(({ credential }) => credential));
}

function getSiteEntry(credential: Credential): SiteEntry {
  let entry = siteEntryCache.get(credential);
  if (entry === undefined) {
    const site = parseSite(credential.url);
    entry = { credential, site, webDomain: site.kind === 'web' ? parseRegistrableDomain(site.host) : null };
    siteEntryCache.set(credential, entry);
  }
  return entry;
}

/**
 * Returns the one of `webDomains` that `packageName` is named after. The reversed domain, as in
 * `com.northbank.app`, is preferred to a label anywhere in the name, as in `com.vendor.northbank`.
 */
function findAppDomain(packageName: string, webDomains: readonly RegistrableDomain[]): string | null {
  const parts = packageName.toLowerCase().split('.');
  const reversedDomain = parseRegistrableDomain([...parts].reverse().join('.'))?.domain;
  const nameParts = parts.slice(1).filter((part) => !GENERIC_PACKAGE_PARTS.has(part));
  // A package name cannot contain a hyphen, so one in the label is dropped or becomes an underscore.
  const labels = nameParts.map(removeSeparators);
  const match =
    webDomains.find(({ domain }) => domain === reversedDomain) ??
    webDomains.find(({ label }) => labels.includes(removeSeparators(label)));
  return match?.domain ?? null;
}

function removeSeparators(name: string): string {
  return name.replace(/[-_]/g, '');
}
