import { getDomain, getPublicSuffix } from 'tldts';
import { findService, TYPED_ON_DEVICES_IDS } from './catalogue';
import { CHANGE_PASSWORD_URLS } from './changePasswordUrls';
import { CUSTOM_DOMAIN_HOST_IDS, MAIL_DOMAINS } from './mailProviders';
import { TENANT_DOMAINS } from './ruleWords';
import { SHARED_SIGN_INS } from './sharedSignIns';
import { getSiteHost } from './site';
import { isKeyCategory } from './siteCategory';
import { DOMAIN_LISTS, SERVICE_TABLES } from './tables/allServices';

const rows = SERVICE_TABLES.flatMap(([, tableRows]) => tableRows);
const patterns = rows.flatMap(([, patternList]) => patternList.split(' '));
const sharedPatterns = SHARED_SIGN_INS.flatMap((patternList) => patternList.split(' '));

const MULTI_TENANT_DOMAINS = [
  'okta.com',
  'myworkday.com',
  'zendesk.com',
  'slack.com',
  'microsoftonline.com',
  'atlassian.net',
  'bamboohr.com',
];

const getHost = (pattern) => pattern.replace(/^(?:=|app:)/, '');
const isDomainPattern = (pattern) => !pattern.startsWith('app:');
const isPublicSuffix = (host) => getPublicSuffix(host, { allowPrivateDomains: true }) === host;
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const findServiceId = (url) => findService({ url, host: getSiteHost(url) })?.id;
const getUrl = (pattern) => `${isDomainPattern(pattern) ? 'https' : 'androidapp'}://${getHost(pattern)}`;

describe('service tables', () => {
  it('has at least 600 services', () => {
    expect(rows.length).toBeGreaterThanOrEqual(600);
  });

  it('has at least 300 key services', () => {
    const keyRows = SERVICE_TABLES.filter(([category]) => isKeyCategory(category)).flatMap(
      ([, tableRows]) => tableRows,
    );

    expect(keyRows.length).toBeGreaterThanOrEqual(300);
  });

  it('lists no domain or package twice', () => {
    expect(findDuplicates(patterns.map((pattern) => pattern.replace('=', '')))).toEqual([]);
  });

  it('lists no name twice', () => {
    expect(findDuplicates(rows.map(([name]) => name))).toEqual([]);
  });

  it('writes every pattern in the form that getSiteHost returns', () => {
    expect(patterns.filter((pattern) => getSiteHost(getUrl(pattern)) !== getHost(pattern))).toEqual([]);
  });

  it('matches the subdomains of no public suffix or tenant domain', () => {
    expect(
      patterns.filter(
        (pattern) => /^[^=:]+$/.test(pattern) && (isPublicSuffix(pattern) || TENANT_DOMAINS.has(pattern)),
      ),
    ).toEqual([]);
  });

  it.each([
    ['CHANGE_PASSWORD_URLS', Object.keys(CHANGE_PASSWORD_URLS)],
    ['MAIL_DOMAINS', Object.keys(MAIL_DOMAINS)],
    ['CUSTOM_DOMAIN_HOST_IDS', [...CUSTOM_DOMAIN_HOST_IDS]],
    ['TYPED_ON_DEVICES_IDS', [...TYPED_ON_DEVICES_IDS]],
  ])('has a service for every identifier in %s', (_name, ids) => {
    expect(ids.filter((id) => findServiceId(getUrl(id)) !== id)).toEqual([]);
  });
});

describe('domain lists', () => {
  const domains = DOMAIN_LISTS.flatMap(([, lines]) => lines.join(' ').split(' '));

  it('lists no domain twice', () => {
    expect(findDuplicates(domains)).toEqual([]);
  });

  it('lists only lowercase host names', () => {
    expect(domains.filter((domain) => !/^[a-z\d.-]+$/.test(domain))).toEqual([]);
  });

  it('lists no domain whose subdomains a service row matches', () => {
    expect(domains.filter((domain) => findServiceId(`https://any.${domain}`) !== undefined)).toEqual([]);
  });
});

describe('change-password URLs', () => {
  it('uses https', () => {
    expect(Object.values(CHANGE_PASSWORD_URLS).filter((url) => !url.startsWith('https://'))).toEqual([]);
  });

  it('points to a host of the same service', () => {
    expect(Object.entries(CHANGE_PASSWORD_URLS).filter(([id, url]) => findServiceId(url) !== id)).toEqual([]);
  });
});

describe('shared sign-ins', () => {
  it('lists no address twice', () => {
    expect(findDuplicates(sharedPatterns)).toEqual([]);
  });

  it('lists only catalogued addresses', () => {
    expect(sharedPatterns.filter((pattern) => findServiceId(getUrl(pattern)) === undefined)).toEqual([]);
  });

  it('lists no public suffix', () => {
    expect(sharedPatterns.filter(isDomainPattern).map(getHost).filter(isPublicSuffix)).toEqual([]);
  });

  it('lists no host of a multi-tenant service', () => {
    expect(
      sharedPatterns.filter((pattern) => MULTI_TENANT_DOMAINS.includes(getDomain(getHost(pattern)))),
    ).toEqual([]);
  });
});
