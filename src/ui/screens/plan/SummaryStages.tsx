import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { STAGES, type Plan, type Stage } from '../../../domain/plan/buildPlan';
import { listOpenSteps } from '../../../domain/progress/progress';
import { Card, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { STAGE_APPEARANCE, STAGE_LABELS } from '../../features/credentialLabels';
import { SITE_ICON_SIZE } from '../../features/SiteIcon';
import { SiteIconRow } from '../../features/SiteIconRow';
import { formatCount } from '../../formatCount';
import { describeOpenCount } from './summaryMessages';

const MAX_ICON_COUNT = 5;

interface Props {
  plan: Plan;
  /** True when every check has finished. Until then nothing is called strong. */
  isChecked: boolean;
}

function getStageTitle(stage: Stage): string {
  return `${STAGES.indexOf(stage) + 1} · ${STAGE_LABELS[stage]}`;
}

function FirstStageCard({ plan, stage, isChecked }: Props & { stage: Stage }): ReactElement {
  const navigation = useNavigation();
  const items = listOpenSteps(plan, stage).map(({ item }) => item);
  return (
    <Touchable onPress={() => navigation.navigate('Plan', { stage })}>
      <Card background="hero">
        <SiteIconRow items={items} maxCount={MAX_ICON_COUNT} size={SITE_ICON_SIZE} />
        <Row>
          <Column isFlexible>
            <Text variant="headline" color="onHero">
              {getStageTitle(stage)}
            </Text>
            <Text variant="footnote" color="onHeroMuted">
              {describeOpenCount(stage, items.length, isChecked)}
            </Text>
          </Column>
          <Icon name="forward" color="onHeroMuted" />
        </Row>
      </Card>
    </Touchable>
  );
}

/** The first stage that has a step is a hero card. The other stages and the strong credentials are rows. */
export function SummaryStages({ plan, isChecked }: Props): ReactElement {
  const navigation = useNavigation();
  const firstStage = plan.steps[0]?.stage;
  const strongCount = isChecked ? plan.strongItems.length : 0;

  function renderStageRow(stage: Stage): ReactElement {
    return (
      <ListRow
        key={stage}
        icon={STAGE_APPEARANCE[stage].icon}
        tone="neutral"
        title={getStageTitle(stage)}
        subtitle={describeOpenCount(stage, listOpenSteps(plan, stage).length, isChecked)}
        hasChevron
        onPress={() => navigation.navigate('Plan', { stage })}
      />
    );
  }

  const firstIndex = firstStage ? STAGES.indexOf(firstStage) : 0;
  return (
    <>
      <ListCard>{STAGES.slice(0, firstIndex).map(renderStageRow)}</ListCard>
      {firstStage && <FirstStageCard plan={plan} stage={firstStage} isChecked={isChecked} />}
      <ListCard>
        {firstStage && STAGES.slice(firstIndex + 1).map(renderStageRow)}
        {strongCount > 0 && (
          <ListRow
            icon="healthy"
            title={`${formatCount(strongCount, 'is', 'are')} already strong`}
            subtitle="No need to change"
            hasChevron
            onPress={() => navigation.navigate('CredentialList', { kind: 'strong' })}
          />
        )}
      </ListCard>
    </>
  );
}
