import { parse } from 'tldts';
import { getSharedSignInId } from '../site/catalogue';
import { parseSite } from '../site/site';
import { isLocalAddress } from '../site/siteRules';
import type { Credential, LoginFields } from './credential';
import { getLoginFields } from './savedLogins';

/** Package name parts that do not identify a site, although a domain has the same label. */
const GENERIC_PACKAGE_PARTS = new Set(['android', 'app', 'apps', 'client', 'mobile']);

/** What the addresses of one credential have in common with those of the same account. */
interface SiteIdentity {
  /** The registrable domains of its websites. */
  domains: Set<string>;
  /** Those domains without their public suffix. */
  domainLabels: Set<string>;
  /** The identifying parts of the package names of its apps. */
  packageLabels: Set<string>;
}

/** A package name cannot contain a hyphen, so one in a label is dropped or becomes an underscore. */
function removeSeparators(label: string): string {
  return label.replace(/[-_]/g, '');
}

function identifySites(logins: readonly LoginFields[]): SiteIdentity {
  const sites = logins.map(({ url }) => parseSite(url));
  // Private suffixes count as public, so two sites on `github.io` have different domains.
  const websites = sites
    .filter(({ kind }) => kind === 'web')
    .map(({ host }) => parse(host, { allowPrivateDomains: true }));
  const packageParts = sites.flatMap(({ kind, host }) => (kind === 'app' ? host.split('.').slice(1) : []));
  return {
    domains: new Set(websites.flatMap(({ domain }) => domain ?? [])),
    domainLabels: new Set(
      websites.flatMap(({ domainWithoutSuffix }) => domainWithoutSuffix ?? []).map(removeSeparators),
    ),
    packageLabels: new Set(
      packageParts.filter((part) => !GENERIC_PACKAGE_PARTS.has(part)).map(removeSeparators),
    ),
  };
}

/** Takes time in proportion to `right`. */
function hasCommonElement(left: ReadonlySet<string>, right: ReadonlySet<string>): boolean {
  return [...right].some((element) => left.has(element));
}

function isSameSite(left: SiteIdentity, right: SiteIdentity): boolean {
  return (
    hasCommonElement(left.domains, right.domains) ||
    hasCommonElement(left.domainLabels, right.packageLabels) ||
    hasCommonElement(left.packageLabels, right.domainLabels)
  );
}

/** True for each address of the same site, and for few others. It costs far less than `identifySites`. */
function containsLabel({ host }: LoginFields, labels: readonly string[]): boolean {
  const joinedHost = removeSeparators(host);
  return labels.some((label) => joinedHost.includes(label));
}

/** Returns the password of `credential`, and those that it had before. */
function listUsedPasswords({ password, history }: Credential): string[] {
  return [password, ...history.filter(({ kind }) => kind === 'previous').map((entry) => entry.password)];
}

/** Without a username, or at a local address, one host can stand for several devices or accounts. */
function identifiesAccount({ host, username }: LoginFields): boolean {
  return host !== '' && username.trim() !== '' && !isLocalAddress(host);
}

/**
 * Returns the other credentials that are plausibly the account of `credential`. They have its username, and
 * its host, a sign-in that the catalogue lists as shared with it, or its password on the same registrable
 * domain or its app.
 */
export function findAccountMatches(credentials: readonly Credential[], credential: Credential): Credential[] {
  const getUsername = ({ username }: LoginFields): string => username.trim().toLowerCase();
  const logins = credential.savedLogins.map(getLoginFields);
  const usernames = new Set(logins.map(getUsername));
  const hosts = new Set(logins.filter(identifiesAccount).map(({ host }) => host));
  const identity = identifySites(logins);
  const labels = [...identity.domainLabels, ...identity.packageLabels];
  const signInIds = new Set<string | null>(logins.flatMap((login) => getSharedSignInId(login) ?? []));
  const usedPasswords = new Set(listUsedPasswords(credential));

  // The costlier a step, the later it runs: this is called for each change while the refresh screen shows.
  return credentials.filter((other) => {
    const hasSamePassword =
      usedPasswords.has(other.password) || listUsedPasswords(other).includes(credential.password);
    const hasSameHost = other.savedLogins.some((login) => hosts.has(getLoginFields(login).host));
    if (other === credential || (!hasSamePassword && !hasSameHost && signInIds.size === 0)) return false;
    const otherLogins = other.savedLogins.map(getLoginFields);
    if (!otherLogins.some((login) => usernames.has(getUsername(login)))) return false;
    if (hasSameHost || otherLogins.some((login) => signInIds.has(getSharedSignInId(login)))) return true;
    if (!hasSamePassword || !otherLogins.some((login) => containsLabel(login, labels))) return false;
    return isSameSite(identity, identifySites(otherLogins));
  });
}

/** Returns the credentials to list in "Is this one account?"; empty when the question is not due. */
export function listUnconfirmedMatches(
  credentials: readonly Credential[],
  credential: Credential,
): Credential[] {
  return credential.isAccountConfirmed ? [] : findAccountMatches(credentials, credential);
}
