import type { Plan, Stage } from '../../../domain/plan/buildPlan';
import { listOpenSteps } from '../../../domain/progress/progress';
import { formatCount, formatNumber } from '../../formatCount';

function describeMissingKeyStage({ keyAccounts }: Plan, isChecked: boolean): string {
  if (keyAccounts.length === 0) {
    return 'We found no email, bank or ID account. You can mark any login as key in its Details.';
  }
  return isChecked
    ? 'No key account, such as your email or bank, is among them.'
    : 'So far no key account, such as your email or bank, is among them.';
}

/** `isChecked` is true when every check of every credential has finished. */
export function describePlan(plan: Plan, isChecked: boolean): { title: string; message: string } {
  const keyCount = listOpenSteps(plan, 'key').length;
  if (keyCount > 0) {
    const hasLaterSteps = plan.steps.length > keyCount;
    return {
      // The no-break space makes the title wrap after the count.
      title: `Start with ${formatCount(keyCount, 'key\u00a0account')}`,
      message: `Your email, money and ID matter most.${hasLaterSteps ? ' The rest can wait for another day.' : ''}`,
    };
  }
  if (plan.steps.length > 0) {
    return {
      title: `${formatCount(plan.steps.length, 'password')} to change`,
      message: describeMissingKeyStage(plan, isChecked),
    };
  }
  return isChecked
    ? { title: 'Nothing to change', message: 'No password in your queue is breached, reused or weak.' }
    : { title: 'The check isn’t finished', message: 'No problem has turned up so far.' };
}

export function describeOpenCount(stage: Stage, openCount: number, isChecked: boolean): string {
  if (openCount === 0) return isChecked ? 'Nothing to change' : 'None found so far';
  const count = formatNumber(openCount);
  if (stage === 'key') return `${count} to change`;
  if (stage === 'everyday') return `${count} to change: shopping, social and more`;
  return `${count} to change, or set aside if unused`;
}
