import { useSyncExternalStore } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** The second tap of a double tap follows within about 600 ms. A deliberate one takes a second. */
export const DOUBLE_TAP_INTERVAL_MS = 700;

/** About half the minimum touch size, so that a tap on the adjacent control is outside it. */
const DOUBLE_TAP_RADIUS = 24;

export interface Tap {
  pageX: number;
  pageY: number;
  /** Set by the system when the touch happened, so a blocked JavaScript thread does not delay it. */
  timestamp: number;
  isRepeatable: boolean;
}

/** Shared by all controls, because the second tap reaches whichever one has appeared at that position. */
let previousTap: Tap | null = null;

/** Runs for `DOUBLE_TAP_INTERVAL_MS` after an accepted tap on a control that is not repeatable. */
let intervalTimer: ReturnType<typeof setTimeout> | undefined;
const intervalListeners = new Set<() => void>();

function replaceIntervalTimer(timer: typeof intervalTimer): void {
  clearTimeout(intervalTimer);
  intervalTimer = timer;
  intervalListeners.forEach((listener) => listener());
}

function startDoubleTapInterval(): void {
  replaceIntervalTimer(setTimeout(() => replaceIntervalTimer(undefined), DOUBLE_TAP_INTERVAL_MS));
}

function subscribeToInterval(listener: () => void): () => void {
  intervalListeners.add(listener);
  return () => intervalListeners.delete(listener);
}

export function useIsSecondTapPossible(): boolean {
  return useSyncExternalStore(subscribeToInterval, () => intervalTimer !== undefined);
}

/**
 * Returns null for an activation by a screen reader or a keyboard. That event has no position on Android,
 * and in a browser it has (0, 0) or no `nativeEvent`.
 */
export function readTap(event: GestureResponderEvent, isRepeatable: boolean): Tap | null {
  const { pageX = 0, pageY = 0, timestamp = event.timeStamp } = event.nativeEvent ?? {};
  return pageX === 0 && pageY === 0 ? null : { pageX, pageY, timestamp, isRepeatable };
}

export function getTapDistance(first: Tap, second: Tap): number {
  return Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    !(first.isRepeatable && second.isRepeatable) &&
    Math.abs(second.timestamp - first.timestamp) < DOUBLE_TAP_INTERVAL_MS &&
    getTapDistance(first, second) < DOUBLE_TAP_RADIUS
  );
}

/** Returns false for the second tap of a double tap. A rejected tap does not extend the interval. */
export function acceptTap(tap: Tap): boolean {
  if (previousTap && isDoubleTap(previousTap, tap)) return false;
  previousTap = tap;
  if (!tap.isRepeatable) startDoubleTapInterval();
  return true;
}
