import * as fc from 'fast-check';
import { createSeededRandom } from '../../../test/fixtures/createSeededRandom';
import type { PasswordPolicy } from '../credential/credential';
import { getPassphraseWords } from '../wordLists/wordLists';
import { generateForSite, generatePassword, getOptionsKey } from './generatePassword';
import { DEFAULT_GENERATOR_SETTINGS, type GeneratorSettings } from './generatorSettings';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function buildSettings(changes: Partial<GeneratorSettings> = {}): GeneratorSettings {
  return { ...DEFAULT_GENERATOR_SETTINGS, ...changes };
}

function generateSamples(
  changes: Partial<GeneratorSettings>,
  policy: PasswordPolicy | null = null,
  sampleCount = 300,
): string[] {
  const getRandomUint32 = createSeededRandom(1);
  return Array.from({ length: sampleCount }, () =>
    generateForSite(buildSettings(changes), policy, getRandomUint32),
  );
}

function listSymbols(samples: string[]): string {
  return [...new Set(samples.join('').replace(/[A-Za-z0-9]/g, ''))].sort().join('');
}

/** Returns Pearson's statistic for the hypothesis that all `counts` have the same expected value. */
function computeChiSquared(counts: number[]): number {
  const expectedCount = counts.reduce((sum, count) => sum + count) / counts.length;
  return counts.reduce((sum, count) => sum + (count - expectedCount) ** 2 / expectedCount, 0);
}

const passwordSettingsArbitrary = fc
  .record({
    length: fc.integer({ min: 8, max: 64 }),
    lower: fc.boolean(),
    upper: fc.boolean(),
    digits: fc.boolean(),
    symbols: fc.boolean(),
    symbolSet: fc.constantFrom('common', 'all'),
    avoidSimilar: fc.boolean(),
  })
  .filter(({ lower, upper, digits, symbols }) => lower || upper || digits || symbols)
  .map(buildSettings);

