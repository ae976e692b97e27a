import { createStore, type StoreApi } from 'zustand/vanilla';
import { dismissAuditResult, startAudit, startRerun } from '../domain/audit/audit';
import {
  hasNewUncheckedPassword,
  isJustRefreshed,
  orderUncheckedCredentials,
} from '../domain/audit/checkOrder';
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

/** `running` and `paused` are phases of an audit. The check of a changed password runs during `idle`. */
export type AuditPhase = 'idle' | 'running' | 'paused' | StoppedPhase;

type RunOutcome = BreachCheckOutcome | 'failed';

interface AuditState {
  phase: AuditPhase;
  progress: AuditProgress;
  /** Checks every password again, without the cache. */
  rerunAudit(): Promise<void>;
  /** Checks whatever lacks a result, also after a cancellation. */
  retryAudit(): Promise<void>;
  /** Stops the audit's requests until `retryAudit`. Pattern checks and those of refreshed passwords continue. */
  cancelAudit(): void;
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

  const isAuditCancelled = (): boolean => isCancelled && isAuditUnfinished();

  const lacksBreachResult = ({ checks, password }: Credential): boolean =>
    checks.breachState !== 'checked' && !resultBuffer.hasBreachCount(password);

  function showAuditPhase(phase: AuditPhase): void {
    if (isAuditUnfinished() && !isCancelled) store.setState({ phase });
  }

  /** Runs both checks side by side, and saves the results of the urgent credentials as soon as it has them. */
  async function runChecks(signal: AbortSignal): Promise<RunOutcome> {
    const { plan, queue, vault } = vaultStore.getState();
    const { urgent, remaining } = orderUncheckedCredentials(queue, plan);
    const tracker = createProgressTracker(vault.credentials, lacksBreachResult, adapters.clock);
    store.setState({ progress: tracker.getProgress() });

    function onResult(result: BreachResult): void {
      resultBuffer.addBreachResult(result);
      if (result.kind === 'error') return;
      tracker.recordResult(result.password);
      store.setState({ progress: tracker.getProgress() });
      showAuditPhase('running');
    }

    function checkBreaches(credentials: Credential[]): Promise<BreachCheckOutcome> {
      const allowed = isAuditCancelled() ? credentials.filter(isJustRefreshed) : credentials;
      const options = { signal, onResult, onPause: () => showAuditPhase('paused') };
      return breachChecker.checkPasswords(listPasswords(allowed.filter(lacksBreachResult)), options);
    }

    function checkPatterns(credentials: Credential[]): Promise<void> {
      const pending = credentials.filter(
        ({ checks, password }) =>
          checks.patternResult === 'pending' && !resultBuffer.hasPatternResult(password),
      );
      return patternChecker.checkPasswords(listPasswords(pending), {
        signal,
        onResult: resultBuffer.addPatternResult,
      });
    }

    const urgentBreaches = checkBreaches(urgent);
    const urgentPatterns = checkPatterns(urgent);
    void Promise.allSettled([urgentBreaches, urgentPatterns]).then(resultBuffer.flushResults);
    const [breachCheck, patternCheck] = await Promise.allSettled([
      urgentBreaches.then(async (urgentOutcome) => {
        const outcome = urgentOutcome === 'finished' ? await checkBreaches(remaining) : urgentOutcome;
        // The pattern check of a large import can take much longer.
        if (outcome === 'offline' || outcome === 'serviceError') showAuditPhase(outcome);
        return outcome;
      }),
      urgentPatterns.then(() => checkPatterns(remaining)),
    ]);
    return breachCheck.status === 'fulfilled' && patternCheck.status === 'fulfilled'
      ? breachCheck.value
      : 'failed';
  }

  function getFinalPhase(outcome: RunOutcome): AuditPhase {
    if (isAuditCancelled()) return 'cancelled';
    if (outcome !== 'finished') return outcome;
    return vaultStore.getState().summary.breachErrorCount > 0 ? 'serviceError' : 'idle';
  }

  async function restartChecks(): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    const outcome = await runChecks(signal);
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
      const previousPhase = get().phase;
      // Set before the save, so that the caller can open the audit screen at once.
      set({ phase: 'running', progress: { ...NO_PROGRESS, totalCount: vaultStore.getState().queue.length } });
      const isSaved = await vaultStore.getState().updateVault((vault, context) => {
        resultBuffer.discardResults();
        breachChecker.clearCache();
        return startRerun(vault, context);
      });
      if (!isSaved) set({ phase: previousPhase });
    },

    async retryAudit() {
      await vaultStore.getState().updateVault(startAudit);
    },

    cancelAudit() {
      if (!isAuditUnfinished()) return;
      isCancelled = true;
      set({ phase: 'cancelled' });
      void restartChecks();
      void resultBuffer.flushResults();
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
      // The audit outlives an erase that failed.
      set({ phase: isAuditUnfinished() ? 'failed' : 'idle', progress: NO_PROGRESS });
    },
  }));

  vaultStore.subscribe(handleVaultChange);
  return store;
}
