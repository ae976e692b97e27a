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

/** As in the system's own text styles, large styles grow less than body text, and remain larger at 200%. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  largeTitle: 1.4,
  title: 1.7,
  password: 1.7,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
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
  text: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
  centered: { textAlign: 'center' },
  counter: { fontVariant: ['tabular-nums'] },
});
