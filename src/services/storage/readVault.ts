import * as v from 'valibot';
import { EMPTY_VAULT, type Vault } from '../../domain/vault/vault';
import type { Adapters } from '../../ports';
import { parseSegments } from './segments';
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
    const isCorrupted = error instanceof CorruptedDataError || v.isValiError(error);
    return { kind: 'unreadable', reason: isCorrupted ? 'corrupted' : 'deviceError' };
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
  const storedSegments = await Promise.all(
    parseJson(segmentListSchema, segmentListText).map((reference) =>
      readSegment(ports, reference, encryptionKey),
    ),
  );
  const { vault, segments } = buildVault(storedSegments);
  return { kind: 'loaded', vault, snapshot: { encryptionKey, manifestText, segments } };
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

/** A save detects changes by object identity, so the returned segments hold the objects of the vault. */
function buildVault(storedSegments: readonly StoredSegment[]): { vault: Vault; segments: StoredSegment[] } {
  if (storedSegments.length === 0) return { vault: EMPTY_VAULT, segments: [] };
  const { vault, segments } = parseSegments(
    new Map(storedSegments.map(({ reference, values }) => [reference.name, values])),
  );
  return {
    vault,
    segments: storedSegments.map(({ reference }) => ({
      reference,
      values: segments.get(reference.name) ?? [],
    })),
  };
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
