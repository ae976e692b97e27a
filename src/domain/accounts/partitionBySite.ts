import type { Credential } from '../credential/credential';
import { parseSite } from '../site/site';
import { findDuplicateSets } from './findDuplicateSets';
import { parseRegistrableDomain } from './registrableDomain';

/** Package name parts that do not identify a site, although a domain has the same label. */
const GENERIC_PACKAGE_PARTS = new Set(['android', 'app', 'apps', 'client', 'mobile']);

interface SiteEntry {
  credential: Credential;
  isApp: boolean;
  /** The registrable domain of a website, or of the reversed package name of an app. */
  domain: string | null;
  /** The label of a website's domain, or the identifying parts of a package name; without separators. */
  labels: string[];
}

interface WebsiteIndex {
  domains: ReadonlySet<string | null>;
  /** The domain of the first website with each label. */
  domainByLabel: ReadonlyMap<string, string | null>;
}

/** Suggestions are recomputed after each change, and credentials are immutable, so each is parsed once. */
const siteEntryCache = new WeakMap<Credential, SiteEntry>();

/** Returns each set of two or more `credentials` on one registrable domain or in an app named after it. */
export function partitionBySite(credentials: readonly Credential[]): Credential[][] {
  const entries = credentials.map(getSiteEntry);
  let websiteIndex: WebsiteIndex | undefined;

  return findDuplicateSets(entries, (entry) => {
    if (!entry.isApp) return entry.domain;
    websiteIndex ??= indexWebsites(entries.filter(({ isApp }) => !isApp));
    return findAppDomain(entry, websiteIndex);
  }).map((siteEntries) => siteEntries.map(({ credential }) => credential));
}

function getSiteEntry(credential: Credential): SiteEntry {
  let entry = siteEntryCache.get(credential);
  if (entry === undefined) {
    entry = createSiteEntry(credential);
    siteEntryCache.set(credential, entry);
  }
  return entry;
}

function createSiteEntry(credential: Credential): SiteEntry {
  const site = parseSite(credential.url);
  if (site.kind === 'app') {
    const parts = site.packageName.toLowerCase().split('.');
    const domain = parseRegistrableDomain([...parts].reverse().join('.'))?.domain ?? null;
    const nameParts = parts.slice(1).filter((part) => !GENERIC_PACKAGE_PARTS.has(part));
    return { credential, isApp: true, domain, labels: nameParts.map(removeSeparators) };
  }
  const webDomain = site.kind === 'web' ? parseRegistrableDomain(site.host) : null;
  const labels = webDomain ? [removeSeparators(webDomain.label)] : [];
  return { credential, isApp: false, domain: webDomain?.domain ?? null, labels };
}

function indexWebsites(websites: readonly SiteEntry[]): WebsiteIndex {
  const domainByLabel = new Map<string, string | null>();
  for (const { domain, labels } of websites) {
    for (const label of labels) if (!domainByLabel.has(label)) domainByLabel.set(label, domain);
  }
  return { domains: new Set(websites.map(({ domain }) => domain)), domainByLabel };
}

/**
 * Returns the domain of the website that `app` is named after. The reversed domain, as in
 * `com.northbank.app`, is preferred to a label anywhere in the name, as in `com.vendor.northbank`.
 */
function findAppDomain(app: SiteEntry, { domains, domainByLabel }: WebsiteIndex): string | null {
  if (app.domain !== null && domains.has(app.domain)) return app.domain;
  return app.labels.flatMap((label) => domainByLabel.get(label) ?? [])[0] ?? null;
}

/** A package name cannot contain a hyphen, so one in a label is dropped or becomes an underscore. */
function removeSeparators(name: string): string {
  return name.replace(/[-_]/g, '');
}
