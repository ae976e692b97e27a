import { useState, type ReactElement } from 'react';
import type { Credential } from '../../../domain/credential/credential';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/ChoiceRows';
import { StatusMessage } from '../../components/StatusMessage';
import { CardList } from '../../features/CardList';
import { getAddressLabel, getUsernameLabel } from '../../features/credentialLabels';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { formatCount } from '../../formatCount';
import { useStores } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { useAccountSuggestions } from './useAccountSuggestions';

export function AccountGroupsScreen({ navigation }: StackScreenProps<'AccountGroups'>): ReactElement {
  const { credentialActions } = useStores();
  // Read once, so that the list does not change while the user reviews it.
  const [groups] = useState(useAccountSuggestions());
  const [selectedGroups, setSelectedGroups] = useState(groups);

  function toggleGroup(group: Credential[]): void {
    setSelectedGroups(
      selectedGroups.includes(group)
        ? selectedGroups.filter((other) => other !== group)
        : [...selectedGroups, group],
    );
  }

  async function confirmGroups(): Promise<void> {
    if ((await credentialActions.groupCredentials(selectedGroups)) && navigation.isFocused())
      navigation.goBack();
  }

  const footer = (
    <Button
      label={`Group ${formatCount(selectedGroups.length, 'account')}`}
      icon="link"
      isLarge
      isDisabled={selectedGroups.length === 0}
      onPress={() => void confirmGroups()}
    />
  );
  return (
    <Screen header={<StackHeader title="Same account" />} footer={footer}>
      <CardList
        items={groups}
        getKey={(group) => group.map(({ id }) => id).join()}
        header={
          <StatusMessage
            icon="link"
            title="One account, several addresses"
            message="Browsers save a login again for each address and app. Once grouped, they don’t count as reuse, and one refresh updates them all."
          />
        }
        renderRow={(group) => {
          const addresses = group.map(getAddressLabel).sort((left, right) => left.length - right.length);
          const usernames = new Set(group.map(getUsernameLabel));
          return (
            <SwitchRow
              title={addresses.join('\n')}
              subtitle={[...usernames].join(', ')}
              isChecked={selectedGroups.includes(group)}
              onPress={() => toggleGroup(group)}
            />
          );
        }}
      />
    </Screen>
  );
}
