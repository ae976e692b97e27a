import * as v from 'valibot';
import { credentialSchema } from '../credential/credential';
import { DEFAULT_GENERATOR_SETTINGS, generatorSettingsSchema } from '../generator/generatorSettings';
import { refreshEventSchema } from '../progress/refreshEvent';

const clipboardDeadlineSchema = v.object({
  /** SHA-1 of the copied text, which identifies it without another stored copy. */
  textDigest: v.string(),
  /** Epoch milliseconds. The fallback is an expired deadline. */
  copiedAt: v.fallback(v.number(), 0),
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
  generatorHistory: v.array(v.object({ password: v.string(), at: v.string() })),
  /** Null until the first import or the user's own choice sets it. */
  isLockEnabled: v.nullable(v.boolean()),
  clipboardDeadline: v.nullable(clipboardDeadlineSchema),
});

export type Vault = v.InferOutput<typeof vaultSchema>;
export type ClipboardDeadline = v.InferOutput<typeof clipboardDeadlineSchema>;

export const EMPTY_VAULT: Vault = {
  credentials: [],
  events: [],
  generatorSettings: DEFAULT_GENERATOR_SETTINGS,
  generatorHistory: [],
  isLockEnabled: null,
  clipboardDeadline: null,
};
