import type { Credential } from '../credential/credential';
import { getLoginFields } from '../credential/savedLogins';
import { findService } from '../site/catalogue';
import { parseSite, type Site } from '../site/site';

const ORIGIN_PATTERN = /^https?:\/\/[^/?#]+/;

/** Browsers save the page on which a password was first typed. These pages are of no use a second time. */
const SINGLE_USE_PAGE_PATTERN = new RegExp(
  ` (?:${[
    'regist[a-z]{0,8}|sign ?up|join|enroll?(?:ment)?|(?:create|new) ?account|account ?create',
    'activate|activation|inscription|cadastro',
    'check ?out|cart|basket',
    '(?:password ?)?reset(?: ?password)?|(?:forgot(?:ten)?|lost) ?password|forgot|recover|recovery',
    '(?:log|sign) ?(?:out|off)',
  ].join('|')}) `,
);

/** True when a word of `resource` (path, query and fragment) names registration, checkout, reset or sign-out. */
function isSingleUsePage(resource: string): boolean {
  const words = resource
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^a-z]+/);
  return SINGLE_USE_PAGE_PATTERN.test(` ${words.join(' ')} `);
}

/** Returns the first website among the saved logins of `credential`, or else its first app or other address. */
export function findSavedSite({ savedLogins }: Credential): Site {
  const sites = savedLogins.map((login) => parseSite(getLoginFields(login).url));
  return (
    sites.find(({ kind }) => kind === 'web') ??
    sites.find(({ kind }) => kind === 'app') ?? { kind: 'other', host: '' }
  );
}

/**
 * Returns where the password of `credential` is changed: the catalogue's change-password page, or else the
 * saved site, reduced to its origin when the saved page is a single-use one.
 */
export function findChangeSite(credential: Credential): Site {
  const [catalogueUrl] = credential.savedLogins.flatMap(
    (login) => findService(getLoginFields(login))?.changePasswordUrl ?? [],
  );
  if (catalogueUrl !== undefined) return parseSite(catalogueUrl);

  const site = findSavedSite(credential);
  if (site.kind !== 'web') return site;
  const resource = site.openUrl.replace(ORIGIN_PATTERN, '');
  const origin = site.openUrl.slice(0, site.openUrl.length - resource.length);
  return isSingleUsePage(resource) ? { ...site, openUrl: `${origin}/` } : site;
}
