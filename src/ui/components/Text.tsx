import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { TYPOGRAPHY, type TextVariant } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular numerals, so that a changing number does not shift. */
  isCounter?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isCounter,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isCounter && styles.counter,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Left alignment keeps a right-to-left name beside its monogram.
  text: { flexShrink: 1, textAlign: 'left' },
  centered: { textAlign: 'center' },
  counter: { fontVariant: ['tabular-nums'] },
});
