import * as v from 'valibot';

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

const historyEntrySchema = v.object({
  password: v.string(),
  /**
   * `previous`: was the current password. `candidate`: the site may have it, because it was copied or entered
   * for a refresh that is not complete, or an import replaced it before any browser had it. `discarded`: a
   * candidate of a refresh that completed with another password.
   */
  kind: v.picklist(['previous', 'candidate', 'discarded']),
  at: v.string(),
});

const pendingPasswordSchema = v.object({
  value: v.string(),
  /** Identifies the generator options that produced `value`. Null when the user entered it. */
  optionsKey: v.nullable(v.string()),
  isCopied: v.boolean(),
});

const passwordPolicySchema = v.object({
  maxLength: v.fallback(v.number(), 12),
  /** The symbols that the site accepts; '' for none. */
  symbols: v.string(),
});

/** Holds facts only: findings, risk score and order are derived. Every time is an ISO 8601 string. */
export const credentialSchema = v.object({
  id: v.string(),
  name: v.string(),
  url: v.string(),
  host: v.string(),
  username: v.string(),
  password: v.string(),
  note: v.string(),
  source: exportFormatSchema,
  /** The login key before the first edit of `url` or `username`, which the browser still exports; else null. */
  importedLoginKey: v.nullable(v.string()),
  importedAt: v.string(),
  updatedAt: v.string(),
  status: v.picklist(['todo', 'skipped', 'done']),
  /** True when `status` is done with the password unchanged. */
  isKept: v.boolean(),
  breachState: v.picklist(['pending', 'checked', 'error']),
  /**
   * The last known count for `password`; a failed re-check does not reset it. The fallback is not 0, which
   * would show a breached password as healthy.
   */
  breachCount: v.fallback(v.number(), 1),
  breachCheckedAt: v.nullable(v.string()),
  /** The result of the dictionary pattern check, stored because it is costly. */
  patternResult: v.picklist(['pending', 'none', 'commonPattern', 'decoratedWord']),
  pendingPassword: v.nullable(pendingPasswordSchema),
  /** Newest first. Holds each password once, and never the current one. */
  history: v.array(historyEntrySchema),
  /** False from a change of `password` in this app until an import contains the new value. */
  isSavedInBrowser: v.boolean(),
  /** Shared by the entries that the user confirmed as one account. They have the same password. */
  accountGroupId: v.nullable(v.string()),
  passwordPolicy: v.nullable(passwordPolicySchema),
});

export type Credential = v.InferOutput<typeof credentialSchema>;
export type ExportFormat = v.InferOutput<typeof exportFormatSchema>;
export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
export type PendingPassword = v.InferOutput<typeof pendingPasswordSchema>;
export type PasswordPolicy = v.InferOutput<typeof passwordPolicySchema>;
