import type { Vault } from '../../domain/vault/vault';
import type { Adapters } from '../../ports';
import { readVault, type UnreadableReason } from './readVault';
import type { Snapshot } from './storedFormat';
import { clearStorage, initializeStorage, reconcileStorage, writeVault } from './writeVault';

export type { UnreadableReason };

/** The caller serializes all calls. */
export interface VaultRepository {
  /** Never writes and never rejects. A storage with no data loads as `EMPTY_VAULT`. */
  loadVault(): Promise<{ kind: 'loaded'; vault: Vault } | { kind: 'unreadable'; reason: UnreadableReason }>;
  /**
   * Atomic. Detects changes by object identity, so the caller must not mutate a loaded or saved vault.
   * Rejects unless a `loaded` result or an erase came first, so unreadable data is never overwritten.
   */
  saveVault(vault: Vault): Promise<'saved' | 'failed'>;
  /** After `failed` the key may be gone, so every save fails until a load or an erase succeeds. */
  eraseVault(): Promise<'erased' | 'failed'>;
}

export function createVaultRepository(
  ports: Pick<Adapters, 'cryptoProvider' | 'keyStore' | 'storage'>,
): VaultRepository {
  let status: 'closed' | 'open' | 'partlyErased' = 'closed';
  /** Null while the storage holds no data. */
  let snapshot: Snapshot | null = null;
  /** False while the storage may hold the manifest or the rows of a failed or interrupted save. */
  let isReconciled = false;

  /** A failure here does not fail the save: the snapshot's rows are intact, and the next save retries. */
  async function cleanUpStorage(): Promise<void> {
    const committed = snapshot;
    if (committed !== null) isReconciled = await attemptOperation(() => reconcileStorage(ports, committed));
  }

  return {
    async loadVault() {
      const result = await readVault(ports);
      if (result.kind === 'unreadable') {
        status = 'closed';
        snapshot = null;
        return result;
      }
      status = 'open';
      snapshot = result.snapshot;
      isReconciled = false;
      return { kind: 'loaded', vault: result.vault };
    },

    async saveVault(vault) {
      if (status === 'closed') throw new Error('saveVault requires a loaded or erased vault');
      if (status === 'partlyErased') return 'failed';
      // Orphaned rows count against Android's size limit, so they are removed before new rows are written.
      if (!isReconciled) await cleanUpStorage();
      const isSaved = await attemptOperation(async () => {
        snapshot ??= await initializeStorage(ports);
        snapshot = await writeVault(ports, snapshot, vault);
      });
      await cleanUpStorage();
      return isSaved ? 'saved' : 'failed';
    },

    async eraseVault() {
      snapshot = null;
      const isErased = await attemptOperation(() => clearStorage(ports));
      status = isErased ? 'open' : 'partlyErased';
      return isErased ? 'erased' : 'failed';
    },
  };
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
