import type { Plan } from '../../../domain/plan/buildPlan';
import { computePercent, findTodoStep } from '../../../domain/progress/progress';
import type { QueueSummary } from '../../../domain/queue/summarizeQueue';
import { formatCount } from '../../formatCount';

interface Message {
  title: string;
  message: string;
}

interface ProgressFacts {
  plan: Plan;
  summary: QueueSummary;
  uncheckedCount: number;
  /** True on arrival from the last step of the plan. */
  hasFinishedQueue: boolean;
}

export function getMotivation(percent: number): Message {
  if (percent === 0) return { title: 'Start with one', message: 'The one that matters most comes first.' };
  if (percent < 25) return { title: 'A good start', message: 'A few each day is all it takes.' };
  if (percent < 50)
    return { title: 'Making headway', message: 'Every new password protects one more account.' };
  if (percent < 75) return { title: 'Well on your way', message: 'Keep going at your own pace.' };
  return { title: 'Nearly there', message: 'Each one you refresh closes a door.' };
}

/** True when every credential is done and checked, and no kept password is breached. */
export function isAllClear({ isComplete, keptBreachedCount }: QueueSummary): boolean {
  return isComplete && keptBreachedCount === 0;
}

export function describeKeptBreached({ keptBreachedCount }: QueueSummary): string {
  return `${formatCount(keptBreachedCount, 'kept password is', 'kept passwords are')} still breached`;
}

export function describeProgress({
  plan,
  summary,
  uncheckedCount,
  hasFinishedQueue,
}: ProgressFacts): Message {
  if (findTodoStep(plan.steps)) return getMotivation(computePercent(summary.doneCount, summary.totalCount));
  if (plan.steps.length > 0) {
    return {
      title: 'End of the queue',
      message: `${formatCount(summary.skippedCount, 'skipped login is', 'skipped logins are')} waiting for when you’re ready.`,
    };
  }
  if (uncheckedCount > 0) {
    return {
      title: 'One last check',
      message: `${formatCount(uncheckedCount, 'password is', 'passwords are')} not checked yet.`,
    };
  }
  if (plan.strongItems.length > 0) {
    return {
      title: 'Nothing left to change',
      message: `${formatCount(plan.strongItems.length, 'password is', 'passwords are')} already strong.`,
    };
  }
  if (!summary.isComplete) {
    const openCount = summary.totalCount - summary.doneCount;
    return {
      title: 'Nearly there',
      message: `${formatCount(openCount, 'refresh is', 'refreshes are')} waiting in the queue for you to finish.`,
    };
  }
  if (!isAllClear(summary))
    return { title: 'End of the queue', message: 'You’ve been through every password.' };
  return hasFinishedQueue
    ? { title: 'You did it', message: 'All clear. You’ve been through every password.' }
    : { title: 'All clear', message: 'Every login is checked, and none is left to do.' };
}
