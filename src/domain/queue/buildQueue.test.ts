import * as fc from 'fast-check';
import {
  buildCredential,
  KEPT_STATUS,
  SKIPPED_STATUS,
  type CredentialOverrides,
} from '../../../test/fixtures/buildCredential';
import { buildQueue } from './buildQueue';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const credentialsArbitrary = fc.array(
  fc
    .record({
      name: fc.constantFrom('a', 'A', 'b'),
      password: fc.constantFrom('1234', 'Zxorbliq2019!', 'Zxorbliq2020!', 'tK7$wq2Rm#xH9vLe'),
      status: fc.constantFrom({ kind: 'todo' }, SKIPPED_STATUS, KEPT_STATUS),
      breachCount: fc.constantFrom(0, 52),
      patternResult: fc.constantFrom('pending', 'none'),
    })
    .map(buildCredential),
  { maxLength: 6 },
);

function listNames(overrides: CredentialOverrides[]): string[] {
  return buildQueue(overrides.map(buildCredential)).map(({ displayName }) => displayName);
}

describe('queue order', () => {
  it('ranks by risk score, then credentials without findings, then done credentials', () => {
    expect(
      listNames([
        { name: 'Done', status: { ...KEPT_STATUS, acceptedRisks: ['breached'] }, breachCount: 900 },
        { name: 'Healthy' },
        { name: 'Weak', password: '8302' },
        { name: 'Skipped', status: SKIPPED_STATUS, password: 'tK7$wq2Rm#' },
        { name: 'Breached', breachCount: 1 },
      ]),
    ).toEqual(['Breached', 'Weak', 'Skipped', 'Healthy', 'Done']);
  });

  it('breaks ties by name, ignoring case and accents', () => {
    const names = ['Zoo', 'Éclair', 'bank two', 'Bank', 'apple'];

    expect(listNames(names.map((name) => ({ name })))).toEqual([
      'apple',
      'Bank',
      'bank two',
      'Éclair',
      'Zoo',
    ]);
  });

  it('breaks equal names by username', () => {
    const queue = buildQueue(['Zoe', 'amy'].map((username) => buildCredential({ username })));

    expect(queue.map(({ login }) => login.username)).toEqual(['amy', 'Zoe']);
  });

  it('does not depend on the order of the credentials', () => {
    fc.assert(
      fc.property(credentialsArbitrary, (credentials) => {
        expect(buildQueue([...credentials].reverse())).toEqual(buildQueue(credentials));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('displayName', () => {
  it.each([
    [{ name: 'idmsa.apple.com', url: 'https://idmsa.apple.com/' }, 'Apple Account'],
    [{ name: 'paypal.com', url: 'https://www.paypal.com/signin' }, 'PayPal'],
    [{ name: 'android.paypal.com', url: 'android://aGFzaA==@com.paypal.android.p2pmobile/' }, 'PayPal'],
    [{ name: 'Joint account', url: 'https://www.paypal.com/' }, 'Joint account'],
    [{ name: 'www.shop.example', url: 'https://www.shop.example/' }, 'shop.example'],
    [{ name: 'paypal.com.example.net', url: 'https://paypal.com.example.net/' }, 'paypal.com.example.net'],
    [{ edit: { name: 'Savings', url: '', host: '', username: '' } }, 'Savings'],
  ])('of %j is %s', (overrides, expected) => {
    expect(listNames([overrides])).toEqual([expected]);
  });
});

describe('a done credential', () => {
  const buildDoneStatus = (outcome, acceptedRisks = []) => ({ kind: 'done', outcome, acceptedRisks });

  it.each([
    ['refreshed', [], 'todo', ['breached']],
    ['kept', [], 'todo', ['breached']],
    ['kept', ['reused'], 'todo', ['breached']],
    ['kept', ['breached'], 'done', []],
    ['siteGone', [], 'done', []],
    ['otherSignIn', [], 'done', []],
    ['otherOwner', [], 'done', []],
  ])(
    'that is %s with the accepted risks %j and is breached has the status %s',
    (outcome, risks, status, reopeningRisks) => {
      const credential = buildCredential({ status: buildDoneStatus(outcome, risks), breachCount: 52 });

      expect(buildQueue([credential])).toMatchObject([{ status, reopeningRisks }]);
    },
  );

  it('is reopened by reuse with a set-aside credential', () => {
    const credentials = ['kept', 'siteGone'].map((outcome) =>
      buildCredential({ password: 'tK7$wq2Rm#xH9vLe', status: buildDoneStatus(outcome) }),
    );

    expect(buildQueue(credentials).map(({ reopeningRisks }) => reopeningRisks)).toEqual([['reused'], []]);
  });

  it('is not reopened by a weak password', () => {
    expect(buildQueue([buildCredential({ password: '8302', status: KEPT_STATUS })])[0].status).toBe('done');
  });
});
