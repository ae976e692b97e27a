import { isLastEnabledClass } from './characterClasses';
import { DEFAULT_GENERATOR_SETTINGS } from './generatorSettings';

const DIGITS_ONLY = { ...DEFAULT_GENERATOR_SETTINGS, lower: false, upper: false, symbols: false };

describe('isLastEnabledClass', () => {
  it.each([
    ['the only enabled class', true, DIGITS_ONLY, 'digits'],
    ['a disabled class', false, DIGITS_ONLY, 'lower'],
    ['one of two enabled classes', false, { ...DIGITS_ONLY, lower: true }, 'digits'],
  ] as const)('for %s is %s', (_description, expected, settings, characterClass) => {
    expect(isLastEnabledClass(settings, characterClass)).toBe(expected);
  });
});
