import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { ListCardSegment, type ListPosition } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getStatusLabel, getUsernameLabel } from '../../features/credentialLabels';
import { listBadges } from '../../features/findingAppearance';
import { FindingBadges } from '../../features/FindingBadges';
import { SITE_ICON_SIZE, SiteIcon } from '../../features/SiteIcon';
import { useColors } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { SWIPE_ACTION_WIDTH, SwipeAction } from './SwipeAction';

export type RowAction = 'open' | 'skip' | 'delete';

interface Props extends ListPosition {
  item: QueueItem;
  onAction: (action: RowAction, item: QueueItem) => void;
}

const SKIP_ACTION = { name: 'skip', label: 'Skip', icon: 'skip', tone: 'warning' } as const;
const DELETE_ACTION = { name: 'delete', label: 'Delete', icon: 'delete', tone: 'danger' } as const;

function RowContent({ item }: { item: QueueItem }): ReactElement {
  const { fontScale } = useWindowDimensions();
  // A host has no spaces, so at the normal text size a second line would split a word.
  const nameLineCount = Math.round((item.displayName.includes(' ') ? 2 : 1) * Math.max(1, fontScale));
  return (
    <Column gap="xs">
      <Column>
        <Row isSpread>
          <Text variant="headline" numberOfLines={nameLineCount} style={styles.name}>
            {item.displayName}
          </Text>
          <Text
            variant="footnote"
            color={item.status === 'done' ? 'accent' : 'textMuted'}
            style={styles.status}
          >
            {getStatusLabel(item)}
          </Text>
        </Row>
        <Text variant="footnote" color="textMuted" numberOfLines={1}>
          {getUsernameLabel(item.login)}
        </Text>
      </Column>
      <FindingBadges item={item} />
    </Column>
  );
}

export const QueueRow = memo(function QueueRow({ item, onAction, ...position }: Props): ReactElement {
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // Closed actions are not mounted, which also keeps them out of the accessibility tree.
  const [areActionsExposed, setAreActionsExposed] = useState(false);
  const actions = item.status === 'todo' ? [SKIP_ACTION, DELETE_ACTION] : [DELETE_ACTION];
  const badgeLabels = listBadges(item).map(({ label }) => label);

  function runAction(action: RowAction): void {
    swipeable.current?.close();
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
    <ListCardSegment {...position}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setAreActionsExposed(true)}
        onSwipeableClose={() => setAreActionsExposed(false)}
      >
        <Touchable
          isSwipeable
          accessibilityLabel={[
            item.displayName,
            getStatusLabel(item),
            getUsernameLabel(item.login),
            ...badgeLabels,
          ].join(', ')}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            runAction(actions.find(({ name }) => name === nativeEvent.actionName)?.name ?? 'open')
          }
          testID="queue-row"
          onPress={() => runAction('open')}
          style={[styles.row, { backgroundColor: colors.card }]}
          pressedStyle={{ backgroundColor: colors.inset }}
        >
          <RowContent item={item} />
        </Touchable>
        {/* Outside the control, so that the control's label is exactly its visible text. */}
        <View style={styles.monogram}>
          <SiteIcon item={item} />
        </View>
      </Swipeable>
    </ListCardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingLeft: SPACING.lg + SITE_ICON_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  monogram: { position: 'absolute', left: SPACING.lg, top: SPACING.md, pointerEvents: 'none' },
  name: { flex: 1 },
  status: { flexShrink: 0, alignSelf: 'flex-start', paddingTop: 2 },
  actions: { flexDirection: 'row' },
});
