import * as v from 'valibot';

export const FORMAT_VERSION = 1;

/** Every format version keeps this prefix and the manifest key, so that an older app detects a newer format. */
const STORAGE_KEY_PREFIX = 'vault.';
export const MANIFEST_KEY = `${STORAGE_KEY_PREFIX}manifest`;

/** Android cannot read a row above about 2 MB. Ciphertext is base64, so a character is a byte. */
export const MAX_ROW_LENGTH = 512 * 1024;

/** The part of the manifest that every format version has. */
export const versionSchema = v.object({ version: v.number() });

export const manifestSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  /** The encrypted segment list. */
  segments: v.string(),
});

const segmentReferenceSchema = v.object({
  name: v.string(),
  /** Unique to one write of the segment, so that a save never overwrites a row. */
  storageKey: v.string(),
  rowCount: v.number(),
});

export const segmentListSchema = v.array(segmentReferenceSchema);

export type SegmentReference = v.InferOutput<typeof segmentReferenceSchema>;

export interface StoredSegment {
  reference: SegmentReference;
  values: readonly unknown[];
}

/** What the last successful load or save found in the storage or left there. */
export interface Snapshot {
  encryptionKey: string;
  manifestText: string;
  segments: readonly StoredSegment[];
}

export function isVaultKey(storageKey: string): boolean {
  return storageKey.startsWith(STORAGE_KEY_PREFIX);
}

export function buildSegmentKey(id: string): string {
  return `${STORAGE_KEY_PREFIX}segment.${id}`;
}

export function getRowKeys({ storageKey, rowCount }: SegmentReference): string[] {
  return Array.from({ length: rowCount }, (_, rowIndex) => `${storageKey}.${rowIndex}`);
}

/** Binds a ciphertext to its format and location, so that one moved to another key does not decrypt. */
export function buildAssociatedData(storageKey: string): string {
  return `${FORMAT_VERSION}:${storageKey}`;
}
