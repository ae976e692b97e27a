import { createFakeClock } from './fakeClock';

it.each([undefined, NaN, Infinity, -1])('advanceTime rejects the duration %s', (durationMs) => {
  expect(() => createFakeClock().advanceTime(durationMs)).toThrow('durationMs');
});

it('setTime rejects a time that is not a number', () => {
  expect(() => createFakeClock().setTime(NaN)).toThrow('time must be a finite number');
});

it('startTimer rejects a delay that is not a number', () => {
  expect(() => createFakeClock().startTimer(() => undefined, NaN)).toThrow('delayMs');
});
