export const CLIPBOARD_TIMEOUT_MS = 60_000;

/** Returns the milliseconds until text copied at `copiedAt` expires; 0 also when the clock moved back. */
export function getRemainingClipboardTime(copiedAt: number, time: number): number {
  return time < copiedAt ? 0 : Math.max(0, copiedAt + CLIPBOARD_TIMEOUT_MS - time);
}
