import type { PatternResult } from '../domain/audit/checkResults';
import { createPatternMatcher, type PatternMatcher } from '../domain/audit/patternMatcher';
import type { Adapters } from '../ports';
import { requireZxcvbnCore, requireZxcvbnLanguage } from './patternCheckerModules';

const TIME_SLICE_MS = 12;
const FULLY_INDEXED_PASSWORD_COUNT = 10_000;
/** A shorter password of letters and digits is Weak by itself. */
const MIN_RARE_PASSWORD_LENGTH = 9;

interface PatternCheckOptions {
  signal: AbortSignal;
  onResult(result: PatternResult): void;
}

export interface PatternChecker {
  /** Reports one result for each distinct password until `signal` aborts. Rejects when loading fails. */
  checkPasswords(passwords: readonly string[], options: PatternCheckOptions): Promise<void>;
  /** Rejects when loading fails. */
  matchPattern(password: string): Promise<PatternResult>;
}

/** zxcvbn indexes its dictionaries in one blocking call, so the rare short passwords are left out. */
function selectIndexedPasswords(rankedPasswords: readonly string[]): string[] {
  return rankedPasswords.filter(
    (password, rank) => rank < FULLY_INDEXED_PASSWORD_COUNT || password.length >= MIN_RARE_PASSWORD_LENGTH,
  );
}

/**
 * Evaluates zxcvbn and its dictionaries, which is slow on Hermes, so the caller keeps the result.
 * Awaits `yieldToEventLoop` between the blocking steps.
 */
export async function loadPatternMatcher(yieldToEventLoop?: () => Promise<void>): Promise<PatternMatcher> {
  const { ZxcvbnFactory } = requireZxcvbnCore();
  const { adjacencyGraphs, dictionary } = requireZxcvbnLanguage();
  const rankedPasswords = dictionary['passwords-common'];
  await yieldToEventLoop?.();
  const zxcvbn = new ZxcvbnFactory({
    dictionary: { ...dictionary, 'passwords-common': selectIndexedPasswords(rankedPasswords) },
    graphs: adjacencyGraphs,
  });
  await yieldToEventLoop?.();
  const { qwerty, qwertz, azerty } = adjacencyGraphs;
  return createPatternMatcher((password) => zxcvbn.check(password).score, rankedPasswords, [
    qwerty,
    qwertz,
    azerty,
  ]);
}

export function createPatternChecker({ clock }: Pick<Adapters, 'clock'>): PatternChecker {
  // A promise, so that a check which starts during the loading does not load again.
  let matcherPromise: Promise<PatternMatcher> | undefined;

  function getMatcher(): Promise<PatternMatcher> {
    // Loading blocks the thread, so the screen is rendered first.
    matcherPromise ??= clock
      .yieldToEventLoop()
      .then(() => loadPatternMatcher(clock.yieldToEventLoop))
      .catch((error: unknown) => {
        // The next check loads again.
        matcherPromise = undefined;
        throw error;
      });
    return matcherPromise;
  }

  return {
    async checkPasswords(passwords, { signal, onResult }) {
      if (passwords.length === 0) return;
      const matchPattern = await getMatcher();
      // The first slice is a task of its own, apart from the save or the loading that precedes it.
      let sliceEndTime = -Infinity;
      for (const password of new Set(passwords)) {
        if (clock.getMonotonicTime() >= sliceEndTime) {
          await clock.yieldToEventLoop();
          sliceEndTime = clock.getMonotonicTime() + TIME_SLICE_MS;
        }
        if (signal.aborted) return;
        onResult({ password, result: matchPattern(password) });
      }
    },

    matchPattern: async (password) => ({ password, result: (await getMatcher())(password) }),
  };
}
