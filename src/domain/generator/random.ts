/** Returns a uniformly distributed integer in [0, 2^32). */
export type RandomSource = () => number;

const UINT32_COUNT = 2 ** 32;

/** Returns a uniformly distributed integer in [0, count). */
export function pickRandomIndex(count: number, getRandomUint32: RandomSource): number {
  if (count < 1) throw new RangeError(`count must be at least 1, received ${count}`);
  // Values from the last multiple of `count` upwards would favour the low indexes (modulo bias).
  const limit = UINT32_COUNT - (UINT32_COUNT % count);
  let value = getRandomUint32();
  while (value >= limit) value = getRandomUint32();
  return value % count;
}

/** Returns a uniformly chosen element of `elements`, which is an array of strings or a string. */
export function pickRandomElement(elements: ArrayLike<string>, getRandomUint32: RandomSource): string {
  const index = pickRandomIndex(elements.length, getRandomUint32);
  const element = elements[index];
  if (element === undefined) throw new RangeError(`elements has no value at index ${index}`);
  return element;
}
