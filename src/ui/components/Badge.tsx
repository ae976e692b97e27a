import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, useColors, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  leading?: ReactNode;
}

export function Badge({ label, tone, icon, leading }: BadgeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon ? <Icon name={icon} color={foreground} size={13} strokeWidth={2.5} /> : leading}
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
