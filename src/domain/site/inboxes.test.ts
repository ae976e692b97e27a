import { createInboxIndex } from './inboxes';
import { getSiteHost } from './site';

const buildAddress = (url) => ({ url, host: getSiteHost(url) });

function countResettableCredentials(url, username, otherUsernames) {
  return createInboxIndex([username, ...otherUsernames]).countResettableCredentials({
    ...buildAddress(url),
    username,
  });
}

describe('countResettableCredentials', () => {
  it.each([
    ['accounts.google.com', 'sam@gmail.com', 'sam@gmail.com'],
    ['accounts.google.com', 'sam', 'sam@gmail.com'],
    ['login.live.com', 'sam@hotmail.co.uk', 'sam@hotmail.co.uk'],
    ['idmsa.apple.com', 'sam@icloud.com', 'sam@me.com'],
    ['login.xfinity.com', 'sam', 'sam@comcast.net'],
    ['webmail.spectrum.net', 'sam@nyc.rr.com', 'sam@nyc.rr.com'],
    ['webmail.green.example', 'sam', 'sam@green.example'],
    ['green.example:2096', 'sam@green.example', 'sam@green.example'],
    ['webmail.hosting.example', 'sam@green.example', 'sam@green.example'],
    ['webmail.transip.nl', 'sam@green.example', 'sam@green.example'],
    ['accounts.google.com', 'sam@green.example', 'sam@green.example'],
    ['login.microsoftonline.com', 'sam@acme.example', 'sam@acme.example'],
    ['androidapp://com.google.android.gm', 'sam@gmail.com', 'sam@gmail.com'],
  ])('treats %s with %s as the inbox of %s', (url, username, address) => {
    expect(countResettableCredentials(url, username, [address, address, 'alex@gmail.com'])).toBe(2);
  });

  it.each([' Sam@Gmail.com ', 's.a.m@gmail.com', 'sam+shop@gmail.com', 'sam@googlemail.com'])(
    'counts the Gmail variant "%s"',
    (variant) => {
      expect(countResettableCredentials('accounts.google.com', 'sam@gmail.com', [variant])).toBe(1);
    },
  );

  it.each(['s.am@outlook.com', 'sam@hotmail.com', 'sam'])(
    'does not count %s for sam@outlook.com',
    (username) => {
      expect(countResettableCredentials('login.live.com', 'sam@outlook.com', [username])).toBe(0);
    },
  );

  it.each([
    ['login.live.com', 'sam@gmail.com'],
    ['idmsa.apple.com', 'sam@green.example'],
    ['www.etsy.com', 'sam@gmail.com'],
    ['mail.google.com.example.net', 'sam@gmail.com'],
    ['webmail.secure-login.xyz', 'sam@green.example'],
    ['accounts.google.com', ''],
  ])('returns 0 for %s with "%s", which is no inbox', (url, username) => {
    expect(countResettableCredentials(url, username, [username, username])).toBe(0);
  });

  it('ignores a username that is longer than an address can be', () => {
    const username = `${'a.'.repeat(50_000)}@gmail.com`;

    expect(countResettableCredentials('accounts.google.com', username, [username])).toBe(0);
  });
});

describe('isCustomEmailDomain', () => {
  const index = createInboxIndex([
    'sam@green.example',
    'sam@student.state.edu',
    'sam@gmail.com',
    'sam@nyc.rr.com',
    'sam@mailinator.com',
  ]);

  it.each(['www.green.example', 'green.example:2083', 'mail.green.example', 'login.state.edu'])(
    'accepts %s',
    (url) => {
      expect(index.isCustomEmailDomain({ ...buildAddress(url), username: 'sam' })).toBe(true);
    },
  );

  it.each([
    ['timesheets.green.example', 'Sam@green.example', true],
    ['library.state.edu', 'sam@state.edu', false],
  ])('returns for %s with the username %s %s', (url, username, expected) => {
    expect(index.isCustomEmailDomain({ ...buildAddress(url), username })).toBe(expected);
  });

  it.each([
    'library.state.edu',
    'shop.green.example',
    'green.example.net',
    'gmail.com',
    'rr.com',
    'mailinator.com',
    'androidapp://green.example',
  ])('rejects %s', (url) => {
    expect(index.isCustomEmailDomain({ ...buildAddress(url), username: 'sam' })).toBe(false);
  });
});
