import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getVisibleNotice, type Notice } from '../../stores/noticeStore';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useAnimatedNumber } from '../components/useAnimatedNumber';
import { useHasLargeText } from '../components/useIsNarrowLayout';
import { WrappingText } from '../components/WrappingText';
import { useStores } from '../hooks/useStores';
import { useColors } from '../theme/colors';
import { LARGE_BUTTON_HEIGHT, MOTION_MS, RADIUS, SPACING } from '../theme/tokens';
import { getNoticeMessage } from './noticeMessages';

function NoticeContent({ notice }: { notice: Notice }): ReactElement {
  const { dismissNotice, undoNotice } = useStores().noticeStore.getState();
  const opacity = useAnimatedNumber(1, 0, MOTION_MS.fast);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const hasLargeText = useHasLargeText();
  const isWarning = notice.kind === 'warning';

  return (
    <Animated.View style={[styles.bar, { backgroundColor: useColors().hero }, fadeStyle]}>
      {!hasLargeText && (
        <Icon
          name={isWarning ? 'alert' : 'check'}
          color={isWarning ? 'heroWarning' : 'heroHighlight'}
          size={18}
        />
      )}
      <WrappingText color="onHero" numberOfLines={isWarning ? undefined : 3} style={styles.message}>
        {getNoticeMessage(notice)}
      </WrappingText>
      {notice.kind === 'undoable' ? (
        <Touchable onPress={() => void undoNotice(notice)} style={styles.undoButton}>
          <Text variant="bodyStrong" color="heroHighlight">
            Undo
          </Text>
        </Touchable>
      ) : (
        <IconButton icon="close" label="Dismiss" color="onHeroMuted" onPress={dismissNotice} />
      )}
    </Animated.View>
  );
}

/** Takes its own space below a screen's content, so that it never covers a control. */
export function NoticeBar(): ReactElement | null {
  const isFocused = useIsFocused();
  const notice = useStore(useStores().noticeStore, getVisibleNotice);
  return isFocused && notice ? <NoticeContent notice={notice} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: LARGE_BUTTON_HEIGHT,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  undoButton: { paddingHorizontal: SPACING.md },
});
