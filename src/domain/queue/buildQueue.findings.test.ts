import {
  buildCredential,
  REFRESHED_STATUS,
  type CredentialOverrides,
} from '../../../test/fixtures/buildCredential';
import type { Findings } from '../audit/findings';
import { buildQueue, findQueueItem } from './buildQueue';

function listFindings(...overrides: CredentialOverrides[]): Findings[] {
  const credentials = overrides.map(buildCredential);
  const queue = buildQueue(credentials);
  return credentials.map(({ id }) => findQueueItem(queue, id)!.findings);
}

describe('reusedCount', () => {
  const password = 'Summer2024';

  it.each([
    ['identical passwords', [{ password }, { password }, { password }], [2, 2, 2]],
    ['passwords that differ in case', [{ password }, { password: 'summer2024' }], [0, 0]],
    ['a done credential', [{ password }, { password, status: REFRESHED_STATUS }], [1, 1]],
  ])('counts the other credentials among %s', (_description, overrides, expected) => {
    expect(listFindings(...overrides).map(({ reusedCount }) => reusedCount)).toEqual(expected);
  });
});

describe('guessableReason', () => {
  it.each([
    [{ password: 'Summer2024!!', patternResult: 'decoratedWord' }, 'decoratedWord'],
    [{ password: '1qaz@WSX3edc', patternResult: 'commonPattern' }, 'commonPattern'],
    [{ password: 'x9!Northbank#Qz' }, 'containsSiteName'],
    [{ password: 'x9!N0rthb@nk#Qz' }, 'containsSiteName'],
    [{ password: 'x9!eBay#Qz72k', name: 'Auctions', host: 'signin.ebay.example' }, 'containsSiteName'],
    [{ password: 'Northbank2024!', patternResult: 'decoratedWord' }, 'containsSiteName'],
    [{ password: 'x9!Kowalski#Qz', username: 'sam.kowalski@mail.example' }, 'containsUsername'],
    [{ password: 'x9!jo.li88#Qz', username: 'jo.li88' }, 'containsUsername'],
    [{ password: 'x9!5550142#Qzw', username: '5550142' }, 'containsUsername'],
  ])('of %j is %s', (overrides, guessableReason) => {
    expect(listFindings(overrides)).toMatchObject([{ guessable: true, guessableReason }]);
  });

  it.each([
    ['a weak password', { password: 'northbank', patternResult: 'commonPattern' }],
    ['a pending pattern check', { password: 'Northbank2024!', patternResult: 'pending' }],
    ['an empty username and site', { name: '', host: '', username: '' }],
    ['a short name inside random letters', { password: 'x9!QebayZ72k#', name: 'eBay' }],
    ['a generic part of the host', { password: 'x9!login#Qz72k', host: 'login.northbank.example' }],
    ['the mail provider', { password: 'x9!Postbox#Qz7', username: 'sam@postbox.example' }],
    ['a site name in a passphrase', { password: 'abacus-zebra-cactus-able-ability', name: 'Zebra' }],
    ['fields of a megabyte', { password: 'x1'.repeat(500_000), name: 'é'.repeat(500_000) }],
  ])('is null for %s', (_description, overrides) => {
    expect(listFindings(overrides)).toMatchObject([{ guessable: false, guessableReason: null }]);
  });
});

describe('a shared base word', () => {
  const password = 'Zxorbliq2019!';

  it.each([
    ['other digits and symbols', { password: '#77Zxorbliq' }],
    ['another case and substitutions', { password: 'zx0rbl1q2020!' }],
    ['a weak variant', { password: 'zxorbliq' }],
  ])('is found in a password with %s', (_description, other) => {
    expect(listFindings({ password }, other)[0].guessableReason).toBe('sharedBaseWord');
  });

  it.each([
    ['the identical password', [{ password }, { password }]],
    ['another word', [{ password }, { password: 'Zxorblax2019!' }]],
    ['a stem of three letters', [{ password: 'Zxq#8302716495' }, { password: 'Zxq!5946172038' }]],
    ['a weak password', [{ password: 'zxorbliq' }, { password }]],
  ])('is not reported for %s', (_description, overrides) => {
    expect(listFindings(...overrides)[0].guessableReason).toBeNull();
  });
});
