import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { formatNumber } from '../formatCount';
import { SPACING } from '../theme/tokens';
import { SiteIcon } from './SiteIcon';

/** The width reserved for "+N" at the normal text size. */
const REMAINDER_WIDTH = 40;

interface Props {
  items: readonly QueueItem[];
  maxCount: number;
  size: number;
  isCentered?: boolean;
}

/** Draws up to `maxCount` icons of `items`, as many as fit, then "+N" for the rest. For a hero card; decorative. */
export function SiteIconRow({ items, maxCount, size, isCentered }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fittingCount = Math.floor((width - REMAINDER_WIDTH * fontScale) / (size + SPACING.sm));
  const shownItems = items.slice(0, Math.min(maxCount, Math.max(1, fittingCount)));
  return (
    <Row
      aria-hidden
      style={{ alignSelf: 'stretch', justifyContent: isCentered ? 'center' : 'flex-start' }}
      // A covered screen has a width of 0 in a browser.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      {shownItems.map((item) => (
        <SiteIcon key={item.credential.id} item={item} size={size} />
      ))}
      {items.length > shownItems.length && (
        <Text variant="bodyStrong" color="onHeroMuted" isCounter style={{ marginLeft: SPACING.xs }}>
          +{formatNumber(items.length - shownItems.length)}
        </Text>
      )}
    </Row>
  );
}
