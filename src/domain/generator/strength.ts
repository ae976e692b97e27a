import { MIN_ENTROPY_BITS } from '../audit/passwordStrength';

interface Strength {
  level: 1 | 2 | 3 | 4;
  label: string;
}

export function getStrength(entropyBits: number): Strength {
  if (entropyBits < MIN_ENTROPY_BITS) return { level: 1, label: 'Weak' };
  if (entropyBits < 60) return { level: 2, label: 'Fair' };
  if (entropyBits < 80) return { level: 3, label: 'Strong' };
  return { level: 4, label: 'Very strong' };
}
