/** Returns the integer in [min, max] that is nearest to `value`. */
export function clampToRange(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, Math.round(value)));
}
