import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { isCheckOverdue } from '../../../domain/audit/audit';
import { isActivePhase } from '../../../stores/auditStore';
import { ListRow } from '../../components/ListRow';
import { describeResult, PHASE_MESSAGES } from '../../features/auditMessages';
import { formatCount, formatNumber } from '../../formatCount';
import { useAuditResult } from '../../hooks/useAuditResult';
import { useStores, useVaultState } from '../../hooks/useStores';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useColors } from '../../theme/colors';

export function BreachCheckRow(): ReactElement {
  const navigation = useNavigation();
  const { accent } = useColors();
  const formatTime = useTimeFormatter();
  const { auditStore, clock } = useStores();
  const { phase, progress, rerunAudit, retryAudit } = useStore(auditStore);
  const summary = useVaultState((state) => state.summary);
  const result = useAuditResult();

  if (isActivePhase(phase)) {
    return (
      <ListRow
        icon="scan"
        title="Checking for breaches"
        subtitle={`${formatNumber(progress.checkedCount)} of ${formatNumber(progress.totalCount)} checked`}
        trailing={<ActivityIndicator aria-hidden color={accent} />}
        onPress={() => navigation.navigate('Audit')}
      />
    );
  }

  if (phase !== 'idle') {
    const uncheckedCount = summary.breachPendingCount + summary.breachErrorCount;
    const remainder = uncheckedCount > 0 ? ` ${formatCount(uncheckedCount, 'login')} still to check.` : '';
    return (
      <ListRow
        icon="refresh"
        tone="warning"
        title="Finish breach check"
        subtitle={`${PHASE_MESSAGES[phase].title}.${remainder}`}
        onPress={() => void retryAudit()}
      />
    );
  }

  const isOverdue = isCheckOverdue(summary, clock.getTime());
  function describeLastRun(): string {
    if (summary.totalCount === 0) return 'Import your passwords first';
    if (summary.oldestCheckedAt === null) return 'Not run yet';
    const lastRun = `Last run ${formatTime(summary.oldestCheckedAt)}`;
    if (isOverdue) return `${lastRun}. It’s time to check again.`;
    return result?.audit.kind === 'rerun'
      ? `${lastRun}. ${describeResult(result.audit, result.newBreaches).title}.`
      : lastRun;
  }

  return (
    <ListRow
      icon="refresh"
      tone={isOverdue || result?.newBreaches.length ? 'warning' : 'accent'}
      title="Re-run breach check"
      subtitle={describeLastRun()}
      isDisabled={summary.totalCount === 0}
      onPress={() => void rerunAudit()}
    />
  );
}
