import type { Plan, Stage } from '../plan/buildPlan';
import {
  getStageProgress,
  findStartTarget,
  type RefreshTarget,
  type StageProgress,
} from '../plan/planNavigation';
import { countUnchecked, findTodoStep, listOpenSteps } from '../progress/progress';
import type { QueueItem } from './buildQueue';

export interface StagePhase {
  kind: 'stage';
  stage: Stage;
  progress: StageProgress;
  /** The stage's open credentials, the to-do ones first. */
  items: QueueItem[];
  startItem: QueueItem;
  /** The skipped key accounts, once the plan has moved past their stage. */
  skippedKeyCount: number;
}

/** The plan has no to-do credential. The first kind that applies, in this order, describes the queue. */
export type EndPhase =
  | { kind: 'skippedOnly'; items: QueueItem[]; startItem: QueueItem; startTarget: RefreshTarget }
  | { kind: 'unchecked'; count: number }
  | { kind: 'strongOnly'; count: number }
  /** Every open credential is strong, and in mid-refresh. */
  | { kind: 'unfinishedOnly' }
  | { kind: 'complete' };

function getEndPhase(queue: readonly QueueItem[], { steps, strongItems }: Plan): EndPhase {
  const startTarget = findStartTarget(steps);
  const items = steps.map(({ item }) => item);
  const [startItem] = items;
  if (startItem && startTarget) return { kind: 'skippedOnly', items, startItem, startTarget };
  const uncheckedCount = countUnchecked(queue);
  if (uncheckedCount > 0) return { kind: 'unchecked', count: uncheckedCount };
  if (strongItems.length > 0) return { kind: 'strongOnly', count: strongItems.length };
  return { kind: queue.every(({ status }) => status === 'done') ? 'complete' : 'unfinishedOnly' };
}

/** Returns the stage of the plan's first to-do credential, or else what remains after the plan. */
export function getQueuePhase(queue: readonly QueueItem[], plan: Plan): StagePhase | EndPhase {
  const startStep = findTodoStep(plan.steps);
  if (!startStep) return getEndPhase(queue, plan);

  const { stage } = startStep;
  const items = listOpenSteps(plan, stage).map(({ item }) => item);
  return {
    kind: 'stage',
    stage,
    progress: getStageProgress(plan, stage),
    items: items
      .filter(({ status }) => status === 'todo')
      .concat(items.filter(({ status }) => status === 'skipped')),
    startItem: startStep.item,
    skippedKeyCount: stage === 'key' ? 0 : listOpenSteps(plan, 'key').length,
  };
}
