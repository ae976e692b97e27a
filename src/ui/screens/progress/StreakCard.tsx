import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getUtcOffsetMinutes } from '../../../domain/progress/refreshEvent';
import { computeStreak, countRecentUpdates, type Streak } from '../../../domain/progress/streak';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { formatCount } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useColors } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 64;

/** Seven labels share the card's width; each day's accessibility label carries the same values. */
const MAX_FONT_SCALE = 1.2;

interface DayBarProps {
  weekday: string;
  count: number;
  maxCount: number;
  isToday: boolean;
}

function DayBar({ weekday, count, maxCount, isToday }: DayBarProps): ReactElement {
  const colors = useColors();
  const height = useAnimatedNumber(
    MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * count) / maxCount,
    MIN_BAR_HEIGHT,
  );
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const activeColor = isToday ? colors.accent : colors.accentSoft;
  return (
    <Column
      accessible
      role="group"
      aria-label={`${isToday ? 'Today' : weekday}: ${formatCount(count, 'password')} refreshed`}
      gap="xs"
      style={styles.day}
    >
      {count > 0 && (
        <Text variant="caption" isCentered isCounter maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {count}
        </Text>
      )}
      <Animated.View
        style={[styles.bar, { backgroundColor: count > 0 ? activeColor : colors.inset }, heightStyle]}
      />
      <Text
        variant="caption"
        color={isToday ? 'accent' : 'textMuted'}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.weekday}
      >
        {isToday ? 'Today' : weekday.charAt(0)}
      </Text>
    </Column>
  );
}

function describeStreak(
  { currentStreak, lastActiveDay }: Streak,
  today: string,
): { title: string; subtitle?: string } {
  if (lastActiveDay === null) return { title: 'No streak yet', subtitle: 'Refresh one password to start' };
  if (currentStreak === 0) return { title: 'Start a new streak', subtitle: 'One password today is enough' };
  return {
    title: `${currentStreak}-day streak`,
    subtitle: lastActiveDay < today ? 'Refresh one today to keep it' : undefined,
  };
}

export function StreakCard(): ReactElement {
  const events = useVaultState(({ vault }) => vault.events);
  const today = useToday();
  const utcOffsetMinutes = getUtcOffsetMinutes(useStores().clock.getTime());
  const streak = useMemo(
    () => computeStreak(events, today, utcOffsetMinutes),
    [events, today, utcOffsetMinutes],
  );
  const days = useMemo(() => countRecentUpdates(events, today), [events, today]);
  const maxCount = Math.max(1, ...days.map(({ count }) => count));
  return (
    <Card style={styles.card}>
      <ListRow
        icon="streak"
        tone={streak.currentStreak > 0 ? 'warning' : 'neutral'}
        {...describeStreak(streak, today)}
        trailing={streak.bestStreak > 0 && <Text color="textMuted">Best {streak.bestStreak}</Text>}
      />
      <Row style={styles.chart}>
        {days.map(({ localDate, weekday, count }) => (
          <DayBar
            key={localDate}
            weekday={weekday}
            count={count}
            maxCount={maxCount}
            isToday={localDate === today}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, gap: 0 },
  chart: { alignItems: 'flex-end' },
  day: { flex: 1 },
  bar: { borderRadius: RADIUS.badge },
  // "Today" is wider than its bar on a small phone.
  weekday: { marginHorizontal: -10 },
});
