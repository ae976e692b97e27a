import { createStore, type StoreApi } from 'zustand/vanilla';
import { dismissAuditResult, startAudit, startRerun } from '../domain/audit/audit';
import { hasNewUncheckedPassword, isJustRefreshed, listCheckBatches } from '../domain/audit/checkOrder';
import type { BreachResult, PatternResult } from '../domain/audit/checkResults';
import type { Credential } from '../domain/credential/credential';
import type { Adapters } from '../ports';
import { createBreachChecker, type BreachCheckOutcome } from '../services/breachChecker';
import { createPatternChecker } from '../services/patternChecker';
import { createProgressTracker, NO_PROGRESS, type AuditProgress } from './auditProgress';
import { createCheckResultBuffer } from './checkResultBuffer';
import type { VaultState, VaultStore } from './vaultStore';

/** Reads the device's own network state, which makes no request. */
const CONNECTION_POLL_INTERVAL_MS = 3_000;

/** Why something still lacks a result. `failed` is a failed save or an exception. */
export type StoppedPhase = 'offline' | 'serviceError' | 'cancelled' | 'failed';

/** `running` and `paused` are phases of an audit. The check of a single changed password leaves it `idle`. */
export type AuditPhase = 'idle' | 'running' | 'paused' | StoppedPhase;

interface AuditState {
  phase: AuditPhase;
  progress: AuditProgress;
  /** Checks every password again, without the cache. */
  rerunAudit(): Promise<void>;
  /** Checks whatever lacks a result, also after a cancellation. */
  retryAudit(): Promise<void>;
  /** Stops the audit's requests until `retryAudit`. Pattern checks and those of refreshed passwords continue. */
  cancelAudit(): Promise<void>;
  /** Continues a check that stopped for any reason but a cancellation. */
  resumeAudit(): void;
  dismissResult(): Promise<void>;
  /** Resolves to null when the device is offline or the request fails. Stores nothing. */
  lookUpBreachCount(password: string): Promise<number | null>;
  /** Stores nothing. Rejects when the dictionaries fail to load. */
  matchPattern(password: string): Promise<PatternResult>;
  /** Resolves to false when the save fails. */
  flushResults(): Promise<boolean>;
  /** Stops every check, and discards the unsaved results and the cache. */
  resetAudit(): void;
}

export type AuditStore = StoreApi<AuditState>;

export const isActivePhase = (phase: AuditPhase): phase is 'running' | 'paused' =>
  phase === 'running' || phase === 'paused';

const listPasswords = (credentials: readonly Credential[]): string[] => [
  ...new Set(credentials.map(({ password }) => password)),
];

/**
 * Observes `vaultStore` and checks whatever lacks a result. Each new piece of work replaces the current run.
 * Saving a result, an error included, is never new work, so neither a failed request nor a failed save loops.
 */
