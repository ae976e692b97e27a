import type { ChangeContext } from '../changeContext';
import type { Credential, PendingPassword } from '../credential/credential';
import { addCandidate, completeRefresh } from '../credential/passwordHistory';
import type { Vault } from '../vault/vault';
import {
  changeCredentials,
  createEvent,
  findAccount,
  findCredential,
  leaveUnchanged,
  logEvent,
  type UndoableChange,
} from '../vault/vaultChanges';
import { recordCandidate } from './pendingPassword';

/** Returns `snapshot` with the edits of `current` and with every password that `current` has gained. */
function revertToSnapshot(current: Credential, snapshot: Credential, now: string): Credential {
  const { url, host, username, importedLoginKey, note, accountGroupId, passwordPolicy } = current;
  const updatedAt = current.updatedAt === now ? snapshot.updatedAt : current.updatedAt;
  let reverted: Credential = {
    ...snapshot,
    url,
    host,
    username,
    importedLoginKey,
    note,
    accountGroupId,
    passwordPolicy,
    updatedAt,
  };
  for (const { password } of current.history) reverted = addCandidate(reverted, password, now);
  return reverted;
}

/**
 * Makes `shownPassword` the current password of the account and logs one event. The undo returns to the
 * previous password with `shownPassword` pending, unless the password has changed again.
 */
export function markAsUpdated(
  vault: Vault,
  credentialId: string,
  shownPassword: PendingPassword,
  context: ChangeContext,
): UndoableChange {
  const { now } = context;
  const credential = findCredential(vault, credentialId);
  if (!credential || (credential.status === 'done' && credential.password === shownPassword.value)) {
    return leaveUnchanged(vault);
  }
  const recordedVault = recordCandidate(vault, credentialId, { ...shownPassword, isCopied: true }, now);
  const snapshots = findAccount(recordedVault, credentialId);

  const change: UndoableChange = {
    vault: changeCredentials(recordedVault, snapshots, (member) =>
      completeRefresh(member, shownPassword.value, now),
    ),
    undo: (laterVault) =>
      changeCredentials(laterVault, snapshots, (current) => {
        const snapshot = snapshots.find(({ id }) => id === current.id);
        return snapshot && current.password === shownPassword.value
          ? revertToSnapshot(current, snapshot, now)
          : current;
      }),
  };
  return logEvent(change, createEvent(credentialId, 'updated', context));
}
