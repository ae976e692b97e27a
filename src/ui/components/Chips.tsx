import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/formatCount';
import { useColors } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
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
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch area extends beyond the drawn chip; the margin takes that back out of the layout.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.capsule,
  },
});
