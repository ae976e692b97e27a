// Every transition of `status` and `pendingPassword`. Each returns its `credential` when nothing changes, and
// moves any password that it displaces to the history.
import {
  isSetAside,
  PENDING_CHECKS,
  type Credential,
  type DoneOutcome,
  type HistoryEntry,
  type PasswordOrigin,
  type PendingPassword,
  type RefreshStatus,
  type Risk,
  type SkippedReason,
} from '../credential/credential';
import { isCandidate, isUnresolved } from '../credential/passwords';

const TODO_STATUS: RefreshStatus = { kind: 'todo' };

/** Adds those of `entries` whose password is neither current nor in the history. A copy outranks a display. */
export function addToHistory(credential: Credential, entries: readonly HistoryEntry[]): Credential {
  const entryByPassword = new Map(credential.history.map((entry) => [entry.password, entry]));
  const addedEntries = entries.filter((entry) => {
    const storedEntry = entryByPassword.get(entry.password);
    const isNew = !storedEntry || (storedEntry.kind === 'shown' && entry.kind === 'candidate');
    if (!isNew || entry.password === credential.password) return false;
    entryByPassword.set(entry.password, entry);
    return true;
  });
  if (addedEntries.length === 0) return credential;
  const history = [...addedEntries, ...credential.history].filter(
    (entry) => entryByPassword.get(entry.password) === entry,
  );
  return { ...credential, history };
}

/** Returns the history entry that the current password of `credential` becomes when it is replaced. */
export function createPreviousEntry(
  { password, passwordOrigin, checks }: Credential,
  now: string,
): HistoryEntry {
  return {
    password,
    kind: 'previous',
    origin: passwordOrigin,
    breachCount: checks.breachCount,
    recordedAt: now,
  };
}

/** Returns the history entry that `pendingPassword` becomes when it is displaced. */
export function createPendingEntry(pendingPassword: PendingPassword, now: string): HistoryEntry {
  const kind = isCandidate(pendingPassword) ? 'candidate' : 'shown';
  return { password: pendingPassword.value, kind, origin: 'local', breachCount: 0, recordedAt: now };
}

function archivePendingPassword(credential: Credential, now: string): Credential {
  const { pendingPassword } = credential;
  if (pendingPassword === null) return credential;
  return addToHistory({ ...credential, pendingPassword: null }, [createPendingEntry(pendingPassword, now)]);
}

/** Ends the refresh in progress: it is now known which password the site has. */
function discardCandidates(credential: Credential, now: string): Credential {
  const archived = archivePendingPassword(credential, now);
  const history = archived.history.map((entry): HistoryEntry =>
    isUnresolved(entry) ? { ...entry, kind: 'discarded' } : entry,
  );
  return { ...archived, history };
}

/** A password from the history brings back its origin and its known breach count. */
function replacePassword(
  credential: Credential,
  password: string,
  origin: PasswordOrigin,
  now: string,
): Credential {
  if (password === credential.password) return credential;
  const { history, pendingPassword } = credential;
  const restoredEntry = history.find((entry) => entry.password === password);
  return {
    ...credential,
    password,
    passwordOrigin: restoredEntry?.origin ?? origin,
    checks: { ...PENDING_CHECKS, breachCount: restoredEntry?.breachCount ?? 0 },
    pendingPassword: pendingPassword?.value === password ? null : pendingPassword,
    history: [createPreviousEntry(credential, now), ...history.filter((entry) => entry !== restoredEntry)],
    updatedAt: now,
  };
}

/** Makes `pendingPassword` the one on offer. A value that was copied stays copied. */
export function setPendingPassword(
  credential: Credential,
  pendingPassword: PendingPassword,
  now: string,
): Credential {
  // A copy that is saved just after Mark as Updated must not start another refresh.
  if (pendingPassword.value === credential.password) return credential;
  const storedPassword = credential.pendingPassword;
  if (storedPassword?.value !== pendingPassword.value) {
    return { ...archivePendingPassword(credential, now), pendingPassword };
  }
  return storedPassword.isCopied || !pendingPassword.isCopied
    ? credential
    : { ...credential, pendingPassword };
}

