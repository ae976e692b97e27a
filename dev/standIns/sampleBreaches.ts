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
  ['password', 52_000_000],
  ['12345678', 6_900_000],
  ['letmein', 1_400_000],
  ['1984', 310_000],
  ['maple123', 96_000],
  ['biscuit', 71_000],
  ['raspberry', 38_000],
  ['biscuit1', 12_400],
  ['Maple123!', 2_180],
  ['Portland09', 640],
  ['Biscuit2014', 187],
  ['Biscuit2014!', 73],
]);

export function createSampleBreachSource(): FakeBreachSource {
  const breachSource = createFakeBreachSource();
  for (const [password, count] of SAMPLE_BREACH_COUNTS) breachSource.setBreachCount(password, count);
  return breachSource;
}
