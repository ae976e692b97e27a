import { EMPTY_VAULT, type Vault } from '../../domain/vault/vault';
import { readVault, type ReadMode, type UnreadableReason } from './readVault';
import {
  ERASE_MARKER,
  isRecoveryDataIdentical,
  type RecoveryData,
  selectRecoveryData,
  writeRecoveryData,
} from './recoveryData';
import type { Snapshot, StoragePorts } from './storedFormat';
import {
  clearStorage,
  initializeStorage,
  reconcileStorage,
  writeManifest,
  writeSegments,
} from './writeVault';

export type { ReadMode, StoragePorts, UnreadableReason };

type LoadResult = { kind: 'loaded'; vault: Vault } | { kind: 'unreadable'; reason: UnreadableReason };

/** The caller serializes all calls. */
export interface VaultRepository {
  /**
   * Never rejects. A storage with no data loads as `EMPTY_VAULT`, and one with lost rows has `dataLoss` set.
   * Writes only to finish an erase, and to update the format or the recovery file of data that it read whole.
   */
  loadVault(mode?: ReadMode): Promise<LoadResult>;
  /**
   * Atomic. Detects changes by object identity, so the caller must not mutate a loaded or saved vault.
   * Rejects unless a `loaded` result or an erase came first, so unreadable data is never overwritten.
   */
  saveVault(vault: Vault): Promise<'saved' | 'failed'>;
  /** After `failed` the key may be gone, so every save fails and every load tries to finish the erase. */
  eraseVault(): Promise<'erased' | 'failed'>;
}

export function createVaultRepository(ports: StoragePorts): VaultRepository {
  let status: 'closed' | 'open' | 'partlyErased' = 'closed';
  /** Null while the storage holds no data. */
  let snapshot: Snapshot | null = null;
  /** What the recovery file holds. Null when that is unknown. */
  let storedRecoveryData: RecoveryData | null = null;
  /** False while the storage or the recovery file may hold part of a failed or interrupted save. */
  let isReconciled = false;
  /** On iOS, a row whose read failed is reported as missing until the process ends. */
  let hasReadFailed = false;

  async function updateRecoveryFile({ encryptionKey, vault }: Omit<Snapshot, 'manifestText'>): Promise<void> {
    const recoveryData = selectRecoveryData(vault);
    if (storedRecoveryData && isRecoveryDataIdentical(storedRecoveryData, recoveryData)) return;
    storedRecoveryData = null;
    await writeRecoveryData(ports, encryptionKey, recoveryData);
    storedRecoveryData = recoveryData;
  }

  /** A failure here does not fail the save: the snapshot's rows are intact, and the next save retries. */
  async function cleanUpStorage(): Promise<void> {
    const committed = snapshot;
    if (committed === null) return;
    const areRowsReconciled = await attemptOperation(() => reconcileStorage(ports, committed));
    isReconciled = (await attemptOperation(() => updateRecoveryFile(committed))) && areRowsReconciled;
  }

  async function saveVault(vault: Vault): Promise<'saved' | 'failed'> {
    if (status === 'closed') throw new Error('saveVault requires a loaded or erased vault');
    if (status === 'partlyErased') return 'failed';
    // Orphaned rows count against Android's size limit, so they are removed before new rows are written.
    if (!isReconciled) await cleanUpStorage();
    const isSaved = await attemptOperation(async () => {
      snapshot ??= await initializeStorage(ports);
      const segments = await writeSegments(ports, snapshot, vault);
      const content = { encryptionKey: snapshot.encryptionKey, segments, vault };
      // Before the commit, so that the file never lacks a stored password and never has a deleted one.
      await updateRecoveryFile(content);
      snapshot = await writeManifest(ports, content);
    });
    await cleanUpStorage();
    return isSaved ? 'saved' : 'failed';
  }

  async function eraseVault(): Promise<'erased' | 'failed'> {
    snapshot = null;
    storedRecoveryData = null;
    // The marker lets the next launch finish the erase. A disk too full for it must not prevent the erase.
    await attemptOperation(() => ports.recoveryFile.writeText(ERASE_MARKER));
    const isErased = await attemptOperation(() => clearStorage(ports));
    status = isErased ? 'open' : 'partlyErased';
    return isErased ? 'erased' : 'failed';
  }

  async function finishErase(): Promise<LoadResult> {
    return (await eraseVault()) === 'erased'
      ? { kind: 'loaded', vault: EMPTY_VAULT }
      : { kind: 'unreadable', reason: 'unfinishedErase' };
  }

  async function loadVault(mode: ReadMode = 'strict'): Promise<LoadResult> {
    if (status === 'partlyErased') return finishErase();
    status = 'closed';
    const result = await readVault(ports, mode);
    if (result.kind === 'unreadable') {
      hasReadFailed ||= result.reason === 'deviceError';
      return result.reason === 'unfinishedErase' ? finishErase() : result;
    }
    if (result.kind === 'recovered' && hasReadFailed) return { kind: 'unreadable', reason: 'deviceError' };

    status = 'open';
    isReconciled = false;
    snapshot = result.kind === 'empty' ? null : result.snapshot;
    const vault = snapshot?.vault ?? EMPTY_VAULT;
    storedRecoveryData = result.kind === 'current' ? selectRecoveryData(vault) : null;
    // When this save fails, as with a full disk, the data still opens and the next save does its work.
    if (result.kind === 'outdated') await saveVault(vault);
    return { kind: 'loaded', vault };
  }

  return { loadVault, saveVault, eraseVault };
}

/** Resolves to true when `operation` resolves and to false when it rejects. */
async function attemptOperation(operation: () => Promise<void>): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch {
    return false;
  }
}
