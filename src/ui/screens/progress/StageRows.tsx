import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { STAGES, type Stage } from '../../../domain/plan/buildPlan';
import { getStageProgress } from '../../../domain/plan/planNavigation';
import { countUndecided } from '../../../domain/progress/progress';
import { ListCard, SectionLabel } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { STAGE_APPEARANCE, STAGE_LABELS } from '../../features/credentialLabels';
import { formatNumber } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';

function StageRow({ stage }: { stage: Stage }): ReactElement {
  const navigation = useNavigation();
  const plan = useVaultState((state) => state.plan);
  const queue = useVaultState((state) => state.queue);
  const { doneCount, totalCount } = getStageProgress(plan, stage);
  const emptyMessage = countUndecided(queue, plan, stage) > 0 ? 'None found so far' : 'Nothing to change';
  return (
    <ListRow
      leading={
        <ProgressRing
          fraction={doneCount / Math.max(1, totalCount)}
          size={40}
          strokeWidth={4}
          color="accent"
          trackColor="inset"
        >
          <Icon
            name={STAGE_APPEARANCE[stage].icon}
            color={doneCount > 0 ? 'accent' : 'textMuted'}
            size={16}
          />
        </ProgressRing>
      }
      title={STAGE_LABELS[stage]}
      subtitle={
        totalCount > 0 ? `${formatNumber(doneCount)} of ${formatNumber(totalCount)} done` : emptyMessage
      }
      hasChevron
      onPress={() => navigation.navigate('Plan', { stage })}
    />
  );
}

export function StageRows(): ReactElement {
  return (
    <>
      <SectionLabel>Your plan</SectionLabel>
      <ListCard>
        {STAGES.map((stage) => (
          <StageRow key={stage} stage={stage} />
        ))}
      </ListCard>
    </>
  );
}
