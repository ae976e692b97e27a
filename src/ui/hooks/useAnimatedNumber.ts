import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION_MS } from '../theme/tokens';

/** Moves from `initialValue` to each new `targetValue`. With Reduce Motion on, `withTiming` jumps there. */
export function useAnimatedNumber(
  targetValue: number,
  initialValue = targetValue,
  durationMs: number = MOTION_MS.slow,
): SharedValue<number> {
  const animatedNumber = useSharedValue(initialValue);
  useEffect(() => {
    animatedNumber.set(withTiming(targetValue, { duration: durationMs }));
  }, [animatedNumber, durationMs, targetValue]);
  return animatedNumber;
}
