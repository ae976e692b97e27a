import * as v from 'valibot';
import { EMPTY_VAULT, type Vault } from '../../domain/vault/vault';
import type { Adapters } from '../../ports';
import { joinSegments } from './segments';
import {
  buildAssociatedData,
  FORMAT_VERSION,
  getRowKeys,
  isVaultKey,
  MANIFEST_KEY,
  manifestSchema,
  segmentListSchema,
  type SegmentReference,
  type Snapshot,
  type StoredSegment,
  versionSchema,
} from './storedFormat';

export type UnreadableReason = 'missingKey' | 'corrupted' | 'newerFormat' | 'deviceError';

type Ports = Pick<Adapters, 'cryptoProvider' | 'keyStore' | 'storage'>;

/** `snapshot` is null when nothing is stored. */
type ReadResult =
  | { kind: 'loaded'; vault: Vault; snapshot: Snapshot | null }
  | { kind: 'unreadable'; reason: UnreadableReason };

class CorruptedDataError extends Error {}

/** Reads, decrypts and validates the stored vault. Never writes and never rejects. */
export async function readVault(ports: Ports): Promise<ReadResult> {
  try {
    return await readStoredVault(ports);
  } catch (error) {
    return { kind: 'unreadable', reason: error instanceof CorruptedDataError ? 'corrupted' : 'deviceError' };
  }
}

async function readStoredVault(ports: Ports): Promise<ReadResult> {
  const manifestText = await ports.storage.getItem(MANIFEST_KEY);
  if (manifestText === null) {
    // A manifest is stored before the first row, so rows without one mean that it was lost.
    const hasRows = (await ports.storage.getAllKeys()).some(isVaultKey);
    if (hasRows) throw new CorruptedDataError(`${MANIFEST_KEY} is missing while rows exist`);
    return { kind: 'loaded', vault: EMPTY_VAULT, snapshot: null };
  }
  if (parseJson(versionSchema, manifestText).version > FORMAT_VERSION) {
    return { kind: 'unreadable', reason: 'newerFormat' };
  }
  const manifest = parseJson(manifestSchema, manifestText);

  const encryptionKey = await ports.keyStore.getKey();
  if (encryptionKey === null) return { kind: 'unreadable', reason: 'missingKey' };

  const segmentListText = await decryptText(ports, manifest.segments, encryptionKey, MANIFEST_KEY);
  const segments = await Promise.all(
    parseJson(segmentListSchema, segmentListText).map((reference) =>
      readSegment(ports, reference, encryptionKey),
    ),
  );
  return { kind: 'loaded', vault: buildVault(segments), snapshot: { encryptionKey, manifestText, segments } };
}

async function readSegment(
  ports: Ports,
  reference: SegmentReference,
  encryptionKey: string,
): Promise<StoredSegment> {
  const rows = await Promise.all(getRowKeys(reference).map((rowKey) => ports.storage.getItem(rowKey)));
  if (rows.includes(null)) throw new CorruptedDataError(`A row of ${reference.storageKey} is missing`);
  const text = await decryptText(ports, rows.join(''), encryptionKey, reference.storageKey);
  return { reference, values: parseJson(v.array(v.unknown()), text) };
}

function buildVault(segments: readonly StoredSegment[]): Vault {
  if (segments.length === 0) return EMPTY_VAULT;
  const vault = joinSegments(new Map(segments.map(({ reference, values }) => [reference.name, values])));
  if (vault === null) throw new CorruptedDataError('The decrypted segments do not match vaultSchema');
  return vault;
}

async function decryptText(
  { cryptoProvider }: Ports,
  ciphertext: string,
  encryptionKey: string,
  storageKey: string,
): Promise<string> {
  try {
    return await cryptoProvider.decrypt(ciphertext, encryptionKey, buildAssociatedData(storageKey));
  } catch {
    throw new CorruptedDataError(`The ciphertext of ${storageKey} failed authentication`);
  }
}

function parseJson<Output>(schema: v.GenericSchema<unknown, Output>, text: string): Output {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (!result.success) throw new CorruptedDataError('A stored value is not JSON of the expected schema');
  return result.output;
}
