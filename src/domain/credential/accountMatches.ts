import { parse } from 'tldts';
import { getSharedSignInId } from '../site/catalogue';
import { parseSite } from '../site/site';
import type { Credential, LoginFields } from './credential';
import { getLoginFields } from './savedLogins';

/** Package name parts that do not identify a site, although a domain has the same label. */
const GENERIC_PACKAGE_PARTS = new Set(['android', 'app', 'apps', 'client', 'mobile']);

/** What the addresses of one credential have in common with those of the same account. */
interface SiteIdentity {
  /** The registrable domains of its websites. */
  domains: string[];
  /** Those domains without their public suffix. */
  domainLabels: string[];
  /** The identifying parts of the package names of its apps. */
  packageLabels: string[];
  signInIds: string[];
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
  return {
    domains: websites.flatMap(({ domain }) => domain ?? []),
    domainLabels: websites
      .flatMap(({ domainWithoutSuffix }) => domainWithoutSuffix ?? [])
      .map(removeSeparators),
    packageLabels: sites
      .flatMap(({ kind, host }) => (kind === 'app' ? host.split('.').slice(1) : []))
      .filter((part) => !GENERIC_PACKAGE_PARTS.has(part))
      .map(removeSeparators),
    signInIds: logins.flatMap((login) => getSharedSignInId(login) ?? []),
  };
}

function hasCommonElement(left: readonly string[], right: readonly string[]): boolean {
  const rightElements = new Set(right);
  return left.some((element) => rightElements.has(element));
}

function isSameSite(left: SiteIdentity, right: SiteIdentity): boolean {
  return (
    hasCommonElement(left.domains, right.domains) ||
    hasCommonElement(left.domainLabels, right.packageLabels) ||
    hasCommonElement(left.packageLabels, right.domainLabels)
  );
}

/** True when `credential` has `password`, or had it before a refresh. */
function hasOrReplacedPassword(credential: Credential, password: string): boolean {
  if (credential.password === password) return true;
  return (
    credential.passwordOrigin === 'local' &&
    credential.history.some((entry) => entry.kind === 'previous' && entry.password === password)
  );
}

/**
 * Returns the other credentials that are plausibly the account of `credential`. They have its username, and
 * either its password on the same registrable domain or its app, or a sign-in that the catalogue lists as
 * shared with it.
 */
export function findAccountMatches(credentials: readonly Credential[], credential: Credential): Credential[] {
  const getUsername = ({ username }: LoginFields): string => username.trim().toLowerCase();
  const logins = credential.savedLogins.map(getLoginFields);
  const usernames = new Set(logins.map(getUsername));
  const identity = identifySites(logins);

  return credentials.filter((other) => {
    const otherLogins = other.savedLogins.map(getLoginFields);
    if (other === credential || !otherLogins.some((login) => usernames.has(getUsername(login)))) return false;
    if (otherLogins.some((login) => identity.signInIds.some((id) => id === getSharedSignInId(login))))
      return true;
    // Parsing the sites is the costly step, so it runs last.
    const hasSamePassword =
      hasOrReplacedPassword(other, credential.password) || hasOrReplacedPassword(credential, other.password);
    return hasSamePassword && isSameSite(identity, identifySites(otherLogins));
  });
}

/** Returns the credentials to list in "Is this one account?"; empty when the question is not due. */
export function listUnconfirmedMatches(
  credentials: readonly Credential[],
  credential: Credential,
): Credential[] {
  return credential.isAccountConfirmed ? [] : findAccountMatches(credentials, credential);
}
