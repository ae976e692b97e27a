import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useColors, type ColorName } from '../theme/colors';
import { MOTION_MS, RADIUS, SPACING } from '../theme/tokens';
import { Card, ListCard } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnimatedNumber } from './useAnimatedNumber';

export type StepState = 'upcoming' | 'active' | 'complete';

const MARKER_COLORS: Record<StepState, { background: ColorName; foreground: ColorName }> = {
  upcoming: { background: 'inset', foreground: 'textMuted' },
  active: { background: 'text', foreground: 'card' },
  complete: { background: 'accent', foreground: 'onAccent' },
};

export function StepMarker({ number, state }: { number: number; state: StepState }): ReactElement {
  const { background, foreground } = MARKER_COLORS[state];
  const checkScale = useAnimatedNumber(state === 'complete' ? 1 : 0, undefined, MOTION_MS.standard);
  const checkStyle = useAnimatedStyle(() => ({ transform: [{ scale: checkScale.get() }] }));
  return (
    <View aria-hidden style={[styles.marker, { backgroundColor: useColors()[background] }]}>
      {state === 'complete' ? (
        <Animated.View style={checkStyle}>
          <Icon name="check" color={foreground} size={16} strokeWidth={3} />
        </Animated.View>
      ) : (
        <Text variant="footnoteStrong" color={foreground} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

/** In `step`, text between asterisks is emphasized. */
function StepText({ step }: { step: string }): ReactElement {
  return (
    <Text>
      {step.split('*').map((part, index) => (
        <Text key={index} variant={index % 2 === 1 ? 'bodyStrong' : 'body'}>
          {part}
        </Text>
      ))}
    </Text>
  );
}

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <ListCard>
      {steps.map((step, stepIndex) => (
        <Row key={step} gap="md" style={styles.step}>
          <StepMarker number={stepIndex + 1} state="upcoming" />
          <StepText step={step} />
        </Row>
      ))}
    </ListCard>
  );
}

/** Steps that share their screen with a list. */
export function CompactSteps({
  steps,
  footnote,
}: {
  steps: readonly string[];
  footnote?: string;
}): ReactElement {
  return (
    <Card style={styles.compactCard}>
      {steps.map((step, stepIndex) => (
        <Row key={step} gap="md" style={styles.compactStep}>
          <Text variant="bodyStrong" color="textMuted" isCounter style={styles.compactNumber}>
            {stepIndex + 1}
          </Text>
          <StepText step={step} />
        </Row>
      ))}
      {footnote !== undefined && (
        <Text variant="footnote" color="textMuted">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactCard: { gap: SPACING.sm },
  compactStep: { alignItems: 'flex-start' },
  compactNumber: { flexShrink: 0 },
  step: { paddingVertical: SPACING.md },
});
