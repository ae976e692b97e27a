import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, OPACITY } from '../theme/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: minimum touch size, and the pressed and disabled appearance. */
export function Touchable({
  onPress,
  isDisabled = false,
  style,
  role = 'button',
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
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
