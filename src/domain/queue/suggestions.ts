import { isCheckOverdue } from '../audit/audit';
import { isOutOfDateInBrowser } from '../credential/passwords';
import type { Plan } from '../plan/buildPlan';
import { formatLocalDate } from '../progress/refreshEvent';
import type { Vault, VaultChange } from '../vault/vault';
import type { QueueItem } from './buildQueue';
import { listCredentialItems } from './credentialLists';
import type { QueueSummary } from './summarizeQueue';

export type DismissibleKind = keyof Vault['suggestionDismissals'];

export type Suggestion =
  | { kind: 'unfinished'; firstItem: QueueItem; count: number }
  | { kind: 'savePasswords'; count: number }
  | { kind: 'deleteExport'; fileCount: number }
  | { kind: 'checkOverdue'; oldestCheckedAt: string }
  | { kind: 'keepStrong'; count: number };

interface SuggestionSource {
  vault: Vault;
  queue: readonly QueueItem[];
  summary: QueueSummary;
  plan: Plan;
}

/**
 * Returns the most urgent suggestion that is not dismissed. `now` is in epoch milliseconds.
 *
 * The two reminders apply until their task is done, so their dismissal lasts for the calendar day, during which
 * the later suggestions show. `checkOverdue` stays dismissed until a later check, and `keepStrong` permanently.
 */
export function findSuggestion(source: SuggestionSource, now: number): Suggestion | null {
  const { vault, summary, plan } = source;
  const dismissals = vault.suggestionDismissals;
  const isDismissedToday = (dismissedAt: string | undefined): boolean =>
    dismissedAt !== undefined && formatLocalDate(dismissedAt) === formatLocalDate(new Date(now));

  const unfinishedItems = listCredentialItems(source, { kind: 'unfinished' });
  const [firstItem] = unfinishedItems;
  if (firstItem) return { kind: 'unfinished', firstItem, count: unfinishedItems.length };

  const outOfDateCount = vault.credentials.filter(isOutOfDateInBrowser).length;
  if (outOfDateCount > 0 && !isDismissedToday(dismissals.savePasswords)) {
    return { kind: 'savePasswords', count: outOfDateCount };
  }

  if (vault.plaintextFiles.length > 0 && !isDismissedToday(dismissals.deleteExport)) {
    return { kind: 'deleteExport', fileCount: vault.plaintextFiles.length };
  }

  const { oldestCheckedAt } = summary;
  // ISO 8601 times in UTC compare as strings.
  if (
    oldestCheckedAt !== null &&
    isCheckOverdue(summary, now) &&
    (dismissals.checkOverdue ?? '') < oldestCheckedAt
  ) {
    return { kind: 'checkOverdue', oldestCheckedAt };
  }

  // Once the plan has no steps, the stage card makes this offer.
  if (plan.strongItems.length > 0 && plan.steps.length > 0 && dismissals.keepStrong === undefined) {
    return { kind: 'keepStrong', count: plan.strongItems.length };
  }
  return null;
}

export function dismissSuggestion(kind: DismissibleKind): VaultChange {
  return (vault, { now }) => ({
    ...vault,
    suggestionDismissals: { ...vault.suggestionDismissals, [kind]: now },
  });
}
