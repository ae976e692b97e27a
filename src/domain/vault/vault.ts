import * as v from 'valibot';
import { auditRecordSchema } from '../audit/auditRecord';
import { credentialSchema, type Credential } from '../credential/credential';
import { browserFileSchema } from '../export/browserFile';
import { plaintextFileSchema } from '../export/plaintextFiles';
import { DEFAULT_GENERATOR_SETTINGS, generatorSettingsSchema } from '../generator/generatorSettings';
import {
  formatLocalDate,
  getUtcOffsetMinutes,
  refreshEventSchema,
  type RefreshEvent,
} from '../progress/refreshEvent';

const clipboardDeadlineSchema = v.object({
  /** SHA-1 of the copied text, which identifies it without another stored copy. */
  textDigest: v.string(),
  /** Epoch milliseconds. The fallback is an expired deadline. */
  copiedAt: v.fallback(v.number(), 0),
});

/** For each suggestion of the queue that the user has dismissed, the ISO 8601 time of the last dismissal. */
const suggestionDismissalsSchema = v.record(
  v.picklist(['savePasswords', 'deleteExport', 'checkOverdue', 'keepStrong']),
  v.string(),
);

const dataLossSchema = v.object({
  /** True when the database had no credential left. */
  isTotal: v.boolean(),
  /** False when there was no recovery file, so a password that was made here may be lost. */
  hasRecoveryData: v.boolean(),
});

/**
 * Everything that the app stores. A change to this schema needs a new format version and a migration.
 * Every number has a fallback: JSON stores a non-finite one as null, which would make the vault unreadable.
 */
export const vaultSchema = v.object({
  /** In no particular order. */
  credentials: v.array(credentialSchema),
  events: v.array(refreshEventSchema),
  generatorSettings: generatorSettingsSchema,
  /** The values copied from the Generator tab, newest first. */
  generatorHistory: v.array(v.object({ password: v.string(), createdAt: v.string() })),
  /** Null until the first import or the user's own choice sets it. */
  isLockEnabled: v.nullable(v.boolean()),
  clipboardDeadline: v.nullable(clipboardDeadlineSchema),
  audit: v.nullable(auditRecordSchema),
  /** Newest first. */
  plaintextFiles: v.array(plaintextFileSchema),
  browserFile: v.nullable(browserFileSchema),
  /** The credentials whose two-step sign-in and recovery details the user has confirmed. */
  twoStepCredentialIds: v.array(v.string()),
  suggestionDismissals: suggestionDismissalsSchema,
  /** Set from a load that found rows missing until the user has seen the message. */
  dataLoss: v.nullable(dataLossSchema),
});

export type DataLoss = v.InferOutput<typeof dataLossSchema>;
export type Vault = v.InferOutput<typeof vaultSchema>;
export type ClipboardDeadline = v.InferOutput<typeof clipboardDeadlineSchema>;

export const EMPTY_VAULT: Vault = {
  credentials: [],
  events: [],
  generatorSettings: DEFAULT_GENERATOR_SETTINGS,
  generatorHistory: [],
  isLockEnabled: null,
  clipboardDeadline: null,
  dataLoss: null,
  audit: null,
  plaintextFiles: [],
  browserFile: null,
  twoStepCredentialIds: [],
  suggestionDismissals: {},
};

/** The time and the identifier source of one change, passed in so that domain functions stay pure. */
export interface ChangeContext {
  /** ISO 8601. */
  now: string;
  createId: () => string;
}

/** Returns `vault` itself when nothing changes. */
export type VaultChange = (vault: Vault, context: ChangeContext) => Vault;

export function findCredential(vault: Vault, credentialId: string): Credential | undefined {
  return vault.credentials.find(({ id }) => id === credentialId);
}

/** Returns `vault` with one event of `action` for each of `credentials`. */
export function logEvents(
  vault: Vault,
  credentials: readonly Credential[],
  action: RefreshEvent['action'],
  { now, createId }: ChangeContext,
): Vault {
  if (credentials.length === 0) return vault;
  const localDate = formatLocalDate(now);
  const events = credentials.map(({ id }) => ({
    id: createId(),
    credentialId: id,
    action,
    occurredAt: now,
    localDate,
    utcOffsetMinutes: getUtcOffsetMinutes(now),
  }));
  return { ...vault, events: vault.events.concat(events) };
}

/**
 * Returns the change that applies `transition` to the credentials with `credentialIds`. With `action`, it
 * logs an event for each one that `transition` changed.
 */
export function changeCredentials(
  credentialIds: readonly string[],
  transition: (credential: Credential, now: string) => Credential,
  action?: RefreshEvent['action'],
): VaultChange {
  const targetIds = new Set(credentialIds);
  return (vault, context) => {
    const credentials = vault.credentials.map((credential) =>
      targetIds.has(credential.id) ? transition(credential, context.now) : credential,
    );
    const changedCredentials = credentials.filter(
      (credential, index) => credential !== vault.credentials[index],
    );
    if (changedCredentials.length === 0) return vault;
    const changedVault = { ...vault, credentials };
    return action ? logEvents(changedVault, changedCredentials, action, context) : changedVault;
  };
}

/** Returns the change that removes the credentials with `credentialIds`. Their events stay. */
export function deleteCredentials(credentialIds: readonly string[]): VaultChange {
  const targetIds = new Set(credentialIds);
  return (vault, context) => {
    const targets = vault.credentials.filter(({ id }) => targetIds.has(id));
    if (targets.length === 0) return vault;
    const credentials = vault.credentials.filter(({ id }) => !targetIds.has(id));
    return logEvents({ ...vault, credentials }, targets, 'deleted', context);
  };
}
