import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { AuditPhase } from '../../stores/auditStore';
import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { Card } from '../components/Card';
import { Touchable } from '../components/Touchable';
import { formatCount } from '../formatCount';
import { useStores, useVaultState } from '../hooks/useStores';
import { CheckProgressBar } from './CheckProgressBar';

const CAUSES: Partial<Record<AuditPhase, string>> = {
  offline: 'You’re offline.',
  serviceError: 'The breach service didn’t answer.',
  cancelled: 'You stopped the check.',
};

/** Shows the running breach check, or offers a retry while any entry is unchecked. */
export function BreachCheckBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { auditStore } = useStores();
  const phase = useStore(auditStore, (state) => state.phase);
  const isCheckingOne = useStore(auditStore, (state) => state.singleCheckCount > 0);
  const uncheckedCount = useVaultState(
    ({ summary }) => summary.breachPendingCount + summary.breachErrorCount,
  );

  const hasErrors = useVaultState(({ summary }) => summary.breachErrorCount > 0);

  if (phase === 'running') {
    return (
      <Touchable accessibilityHint="Opens the breach check" onPress={() => navigation.navigate('Audit')}>
        <Card>
          <CheckProgressBar />
        </Card>
      </Touchable>
    );
  }
  if (uncheckedCount === 0 || isCheckingOne) return null;
  return (
    <Callout
      tone="warning"
      icon={phase === 'offline' ? 'offline' : 'pending'}
      title={`${formatCount(uncheckedCount, 'login')} not checked for breaches`}
      message={`${CAUSES[phase] ?? (hasErrors ? CAUSES.serviceError : 'The check needs a connection.')} You can keep fixing passwords meanwhile.`}
    >
      <Button
        label="Retry breach check"
        variant="raised"
        icon="refresh"
        onPress={() => void auditStore.getState().runAudit('unchecked')}
      />
    </Callout>
  );
}
