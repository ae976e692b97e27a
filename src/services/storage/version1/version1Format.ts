// Frozen: this describes data that is already on phones. It shares no schema with the current format.
import * as v from 'valibot';
import type { Clock } from '../../../ports';
import { parseList, type SegmentTexts } from '../segments';
import { parseJson } from '../storedFormat';

const credentialSchema = v.object({
  id: v.string(),
  name: v.string(),
  url: v.string(),
  host: v.string(),
  username: v.string(),
  password: v.string(),
  note: v.string(),
  source: v.picklist([
    'chrome',
    'safari',
    'firefox',
    'bitwarden',
    'onePassword',
    'lastPass',
    'protonPass',
    'keePassXc',
    'dashlane',
  ]),
  /**
   * Null until `url` or `username` is edited. Then `<site length>,<username length>,<site><username>` as
   * exported, where the site is the host, or a space and the name, and the username is in lowercase.
   */
  importedLoginKey: v.nullable(v.string()),
  importedAt: v.string(),
  /** The time of the last change of `password`, or of the last edit. */
  updatedAt: v.string(),
  status: v.picklist(['todo', 'skipped', 'done']),
  isKept: v.boolean(),
  breachState: v.picklist(['pending', 'checked', 'error']),
  breachCount: v.fallback(v.number(), 1),
  breachCheckedAt: v.nullable(v.string()),
  patternResult: v.picklist(['pending', 'none', 'commonPattern', 'decoratedWord']),
  /** `optionsKey` is null for an entered value. A copied or entered value is also in `history`. */
  pendingPassword: v.nullable(
    v.object({ value: v.string(), optionsKey: v.nullable(v.string()), isCopied: v.boolean() }),
  ),
  /** Newest first. For a password that was current, `at` is the time of its replacement. */
  history: v.array(
    v.object({
      password: v.string(),
      kind: v.picklist(['previous', 'candidate', 'discarded']),
      at: v.string(),
    }),
  ),
  /** False from a change of `password` in the app until an import has it, even one of the app's own file. */
  isSavedInBrowser: v.boolean(),
  accountGroupId: v.nullable(v.string()),
  passwordPolicy: v.nullable(v.object({ maxLength: v.fallback(v.number(), 12), symbols: v.string() })),
});

/** A refresh of a group has one event, for one of its members. */
const eventSchema = v.object({
  id: v.string(),
  credentialId: v.string(),
  at: v.string(),
  localDate: v.string(),
  action: v.picklist(['updated', 'skipped', 'deleted']),
});

/** The generator settings, the generator history, the lock setting and the clipboard deadline. */
const settingsSchema = v.tuple([
  v.object({
    mode: v.picklist(['password', 'passphrase']),
    length: v.fallback(v.number(), 20),
    lower: v.boolean(),
    upper: v.boolean(),
    digits: v.boolean(),
    symbols: v.boolean(),
    symbolSet: v.picklist(['common', 'all']),
    avoidSimilar: v.boolean(),
    words: v.fallback(v.number(), 5),
    separator: v.picklist(['-', '.', ' ', '_']),
    capitalize: v.boolean(),
    addDigit: v.boolean(),
  }),
  v.array(v.object({ password: v.string(), at: v.string() })),
  v.nullable(v.boolean()),
  v.nullable(v.object({ textDigest: v.string(), copiedAt: v.fallback(v.number(), 0) })),
]);

export type Version1Credential = v.InferOutput<typeof credentialSchema>;
export type Version1Event = v.InferOutput<typeof eventSchema>;
export type Version1Settings = v.InferOutput<typeof settingsSchema>;

interface Version1Vault {
  credentials: Version1Credential[];
  events: Version1Event[];
  /** Null when the segment is lost, or when the first save was interrupted. */
  settings: Version1Settings | null;
}

/** The segments are `settings`, `credentials.<bucket>` and `events.<bucket>`. Rejects when one is invalid. */
export async function parseVersion1(clock: Clock, texts: SegmentTexts): Promise<Version1Vault> {
  const settingsText = texts.get('settings');
  const credentialSegments = await parseList(clock, texts, 'credentials', v.array(credentialSchema));
  const eventSegments = await parseList(clock, texts, 'events', v.array(eventSchema));
  return {
    credentials: credentialSegments.flatMap(([, credentials]) => credentials),
    events: eventSegments.flatMap(([, events]) => events),
    settings: settingsText === undefined ? null : parseJson(settingsSchema, settingsText),
  };
}
