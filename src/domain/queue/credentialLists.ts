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

/** Returns every item: the plan's open steps, then its done ones, then the rest in the queue's order. */
function listInPlanOrder({ queue, plan }: ListSource): QueueItem[] {
  const planItems = plan.steps.concat(plan.doneSteps).map(({ item }) => item);
  return [...new Set(planItems.concat(queue))];
}

/** Returns the items of a list in the plan's order, except that a wait for a reset email comes first. */
export function listCredentialItems(source: ListSource, params: CredentialListParams): QueueItem[] {
  const items = listInPlanOrder(source);
  switch (params.kind) {
    case 'finding':
      return items.filter(
        ({ status, findings }) => status !== 'done' && listFindingKinds(findings).includes(params.finding),
      );
    case 'sharedPassword': {
      const password = findQueueItem(source.queue, params.credentialId)?.credential.password;
      return items.filter(
        ({ credential }) => credential.password === password && credential.id !== params.credentialId,
      );
    }
    case 'strong':
      return source.plan.strongItems;
    case 'unfinished':
      return items
        .filter(({ credential }) => isRefreshUnfinished(credential))
        .sort(
          (left, right) =>
            Number(isAwaitingEmail(right.credential)) - Number(isAwaitingEmail(left.credential)),
        );
    case 'refreshed':
      return items.filter((item) => hasOutcome(item, 'refreshed'));
    case 'kept':
      return items.filter((item) => hasOutcome(item, 'kept'));
    case 'keptBreached':
      return items.filter((item) => hasOutcome(item, 'kept') && item.findings.breachCount > 0);
    case 'setAside':
      return items.filter(({ credential }) => isSetAside(credential));
    case 'skipped':
      return items.filter(({ status }) => status === 'skipped');
  }
}
