import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useColors, type ColorName } from '../theme/colors';
import { MOTION_MS, RADIUS, SPACING } from '../theme/tokens';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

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

/** In each of `steps`, text between asterisks is emphasized. */
export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <ListCard>
      {steps.map((step, stepIndex) => (
        <Row key={step} gap="md" style={styles.step}>
          <StepMarker number={stepIndex + 1} state="upcoming" />
          <Text>
            {step.split('*').map((part, index) => (
              <Text key={index} variant={index % 2 === 1 ? 'bodyStrong' : 'body'}>
                {part}
              </Text>
            ))}
          </Text>
        </Row>
      ))}
    </ListCard>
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
  step: { paddingVertical: SPACING.md },
});