/** The only transition that discards a password: a generated one that was never copied. */
export function regeneratePendingPassword(
  credential: Credential,
  pendingPassword: PendingPassword,
  now: string,
): Credential {
  if (isCandidate(credential.pendingPassword)) return setPendingPassword(credential, pendingPassword, now);
  return { ...credential, pendingPassword };
}

/** Records that the site has the new `password`. */
export function completeRefresh(credential: Credential, password: string, now: string): Credential {
  if (credential.status.kind === 'done' && credential.password === password) return credential;
  const refreshed = discardCandidates(replacePassword(credential, password, 'local', now), now);
  return { ...refreshed, status: { kind: 'done', outcome: 'refreshed', acceptedRisks: [] } };
}

/** Makes `password`, from the history, current again. */
export function restorePassword(credential: Credential, password: string, now: string): Credential {
  if (!credential.history.some((entry) => entry.password === password)) return credential;
  const restored = discardCandidates(replacePassword(credential, password, 'imported', now), now);
  return { ...restored, status: TODO_STATUS };
}

/** Makes `password`, from a file, current. A refresh in progress continues, and a set-aside status stays. */
export function adoptImportedPassword(
  credential: Credential,
  password: string,
  origin: PasswordOrigin,
  now: string,
): Credential {
  const status = isSetAside(credential) ? credential.status : TODO_STATUS;
  return { ...replacePassword(credential, password, origin, now), status };
}

/** Keeps `credential` or sets it aside, with its password unchanged. */
export function closeCredential(
  credential: Credential,
  outcome: Exclude<DoneOutcome, 'refreshed'>,
  acceptedRisks: Risk[],
  now: string,
): Credential {
  const { status, pendingPassword } = credential;
  const isRepeated =
    status.kind === 'done' &&
    status.outcome === outcome &&
    acceptedRisks.every((risk) => status.acceptedRisks.includes(risk));
  if (isRepeated && pendingPassword === null) return credential;
  return { ...archivePendingPassword(credential, now), status: { kind: 'done', outcome, acceptedRisks } };
}

export function skipCredential(credential: Credential, reason: SkippedReason): Credential {
  const { status } = credential;
  if (status.kind === 'skipped' && status.reason === reason) return credential;
  return { ...credential, status: { kind: 'skipped', reason } };
}

export function reopenCredential(credential: Credential): Credential {
  return credential.status.kind === 'todo' ? credential : { ...credential, status: TODO_STATUS };
}

/** Of two imported passwords, neither is known to have replaced the other. */
function createAbsorbedEntry(other: Credential, credential: Credential, now: string): HistoryEntry {
  const entry = createPreviousEntry(other, now);
  return credential.passwordOrigin === 'local'
    ? entry
    : { ...entry, kind: 'conflicting', recordedAt: other.updatedAt };
}

/**
 * Returns `credential` with every password of `others`. One pending password stays on offer: a copied or
 * entered one wins over a shown one, and a shown one is not offered for a credential that is refreshed.
 */
export function absorbPasswords(
  credential: Credential,
  others: readonly Credential[],
  now: string,
): Credential {
  const pendingPasswords = [credential, ...others]
    .flatMap(({ pendingPassword }) => pendingPassword ?? [])
    .filter(({ value }) => value !== credential.password);
  const shownPassword = credential.status.kind === 'done' ? undefined : pendingPasswords[0];
  const pendingPassword = pendingPasswords.find(isCandidate) ?? shownPassword ?? null;
  const displacedEntries = pendingPasswords
    .filter(({ value }) => value !== pendingPassword?.value)
    .map((displacedPassword) => createPendingEntry(displacedPassword, now));
  const otherEntries = others.flatMap((other) => [
    createAbsorbedEntry(other, credential, now),
    ...other.history,
  ]);
  return addToHistory({ ...credential, pendingPassword }, [...displacedEntries, ...otherEntries]);
}
