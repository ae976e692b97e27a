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

function applyPreset(name: string): GeneratorSettings {
  return changeSettings(CUSTOM_SETTINGS, { ...PRESETS.find((preset) => preset.name === name)?.options });
}

function listActiveNames(settings: GeneratorSettings): string[] {
  return PRESETS.filter((preset) => isPresetActive(preset, settings)).map(({ name }) => name);
}

describe('PRESETS', () => {
  it.each([
    ['strong', /^[A-Za-z0-9!@#$]{20}$/],
    ['max', /^[A-Za-z0-9!@#$]{32}$/],
    ['pinFriendly', /^[A-Za-z0-9]{16}$/],
    ['passphrase', /^[a-z]+(-[a-z]+){4}$/],
  ])('%s overrides custom settings and generates %s', (name, expectedPattern) => {
    expect(generatePassword(applyPreset(name), createSeededRandom(1))).toMatch(expectedPattern);
  });

  it.each([
    ['strong', 131],
    ['max', 210],
    ['pinFriendly', 95],
    ['passphrase', 64],
  ])('%s gives %i bits', (name, expectedBits) => {
    expect(computeEntropyBits(generatePassword(applyPreset(name), createSeededRandom(1)))).toBe(expectedBits);
  });
});

describe('isPresetActive', () => {
  it.each(PRESETS.map(({ name }) => name))('is true only for %s after it is applied', (name) => {
    expect(listActiveNames(applyPreset(name))).toEqual([name]);
  });

  it('is true for Strong by default', () => {
    expect(listActiveNames(DEFAULT_GENERATOR_SETTINGS)).toEqual(['strong']);
  });

  it('is false after an option of the preset changes', () => {
    expect(listActiveNames({ ...applyPreset('strong'), avoidSimilar: true })).toEqual([]);
  });
});
