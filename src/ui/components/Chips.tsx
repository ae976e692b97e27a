import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumber } from '../formatCount';
import { useColors } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useIsNarrowLayout';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function Chips<Value>({ label, options, selectedValue, onSelect }: Props<Value>): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const chips = options.map((option) => {
    const isSelected = option.value === selectedValue;
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(option.value)}
      >
        <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.card }]}>
          <Text variant="footnoteStrong" color={isSelected ? 'background' : 'text'}>
            {option.label}
          </Text>
          {option.count !== undefined && (
            <Text variant="footnote" color={isSelected ? 'divider' : 'textMuted'} isCounter>
              {formatNumber(option.count)}
            </Text>
          )}
        </View>
      </Touchable>
    );
  });
  // With large text, most chips would be off screen, possibly the selected one.
  if (hasLargeText) {
    return (
      <Row isWrapping role="radiogroup" aria-label={label}>
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls to the screen's edges, and takes the touch area beyond the drawn chip back out of the layout.
  group: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: 6, paddingHorizontal: SPACING.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.capsule,
  },
});
