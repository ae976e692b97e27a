import type { ReactElement } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { FINDING_APPEARANCE } from '../../features/findingAppearance';
import { formatNumber } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';

const COUNTED_KINDS = ['breached', 'reused', 'weak'] as const;

/** The counts of the open credentials, as the queue has them. */
export function FindingCounts(): ReactElement {
  const { openFindingCounts, breachPendingCount, breachErrorCount, oldestCheckedAt } = useVaultState(
    (state) => state.summary,
  );
  return (
    <ListCard>
      {COUNTED_KINDS.map((kind) => {
        const { label, icon, tone } = FINDING_APPEARANCE[kind];
        const isPartial = kind === 'breached' && breachPendingCount + breachErrorCount > 0;
        const trailing = (
          <Text variant="title" isCounter>
            {isPartial && oldestCheckedAt === null ? '?' : formatNumber(openFindingCounts[kind])}
          </Text>
        );
        const title = isPartial ? `${label} so far` : label;
        return <ListRow key={kind} icon={icon} tone={tone} title={title} trailing={trailing} />;
      })}
    </ListCard>
  );
}
