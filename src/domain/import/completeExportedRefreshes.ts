import { getAccountId } from '../credential/accountId';
import type { Credential, HistoryEntry } from '../credential/credential';
import { completeRefresh } from '../credential/passwordHistory';
import type { LoginMatch } from './loginMatches';

/**
 * Completes each refresh whose new password the export contains, on every member of its account group.
 * Returns the completed credentials by id.
 */
export function completeExportedRefreshes(
  credentials: readonly Credential[],
  matches: readonly LoginMatch[],
  now: string,
): Map<string, Credential> {
  const newPasswordsByAccount = new Map<string, string>();
  for (const match of matches) {
    const refreshingCredentials = match.credentials.filter((entry) => listCandidates(entry).length > 0);
    if (refreshingCredentials.length === 0) continue;

    // A row with a current or previous password is no evidence of a change on the site.
    const usedPasswords = new Set(match.credentials.flatMap(listUsedPasswords));
    for (const credential of refreshingCredentials) {
      const newPassword = listCandidates(credential).find(
        (candidate) => match.rowsByPassword.has(candidate) && !usedPasswords.has(candidate),
      );
      if (newPassword !== undefined) newPasswordsByAccount.set(getAccountId(credential), newPassword);
    }
  }

  const completedById = new Map<string, Credential>();
  for (const credential of credentials) {
    const newPassword = newPasswordsByAccount.get(getAccountId(credential));
    if (newPassword !== undefined)
      completedById.set(credential.id, completeRefresh(credential, newPassword, now));
  }
  return completedById;
}

/** Newest first. */
function listCandidates(credential: Credential): string[] {
  const candidates = listHistoryPasswords(credential, 'candidate');
  return credential.pendingPassword ? [credential.pendingPassword.value, ...candidates] : candidates;
}

function listUsedPasswords(credential: Credential): string[] {
  return [credential.password, ...listHistoryPasswords(credential, 'previous')];
}

function listHistoryPasswords(credential: Credential, kind: HistoryEntry['kind']): string[] {
  return credential.history.filter((entry) => entry.kind === kind).map((entry) => entry.password);
}
