import type { PasswordPolicy } from '../credential/credential';

export const POLICY_LENGTH_RANGE = { min: 6, max: 32 } as const;

/** The policies to try, in order, after a site rejects a password. Each gives more than 70 bits. */
const FALLBACK_POLICIES: readonly PasswordPolicy[] = [
  { maxLength: 12, symbols: '!' },
  { maxLength: 12, symbols: '' },
];

/**
 * Returns the policy to try after a site rejected a password generated under `policy`.
 * Returns null after the last fallback, and for a policy that the user set.
 */
export function getNextPolicy(policy: PasswordPolicy | null): PasswordPolicy | null {
  if (policy === null) return FALLBACK_POLICIES[0] ?? null;
  const index = FALLBACK_POLICIES.findIndex(
    ({ maxLength, symbols }) => maxLength === policy.maxLength && symbols === policy.symbols,
  );
  return index === -1 ? null : (FALLBACK_POLICIES[index + 1] ?? null);
}
