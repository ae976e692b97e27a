import type { Vault } from '../../domain/vault/vault';
import type { Adapters } from '../../ports';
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
  type StoredSegment,
} from './storedFormat';

type Ports = Pick<Adapters, 'cryptoProvider' | 'keyStore' | 'storage'>;

/**
 * Prepares a storage that holds no data: obtains the key and stores a manifest with no segment, so that an
 * interrupted first save reopens as empty. On iOS a key can outlive an uninstall; it is reused.
 */
export async function initializeStorage(ports: Ports): Promise<Snapshot> {
  let encryptionKey = await ports.keyStore.getKey();
  if (encryptionKey === null) {
    encryptionKey = await ports.cryptoProvider.generateKey();
    await ports.keyStore.setKey(encryptionKey);
  }
  return writeManifest(ports, encryptionKey, []);
}

/**
 * Writes the segments of `vault` that differ from `snapshot` under new keys, then commits them with one
 * atomic write of the manifest. Leaves every row of `snapshot` intact. Rejects on failure.
 */
export async function writeVault(ports: Ports, snapshot: Snapshot, vault: Vault): Promise<Snapshot> {
  const segments = splitVault(vault);
  const unchangedSegments = new Map(
    snapshot.segments
      .filter(({ reference, values }) => areValuesIdentical(values, segments.get(reference.name)))
      .map((segment) => [segment.reference.name, segment]),
  );

  // One segment at a time bounds the memory that a large import needs, and the time that it blocks the thread.
  const storedSegments: StoredSegment[] = [];
  for (const [name, values] of segments) {
    storedSegments.push(
      unchangedSegments.get(name) ?? (await writeSegment(ports, snapshot.encryptionKey, name, values)),
    );
  }
  return writeManifest(ports, snapshot.encryptionKey, storedSegments);
}

/**
 * Makes the storage hold exactly `snapshot`. A manifest write that rejected may still have been applied, so
 * the manifest is restored before any row is removed. Rejects on failure.
 */
export async function reconcileStorage({ storage }: Ports, snapshot: Snapshot): Promise<void> {
  if ((await storage.getItem(MANIFEST_KEY)) !== snapshot.manifestText) {
    await storage.setItem(MANIFEST_KEY, snapshot.manifestText);
  }
  const referencedKeys = snapshot.segments.flatMap(({ reference }) => getRowKeys(reference));
  await removeKeysExcept(storage, new Set([MANIFEST_KEY, ...referencedKeys]));
}

/** Deletes the key first, which makes every row useless even if its removal is interrupted. */
export async function clearStorage({ keyStore, storage }: Ports): Promise<void> {
  await keyStore.deleteKey();
  await removeKeysExcept(storage, new Set());
}

function areValuesIdentical(stored: readonly unknown[], current: readonly unknown[] | undefined): boolean {
  return stored.length === current?.length && stored.every((value, index) => value === current[index]);
}

async function writeSegment(
  { cryptoProvider, storage }: Ports,
  encryptionKey: string,
  name: string,
  values: readonly unknown[],
): Promise<StoredSegment> {
  const storageKey = buildSegmentKey(cryptoProvider.createId());
  const ciphertext = await cryptoProvider.encrypt(
    JSON.stringify(values),
    encryptionKey,
    buildAssociatedData(storageKey),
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

async function writeManifest(
  { cryptoProvider, storage }: Ports,
  encryptionKey: string,
  segments: readonly StoredSegment[],
): Promise<Snapshot> {
  const segmentListText = JSON.stringify(segments.map(({ reference }) => reference));
  const ciphertext = await cryptoProvider.encrypt(
    segmentListText,
    encryptionKey,
    buildAssociatedData(MANIFEST_KEY),
  );
  const manifestText = JSON.stringify({ version: FORMAT_VERSION, segments: ciphertext });
  await storage.setItem(MANIFEST_KEY, manifestText);
  return { encryptionKey, manifestText, segments };
}

async function removeKeysExcept(storage: Ports['storage'], retainedKeys: ReadonlySet<string>): Promise<void> {
  const removedKeys = (await storage.getAllKeys()).filter((key) => isVaultKey(key) && !retainedKeys.has(key));
  if (removedKeys.length > 0) await storage.removeItems(removedKeys);
}
