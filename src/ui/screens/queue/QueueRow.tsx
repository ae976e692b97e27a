import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { shallow } from 'zustand/shallow';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { ListCardSegment, type ListPosition } from '../../components/Card';
import { Checkbox } from '../../components/ChoiceRows';
import { Touchable } from '../../components/Touchable';
import { SITE_ICON_SIZE, SiteIcon } from '../../features/SiteIcon';
import { useColors } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { RowContent } from './RowContent';
import { getRowAccessibilityLabel } from './rowLabels';
import { SWIPE_ACTION_WIDTH, SwipeAction } from './SwipeAction';

export type RowAction = 'open' | 'toggle' | 'skip' | 'delete';

interface Props extends ListPosition {
  item: QueueItem;
  /** Undefined outside select mode. */
  isSelected: boolean | undefined;
  onAction: (action: RowAction, item: QueueItem) => void;
}

const SKIP_ACTION = { name: 'skip', label: 'Skip', icon: 'skip', tone: 'warning' } as const;
const DELETE_ACTION = { name: 'delete', label: 'Delete', icon: 'delete', tone: 'danger' } as const;

function SelectableRow({
  item,
  isSelected = false,
  onAction,
}: Omit<Props, keyof ListPosition>): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={getRowAccessibilityLabel(item)}
      testID="queue-row"
      onPress={() => onAction('toggle', item)}
      style={styles.row}
      pressedStyle={{ backgroundColor: colors.inset }}
    >
      <Checkbox isChecked={isSelected} />
      <RowContent item={item} />
    </Touchable>
  );
}

function SwipeableRow({ item, onAction }: Pick<Props, 'item' | 'onAction'>): ReactElement {
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // Closed actions are not mounted, which also keeps them out of the accessibility tree.
  const [areActionsExposed, setAreActionsExposed] = useState(false);
  const actions = item.status === 'todo' ? [SKIP_ACTION, DELETE_ACTION] : [DELETE_ACTION];

  const closeActions = useEffectEvent(() => {
    if (areActionsExposed) swipeable.current?.close();
  });
  // Skip and Delete can unmount the row, and `close` updates its gesture a frame later, so they do not call it.
  useEffect(() => closeActions(), [item.status]);

  function runAction(action: RowAction): void {
    if (action === 'open') swipeable.current?.close();
    onAction(action, item);
  }

  const renderActions = (): ReactElement => (
    <View style={[styles.actions, { width: actions.length * SWIPE_ACTION_WIDTH }]}>
      {areActionsExposed &&
        actions.map(({ name, ...appearance }) => (
          <SwipeAction key={name} {...appearance} onPress={() => runAction(name)} />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setAreActionsExposed(true)}
      onSwipeableClose={() => setAreActionsExposed(false)}
    >
      <Touchable
        isSwipeable
        accessibilityLabel={getRowAccessibilityLabel(item)}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(actions.find(({ name }) => name === nativeEvent.actionName)?.name ?? 'open')
        }
        testID="queue-row"
        onPress={() => runAction('open')}
        style={[styles.row, styles.rowWithIcon, { backgroundColor: colors.card }]}
        pressedStyle={{ backgroundColor: colors.inset }}
      >
        <RowContent item={item} />
      </Touchable>
      {/* Outside the control, so that a monogram is not part of the control's visible text. */}
      <View style={styles.icon}>
        <SiteIcon item={item} />
      </View>
    </Swipeable>
  );
}

/** Each save creates every item anew. Only these parts of an item depend on other credentials. */
function isSameItem(left: QueueItem, right: QueueItem): boolean {
  return (
    left.credential === right.credential &&
    left.findings.reusedCount === right.findings.reusedCount &&
    left.findings.guessable === right.findings.guessable
  );
}

export const QueueRow = memo(
  function QueueRow({ isFirst, isLast, ...rowProps }: Props): ReactElement {
    return (
      <ListCardSegment isFirst={isFirst} isLast={isLast}>
        {rowProps.isSelected === undefined ? <SwipeableRow {...rowProps} /> : <SelectableRow {...rowProps} />}
      </ListCardSegment>
    );
  },
  ({ item: previousItem, ...previousProps }, { item, ...props }) =>
    isSameItem(previousItem, item) && shallow(previousProps, props),
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rowWithIcon: {
    paddingLeft: SPACING.lg + SITE_ICON_SIZE + SPACING.md,
    minHeight: SITE_ICON_SIZE + 2 * SPACING.md,
  },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACING.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  actions: { flexDirection: 'row' },
});
