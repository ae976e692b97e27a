import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { selectPasswordSource } from '../../../domain/credential/accounts';
import { getCredentialId, type QueueItem } from '../../../domain/queue/buildQueue';
import { searchQueue } from '../../../domain/queue/searchQueue';
import { Callout } from '../../components/Callout';
import { CheckboxRow } from '../../components/ChoiceRows';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { getAddressLabel, getUsernameLabel } from '../../features/credentialLabels';
import { formatCount, formatNumber } from '../../formatCount';
import { useStores } from '../../hooks/useStores';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import { closeCredentialRoutes, type StackNavigation } from './credentialRoutes';

/** Beyond this many rows, the suggested ones aside, the user searches instead. */
const MAX_LISTED_COUNT = 5;

interface Props {
  item: QueueItem;
  combinableItems: QueueItem[];
  /** The first of `combinableItems`, which start selected. */
  suggestedItems: QueueItem[];
  onClose: () => void;
}

function describeResultingPassword(item: QueueItem, selectedItems: readonly QueueItem[]): string {
  const others = selectedItems.map(({ credential }) => credential);
  if (others.every(({ password }) => password === item.credential.password))
    return 'The account keeps the password that they share.';
  const source = selectPasswordSource(item.credential, others);
  const { login } = selectedItems.find(({ credential }) => credential === source) ?? item;
  const origin = source.passwordOrigin === 'local' ? 'that you set here' : 'saved';
  return `The account gets the password ${origin} for ${getAddressLabel(login)}. Any other stays in its history.`;
}

export function CombineSheet({ item, combinableItems, suggestedItems, onClose }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { credentialActions } = useStores();
  const offerUndo = useUndoOffer();
  const [selectedIds, setSelectedIds] = useState(() => new Set(suggestedItems.map(getCredentialId)));
  const [query, setQuery] = useState('');
  const listedCount = Math.max(MAX_LISTED_COUNT, suggestedItems.length);
  const foundItems = searchQueue(combinableItems, query);
  const selectedItems = combinableItems.filter((other) => selectedIds.has(getCredentialId(other)));
  // A selected row stays in view, so that nothing is combined unseen.
  const listedItems = [...new Set([...foundItems.slice(0, listedCount), ...selectedItems])];
  const unlistedCount = new Set([...foundItems, ...selectedItems]).size - listedItems.length;

  function toggleItem(credentialId: string): void {
    const ids = new Set(selectedIds);
    if (!ids.delete(credentialId)) ids.add(credentialId);
    setSelectedIds(ids);
  }

  async function combineItems(): Promise<void> {
    onClose();
    const sameIds = selectedItems.map(getCredentialId);
    const separateIds = suggestedItems.map(getCredentialId).filter((id) => !selectedIds.has(id));
    const change = credentialActions.confirmAccount(getCredentialId(item), sameIds, separateIds);
    if (await offerUndo(change, `${formatCount(sameIds.length + 1, 'login')} combined`))
      closeCredentialRoutes(navigation, sameIds);
  }

  return (
    <ConfirmationSheet
      title="Which are the same account?"
      message={`Tick those that sign in to your ${item.displayName} account. One refresh will then cover them all.`}
      confirmLabel="Combine"
      isConfirmDisabled={selectedItems.length === 0}
      onConfirm={() => void combineItems()}
      onCancel={onClose}
    >
      {combinableItems.length > listedCount && (
        <TextField
          label="Find a login"
          placeholder="Site or username"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View>
        {listedItems.map((other) => (
          <CheckboxRow
            key={getCredentialId(other)}
            title={getAddressLabel(other.login)}
            subtitle={getUsernameLabel(other.login)}
            isChecked={selectedIds.has(getCredentialId(other))}
            onPress={() => toggleItem(getCredentialId(other))}
          />
        ))}
        {foundItems.length === 0 && <Text color="textMuted">No login with this password matches.</Text>}
        {unlistedCount > 0 && (
          <Text variant="footnote" color="textMuted">
            Search to find the other {formatNumber(unlistedCount)}.
          </Text>
        )}
      </View>
      {selectedItems.length > 0 && (
        <Callout tone="neutral" icon="password" message={describeResultingPassword(item, selectedItems)} />
      )}
    </ConfirmationSheet>
  );
}
