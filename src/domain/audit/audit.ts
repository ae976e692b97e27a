import { isChecked, type Credential } from '../credential/credential';
import { getHostKey } from '../credential/savedLogins';
import type { QueueItem } from '../queue/buildQueue';
import type { QueueSummary } from '../queue/summarizeQueue';
import type { ChangeContext, Vault } from '../vault/vault';
import type { AuditRecord } from './auditRecord';
import {
  applyBreachResults,
  applyPatternResults,
  type BreachResult,
  type PatternResult,
} from './checkResults';

const OVERDUE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export interface CheckResults {
  breachResults: readonly BreachResult[];
  patternResults: readonly PatternResult[];
}

/** Returns the record of an audit that follows `vault`. It inherits a result that the user has not seen. */
export function createAuditRecord({ audit, credentials }: Vault, { createId }: ChangeContext): AuditRecord {
  const inheritedKind = audit?.kind === 'rerun' && audit.status === 'finished' ? undefined : audit?.kind;
  return {
    id: createId(),
    kind: credentials.length === 0 ? 'first' : (inheritedKind ?? 'newPasswords'),
    status: 'unfinished',
    newlyBreachedIds: audit?.newlyBreachedIds ?? [],
  };
}

function listBreachKeys({ checks, password, savedLogins }: Credential): string[] {
  return checks.breachCount > 0 ? savedLogins.map((login) => `${getHostKey(login)}\0${password}`) : [];
}

/**
 * Returns the record of the audit of an import that turns the credentials of `vault` into `credentials`. One
 * that got a stored breach result for its password is not checked again, so it is listed from the start.
 */
export function createImportAuditRecord(
  vault: Vault,
  credentials: readonly Credential[],
  context: ChangeContext,
): AuditRecord {
  const record = createAuditRecord(vault, context);
  if (record.kind === 'first') return record;
  // Not by id, since Replace all gives new ones.
  const knownKeys = new Set(vault.credentials.flatMap(listBreachKeys));
  const breachedIds = credentials
    .filter(
      (credential) =>
        credential.checks.breachCount > 0 && !listBreachKeys(credential).some((key) => knownKeys.has(key)),
    )
    .map(({ id }) => id);
  return { ...record, newlyBreachedIds: record.newlyBreachedIds.concat(breachedIds) };
}

/** Returns `vault` with an unfinished audit of whatever lacks a result. */
export function startAudit(vault: Vault, context: ChangeContext): Vault {
  return { ...vault, audit: createAuditRecord(vault, context) };
}

/** Returns `vault` with every breach check pending. The known counts and their times stay. */
export function startRerun(vault: Vault, context: ChangeContext): Vault {
  return {
    ...vault,
    credentials: vault.credentials.map((credential) => ({
      ...credential,
      checks: { ...credential.checks, breachState: 'pending' },
    })),
    audit: { ...createAuditRecord(vault, context), kind: 'rerun' },
  };
}

function updateAuditRecord(vault: Vault, credentials: Credential[], isCancelled: boolean): Vault['audit'] {
  const { audit } = vault;
  if (credentials.length === 0) return null;
  if (audit === null || audit.status === 'finished') return audit;
  const stoppedStatus = isCancelled ? 'cancelled' : 'unfinished';
  const status = credentials.every(isChecked) ? 'finished' : stoppedStatus;
  const breachedIds = credentials
    .filter(
      ({ checks }, index) => checks.breachCount > 0 && vault.credentials[index]?.checks.breachCount === 0,
    )
    .map(({ id }) => id);
  if (audit.kind === 'first' || breachedIds.length === 0) {
    return status === audit.status ? audit : { ...audit, status };
  }
  return { ...audit, status, newlyBreachedIds: audit.newlyBreachedIds.concat(breachedIds) };
}

/** Returns `vault` with `results` and the audit's resulting status, or `vault` itself when nothing changes. */
export function recordCheckResults(
  vault: Vault,
  { breachResults, patternResults }: CheckResults,
  isCancelled: boolean,
  now: string,
): Vault {
  const credentials = applyPatternResults(
    applyBreachResults(vault.credentials, breachResults, now),
    patternResults,
  );
  const audit = updateAuditRecord(vault, credentials, isCancelled);
  if (credentials.some((credential, index) => credential !== vault.credentials[index])) {
    return { ...vault, credentials, audit };
  }
  return audit === vault.audit ? vault : { ...vault, audit };
}

/** Removes the record of a finished audit, once the user has seen its result. */
export function dismissAuditResult(vault: Vault): Vault {
  return vault.audit?.status === 'finished' ? { ...vault, audit: null } : vault;
}

/** Returns the items that `audit` found newly breached, and that are still breached. */
export function listNewBreaches(queue: readonly QueueItem[], audit: AuditRecord): QueueItem[] {
  const ids = new Set(audit.newlyBreachedIds);
  return queue.filter(({ credential, findings }) => ids.has(credential.id) && findings.breachCount > 0);
}

/** True when the oldest breach check is at least 30 days before `now`, which is in epoch milliseconds. */
export function isCheckOverdue(
  { oldestCheckedAt }: Pick<QueueSummary, 'oldestCheckedAt'>,
  now: number,
): boolean {
  return oldestCheckedAt !== null && now - Date.parse(oldestCheckedAt) >= OVERDUE_AGE_MS;
}
