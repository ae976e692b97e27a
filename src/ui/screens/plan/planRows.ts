import type { DoneOutcome } from '../../../domain/credential/credential';
import { countByKey, groupByKey } from '../../../domain/groupByKey';
import type { PlanStep } from '../../../domain/plan/buildPlan';
import type { SiteCategory } from '../../../domain/site/siteCategory';
import type { ListPosition } from '../../components/Card';
import { getUsernameLabel, listAddresses } from '../../features/credentialLabels';
import { formatCount, formatNumber } from '../../formatCount';

const SECTION_TITLES = [
  'Email and sign-in',
  'Money',
  'Government, health and phone',
  'Work',
  'Marked as key by you',
  'To change',
  'Done',
] as const;

type SectionTitle = (typeof SECTION_TITLES)[number];

const KEY_SECTION_TITLES: Partial<Record<SiteCategory, SectionTitle>> = {
  email: 'Email and sign-in',
  identity: 'Email and sign-in',
  money: 'Money',
  government: 'Government, health and phone',
  health: 'Government, health and phone',
  phone: 'Government, health and phone',
  work: 'Work',
};

const SET_ASIDE_LABELS: Record<Exclude<DoneOutcome, 'refreshed' | 'kept'>, string> = {
  siteGone: 'Set aside: gone or unused',
  otherSignIn: 'Set aside: you sign in another way',
  otherOwner: 'Set aside: not yours',
};

export interface PlanRow extends ListPosition {
  step: PlanStep;
  sectionTitle: SectionTitle;
  /** True when another row has the same display name, so that only the username tells them apart. */
  isNameRepeated: boolean;
}

function getSectionTitle({ stage, category, item }: PlanStep): SectionTitle {
  if (stage !== 'key') return item.status === 'done' ? 'Done' : 'To change';
  return (category && KEY_SECTION_TITLES[category]) ?? 'Marked as key by you';
}

/** Returns a row for each of `steps`, by section. The order of `steps` is retained within a section. */
export function buildPlanRows(steps: readonly PlanStep[]): PlanRow[] {
  const stepsBySection = groupByKey(steps, getSectionTitle);
  const countByName = countByKey(steps, ({ item }) => item.displayName);
  return SECTION_TITLES.flatMap((sectionTitle) =>
    (stepsBySection.get(sectionTitle) ?? []).map((step, index, sectionSteps) => ({
      step,
      sectionTitle,
      isFirst: index === 0,
      isLast: index === sectionSteps.length - 1,
      isNameRepeated: countByName.get(step.item.displayName) !== 1,
    })),
  );
}

/** Returns what happened to `step`, or else why it matters, or null when there is nothing to say. */
function getStepNote(step: PlanStep, formatTime: (isoTime: string) => string): string | null {
  const { credential, findings, status } = step.item;
  if (status === 'done' && credential.status.kind === 'done') {
    const { outcome } = credential.status;
    if (outcome === 'refreshed') return `Refreshed ${formatTime(credential.updatedAt)}`;
    if (outcome === 'kept') return findings.breachCount > 0 ? 'Kept, and still breached' : 'Kept';
    return SET_ASIDE_LABELS[outcome];
  }
  if (credential.status.kind === 'skipped' && credential.status.reason === 'awaitingEmail') {
    return 'Waiting for a reset email';
  }
  if (step.resettableCount > 0) return `Can reset ${formatNumber(step.resettableCount)} of your logins`;
  return step.category === 'phone' ? 'Receives your sign-in codes' : null;
}

/** Returns the lines below the name of `row`. */
export function listDetailLines(
  { step, isNameRepeated }: PlanRow,
  formatTime: (isoTime: string) => string,
): string[] {
  const addressCount = listAddresses(step.item.credential).length;
  const username = getUsernameLabel(step.item.login);
  const note = getStepNote(step, formatTime);
  if (note !== null) return isNameRepeated ? [username, note] : [note];
  return [addressCount > 1 ? `${username} · ${formatCount(addressCount, 'address', 'addresses')}` : username];
}