describe('generatePassword in password mode', () => {
  it('has the requested length and exactly the enabled classes', () => {
    const property = fc.property(passwordSettingsArbitrary, fc.nat(), (settings, seed) => {
      const password = generatePassword(settings, createSeededRandom(seed));

      expect(settings).toMatchObject({
        length: password.length,
        lower: /[a-z]/.test(password),
        upper: /[A-Z]/.test(password),
        digits: /[0-9]/.test(password),
        symbols: /[^A-Za-z0-9]/.test(password),
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['common', '!#$@'],
    ['all', '!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~'],
  ] as const)('uses the %s symbol set', (symbolSet, expectedSymbols) => {
    expect(listSymbols(generateSamples({ symbolSet }))).toBe(expectedSymbols);
  });

  it.each([{ symbolSet: 'all' }, { symbolSet: 'all', lower: false, upper: false }] as const)(
    'starts with a letter or digit with %j',
    (changes) => {
      const firstCharacters = generateSamples(changes).map((password) => password.charAt(0));

      expect(listSymbols(firstCharacters)).toBe('');
    },
  );

  it('omits look-alike characters on request', () => {
    expect(generateSamples({ avoidSimilar: true, symbolSet: 'all' }).join('')).not.toMatch(/[0O1lI|]/);
  });

  it('places the required symbol at every index after the first equally often', () => {
    const samples = generateSamples({ length: 8 }, null, 5000);

    const symbolCounts = [1, 2, 3, 4, 5, 6, 7].map(
      (index) => samples.filter((password) => /[!@#$]/.test(password.charAt(index))).length,
    );

    // The critical value for 6 degrees of freedom at p = 0.001.
    expect(computeChiSquared(symbolCounts)).toBeLessThan(22.46);
  });

  it('uses every character of a class equally often', () => {
    const text = generateSamples({ length: 64 }, null, 1000).join('');

    const letterCounts = [...'abcdefghijklmnopqrstuvwxyz'].map((letter) => text.split(letter).length - 1);

    // The critical value for 25 degrees of freedom at p = 0.001.
    expect(computeChiSquared(letterCounts)).toBeLessThan(52.62);
  });

  it('throws when the length cannot hold every class', () => {
    expect(() => generatePassword(buildSettings({ length: 3 }), createSeededRandom(1))).toThrow(RangeError);
  });
});

describe('generatePassword in passphrase mode', () => {
  it.each([
    [3, '-'],
    [5, '.'],
    [7, ' '],
    [10, '_'],
  ] as const)('joins %i bundled words with "%s"', (words, separator) => {
    const passphrase = generatePassword(
      buildSettings({ mode: 'passphrase', words, separator }),
      createSeededRandom(1),
    );

    expect(passphrase.split(separator).map((word) => getPassphraseWords().includes(word))).toEqual(
      Array(words).fill(true),
    );
  });

  it('capitalizes every word on request', () => {
    const settings = buildSettings({ mode: 'passphrase', capitalize: true });

    expect(generatePassword(settings, createSeededRandom(1))).toMatch(/^[A-Z][a-z]+(-[A-Z][a-z]+){4}$/);
  });

  it('appends one digit to any one word on request', () => {
    const shapes = generateSamples({ mode: 'passphrase', words: 3, addDigit: true }).map((passphrase) =>
      passphrase.replace(/[a-z]+/g, 'word').replace(/\d/g, '0'),
    );

    expect(new Set(shapes)).toEqual(new Set(['word0-word-word', 'word-word0-word', 'word-word-word0']));
  });
});

describe('generateForSite with a policy', () => {
  it.each([
    [6, 6],
    [12, 12],
    [100, 32],
  ])('turns a maximum length of %i into %i characters', (maxLength, expectedLength) => {
    expect(
      generateForSite(buildSettings(), { kind: 'siteRules', maxLength, symbols: '!' }, createSeededRandom(1)),
    ).toHaveLength(expectedLength);
  });

  it.each([
    ['!', '!'],
    ['', ''],
    ['_ - _ a é', '-_'],
  ])('turns the accepted symbols "%s" into "%s"', (symbols, expectedSymbols) => {
    expect(listSymbols(generateSamples({}, { kind: 'siteRules', maxLength: 12, symbols }))).toBe(
      expectedSymbols,
    );
  });

  it.each([{ mode: 'passphrase' }, { upper: false, digits: false, symbols: false }] as const)(
    'includes letters, digits and a symbol despite %j',
    (changes) => {
      const samples = generateSamples(changes, { kind: 'siteRules', maxLength: 6, symbols: '!' });

      expect(
        samples.filter((password) => !/^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*!).{6}$/.test(password)),
      ).toEqual([]);
    },
  );

  it('omits look-alike characters on request, even the only accepted symbol', () => {
    const samples = generateSamples(
      { avoidSimilar: true },
      { kind: 'siteRules', maxLength: 12, symbols: '|' },
    );

    expect(samples.join('')).not.toMatch(/[0O1lI|]/);
  });
});

describe('getOptionsKey', () => {
  const POLICY: PasswordPolicy = { kind: 'siteRules', maxLength: 12, symbols: '!' };
  type Case = [
    changes: Partial<GeneratorSettings>,
    base: Partial<GeneratorSettings>,
    policy: PasswordPolicy | null,
  ];

  it.each<Case>([
    [{ mode: 'passphrase' }, {}, null],
    [{ length: 21 }, {}, null],
    [{ lower: false }, {}, null],
    [{ upper: false }, {}, null],
    [{ digits: false }, {}, null],
    [{ symbols: false }, {}, null],
    [{ symbolSet: 'all' }, {}, null],
    [{ avoidSimilar: true }, {}, null],
    [{ avoidSimilar: true }, {}, POLICY],
    [{ words: 6 }, { mode: 'passphrase' }, null],
    [{ separator: '.' }, { mode: 'passphrase' }, null],
    [{ capitalize: true }, { mode: 'passphrase' }, null],
    [{ addDigit: true }, { mode: 'passphrase' }, null],
  ])('changes when %j is applied to %j with policy %j', (changes, base, policy) => {
    expect(getOptionsKey(buildSettings({ ...base, ...changes }), policy)).not.toBe(
      getOptionsKey(buildSettings(base), policy),
    );
  });

  it.each<Case>([
    [{ words: 6, separator: '.', capitalize: true, addDigit: true }, {}, null],
    [{ symbolSet: 'all' }, { symbols: false }, null],
    [{ length: 30, digits: false, avoidSimilar: true }, { mode: 'passphrase' }, null],
    [{ mode: 'passphrase', length: 30, upper: false, symbolSet: 'all' }, {}, POLICY],
  ])('does not change when %j is applied to %j with policy %j', (changes, base, policy) => {
    expect(getOptionsKey(buildSettings({ ...base, ...changes }), policy)).toBe(
      getOptionsKey(buildSettings(base), policy),
    );
  });

  it.each<PasswordPolicy | null>([
    null,
    { kind: 'siteRules', maxLength: 13, symbols: '!' },
    { kind: 'siteRules', maxLength: 12, symbols: '' },
  ])('changes when the policy becomes %j', (policy) => {
    expect(getOptionsKey(buildSettings(), policy)).not.toBe(getOptionsKey(buildSettings(), POLICY));
  });
});
