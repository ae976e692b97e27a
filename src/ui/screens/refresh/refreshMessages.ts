import type { PasswordPolicy } from '../../../domain/credential/credential';
import type { Plan, PlanStep } from '../../../domain/plan/buildPlan';
import { getStageProgress } from '../../../domain/plan/planNavigation';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import type { SiteCategory } from '../../../domain/site/siteCategory';
import { STAGE_LABELS } from '../../features/credentialLabels';
import { formatCount, formatNumber } from '../../formatCount';

/** The longest name that fits a step's title on one line. */
const MAX_TITLE_NAME_LENGTH = 17;

const CATEGORY_CLAUSES: Partial<Record<SiteCategory, string>> = {
  email: 'an inbox can reset other logins',
  identity: 'this account unlocks others',
  money: 'this account can move money',
  government: 'this account holds official records',
  health: 'this account holds health records',
  phone: 'your phone number gets sign-in codes',
  work: 'this is a work account',
};

/** Returns, for example, "Key accounts · 3 of 18". A skipped credential counts as passed. */
export function describePosition(
  credentialId: string,
  plan: Plan,
  listIds: readonly string[] | undefined,
): string | undefined {
  if (listIds) return `${formatNumber(listIds.indexOf(credentialId) + 1)} of ${formatNumber(listIds.length)}`;
  const step = findPlanStep(plan, credentialId);
  if (!step) return undefined;
  const { doneCount, totalCount } = getStageProgress(plan, step.stage);
  const skippedSteps = plan.steps.filter(
    (other) => other !== step && other.stage === step.stage && other.item.status === 'skipped',
  );
  const position = doneCount + skippedSteps.length + 1;
  return `${STAGE_LABELS[step.stage]} · ${formatNumber(position)} of ${formatNumber(totalCount)}`;
}

export function findPlanStep(plan: Plan, credentialId: string): PlanStep | undefined {
  return plan.steps.find(({ item }) => item.credential.id === credentialId);
}

/** Returns the name for a sentence such as "Did Google accept it?". */
export function getShortName({ displayName }: QueueItem, fallbackName: string): string {
  return displayName.length <= MAX_TITLE_NAME_LENGTH ? displayName : fallbackName;
}

function describeRisk({ findings }: QueueItem): string {
  if (findings.breachCount > 0) return 'is in known leaks';
  if (findings.reusedCount > 0) return `also opens ${formatCount(findings.reusedCount, 'other login')}`;
  return findings.weak || findings.guessable ? 'is easy to guess' : 'is too short';
}

function describeImportance({ stage, category, resettableCount }: PlanStep): string | undefined {
  if (stage !== 'key') return undefined;
  if (resettableCount > 0) return `this inbox can reset ${formatNumber(resettableCount)} of your logins`;
  return (category && CATEGORY_CLAUSES[category]) ?? 'you marked this account as key';
}

/** Returns the sentence that says why `item`, which needs a change, is next. */
export function describeReason(item: QueueItem, step: PlanStep | undefined): string {
  const { credential, reopeningRisks, findings } = item;
  if (reopeningRisks.length > 0) {
    const wasKept = credential.status.kind === 'done' && credential.status.outcome === 'kept';
    const risk = reopeningRisks.includes('breached')
      ? 'is in known leaks'
      : `also opens ${formatCount(findings.reusedCount, 'other login')}`;
    return `Back in To do: the password you ${wasKept ? 'kept' : 'chose'} ${risk}.`;
  }
  const importance = step && describeImportance(step);
  return `This password ${describeRisk(item)}${importance ? `, and ${importance}` : ''}.`;
}

export function describePolicy(policy: PasswordPolicy): string {
  switch (policy.kind) {
    case 'easyToType':
      return 'Easy to type. The dashes and the digit are part of it.';
    case 'digitsOnly':
      return 'Digits only. That is weak, so use it only where nothing else is allowed.';
    case 'fallback':
    case 'siteRules': {
      const symbols = policy.symbols === '' ? 'no symbols' : `only “${policy.symbols}” for symbols`;
      const lead = policy.kind === 'fallback' ? 'A simpler one to try' : 'By the rules you entered';
      return `${lead}: ${policy.maxLength} characters, with ${symbols}.`;
    }
  }
}
