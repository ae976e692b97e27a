import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getCredentialId, type QueueItem } from '../../../domain/queue/buildQueue';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { describeResult } from '../../features/auditMessages';
import { SiteIcon } from '../../features/SiteIcon';
import type { AuditResult } from '../../hooks/useAuditResult';
import { FindingCounts } from './FindingCounts';

/** The list is not virtualized, and an import can add thousands. */
const MAX_ROW_COUNT = 20;

/** What a finished audit found. */
export function AuditFindings({ result: { audit, newBreaches } }: { result: AuditResult }): ReactElement {
  const navigation = useNavigation();
  const listIds = newBreaches.map(getCredentialId);

  function openItem({ credential: { id: credentialId }, status }: QueueItem): void {
    if (status === 'done') navigation.navigate('Detail', { credentialId });
    else navigation.navigate('Refresh', { credentialId, listIds });
  }

  return (
    <Column gap="lg">
      <StatusMessage {...describeResult(audit, newBreaches)} isLarge />
      {newBreaches.length === 0 ? (
        <FindingCounts />
      ) : (
        <ListCard>
          {newBreaches.slice(0, MAX_ROW_COUNT).map((item) => (
            <ListRow
              key={item.credential.id}
              leading={<SiteIcon item={item} />}
              title={item.displayName}
              subtitle={item.login.username}
              hasChevron
              onPress={() => openItem(item)}
            />
          ))}
          {newBreaches.length > MAX_ROW_COUNT && (
            <ListRow
              title="See all breached logins"
              titleColor="accent"
              hasChevron
              onPress={() => navigation.navigate('CredentialList', { kind: 'finding', finding: 'breached' })}
            />
          )}
        </ListCard>
      )}
    </Column>
  );
}
