import type { AuditPhase } from '../../../stores/auditStore';
import type { StatusMessageProps } from '../../components/StatusMessage';

export const AUDIT_MESSAGES: Record<AuditPhase, StatusMessageProps> = {
  // The screen is open in this phase only after a failed save or an exception.
  idle: {
    icon: 'alert',
    tone: 'warning',
    title: 'The check didn’t finish',
    message: 'Your logins are saved, but some results aren’t. Try again.',
  },
  running: { icon: 'scan', title: 'Checking your passwords', message: 'The riskiest ones go first.' },
  finished: { icon: 'check', title: 'Check complete', message: 'Your queue is sorted, riskiest first.' },
  offline: {
    icon: 'offline',
    tone: 'warning',
    title: 'You’re offline',
    message: 'We looked for weak and reused passwords. The breach check is waiting for a connection.',
  },
  serviceError: {
    icon: 'alert',
    tone: 'warning',
    title: 'The breach check didn’t finish',
    message: 'The breach service didn’t answer. On public Wi-Fi, you may need to sign in first.',
  },
  cancelled: {
    icon: 'pause',
    tone: 'neutral',
    title: 'Check stopped',
    message: 'The results so far are saved. Finish the check whenever you like.',
  },
};
