import { buildCredential } from '../../../test/fixtures/buildCredential';
import type { Credential } from '../credential/credential';
import { analyzeCredential } from './credentialAnalysis';
import type { Findings } from './findings';
import { createFindingsResolver } from './findingsResolver';

function resolveAll(...overrides: Partial<Credential>[]): Findings[] {
  const entries = overrides.map(buildCredential).map((credential) => analyzeCredential(credential));
  const resolveFindings = createFindingsResolver(entries);
  return entries.map((entry) => resolveFindings(entry));
}

describe('reusedCount', () => {
  const password = 'Summer2024';

  it.each([
    ['identical passwords', [{ password }, { password }, { password }], [2, 2, 2]],
    ['passwords that differ in case', [{ password }, { password: 'summer2024' }], [0, 0]],
    ['a done entry', [{ password }, { password, status: 'done' }], [1, 1]],
    ['one account group', Array(2).fill({ password, accountGroupId: 'a' }), [0, 0]],
    [
      'a group and another entry',
      [...Array(2).fill({ password, accountGroupId: 'a' }), { password }],
      [1, 1, 2],
    ],
    ['two groups', ['a', 'b'].map((accountGroupId) => ({ password, accountGroupId })), [1, 1]],
  ])('counts the other credentials among %s', (_description, overrides, expected) => {
    expect(resolveAll(...overrides).map(({ reusedCount }) => reusedCount)).toEqual(expected);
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
    expect(resolveAll(overrides)).toMatchObject([{ guessable: true, guessableReason }]);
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
    expect(resolveAll(overrides)).toMatchObject([{ guessable: false, guessableReason: null }]);
  });
});

describe('a shared base word', () => {
  const password = 'Zxorbliq2019!';

  it.each([
    ['other digits and symbols', { password: '#77Zxorbliq' }],
    ['another case and substitutions', { password: 'zx0rbl1q2020!' }],
    ['a weak variant', { password: 'zxorbliq' }],
  ])('is found in a password with %s', (_description, other) => {
    expect(resolveAll({ password }, other)[0].guessableReason).toBe('sharedBaseWord');
  });

  it.each([
    ['the identical password', [{ password }, { password }]],
    ['another word', [{ password }, { password: 'Zxorblax2019!' }]],
    [
      'the same account group',
      [password, 'Zxorbliq2020!'].map((value) => ({ password: value, accountGroupId: 'a' })),
    ],
    ['a stem of three letters', [{ password: 'Zxq#8302716495' }, { password: 'Zxq!5946172038' }]],
    ['a weak password', [{ password: 'zxorbliq' }, { password }]],
  ])('is not reported for %s', (_description, overrides) => {
    expect(resolveAll(...overrides)[0].guessableReason).toBeNull();
  });
});
