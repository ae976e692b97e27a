import { isChecked } from '../credential/credential';
import { needsChange, type Plan, type PlanStep, type Stage } from '../plan/buildPlan';
import type { QueueItem } from '../queue/buildQueue';

/** Returns an integer percentage that is 100 only when all credentials are done and 0 only when none is. */
export function computePercent(doneCount: number, totalCount: number): number {
  if (doneCount === 0) return 0;
  if (doneCount === totalCount) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * doneCount) / totalCount)));
}

export function countUnchecked(items: readonly QueueItem[]): number {
  return items.filter(({ credential }) => !isChecked(credential)).length;
}

export function listOpenSteps({ steps }: Plan, stage: Stage): PlanStep[] {
  return steps.filter((step) => step.stage === stage);
}

/** Returns the open steps of `stage`, then its done ones. */
export function listStageSteps({ steps, doneSteps }: Plan, stage: Stage): PlanStep[] {
  return steps.concat(doneSteps).filter((step) => step.stage === stage);
}

/** Returns the step that Start opens, or undefined once every step is done or skipped. */
export function findTodoStep(steps: readonly PlanStep[]): PlanStep | undefined {
  return steps.find(({ item }) => item.status === 'todo');
}

/** Returns the number of open credentials that an unfinished check may still add to the steps of `stage`. */
export function countUndecided(queue: readonly QueueItem[], plan: Plan, stage: Stage): number {
  const openItems = queue.filter(
    (item) =>
      item.status !== 'done' && !needsChange(item) && plan.stageById.get(item.credential.id) === stage,
  );
  return countUnchecked(openItems);
}

/** Returns the key accounts that `twoStepCredentialIds` lacks, inboxes first. */
export function listWithoutTwoStep(
  { keyAccounts }: Plan,
  twoStepCredentialIds: readonly string[],
): PlanStep[] {
  const confirmedIds = new Set(twoStepCredentialIds);
  return keyAccounts.filter(({ item }) => !confirmedIds.has(item.credential.id));
}
