import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { WrappingText } from '../components/WrappingText';
import { SPACING } from '../theme/tokens';
import { isHostName, shortenHostTo } from './shortNames';
import { SiteIcon } from './SiteIcon';

const TITLE_LINE_LENGTH = 20;

interface Props {
  item: QueueItem;
  /** A line above the name, such as the position in the plan. */
  overline?: string;
  subtitle: string;
}

export function CredentialHeading({ item, overline, subtitle }: Props): ReactElement {
  // A line limit would cut the end of a host, which identifies the site.
  const isHost = isHostName(item.displayName);
  return (
    <Row gap="md" style={styles.heading}>
      <SiteIcon item={item} size={56} />
      <Column isFlexible>
        {overline !== undefined && (
          <Text variant="footnoteStrong" color="accent">
            {overline}
          </Text>
        )}
        <WrappingText role="heading" variant="title" numberOfLines={isHost ? undefined : 3}>
          {isHost ? shortenHostTo(item.displayName, TITLE_LINE_LENGTH) : item.displayName}
        </WrappingText>
        <WrappingText variant="footnote" color="textMuted" numberOfLines={3}>
          {subtitle}
        </WrappingText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.xs } });
