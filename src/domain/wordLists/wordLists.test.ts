import { dictionary } from '@zxcvbn-ts/language-common';
import { getPassphraseWords, isCommonPassword, isPassphraseWord } from './wordLists';

describe('getPassphraseWords', () => {
  it('equals the list of the source package', () => {
    expect(getPassphraseWords()).toEqual(dictionary['diceware-common']);
  });

  it('has 7,776 distinct words', () => {
    expect(new Set(getPassphraseWords()).size).toBe(7776);
  });
});

describe('isPassphraseWord', () => {
  it.each([
    ['abacus', true],
    ['Abacus', true],
    ['abacu', false],
    ['', false],
  ])('classifies "%s"', (word, expected) => {
    expect(isPassphraseWord(word)).toBe(expected);
  });
});

describe('isCommonPassword', () => {
  it('accepts exactly the first 1,000 passwords of the source package', () => {
    const passwords = dictionary['passwords-common'];

    expect(passwords.filter(isCommonPassword)).toEqual(passwords.slice(0, 1000));
  });

  it('ignores case', () => {
    expect(isCommonPassword('PassWord123')).toBe(true);
  });
});
