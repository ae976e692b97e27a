import { rateStrength } from './strength';

describe('rateStrength', () => {
  it.each([
    ['8 letters and digits', 'k3vq8xwm', 1, null],
    ['20 digits', '48203957162840395718', 1, 'onlyDigits'],
    ['12 of the 4 widely accepted symbols', '!@$#@!#$$@!#', 1, 'smallPool'],
    ['12 of all symbols', '!%&(*+;<=?[~', 2, 'smallPool'],
    ['11 characters of every class', 'tK7$wq2Rm#x', 2, 'short'],
    ['12 lowercase letters', 'kvqxwmzhtrbn', 2, null],
    ['12 letters and digits', 'tK7bwq2RmcxH', 3, null],
    ['a passphrase of 5 words', 'abacus-zebra-yodel-walnut-vessel', 3, null],
    ['20 characters of every class', 'tK7$wq2Rm#xH9vLe4!pZ', 4, null],
  ])('rates %s', (_description, password, level, limit) => {
    expect(rateStrength(password)).toMatchObject({ level, limit });
  });

  it('reports the bits of the specified formula, whatever the level', () => {
    expect(rateStrength('!@$#@!#$$@!#').entropyBits).toBe(60);
  });
});
