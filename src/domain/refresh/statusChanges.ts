import type { ChangeContext } from '../changeContext';
import type { Credential } from '../credential/credential';
import type { Vault } from '../vault/vault';
import {
  changeCredentials,
  createEvent,
  findAccount,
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

export function skipAccount(vault: Vault, credentialId: string, context: ChangeContext): UndoableChange {
  const change = changeStatus(vault, findAccount(vault, credentialId), { status: 'skipped', isKept: false });
  return logEvent(change, createEvent(credentialId, 'skipped', context));
}

/** Sets `targets` to done with their passwords unchanged. Logs no event, so the streak is unaffected. */
export function keepCredentials(vault: Vault, targets: readonly Credential[]): UndoableChange {
  return changeStatus(vault, targets, { status: 'done', isKept: true });
}

export function reopenAccount(vault: Vault, credentialId: string): UndoableChange {
  return changeStatus(vault, findAccount(vault, credentialId), { status: 'todo', isKept: false });
}
