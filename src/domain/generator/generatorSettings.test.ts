import { changeSettings, DEFAULT_GENERATOR_SETTINGS } from './generatorSettings';

const DIGITS_ONLY = { ...DEFAULT_GENERATOR_SETTINGS, lower: false, upper: false, symbols: false };

describe('changeSettings', () => {
  it.each([
    [{ length: 7 }, { length: 8 }],
    [{ length: 65 }, { length: 64 }],
    [{ length: 23.6 }, { length: 24 }],
    [{ words: 2 }, { words: 3 }],
    [{ words: 11 }, { words: 10 }],
    [{ symbols: false }, { symbols: false }],
  ])('applies %j as %j', (changes, expected) => {
    expect(changeSettings(DEFAULT_GENERATOR_SETTINGS, changes)).toEqual({
      ...DEFAULT_GENERATOR_SETTINGS,
      ...expected,
    });
  });

  it('refuses to disable the last class', () => {
    expect(changeSettings(DIGITS_ONLY, { digits: false })).toBe(DIGITS_ONLY);
  });

  it('allows replacing the last class with another in one change', () => {
    expect(changeSettings(DIGITS_ONLY, { digits: false, lower: true })).toMatchObject({
      digits: false,
      lower: true,
    });
  });
});
