export const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  time: number;
  monotonicTime: number;
}

/**
 * The wall clock can be moved back and the monotonic clock can pause during sleep, so either one
 * reaching the timeout is enough, and so is a wall clock earlier than `start`.
 */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const elapsedMs = end.time - start.time;
  return elapsedMs < 0 || Math.max(elapsedMs, end.monotonicTime - start.monotonicTime) >= LOCK_TIMEOUT_MS;
}
