import type { ChangeContext } from '../changeContext';
import type { Credential } from '../credential/credential';
import type { Vault } from '../vault/vault';
import {
  changeCredentials,
  createEvent,
  findAccount,
  leaveUnchanged,
  logEvent,
  type UndoableChange,
} from '../vault/vaultChanges';

type StatusFields = Pick<Credential, 'status' | 'isKept'>;

function changeStatus(vault: Vault, targets: readonly Credential[], fields: StatusFields): UndoableChange {
  const snapshotsById = new Map(targets.map((target) => [target.id, target]));
  return {
    vault: changeCredentials(vault, targets, (credential) => ({ ...credential, ...fields })),
    undo: (laterVault) =>
      changeCredentials(laterVault, targets, (current) => {
        const snapshot = snapshotsById.get(current.id);
        // A status belongs to the password that it was set for.
        if (snapshot?.password !== current.password) return current;
        return { ...current, status: snapshot.status, isKept: snapshot.isKept };
      }),
  };
}

/** Skips the to-do members of the account. A done one stays done. */
export function skipAccount(vault: Vault, credentialId: string, context: ChangeContext): UndoableChange {
  const targets = findAccount(vault, credentialId).filter(({ status }) => status === 'todo');
  if (targets.length === 0) return leaveUnchanged(vault);
  const change = changeStatus(vault, targets, { status: 'skipped', isKept: false });
  return logEvent(change, createEvent(credentialId, 'skipped', context));
}

/** Sets the open `targets` to done with their passwords unchanged. Logs no event, so the streak is unaffected. */
export function keepCredentials(vault: Vault, targets: readonly Credential[]): UndoableChange {
  const openTargets = targets.filter(({ status }) => status !== 'done');
  return changeStatus(vault, openTargets, { status: 'done', isKept: true });
}

export function reopenAccount(vault: Vault, credentialId: string): UndoableChange {
  const targets = findAccount(vault, credentialId).filter(({ status }) => status !== 'todo');
  return changeStatus(vault, targets, { status: 'todo', isKept: false });
}
