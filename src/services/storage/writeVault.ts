import { EMPTY_VAULT, type Vault } from '../../domain/vault/vault';
import { splitVault } from './segments';
import {
  buildAssociatedData,
  buildSegmentKey,
  FORMAT_VERSION,
  getRowKeys,
  isVaultKey,
  MANIFEST_KEY,
  MAX_ROW_LENGTH,
  type Snapshot,
  type StoragePorts,
  type StoredSegment,
} from './storedFormat';

/**
 * iOS stores a value above 1,024 characters in a file of its own. When a shorter value replaces it, the file is
 * deleted before the new value is written, so the manifest is padded to stay above that length.
 */
const MIN_MANIFEST_LENGTH = 1025;

/**
 * Prepares a storage that holds no data: obtains the key and stores a manifest with no segment, so that an
 * interrupted first save reopens as empty. On iOS a key can outlive an uninstall; it is reused.
 */
export async function initializeStorage(ports: StoragePorts): Promise<Snapshot> {
  let encryptionKey = await ports.keyStore.getKey();
  if (encryptionKey === null) {
    encryptionKey = await ports.cryptoProvider.generateKey();
    await ports.keyStore.setKey(encryptionKey);
  }
  return writeManifest(ports, { encryptionKey, segments: [], vault: EMPTY_VAULT });
}

/**
 * Writes the segments of `vault` that differ from `snapshot` under new keys, and returns all segments of `vault`.
 * Leaves the manifest and every row of `snapshot` intact. Rejects on failure.
 */
export async function writeSegments(
  ports: StoragePorts,
  snapshot: Snapshot,
  vault: Vault,
): Promise<StoredSegment[]> {
  const segments = splitVault(vault);
  // Android replaces a database that it fails to open with an empty one, also while the app runs.
  const existingKeys = new Set(await ports.storage.getAllKeys());
  const unchangedSegments = new Map(
    snapshot.segments
      .filter(({ reference, values }) => areValuesIdentical(values, segments.get(reference.name)))
      .filter(({ reference }) => getRowKeys(reference).every((rowKey) => existingKeys.has(rowKey)))
      .map((segment) => [segment.reference.name, segment]),
  );

  // One segment at a time bounds the memory that a large import needs, and the time that it blocks the thread.
  const storedSegments: StoredSegment[] = [];
  for (const [name, values] of segments) {
    storedSegments.push(
      unchangedSegments.get(name) ?? (await writeSegment(ports, snapshot.encryptionKey, name, values)),
    );
  }
  return storedSegments;
}

/** Commits `content.segments` with one atomic write. Rejects on failure. */
export async function writeManifest(
  { cryptoProvider, storage }: StoragePorts,
  content: Omit<Snapshot, 'manifestText'>,
): Promise<Snapshot> {
  const ciphertext = await cryptoProvider.encrypt(
    JSON.stringify(content.segments.map(({ reference }) => reference)),
    content.encryptionKey,
    buildAssociatedData(FORMAT_VERSION, MANIFEST_KEY),
  );
  const manifestText = JSON.stringify({ version: FORMAT_VERSION, segments: ciphertext });
  await storage.setItem(MANIFEST_KEY, manifestText.padEnd(MIN_MANIFEST_LENGTH));
  return { ...content, manifestText };
}

/**
 * Makes the storage hold exactly `snapshot`. A manifest write that rejected may still have been applied, so
 * the manifest is restored before any row is removed. Rejects on failure.
 */
export async function reconcileStorage(
  { storage }: StoragePorts,
  { manifestText, segments }: Snapshot,
): Promise<void> {
  if (manifestText === null) {
    await storage.removeItems([MANIFEST_KEY]);
  } else if ((await storage.getItem(MANIFEST_KEY))?.trimEnd() !== manifestText) {
    await storage.setItem(MANIFEST_KEY, manifestText.padEnd(MIN_MANIFEST_LENGTH));
  }
  const referencedKeys = segments.flatMap(({ reference }) => getRowKeys(reference));
  await removeKeysExcept(storage, new Set([MANIFEST_KEY, ...referencedKeys]));
}

/** Deletes the key first, which makes every row useless, and the recovery file with its marker last. */
export async function clearStorage({ keyStore, recoveryFile, storage }: StoragePorts): Promise<void> {
  try {
    await keyStore.deleteKey();
  } finally {
    await removeKeysExcept(storage, new Set());
  }
  await recoveryFile.deleteFile();
}

function areValuesIdentical(stored: readonly unknown[], current: readonly unknown[] | undefined): boolean {
  return stored.length === current?.length && stored.every((value, index) => value === current[index]);
}

async function writeSegment(
  { cryptoProvider, storage }: StoragePorts,
  encryptionKey: string,
  name: string,
  values: readonly unknown[],
): Promise<StoredSegment> {
  const storageKey = buildSegmentKey(cryptoProvider.createId());
  const ciphertext = await cryptoProvider.encrypt(
    JSON.stringify(values),
    encryptionKey,
    buildAssociatedData(FORMAT_VERSION, storageKey),
  );
  const reference = { name, storageKey, rowCount: Math.ceil(ciphertext.length / MAX_ROW_LENGTH) };
  await storage.setItems(
    getRowKeys(reference).map((rowKey, rowIndex) => [
      rowKey,
      ciphertext.slice(rowIndex * MAX_ROW_LENGTH, (rowIndex + 1) * MAX_ROW_LENGTH),
    ]),
  );
  return { reference, values };
}

async function removeKeysExcept(
  storage: StoragePorts['storage'],
  retainedKeys: ReadonlySet<string>,
): Promise<void> {
  const removedKeys = (await storage.getAllKeys()).filter((key) => isVaultKey(key) && !retainedKeys.has(key));
  if (removedKeys.length > 0) await storage.removeItems(removedKeys);
}
