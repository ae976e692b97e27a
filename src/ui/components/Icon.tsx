import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { ICONS, type IconName } from './icons';

interface Props {
  name: IconName;
  color: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color, size = 20, strokeWidth = 2 }: Props): ReactElement {
  const LucideIcon = ICONS[name];
  return (
    <View aria-hidden>
      <LucideIcon color={useColors()[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
