import {
  buildCredential,
  buildHistoryEntry,
  buildRefreshedCredential,
} from '../../../test/fixtures/buildCredential';
import { findAccountMatches, listUnconfirmedMatches } from './accountMatches';

const SHOP = { url: 'https://www.my-shop.example/', password: 'old' };
const MOBILE_URL = 'https://m.my-shop.example/';

it.each([
  ['another host of the domain', { url: MOBILE_URL }, true],
  ['another case of the username', { url: MOBILE_URL, username: 'SAM.K' }, true],
  ['an app named after the domain', { url: 'android://aGFzaA==@com.vendor.my_shop/' }, true],
  ['another domain', { url: 'https://other.example/' }, false],
  ['another username', { url: MOBILE_URL, username: 'kim' }, false],
  ['another password', { url: MOBILE_URL, password: 'other' }, false],
  [
    'the password replaced in the browser',
    { url: MOBILE_URL, password: 'other', history: [buildHistoryEntry('old')] },
    true,
  ],
  ['another password on the same host', { url: 'http://my-shop.example/', password: 'other' }, true],
])('decides the match of a credential with %s', (_description, overrides, expected) => {
  const credentials = [buildCredential(SHOP), buildCredential({ ...SHOP, ...overrides })];

  expect(findAccountMatches(credentials, credentials[0]).length > 0).toBe(expected);
});

it.each([
  ['two tenants of a hosting service', 'https://a.github.io/', 'https://b.github.io/'],
  ['two IP addresses', 'http://192.168.0.1/', 'http://192.168.1.1/'],
  ['a generic package part and a domain', 'android://aGFzaA==@com.vendor.app/', 'https://app.example/'],
])('does not match %s', (_description, ...urls) => {
  const credentials = urls.map((url) => buildCredential({ ...SHOP, url }));

  expect(findAccountMatches(credentials, credentials[0])).toEqual([]);
});

it.each([
  ['no username', { username: '' }],
  ['no host', { url: '' }],
  ['a local address', { url: 'http://192.168.0.1/' }],
])('does not match two passwords of one host with %s', (_description, overrides) => {
  const credentials = [buildCredential(overrides), buildCredential(overrides)];

  expect(findAccountMatches(credentials, credentials[0])).toEqual([]);
});

it('matches a credential that was refreshed from the same password', () => {
  const credentials = [buildCredential(SHOP), buildRefreshedCredential('old', { url: MOBILE_URL })];

  expect(findAccountMatches(credentials, credentials[0])).toEqual([credentials[1]]);
});

it('matches another password at a sign-in that the catalogue lists as shared', () => {
  const credentials = ['https://accounts.google.com/', 'https://myaccount.google.com/'].map((url) =>
    buildCredential({ url }),
  );

  expect(findAccountMatches(credentials, credentials[0])).toEqual([credentials[1]]);
});

it.each([
  ['is confirmed', { isAccountConfirmed: true }, 0],
  ['has a copied password', { pendingPassword: { kind: 'entered', value: 'new', isCopied: true } }, 1],
])('counts the unconfirmed matches of a credential that %s', (_description, overrides, expectedCount) => {
  const credentials = [
    buildCredential({ ...SHOP, ...overrides }),
    buildCredential({ ...SHOP, url: MOBILE_URL }),
  ];

  expect(listUnconfirmedMatches(credentials, credentials[0])).toHaveLength(expectedCount);
});
