import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { findAccountMatches } from '../../../domain/credential/accountMatches';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { ListCard, SectionLabel } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { getAddressLabel, getUsernameLabel } from '../../features/credentialLabels';
import { SiteIcon } from '../../features/SiteIcon';
import { formatNumber } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';
import { CombineSheet } from './CombineSheet';
import type { StackNavigation } from './credentialRoutes';

const MAX_LISTED_COUNT = 4;

interface RelatedItems {
  /** Plausibly the same account, and the user has not said otherwise. */
  suggestedItems: QueueItem[];
  /** The others with the same password. */
  sharingItems: QueueItem[];
  /** Every item that can be combined with this one, the plausible ones first. */
  combinableItems: QueueItem[];
}

function findRelatedItems(queue: readonly QueueItem[], { credential }: QueueItem): RelatedItems {
  const credentials = queue.map((other) => other.credential);
  const matches = new Set(findAccountMatches(credentials, credential));
  const matchItems = queue.filter((other) => matches.has(other.credential));
  const suggestedItems = new Set(
    matchItems.filter((other) => !credential.isAccountConfirmed || !other.credential.isAccountConfirmed),
  );
  const sharingItems = queue.filter(
    (other) =>
      other.credential.password === credential.password &&
      other.credential !== credential &&
      !suggestedItems.has(other),
  );
  return {
    suggestedItems: [...suggestedItems],
    sharingItems,
    combinableItems: [...new Set([...suggestedItems, ...matchItems, ...sharingItems])],
  };
}

/** Lists the credentials that may be the account of `item`, then the others that have its password. */
export function RelatedCredentials({ item }: { item: QueueItem }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const queue = useVaultState((state) => state.queue);
  const [isCombining, setIsCombining] = useState(false);
  const { suggestedItems, sharingItems, combinableItems } = useMemo(
    () => findRelatedItems(queue, item),
    [queue, item],
  );

  function renderItem(other: QueueItem): ReactElement {
    return (
      <ListRow
        key={other.credential.id}
        leading={<SiteIcon item={other} size={36} />}
        title={other.displayName}
        subtitle={describeRelatedItem(other)}
        hasChevron
        onPress={() => navigation.push('Detail', { credentialId: other.credential.id })}
      />
    );
  }

  const unlistedCount = suggestedItems.length - MAX_LISTED_COUNT;
  const combineRow = (
    <ListRow
      icon="combine"
      title="Combine as one account"
      subtitle={
        unlistedCount > 0
          ? `With these and ${formatNumber(unlistedCount)} more`
          : 'If another login is this same account'
      }
      titleColor="accent"
      onPress={() => setIsCombining(true)}
    />
  );
  return (
    <>
      {suggestedItems.length > 0 && <SectionLabel>May be the same account</SectionLabel>}
      <ListCard>
        {suggestedItems.slice(0, MAX_LISTED_COUNT).map(renderItem)}
        {suggestedItems.length > 0 && combineRow}
      </ListCard>
      {sharingItems.length > 0 && <SectionLabel>Same password</SectionLabel>}
      <ListCard>
        {sharingItems.slice(0, MAX_LISTED_COUNT).map(renderItem)}
        {sharingItems.length > MAX_LISTED_COUNT && (
          <ListRow
            title="See all with this password"
            titleColor="accent"
            hasChevron
            onPress={() =>
              navigation.push('CredentialList', { kind: 'sharedPassword', credentialId: item.credential.id })
            }
          />
        )}
        {suggestedItems.length === 0 && combinableItems.length > 0 && combineRow}
      </ListCard>
      {isCombining && (
        <CombineSheet
          item={item}
          combinableItems={combinableItems}
          suggestedItems={suggestedItems}
          onClose={() => setIsCombining(false)}
        />
      )}
    </>
  );
}

/** Returns the username, with the address unless the display name is the address. */
function describeRelatedItem({ displayName, login }: QueueItem): string {
  const address = getAddressLabel(login);
  return address === displayName ? getUsernameLabel(login) : `${address}\n${getUsernameLabel(login)}`;
}
