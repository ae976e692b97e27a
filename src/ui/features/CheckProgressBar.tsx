import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { isActivePhase } from '../../stores/auditStore';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useAnimatedNumber } from '../components/useAnimatedNumber';
import { formatNumber } from '../formatCount';
import { useStores, useVaultState } from '../hooks/useStores';
import { useColors } from '../theme/colors';
import { RADIUS } from '../theme/tokens';

function formatRemainingTime(remainingMs: number): string {
  const seconds = Math.max(1, Math.round(remainingMs / 1000));
  return seconds < 90 ? `About ${seconds} s left` : `About ${Math.round(seconds / 60)} min left`;
}

/** Subscribes by itself, so that a response re-renders this bar and not its screen. */
export function CheckProgressBar(): ReactElement {
  const colors = useColors();
  const { phase, progress } = useStore(useStores().auditStore);
  const { totalCount, breachPendingCount, breachErrorCount } = useVaultState((state) => state.summary);
  // A stopped check shows only what is saved.
  const checkedCount = isActivePhase(phase)
    ? progress.checkedCount
    : totalCount - breachPendingCount - breachErrorCount;
  const remainingTime = progress.remainingMs === null ? null : formatRemainingTime(progress.remainingMs);
  const status = phase === 'paused' ? 'Waiting' : remainingTime;
  const percent = useAnimatedNumber((100 * checkedCount) / Math.max(1, totalCount));
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <Column gap="sm">
      <View
        accessible
        role="progressbar"
        aria-label="Breach check"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={checkedCount}
        style={[styles.bar, { backgroundColor: colors.divider }]}
      >
        <Animated.View style={[styles.bar, { backgroundColor: colors.accent }, fillStyle]} />
      </View>
      <Row isSpread isWrapping>
        <Text variant="bodyStrong" isCounter>
          {formatNumber(checkedCount)} of {formatNumber(totalCount)} checked
        </Text>
        {isActivePhase(phase) && status !== null && (
          <Text color="textMuted" isCounter>
            {status}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.capsule } });
