const CHARACTER_CLASSES = ['lower', 'upper', 'digits', 'symbols'] as const;

export type CharacterClass = (typeof CHARACTER_CLASSES)[number];

type ClassSettings = Record<CharacterClass, boolean>;

export const SYMBOL_SETS = {
  /** The symbols that sites with restrictive password rules accept most often. */
  common: '!@#$',
  /** All printable ASCII punctuation. */
  all: '!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~',
} as const;

export const ALPHANUMERIC_ALPHABETS = {
  lower: 'abcdefghijklmnopqrstuvwxyz',
  upper: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
} as const;

export function getEnabledClasses(settings: ClassSettings): CharacterClass[] {
  return CHARACTER_CLASSES.filter((characterClass) => settings[characterClass]);
}

export function isLastEnabledClass(settings: ClassSettings, characterClass: CharacterClass): boolean {
  return settings[characterClass] && getEnabledClasses(settings).length === 1;
}

/** Returns each symbol in `text` once, in canonical order. Drops every other character. */
export function extractSymbols(text: string): string {
  return [...SYMBOL_SETS.all].filter((symbol) => text.includes(symbol)).join('');
}
