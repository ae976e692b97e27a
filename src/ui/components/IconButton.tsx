import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  size?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  background = 'transparent',
  size = MIN_TOUCH_SIZE,
  isDisabled,
  isRepeatable,
}: Props): ReactElement {
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      isRepeatable={isRepeatable}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: RADIUS.capsule } });
