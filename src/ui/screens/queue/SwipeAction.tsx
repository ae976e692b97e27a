import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TONE_COLORS, useColors, type Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';

export const SWIPE_ACTION_WIDTH = 76;

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function SwipeAction({ label, icon, tone, onPress }: Props): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} color={foreground} />
      <Text variant="footnoteStrong" color={foreground} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { width: SWIPE_ACTION_WIDTH, alignItems: 'center', gap: SPACING.xs },
});
