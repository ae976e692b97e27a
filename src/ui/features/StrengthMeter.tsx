import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeEntropyBits } from '../../domain/audit/entropy';
import { getStrength } from '../../domain/generator/strength';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useColors } from '../theme/colors';
import { RADIUS } from '../theme/tokens';

const LEVELS = [1, 2, 3, 4];

export function StrengthMeter({ password }: { password: string }): ReactElement {
  const colors = useColors();
  const entropyBits = computeEntropyBits(password);
  const { level, label } = getStrength(entropyBits);
  const color = level > 2 ? 'accent' : 'warning';
  return (
    <Column gap="sm">
      <Row gap="xs">
        {LEVELS.map((barLevel) => (
          <View
            key={barLevel}
            style={[styles.bar, { backgroundColor: barLevel <= level ? colors[color] : colors.inset }]}
          />
        ))}
      </Row>
      <Row isSpread>
        <Text variant="footnoteStrong" color={color}>
          {label}
        </Text>
        <Text variant="footnote" color="textMuted" isCounter>
          {entropyBits} bits
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, height: 6, borderRadius: RADIUS.capsule } });
