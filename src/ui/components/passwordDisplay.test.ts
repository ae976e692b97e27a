import { getCharacterColor, spellPassword, splitIntoChunks } from './passwordDisplay';

describe('spellPassword', () => {
  it.each([
    ['aB3', 'a, capital B, 3'],
    ['- $', 'hyphen, space, dollar'],
    ['é🔑', 'é, 🔑'],
  ])('spells %j', (password, expectedSpelling) => {
    expect(spellPassword(password)).toBe(expectedSpelling);
  });
});

describe('splitIntoChunks', () => {
  it.each([
    ['a password into runs of four', 'tK7$wq2Rm#', ['tK7$', 'wq2R', 'm#']],
    ['a passphrase after each separator', 'Copper-maple7-orbit', ['Copper-', 'maple7-', 'orbit']],
    ['between code points', 'abc🔑d', ['abc🔑', 'd']],
    ['with no space lost', ' one  two ', [' one', '  tw', 'o ']],
  ])('splits %s', (_description, password, expectedChunks) => {
    expect(splitIntoChunks(password)).toEqual(expectedChunks);
  });
});

describe('getCharacterColor', () => {
  it.each([
    ['O', 'text'],
    ['0', 'passwordDigit'],
    ['|', 'passwordSymbol'],
  ])('gives %s the colour %s', (character, expectedColor) => {
    expect(getCharacterColor(character)).toBe(expectedColor);
  });
});
