import { getOptionsKey } from './generatePassword';
import type { GeneratorSettings } from './generatorSettings';

interface Preset {
  label: 'Strong' | 'Max' | 'PIN-friendly' | 'Passphrase';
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
  { label: 'Strong', options: { ...ALL_CLASSES, length: 20 } },
  { label: 'Max', options: { ...ALL_CLASSES, length: 32 } },
  { label: 'PIN-friendly', options: { ...ALL_CLASSES, length: 16, symbols: false } },
  {
    label: 'Passphrase',
    options: { mode: 'passphrase', words: 5, separator: '-', capitalize: false, addDigit: false },
  },
];

/** True when applying `preset` to `settings` would not affect the generated values. */
export function isPresetActive(preset: Preset, settings: GeneratorSettings): boolean {
  return getOptionsKey({ ...settings, ...preset.options }, null) === getOptionsKey(settings, null);
}
