import type { Credential } from '../../src/domain/credential/credential';

/**
 * What the user has asked for in the current step, for one credential or, with `ANY_CREDENTIAL`, for all.
 * `delete` is a deletion that named the loss.
 */
export type Permission = 'delete' | 'regenerate' | 'changePassword';

export const ANY_CREDENTIAL = '*';

export function listStoredPasswords({ password, pendingPassword, history }: Credential): string[] {
  return [
    password,
    ...(pendingPassword ? [pendingPassword.value] : []),
    ...history.map((entry) => entry.password),
  ];
}

function listNewPasswords({ pendingPassword, history }: Credential): (string | undefined)[] {
  const unresolvedEntries = history.filter(({ kind }) => kind === 'candidate' || kind === 'shown');
  return [pendingPassword?.value, ...unresolvedEntries.map((entry) => entry.password)];
}

function findInconsistency(credential: Credential, credentials: readonly Credential[]): string | undefined {
  const { id, password, pendingPassword, history, savedLogins } = credential;
  const passwords = [password, ...history.map((entry) => entry.password)];
  if (credentials.filter((other) => other.id === id).length > 1) return 'is stored twice';
  if (new Set(passwords).size < passwords.length) return 'holds a password twice';
  if (savedLogins.length === 0) return 'has no saved login';
  return pendingPassword?.value === password ? 'has its current password pending' : undefined;
}

/**
 * Returns what the user may expect of the app: the five invariants of docs/security.md. It observes the stored
 * credentials and shares no rule with the app; in particular it does not read `passwordOrigin`.
 */
export function createPasswordModel() {
  /** Every password that was shown or entered in the app. */
  const localPasswords = new Set<string>();
  /** Those of `localPasswords` that the user has given up, by a deletion. */
  const abandonedPasswords = new Set<string>();
  const copiedPasswords = new Set<string>();
  /** Every password that an export has shown, or that the user said their browser has. */
  const browserPasswords = new Set<string>();
  const permissions = new Set<string>();
  const violations: string[] = [];
  let previousCredentials: readonly Credential[] = [];

  const isPermitted = (permission: Permission, { id }: Credential) =>
    permissions.has(`${permission} ${id}`) || permissions.has(`${permission} ${ANY_CREDENTIAL}`);
  const isProtected = (password: string) => localPasswords.has(password) && !abandonedPasswords.has(password);
  const isOnlyOnPhone = (password: string) => isProtected(password) && !browserPasswords.has(password);

  function checkRetention(previous: Credential, storedPasswords: ReadonlySet<string>): void {
    for (const password of listStoredPasswords(previous).filter(isProtected)) {
      const isRegenerated =
        isPermitted('regenerate', previous) &&
        previous.pendingPassword?.value === password &&
        !copiedPasswords.has(password);
      if (storedPasswords.has(password)) continue;
      // If an export later has a regenerated password, it is an imported one.
      if (isRegenerated) localPasswords.delete(password);
      else violations.push(`Invariant 1: ${password} was discarded`);
    }
  }

  function checkCurrentPassword(previous: Credential, current: Credential): void {
    if (previous.password === current.password || !isOnlyOnPhone(previous.password)) return;
    // An export with a password of the refresh in progress completes that refresh.
    const isCompletion =
      listNewPasswords(previous).includes(current.password) && current.status.kind === 'done';
    if (!isCompletion && !isPermitted('changePassword', previous)) {
      violations.push(`Invariant 2: ${previous.password} was replaced without the user's choice`);
    }
  }

  return {
    isOnlyOnPhone,
    getViolations: () => violations,
    reportViolation: (message: string) => void violations.push(message),
    grantPermission: (permission: Permission, credentialId: string) =>
      void permissions.add(`${permission} ${credentialId}`),
    revokePermissions: () => permissions.clear(),
    recordLocalPassword: (password: string) => void localPasswords.add(password),
    recordCopy: (password: string) => void copiedPasswords.add(password),
    recordBrowserPassword: (password: string) => void browserPasswords.add(password),

    /** Compares `credentials` with those of the previous call. */
    observeCredentials(credentials: readonly Credential[]): void {
      const storedPasswords = new Set(credentials.flatMap(listStoredPasswords));
      for (const previous of previousCredentials) {
        const current = credentials.find(({ id }) => id === previous.id);
        if (!current && isPermitted('delete', previous)) {
          for (const password of listStoredPasswords(previous)) abandonedPasswords.add(password);
        }
        checkRetention(previous, storedPasswords);
        if (current) checkCurrentPassword(previous, current);
      }
      for (const credential of credentials) {
        if (credential.pendingPassword?.kind === 'generated')
          localPasswords.add(credential.pendingPassword.value);
        const inconsistency = findInconsistency(credential, credentials);
        if (inconsistency) violations.push(`The credential ${credential.id} ${inconsistency}`);
      }
      previousCredentials = credentials;
    },

    /** As `observeCredentials`, after a loss of stored rows, from which an import can bring back the rest. */
    observeRecovery(credentials: readonly Credential[]): void {
      const storedPasswords = new Set(credentials.flatMap(listStoredPasswords));
      const lostPasswords = previousCredentials
        .flatMap(listStoredPasswords)
        .filter((password) => !storedPasswords.has(password));
      for (const password of lostPasswords) {
        if (isOnlyOnPhone(password)) violations.push(`Invariant 5: ${password} was lost with the database`);
        abandonedPasswords.add(password);
      }
      previousCredentials = credentials;
    },
  };
}

export type PasswordModel = ReturnType<typeof createPasswordModel>;
