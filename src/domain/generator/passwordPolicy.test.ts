import * as fc from 'fast-check';
import { buildCredential } from '../../../test/fixtures/buildCredential';
import { createSeededRandom } from '../../../test/fixtures/createSeededRandom';
import { computeEntropyBits } from '../audit/entropy';
import { createPatternMatcher } from '../audit/patternMatcher';
import type { PasswordPolicy } from '../credential/credential';
import { buildQueue } from '../queue/buildQueue';
import { generateForSite } from './generatePassword';
import { DEFAULT_GENERATOR_SETTINGS } from './generatorSettings';
import { getNextPolicy } from './passwordPolicy';
import { rateStrength } from './strength';

const FIRST_FALLBACK: PasswordPolicy = { kind: 'fallback', maxLength: 12, symbols: '!' };
const SECOND_FALLBACK: PasswordPolicy = { kind: 'fallback', maxLength: 12, symbols: '' };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

function generateWithSeed(policy: PasswordPolicy, seed = 1): string {
  return generateForSite(DEFAULT_GENERATOR_SETTINGS, policy, createSeededRandom(seed));
}

describe('getNextPolicy', () => {
  it.each<[PasswordPolicy | null, PasswordPolicy | null]>([
    [null, FIRST_FALLBACK],
    [{ kind: 'easyToType' }, FIRST_FALLBACK],
    [FIRST_FALLBACK, SECOND_FALLBACK],
    [SECOND_FALLBACK, null],
    [{ kind: 'siteRules', maxLength: 12, symbols: '!' }, null],
    [{ kind: 'digitsOnly', length: 6 }, null],
  ])('follows %j with %j', (policy, expectedPolicy) => {
    expect(getNextPolicy(policy)).toEqual(expectedPolicy);
  });

  it.each([FIRST_FALLBACK, SECOND_FALLBACK])('gives more than 70 bits with %j', (policy) => {
    expect(computeEntropyBits(generateWithSeed(policy))).toBeGreaterThan(70);
  });
});

describe('the digitsOnly policy', () => {
  it.each([
    [1, /^\d{4}$/],
    [4, /^\d{4}$/],
    [8, /^\d{8}$/],
    [100, /^\d{32}$/],
  ])('with the length %i matches %s', (length, expectedPattern) => {
    expect(generateWithSeed({ kind: 'digitsOnly', length })).toMatch(expectedPattern);
  });
});

describe('the easyToType policy', () => {
  const passwords = fc.nat().map((seed) => generateWithSeed({ kind: 'easyToType' }, seed));

  it('has a capital, a digit and dashes between words', () => {
    fc.assert(
      fc.property(passwords, (password) => /^(?=.*\d)[A-Z][a-z]+\d?(-[A-Z][a-z]+\d?)+$/.test(password)),
      PROPERTY_OPTIONS,
    );
  });

  it('has no finding, even when zxcvbn gives the lowest score', () => {
    const matchPattern = createPatternMatcher(() => 0, [], []);
    const getRiskScore = (password: string) =>
      buildQueue([buildCredential({ password, patternResult: matchPattern(password) })])[0]!.riskScore;

    fc.assert(
      fc.property(passwords, (password) => getRiskScore(password) === 0),
      PROPERTY_OPTIONS,
    );
  });

  it('is rated at least Strong', () => {
    fc.assert(
      fc.property(passwords, (password) => rateStrength(password).level >= 3),
      PROPERTY_OPTIONS,
    );
  });
});
