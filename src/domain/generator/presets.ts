import { getOptionsKey } from './generatePassword';
import type { GeneratorSettings } from './generatorSettings';

export interface Preset {
  name: 'strong' | 'max' | 'pinFriendly' | 'passphrase';
  /** Every option of the preset's mode, so that the result does not depend on earlier settings. */
  options: Partial<GeneratorSettings>;
}

const ALL_CLASSES: Partial<GeneratorSettings> = {
  mode: 'password',
  lower: true,
  upper: true,
  digits: true,
  symbols: true,
  symbolSet: 'common',
  avoidSimilar: false,
};

export const PRESETS: readonly Preset[] = [
  { name: 'strong', options: { ...ALL_CLASSES, length: 20 } },
  { name: 'max', options: { ...ALL_CLASSES, length: 32 } },
  { name: 'pinFriendly', options: { ...ALL_CLASSES, length: 16, symbols: false } },
  {
    name: 'passphrase',
    options: { mode: 'passphrase', words: 5, separator: '-', capitalize: false, addDigit: false },
  },
];

/** True when applying `preset` to `settings` would not affect the generated values. */
export function isPresetActive(preset: Preset, settings: GeneratorSettings): boolean {
  return getOptionsKey({ ...settings, ...preset.options }, null) === getOptionsKey(settings, null);
}
