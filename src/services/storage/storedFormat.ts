import * as v from 'valibot';
import type { Vault } from '../../domain/vault/vault';
import type { Adapters, CryptoProvider } from '../../ports';

export const FORMAT_VERSION = 2;

export type StoragePorts = Pick<
  Adapters,
  'clock' | 'cryptoProvider' | 'keyStore' | 'recoveryFile' | 'storage'
>;

/** Every format version keeps this prefix and the manifest key, so that an older app detects a newer format. */
const STORAGE_KEY_PREFIX = 'vault.';
export const MANIFEST_KEY = `${STORAGE_KEY_PREFIX}manifest`;

/** Android cannot read a row above about 2 MB. Ciphertext is base64, so a character is a byte. */
export const MAX_ROW_LENGTH = 512 * 1024;

/** The part of the manifest that every format version has. */
export const versionSchema = v.object({ version: v.number() });

/** Format version 1 has the same manifest, segment list and row keys. */
export const manifestSchema = v.object({
  version: v.picklist([1, FORMAT_VERSION]),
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
  /** Empty when a save cannot retain the segment, because it is lost or of an earlier format version. */
  values: readonly unknown[];
}

/** What the last successful load or save found in the storage or left there. */
export interface Snapshot {
  encryptionKey: string;
  /** Without its padding. Null when the manifest is lost. */
  manifestText: string | null;
  segments: readonly StoredSegment[];
  vault: Vault;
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
export function buildAssociatedData(formatVersion: number, location: string): string {
  return `${formatVersion}:${location}`;
}

export class CorruptedDataError extends Error {}

/** Rejects with a `CorruptedDataError` when `ciphertext` fails authentication. */
export async function decryptText(
  cryptoProvider: CryptoProvider,
  ciphertext: string,
  encryptionKey: string,
  associatedData: string,
): Promise<string> {
  try {
    return await cryptoProvider.decrypt(ciphertext, encryptionKey, associatedData);
  } catch {
    throw new CorruptedDataError(`The ciphertext of ${associatedData} failed authentication`);
  }
}

/** Throws a `CorruptedDataError`, which unlike a `ValiError` does not quote `text`. */
export function parseJson<Output>(schema: v.GenericSchema<unknown, Output>, text: string): Output {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (!result.success) throw new CorruptedDataError('A stored value is not JSON of the expected schema');
  return result.output;
}
