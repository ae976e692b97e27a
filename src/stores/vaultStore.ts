import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Credential } from '../domain/credential/credential';
import { buildPlan, type Plan } from '../domain/plan/buildPlan';
import { analyzeCredential } from '../domain/queue/analyzeCredential';
import { buildQueue, type QueueItem } from '../domain/queue/buildQueue';
import { summarizeQueue, type QueueSummary } from '../domain/queue/summarizeQueue';
import { revertChange } from '../domain/vault/revertChange';
import { EMPTY_VAULT, type ChangeContext, type Vault, type VaultChange } from '../domain/vault/vault';
import type { Adapters } from '../ports';
import {
  createVaultRepository,
  type ReadMode,
  type StoragePorts,
  type UnreadableReason,
} from '../services/storage/vaultRepository';
import { mapInTimeSlices } from '../services/timeSlices';
import type { NoticeStore, Undo } from './noticeStore';

export type { ReadMode, UnreadableReason };

interface DerivedState {
  queue: QueueItem[];
  summary: QueueSummary;
  plan: Plan;
}

interface SaveOptions {
  /** The caller reports a failure itself, or the failure does not concern the user. */
  isSilent?: boolean;
}

export type ChangeResult = { kind: 'saved'; undo: Undo } | { kind: 'unchanged' } | { kind: 'failed' };

export interface VaultState extends DerivedState {
  vault: Vault;
  loadState: 'loading' | 'loaded' | UnreadableReason;
  loadVault(mode?: ReadMode): Promise<void>;
  /**
   * Applies `change` after all earlier changes, and publishes the result only once it is stored.
   * Resolves to false, with the previous state intact, when the save fails.
   */
  updateVault(change: VaultChange, options?: SaveOptions): Promise<boolean>;
  /** As `updateVault`, with the means to revert what `change` does to the credentials and the events. */
  updateVaultWithUndo(change: VaultChange, options?: SaveOptions): Promise<ChangeResult>;
  /**
   * Runs `task` with saves suspended. Every update that ends meanwhile resolves to false, including one that
   * was already being stored, so that its caller does not go on to copy, check or offer Undo.
   */
  suspendSaves<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Deletes the stored data and its key. Resolves to false when any of it may remain. */
  eraseVault(): Promise<boolean>;
}

export type VaultStore = StoreApi<VaultState>;

/** Returns the context of a change that is made at the current time. */
export function createChangeContext({
  clock,
  cryptoProvider,
}: Pick<Adapters, 'clock' | 'cryptoProvider'>): ChangeContext {
  return { now: new Date(clock.getTime()).toISOString(), createId: cryptoProvider.createId };
}

function deriveState(credentials: readonly Credential[]): DerivedState {
  const queue = buildQueue(credentials);
  return { queue, summary: summarizeQueue(queue), plan: buildPlan(queue) };
}

/** The only writer of stored data. What it publishes is always what a restart would load. */
export function createVaultStore(adapters: StoragePorts, noticeStore: NoticeStore): VaultStore {
  const repository = createVaultRepository(adapters);
  const runSerially = pLimit(1);
  let suspensionCount = 0;
  let eraseCount = 0;

  return createStore<VaultState>((set, get) => {
    async function publishVault(vault: Vault, loadState: VaultState['loadState'] = 'loaded'): Promise<void> {
      const previousCredentials = get().vault.credentials;
      if (vault.credentials === previousCredentials) return set({ vault, loadState });
      // `buildQueue` would analyze these in one task. `analyzeCredential` retains its results.
      const changedCredentials = vault.credentials.filter(
        (credential, index) => credential !== previousCredentials[index],
      );
      await mapInTimeSlices(adapters.clock, changedCredentials, analyzeCredential);
      set({ vault, loadState, ...deriveState(vault.credentials) });
    }

    return {
      vault: EMPTY_VAULT,
      loadState: 'loading',
      ...deriveState([]),

      loadVault: (mode) =>
        runSerially(async () => {
          const result = await repository.loadVault(mode);
          if (result.kind === 'loaded') await publishVault(result.vault);
          else await publishVault(EMPTY_VAULT, result.reason);
        }),

      updateVault: (change, { isSilent = false } = {}) =>
        runSerially(async () => {
          if (get().loadState !== 'loaded' || suspensionCount > 0) return false;
          const vault = change(get().vault, createChangeContext(adapters));
          if (vault === get().vault) return true;

          const isSaved = (await repository.saveVault(vault)) === 'saved';
          if (isSaved) await publishVault(vault);
          else if (!isSilent) noticeStore.getState().showWarning('saveFailed');
          return isSaved && suspensionCount === 0;
        }),

      async updateVaultWithUndo(change, options) {
        let vaultBefore = EMPTY_VAULT;
        let vaultAfter = EMPTY_VAULT;
        const isSaved = await get().updateVault((vault, context) => {
          vaultBefore = vault;
          vaultAfter = change(vault, context);
          return vaultAfter;
        }, options);
        if (!isSaved) return { kind: 'failed' };
        if (vaultAfter === vaultBefore) return { kind: 'unchanged' };

        // An undo must not bring back what an erase has deleted since.
        const eraseCountAtChange = eraseCount;
        const revert: VaultChange = (vault, { now }) =>
          eraseCount === eraseCountAtChange ? revertChange(vaultBefore, vaultAfter, vault, now) : vault;
        return { kind: 'saved', undo: () => get().updateVault(revert, { isSilent: true }) };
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
          eraseCount += 1;
          const isErased = (await repository.eraseVault()) === 'erased';
          await publishVault(EMPTY_VAULT, isErased ? 'loaded' : 'unfinishedErase');
          return isErased;
        }),
    };
  });
}
