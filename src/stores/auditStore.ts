import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BreachResult } from '../domain/audit/checkResults';
import type { Credential } from '../domain/credential/credential';
import type { Adapters } from '../ports';
import { createBreachChecker } from '../services/breachChecker';
import { createPatternChecker } from '../services/patternChecker';
import { createCheckResultBuffer } from './checkResultBuffer';
import type { VaultStore } from './vaultStore';

export type AuditPhase = 'idle' | 'running' | 'finished' | 'offline' | 'serviceError' | 'cancelled';

/** The counts are logins, not distinct passwords. */
interface AuditProgress {
  checkedCount: number;
  totalCount: number;
  /** Includes the results that are not saved yet. */
  breachedCount: number;
  /** Extrapolated from the rate so far; null before the first result. */
  remainingMs: number | null;
}

interface AuditState {
  phase: AuditPhase;
  progress: AuditProgress;
  /** The number of `checkPassword` calls in flight. */
  singleCheckCount: number;
  /** Checks the unchecked entries, or all entries without the cache. Replaces a running audit. */
  runAudit(scope: 'unchecked' | 'all'): Promise<void>;
  /** Stops the breach check and retains its results so far. The local pattern check continues. */
  cancelAudit(): void;
  /** Checks one changed password beside any running audit. */
  checkPassword(password: string): Promise<void>;
  /** Runs the pattern check on the entries that lack it. Makes no request. */
  checkPendingPatterns(): Promise<void>;
  flushResults(): Promise<void>;
  /** Stops every check and discards unsaved results and the cache. */
  resetAudit(): void;
}

export type AuditStore = StoreApi<AuditState>;

const NO_PROGRESS: AuditProgress = { checkedCount: 0, totalCount: 0, breachedCount: 0, remainingMs: null };

/** The keys retain the order of `credentials`. */
function countLoginsByPassword(credentials: readonly Credential[]): Map<string, number> {
  const loginCounts = new Map<string, number>();
  for (const { password } of credentials) loginCounts.set(password, (loginCounts.get(password) ?? 0) + 1);
  return loginCounts;
}

export function createAuditStore(
  adapters: Pick<Adapters, 'breachSource' | 'clock' | 'cryptoProvider' | 'networkMonitor'>,
  vaultStore: VaultStore,
): AuditStore {
  const { clock } = adapters;
  const breachChecker = createBreachChecker(adapters);
  const patternChecker = createPatternChecker(adapters);
  const resultBuffer = createCheckResultBuffer(adapters, vaultStore);
  let auditController = new AbortController();
  let patternController = new AbortController();
  let singleCheckController = new AbortController();

  const listCredentialsByRisk = (): Credential[] =>
    vaultStore.getState().queue.map(({ credential }) => credential);

  return createStore<AuditState>((set, get) => ({
    phase: 'idle',
    progress: NO_PROGRESS,
    singleCheckCount: 0,

    async runAudit(scope) {
      auditController.abort();
      const controller = new AbortController();
      auditController = controller;
      if (scope === 'all') breachChecker.clearCache();

      const credentials = listCredentialsByRisk();
      const isInScope = ({ breachState }: Credential): boolean =>
        scope === 'all' || breachState !== 'checked';
      const loginCounts = countLoginsByPassword(credentials.filter(isInScope));
      const settledCredentials = credentials.filter((credential) => !isInScope(credential));
      const progress: AuditProgress = {
        checkedCount: settledCredentials.length,
        totalCount: credentials.length,
        breachedCount: settledCredentials.filter(({ breachCount }) => breachCount > 0).length,
        remainingMs: null,
      };
      set({ phase: 'running', progress });

      const startTime = clock.getMonotonicTime();
      let resultCount = 0;
      function recordResult(result: BreachResult): void {
        resultBuffer.addBreachResult(result);
        if (result.kind !== 'checked') return;
        const loginCount = loginCounts.get(result.password) ?? 0;
        const { checkedCount, breachedCount } = get().progress;
        resultCount += 1;
        const averageMs = (clock.getMonotonicTime() - startTime) / resultCount;
        set({
          progress: {
            checkedCount: checkedCount + loginCount,
            totalCount: credentials.length,
            breachedCount: breachedCount + (result.count > 0 ? loginCount : 0),
            remainingMs: averageMs * (loginCounts.size - resultCount),
          },
        });
      }

      const patternCheck = get().checkPendingPatterns();
      const outcome = await breachChecker.checkPasswords([...loginCounts.keys()], {
        signal: controller.signal,
        onResult: recordResult,
      });
      if (outcome === 'finished') await patternCheck;
      await resultBuffer.flushResults();
      if (!controller.signal.aborted) set({ phase: outcome });
      await patternCheck;
    },

    cancelAudit() {
      auditController.abort();
      set({ phase: 'cancelled' });
    },

    async checkPassword(password) {
      set(({ singleCheckCount }) => ({ singleCheckCount: singleCheckCount + 1 }));
      await Promise.all([
        get().checkPendingPatterns(),
        breachChecker.checkPasswords([password], {
          signal: singleCheckController.signal,
          onResult: resultBuffer.addBreachResult,
        }),
      ]);
      await resultBuffer.flushResults();
      set(({ singleCheckCount }) => ({ singleCheckCount: singleCheckCount - 1 }));
    },

    async checkPendingPatterns() {
      patternController.abort();
      patternController = new AbortController();
      const { signal } = patternController;
      // Buffered results are saved first, so that no password is checked twice.
      await resultBuffer.flushResults();
      // The queue renders before the dictionaries load.
      await clock.yieldToEventLoop();
      if (signal.aborted) return;
      const pendingCredentials = listCredentialsByRisk().filter(
        ({ patternResult }) => patternResult === 'pending',
      );
      const passwords = new Set(pendingCredentials.map(({ password }) => password));
      await patternChecker.checkPasswords([...passwords], {
        signal,
        onResult: resultBuffer.addPatternResult,
      });
      await resultBuffer.flushResults();
    },

    flushResults: resultBuffer.flushResults,

    resetAudit() {
      auditController.abort();
      patternController.abort();
      singleCheckController.abort();
      singleCheckController = new AbortController();
      resultBuffer.discardResults();
      breachChecker.clearCache();
      set({ phase: 'idle', progress: NO_PROGRESS });
    },
  }));
}
