import { assessPasswordStrength } from './passwordStrength';

describe('assessPasswordStrength', () => {
  it.each([
    ['48 bits', 'qmz7trk!', true],
    ['50 bits', '!?#%&*+=~^', false],
    ['only digits, above 50 bits', '83027164958302716495', true],
    ['a common password above 50 bits', 'Password123', true],
    ['a passphrase of three words', 'abacus-zebra-cactus', true],
    ['a passphrase of four words', 'abacus-zebra-cactus-able', false],
  ])('sets weak for %s', (_description, password, expected) => {
    expect(assessPasswordStrength(password).weak).toBe(expected);
  });

  it.each([
    ['11 characters', 'tK7$wq2Rm#x', true],
    ['12 characters', 'tK7$wq2Rm#xH', false],
    ['11 emoji', '🔑'.repeat(11), true],
  ])('sets short for %s', (_description, password, expected) => {
    expect(assessPasswordStrength(password).short).toBe(expected);
  });

  it.each([
    ['abcXYZ019', true],
    ['abc_', false],
    ['abc ', false],
    ['abcé', false],
  ])('sets noSpecial for "%s"', (password, expected) => {
    expect(assessPasswordStrength(password).noSpecial).toBe(expected);
  });
});
