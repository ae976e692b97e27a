import { findAccountMembers } from '../accounts/accountGroups';
import type { ChangeContext } from '../changeContext';
import type { Credential } from '../credential/credential';
import { findDivergedGroupIds } from '../credential/divergedGroups';
import { formatLocalDate, type RefreshEvent } from '../progress/refreshEvent';
import type { Vault } from './vault';

export type VaultChange = (vault: Vault) => Vault;

/** `undo` applies to whichever vault is current by then, so it retains changes made in between. */
export interface UndoableChange {
  vault: Vault;
  undo: VaultChange;
}

export function leaveUnchanged(vault: Vault): UndoableChange {
  return { vault, undo: (laterVault) => laterVault };
}

export function findCredential(vault: Vault, credentialId: string): Credential | undefined {
  return vault.credentials.find(({ id }) => id === credentialId);
}

/** Returns the credential with `credentialId` and the rest of its account group; empty when it is deleted. */
export function findAccount(vault: Vault, credentialId: string): Credential[] {
  const credential = findCredential(vault, credentialId);
  return credential ? findAccountMembers(vault.credentials, credential) : [];
}

/** Applies `change` to the stored credentials that have the id of one of `targets`. */
export function changeCredentials(
  vault: Vault,
  targets: readonly Pick<Credential, 'id'>[],
  change: (credential: Credential) => Credential,
): Vault {
  if (targets.length === 0) return vault;
  const targetIds = new Set(targets.map(({ id }) => id));
  return {
    ...vault,
    credentials: vault.credentials.map((credential) =>
      targetIds.has(credential.id) ? change(credential) : credential,
    ),
  };
}

/** Dissolves each account group whose members have different passwords, which an undo can cause. */
export function dissolveDivergedGroups(vault: Vault): Vault {
  const divergedGroupIds = findDivergedGroupIds(vault.credentials);
  const members = vault.credentials.filter(
    ({ accountGroupId }) => accountGroupId !== null && divergedGroupIds.has(accountGroupId),
  );
  return changeCredentials(vault, members, (member) => ({ ...member, accountGroupId: null }));
}

export function createEvent(
  credentialId: string,
  action: RefreshEvent['action'],
  { now, createId }: ChangeContext,
): RefreshEvent {
  return { id: createId(), credentialId, action, at: now, localDate: formatLocalDate(now) };
}

/** Adds `event` to `change`, and its removal to the undo. */
export function logEvent(change: UndoableChange, event: RefreshEvent): UndoableChange {
  return {
    vault: { ...change.vault, events: [...change.vault.events, event] },
    undo: (vault) => ({ ...change.undo(vault), events: vault.events.filter(({ id }) => id !== event.id) }),
  };
}
