import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { findTodoStep } from '../../../domain/progress/progress';
import type { QueueSummary } from '../../../domain/queue/summarizeQueue';
import { Button } from '../../components/Button';
import { ListCard, SectionLabel } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatusMessage } from '../../components/StatusMessage';
import { BreachCheckBanner } from '../../features/BreachCheckBanner';
import { FindingTiles } from '../../features/FindingTiles';
import { FollowUpTasks } from '../../features/FollowUpTasks';
import { TabHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { useVaultState } from '../../hooks/useStores';
import type { TabParamList } from '../../navigation/routes';
import { ProgressHero } from './ProgressHero';
import { describeKeptBreached } from './progressMessages';
import { StageRows } from './StageRows';
import { StreakCard } from './StreakCard';

function EmptyProgress(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollContent isCentered>
      <StatusMessage
        icon="progress"
        title="Nothing to track yet"
        message="Import your passwords, and your progress and streak will show here."
      >
        <Button label="Import CSV" icon="import" isLarge onPress={() => navigation.navigate('Import')} />
      </StatusMessage>
    </ScrollContent>
  );
}

/** A kept credential counts as done, so the ring alone would hide that its password has leaked. */
function KeptBreachedWarning({ summary }: { summary: QueueSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="breach"
        tone="danger"
        title={describeKeptBreached(summary)}
        titleColor="danger"
        subtitle="Attackers try leaked passwords first"
        hasChevron
        onPress={() => navigation.navigate('CredentialList', { kind: 'keptBreached' })}
      />
    </ListCard>
  );
}

export function ProgressScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Progress'>): ReactElement {
  const summary = useVaultState((state) => state.summary);
  const hasTodoStep = useVaultState(({ plan }) => findTodoStep(plan.steps) !== undefined);
  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ hasFinishedQueue: false })),
    [navigation],
  );
  const hasFinishedQueue = route.params?.hasFinishedQueue === true && !hasTodoStep;

  return (
    <Screen header={<TabHeader title="Progress" />}>
      {summary.totalCount === 0 ? (
        <EmptyProgress />
      ) : (
        // The key returns the scroll position to the top, where the result is.
        <ScrollContent key={String(hasFinishedQueue)}>
          {summary.keptBreachedCount > 0 && <KeptBreachedWarning summary={summary} />}
          <ProgressHero hasFinishedQueue={hasFinishedQueue} />
          <BreachCheckBanner />
          {!hasTodoStep && <FollowUpTasks title="Before you stop" />}
          <StageRows />
          <StreakCard />
          {summary.doneCount < summary.totalCount && (
            <>
              <SectionLabel>Still to fix</SectionLabel>
              <FindingTiles kinds={['breached', 'reused', 'weak']} />
              <FindingTiles kinds={['guessable', 'short', 'noSpecial']} />
            </>
          )}
          {hasTodoStep && <FollowUpTasks title="Also to do" />}
        </ScrollContent>
      )}
    </Screen>
  );
}
