import { splitPassphrase } from '../audit/entropy';
import { assessPasswordStrength, MIN_ENTROPY_BITS } from '../audit/passwordStrength';

/** From 1, weak, to 4, very strong. */
export type StrengthLevel = 1 | 2 | 3 | 4;

/** Why a level is lower than the specified entropy formula alone would make it. */
export type StrengthLimit = 'onlyDigits' | 'common' | 'smallPool' | 'short';

interface Strength {
  level: StrengthLevel;
  limit: StrengthLimit | null;
  /** By the specified formula, which counts 33 symbols as soon as there is one. */
  entropyBits: number;
}

/** The generator's alphabets without look-alikes. The last two are its widely accepted symbols and the rest. */
const ALPHABETS = [
  { pattern: /[a-z]/, size: 25 },
  { pattern: /[A-Z]/, size: 24 },
  { pattern: /[0-9]/, size: 8 },
  { pattern: /[^A-Za-z0-9]/, size: 4 },
  { pattern: /[^A-Za-z0-9!@#$]/, size: 27 },
];

function getLevel(entropyBits: number): StrengthLevel {
  if (entropyBits < MIN_ENTROPY_BITS) return 1;
  if (entropyBits < 60) return 2;
  return entropyBits < 80 ? 3 : 4;
}

/** Returns the entropy of `password` over the smallest pool from which the generator could have drawn it. */
function computePoolBits(password: string): number {
  const poolSize = ALPHABETS.reduce((sum, { pattern, size }) => sum + (pattern.test(password) ? size : 0), 0);
  return Array.from(password).length * Math.log2(poolSize);
}

/** Rates `password` no higher than the audit's length and weakness rules and its real pool allow. */
export function rateStrength(password: string): Strength {
  const { entropyBits, short, weak } = assessPasswordStrength(password);
  const level = getLevel(entropyBits);
  if (level === 1) return { level, limit: null, entropyBits };
  if (weak) return { level: 1, limit: /\D/.test(password) ? 'common' : 'onlyDigits', entropyBits };

  const poolLevel = splitPassphrase(password).length > 0 ? level : getLevel(computePoolBits(password));
  if (short && poolLevel > 1) return { level: 2, limit: 'short', entropyBits };
  if (poolLevel < level) return { level: poolLevel, limit: poolLevel > 2 ? null : 'smallPool', entropyBits };
  return { level, limit: null, entropyBits };
}
