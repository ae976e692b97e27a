import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../components/Stack';
import { ModalStateContext } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import { useAnimatedNumber } from '../components/useAnimatedNumber';
import { WrappingText } from '../components/WrappingText';
import { useIsContentHidden } from '../hooks/useStores';
import { useColors } from '../theme/colors';
import { MAX_CONTENT_WIDTH, MOTION_MS, SPACING } from '../theme/tokens';

const ENTRY_OFFSET = 48;

interface Props {
  title: string;
  message?: string;
  /** Called for the Android back button, the escape gesture and a tap outside. */
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. `children` unmount while the app is locked or in the
 * background, so the caller holds the state of a form.
 */
export function Sheet({ title, message, onClose, children }: PropsWithChildren<Props>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // A modal is drawn above the lock screen, so it has to hide with the rest of the content.
  const isContentHidden = useIsContentHidden();
  const [isShown, setIsShown] = useState(false);
  const offset = useAnimatedNumber(0, ENTRY_OFFSET, MOTION_MS.standard);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / ENTRY_OFFSET,
    transform: [{ translateY: offset.get() }],
  }));
  return (
    <Modal
      visible={!isContentHidden}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.lg }]}
      >
        <Touchable
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.card }, entryStyle]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            <Column gap="sm">
              <WrappingText role="heading" variant="title" numberOfLines={4}>
                {title}
              </WrappingText>
              {message !== undefined && <WrappingText color="textMuted">{message}</WrappingText>}
            </Column>
            <ModalStateContext value={isShown ? 'shown' : 'opening'}>{children}</ModalStateContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    overflow: 'hidden',
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
});
