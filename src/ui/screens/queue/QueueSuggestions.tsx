import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { findPrimaryEmailCredential } from '../../../domain/accounts/primaryEmail';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { findInterruptedItem } from '../../../domain/refresh/nextItem';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { KeepHealthyRow } from '../../features/KeepHealthyRow';
import { SavePasswordsRow } from '../../features/SavePasswordsRow';
import { formatCount, formatNumber } from '../../formatCount';
import { useNotInBrowserCount } from '../../hooks/useNotInBrowserCount';
import { useVaultState } from '../../hooks/useStores';
import { useAccountSuggestions } from './useAccountSuggestions';

/** The shortcuts above the list, most urgent first. */
export const QueueSuggestions = memo(function QueueSuggestions(): ReactElement {
  const navigation = useNavigation();
  const queue = useDeferredValue(useVaultState((state) => state.queue));
  const { healthyOpenCount, toRefreshCount } = useVaultState((state) => state.summary);
  const interruptedItem = useMemo(() => findInterruptedItem(queue), [queue]);
  const primaryEmail = useMemo(() => findPrimaryEmailCredential(queue), [queue]);
  const groupCount = useAccountSuggestions().length;
  const notInBrowserCount = useNotInBrowserCount();

  const openRefresh = ({ credential }: QueueItem): void =>
    navigation.navigate('Refresh', { credentialId: credential.id });

  return (
    <ListCard>
      {interruptedItem && (
        <ListRow
          icon="resume"
          title={`Continue with ${interruptedItem.credential.name}`}
          subtitle="You copied a new password. Did the site take it?"
          hasChevron
          onPress={() => openRefresh(interruptedItem)}
        />
      )}
      {primaryEmail && primaryEmail.item !== interruptedItem && (
        <ListRow
          icon="inbox"
          tone="warning"
          title={`Start here: ${primaryEmail.item.credential.name}`}
          subtitle={`This inbox can reset ${formatNumber(primaryEmail.loginCount)} of your logins.`}
          hasChevron
          onPress={() => openRefresh(primaryEmail.item)}
        />
      )}
      {groupCount > 0 && (
        <ListRow
          icon="link"
          title={`${formatCount(groupCount, 'account')} saved more than once`}
          subtitle="Group the copies and refresh once."
          hasChevron
          onPress={() => navigation.navigate('AccountGroups')}
        />
      )}
      {healthyOpenCount > 0 && <KeepHealthyRow healthyCount={healthyOpenCount} />}
      {toRefreshCount === 0 && notInBrowserCount > 0 && (
        <SavePasswordsRow notInBrowserCount={notInBrowserCount} />
      )}
    </ListCard>
  );
});