export function createAuditStore(
  adapters: Pick<Adapters, 'breachSource' | 'clock' | 'cryptoProvider' | 'networkMonitor'>,
  vaultStore: VaultStore,
): AuditStore {
  let controller = new AbortController();
  /** Precedes the stored status, so that Cancel also works while saves fail. */
  let isCancelled = false;
  const breachChecker = createBreachChecker(adapters);
  const patternChecker = createPatternChecker(adapters);
  const resultBuffer = createCheckResultBuffer(adapters, vaultStore, () => isCancelled);

  const isAuditUnfinished = (): boolean =>
    (vaultStore.getState().vault.audit?.status ?? 'finished') !== 'finished';

  const lacksBreachResult = ({ checks, password }: Credential): boolean =>
    checks.breachState !== 'checked' && !resultBuffer.hasBreachCount(password);

  const needsLookup = (credential: Credential): boolean =>
    lacksBreachResult(credential) && (!isCancelled || isJustRefreshed(credential));

  const needsPatternCheck = ({ checks, password }: Credential): boolean =>
    checks.patternResult === 'pending' && !resultBuffer.hasPatternResult(password);

  function showAuditPhase(phase: AuditPhase): void {
    if (isAuditUnfinished() && !isCancelled) store.setState({ phase });
  }

  async function checkBatches(signal: AbortSignal): Promise<BreachCheckOutcome | 'failed'> {
    const { plan, queue, vault } = vaultStore.getState();
    const tracker = createProgressTracker(vault.credentials, lacksBreachResult, adapters.clock);
    store.setState({ progress: tracker.getProgress() });
    let outcome: BreachCheckOutcome = 'finished';
    let hasException = false;

    function onResult(result: BreachResult): void {
      resultBuffer.addBreachResult(result);
      if (result.kind === 'error') return;
      tracker.recordResult(result.password);
      store.setState({ progress: tracker.getProgress() });
      showAuditPhase('running');
    }

    async function lookUpBatch(batch: Credential[]): Promise<void> {
      if (outcome !== 'finished') return;
      const options = { signal, onResult, onPause: () => showAuditPhase('paused') };
      outcome = await breachChecker.checkPasswords(listPasswords(batch.filter(needsLookup)), options);
      // The pattern check of a large import can take much longer.
      if (outcome === 'offline' || outcome === 'serviceError') showAuditPhase(outcome);
    }

    for (const batch of listCheckBatches(queue, plan)) {
      const patternPasswords = listPasswords(batch.filter(needsPatternCheck));
      const checks = await Promise.allSettled([
        lookUpBatch(batch),
        patternChecker.checkPasswords(patternPasswords, { signal, onResult: resultBuffer.addPatternResult }),
      ]);
      if (signal.aborted) return 'cancelled';
      hasException ||= checks.some(({ status }) => status === 'rejected');
      if (batch.length > 0) void resultBuffer.flushResults();
    }
    return hasException ? 'failed' : outcome;
  }

  function getFinalPhase(outcome: BreachCheckOutcome | 'failed'): AuditPhase {
    if (isCancelled && isAuditUnfinished()) return 'cancelled';
    if (outcome !== 'finished') return outcome;
    return vaultStore.getState().summary.breachErrorCount > 0 ? 'serviceError' : 'idle';
  }

  async function restartChecks(): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    const outcome = await checkBatches(signal);
    if (signal.aborted) return;
    const isSaved = await resultBuffer.flushResults();
    if (signal.aborted) return;
    store.setState({ phase: getFinalPhase(isSaved ? outcome : 'failed') });
    if (outcome === 'offline') restartWhenOnline(signal);
  }

  function restartWhenOnline(signal: AbortSignal): void {
    adapters.clock.startTimer(async () => {
      const isOnline = await adapters.networkMonitor.isOnline();
      if (signal.aborted) return;
      if (isOnline) void restartChecks();
      else restartWhenOnline(signal);
    }, CONNECTION_POLL_INTERVAL_MS);
  }

  function handleVaultChange({ loadState, vault }: VaultState, previous: VaultState): void {
    const { audit, credentials } = vault;
    const isNewAudit = audit !== null && audit.id !== previous.vault.audit?.id;
    if (isNewAudit) {
      isCancelled = audit.status === 'cancelled';
      if (isAuditUnfinished()) store.setState({ phase: isCancelled ? 'cancelled' : 'running' });
    }
    const hasOtherWork =
      credentials !== previous.vault.credentials &&
      (credentials.length < previous.vault.credentials.length ||
        hasNewUncheckedPassword(credentials, previous.vault.credentials));
    if (loadState === 'loaded' && (isNewAudit || hasOtherWork)) void restartChecks();
  }

  const store = createStore<AuditState>((set, get) => ({
    phase: 'idle',
    progress: NO_PROGRESS,

    async rerunAudit() {
      await vaultStore.getState().updateVault((vault, context) => {
        resultBuffer.discardResults();
        breachChecker.clearCache();
        return startRerun(vault, context);
      });
    },

    async retryAudit() {
      await vaultStore.getState().updateVault(startAudit);
    },

    async cancelAudit() {
      if (!isAuditUnfinished()) return;
      isCancelled = true;
      set({ phase: 'cancelled' });
      void restartChecks();
      await resultBuffer.flushResults();
    },

    resumeAudit() {
      if (get().phase !== 'idle' && !isActivePhase(get().phase)) void restartChecks();
    },

    async dismissResult() {
      await vaultStore.getState().updateVault(dismissAuditResult);
    },

    lookUpBreachCount: (password) => breachChecker.lookUpCount(password, controller.signal).catch(() => null),
    matchPattern: patternChecker.matchPattern,
    flushResults: resultBuffer.flushResults,

    resetAudit() {
      controller.abort();
      controller = new AbortController();
      isCancelled = false;
      resultBuffer.discardResults();
      breachChecker.clearCache();
      set({ phase: 'idle', progress: NO_PROGRESS });
    },
  }));

  vaultStore.subscribe(handleVaultChange);
  return store;
}
