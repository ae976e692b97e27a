import { parseRetryAfter } from './parseRetryAfter';

const CURRENT_TIME = Date.UTC(2027, 0, 10, 12);

describe('parseRetryAfter', () => {
  it.each([
    ['seconds', '2', 2_000],
    ['a future date', 'Sun, 10 Jan 2027 12:00:05 GMT', 5_000],
    ['a past date', 'Sun, 10 Jan 2027 11:00:00 GMT', 0],
    ['an invalid value', 'soon', 0],
    ['a missing header', null, 0],
  ])('converts %s', (_description, headerValue, expectedDelayMs) => {
    expect(parseRetryAfter(headerValue, CURRENT_TIME)).toBe(expectedDelayMs);
  });
});
