import type { Credential } from './credential';

/** Returns the id of each account group whose members do not all have the same password. */
export function findDivergedGroupIds(credentials: readonly Credential[]): Set<string> {
  const passwordsByGroupId = new Map<string, string>();
  const divergedGroupIds = new Set<string>();
  for (const { accountGroupId, password } of credentials) {
    if (accountGroupId === null) continue;
    if ((passwordsByGroupId.get(accountGroupId) ?? password) !== password)
      divergedGroupIds.add(accountGroupId);
    passwordsByGroupId.set(accountGroupId, password);
  }
  return divergedGroupIds;
}
