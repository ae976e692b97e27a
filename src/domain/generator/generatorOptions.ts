import type { PasswordPolicy } from '../credential/credential';
import { ALPHANUMERIC_ALPHABETS, extractSymbols, getEnabledClasses, SYMBOL_SETS } from './characterClasses';
import { clampToRange, type GeneratorSettings } from './generatorSettings';
import { DIGIT_COUNT_RANGE, POLICY_LENGTH_RANGE } from './passwordPolicy';

const LOOK_ALIKE_PATTERN = /[0O1lI|]/g;
/** The fewest words that a meter rates Strong. */
const EASY_TO_TYPE_WORD_COUNT = 5;

export interface PasswordOptions {
  mode: 'password';
  length: number;
  /** One non-empty alphabet for each required character class. */
  alphabets: string[];
}

export interface PassphraseOptions {
  mode: 'passphrase';
  wordCount: number;
  separator: string;
  capitalize: boolean;
  addDigit: boolean;
}

/** Returns only the options that affect the generated value, in a canonical form. */
export function resolveOptions(
  settings: GeneratorSettings,
  policy: PasswordPolicy | null,
): PasswordOptions | PassphraseOptions {
  if (policy !== null) return resolvePolicyOptions(policy, settings.avoidSimilar);
  if (settings.mode === 'passphrase') {
    const { words, separator, capitalize, addDigit } = settings;
    return { mode: 'passphrase', wordCount: words, separator, capitalize, addDigit };
  }
  const alphabets = getEnabledClasses(settings).map((characterClass) =>
    characterClass === 'symbols' ? SYMBOL_SETS[settings.symbolSet] : ALPHANUMERIC_ALPHABETS[characterClass],
  );
  return buildPasswordOptions(settings.length, alphabets, settings.avoidSimilar);
}

function resolvePolicyOptions(
  policy: PasswordPolicy,
  avoidSimilar: boolean,
): PasswordOptions | PassphraseOptions {
  switch (policy.kind) {
    case 'easyToType':
      return {
        mode: 'passphrase',
        wordCount: EASY_TO_TYPE_WORD_COUNT,
        separator: '-',
        capitalize: true,
        addDigit: true,
      };
    case 'digitsOnly':
      return buildPasswordOptions(
        clampToRange(policy.length, DIGIT_COUNT_RANGE),
        [ALPHANUMERIC_ALPHABETS.digits],
        false,
      );
    case 'siteRules':
    case 'fallback': {
      const alphabets = [...Object.values(ALPHANUMERIC_ALPHABETS), extractSymbols(policy.symbols)];
      return buildPasswordOptions(
        clampToRange(policy.maxLength, POLICY_LENGTH_RANGE),
        alphabets,
        avoidSimilar,
      );
    }
  }
}

function buildPasswordOptions(length: number, alphabets: string[], avoidSimilar: boolean): PasswordOptions {
  return {
    mode: 'password',
    length,
    alphabets: alphabets
      .map((alphabet) => (avoidSimilar ? alphabet.replace(LOOK_ALIKE_PATTERN, '') : alphabet))
      .filter((alphabet) => alphabet !== ''),
  };
}
