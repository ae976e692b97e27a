import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  isCentered?: boolean;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isCentered, isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: SPACING[gap] },
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  isWrapping?: boolean;
  isSpread?: boolean;
}

export function Row({ gap = 'sm', isWrapping, isSpread, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
