import type { ReactElement } from 'react';
import { listFindingKinds } from '../../../domain/audit/findings';
import { isChecked } from '../../../domain/credential/credential';
import { isHealthy, type QueueItem } from '../../../domain/queue/buildQueue';
import { ListCard, SectionLabel } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { FINDING_APPEARANCE, getFindingLabel } from '../../features/findingAppearance';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { describeEntropy, describeFinding } from './findingDescriptions';

export function FindingsCard({ item }: { item: QueueItem }): ReactElement {
  const formatTime = useTimeFormatter();
  const { breachCheckedAt, breachState } = item.credential.checks;
  return (
    <>
      <SectionLabel>
        {breachCheckedAt ? `Findings · checked ${formatTime(breachCheckedAt)}` : 'Findings'}
      </SectionLabel>
      <ListCard>
        {listFindingKinds(item.findings).map((kind) => (
          <ListRow
            key={kind}
            icon={FINDING_APPEARANCE[kind].icon}
            tone={FINDING_APPEARANCE[kind].tone}
            title={getFindingLabel(kind, item.findings)}
            subtitle={describeFinding(kind, item.findings)}
          />
        ))}
        {isHealthy(item) && (
          <ListRow
            icon="healthy"
            title="Healthy"
            subtitle="Strong, used only here, and not in any known leak."
          />
        )}
        {!isChecked(item.credential) && (
          <ListRow
            icon="pending"
            tone="neutral"
            title="Not checked yet"
            subtitle={
              breachState === 'checked'
                ? 'Still looking for guessable patterns.'
                : 'The breach check hasn’t finished for this password.'
            }
          />
        )}
        <ListRow icon="password" tone="neutral" {...describeEntropy(item.findings)} />
      </ListCard>
    </>
  );
}
