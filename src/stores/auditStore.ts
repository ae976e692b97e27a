import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BreachResult } from '../domain/audit/checkResults';
import { isChecked, type Credential } from '../domain/credential/credential';
import type { Adapters } from '../ports';
import { createBreachChecker, type BreachCheckOutcome } from '../services/breachChecker';
import { createPatternChecker } from '../services/patternChecker';
import { createProgressTracker, NO_PROGRESS, type AuditProgress } from './auditProgress';
import { createCheckResultBuffer } from './checkResultBuffer';
import type { NoticeStore } from './noticeStore';
import type { VaultStore } from './vaultStore';

/** `idle` also follows an audit in which a check threw or the last save failed. Both show a notice. */
export type AuditPhase = 'idle' | 'running' | BreachCheckOutcome;

/** No action rejects when a check throws: the entries stay unchecked, and a notice says so. */
interface AuditState {
  phase: AuditPhase;
  progress: AuditProgress;
  /** The number of `checkPassword` calls in flight. */
  singleCheckCount: number;
  /**
   * `all` checks every entry without the cache. `unchecked` checks the unchecked entries and those that the
   * last `all` did not reach. Replaces a running audit.
   */
  runAudit(scope: 'unchecked' | 'all'): Promise<void>;
  /** Stops the breach check and retains its results so far. The local pattern check continues. */
  cancelAudit(): void;
  /** Checks one changed password beside any running audit, and saves both results together. */
  checkPassword(password: string): Promise<void>;
  /** As `checkPassword`, unless the entry is checked or deleted. An undo can restore an unchecked entry. */
  checkCredential(credentialId: string): Promise<void>;
  /** Runs the pattern check on the entries that lack it. Makes no request. Resolves to false when it threw. */
  checkPendingPatterns(): Promise<boolean>;
  /** Resolves to false when the save fails. */
  flushResults(): Promise<boolean>;
  /** Stops every check and discards unsaved results and the cache. */
  resetAudit(): void;
}

export type AuditStore = StoreApi<AuditState>;

/** `isComplete` is true when every entry has both results stored. */
function getFinalPhase(outcome: BreachCheckOutcome | 'exception', isComplete: boolean): AuditPhase {
  if (outcome === 'exception') return 'idle';
  return outcome === 'finished' && !isComplete ? 'idle' : outcome;
}

export function createAuditStore(
  adapters: Pick<Adapters, 'breachSource' | 'clock' | 'cryptoProvider' | 'networkMonitor'>,
  vaultStore: VaultStore,
  noticeStore: NoticeStore,
): AuditStore {
  const { clock } = adapters;
  const breachChecker = createBreachChecker(adapters);
  const patternChecker = createPatternChecker(adapters);
  const resultBuffer = createCheckResultBuffer(adapters, vaultStore);
  let auditController = new AbortController();
  let patternController = new AbortController();
  let singleCheckController = new AbortController();
  /** The passwords that the last re-run has no result for. Their entries still hold the earlier result. */
  let stalePasswords = new Set<string>();

  const listCredentialsByRisk = (): Credential[] =>
    vaultStore.getState().queue.map(({ credential }) => credential);

  const needsBreachCheck = ({ checks, password }: Credential): boolean =>
    checks.breachState !== 'checked' || stalePasswords.has(password);

  function reportException(): 'exception' {
    noticeStore.getState().showWarning('checkFailed');
    return 'exception';
  }

  function runBreachCheck(
    ...checkArguments: Parameters<typeof breachChecker.checkPasswords>
  ): Promise<BreachCheckOutcome | 'exception'> {
    return breachChecker.checkPasswords(...checkArguments).catch(reportException);
  }

  /** Replaces a running pattern check, and leaves the last results in the buffer. */
  async function runPatternCheck(): Promise<void | 'exception'> {
    patternController.abort();
    patternController = new AbortController();
    const { signal } = patternController;
    // Buffered results are saved first, so that no password is checked twice.
    await resultBuffer.flushResults();
    // The queue renders before the dictionaries load.
    await clock.yieldToEventLoop();
    if (signal.aborted) return;
    const passwords = listCredentialsByRisk()
      .filter(({ checks }) => checks.patternResult === 'pending')
      .map(({ password }) => password);
    return patternChecker
      .checkPasswords(passwords, { signal, onResult: resultBuffer.addPatternResult })
      .catch(reportException);
  }

  return createStore<AuditState>((set, get) => ({
    phase: 'idle',
    progress: NO_PROGRESS,
    singleCheckCount: 0,

    async runAudit(scope) {
      auditController.abort();
      auditController = new AbortController();
      const { signal } = auditController;
      const credentials = listCredentialsByRisk();
      if (scope === 'all') {
        breachChecker.clearCache();
        stalePasswords = new Set(credentials.map(({ password }) => password));
      }
      const tracker = createProgressTracker(credentials, needsBreachCheck, clock);
      set({ phase: 'running', progress: tracker.getProgress() });

      function recordResult(result: BreachResult): void {
        resultBuffer.addBreachResult(result);
        if (result.kind !== 'checked') return;
        stalePasswords.delete(result.password);
        tracker.recordResult(result.password, result.count);
        set({ progress: tracker.getProgress() });
      }

      const patternCheck = get().checkPendingPatterns();
      const outcome = await runBreachCheck(tracker.passwords, { signal, onResult: recordResult });
      const areChecksComplete = outcome === 'finished' && (await patternCheck);
      const isSaved = await resultBuffer.flushResults();
      if (!signal.aborted) set({ phase: getFinalPhase(outcome, areChecksComplete && isSaved) });
      await patternCheck;
    },

    cancelAudit() {
      auditController.abort();
      set({ phase: 'cancelled' });
    },

    async checkPassword(password) {
      set(({ singleCheckCount }) => ({ singleCheckCount: singleCheckCount + 1 }));
      await Promise.all([
        runPatternCheck(),
        runBreachCheck([password], {
          signal: singleCheckController.signal,
          onResult: resultBuffer.addBreachResult,
        }),
      ]);
      await resultBuffer.flushResults();
      set(({ singleCheckCount }) => ({ singleCheckCount: singleCheckCount - 1 }));
    },

    async checkCredential(credentialId) {
      const item = vaultStore.getState().queue.find(({ credential }) => credential.id === credentialId);
      if (item && !isChecked(item.credential)) await get().checkPassword(item.credential.password);
    },

    async checkPendingPatterns() {
      const outcome = await runPatternCheck();
      await resultBuffer.flushResults();
      return outcome !== 'exception';
    },

    flushResults: resultBuffer.flushResults,

    resetAudit() {
      auditController.abort();
      patternController.abort();
      singleCheckController.abort();
      singleCheckController = new AbortController();
      stalePasswords.clear();
      resultBuffer.discardResults();
      breachChecker.clearCache();
      set({ phase: 'idle', progress: NO_PROGRESS });
    },
  }));
}
