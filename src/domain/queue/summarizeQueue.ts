import { listFindingKinds, type FindingKind } from '../audit/findings';
import { isChecked, isSetAside } from '../credential/credential';
import type { QueueItem } from './buildQueue';

/** A credential is open while it is to do or skipped. */
export interface QueueSummary {
  totalCount: number;
  todoCount: number;
  skippedCount: number;
  /** The sum of the next three. */
  doneCount: number;
  refreshedCount: number;
  keptCount: number;
  setAsideCount: number;
  keptBreachedCount: number;
  /** Every count of a finding that the app shows is of open credentials. */
  openFindingCounts: Record<FindingKind, number>;
  breachPendingCount: number;
  breachErrorCount: number;
  /** The time of the oldest successful breach check of a current password. */
  oldestCheckedAt: string | null;
  /** True when there are credentials and all of them are done and checked. */
  isComplete: boolean;
}

function countDoneItem(summary: QueueSummary, { credential, findings }: QueueItem): void {
  summary.doneCount += 1;
  if (isSetAside(credential)) {
    summary.setAsideCount += 1;
  } else if (credential.status.kind === 'done' && credential.status.outcome === 'kept') {
    summary.keptCount += 1;
    if (findings.breachCount > 0) summary.keptBreachedCount += 1;
  } else {
    summary.refreshedCount += 1;
  }
}

function countOpenItem(summary: QueueSummary, { status, findings }: QueueItem): void {
  if (status === 'todo') summary.todoCount += 1;
  else summary.skippedCount += 1;
  for (const kind of listFindingKinds(findings)) summary.openFindingCounts[kind] += 1;
}

export function summarizeQueue(queue: readonly QueueItem[]): QueueSummary {
  const summary: QueueSummary = {
    totalCount: queue.length,
    todoCount: 0,
    skippedCount: 0,
    doneCount: 0,
    refreshedCount: 0,
    keptCount: 0,
    setAsideCount: 0,
    keptBreachedCount: 0,
    openFindingCounts: { breached: 0, reused: 0, weak: 0, guessable: 0, short: 0, noSpecial: 0 },
    breachPendingCount: 0,
    breachErrorCount: 0,
    oldestCheckedAt: null,
    isComplete: queue.length > 0,
  };

  for (const item of queue) {
    if (item.status === 'done') countDoneItem(summary, item);
    else countOpenItem(summary, item);

    const { breachState, breachCheckedAt } = item.credential.checks;
    if (breachState === 'pending') summary.breachPendingCount += 1;
    if (breachState === 'error') summary.breachErrorCount += 1;
    // ISO 8601 times in UTC compare as strings.
    if (breachCheckedAt !== null && breachCheckedAt <= (summary.oldestCheckedAt ?? breachCheckedAt)) {
      summary.oldestCheckedAt = breachCheckedAt;
    }
    summary.isComplete &&= item.status === 'done' && isChecked(item.credential);
  }
  return summary;
}
