import { useEffect, useMemo, useState } from 'react';
import type { PatternResult } from '../../../domain/audit/checkResults';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { assessOwnPassword, type OwnPasswordProblem } from '../../../domain/refresh/ownPassword';
import { useStores, useVaultState } from '../../hooks/useStores';

interface OwnPasswordCheck {
  problem: OwnPasswordProblem | null;
  /** False until the pattern check of this exact password has ended. */
  isLocalCheckComplete: boolean;
  /** Looks the password up in known leaks. Resolves to true when that finds a breach that `problem` lacked. */
  findNewBreach(): Promise<boolean>;
}

/** Runs the local checks on each change of `password`. Nothing leaves the phone before `findNewBreach`. */
export function useOwnPasswordCheck(password: string, item: QueueItem): OwnPasswordCheck {
  const { auditStore } = useStores();
  const queue = useVaultState((state) => state.queue);
  const [pattern, setPattern] = useState<PatternResult | null>(null);
  const [breach, setBreach] = useState<{ password: string; count: number } | null>(null);
  const patternResult = pattern?.password === password ? pattern.result : 'pending';
  const breachCount = breach?.password === password ? breach.count : 0;

  useEffect(() => {
    let isCurrent = true;
    void auditStore
      .getState()
      .matchPattern(password)
      // The other checks do not need the dictionaries, and the audit repeats this one after the save.
      .catch((): PatternResult => ({ password, result: 'pending' }))
      .then((result) => isCurrent && setPattern(result));
    return () => {
      isCurrent = false;
    };
  }, [auditStore, password]);

  const problem = useMemo(
    () => (password === '' ? null : assessOwnPassword(password, { breachCount, patternResult }, item, queue)),
    [breachCount, item, password, patternResult, queue],
  );

  async function findNewBreach(): Promise<boolean> {
    if (breachCount > 0) return false;
    const count = (await auditStore.getState().lookUpBreachCount(password)) ?? 0;
    setBreach({ password, count });
    return count > 0;
  }

  return { problem, isLocalCheckComplete: patternResult !== 'pending', findNewBreach };
}
