import type { PasswordPolicy } from '../credential/credential';

export const POLICY_LENGTH_RANGE = { min: 6, max: 32 } as const;
export const DIGIT_COUNT_RANGE = { min: 4, max: 32 } as const;

/** The symbols of the policies to try, in order, after a site refuses a password. Each gives over 70 bits. */
const FALLBACK_SYMBOLS = ['!', ''];
const FALLBACK_LENGTH = 12;

/**
 * Returns the policy to try after a site refused a password generated under `policy`.
 * Returns null after the last fallback, and for a policy that states the site's own rules.
 */
export function getNextPolicy(policy: PasswordPolicy | null): PasswordPolicy | null {
  if (policy?.kind === 'siteRules' || policy?.kind === 'digitsOnly') return null;
  const nextIndex = policy?.kind === 'fallback' ? FALLBACK_SYMBOLS.indexOf(policy.symbols) + 1 : 0;
  const symbols = FALLBACK_SYMBOLS[nextIndex];
  return symbols === undefined ? null : { kind: 'fallback', maxLength: FALLBACK_LENGTH, symbols };
}
