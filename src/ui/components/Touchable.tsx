import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, OPACITY } from '../theme/tokens';
import { acceptTap, getTapDistance, readTap, type Tap } from './tapGuard';

/** The drag distance at which gesture-handler's `Swipeable` starts to move. */
const SWIPE_DISTANCE = 10;

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'disabled'> {
  onPress: () => void;
  isDisabled?: boolean;
  /** Accepts every tap of a quick series, as a stepper does. */
  isRepeatable?: boolean;
  /**
   * Ignores a press that was a drag, for a row inside a `Swipeable`. Do not use gesture-handler's
   * `Pressable` there: it drops TalkBack's click, whose position is outside the row.
   */
  isSwipeable?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default, which is a lower opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: the double-tap guard, minimum touch size, pressed and disabled appearance. */
export function Touchable({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  isSwipeable = false,
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  ...pressableProps
}: Props): ReactElement {
  const touchStart = useRef<Tap | null>(null);

  function isSwipe(tap: Tap): boolean {
    return (
      isSwipeable && touchStart.current !== null && getTapDistance(touchStart.current, tap) > SWIPE_DISTANCE
    );
  }

  function handlePress(event: GestureResponderEvent): void {
    const tap = readTap(event, isRepeatable);
    if (tap === null || (!isSwipe(tap) && acceptTap(tap))) onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPressIn={(event) => (touchStart.current = readTap(event, isRepeatable))}
      onPress={handlePress}
      // Without this handler, VoiceOver synthesizes a touch, which the guard could reject.
      onAccessibilityTap={isDisabled ? undefined : () => onPress()}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
