import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isActivePhase, type AuditPhase } from '../../../stores/auditStore';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { describeSavedResults, PHASE_MESSAGES } from '../../features/auditMessages';
import { CheckProgressBar } from '../../features/CheckProgressBar';
import { useVaultState } from '../../hooks/useStores';
import { FindingCounts } from './FindingCounts';

/** An audit that is running or has stopped. */
export function AuditStatus({ phase }: { phase: Exclude<AuditPhase, 'idle'> }): ReactElement {
  const navigation = useNavigation();
  const isFirstAudit = useVaultState(({ vault }) => vault.audit?.kind === 'first');
  const { totalCount, breachPendingCount, breachErrorCount } = useVaultState((state) => state.summary);
  const { message, ...status } = PHASE_MESSAGES[phase];
  const savedResults = describeSavedResults(totalCount - breachPendingCount - breachErrorCount, totalCount);
  return (
    <Column gap="lg">
      <StatusMessage
        {...status}
        message={phase === 'cancelled' ? `${savedResults} ${message}` : message}
        isLarge={isActivePhase(phase)}
      >
        {isFirstAudit && !isActivePhase(phase) && (
          <Button
            label="See your plan"
            variant="tonal"
            onPress={() => navigation.dispatch(StackActions.replace('PlanSummary'))}
          />
        )}
      </StatusMessage>
      <CheckProgressBar />
      <FindingCounts />
    </Column>
  );
}
