import type { ReactElement } from 'react';
import { View } from 'react-native';
import { computePercent } from '../../../domain/progress/progress';
import type { QueueSummary } from '../../../domain/queue/summarizeQueue';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { formatNumber } from '../../formatCount';

/** The ring has a fixed diameter, so its text grows only this much; the label carries the same values. */
const MAX_FONT_SCALE = 1.15;

export function CompletionRing({
  summary: { doneCount, totalCount },
}: {
  summary: QueueSummary;
}): ReactElement {
  const percent = computePercent(doneCount, totalCount);
  const counts = `${formatNumber(doneCount)} of ${formatNumber(totalCount)}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${counts} done`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <ProgressRing fraction={percent / 100} size={128} strokeWidth={12}>
        <Text variant="largeTitle" color="onHero" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {percent}%
        </Text>
        <Text variant="footnote" color="onHeroMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={1}>
          {counts}
        </Text>
      </ProgressRing>
    </View>
  );
}
