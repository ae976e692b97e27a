import type { Clock } from '../../src/ports';

const START_TIME = new Date(2027, 0, 10, 12).getTime();

export interface FakeClock extends Clock {
  /** Moves both clocks forward by `durationMs` and fires the timers that become due, in order. */
  advanceTime(durationMs: number): void;
  /** Moves the wall clock only, as the device's settings do. No timer fires. */
  setTime(time: number): void;
  clearTimers(): void;
}

interface Timer {
  dueTime: number;
  callback(): void;
}

/** Tests have no type check, and a NaN time would make every later comparison false. */
export function assertFiniteNumber(parameterName: string, value: number): void {
  if (!Number.isFinite(value)) throw new TypeError(`${parameterName} must be a finite number, not ${value}`);
}

/** Returns a clock that starts at noon, local time, on 10 January 2027. */
export function createFakeClock(): FakeClock {
  const timers = new Set<Timer>();
  let monotonicTime = 0;
  let wallClockOffset = START_TIME;

  function findDueTimer(endTime: number): Timer | undefined {
    return Array.from(timers)
      .filter((timer) => timer.dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }

  return {
    getTime: () => monotonicTime + wallClockOffset,
    getMonotonicTime: () => monotonicTime,
    startTimer(callback, delayMs) {
      assertFiniteNumber('delayMs', delayMs);
      const timer = { callback, dueTime: monotonicTime + Math.max(0, delayMs) };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    yieldToEventLoop: () => Promise.resolve(),
    advanceTime(durationMs) {
      assertFiniteNumber('durationMs', durationMs);
      if (durationMs < 0) throw new RangeError(`durationMs must not be negative, but is ${durationMs}`);
      const endTime = monotonicTime + durationMs;
      for (let timer = findDueTimer(endTime); timer; timer = findDueTimer(endTime)) {
        timers.delete(timer);
        monotonicTime = timer.dueTime;
        timer.callback();
      }
      monotonicTime = endTime;
    },
    setTime(time) {
      assertFiniteNumber('time', time);
      wallClockOffset = time - monotonicTime;
    },
    clearTimers: () => timers.clear(),
  };
}
