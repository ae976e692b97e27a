import type { Credential } from '../../src/domain/credential/credential';

/** What the user may expect of the app. It observes the stores and shares no rule with them. */
export interface PasswordModel {
  /** Records that the user copied, entered or confirmed `password` for the entry with `credentialId`. */
  expectPassword(credentialId: string, password: string): void;
  recordImportedPasswords(passwords: readonly string[]): void;
  /** Lets the entries that satisfy `isRemovable` disappear, until `revokeRemovals`. */
  allowRemoval(isRemovable: (credential: Credential) => boolean): void;
  revokeRemovals(): void;
  /** True when the site may have a password of `credential` that came from no file. */
  existsOnlyInApp(credential: Credential): boolean;
  /** Compares `credentials` with the expectations, then adds their current passwords to them. */
  observeCredentials(credentials: readonly Credential[]): void;
  reportViolation(message: string): void;
  getViolations(): string[];
}

export function listRetrievablePasswords({ password, history }: Credential): string[] {
  return [password, ...history.map((entry) => entry.password)];
}

function findInconsistency(credential: Credential, credentials: readonly Credential[]): string | undefined {
  const { id, password, accountGroupId, pendingPassword } = credential;
  const passwords = listRetrievablePasswords(credential);
  if (credentials.filter((entry) => entry.id === id).length > 1) return 'is stored twice';
  if (new Set(passwords).size < passwords.length) return 'holds a password twice';
  if (pendingPassword?.value === password) return 'has its current password pending';
  const members = credentials.filter((entry) => accountGroupId && entry.accountGroupId === accountGroupId);
  return members.some((member) => member.password !== password) ? 'differs from its group' : undefined;
}

/** True when an import gave the entry a password that is new to its account, which does not prove that the site has it. */
function isOverwrittenByImport(previousMembers: readonly Credential[], current: Credential): boolean {
  // A password that the account already had comes from a restore, or from a refresh that reuse has reopened.
  const knownPasswords = previousMembers.flatMap((member) => [
    ...listRetrievablePasswords(member),
    member.pendingPassword?.value,
  ]);
  return current.status === 'todo' && !knownPasswords.includes(current.password);
}

/** True when a refresh, a restore or an undo has established which password the site has. */
function isPasswordConfirmed(previous: Credential, current: Credential): boolean {
  return current.password !== previous.password || (current.status === 'done' && !current.isKept);
}

export function createPasswordModel(): PasswordModel {
  // A deleted entry stays in this map, so that its undo has to bring every password back.
  const expectedPasswordsById = new Map<string, Set<string>>();
  const overwrittenPasswordsById = new Map<string, string[]>();
  const importedPasswords = new Set<string>();
  const violations: string[] = [];
  let removalRules: ((credential: Credential) => boolean)[] = [];
  let previousCredentials: readonly Credential[] = [];

  function expectPassword(credentialId: string, password: string): void {
    expectedPasswordsById.set(credentialId, new Set(expectedPasswordsById.get(credentialId)).add(password));
  }

  function listPossibleSitePasswords({ id, password }: Credential): string[] {
    return [password, ...(overwrittenPasswordsById.get(id) ?? [])];
  }

  function trackOverwrittenPasswords(previous: Credential, current: Credential): void {
    const previousMembers = previousCredentials.filter(
      ({ id, accountGroupId }) =>
        id === previous.id || (accountGroupId !== null && accountGroupId === previous.accountGroupId),
    );
    if (isOverwrittenByImport(previousMembers, current)) {
      overwrittenPasswordsById.set(current.id, listPossibleSitePasswords(previous));
    } else if (isPasswordConfirmed(previous, current)) {
      overwrittenPasswordsById.delete(current.id);
    }
  }

  function checkCredential(credential: Credential, credentials: readonly Credential[]): void {
    const passwords = listRetrievablePasswords(credential);
    for (const password of expectedPasswordsById.get(credential.id) ?? []) {
      if (!passwords.includes(password)) violations.push(`${credential.name} lost the password ${password}`);
    }
    const inconsistency = findInconsistency(credential, credentials);
    if (inconsistency) violations.push(`${credential.name} ${inconsistency}`);
  }

  return {
    expectPassword,
    recordImportedPasswords: (passwords) => passwords.forEach((password) => importedPasswords.add(password)),
    allowRemoval(isRemovable) {
      removalRules.push(isRemovable);
    },
    revokeRemovals() {
      removalRules = [];
    },
    existsOnlyInApp: (credential) =>
      listPossibleSitePasswords(credential).some((password) => !importedPasswords.has(password)) ||
      credential.pendingPassword?.isCopied === true ||
      credential.history.some(({ kind }) => kind === 'candidate'),
    observeCredentials(credentials) {
      for (const previous of previousCredentials) {
        const current = credentials.find(({ id }) => id === previous.id);
        if (current) {
          trackOverwrittenPasswords(previous, current);
        } else if (!removalRules.some((isRemovable) => isRemovable(previous))) {
          violations.push(`${previous.name} was removed without the user's request`);
        }
      }
      for (const credential of credentials) {
        checkCredential(credential, credentials);
        expectPassword(credential.id, credential.password);
      }
      previousCredentials = credentials;
    },
    reportViolation(message) {
      violations.push(message);
    },
    getViolations: () => violations,
  };
}
