import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useColors } from '../theme/colors';
import { MOTION_MS, RADIUS } from '../theme/tokens';
import { useAnimatedNumber } from './useAnimatedNumber';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The row around it is the control and carries the role and the state. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const offset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, undefined, MOTION_MS.fast);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.control }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.toggleThumb }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.capsule },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.capsule },
});
