import { getCredentialId, type QueueItem } from '../queue/buildQueue';
import type { Plan, PlanStep, Stage } from './buildPlan';

export interface RefreshTarget {
  credentialId: string;
  /** The list that the refresh continues through, in order. Without it, the refresh follows the plan. */
  listIds?: string[];
}

export type Destination =
  | { kind: 'refresh'; credentialId: string }
  | { kind: 'milestone'; stage: Stage }
  /** The list has no more open credentials, but the plan has. */
  | { kind: 'listEnd' }
  | { kind: 'planEnd' };

export interface StageProgress {
  doneCount: number;
  totalCount: number;
}

const getStepId = ({ item }: PlanStep): string => item.credential.id;
const isTodo = ({ item }: PlanStep): boolean => item.status === 'todo';

export function getStageProgress({ steps, doneSteps }: Plan, stage: Stage): StageProgress {
  const doneCount = doneSteps.filter((step) => step.stage === stage).length;
  return { doneCount, totalCount: doneCount + steps.filter((step) => step.stage === stage).length };
}

/** Returns what Start opens: the first to-do one of `steps`, or else the list of the skipped ones. */
export function findStartTarget(steps: readonly PlanStep[]): RefreshTarget | undefined {
  const todoStep = steps.find(isTodo);
  if (todoStep) return { credentialId: getStepId(todoStep) };
  const listIds = steps.map(getStepId);
  return listIds[0] === undefined ? undefined : { credentialId: listIds[0], listIds };
}

function findNextInList(
  queue: readonly QueueItem[],
  { credentialId, listIds = [] }: RefreshTarget,
): string | undefined {
  const openIds = new Set(queue.filter(({ status }) => status !== 'done').map(getCredentialId));
  return listIds.slice(listIds.indexOf(credentialId) + 1).find((id) => openIds.has(id));
}

/**
 * Returns where to go once `current` is updated, skipped, kept or set aside. `plan` includes that change. With
 * `wasStrong`, `current` needed no change, so the other to-do credentials follow once the plan has none.
 */
export function findNextDestination(
  queue: readonly QueueItem[],
  plan: Plan,
  current: RefreshTarget & { wasStrong?: boolean },
): Destination {
  const todoSteps = plan.steps.filter((step) => isTodo(step) && getStepId(step) !== current.credentialId);
  const [nextStep] = todoSteps;
  if (current.listIds) {
    const credentialId = findNextInList(queue, current);
    if (credentialId !== undefined) return { kind: 'refresh', credentialId };
    return { kind: nextStep ? 'listEnd' : 'planEnd' };
  }
  if (!nextStep) {
    const nextItem = queue.find(
      ({ credential, status }) => status === 'todo' && credential.id !== current.credentialId,
    );
    return current.wasStrong && nextItem
      ? { kind: 'refresh', credentialId: nextItem.credential.id }
      : { kind: 'planEnd' };
  }

  const stage = plan.stageById.get(current.credentialId);
  const wasInPlan = plan.steps
    .concat(plan.doneSteps)
    .some((step) => getStepId(step) === current.credentialId);
  const isStageOver = stage !== undefined && wasInPlan && !todoSteps.some((step) => step.stage === stage);
  return isStageOver ? { kind: 'milestone', stage } : { kind: 'refresh', credentialId: getStepId(nextStep) };
}
