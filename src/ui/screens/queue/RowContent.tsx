import { Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getStatusLabel, getUsernameLabel } from '../../features/credentialLabels';
import { DisplayName } from '../../features/DisplayName';
import { listBadges } from '../../features/findingAppearance';
import { SITE_ICON_SIZE } from '../../features/SiteIcon';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { getAddressCountLabel, getRowNote } from './rowLabels';

/** The screen's margins, the row's padding and its icon. */
const RESERVED_WIDTH = 4 * SPACING.lg + SITE_ICON_SIZE + SPACING.md;

// Estimates at the normal text size. Measuring instead would render each row twice.
const NAME_CHARACTER_WIDTH = 8.8;
const BADGE_CHARACTER_WIDTH = 6.5;
const BADGE_SPACING = 3 * SPACING.sm;

/** With less room than this for a line's text, its badge or status gets a line of its own. */
const MIN_TEXT_WIDTH = 80;
const MIN_WIDTH_WITH_ADDRESS_COUNT = 150;

interface LineProps {
  trailing: ReactNode;
  minWidth?: number;
  /** Puts `trailing` first in the reading order, so that both layouts of a row match its label. */
  isTrailingFirst: boolean;
}

function Line({
  trailing,
  minWidth = MIN_TEXT_WIDTH,
  isTrailingFirst,
  children,
}: PropsWithChildren<LineProps>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping style={[styles.line, isTrailingFirst && styles.reversedLine]}>
      {isTrailingFirst && trailing}
      <View style={[styles.lineText, { flexBasis: minWidth * fontScale }]}>{children}</View>
      {!isTrailingFirst && trailing}
    </Row>
  );
}

function FindingText({ findings }: { findings: readonly BadgeProps[] }): ReactElement {
  return (
    <Text variant="footnote" color="textMuted">
      {findings.map(({ label, tone }, index) => (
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
 * Three lines: the name, the username and the findings. The most severe finding is a badge beside the name,
 * with the status below it. When the name needs its whole line, both move down one line.
 */
export function RowContent({ item }: { item: QueueItem }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [badgeProps, ...otherFindings] = listBadges(item);
  const lineWidth = (Math.min(width, MAX_CONTENT_WIDTH) - RESERVED_WIDTH) / fontScale;
  const badgeWidth = (badgeProps?.label.length ?? 0) * BADGE_CHARACTER_WIDTH + BADGE_SPACING;
  const isBadgeBesideName = item.displayName.length * NAME_CHARACTER_WIDTH + badgeWidth <= lineWidth;
  const addressCountLabel = getAddressCountLabel(item);
  const note = getRowNote(item);

  const badge = badgeProps && <Badge {...badgeProps} />;
  const status = (
    <Text variant="footnote" color={item.status === 'done' ? 'accent' : 'textMuted'}>
      {getStatusLabel(item)}
    </Text>
  );
  return (
    <Column isFlexible style={styles.content}>
      <Row isSpread>
        <DisplayName item={item} lineLength={Math.floor(lineWidth / NAME_CHARACTER_WIDTH)} />
        {isBadgeBesideName && badge}
      </Row>
      <Line
        trailing={isBadgeBesideName ? status : badge}
        isTrailingFirst={!isBadgeBesideName}
        minWidth={addressCountLabel === null ? MIN_TEXT_WIDTH : MIN_WIDTH_WITH_ADDRESS_COUNT}
      >
        <Text variant="footnote" color="textMuted" numberOfLines={1}>
          {getUsernameLabel(item.login)}
        </Text>
        {addressCountLabel !== null && (
          <Text variant="footnote" color="textMuted" style={styles.addressCount}>
            {`\u00a0· ${addressCountLabel}`}
          </Text>
        )}
      </Line>
      <Line trailing={!isBadgeBesideName && status} isTrailingFirst>
        {otherFindings.length > 0 && <FindingText findings={otherFindings} />}
      </Line>
      {note !== null && <Text variant="footnoteStrong">{note}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: 1 },
  line: { rowGap: 0 },
  reversedLine: { flexDirection: 'row-reverse' },
  lineText: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  addressCount: { flexShrink: 0, maxWidth: '100%' },
});
