import type { PatternResult } from '../domain/audit/checkResults';
import { createPatternMatcher, type PatternMatcher } from '../domain/audit/patternMatcher';
import type { Adapters } from '../ports';
import { requireZxcvbnCore, requireZxcvbnLanguage } from './patternCheckerModules';

const TIME_SLICE_MS = 12;

interface PatternCheckOptions {
  signal: AbortSignal;
  onResult(result: PatternResult): void;
}

export interface PatternChecker {
  /** Reports one result for each distinct password until `signal` aborts. Rejects when loading fails. */
  checkPasswords(passwords: readonly string[], options: PatternCheckOptions): Promise<void>;
}

/** Evaluates zxcvbn and its dictionaries, which is slow on Hermes, so the caller keeps the result. */
export async function loadPatternMatcher(): Promise<PatternMatcher> {
  const { ZxcvbnFactory } = requireZxcvbnCore();
  const { adjacencyGraphs, dictionary } = requireZxcvbnLanguage();
  const zxcvbn = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });
  return createPatternMatcher((password) => zxcvbn.check(password).score, dictionary['passwords-common']);
}

export function createPatternChecker({ clock }: Pick<Adapters, 'clock'>): PatternChecker {
  let matchPattern: PatternMatcher | undefined;

  return {
    async checkPasswords(passwords, { signal, onResult }) {
      if (passwords.length === 0) return;
      // Loading blocks the thread, so the queue is rendered first.
      await clock.yieldToEventLoop();
      if (signal.aborted) return;

      let sliceStartTime = clock.getMonotonicTime();
      matchPattern ??= await loadPatternMatcher();
      for (const password of new Set(passwords)) {
        if (clock.getMonotonicTime() - sliceStartTime >= TIME_SLICE_MS) {
          await clock.yieldToEventLoop();
          sliceStartTime = clock.getMonotonicTime();
        }
        if (signal.aborted) return;
        onResult({ password, result: matchPattern(password) });
      }
    },
  };
}
