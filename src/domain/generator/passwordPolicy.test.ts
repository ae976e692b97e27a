import { createSeededRandom } from '../../../test/fixtures/createSeededRandom';
import { computeEntropyBits } from '../audit/entropy';
import { generateForSite } from './generatePassword';
import { DEFAULT_GENERATOR_SETTINGS } from './generatorSettings';
import { getNextPolicy } from './passwordPolicy';

describe('getNextPolicy', () => {
  it.each([
    [null, { maxLength: 12, symbols: '!' }],
    [
      { maxLength: 12, symbols: '!' },
      { maxLength: 12, symbols: '' },
    ],
    [{ maxLength: 12, symbols: '' }, null],
  ])('follows %j with %j', (policy, expectedPolicy) => {
    expect(getNextPolicy(policy)).toEqual(expectedPolicy);
  });

  it('has no fallback for a policy that the user set', () => {
    expect(getNextPolicy({ maxLength: 10, symbols: '-_' })).toBeNull();
  });

  it.each([getNextPolicy(null), getNextPolicy(getNextPolicy(null))])(
    'gives more than 70 bits with %j',
    (policy) => {
      const password = generateForSite(DEFAULT_GENERATOR_SETTINGS, policy, createSeededRandom(1));

      expect(computeEntropyBits(password)).toBeGreaterThan(70);
    },
  );
});
