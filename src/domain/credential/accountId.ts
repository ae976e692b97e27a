import type { Credential } from './credential';

/** Returns the id that the members of an account group share, or the id of an ungrouped `credential`. */
export function getAccountId(credential: Credential): string {
  return credential.accountGroupId ?? credential.id;
}
