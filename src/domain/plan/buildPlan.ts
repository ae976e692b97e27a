import { isChecked, isSetAside } from '../credential/credential';
import { isRefreshUnfinished } from '../credential/passwords';
import type { QueueItem } from '../queue/buildQueue';
import { createInboxIndex, type InboxIndex } from '../site/inboxes';
import { isKeyCategory, type SiteCategory } from '../site/siteCategory';
import { isLocalAddress } from '../site/siteRules';

export const STAGES = ['key', 'everyday', 'other'] as const;

export type Stage = (typeof STAGES)[number];

export interface PlanStep {
  item: QueueItem;
  stage: Stage;
  /** Null for a site that neither the catalogue nor a rule knows. */
  category: SiteCategory | null;
  /** The number of other credentials whose username is an address of this inbox. */
  resettableCount: number;
}

export interface Plan {
  /** The open credentials that need a change, in the order in which to refresh them. */
  steps: PlanStep[];
  /** The done credentials that needed a change, in the same order. */
  doneSteps: PlanStep[];
  /** Every key account that is not set aside, whether or not it needs a change, inboxes first. */
  keyAccounts: PlanStep[];
  /** The stage of every credential, also of one that is not in the plan. */
  stageById: ReadonlyMap<string, Stage>;
  /** The open, checked credentials that need no change, except any in mid-refresh. */
  strongItems: QueueItem[];
}

/** True when `item` has any finding other than No special. */
export function needsChange({ findings }: QueueItem): boolean {
  const { breachCount, reusedCount, weak, guessable, short } = findings;
  return breachCount > 0 || reusedCount > 0 || weak || guessable || short;
}

function getStage({ credential }: QueueItem, category: SiteCategory | null): Stage {
  if (credential.importanceOverride === 'key') return 'key';
  if (category === null) return 'other';
  return isKeyCategory(category) && credential.importanceOverride === null ? 'key' : 'everyday';
}

function createStep(item: QueueItem, inboxIndex: InboxIndex): PlanStep {
  const siteCategory = item.category ?? (inboxIndex.isCustomEmailDomain(item.login) ? 'work' : null);
  // Every inbox has a key category, which spares most credentials the lookup.
  const canBeInbox = siteCategory !== null && isKeyCategory(siteCategory);
  const resettableCount = canBeInbox ? inboxIndex.countResettableCredentials(item.login) : 0;
  const category = resettableCount > 0 ? 'email' : siteCategory;
  return { item, stage: getStage(item, category), category, resettableCount };
}

/** Orders `steps`, which are by risk score, and retains that order within each group. */
function sortSteps(steps: readonly PlanStep[]): PlanStep[] {
  const inboxes: PlanStep[] = [];
  const identityAndMoney: PlanStep[] = [];
  const otherKeyAccounts: PlanStep[] = [];
  const everydayAccounts: PlanStep[] = [];
  const otherSites: PlanStep[] = [];
  const localAddresses: PlanStep[] = [];

  function selectGroup({ stage, category, item: { login } }: PlanStep): PlanStep[] {
    if (stage === 'everyday') return everydayAccounts;
    if (stage === 'other')
      return login.host === '' || isLocalAddress(login.host) ? localAddresses : otherSites;
    if (category === 'email') return inboxes;
    return category === 'identity' || category === 'money' ? identityAndMoney : otherKeyAccounts;
  }

  for (const step of steps) selectGroup(step).push(step);
  inboxes.sort((left, right) => right.resettableCount - left.resettableCount);
  return inboxes.concat(identityAndMoney, otherKeyAccounts, everydayAccounts, otherSites, localAddresses);
}

function isRefreshed({ credential: { status } }: QueueItem): boolean {
  return status.kind === 'done' && status.outcome === 'refreshed';
}

/** `queue` is the result of `buildQueue`. */
export function buildPlan(queue: readonly QueueItem[]): Plan {
  const inboxIndex = createInboxIndex(queue.map(({ login }) => login.username));
  const steps: PlanStep[] = [];
  const doneSteps: PlanStep[] = [];
  const keyAccounts: PlanStep[] = [];
  const stageById = new Map<string, Stage>();
  const strongItems: QueueItem[] = [];

  for (const item of queue) {
    const step = createStep(item, inboxIndex);
    stageById.set(item.credential.id, step.stage);
    if (step.stage === 'key' && !isSetAside(item.credential)) keyAccounts.push(step);
    if (item.status === 'done') {
      if (isRefreshed(item) || needsChange(item)) doneSteps.push(step);
    } else if (needsChange(item)) {
      steps.push(step);
    } else if (isChecked(item.credential) && !isRefreshUnfinished(item.credential)) {
      strongItems.push(item);
    }
  }
  return {
    steps: sortSteps(steps),
    doneSteps: sortSteps(doneSteps),
    keyAccounts: sortSteps(keyAccounts),
    stageById,
    strongItems,
  };
}
