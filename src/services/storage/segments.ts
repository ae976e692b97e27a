import * as v from 'valibot';
import { compareText } from '../../domain/compareText';
import { EMPTY_VAULT, type Vault, vaultSchema } from '../../domain/vault/vault';

/** The values of each segment by segment name. A segment is the unit of encryption and of rewriting. */
export type Segments = ReadonlyMap<string, readonly unknown[]>;

/** Each top-level field other than the two lists is a segment, named with this prefix. */
const SETTING_PREFIX = 'setting.';

/** A reader does not depend on these counts. They are prime so that a short hash spreads evenly. */
const BUCKET_COUNTS = { credentials: 61, events: 13 } as const;

/** Every save hashes every id, so the hash reads only the end of the id, which is random in a UUID. */
const HASHED_CHARACTER_COUNT = 3;

type ListName = keyof typeof BUCKET_COUNTS;

const settingsSchema = v.omit(vaultSchema, ['credentials', 'events']);

/** Splits `vault` so that a change to one credential or event affects one segment. Omits empty buckets. */
export function splitVault(vault: Vault): Segments {
  return new Map<string, readonly unknown[]>([
    ...splitSettings(vault),
    ...splitList('credentials', vault.credentials),
    ...splitList('events', vault.events),
  ]);
}

/**
 * Reverses `splitVault`, with the events in chronological order and the schema's fallbacks applied. The
 * returned segments hold the same objects as the vault. Throws a `ValiError` when a value is invalid.
 */
export function parseSegments(storedSegments: Segments): { vault: Vault; segments: Segments } {
  const settings = [...storedSegments]
    .filter(([name]) => name.startsWith(SETTING_PREFIX))
    .map(([name, [value]]) => [name.slice(SETTING_PREFIX.length), value]);
  const credentialSegments = parseList('credentials', vaultSchema.entries.credentials, storedSegments);
  const eventSegments = parseList('events', vaultSchema.entries.events, storedSegments);
  const vault: Vault = {
    ...v.parse(settingsSchema, { ...EMPTY_VAULT, ...Object.fromEntries(settings) }),
    credentials: credentialSegments.flatMap(([, credentials]) => credentials),
    events: eventSegments
      .flatMap(([, events]) => events)
      .sort((left, right) => compareText(left.occurredAt, right.occurredAt)),
  };
  const segments = new Map<string, readonly unknown[]>([
    ...splitSettings(vault),
    ...credentialSegments,
    ...eventSegments,
  ]);
  return { vault, segments };
}

function splitSettings(vault: Vault): [string, unknown[]][] {
  return Object.entries<unknown>(vault)
    .filter(([name, value]) => !(name in BUCKET_COUNTS) && value !== undefined)
    .map(([name, value]) => [`${SETTING_PREFIX}${name}`, [value]]);
}

function splitList(listName: ListName, items: readonly { id: string }[]): [string, unknown[]][] {
  const bucketCount = BUCKET_COUNTS[listName];
  const buckets = Array.from({ length: bucketCount }, (): unknown[] => []);
  items.forEach((item) => buckets[hashId(item.id) % bucketCount]?.push(item));
  return buckets
    .map((bucket, index): [string, unknown[]] => [`${listName}.${index}`, bucket])
    .filter(([, bucket]) => bucket.length > 0);
}

function parseList<Item>(
  listName: ListName,
  listSchema: v.GenericSchema<unknown, Item[]>,
  segments: Segments,
): [string, Item[]][] {
  return [...segments]
    .filter(([name]) => name.startsWith(`${listName}.`))
    .map(([name, values]) => [name, v.parse(listSchema, values)]);
}

function hashId(id: string): number {
  let hash = 0;
  for (let index = Math.max(0, id.length - HASHED_CHARACTER_COUNT); index < id.length; index += 1) {
    hash = hash * 131 + id.charCodeAt(index);
  }
  return hash;
}
