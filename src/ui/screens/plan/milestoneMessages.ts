import type { Plan, PlanStep, Stage } from '../../../domain/plan/buildPlan';
import { countUndecided, listStageSteps } from '../../../domain/progress/progress';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { summarizeQueue, type QueueSummary } from '../../../domain/queue/summarizeQueue';
import { STAGE_APPEARANCE } from '../../features/credentialLabels';
import { formatCount, formatNumber } from '../../formatCount';

export interface Milestone {
  /** `secured`: nothing of the stage is open or unchecked, and no kept password is breached. */
  state: 'secured' | 'keptBreached' | 'incomplete';
  title: string;
  message: string;
  summary: QueueSummary;
}

function coversEmailMoneyAndId(steps: readonly PlanStep[]): boolean {
  const categories = new Set(steps.map(({ category }) => category));
  const hasId = categories.has('identity') || categories.has('government');
  return categories.has('email') && categories.has('money') && hasId;
}

/** Returns a sentence for each outcome that occurs in `summary`, the most urgent first. */
function listOutcomeSentences(summary: QueueSummary): string[] {
  const outcomes: [count: number, singular: string, plural: string][] = [
    [summary.keptBreachedCount, 'kept password is still breached.', 'kept passwords are still breached.'],
    [summary.todoCount, 'still needs a new password.', 'still need a new password.'],
    [summary.refreshedCount, 'has a new password.', 'have new passwords.'],
    [summary.keptCount - summary.keptBreachedCount, 'was kept as it is.', 'were kept as they are.'],
    [summary.setAsideCount, 'was set aside.', 'were set aside.'],
    [summary.skippedCount, 'was skipped.', 'were skipped.'],
  ];
  return outcomes.filter(([count]) => count > 0).map((outcome) => formatCount(...outcome));
}

/** For a key stage whose `refreshedCount` steps are all refreshed. */
function describeRefreshedKeyAccounts({ keyAccounts }: Plan, refreshedCount: number): string {
  const exception = keyAccounts.length > refreshedCount ? ', or already had strong ones' : '';
  return `Your email, money and ID have new passwords${exception}. That was the part that matters most.`;
}

function getTitle(stage: Stage, { doneCount, totalCount }: QueueSummary, undecidedCount: number): string {
  const { noun, shortLabel } = STAGE_APPEARANCE[stage];
  if (doneCount < totalCount) return `${formatNumber(doneCount)} of ${formatCount(totalCount, noun)} done`;
  return `${shortLabel} accounts done${undecidedCount > 0 ? ' so far' : ''}`;
}

/** Describes `stage` as it is now, which may have been reopened since its last step. */
export function describeMilestone(queue: readonly QueueItem[], plan: Plan, stage: Stage): Milestone {
  const steps = listStageSteps(plan, stage);
  const summary = summarizeQueue(steps.map(({ item }) => item));
  const undecidedCount = countUndecided(queue, plan, stage);
  const isAllRefreshed = summary.refreshedCount === summary.totalCount && undecidedCount === 0;
  const sentences =
    isAllRefreshed && stage === 'key' && coversEmailMoneyAndId(steps)
      ? [describeRefreshedKeyAccounts(plan, summary.refreshedCount)]
      : listOutcomeSentences(summary);
  if (undecidedCount > 0) {
    sentences.push(`${formatCount(undecidedCount, 'more is', 'more are')} not checked yet.`);
  }

  const isComplete = summary.doneCount === summary.totalCount && undecidedCount === 0;
  const completionState = isComplete ? 'secured' : 'incomplete';
  return {
    state: summary.keptBreachedCount > 0 ? 'keptBreached' : completionState,
    title: getTitle(stage, summary, undecidedCount),
    message: sentences.join('\n') || 'None of them needs a change.',
    summary,
  };
}
