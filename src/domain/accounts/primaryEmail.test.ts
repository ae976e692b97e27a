import { buildCredential } from '../../../test/fixtures/buildCredential';
import type { Credential } from '../credential/credential';
import { buildQueue } from '../queue/buildQueue';
import { findPrimaryEmailCredential } from './primaryEmail';

const ADDRESS = 'sam@gmail.com';

function buildLogins(
  username: string,
  loginCount: number,
  overrides: Partial<Credential> = {},
): Credential[] {
  return Array.from({ length: loginCount }, (_, index) =>
    buildCredential({ host: `site${index}.example`, username, ...overrides }),
  );
}

function buildInbox(overrides: Partial<Credential> = {}): Credential {
  return buildCredential({ host: 'accounts.google.com', username: ADDRESS, breachCount: 52, ...overrides });
}

function findInbox(credentials: Credential[]): ReturnType<typeof findPrimaryEmailCredential> {
  return findPrimaryEmailCredential(buildQueue(credentials));
}

describe('findPrimaryEmailCredential', () => {
  it.each([
    ['sam@gmail.com', 'accounts.google.com'],
    ['sam@hotmail.co.uk', 'login.live.com'],
    ['sam@outlook.com', 'account.microsoft.com'],
    ['sam@icloud.com', 'appleid.apple.com'],
    ['sam@yahoo.fr', 'login.yahoo.com'],
    ['sam@pm.me', 'account.proton.me'],
    ['sam@mail.example', 'mail.example'],
    ['sam@students.college.ac.uk', 'webmail.college.ac.uk:8443'],
  ])('finds the inbox of %s at %s', (username, host) => {
    const inbox = buildInbox({ username, host });

    expect(findInbox([...buildLogins(username, 3), inbox])).toMatchObject({
      item: { credential: inbox },
      loginCount: 3,
    });
  });

  it('finds an inbox whose username is only the local part', () => {
    expect(findInbox([...buildLogins(ADDRESS, 3), buildInbox({ username: 'Sam' })])?.loginCount).toBe(3);
  });

  it('finds an inbox that is reused but not breached', () => {
    const inbox = buildInbox({ breachCount: 0, password: 'shared' });

    expect(findInbox([...buildLogins(ADDRESS, 3, { password: 'shared' }), inbox])?.item.credential).toBe(
      inbox,
    );
  });

  it('counts an address without regard to case', () => {
    expect(
      findInbox([...buildLogins(ADDRESS, 2), ...buildLogins('Sam@Gmail.com', 2), buildInbox()])?.loginCount,
    ).toBe(4);
  });

  it('ignores a more frequent username that is not an address', () => {
    expect(
      findInbox([...buildLogins('sam.k', 9), ...buildLogins(ADDRESS, 2), buildInbox()])?.loginCount,
    ).toBe(2);
  });

  it.each<[string, Partial<Credential>]>([
    ['is done', { status: 'done' }],
    ['is neither breached nor reused', { breachCount: 0 }],
    ['belongs to another user', { username: 'alex@gmail.com' }],
    ['is on a look-alike domain', { host: 'notgoogle.com' }],
    ['is on a subdomain of another site', { host: 'google.com.site.example' }],
  ])('returns null when the entry %s', (_description, overrides) => {
    expect(findInbox([...buildLogins(ADDRESS, 3), buildInbox(overrides)])).toBeNull();
  });

  it('returns null for the inbox of a less used address', () => {
    expect(
      findInbox([...buildLogins('sam@icloud.com', 5), ...buildLogins(ADDRESS, 2), buildInbox()]),
    ).toBeNull();
  });

  it('returns null when no other login uses the address', () => {
    expect(findInbox([buildInbox()])).toBeNull();
  });

  it('returns null when no username is an address', () => {
    expect(findInbox(buildLogins('', 3, { host: '', breachCount: 52 }))).toBeNull();
  });
});
