export const DOUBLE_TAP_INTERVAL_MS = 800;

/** Both times are monotonic milliseconds. `previousTime` is null when there was no earlier action. */
export function isDoubleTap(previousTime: number | null, time: number): boolean {
  return previousTime !== null && time - previousTime < DOUBLE_TAP_INTERVAL_MS;
}
