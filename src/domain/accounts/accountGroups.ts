import type { ChangeContext } from '../changeContext';
import type { Credential } from '../credential/credential';
import { findDuplicateSets } from './findDuplicateSets';
import { partitionBySite } from './partitionBySite';

/**
 * Returns the sets of credentials that look like one account: the same password and username on one
 * registrable domain, or in an Android app named after it. Omits a set that is already one group.
 */
export function suggestAccountGroups(credentials: readonly Credential[]): Credential[][] {
  // Parsing a site is the costly step, so it runs last and only on the remaining candidates.
  return findDuplicateSets(credentials, ({ password }) => password)
    .flatMap((candidates) => findDuplicateSets(candidates, ({ username }) => username.toLowerCase()))
    .flatMap(partitionBySite)
    .filter((candidates) => !isOneGroup(candidates));
}

/**
 * Makes the credentials with `credentialIds`, and the groups that they belong to, one group.
 * Changes nothing unless at least two of them exist and all have the same password.
 */
export function groupCredentials(
  credentials: readonly Credential[],
  credentialIds: readonly string[],
  context: ChangeContext,
): Credential[] {
  const selectedIds = new Set(credentialIds);
  const selected = credentials.filter(({ id }) => selectedIds.has(id));
  const passwords = new Set(selected.map(({ password }) => password));
  if (selected.length < 2 || passwords.size > 1) return [...credentials];

  const existingGroupIds = selected.map(({ accountGroupId }) => accountGroupId).filter((id) => id !== null);
  const accountGroupId = existingGroupIds[0] ?? context.createId();
  return credentials.map((credential) => {
    const isMember =
      selectedIds.has(credential.id) ||
      (credential.accountGroupId !== null && existingGroupIds.includes(credential.accountGroupId));
    return isMember ? assignGroup(credential, accountGroupId) : credential;
  });
}

/** Removes the credential with `credentialId` from its group. A group that is left with one member dissolves. */
export function separateCredential(credentials: readonly Credential[], credentialId: string): Credential[] {
  const separated = credentials.find(({ id }) => id === credentialId);
  if (separated === undefined) return [...credentials];
  const members = findAccountMembers(credentials, separated);
  const ungrouped = members.length > 2 ? [separated] : members;
  return credentials.map((credential) =>
    ungrouped.includes(credential) ? assignGroup(credential, null) : credential,
  );
}

/** Returns the members of the group of `credential`, including itself. */
export function findAccountMembers(credentials: readonly Credential[], credential: Credential): Credential[] {
  if (credential.accountGroupId === null) return [credential];
  return credentials.filter(({ accountGroupId }) => accountGroupId === credential.accountGroupId);
}

function isOneGroup(credentials: readonly Credential[]): boolean {
  const groupIds = new Set(credentials.map(({ accountGroupId }) => accountGroupId));
  return groupIds.size === 1 && !groupIds.has(null);
}

function assignGroup(credential: Credential, accountGroupId: string | null): Credential {
  return credential.accountGroupId === accountGroupId ? credential : { ...credential, accountGroupId };
}
