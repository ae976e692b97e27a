import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { isActivePhase } from '../../../stores/auditStore';
import { Button } from '../../components/Button';
import { Screen, ScrollContent } from '../../features/Screen';
import { useAuditResult } from '../../hooks/useAuditResult';
import { useStores } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { AuditFindings } from './AuditFindings';
import { AuditStatus } from './AuditStatus';

export function AuditScreen({ navigation }: StackScreenProps<'Audit'>): ReactElement {
  const { auditStore } = useStores();
  const { cancelAudit, dismissResult, retryAudit } = auditStore.getState();
  const phase = useStore(auditStore, (state) => state.phase);
  const result = useAuditResult();
  const isFocused = useIsFocused();

  const isPlanReady = result?.audit.kind === 'first';
  // A check outside an audit has no result to show, and neither has an import that was undone.
  const isEmpty = phase === 'idle' && result === null;
  useEffect(() => {
    if (isFocused && isPlanReady) navigation.replace('PlanSummary');
    if (isFocused && isEmpty) navigation.popTo('Tabs');
  }, [isEmpty, isFocused, isPlanReady, navigation]);
  // Leaving this screen by any means dismisses a result that it shows. An unfinished audit is not affected.
  useEffect(() => {
    if (!isPlanReady) return navigation.addListener('beforeRemove', () => void dismissResult());
  }, [dismissResult, isPlanReady, navigation]);

  const isActive = result === null && isActivePhase(phase);
  const isStopped = result === null && !isActive && !isEmpty;
  const footer = (
    <>
      <Button
        label="Start fixing now"
        variant={isActive ? 'tonal' : 'filled'}
        isLarge
        onPress={() => navigation.popTo('Tabs', { screen: 'Queue' })}
      />
      {isActive && <Button label="Cancel" variant="text" onPress={cancelAudit} />}
      {isStopped && <Button label="Retry breach check" variant="text" onPress={() => void retryAudit()} />}
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent isCentered>
        {result ? <AuditFindings result={result} /> : phase !== 'idle' && <AuditStatus phase={phase} />}
      </ScrollContent>
    </Screen>
  );
}
