import { listFindingKinds, type FindingKind } from '../audit/findings';
import { isSetAside, type Credential } from '../credential/credential';
import { isRefreshUnfinished } from '../credential/passwords';
import type { Plan } from '../plan/buildPlan';
import { findQueueItem, type QueueItem } from './buildQueue';

/** Identifies the list behind a count. `sharedPassword` excludes the credential with `credentialId`. */
export type CredentialListParams =
  | { kind: 'finding'; finding: FindingKind }
  | { kind: 'sharedPassword'; credentialId: string }
  | { kind: 'strong' | 'unfinished' | 'refreshed' | 'kept' | 'keptBreached' | 'setAside' | 'skipped' };

interface ListSource {
  queue: readonly QueueItem[];
  plan: Plan;
}

export function isAwaitingEmail({ status }: Credential): boolean {
  return status.kind === 'skipped' && status.reason === 'awaitingEmail';
}

/** False for a reopened credential, whatever its stored outcome. */
function hasOutcome({ status, credential }: QueueItem, outcome: 'refreshed' | 'kept'): boolean {
  return status === 'done' && credential.status.kind === 'done' && credential.status.outcome === outcome;
}

/** Returns the items that satisfy `isListed`: the plan's open steps, its done ones, then the queue's others. */
function filterInPlanOrder({ queue, plan }: ListSource, isListed: (item: QueueItem) => boolean): QueueItem[] {
  const items = queue.filter(isListed);
  if (items.length <= 1) return items;
  const planItems = plan.steps.concat(plan.doneSteps).map(({ item }) => item);
  return [...new Set(planItems.filter(isListed).concat(items))];
}

/** Returns the items of a list in the plan's order, except that a wait for a reset email comes first. */
export function listCredentialItems(source: ListSource, params: CredentialListParams): QueueItem[] {
  switch (params.kind) {
    case 'finding':
      return filterInPlanOrder(
        source,
        ({ status, findings }) => status !== 'done' && listFindingKinds(findings).includes(params.finding),
      );
    case 'sharedPassword': {
      const password = findQueueItem(source.queue, params.credentialId)?.credential.password;
      return filterInPlanOrder(
        source,
        ({ credential }) => credential.password === password && credential.id !== params.credentialId,
      );
    }
    case 'strong':
      return source.plan.strongItems;
    case 'unfinished':
      return filterInPlanOrder(source, ({ credential }) => isRefreshUnfinished(credential)).sort(
        (left, right) => Number(isAwaitingEmail(right.credential)) - Number(isAwaitingEmail(left.credential)),
      );
    case 'refreshed':
      return filterInPlanOrder(source, (item) => hasOutcome(item, 'refreshed'));
    case 'kept':
      return filterInPlanOrder(source, (item) => hasOutcome(item, 'kept'));
    case 'keptBreached':
      return filterInPlanOrder(source, (item) => hasOutcome(item, 'kept') && item.findings.breachCount > 0);
    case 'setAside':
      return filterInPlanOrder(source, ({ credential }) => isSetAside(credential));
    case 'skipped':
      return filterInPlanOrder(source, ({ status }) => status === 'skipped');
  }
}
