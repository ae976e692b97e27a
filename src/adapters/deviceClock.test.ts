import { createDeviceClock } from './deviceClock';

const clock = createDeviceClock();

beforeEach(() => jest.useFakeTimers({ now: 5_000 }));
afterEach(() => jest.useRealTimers());

describe('createDeviceClock', () => {
  it('reads the wall clock', () => {
    expect(clock.getTime()).toBe(5_000);
  });

  it('does not move the monotonic time with the wall clock', () => {
    const startTime = clock.getMonotonicTime();

    jest.setSystemTime(0);

    expect(clock.getMonotonicTime()).toBe(startTime);
  });

  it('fires a timer after its delay', () => {
    const firingTimes: number[] = [];
    clock.startTimer(() => firingTimes.push(Date.now()), 1_000);

    jest.runAllTimers();

    expect(firingTimes).toEqual([6_000]);
  });

  it('cancels a timer', () => {
    const cancelTimer = clock.startTimer(jest.fn(), 1_000);

    cancelTimer();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('yields to a task that is already scheduled', async () => {
    const order: string[] = [];
    setTimeout(() => order.push('scheduled task'), 0);
    void clock.yieldToEventLoop().then(() => order.push('continuation'));

    await jest.runAllTimersAsync();

    expect(order).toEqual(['scheduled task', 'continuation']);
  });
});
