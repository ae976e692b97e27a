import { buildRangeBody } from '../../../test/fakes/fakeBreachSource';
import { findBreachCount, isRangeResponse } from './rangeResponse';

const SUFFIX = '0018A45C4D1DEF81644B54AB7F969B88D65';
const OTHER_SUFFIX = 'F'.repeat(35);

const RANGE = buildRangeBody();
const LINES = RANGE.split('\r\n');

describe('isRangeResponse', () => {
  it.each([
    ['CRLF line endings', RANGE],
    ['LF line endings', LINES.join('\n')],
    ['a final CRLF', `${RANGE}\r\n`],
    ['a final LF', `${LINES.join('\n')}\n`],
    ['unsorted padding at its end', `${RANGE}\r\n${SUFFIX}:0`],
    ['400 lines', LINES.slice(-400).join('\r\n')],
  ])('accepts a body with %s', (_description, body) => {
    expect(isRangeResponse(body)).toBe(true);
  });

  it.each([
    ['an empty body', ''],
    ['a blank line', '\r\n'],
    ['an HTML page', '<!DOCTYPE html>\n<html><body>Sign in to Wi-Fi</body></html>'],
    ['text before the range', `Notice\r\n${RANGE}`],
    ['a body truncated in a suffix', RANGE.slice(0, -10)],
    ['a body truncated before a count', RANGE.slice(0, -1)],
    ['399 lines', `${LINES.slice(-399).join('\r\n')}\r\n`],
    ['a body that ends before the suffixes with F', LINES.slice(0, 450).join('\r\n')],
    ['lowercase suffixes, which no lookup would match', RANGE.toLowerCase()],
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
