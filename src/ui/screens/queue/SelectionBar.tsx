import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasLocalPassword } from '../../../domain/credential/passwords';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Button } from '../../components/Button';
import { Link } from '../../components/Link';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { DeleteCredentialsSheet } from '../../features/DeleteCredentialsSheet';
import { formatCount } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';
import { useColors } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { SetAsideSheet } from './SetAsideSheet';
import { useItemActions } from './useItemActions';

interface Props {
  items: readonly QueueItem[];
  /** How many of `items` the search or the filter hides. */
  hiddenCount: number;
  onDeselectHidden: () => void;
  /** Called once an action is saved. After a failure the selection stays. */
  onSaved: () => void;
}

/** The actions of select mode, in the tab bar's position. */
export function SelectionBar({ items, hiddenCount, onDeselectHidden, onSaved }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasIcons = !useIsNarrowLayout();
  const { skipItems, deleteItems, setItemsAside, setImportance } = useItemActions();
  const stageById = useVaultState(({ plan }) => plan.stageById);
  const [openSheet, setOpenSheet] = useState<'setAside' | 'delete' | null>(null);
  const isEmpty = items.length === 0;
  const areAllKey = !isEmpty && items.every(({ credential }) => stageById.get(credential.id) === 'key');
  const needsConfirmation = items.length > 1 || items.some(({ credential }) => hasLocalPassword(credential));

  async function finishAction(action: Promise<boolean>): Promise<void> {
    setOpenSheet(null);
    if (await action) onSaved();
  }

  const confirmDeletion = (): void => void finishAction(deleteItems(items));

  return (
    <Column
      gap="sm"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.divider },
        { paddingBottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      {hiddenCount > 0 && (
        <Row isSpread gap="md">
          <Text variant="footnoteStrong" color="warning" aria-live="polite">
            Includes {formatCount(hiddenCount, 'login')} not shown here
          </Text>
          <Link label="Leave out" onPress={onDeselectHidden} />
        </Row>
      )}
      <Row isWrapping>
        <Button
          label="Set aside"
          icon={hasIcons ? 'setAside' : undefined}
          isFlexible
          isDisabled={isEmpty}
          onPress={() => setOpenSheet('setAside')}
        />
        <Button
          label={areAllKey ? 'Not key' : 'Key'}
          accessibilityLabel={areAllKey ? 'Mark as not key' : 'Mark as key'}
          icon={hasIcons ? 'keyAccount' : undefined}
          variant="neutral"
          isFlexible
          isDisabled={isEmpty}
          onPress={() => void finishAction(setImportance(items, areAllKey ? 'notKey' : 'key'))}
        />
        <Button
          label="Skip"
          variant="neutral"
          isFlexible
          isDisabled={!items.some(({ status }) => status === 'todo')}
          onPress={() => void finishAction(skipItems(items))}
        />
        <Button
          label="Delete"
          variant="destructiveTonal"
          isFlexible
          isDisabled={isEmpty}
          onPress={needsConfirmation ? () => setOpenSheet('delete') : confirmDeletion}
        />
      </Row>
      {openSheet === 'setAside' && (
        <SetAsideSheet
          items={items}
          onSelect={(outcome) => void finishAction(setItemsAside(items, outcome))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteCredentialsSheet
          items={items}
          onConfirm={confirmDeletion}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
