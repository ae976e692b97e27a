const RANGE_LINE_PATTERN = /^[0-9A-F]{35}:\d+$/;

/**
 * Returns true when the first and the last line of `body` have the form `SUFFIX:COUNT`. That rejects an empty
 * body, a captive portal's page and a body that ends before a count, without a scan of the lines between.
 */
export function isRangeResponse(body: string): boolean {
  const lastLineStart = body.lastIndexOf('\n', body.length - 2) + 1;
  return (
    RANGE_LINE_PATTERN.test(readToLineEnd(body, 0)) &&
    RANGE_LINE_PATTERN.test(readToLineEnd(body, lastLineStart))
  );
}

/** Returns the count of the 35-character uppercase `suffix` in `body`, or 0 when it is absent or is padding. */
export function findBreachCount(body: string, suffix: string): number {
  const linePrefix = `${suffix}:`;
  let index = body.indexOf(linePrefix);
  while (index !== -1) {
    const countStart = index + linePrefix.length;
    const count = Number(readToLineEnd(body, countStart));
    if (count > 0) return count;
    index = body.indexOf(linePrefix, countStart);
  }
  return 0;
}

function readToLineEnd(body: string, startIndex: number): string {
  const endIndex = body.indexOf('\n', startIndex);
  return body.slice(startIndex, endIndex === -1 ? undefined : endIndex).trimEnd();
}
