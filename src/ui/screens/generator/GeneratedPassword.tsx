import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { splitIntoChunks } from '../../components/passwordDisplay';
import { PasswordText } from '../../components/PasswordText';
import { useHasLargeText } from '../../components/useIsNarrowLayout';
import { TYPOGRAPHY } from '../../theme/tokens';

/** Two lines of the largest variant, three of the next and four of the smallest. */
const BOX_HEIGHT = 72;

/** The advance of every JetBrains Mono glyph as a fraction of the font size, with a margin for rounding. */
const CHARACTER_WIDTH_RATIO = 0.62;

function countLines(password: string, columnCount: number): number {
  let lineCount = 1;
  let usedColumnCount = 0;
  for (const { length } of splitIntoChunks(password)) {
    if (usedColumnCount + length > columnCount) {
      lineCount += 1;
      usedColumnCount = 0;
    }
    usedColumnCount += length;
  }
  return lineCount;
}

/**
 * Shows `password` at the largest size that fits a box of constant height, so that a new length never moves
 * the controls below. What the smallest size cannot fit scrolls. With large text that is common, so the
 * box grows instead.
 */
export function GeneratedPassword({ password }: { password: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const boxHeight = BOX_HEIGHT * fontScale;
  const [width, setWidth] = useState(Infinity);
  const variant = (['password', 'code'] as const).find((candidate) => {
    const { fontSize, lineHeight } = TYPOGRAPHY[candidate];
    const columnCount = width / (fontSize * fontScale * CHARACTER_WIDTH_RATIO);
    return countLines(password, columnCount) * lineHeight <= BOX_HEIGHT;
  });
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.box, hasLargeText ? { minHeight: boxHeight } : { height: boxHeight }]}
      contentContainerStyle={styles.content}
    >
      <PasswordText password={password} variant={variant ?? 'smallCode'} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
