import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Buttons that act on the message. */
  children?: ReactNode;
}

export function Callout({ tone, icon, title, message, children }: Props): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Card background={background} style={styles.callout}>
      <Row gap="md">
        <Icon name={icon} color={foreground} />
        <Column isFlexible>
          {title !== undefined && (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="footnote" color={foreground}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ callout: { paddingVertical: SPACING.md } });
