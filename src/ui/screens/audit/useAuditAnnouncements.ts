import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { listNewBreaches } from '../../../domain/audit/audit';
import { useAnnouncement } from '../../components/useAnnouncement';
import { describeResult, PHASE_MESSAGES } from '../../features/auditMessages';
import { useStores } from '../../hooks/useStores';

/** Announces the start and the end of an audit, on whichever screen the user is by then. */
export function useAuditAnnouncements(): void {
  const { auditStore, vaultStore } = useStores();
  useAnnouncement(
    useStore(auditStore, ({ phase }) => (phase === 'idle' ? null : PHASE_MESSAGES[phase].title)),
  );
  // A subscription, since a result that is loaded at launch or changed by a refresh is not news.
  useEffect(
    () =>
      vaultStore.subscribe(({ queue, vault: { audit } }, previous) => {
        if (audit?.status !== 'finished' || (previous.vault.audit?.status ?? 'finished') === 'finished')
          return;
        AccessibilityInfo.announceForAccessibility(
          describeResult(audit, listNewBreaches(queue, audit)).title,
        );
      }),
    [vaultStore],
  );
}
