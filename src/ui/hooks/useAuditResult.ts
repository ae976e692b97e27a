import { useMemo } from 'react';
import { listNewBreaches } from '../../domain/audit/audit';
import type { AuditRecord } from '../../domain/audit/auditRecord';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { useVaultState } from './useStores';

export interface AuditResult {
  audit: AuditRecord;
  newBreaches: QueueItem[];
}

/** Returns the result of a finished audit until the user dismisses it, and null at any other time. */
export function useAuditResult(): AuditResult | null {
  const audit = useVaultState(({ vault }) => (vault.audit?.status === 'finished' ? vault.audit : null));
  const queue = useVaultState((state) => (audit ? state.queue : null));
  return useMemo(
    () => audit && queue && { audit, newBreaches: listNewBreaches(queue, audit) },
    [audit, queue],
  );
}
