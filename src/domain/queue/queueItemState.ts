import type { QueueItem } from './buildQueue';

/** True when the breach check has succeeded and the pattern check has finished. */
export function isChecked({ credential }: QueueItem): boolean {
  return credential.breachState === 'checked' && credential.patternResult !== 'pending';
}

/** True when `item` is checked and has no finding. */
export function isHealthy(item: QueueItem): boolean {
  return item.riskScore === 0 && isChecked(item);
}
