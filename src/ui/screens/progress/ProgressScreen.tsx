import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ListCard } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { BreachCheckBanner } from '../../features/BreachCheckBanner';
import { TabHeader } from '../../features/Headers';
import { SavePasswordsRow } from '../../features/SavePasswordsRow';
import { Screen, ScrollContent } from '../../features/Screen';
import { formatCount } from '../../formatCount';
import { useNotInBrowserCount } from '../../hooks/useNotInBrowserCount';
import { useVaultState } from '../../hooks/useStores';
import type { TabParamList } from '../../navigation/routes';
import { Celebration } from './Celebration';
import { FindingCounts } from './FindingCounts';
import { ProgressHero } from './ProgressHero';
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

/** A kept entry counts as done, so 100% alone would hide that its password has leaked. */
function KeptBreachedNote(): ReactElement | null {
  const count = useVaultState(({ summary }) => summary.keptBreachedCount);
  if (count === 0) return null;
  return (
    <Callout
      tone="warning"
      icon="breach"
      message={`${formatCount(count, 'password that you kept is', 'passwords that you kept are')} in known leaks. Look under Done in the queue.`}
    />
  );
}

export function ProgressScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Progress'>): ReactElement {
  const summary = useVaultState((state) => state.summary);
  const notInBrowserCount = useNotInBrowserCount();
  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ hasFinishedQueue: false })),
    [navigation],
  );
  const isCelebrating = route.params?.hasFinishedQueue === true && summary.todoCount === 0;
  const isComplete = summary.doneCount === summary.totalCount;

  return (
    <Screen header={<TabHeader title="Progress" />}>
      {summary.totalCount === 0 ? (
        <EmptyProgress />
      ) : (
        // The key returns the scroll position to the top, where the celebration is.
        <ScrollContent key={String(isCelebrating)}>
          {isCelebrating ? <Celebration summary={summary} /> : <ProgressHero summary={summary} />}
          <BreachCheckBanner />
          <ListCard>
            {notInBrowserCount > 0 && <SavePasswordsRow notInBrowserCount={notInBrowserCount} />}
          </ListCard>
          <StreakCard />
          {!isComplete && <FindingCounts counts={summary.openFindingCounts} />}
          <KeptBreachedNote />
        </ScrollContent>
      )}
    </Screen>
  );
}
