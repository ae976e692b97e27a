import * as v from 'valibot';
import {
  decryptRecoveryData,
  ERASE_MARKER,
  isRecoveryDataEqual,
  recoverVault,
  type RecoveryData,
  selectRecoveryData,
} from './recoveryData';
import { parseSegments } from './segments';
import {
  buildAssociatedData,
  CorruptedDataError,
  decryptText,
  FORMAT_VERSION,
  getRowKeys,
  isVaultKey,
  MANIFEST_KEY,
  manifestSchema,
  parseJson,
  segmentListSchema,
  type SegmentReference,
  type Snapshot,
  type StoragePorts,
  versionSchema,
} from './storedFormat';
import { migrateVersion1 } from './version1/migrateVersion1';

export type UnreadableReason = 'missingKey' | 'corrupted' | 'newerFormat' | 'deviceError' | 'unfinishedErase';

/** `salvage` treats a row that fails authentication as lost; `strict` makes the vault unreadable. */
export type ReadMode = 'strict' | 'salvage';

/**
 * `current`: the storage and the recovery file hold `snapshot.vault` in the current format.
 * `outdated`: the storage holds it, but in an earlier format or with another recovery file.
 * `unverified`: the storage holds it, and reading the recovery file failed.
 * `recovered`: rows are lost, and `snapshot.vault` is what remains.
 */
type ReadResult =
  | { kind: 'empty' }
  | { kind: 'current' | 'outdated' | 'unverified' | 'recovered'; snapshot: Snapshot }
  | { kind: 'unreadable'; reason: UnreadableReason };

interface Manifest {
  version: number;
  references: SegmentReference[];
}

interface RowContent {
  snapshot: Snapshot;
  /** Null when the manifest is lost. */
  version: number | null;
  isWhole: boolean;
}

/** Reads, decrypts and validates the stored vault. Never writes and never rejects. */
export async function readVault(ports: StoragePorts, mode: ReadMode): Promise<ReadResult> {
  try {
    return await readStoredVault(ports, mode);
  } catch (error) {
    const isCorrupted = error instanceof CorruptedDataError || v.isValiError(error);
    return { kind: 'unreadable', reason: isCorrupted ? 'corrupted' : 'deviceError' };
  }
}

async function readStoredVault(ports: StoragePorts, mode: ReadMode): Promise<ReadResult> {
  // Undefined after a read error, which matters only when rows are lost.
  const fileText = await ports.recoveryFile.readText().catch(() => undefined);
  if (fileText === ERASE_MARKER) return { kind: 'unreadable', reason: 'unfinishedErase' };

  const hasRows = (await ports.storage.getAllKeys()).some(isVaultKey);
  if (!hasRows && fileText === null) return { kind: 'empty' };
  const manifestText = (await ports.storage.getItem(MANIFEST_KEY))?.trimEnd() ?? null;
  if (manifestText !== null && isNewerFormat(manifestText))
    return { kind: 'unreadable', reason: 'newerFormat' };

  const encryptionKey = await ports.keyStore.getKey();
  // A recovery file without rows and without its key came from another phone.
  if (encryptionKey === null)
    return hasRows ? { kind: 'unreadable', reason: 'missingKey' } : { kind: 'empty' };
  const recoveryData = fileText ? await decryptRecoveryData(ports, encryptionKey, fileText) : null;
  if (recoveryData === 'newerFormat') return { kind: 'unreadable', reason: 'newerFormat' };

  const { snapshot, version, isWhole } = await readRows(
    ports,
    mode,
    encryptionKey,
    manifestText,
    recoveryData,
  );
  if (!isWhole) {
    if (fileText === undefined) return { kind: 'unreadable', reason: 'deviceError' };
    if (version === null && recoveryData === null) {
      return hasRows ? { kind: 'unreadable', reason: 'corrupted' } : { kind: 'empty' };
    }
    return {
      kind: 'recovered',
      snapshot: { ...snapshot, vault: recoverVault(snapshot.vault, recoveryData) },
    };
  }
  if (version !== FORMAT_VERSION) return { kind: 'outdated', snapshot };
  if (fileText === undefined) return { kind: 'unverified', snapshot };
  const isCurrent = recoveryData && isRecoveryDataEqual(recoveryData, selectRecoveryData(snapshot.vault));
  return { kind: isCurrent ? 'current' : 'outdated', snapshot };
}

/** Reads every segment that remains, and takes lost settings from `recoveryData`. */
async function readRows(
  ports: StoragePorts,
  mode: ReadMode,
  encryptionKey: string,
  manifestText: string | null,
  recoveryData: RecoveryData | null,
): Promise<RowContent> {
  function handleDamage(error: unknown): null {
    if (mode === 'salvage' && error instanceof CorruptedDataError) return null;
    throw error;
  }
  const manifest =
    manifestText === null ? null : await readManifest(ports, encryptionKey, manifestText).catch(handleDamage);
  const references = manifest?.references ?? [];
  const texts = manifest
    ? await Promise.all(
        references.map((reference) =>
          readSegment(ports, encryptionKey, manifest.version, reference).catch(handleDamage),
        ),
      )
    : [];
  const textByName = new Map(
    references.flatMap(({ name }, index) => (texts[index] ? [[name, texts[index]] as const] : [])),
  );

  const isWhole = manifest !== null && !texts.includes(null);
  const defaults = isWhole ? {} : { ...recoveryData };
  const { vault, segments } =
    manifest?.version === 1
      ? { vault: await migrateVersion1(ports.clock, textByName, defaults), segments: null }
      : await parseSegments(ports.clock, textByName, defaults);
  const storedSegments = references.map((reference) => ({
    reference,
    values: textByName.has(reference.name) ? (segments?.get(reference.name) ?? []) : [],
  }));
  const snapshot = { encryptionKey, manifestText, segments: storedSegments, vault };
  return { snapshot, version: manifest?.version ?? null, isWhole };
}

function isNewerFormat(manifestText: string): boolean {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), versionSchema), manifestText);
  return result.success && result.output.version > FORMAT_VERSION;
}

async function readManifest(
  { cryptoProvider }: StoragePorts,
  encryptionKey: string,
  manifestText: string,
): Promise<Manifest> {
  const { version, segments } = parseJson(manifestSchema, manifestText);
  const associatedData = buildAssociatedData(version, MANIFEST_KEY);
  const segmentListText = await decryptText(cryptoProvider, segments, encryptionKey, associatedData);
  return { version, references: parseJson(segmentListSchema, segmentListText) };
}

/** Resolves to the plaintext of the segment, or to null when one of its rows is missing. */
async function readSegment(
  { cryptoProvider, storage }: StoragePorts,
  encryptionKey: string,
  formatVersion: number,
  reference: SegmentReference,
): Promise<string | null> {
  const rows = await Promise.all(getRowKeys(reference).map((rowKey) => storage.getItem(rowKey)));
  if (rows.includes(null)) return null;
  const associatedData = buildAssociatedData(formatVersion, reference.storageKey);
  return decryptText(cryptoProvider, rows.join(''), encryptionKey, associatedData);
}
