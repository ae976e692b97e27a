import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { AUDIT_MESSAGES } from './auditMessages';

/** Announces the start and the end of an audit, on whichever screen the user is by then. */
export function useAuditAnnouncements(): void {
  useAnnouncement(
    useStore(useStores().auditStore, ({ phase }) => (phase === 'idle' ? null : AUDIT_MESSAGES[phase].title)),
  );
}
