import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, useColors, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} color={foreground} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
});
