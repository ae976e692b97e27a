export const MAX_RANGE_BYTE_COUNT = 1_000_000;

/** Below the 466 lines of the shortest recorded response, which was not padded. */
const MIN_LINE_COUNT = 400;

const RANGE_LINE_PATTERN = /^[0-9A-F]{35}:\d+$/;

/**
 * Returns false for an empty body, a captive portal's page and a body that ends early, without parsing every
 * line. The service sorts the suffixes and then appends its padding, so a whole body reaches those that start
 * with F: the chance that 400 hashes have none is below 1 in 10^11.
 */
export function isRangeResponse(body: string): boolean {
  const lastLineStart = body.lastIndexOf('\n', body.length - 2) + 1;
  return (
    RANGE_LINE_PATTERN.test(readToLineEnd(body, 0)) &&
    RANGE_LINE_PATTERN.test(readToLineEnd(body, lastLineStart)) &&
    body.includes('\nF') &&
    body.trimEnd().split('\n', MIN_LINE_COUNT).length === MIN_LINE_COUNT
  );
}

/** Returns the count of the 35-character uppercase `suffix` in `body`, or 0 when it is absent or is padding. */
export function findBreachCount(body: string, suffix: string): number {
  const linePrefix = `${suffix}:`;
  let lineStart = body.startsWith(linePrefix) ? 0 : findLaterLine(body, linePrefix, 0);
  while (lineStart !== -1) {
    const count = Number(readToLineEnd(body, lineStart + linePrefix.length));
    if (count > 0) return count;
    lineStart = findLaterLine(body, linePrefix, lineStart);
  }
  return 0;
}

/** Returns the start of the first line after `startIndex` that begins with `linePrefix`, or -1. */
function findLaterLine(body: string, linePrefix: string, startIndex: number): number {
  // A line break is rarer than any hexadecimal digit, so a search that starts with one is faster.
  const index = body.indexOf(`\n${linePrefix}`, startIndex);
  return index === -1 ? -1 : index + 1;
}

function readToLineEnd(body: string, startIndex: number): string {
  const endIndex = body.indexOf('\n', startIndex);
  return body.slice(startIndex, endIndex === -1 ? undefined : endIndex).trimEnd();
}
