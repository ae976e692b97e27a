import * as fc from 'fast-check';
import { buildCredential, buildHistoryEntry } from '../../../test/fixtures/buildCredential';
import { createSeededRandom } from '../../../test/fixtures/createSeededRandom';
import type { PasswordPolicy } from '../credential/credential';
import { generateForSite } from '../generator/generatePassword';
import { DEFAULT_GENERATOR_SETTINGS } from '../generator/generatorSettings';
import { needsChange } from '../plan/buildPlan';
import { buildQueue, findQueueItem } from '../queue/buildQueue';
import { assessOwnPassword, type OwnPasswordChecks } from './ownPassword';

const CLEAN_CHECKS: OwnPasswordChecks = { breachCount: 0, patternResult: 'none' };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const BANK = buildCredential({
  name: 'Northbank',
  username: 'samantha',
  password: 'Tabby1958!',
  history: [buildHistoryEntry('r7Kp2#mWq9ZxT4vB'), buildHistoryEntry('bZ3@hY6fJ#c8Ns5w', 'candidate')],
});
const OTHERS = [
  buildCredential({ name: 'Shopwell', url: 'https://shopwell.example/', password: 'Qd4nVu8sX!e2Lm7p' }),
  buildCredential({
    name: 'Railway',
    url: 'https://railway.example/',
    password: 'Lisbontram#28',
    pendingPassword: { kind: 'entered', value: 'xP9$kw2Ne#5uGb7j', isCopied: true },
  }),
];
const QUEUE = buildQueue([BANK, ...OTHERS]);

function assessPassword(password: string, checks: Partial<OwnPasswordChecks> = {}) {
  return assessOwnPassword(password, { ...CLEAN_CHECKS, ...checks }, findQueueItem(QUEUE, BANK.id)!, QUEUE);
}

describe('assessOwnPassword', () => {
  it.each([
    ['Tabby1958!', 'current'],
    ['r7Kp2#mWq9ZxT4vB', 'previous'],
    ['Tabby1959!', 'similarToOld'],
    ['#tabby-2027-77', 'similarToOld'],
    ['my T@bby1958! for the bank', 'similarToOld'],
    ['r7Kp2#mWq8ZxT4vB', 'similarToOld'],
    ['zq4kd', 'weak'],
    ['83920174650192837465', 'weak'],
    ['Samantha#x9Qv27', 'containsUsername'],
    ['Northbank#x9Qv27', 'containsSiteName'],
    ['k9#Vq2!mZ', 'short'],
  ])('reports %s as %s', (password, kind) => {
    expect(assessPassword(password)).toEqual({ kind });
  });

  it.each([
    ['Qd4nVu8sX!e2Lm7p', 'reused', 'Shopwell'],
    ['xP9$kw2Ne#5uGb7j', 'reused', 'Railway'],
    ['Qd4nVu9sX!e2Lm7p', 'similarToOther', 'Shopwell'],
    ['Qd4nVuX!e2Lm7p', 'similarToOther', 'Shopwell'],
    ['2027!lisbontram$$', 'similarToOther', 'Railway'],
  ])('reports %s as %s with %s', (password, kind, otherName) => {
    expect(assessPassword(password)).toEqual({ kind, otherName });
  });

  it('reports the result of the pattern check', () => {
    expect(assessPassword('Password123!', { patternResult: 'decoratedWord' })).toEqual({
      kind: 'decoratedWord',
    });
  });

  it('reports a breach before any local problem', () => {
    expect(assessPassword('Tabby1959!', { breachCount: 7 })).toEqual({ kind: 'breached', breachCount: 7 });
  });

  it.each([
    ['an unrelated password', 'wexqoz-4dibfu-Rynhak'],
    ['a long one without a symbol', 'H3ncS8srKp3qC9s'],
    ['a candidate of this refresh', 'bZ3@hY6fJ#c8Ns5w'],
  ])('accepts %s', (_description, password) => {
    expect(assessPassword(password)).toBeNull();
  });

  it.each<PasswordPolicy | null>([null, { kind: 'easyToType' }])(
    'accepts what the policy %j generates',
    (policy) => {
      const passwords = fc
        .nat()
        .map((seed) => generateForSite(DEFAULT_GENERATOR_SETTINGS, policy, createSeededRandom(seed)));

      fc.assert(
        fc.property(passwords, (password) => assessPassword(password) === null),
        PROPERTY_OPTIONS,
      );
    },
  );

  it('accepts no password that the plan would list', () => {
    const parts = fc.constantFrom(
      'Samantha',
      'northbank',
      'Lisbontram',
      'Qd4nVu8sX',
      '#',
      '2027',
      'wexqoz',
      'K',
    );
    const passwords = fc
      .array(parts, { minLength: 1, maxLength: 4 })
      .map((chosenParts) => chosenParts.join(''));
    const isListed = (password: string) =>
      needsChange(findQueueItem(buildQueue([{ ...BANK, password }, ...OTHERS]), BANK.id)!);

    fc.assert(
      fc.property(passwords, (password) => assessPassword(password) !== null || !isListed(password)),
      PROPERTY_OPTIONS,
    );
  });
});
