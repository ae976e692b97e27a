import { createSeededRandom } from '../../../test/fixtures/createSeededRandom';
import { computeEntropyBits } from '../audit/entropy';
import { generatePassword } from './generatePassword';
import { changeSettings, DEFAULT_GENERATOR_SETTINGS, type GeneratorSettings } from './generatorSettings';
import { isPresetActive, PRESETS } from './presets';

const CUSTOM_SETTINGS: GeneratorSettings = {
  mode: 'passphrase',
  length: 9,
  lower: false,
  upper: false,
  digits: false,
  symbols: true,
  symbolSet: 'all',
  avoidSimilar: true,
  words: 8,
  separator: '_',
  capitalize: true,
  addDigit: true,
};

function applyPreset(label: string): GeneratorSettings {
  return changeSettings(CUSTOM_SETTINGS, { ...PRESETS.find((preset) => preset.label === label)?.options });
}

function listActiveLabels(settings: GeneratorSettings): string[] {
  return PRESETS.filter((preset) => isPresetActive(preset, settings)).map(({ label }) => label);
}

describe('PRESETS', () => {
  it.each([
    ['Strong', /^[A-Za-z0-9!@#$]{20}$/],
    ['Max', /^[A-Za-z0-9!@#$]{32}$/],
    ['PIN-friendly', /^[A-Za-z0-9]{16}$/],
    ['Passphrase', /^[a-z]+(-[a-z]+){4}$/],
  ])('%s overrides custom settings and generates %s', (label, expectedPattern) => {
    expect(generatePassword(applyPreset(label), createSeededRandom(1))).toMatch(expectedPattern);
  });

  it.each([
    ['Strong', 131],
    ['Max', 210],
    ['PIN-friendly', 95],
    ['Passphrase', 64],
  ])('%s gives %i bits', (label, expectedBits) => {
    expect(computeEntropyBits(generatePassword(applyPreset(label), createSeededRandom(1)))).toBe(
      expectedBits,
    );
  });
});

describe('isPresetActive', () => {
  it.each(PRESETS.map(({ label }) => label))('is true only for %s after it is applied', (label) => {
    expect(listActiveLabels(applyPreset(label))).toEqual([label]);
  });

  it('is true for Strong by default', () => {
    expect(listActiveLabels(DEFAULT_GENERATOR_SETTINGS)).toEqual(['Strong']);
  });

  it('is false after an option of the preset changes', () => {
    expect(listActiveLabels({ ...applyPreset('Strong'), avoidSimilar: true })).toEqual([]);
  });
});
