import { createFakeBreachSource, type FakeBreachSource } from '../../test/fakes/fakeBreachSource';

/** Invented counts for passwords in the sample exports. */
export const SAMPLE_BREACH_COUNTS = new Map([
  ['Summer2024', 9_204],
  ['password1', 52],
  ['admin', 41_000_000],
  ['qwerty123', 870],
  ['iloveyou', 612],
  ['sunshine', 305],
  ['0482', 14],
]);

export function createSampleBreachSource(): FakeBreachSource {
  const breachSource = createFakeBreachSource();
  for (const [password, count] of SAMPLE_BREACH_COUNTS) breachSource.setBreachCount(password, count);
  return breachSource;
}
