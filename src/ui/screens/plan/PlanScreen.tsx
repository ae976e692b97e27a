import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { STAGES, type Stage } from '../../../domain/plan/buildPlan';
import { findStartTarget } from '../../../domain/plan/planNavigation';
import { countUndecided, listOpenSteps, listStageSteps } from '../../../domain/progress/progress';
import { findQueueItem } from '../../../domain/queue/buildQueue';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ListCardSegment, SectionLabel } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { useHasLargeText } from '../../components/useIsNarrowLayout';
import { STAGE_APPEARANCE } from '../../features/credentialLabels';
import { StackHeader } from '../../features/Headers';
import { Screen, SCROLL_PROPS } from '../../features/Screen';
import { shortenName } from '../../features/shortNames';
import { formatCount, formatNumber } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { buildPlanRows, listDetailLines } from './planRows';
import { PlanStepRow } from './PlanStepRow';

const STAGE_DESCRIPTIONS: Record<Stage, string> = {
  key: 'Key accounts are your email, money, ID, health, phone and work.',
  everyday: 'Everyday accounts are well-known shopping, social, travel and streaming sites.',
  other: 'This stage is for smaller sites, apps and devices at home.',
};

function EmptyStage({ stage }: { stage: Stage }): ReactElement {
  const undecidedCount = useVaultState(({ queue, plan }) => countUndecided(queue, plan, stage));
  const { icon, noun } = STAGE_APPEARANCE[stage];
  return undecidedCount > 0 ? (
    <StatusMessage
      icon="pending"
      tone="warning"
      title="None found so far"
      message={`${formatCount(undecidedCount, `${noun} is`, `${noun}s are`)} not checked yet.`}
    />
  ) : (
    <StatusMessage icon={icon} title={`No ${noun}s to change`} message={STAGE_DESCRIPTIONS[stage]} />
  );
}

function KeyAccountHint(): ReactElement {
  return (
    <Callout
      tone="neutral"
      icon="keyAccount"
      title="Any login can be a key account"
      message="Turn on Key account in its Details, or select several in the queue and tap Key."
    />
  );
}

function StageList({ stage, header }: { stage: Stage; header?: ReactElement }): ReactElement {
  const plan = useVaultState((state) => state.plan);
  const rows = useMemo(() => buildPlanRows(listStageSteps(plan, stage)), [plan, stage]);
  const formatTime = useTimeFormatter();
  return (
    <FlatList
      {...SCROLL_PROPS}
      data={rows}
      keyExtractor={({ step }) => step.item.credential.id}
      renderItem={({ item: row }) => (
        <>
          {row.isFirst && (
            <View style={styles.sectionLabel}>
              <SectionLabel>{row.sectionTitle}</SectionLabel>
            </View>
          )}
          <ListCardSegment isFirst={row.isFirst} isLast={row.isLast}>
            <PlanStepRow item={row.step.item} detailLines={listDetailLines(row, formatTime)} />
          </ListCardSegment>
        </>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Column isFlexible style={styles.emptyStage}>
          <EmptyStage stage={stage} />
        </Column>
      }
      ListFooterComponent={KeyAccountHint}
      ListFooterComponentStyle={styles.hint}
    />
  );
}

export function PlanScreen({ navigation, route }: StackScreenProps<'Plan'>): ReactElement {
  const { stage } = route.params;
  const hasLargeText = useHasLargeText();
  const plan = useVaultState((state) => state.plan);
  const startTarget = findStartTarget(listOpenSteps(plan, stage));
  const startItem = useVaultState(
    ({ queue }) => startTarget && findQueueItem(queue, startTarget.credentialId),
  );
  const options = STAGES.map((value) => ({
    value,
    label: `${STAGE_APPEARANCE[value].shortLabel} ${formatNumber(listOpenSteps(plan, value).length)}`,
  }));

  const footer = startTarget && startItem && (
    <Button
      label={`Start with ${shortenName(startItem)}`}
      isLarge
      onPress={() => navigation.navigate('Refresh', startTarget)}
    />
  );
  const stageControl = (
    <SegmentedControl
      label="Stage"
      options={options}
      selectedValue={stage}
      onSelect={(selectedStage) => navigation.setParams({ stage: selectedStage })}
    />
  );
  return (
    <Screen header={<StackHeader title="Your plan" />} footer={footer}>
      {!hasLargeText && <View style={styles.stages}>{stageControl}</View>}
      {/* The key returns the scroll position to the top. */}
      <StageList key={stage} stage={stage} header={hasLargeText ? stageControl : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stages: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  sectionLabel: { marginTop: SPACING.sm, marginBottom: SPACING.md },
  emptyStage: { justifyContent: 'center' },
  hint: { marginTop: SPACING.lg },
});
