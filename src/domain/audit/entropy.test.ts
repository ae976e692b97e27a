import { computeEntropyBits } from './entropy';

describe('computeEntropyBits', () => {
  it.each([
    ['no character', '', 0],
    ['digits', '8302716495', 33],
    ['lowercase letters', 'qmzhtrkwpv', 47],
    ['both cases', 'qmzhtRKWPV', 57],
    ['letters and digits', 'Summer2024', 59],
    ['all four classes', 'Password123!', 78],
    ['non-ASCII letters, which are special', 'éééé', 20],
    ['emoji, which are one character each', '🔑🔑🔑🔑', 20],
  ])('uses length and pool size for %s', (_description, password, expected) => {
    expect(computeEntropyBits(password)).toBe(expected);
  });

  it.each([
    'abacus-zebra-ability-able-cactus',
    'abacus.zebra.ability.able.cactus',
    'abacus zebra ability able cactus',
    'abacus_zebra_ability_able_cactus',
    'Abacus-Zebra-Ability-Able-Cactus',
    'abacus7-zebra-ability-able-cactus',
    'abacus-zebra-ability-able-cactus7',
  ])('uses the passphrase formula for "%s"', (password) => {
    expect(computeEntropyBits(password)).toBe(64);
  });

  it.each([
    ['one word', 'abacus', 28],
    ['an unlisted word', 'abacus-zebrx', 70],
    ['two kinds of separator', 'abacus-zebra.able', 100],
    ['a trailing separator', 'abacus-zebra-', 76],
    ['two digits', 'abacus1-zebra2', 85],
    ['a digit inside a word', 'abacus-ze1bra', 79],
  ])('does not use the passphrase formula with %s', (_description, password, expected) => {
    expect(computeEntropyBits(password)).toBe(expected);
  });
});
