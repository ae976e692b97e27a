import * as v from 'valibot';

export const SEPARATORS = ['-', '.', ' ', '_'] as const;

export const generatorSettingsSchema = v.object({
  mode: v.picklist(['password', 'passphrase']),
  length: v.number(),
  lower: v.boolean(),
  upper: v.boolean(),
  digits: v.boolean(),
  symbols: v.boolean(),
  symbolSet: v.picklist(['common', 'all']),
  avoidSimilar: v.boolean(),
  words: v.number(),
  separator: v.picklist(SEPARATORS),
  capitalize: v.boolean(),
  addDigit: v.boolean(),
});

export type GeneratorSettings = v.InferOutput<typeof generatorSettingsSchema>;

export const DEFAULT_GENERATOR_SETTINGS: GeneratorSettings = {
  mode: 'password',
  length: 20,
  lower: true,
  upper: true,
  digits: true,
  symbols: true,
  symbolSet: 'common',
  avoidSimilar: false,
  words: 5,
  separator: '-',
  capitalize: false,
  addDigit: false,
};
