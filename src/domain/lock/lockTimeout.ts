export const LOCK_TIMEOUT_MS = 60_000;

/** A system prompt or picker puts the app in the background while the user is still working in it. */
export const SYSTEM_UI_LOCK_TIMEOUT_MS = 10 * 60_000;

export interface ClockReading {
  time: number;
  monotonicTime: number;
}

/**
 * The wall clock can be moved back and the monotonic clock can pause during sleep, so either one
 * reaching `timeoutMs` is enough, and so is a wall clock earlier than `start`.
 */
export function hasTimeoutElapsed(start: ClockReading, end: ClockReading, timeoutMs: number): boolean {
  const elapsedMs = end.time - start.time;
  return elapsedMs < 0 || elapsedMs >= timeoutMs || end.monotonicTime - start.monotonicTime >= timeoutMs;
}
