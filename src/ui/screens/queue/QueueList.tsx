import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { hasLocalPassword, isRefreshUnfinished } from '../../../domain/credential/passwords';
import { getCredentialId, type QueueItem } from '../../../domain/queue/buildQueue';
import { Column } from '../../components/Stack';
import { DeleteCredentialsSheet } from '../../features/DeleteCredentialsSheet';
import { SCROLL_PROPS } from '../../features/Screen';
import { MOTION_MS, SPACING } from '../../theme/tokens';
import { QueueRow, type RowAction } from './QueueRow';
import { useItemActions } from './useItemActions';

const ROW_TRANSITION = LinearTransition.duration(MOTION_MS.standard);

/** Covers the save of a deletion, the deferred render and the transition. */
const TRANSITION_WINDOW_MS = 1_000;

interface Props {
  items: readonly QueueItem[];
  header: ReactNode;
  emptyMessage: ReactElement;
  /** The list that a refresh continues through. Without it, a refresh follows the plan. */
  listIds?: string[];
  /** Null outside select mode. */
  selectedIds?: ReadonlySet<string> | null;
  onToggle?: (credentialId: string) => void;
  ref?: Ref<FlatList<QueueItem>>;
}

/** A virtualized list of rows that open, skip and delete their credential. */
export function QueueList({
  items,
  header,
  emptyMessage,
  listIds,
  selectedIds,
  onToggle,
  ref,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { skipItems, deleteItems } = useItemActions();
  const [itemToDelete, setItemToDelete] = useState<QueueItem | null>(null);
  // The transition is attached only around a deletion. While attached, it measures every mounted row on each
  // render of the list, which blocks scrolling, a search and select mode.
  const [deletedItem, setDeletedItem] = useState<QueueItem | null>(null);

  useEffect(() => {
    if (deletedItem === null) return undefined;
    const timer = setTimeout(() => setDeletedItem(null), TRANSITION_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [deletedItem]);

  const deleteRow = useCallback(
    (item: QueueItem) => {
      setItemToDelete(null);
      setDeletedItem(item);
      void deleteItems([item]);
    },
    [deleteItems],
  );

  const handleRowAction = useCallback(
    (action: RowAction, item: QueueItem) => {
      const { credential, status } = item;
      switch (action) {
        case 'open':
          return status === 'done' && !isRefreshUnfinished(credential)
            ? navigation.navigate('Detail', { credentialId: credential.id })
            : navigation.navigate('Refresh', { credentialId: credential.id, listIds });
        case 'toggle':
          return onToggle?.(credential.id);
        case 'skip':
          return void skipItems([item]);
        case 'delete':
          return hasLocalPassword(credential) ? setItemToDelete(item) : deleteRow(item);
      }
    },
    [deleteRow, listIds, navigation, onToggle, skipItems],
  );

  return (
    <>
      <Animated.FlatList
        {...SCROLL_PROPS}
        ref={ref}
        data={items}
        keyExtractor={getCredentialId}
        renderItem={({ item, index }) => (
          <QueueRow
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            isSelected={selectedIds?.has(item.credential.id)}
            onAction={handleRowAction}
          />
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        }
        ListEmptyComponent={emptyMessage}
        itemLayoutAnimation={deletedItem ? ROW_TRANSITION : undefined}
        keyboardDismissMode="on-drag"
        initialNumToRender={8}
        windowSize={5}
      />
      {itemToDelete && (
        <DeleteCredentialsSheet
          items={[itemToDelete]}
          onConfirm={() => deleteRow(itemToDelete)}
          onCancel={() => setItemToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
