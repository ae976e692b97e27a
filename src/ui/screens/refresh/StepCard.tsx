import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { StepMarker, type StepState } from '../../components/NumberedSteps';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WrappingText } from '../../components/WrappingText';
import { SPACING } from '../../theme/tokens';

interface Props {
  number: number;
  state: StepState;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** Tighter than other cards, so that both taps of a refresh fit a 360 × 800 screen. */
export function StepCard({
  number,
  state,
  title,
  subtitle,
  trailing,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <StepMarker number={number} state={state} />
        <Column isFlexible>
          <Row isSpread isWrapping style={styles.titleRow}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {trailing}
          </Row>
          {subtitle !== undefined && (
            <WrappingText variant="footnote" color="textMuted">
              {subtitle}
            </WrappingText>
          )}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  titleRow: { rowGap: 0 },
});
