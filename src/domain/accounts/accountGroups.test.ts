import { buildChangeContext } from '../../../test/fixtures/buildChangeContext';
import { buildCredential } from '../../../test/fixtures/buildCredential';
import type { Credential } from '../credential/credential';
import { parseSite } from '../site/site';
import {
  findAccountMembers,
  groupCredentials,
  separateCredential,
  suggestAccountGroups,
} from './accountGroups';

const PASSWORD = 'Summer2024';

function buildLogin(url: string, overrides: Partial<Credential> = {}): Credential {
  return buildCredential({ url, host: parseSite(url).host, password: PASSWORD, ...overrides });
}

/** Returns credentials with one password and the ids '0', '1', and so on. */
function buildMembers(groupIds: (string | null)[]): Credential[] {
  return groupIds.map((accountGroupId, index) =>
    buildCredential({ id: String(index), password: PASSWORD, accountGroupId }),
  );
}

function listGroupIds(credentials: Credential[]): (string | null)[] {
  return credentials.map(({ accountGroupId }) => accountGroupId);
}

describe('suggestAccountGroups', () => {
  it('suggests a site, its sign-in host and its Android app as one account', () => {
    const account = [
      'https://northbank.example',
      'https://login.northbank.example',
      'android://hash@com.northbank.app/',
    ].map((url) => buildLogin(url));

    expect(suggestAccountGroups([...account, buildLogin('https://shop.example')])).toEqual([account]);
  });

  it.each([
    ['https://www.bank.co.uk', 'https://id.bank.co.uk:8443/login'],
    ['https://bank.co.uk', 'android://hash@uk.co.bank.mobile/'],
    ['https://north-bank.com', 'android://hash@com.northbank.android/'],
    ['https://northbank.com', 'android://hash@com.vendor.northbank/'],
  ])('suggests %s with %s', (leftUrl, rightUrl) => {
    const credentials = [buildLogin(leftUrl), buildLogin(rightUrl)];

    expect(suggestAccountGroups(credentials)).toEqual([credentials]);
  });

  it.each([
    ['https://northbank.example', 'https://shop.example'],
    ['https://bank.co.uk', 'https://shop.co.uk'],
    ['https://alice.github.io', 'https://bob.github.io'],
    ['https://northbank.com', 'https://northbank.net'],
    ['http://192.168.1.1', 'http://10.0.1.1'],
    ['https://android.com', 'android://hash@com.northbank.android/'],
    ['https://bank.com', 'android://hash@com.northbank.app/'],
    ['', ''],
  ])('does not suggest "%s" with "%s"', (leftUrl, rightUrl) => {
    expect(suggestAccountGroups([buildLogin(leftUrl), buildLogin(rightUrl)])).toEqual([]);
  });

  it('assigns an app to the domain that its package name reverses', () => {
    const [otherSite, site, app] = [
      'https://shop.de',
      'https://shop.com',
      'android://hash@com.shop.app/',
    ].map((url) => buildLogin(url));

    expect(suggestAccountGroups([otherSite!, site!, app!])).toEqual([[site, app]]);
  });

  it.each([
    [{ password: 'summer2024' }, 0],
    [{ username: 'alex' }, 0],
    [{ username: 'SAM.K' }, 1],
  ])('for a second entry with %j makes %i suggestions', (overrides, expectedCount) => {
    const credentials = [
      buildLogin('https://bank.example'),
      buildLogin('https://id.bank.example', overrides),
    ];

    expect(suggestAccountGroups(credentials)).toHaveLength(expectedCount);
  });

  it.each([
    [['a', 'a'], 0],
    [['a', 'a', null], 1],
    [['a', 'a', 'b', 'b'], 1],
  ])('for one site in the groups %j makes %i suggestions', (groupIds, expectedCount) => {
    expect(suggestAccountGroups(buildMembers(groupIds))).toHaveLength(expectedCount);
  });
});

describe('groupCredentials', () => {
  const context = { ...buildChangeContext(), createId: () => 'new' };

  it.each([
    ['creates a group', [null, null, null], ['new', 'new', null]],
    ['joins an existing group', [null, 'a', 'a'], ['a', 'a', 'a']],
    ['merges two groups', ['a', 'b', 'a', 'b', 'c', 'c'], ['a', 'a', 'a', 'a', 'c', 'c']],
  ])('%s', (_description, groupIds, expectedGroupIds) => {
    expect(listGroupIds(groupCredentials(buildMembers(groupIds), ['0', '1'], context))).toEqual(
      expectedGroupIds,
    );
  });

  it('does not group different passwords', () => {
    const credentials = [...buildMembers([null, null]), buildCredential({ id: 'other' })];

    expect(groupCredentials(credentials, ['0', '1', 'other'], context)).toEqual(credentials);
  });

  it('does not create a group of one', () => {
    expect(listGroupIds(groupCredentials(buildMembers([null]), ['0', 'deleted'], context))).toEqual([null]);
  });

  it('preserves the identity of unchanged credentials', () => {
    const credentials = buildMembers([null, 'a', 'a', null]);

    const grouped = groupCredentials(credentials, ['0', '1'], context);

    expect(grouped.map((credential) => credentials.includes(credential))).toEqual([false, true, true, true]);
  });
});

describe('separateCredential', () => {
  it.each([
    ['removes one member of three', ['a', 'a', 'a'], [null, 'a', 'a']],
    ['dissolves a group of two', ['a', 'a', 'b', 'b'], [null, null, 'b', 'b']],
    ['ignores a credential without a group', [null, 'a', 'a'], [null, 'a', 'a']],
  ])('%s', (_description, groupIds, expectedGroupIds) => {
    expect(listGroupIds(separateCredential(buildMembers(groupIds), '0'))).toEqual(expectedGroupIds);
  });

  it('ignores an unknown id', () => {
    expect(listGroupIds(separateCredential(buildMembers(['a', 'a']), 'deleted'))).toEqual(['a', 'a']);
  });

  it('preserves the identity of unchanged credentials', () => {
    const credentials = buildMembers(['a', 'a', 'a', null]);

    const separated = separateCredential(credentials, '0');

    expect(separated.map((credential) => credentials.includes(credential))).toEqual([
      false,
      true,
      true,
      true,
    ]);
  });
});

describe('findAccountMembers', () => {
  it.each([
    [
      ['a', 'b', 'a', 'b', null],
      ['0', '2'],
    ],
    [[null, null], ['0']],
  ])('for the first of the groups %j finds the ids %j', (groupIds, expectedIds) => {
    const credentials = buildMembers(groupIds);

    expect(findAccountMembers(credentials, credentials[0]!).map(({ id }) => id)).toEqual(expectedIds);
  });
});
