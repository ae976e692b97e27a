import { useCallback, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FindingKind } from '../../../domain/audit/findings';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { CheckProgressBar } from '../../features/CheckProgressBar';
import { FINDING_APPEARANCE } from '../../features/findingAppearance';
import { Screen, ScrollContent } from '../../features/Screen';
import { formatNumber } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { AUDIT_MESSAGES } from './auditMessages';

/** Long enough to read the totals before the queue replaces them. */
const RESULT_DISPLAY_MS = 1_500;

function FindingCountRow({
  kind,
  count,
  title,
}: {
  kind: FindingKind;
  /** Null when it is not known. */
  count: number | null;
  title?: string;
}): ReactElement {
  const { label, icon, tone } = FINDING_APPEARANCE[kind];
  const trailing = (
    <Text variant="title" isCounter>
      {count === null ? '–' : formatNumber(count)}
    </Text>
  );
  return <ListRow icon={icon} tone={tone} title={title ?? label} trailing={trailing} />;
}

export function AuditScreen({ navigation }: StackScreenProps<'Audit'>): ReactElement {
  const { auditStore, clock } = useStores();
  const { cancelAudit, runAudit } = auditStore.getState();
  const phase = useStore(auditStore, (state) => state.phase);
  const breachedCount = useStore(auditStore, ({ progress }) =>
    progress.checkedCount > 0 ? progress.breachedCount : null,
  );
  const findingCounts = useVaultState(({ summary }) => summary.openFindingCounts);

  const showQueue = useCallback(() => navigation.popTo('Tabs', { screen: 'Queue' }), [navigation]);
  useEffect(() => {
    if (phase === 'finished') return clock.startTimer(showQueue, RESULT_DISPLAY_MS);
  }, [clock, phase, showQueue]);

  const footer = (
    <>
      <Button
        label="Start fixing now"
        variant={phase === 'running' ? 'tonal' : 'filled'}
        isLarge
        onPress={showQueue}
      />
      {phase === 'running' && <Button label="Cancel" variant="text" onPress={cancelAudit} />}
      {phase !== 'running' && phase !== 'finished' && (
        <Button label="Retry breach check" variant="text" onPress={() => void runAudit('unchecked')} />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent isCentered>
        <Column gap="xl">
          <StatusMessage {...AUDIT_MESSAGES[phase]} isLarge />
          <CheckProgressBar />
          <ListCard>
            <FindingCountRow
              kind="breached"
              title={phase === 'finished' ? undefined : 'Breached so far'}
              count={breachedCount}
            />
            <FindingCountRow kind="reused" count={findingCounts.reused} />
            <FindingCountRow kind="weak" count={findingCounts.weak} />
          </ListCard>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
