import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { SPACING } from '../theme/tokens';
import { SiteIcon } from './SiteIcon';

interface Props {
  item: QueueItem;
  /** A line above the name, such as the position in the plan. */
  overline?: string;
  subtitle: string;
}

export function CredentialHeading({ item, overline, subtitle }: Props): ReactElement {
  return (
    <Row gap="md" style={styles.heading}>
      <SiteIcon item={item} size={56} />
      <Column isFlexible>
        {overline !== undefined && (
          <Text variant="footnoteStrong" color="accent">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={3}>
          {item.displayName}
        </Text>
        <Text variant="footnote" color="textMuted" numberOfLines={3}>
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.xs } });
