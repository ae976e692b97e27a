import { shareCheckResults } from '../audit/checkResults';
import { joinCredentials } from '../credential/accounts';
import type { Credential, HistoryEntry } from '../credential/credential';
import { isCandidate, listCandidates, listPasswords } from '../credential/passwords';
import { getHostKey } from '../credential/savedLogins';
import {
  addToHistory,
  createPendingEntry,
  createPreviousEntry,
  setPendingPassword,
} from '../refresh/transitions';
import type { Vault } from './vault';

/** One credential before a change, after it and now. It is undefined where it does not exist. */
interface Versions {
  before: Credential | undefined;
  after: Credential | undefined;
  latest: Credential | undefined;
}

function indexById({ credentials }: Vault): Map<string, Credential> {
  return new Map(credentials.map((credential) => [credential.id, credential]));
}

/** Returns `latest` with the fields that differ between `before` and `after` as they were in `before`. */
function revertFields(before: Credential, after: Credential, latest: Credential): Credential {
  const afterValues = new Map(Object.entries(after));
  const changedFields = Object.entries(before).filter(([field, value]) => value !== afterValues.get(field));
  return { ...latest, ...Object.fromEntries(changedFields) };
}

/** Returns each password of `credential` that was made here, as a password that the site may have. */
function listLocalEntries(credential: Credential, now: string): HistoryEntry[] {
  const { pendingPassword, history } = credential;
  const entries: HistoryEntry[] = [
    { ...createPreviousEntry(credential, now), kind: 'candidate' },
    ...(pendingPassword ? [createPendingEntry(pendingPassword, now)] : []),
    ...history,
  ];
  return entries.filter(({ origin }) => origin === 'local');
}

/** Returns the credentials that replace the latest ones of `changedVersions`. */
function revertCredentials(changedVersions: readonly Versions[], now: string): Credential[] {
  const reversions = changedVersions.map(({ before, after, latest }) => ({
    reverted: before && after && latest ? revertFields(before, after, latest) : before,
    latest,
  }));
  const retainedPasswords = new Set(
    reversions.flatMap(({ reverted }) => (reverted ? listPasswords(reverted) : [])),
  );
  const usedPasswords = new Set(
    reversions.flatMap(({ latest }) => (latest ? [latest.password, ...listCandidates(latest)] : [])),
  );

  return reversions.flatMap(({ reverted, latest }) => {
    const displacedEntries = (latest ? listLocalEntries(latest, now) : []).filter(
      ({ password }) => !retainedPasswords.has(password),
    );
    // A credential that the change added stays if it has gained a password.
    if (!reverted) return latest && displacedEntries.length > 0 ? [latest] : [];

    const restored = addToHistory(reverted, displacedEntries);
    const { pendingPassword } = restored;
    if (pendingPassword?.value === restored.password) return { ...restored, pendingPassword: null };
    // A value that was copied or marked meanwhile must not become one that Regenerate discards.
    return pendingPassword && !isCandidate(pendingPassword) && usedPasswords.has(pendingPassword.value)
      ? setPendingPassword(restored, { ...pendingPassword, isCopied: true }, now)
      : restored;
  });
}

/** Joins each credential that `earlierIds` lacks to an earlier one that has its saved login and its password. */
function joinDuplicates(
  credentials: Credential[],
  earlierIds: ReadonlySet<string>,
  now: string,
): Credential[] {
  const addedCredentials = credentials.filter(({ id }) => !earlierIds.has(id));
  if (addedCredentials.length === 0) return credentials;
  const listKeys = ({ savedLogins }: Credential, passwords: string[]): string[] =>
    savedLogins.flatMap((login) => passwords.map((password) => `${getHostKey(login)}\0${password}`));
  const addedByKey = new Map(
    addedCredentials.flatMap((added) =>
      listKeys(added, [added.password]).map((key) => [key, added] as const),
    ),
  );

  const unjoinedCredentials = new Set(addedCredentials);
  const earlierCredentials = credentials
    .filter(({ id }) => earlierIds.has(id))
    .map((credential) => {
      const duplicates = listKeys(credential, listPasswords(credential))
        .flatMap((key) => addedByKey.get(key) ?? [])
        .filter((duplicate) => unjoinedCredentials.delete(duplicate));
      return duplicates.length > 0 ? joinCredentials(credential, duplicates, now) : credential;
    });
  return [...earlierCredentials, ...unjoinedCredentials];
}

/**
 * Returns `latestVault` without the change that turned `vaultBefore` into `vaultAfter`. Whatever happened since
 * is retained: check results, other fields, and every password that was made here. Returns `latestVault` when
 * a changed credential has since been deleted or has another password, since the change is then superseded.
 */
export function revertChange(vaultBefore: Vault, vaultAfter: Vault, latestVault: Vault, now: string): Vault {
  const beforeById = indexById(vaultBefore);
  const afterById = indexById(vaultAfter);
  const latestById = indexById(latestVault);
  const changedIds = new Set(
    [...beforeById.keys(), ...afterById.keys()].filter((id) => beforeById.get(id) !== afterById.get(id)),
  );
  const changedVersions = Array.from(changedIds, (id) => ({
    before: beforeById.get(id),
    after: afterById.get(id),
    latest: latestById.get(id),
  }));
  if (changedVersions.some(({ after, latest }) => after?.password !== latest?.password)) return latestVault;

  const credentials = latestVault.credentials
    .filter(({ id }) => !changedIds.has(id))
    .concat(revertCredentials(changedVersions, now));
  const addedEventIds = new Set(vaultAfter.events.slice(vaultBefore.events.length).map(({ id }) => id));
  return {
    ...latestVault,
    credentials: shareCheckResults(
      joinDuplicates(credentials, new Set(beforeById.keys()), now),
      latestVault.credentials,
    ),
    events: latestVault.events.filter(({ id }) => !addedEventIds.has(id)),
  };
}
