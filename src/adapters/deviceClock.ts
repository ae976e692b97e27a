import type { Clock } from '../ports';

/** Timers do not fire while the app is in the background. An overdue timer fires when the app returns. */
export function createDeviceClock(): Clock {
  return {
    getTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    // React Native runs `setImmediate` as a microtask, which would not let input or rendering run.
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
