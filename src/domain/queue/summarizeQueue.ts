import { listFindingKinds, type FindingKind } from '../audit/findings';
import type { QueueItem } from './buildQueue';
import { isChecked, isHealthy } from './queueItemState';

/** An entry is open while its status is todo or skipped. */
export interface QueueSummary {
  totalCount: number;
  todoCount: number;
  skippedCount: number;
  doneCount: number;
  /** Done with the password unchanged. */
  keptCount: number;
  /** Done and not kept. */
  refreshedCount: number;
  healthyOpenCount: number;
  /** Open, with a finding. */
  toRefreshCount: number;
  breachPendingCount: number;
  breachErrorCount: number;
  openFindingCounts: Record<FindingKind, number>;
  /** The time of the latest successful breach check of a current password. */
  lastCheckedAt: string | null;
  /** True when there are entries and all of them are done and checked. */
  isAllClear: boolean;
}

function countDoneItem(summary: QueueSummary, { credential }: QueueItem): void {
  summary.doneCount += 1;
  if (credential.isKept) summary.keptCount += 1;
  else summary.refreshedCount += 1;
}

function countOpenItem(summary: QueueSummary, item: QueueItem): void {
  if (item.credential.status === 'todo') summary.todoCount += 1;
  else summary.skippedCount += 1;

  if (isHealthy(item)) {
    summary.healthyOpenCount += 1;
    return;
  }
  if (item.riskScore > 0) summary.toRefreshCount += 1;
  for (const kind of listFindingKinds(item.findings)) summary.openFindingCounts[kind] += 1;
}

export function summarizeQueue(queue: readonly QueueItem[]): QueueSummary {
  const summary: QueueSummary = {
    totalCount: queue.length,
    todoCount: 0,
    skippedCount: 0,
    doneCount: 0,
    keptCount: 0,
    refreshedCount: 0,
    healthyOpenCount: 0,
    toRefreshCount: 0,
    breachPendingCount: 0,
    breachErrorCount: 0,
    openFindingCounts: { breached: 0, reused: 0, weak: 0, guessable: 0, short: 0, noSpecial: 0 },
    lastCheckedAt: null,
    isAllClear: queue.length > 0,
  };

  for (const item of queue) {
    const { status, breachState, breachCheckedAt } = item.credential;
    if (status === 'done') countDoneItem(summary, item);
    else countOpenItem(summary, item);

    if (breachState === 'pending') summary.breachPendingCount += 1;
    if (breachState === 'error') summary.breachErrorCount += 1;
    // ISO 8601 times in UTC compare as strings.
    if (breachCheckedAt !== null && breachCheckedAt > (summary.lastCheckedAt ?? '')) {
      summary.lastCheckedAt = breachCheckedAt;
    }
    summary.isAllClear &&= status === 'done' && isChecked(item);
  }
  return summary;
}
