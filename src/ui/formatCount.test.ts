import { formatCompactNumber, formatCount, formatTruncatedList } from './formatCount';

describe('formatCount', () => {
  it.each([
    [0, '0 logins'],
    [1, '1 login'],
    [1_204, '1,204 logins'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatCount(count, 'login')).toBe(expected);
  });
});

describe('formatCompactNumber', () => {
  it.each([
    [9_999, '9,999'],
    [10_000, '10K'],
    [999_999, '999K'],
    [1_000_000, '1M'],
    [52_999_999, '52M'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatCompactNumber(count)).toBe(expected);
  });
});

describe('formatTruncatedList', () => {
  it.each([
    [['a', 'b'], 'A, B'],
    [['a', 'b', 'c', 'd'], 'A, B and 2 more'],
  ])('formats %j with a maximum of 2 as %s', (items, expected) => {
    expect(formatTruncatedList(items, 2, (item) => item.toUpperCase())).toBe(expected);
  });
});
