import * as v from 'valibot';

// Every time is an ISO 8601 string. Every number has a fallback: JSON stores a non-finite one as null, which
// would make the vault unreadable.

const exportFormatSchema = v.picklist([
  'chrome',
  'safari',
  'firefox',
  'bitwarden',
  'onePassword',
  'lastPass',
  'protonPass',
  'keePassXc',
  'dashlane',
  'generic',
]);

const loginFieldsSchema = v.object({
  name: v.string(),
  url: v.string(),
  /** `getSiteHost(url)`, stored because the first queue needs it for every credential. */
  host: v.string(),
  username: v.string(),
});

/** A browser's row for a credential. Its fields are as exported; the user's changes are in `edit`. */
const savedLoginSchema = v.object({
  source: exportFormatSchema,
  ...loginFieldsSchema.entries,
  note: v.string(),
  httpRealm: v.string(),
  /** What `source` held when last seen; null when unknown. */
  browserPassword: v.nullable(v.string()),
  edit: v.nullable(loginFieldsSchema),
});

const riskSchema = v.picklist(['breached', 'reused']);

const refreshStatusSchema = v.variant('kind', [
  v.object({ kind: v.literal('todo') }),
  v.object({ kind: v.literal('skipped'), reason: v.picklist(['later', 'awaitingEmail']) }),
  v.object({
    kind: v.literal('done'),
    outcome: v.picklist(['refreshed', 'kept', 'siteGone', 'otherSignIn', 'otherOwner']),
    acceptedRisks: v.array(riskSchema),
  }),
]);

const pendingPasswordSchema = v.variant('kind', [
  /** `optionsKey` identifies the generator options that produced `value`. */
  v.object({
    kind: v.literal('generated'),
    value: v.string(),
    isCopied: v.boolean(),
    optionsKey: v.string(),
  }),
  v.object({ kind: v.literal('entered'), value: v.string(), isCopied: v.boolean() }),
]);

/** `local`: generated or entered in this app. */
const passwordOriginSchema = v.picklist(['imported', 'local']);

/** The fallback is not 0, which would show a breached password as healthy. */
const breachCountSchema = v.fallback(v.number(), 1);

const historyEntrySchema = v.object({
  password: v.string(),
  /**
   * `previous`: was the current password.
   * `candidate`: copied or entered for a refresh that is not complete, so the site may have it.
   * `shown`: as `candidate`, but never copied.
   * `discarded`: was `candidate` or `shown` until another password became current.
   * `conflicting`: from an import that was not allowed to replace the current password.
   */
  kind: v.picklist(['previous', 'candidate', 'shown', 'discarded', 'conflicting']),
  origin: passwordOriginSchema,
  /** The last known count, so that a restore is not shown as free of breaches. */
  breachCount: breachCountSchema,
  recordedAt: v.string(),
});

const passwordPolicySchema = v.variant('kind', [
  /** `siteRules` are the user's; `fallback` is the app's guess after a refusal. `symbols` is '' for none. */
  v.object({
    kind: v.picklist(['siteRules', 'fallback']),
    maxLength: v.fallback(v.number(), 12),
    symbols: v.string(),
  }),
  v.object({ kind: v.literal('easyToType') }),
  v.object({ kind: v.literal('digitsOnly'), length: v.fallback(v.number(), 6) }),
]);

/** The stored results for one password. They are replaced together with it. */
const passwordChecksSchema = v.object({
  breachState: v.picklist(['pending', 'checked', 'error']),
  /** The last known count; a pending or failed re-check does not reset it. */
  breachCount: breachCountSchema,
  breachCheckedAt: v.nullable(v.string()),
  /** The result of the dictionary pattern check, stored because it is costly. */
  patternResult: v.picklist(['pending', 'none', 'commonPattern', 'decoratedWord']),
});

/** One account with one password. Holds facts only: findings, risk score and order are derived. */
export const credentialSchema = v.object({
  id: v.string(),
  password: v.string(),
  passwordOrigin: passwordOriginSchema,
  checks: passwordChecksSchema,
  /** The first gives the name, URL and username that are shown. */
  savedLogins: v.pipe(v.array(savedLoginSchema), v.minLength(1)),
  status: refreshStatusSchema,
  /** The new password of an unfinished refresh. Never equal to `password`. */
  pendingPassword: v.nullable(pendingPasswordSchema),
  /** Newest first. Holds each password once, and never the current one. */
  history: v.array(historyEntrySchema),
  passwordPolicy: v.nullable(passwordPolicySchema),
  importanceOverride: v.nullable(v.picklist(['key', 'notKey'])),
  /** True once the user has said which saved logins are this account. */
  isAccountConfirmed: v.boolean(),
  importedAt: v.string(),
  /** The time of the last change of `password`. */
  updatedAt: v.string(),
});

export type Credential = v.InferOutput<typeof credentialSchema>;
export type ExportFormat = v.InferOutput<typeof exportFormatSchema>;
export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
export type LoginFields = v.InferOutput<typeof loginFieldsSchema>;
export type PasswordChecks = v.InferOutput<typeof passwordChecksSchema>;
export type PasswordOrigin = v.InferOutput<typeof passwordOriginSchema>;
export type PasswordPolicy = v.InferOutput<typeof passwordPolicySchema>;
export type PendingPassword = v.InferOutput<typeof pendingPasswordSchema>;
export type RefreshStatus = v.InferOutput<typeof refreshStatusSchema>;
export type Risk = v.InferOutput<typeof riskSchema>;
export type SavedLogin = v.InferOutput<typeof savedLoginSchema>;

export type SkippedReason = Extract<RefreshStatus, { kind: 'skipped' }>['reason'];
export type DoneOutcome = Extract<RefreshStatus, { kind: 'done' }>['outcome'];
export type SetAsideOutcome = Exclude<DoneOutcome, 'refreshed' | 'kept'>;

export const PENDING_CHECKS: PasswordChecks = {
  breachState: 'pending',
  breachCount: 0,
  breachCheckedAt: null,
  patternResult: 'pending',
};

/** Returns a to-do credential with no history. */
export function createCredential(
  { password, passwordOrigin, savedLogins }: Pick<Credential, 'password' | 'passwordOrigin' | 'savedLogins'>,
  id: string,
  now: string,
): Credential {
  return {
    id,
    password,
    passwordOrigin,
    checks: PENDING_CHECKS,
    savedLogins,
    status: { kind: 'todo' },
    pendingPassword: null,
    history: [],
    passwordPolicy: null,
    importanceOverride: null,
    isAccountConfirmed: false,
    importedAt: now,
    updatedAt: now,
  };
}

export function isSetAside({ status }: Credential): boolean {
  return status.kind === 'done' && status.outcome !== 'refreshed' && status.outcome !== 'kept';
}

/** True when the breach check has succeeded and the pattern check has finished. */
export function isChecked({ checks }: Credential): boolean {
  return checks.breachState === 'checked' && checks.patternResult !== 'pending';
}
