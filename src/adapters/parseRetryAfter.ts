/** Converts a `Retry-After` value, in seconds or as an HTTP date, to milliseconds. Returns 0 for any other. */
export function parseRetryAfter(headerValue: string | null, currentTime: number): number {
  if (headerValue === null) return 0;
  const delayMs = /^\d+$/.test(headerValue)
    ? Number(headerValue) * 1000
    : Date.parse(headerValue) - currentTime;
  return delayMs > 0 ? delayMs : 0;
}
