import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { MAX_HEADER_FONT_SCALE } from '../../features/Headers';
import { formatNumber } from '../../formatCount';
import { SPACING } from '../../theme/tokens';

interface Props {
  selectedCount: number;
  /** True when the list has rows, and all of them are selected. */
  isAllSelected: boolean;
  onSelectAll: () => void;
  onSelectNone: () => void;
  onCancel: () => void;
}

function HeaderButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SelectionHeader({
  selectedCount,
  isAllSelected,
  onSelectAll,
  onSelectNone,
  onCancel,
}: Props): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row isSpread isWrapping style={styles.header}>
      <Text
        role="heading"
        aria-live="polite"
        variant={isNarrowLayout ? 'headline' : 'title'}
        isCounter
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {formatNumber(selectedCount)} selected
      </Text>
      <Row gap="xs">
        <HeaderButton
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={isAllSelected ? onSelectNone : onSelectAll}
        />
        <HeaderButton label="Cancel" onPress={onCancel} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  button: { paddingHorizontal: SPACING.sm },
});
