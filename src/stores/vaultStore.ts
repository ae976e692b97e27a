import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ChangeContext } from '../domain/changeContext';
import { buildQueue, type QueueItem } from '../domain/queue/buildQueue';
import { reopenNewlyAtRisk } from '../domain/queue/reopenCredentials';
import { summarizeQueue, type QueueSummary } from '../domain/queue/summarizeQueue';
import { EMPTY_VAULT, type Vault } from '../domain/vault/vault';
import { dissolveDivergedGroups, type UndoableChange, type VaultChange } from '../domain/vault/vaultChanges';
import type { Adapters } from '../ports';
import { createVaultRepository, type UnreadableReason } from '../services/storage/vaultRepository';
import { createChangeContext } from './createChangeContext';
import type { NoticeStore } from './noticeStore';

export type { UnreadableReason };

interface VaultSnapshot {
  vault: Vault;
  queue: QueueItem[];
  summary: QueueSummary;
}

interface SaveOptions {
  /** The caller reports a failure itself, or the failure does not concern the user. */
  isSilent?: boolean;
  /** An undo restores earlier risks; they are not new, so no done entry reopens. */
  isUndo?: boolean;
}

export interface VaultState extends VaultSnapshot {
  loadState: 'loading' | 'loaded' | UnreadableReason;
  loadVault(): Promise<void>;
  /**
   * Applies `change` after all earlier changes, and publishes the result only once it is stored.
   * Resolves to false, with the previous state intact, when the save fails.
   */
  updateVault(
    change: (vault: Vault, context: ChangeContext) => Vault,
    options?: SaveOptions,
  ): Promise<boolean>;
  /**
   * As `updateVault`, then shows `notice` with Undo unless `change` returned the same vault.
   * Calls `onUndone` once the undo is stored.
   */
  updateVaultWithUndo(
    change: (vault: Vault, context: ChangeContext) => UndoableChange,
    notice: { message: string; resumedCredentialId?: string },
    onUndone?: () => void,
  ): Promise<boolean>;
  /**
   * Runs `task` with saves suspended. Every update that ends meanwhile resolves to false, including one that
   * was already being stored, so that its caller does not go on to copy, check or offer Undo.
   */
  suspendSaves<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Deletes the stored data and its key. Resolves to false when any of it may remain. */
  eraseVault(): Promise<boolean>;
}

export type VaultStore = StoreApi<VaultState>;

function buildSnapshot(vault: Vault, previousQueue: QueueItem[] = []): VaultSnapshot {
  const queue = buildQueue(vault.credentials, previousQueue);
  return { vault, queue, summary: summarizeQueue(queue) };
}

function buildNextSnapshot(previous: VaultSnapshot, vault: Vault, isUndo: boolean): VaultSnapshot {
  if (vault.credentials === previous.vault.credentials) {
    return { vault, queue: previous.queue, summary: previous.summary };
  }
  const next = buildSnapshot(vault, previous.queue);
  if (isUndo) return next;
  const credentials = reopenNewlyAtRisk(vault.credentials, previous.queue, next.queue);
  return credentials === vault.credentials ? next : buildSnapshot({ ...vault, credentials }, next.queue);
}

/** The only writer of stored data. What it publishes is always what a restart would load. */
export function createVaultStore(
  adapters: Pick<Adapters, 'clock' | 'cryptoProvider' | 'keyStore' | 'storage'>,
  noticeStore: NoticeStore,
): VaultStore {
  const { showNotice, showWarning } = noticeStore.getState();
  const repository = createVaultRepository(adapters);
  const runSerially = pLimit(1);
  let suspensionCount = 0;

  return createStore<VaultState>((set, get) => {
    async function readStoredVault(): Promise<void> {
      const result = await repository.loadVault();
      if (result.kind === 'loaded') set({ loadState: 'loaded', ...buildSnapshot(result.vault) });
      else set({ loadState: result.reason, ...buildSnapshot(EMPTY_VAULT) });
    }

    return {
      loadState: 'loading',
      ...buildSnapshot(EMPTY_VAULT),

      loadVault: () => runSerially(readStoredVault),

      updateVault: (change, { isSilent = false, isUndo = false } = {}) =>
        runSerially(async () => {
          const previous = get();
          if (previous.loadState !== 'loaded' || suspensionCount > 0) return false;
          const vault = change(previous.vault, createChangeContext(adapters));
          if (vault === previous.vault) return true;

          const next = buildNextSnapshot(previous, vault, isUndo);
          const isSaved = (await repository.saveVault(next.vault)) === 'saved';
          if (isSaved) set(next);
          else if (!isSilent) {
            showWarning('saveFailed');
          }
          return isSaved && suspensionCount === 0;
        }),

      async updateVaultWithUndo(change, notice, onUndone) {
        const { updateVault } = get();
        let undoChange: VaultChange = (vault) => vault;
        let hasChanged = false;
        const isSaved = await updateVault((vault, context) => {
          const result = change(vault, context);
          undoChange = (laterVault) => dissolveDivergedGroups(result.undo(laterVault));
          hasChanged = result.vault !== vault;
          return result.vault;
        });
        // A repeated tap changes nothing, and must not replace the Undo of the first one.
        if (!isSaved || !hasChanged) return isSaved;

        async function undo(): Promise<boolean> {
          const isUndone = await updateVault(undoChange, { isUndo: true, isSilent: true });
          if (isUndone) onUndone?.();
          return isUndone;
        }
        showNotice({ message: notice.message, kind: 'undoable', undo });
        return true;
      },

      async suspendSaves(task) {
        suspensionCount += 1;
        try {
          return await task();
        } finally {
          suspensionCount -= 1;
        }
      },

      eraseVault: () =>
        runSerially(async () => {
          const isErased = (await repository.eraseVault()) === 'erased';
          await readStoredVault();
          return isErased;
        }),
    };
  });
}
