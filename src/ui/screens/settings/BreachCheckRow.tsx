import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ListRow';
import { formatNumber } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useColors } from '../../theme/colors';
import { AUDIT_MESSAGES } from '../audit/auditMessages';

export function BreachCheckRow(): ReactElement {
  const navigation = useNavigation();
  const { accent } = useColors();
  const formatTime = useTimeFormatter();
  const { phase, progress, runAudit } = useStore(useStores().auditStore);
  const { totalCount, oldestCheckedAt } = useVaultState((state) => state.summary);

  if (phase === 'running') {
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

  const hasFailed = phase === 'offline' || phase === 'serviceError';
  function describeLastRun(): string {
    if (totalCount === 0) return 'Import your passwords first';
    if (hasFailed) return `${AUDIT_MESSAGES[phase].title}. Tap to try again.`;
    return oldestCheckedAt ? `Last run ${formatTime(oldestCheckedAt)}` : 'Not run yet';
  }

  return (
    <ListRow
      icon="refresh"
      tone={hasFailed ? 'warning' : 'accent'}
      title="Re-run breach check"
      subtitle={describeLastRun()}
      isDisabled={totalCount === 0}
      onPress={() => void runAudit('all')}
    />
  );
}
