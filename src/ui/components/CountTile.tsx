import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Three tiles fit in a wrapping `Row` on every phone, until enlarged text widens them. */
const TILE_WIDTH = 76;

const VARIANTS = {
  card: { background: 'card', labelColor: 'textMuted' },
  hero: { background: 'heroInset', labelColor: 'onHeroMuted' },
} satisfies Record<string, { background: ColorName; labelColor: ColorName }>;

interface Props {
  value: string;
  valueColor: ColorName;
  label: string;
  variant?: keyof typeof VARIANTS;
  onPress: () => void;
}

/** A count that opens its list. */
export function CountTile({ value, valueColor, label, variant = 'card', onPress }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { background, labelColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={`${value} ${label}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: useColors()[background], flexBasis: TILE_WIDTH * fontScale }]}
    >
      <Text variant="title" color={valueColor} isCentered isCounter>
        {value}
      </Text>
      <Text variant="footnote" color={labelColor} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
