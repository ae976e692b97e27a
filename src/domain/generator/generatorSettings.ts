import * as v from 'valibot';
import { getEnabledClasses } from './characterClasses';

export const LENGTH_RANGE = { min: 8, max: 64 } as const;
export const WORD_COUNT_RANGE = { min: 3, max: 10 } as const;
export const SEPARATORS = ['-', '.', ' ', '_'] as const;

const DEFAULT_LENGTH = 20;
const DEFAULT_WORD_COUNT = 5;

export const generatorSettingsSchema = v.object({
  mode: v.picklist(['password', 'passphrase']),
  length: v.fallback(v.number(), DEFAULT_LENGTH),
  lower: v.boolean(),
  upper: v.boolean(),
  digits: v.boolean(),
  symbols: v.boolean(),
  symbolSet: v.picklist(['common', 'all']),
  avoidSimilar: v.boolean(),
  words: v.fallback(v.number(), DEFAULT_WORD_COUNT),
  separator: v.picklist(SEPARATORS),
  capitalize: v.boolean(),
  addDigit: v.boolean(),
});

export type GeneratorSettings = v.InferOutput<typeof generatorSettingsSchema>;

export const DEFAULT_GENERATOR_SETTINGS: GeneratorSettings = {
  mode: 'password',
  length: DEFAULT_LENGTH,
  lower: true,
  upper: true,
  digits: true,
  symbols: true,
  symbolSet: 'common',
  avoidSimilar: false,
  words: DEFAULT_WORD_COUNT,
  separator: '-',
  capitalize: false,
  addDigit: false,
};

/**
 * Returns `settings` with `changes` applied and the length and word count clamped to their ranges.
 * Returns `settings` itself when `changes` would disable every character class.
 */
export function changeSettings(
  settings: GeneratorSettings,
  changes: Partial<GeneratorSettings>,
): GeneratorSettings {
  const changed = { ...settings, ...changes };
  if (getEnabledClasses(changed).length === 0) return settings;
  return {
    ...changed,
    length: clampToRange(changed.length, LENGTH_RANGE),
    words: clampToRange(changed.words, WORD_COUNT_RANGE),
  };
}

/** Returns the integer in [min, max] that is nearest to `value`. */
export function clampToRange(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, Math.round(value)));
}
