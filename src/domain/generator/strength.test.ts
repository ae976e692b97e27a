import { getStrength } from './strength';

describe('getStrength', () => {
  it.each([
    [49, 1, 'Weak'],
    [50, 2, 'Fair'],
    [59, 2, 'Fair'],
    [60, 3, 'Strong'],
    [79, 3, 'Strong'],
    [80, 4, 'Very strong'],
  ])('rates %i bits as level %i, %s', (entropyBits, level, label) => {
    expect(getStrength(entropyBits)).toEqual({ level, label });
  });
});
