import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { rateStrength, type StrengthLevel, type StrengthLimit } from '../../domain/generator/strength';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useColors } from '../theme/colors';
import { RADIUS } from '../theme/tokens';

const LEVEL_LABELS: Record<StrengthLevel, string> = { 1: 'Weak', 2: 'Fair', 3: 'Strong', 4: 'Very strong' };

const LIMIT_LABELS: Record<StrengthLimit, string> = {
  onlyDigits: 'Only digits',
  common: 'Very common',
  smallPool: 'Too little variety',
  short: 'Short',
};

export function StrengthMeter({ password }: { password: string }): ReactElement {
  const colors = useColors();
  const { level, limit, entropyBits } = rateStrength(password);
  const color = level > 2 ? 'accent' : 'warning';
  return (
    <Column gap="sm">
      <Row gap="xs">
        {Object.keys(LEVEL_LABELS).map((barLevel, index) => (
          <View
            key={barLevel}
            style={[styles.bar, { backgroundColor: index < level ? colors[color] : colors.inset }]}
          />
        ))}
      </Row>
      {/* Always one line, so that a new rating does not move the controls below. */}
      <Row>
        <Text variant="footnoteStrong" color={color} numberOfLines={1} style={styles.fixed}>
          {LEVEL_LABELS[level]}
        </Text>
        <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.limit}>
          {limit && LIMIT_LABELS[limit]}
        </Text>
        <Text variant="footnote" color="textMuted" isCounter numberOfLines={1}>
          {entropyBits} bits
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 6, borderRadius: RADIUS.capsule },
  fixed: { flexShrink: 0 },
  limit: { flex: 1 },
});
