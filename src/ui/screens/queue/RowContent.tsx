import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useHasLargeText, useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { getStatusLabel, getUsernameLabel } from '../../features/credentialLabels';
import { DisplayName } from '../../features/DisplayName';
import { SITE_ICON_SIZE } from '../../features/SiteIcon';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { getRowNote, listRowRemarks } from './rowLabels';

/** The screen's margins, the row's padding and its icon. */
const RESERVED_WIDTH = 4 * SPACING.lg + SITE_ICON_SIZE + SPACING.md;

// Estimates at the normal text size. Measuring instead would render each row twice.
const NAME_CHARACTER_WIDTH = 8.8;
const STATUS_WIDTH = 48;

function RemarkText({ remarks }: { remarks: readonly BadgeProps[] }): ReactElement {
  return (
    <Text variant="footnote" color="textMuted">
      {remarks.map(({ label, tone }, index) => (
        <Fragment key={label}>
          {index > 0 && '\u00a0· '}
          <Text
            variant={tone === 'warning' ? 'footnoteStrong' : 'footnote'}
            color={tone === 'warning' ? 'warning' : 'textMuted'}
          >
            {label.replaceAll(' ', '\u00a0')}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

/**
 * Three lines: the name and status, the username and most severe finding, and the other remarks. The short
 * status leaves the name most of its line. Only the window decides what stacks, so that all rows align.
 */
export function RowContent({ item }: { item: QueueItem }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrowLayout = useIsNarrowLayout();
  const hasLargeText = useHasLargeText();
  const [badgeProps, ...remarks] = listRowRemarks(item);
  const lineWidth = (Math.min(width, MAX_CONTENT_WIDTH) - RESERVED_WIDTH) / fontScale;
  const nameWidth = hasLargeText ? lineWidth : lineWidth - STATUS_WIDTH;
  const note = getRowNote(item);

  return (
    <Column isFlexible style={styles.content}>
      <Row isSpread style={hasLargeText && styles.stackedName}>
        <DisplayName item={item} lineLength={Math.floor(nameWidth / NAME_CHARACTER_WIDTH)} />
        <Text
          variant="footnote"
          color={item.status === 'done' ? 'accent' : 'textMuted'}
          style={styles.status}
        >
          {getStatusLabel(item)}
        </Text>
      </Row>
      <Row isSpread style={isNarrowLayout && styles.stacked}>
        <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.username}>
          {getUsernameLabel(item.login)}
        </Text>
        {badgeProps && <Badge {...badgeProps} />}
      </Row>
      {remarks.length > 0 && <RemarkText remarks={remarks} />}
      {note !== null && <Text variant="footnoteStrong">{note}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: 1 },
  status: { flexShrink: 0 },
  username: { maxWidth: '100%' },
  stackedName: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 2 },
});
