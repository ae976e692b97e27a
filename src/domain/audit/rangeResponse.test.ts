import { findBreachCount, isRangeResponse } from './rangeResponse';

const SUFFIX = '0018A45C4D1DEF81644B54AB7F969B88D65';
const OTHER_SUFFIX = 'F'.repeat(35);

describe('isRangeResponse', () => {
  it.each([
    ['one line', `${SUFFIX}:3`],
    ['CRLF line endings', `${SUFFIX}:3\r\n${OTHER_SUFFIX}:10`],
    ['LF line endings', `${SUFFIX}:3\n${OTHER_SUFFIX}:10`],
    ['a final CRLF', `${SUFFIX}:3\r\n${OTHER_SUFFIX}:10\r\n`],
    ['a final LF', `${SUFFIX}:3\n${OTHER_SUFFIX}:10\n`],
    ['a padding line', `${SUFFIX}:3\r\n${OTHER_SUFFIX}:0`],
  ])('accepts a body with %s', (_description, body) => {
    expect(isRangeResponse(body)).toBe(true);
  });

  it.each([
    ['an empty body', ''],
    ['a blank line', '\r\n'],
    ['an HTML page', '<!DOCTYPE html>\n<html><body>Sign in to Wi-Fi</body></html>'],
    ['text before the range', `Notice\r\n${SUFFIX}:3`],
    ['a body truncated in a suffix', `${SUFFIX}:3\r\n${OTHER_SUFFIX.slice(0, 20)}`],
    ['a body truncated before a count', `${SUFFIX}:3\r\n${OTHER_SUFFIX}:`],
    ['a lowercase suffix, which no lookup would match', `${SUFFIX.toLowerCase()}:3`],
  ])('rejects %s', (_description, body) => {
    expect(isRangeResponse(body)).toBe(false);
  });
});

describe('findBreachCount', () => {
  it.each([
    ['the first line', `${SUFFIX}:52\r\n${OTHER_SUFFIX}:10`],
    ['the last line', `${OTHER_SUFFIX}:10\r\n${SUFFIX}:52`],
    ['a line that ends in LF', `${SUFFIX}:52\n${OTHER_SUFFIX}:10`],
    ['the line after a padding line with the same suffix', `${SUFFIX}:0\r\n${SUFFIX}:52`],
  ])('reads the count in %s', (_description, body) => {
    expect(findBreachCount(body, SUFFIX)).toBe(52);
  });

  it.each([
    ['is absent', `${OTHER_SUFFIX}:10`],
    ['is padding', `${OTHER_SUFFIX}:10\r\n${SUFFIX}:0`],
  ])('returns 0 when the suffix %s', (_description, body) => {
    expect(findBreachCount(body, SUFFIX)).toBe(0);
  });
});
