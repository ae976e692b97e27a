import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION_MS } from '../theme/tokens';

/** Starts fast, so that a value whose target changes in every frame still follows it. */
const EASING = Easing.out(Easing.cubic);

/** Moves from `initialValue` to each new `targetValue`. With Reduce Motion on, `withTiming` jumps there. */
export function useAnimatedNumber(
  targetValue: number,
  initialValue = targetValue,
  durationMs: number = MOTION_MS.slow,
): SharedValue<number> {
  const animatedNumber = useSharedValue(initialValue);
  useEffect(() => {
    animatedNumber.set(withTiming(targetValue, { duration: durationMs, easing: EASING }));
  }, [animatedNumber, durationMs, targetValue]);
  return animatedNumber;
}
