import * as v from 'valibot';
import { type Vault, vaultSchema } from '../../domain/vault/vault';

/** The values of each segment by segment name. A segment is the unit of encryption and of rewriting. */
export type Segments = ReadonlyMap<string, readonly unknown[]>;

const SETTINGS_SEGMENT_NAME = 'settings';

/** A reader does not depend on these counts. They are prime so that a short hash spreads evenly. */
const BUCKET_COUNTS = { credentials: 61, events: 13 } as const;

/** Every save hashes every id, so the hash reads only the end of the id, which is random in a UUID. */
const HASHED_CHARACTER_COUNT = 3;

type ListName = keyof typeof BUCKET_COUNTS;

/** Splits `vault` so that a change to one credential or event affects one segment. Omits empty buckets. */
export function splitVault(vault: Vault): Segments {
  const settings = [
    vault.generatorSettings,
    vault.generatorHistory,
    vault.isLockEnabled,
    vault.clipboardDeadline,
  ];
  return new Map<string, readonly unknown[]>([
    [SETTINGS_SEGMENT_NAME, settings],
    ...splitList('credentials', vault.credentials),
    ...splitList('events', vault.events),
  ]);
}

/**
 * Reverses `splitVault`, with the events in chronological order. The values keep their object identity.
 * Returns null when the result does not match `vaultSchema`.
 */
export function joinSegments(segments: Segments): Vault | null {
  const [generatorSettings, generatorHistory, isLockEnabled, clipboardDeadline] =
    segments.get(SETTINGS_SEGMENT_NAME) ?? [];
  const vault: unknown = {
    credentials: joinList('credentials', segments),
    events: joinList('events', segments),
    generatorSettings,
    generatorHistory,
    isLockEnabled,
    clipboardDeadline,
  };
  if (!v.is(vaultSchema, vault)) return null;
  vault.events.sort((left, right) => Number(left.at > right.at) - Number(left.at < right.at));
  return vault;
}

/** True when the segment `name` would pass the validation of a load. */
export function isSegmentValid(segments: Segments, name: string): boolean {
  const names = [SETTINGS_SEGMENT_NAME, name];
  return joinSegments(new Map(names.map((selected) => [selected, segments.get(selected) ?? []]))) !== null;
}

function splitList(listName: ListName, items: readonly { id: string }[]): [string, unknown[]][] {
  const bucketCount = BUCKET_COUNTS[listName];
  const buckets = Array.from({ length: bucketCount }, (): unknown[] => []);
  items.forEach((item) => buckets[hashId(item.id) % bucketCount]?.push(item));
  return buckets
    .map((bucket, index): [string, unknown[]] => [`${listName}.${index}`, bucket])
    .filter(([, bucket]) => bucket.length > 0);
}

function joinList(listName: ListName, segments: Segments): unknown[] {
  return [...segments].filter(([name]) => name.startsWith(`${listName}.`)).flatMap(([, values]) => values);
}

function hashId(id: string): number {
  let hash = 0;
  for (let index = Math.max(0, id.length - HASHED_CHARACTER_COUNT); index < id.length; index += 1) {
    hash = hash * 131 + id.charCodeAt(index);
  }
  return hash;
}
