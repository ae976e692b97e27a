import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getDomain } from 'tldts';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getStatusLabel, getUsernameLabel } from '../../features/credentialLabels';
import { DisplayName, isHostName } from '../../features/DisplayName';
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

/** With less room than this, the text beside a badge or a status gets its own line. */
const MIN_TEXT_WIDTH = 85;

/** True when the badge leaves room for the name, or for a host's registrable domain and an ellipsis. */
function fitsBesideName(displayName: string, badgeLabel: string, lineWidth: number): boolean {
  const domain = isHostName(displayName) ? getDomain(displayName, { allowPrivateDomains: true }) : null;
  const nameLength = Math.min(displayName.length, domain === null ? Infinity : domain.length + 2);
  const badgeWidth = badgeLabel.length * BADGE_CHARACTER_WIDTH + BADGE_SPACING;
  return nameLength * NAME_CHARACTER_WIDTH + badgeWidth <= lineWidth;
}

function FindingText({ findings }: { findings: readonly BadgeProps[] }): ReactElement {
  return (
    <Text variant="footnote" color="textMuted">
      {findings.map(({ label, tone }, index) => (
        <Fragment key={label}>
          {index > 0 && ' · '}
          {tone === 'warning' ? (
            <Text variant="footnoteStrong" color="warning">
              {label}
            </Text>
          ) : (
            label
          )}
        </Fragment>
      ))}
    </Text>
  );
}

/** The name with the most severe finding as a badge, the username with the status, then the other findings. */
export function RowContent({ item }: { item: QueueItem }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [badge, ...otherFindings] = listBadges(item);
  const lineWidth = (Math.min(width, MAX_CONTENT_WIDTH) - RESERVED_WIDTH) / fontScale;
  const isBadgeBesideName = fitsBesideName(item.displayName, badge?.label ?? '', lineWidth);
  const addressCountLabel = getAddressCountLabel(item);
  const note = getRowNote(item);
  const flexibleText = [styles.flexibleText, { flexBasis: MIN_TEXT_WIDTH * fontScale }];
  return (
    <Column isFlexible style={styles.content}>
      <Row isSpread>
        <DisplayName item={item} />
        {badge && isBadgeBesideName && <Badge {...badge} />}
      </Row>
      <Row isWrapping style={styles.line}>
        <View style={[styles.account, flexibleText]}>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {getUsernameLabel(item.login)}
          </Text>
          {addressCountLabel !== null && (
            <Text variant="footnote" color="textMuted" style={styles.addressCount}>
              {` · ${addressCountLabel}`}
            </Text>
          )}
        </View>
        <Text variant="footnote" color={item.status === 'done' ? 'accent' : 'textMuted'}>
          {getStatusLabel(item)}
        </Text>
      </Row>
      {(otherFindings.length > 0 || !isBadgeBesideName) && (
        <Row isWrapping style={styles.line}>
          {badge && !isBadgeBesideName && <Badge {...badge} />}
          <View style={flexibleText}>
            <FindingText findings={otherFindings} />
          </View>
        </Row>
      )}
      {note !== null && <Text variant="footnoteStrong">{note}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: 1 },
  line: { rowGap: 0 },
  flexibleText: { flexGrow: 1, flexShrink: 1 },
  account: { flexDirection: 'row' },
  addressCount: { flexShrink: 0 },
});
