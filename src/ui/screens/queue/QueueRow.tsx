import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Credential } from '../../../domain/credential/credential';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { ListCardSegment, type ListPosition } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getStatusLabel, getUsernameLabel } from '../../features/credentialLabels';
import { listBadges } from '../../features/findingAppearance';
import { FindingBadges } from '../../features/FindingBadges';
import { Monogram, MONOGRAM_SIZE } from '../../features/Monogram';
import { useColors } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { SWIPE_ACTION_WIDTH, SwipeAction } from './SwipeAction';

export type RowAction = 'open' | 'skip' | 'delete';

interface Props extends ListPosition {
  item: QueueItem;
  onAction: (action: RowAction, credential: Credential) => void;
}

const SKIP_ACTION = { name: 'skip', label: 'Skip', icon: 'skip', tone: 'warning' } as const;
const DELETE_ACTION = { name: 'delete', label: 'Delete', icon: 'delete', tone: 'danger' } as const;

function RowContent({ item }: { item: QueueItem }): ReactElement {
  const { credential } = item;
  const { fontScale } = useWindowDimensions();
  // A host has no spaces, so at the normal text size a second line would split a word.
  const nameLineCount = Math.round((credential.name.includes(' ') ? 2 : 1) * Math.max(1, fontScale));
  return (
    <Column gap="xs">
      <Column>
        <Row isSpread>
          <Text variant="headline" numberOfLines={nameLineCount} style={styles.name}>
            {credential.name}
          </Text>
          <Text
            variant="footnote"
            color={credential.status === 'done' ? 'accent' : 'textMuted'}
            style={styles.status}
          >
            {getStatusLabel(credential)}
          </Text>
        </Row>
        <Text variant="footnote" color="textMuted" numberOfLines={1}>
          {getUsernameLabel(credential)}
        </Text>
      </Column>
      <FindingBadges item={item} />
    </Column>
  );
}

export const QueueRow = memo(function QueueRow({ item, onAction, ...position }: Props): ReactElement {
  const { credential } = item;
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // Closed actions are not mounted, which also keeps them out of the accessibility tree.
  const [areActionsExposed, setAreActionsExposed] = useState(false);
  const actions = credential.status === 'todo' ? [SKIP_ACTION, DELETE_ACTION] : [DELETE_ACTION];
  const badgeLabels = listBadges(item).map(({ label }) => label);

  function runAction(action: RowAction): void {
    swipeable.current?.close();
    onAction(action, credential);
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
            credential.name,
            getStatusLabel(credential),
            getUsernameLabel(credential),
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
          <Monogram credential={credential} />
        </View>
      </Swipeable>
    </ListCardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingLeft: SPACING.lg + MONOGRAM_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  monogram: { position: 'absolute', left: SPACING.lg, top: SPACING.md, pointerEvents: 'none' },
  name: { flex: 1 },
  status: { flexShrink: 0, alignSelf: 'flex-start', paddingTop: 2 },
  actions: { flexDirection: 'row' },
});
