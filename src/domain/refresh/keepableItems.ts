import { listFindingKinds } from '../audit/findings';
import type { Credential } from '../credential/credential';
import type { QueueItem } from '../queue/buildQueue';
import { isChecked } from '../queue/queueItemState';

/** True for a checked password whose one finding is No special, as most that Chrome generates are. */
export function lacksOnlySymbol(item: QueueItem): boolean {
  return isChecked(item) && item.findings.noSpecial && listFindingKinds(item.findings).length === 1;
}

/** Returns the credentials that are not done and whose item satisfies `isKeepable`. */
export function listKeepableCredentials(
  queue: readonly QueueItem[],
  isKeepable: (item: QueueItem) => boolean,
): Credential[] {
  return queue
    .filter((item) => item.credential.status !== 'done' && isKeepable(item))
    .map(({ credential }) => credential);
}
